import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {ROAD_DATABASE_FILE_NAME} from '../../../services/database/RoadDatabase';
import {createRegistration} from '../../support/registrationBuilders';
import {launchAppWithRoadData, storeRoadData} from '../../support/roadData';
import {restartApp, type SignedInApp} from '../../support/testApp';

const INVALID_FILE = new Uint8Array(8192).fill(1);

let app: SignedInApp;

beforeEach(async () => {
  app = await launchAppWithRoadData();
});

const countStoredAreas = ({services}: SignedInApp) =>
  services.roads.data.state.get().storedAreas.length;

test('a corrupt file does not hold back pending uploads', async () => {
  app.phone.network.setOnline(false);
  const id = await createRegistration(app);
  app.phone.terminateApp();
  app.phone.databases.importFile(ROAD_DATABASE_FILE_NAME, INVALID_FILE);
  app.phone.network.setOnline(true);

  await restartApp(app);

  expect(app.server.registrations.listRecords()).toMatchObject([{id}]);
});

test('a county can be downloaded again after a corrupt file', async () => {
  app.phone.databases.importFile(ROAD_DATABASE_FILE_NAME, INVALID_FILE);
  const restarted = await restartApp(app);

  await storeRoadData(restarted);

  expect(countStoredAreas(restarted)).toBe(1);
});

describe('corruption that a lookup finds', () => {
  beforeEach(async () => {
    const allowReads = app.phone.databases.statements.subscribe(() => {
      throw new Error('database disk image is malformed');
    });
    await app.services.roads.network
      .findNearest(getE6Coordinate(100))
      .catch(allowReads);
  });

  test('replaces the file at the next start', async () => {
    expect(countStoredAreas(await restartApp(app))).toBe(0);
  });

  test('replaces the file only once', async () => {
    await storeRoadData(await restartApp(app));

    expect(countStoredAreas(await restartApp(app))).toBe(1);
  });
});

test('any other failure to start keeps the file', async () => {
  const allowReads = app.phone.databases.statements.subscribe(() => {
    throw new Error('disk I/O error');
  });

  await restartApp(app).catch(allowReads);

  expect(countStoredAreas(await restartApp(app))).toBe(1);
});

test("a corrupt user's database is never replaced", async () => {
  app.phone.databases.importFile(`user-${app.user.id}.db`, INVALID_FILE);

  await restartApp(app).catch(() => {});

  await expect(restartApp(app)).rejects.toThrow('not a database');
});
