import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {flushPromises} from '../../../dev/standIns/FakeClock';
import {EMPTY_ROAD_DATA} from '../../../models/roadArea';
import {ROAD_DATABASE_FILE_NAME} from '../../../services/database/RoadDatabase';
import {listTileFiles} from '../../../services/map/tileFiles';
import {corruptFile, corruptTable} from '../../support/corruption';
import {createRegistration} from '../../support/registrationBuilders';
import {
  launchAppWithRoadData,
  matchPageRequest,
  storeRoadData,
} from '../../support/roadData';
import {restartApp, type SignedInApp} from '../../support/testApp';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchAppWithRoadData();
});

const getRoadData = ({services}: SignedInApp) =>
  services.roads.data.state.get();

test('a corrupt file does not hold back pending uploads', async () => {
  app.phone.network.setOnline(false);
  const id = await createRegistration(app);
  corruptFile(app, ROAD_DATABASE_FILE_NAME);
  app.phone.network.setOnline(true);

  await restartApp(app);

  expect(app.server.registrations.listRecords()).toMatchObject([{id}]);
});

test('corruption that a lookup finds sets isUnreadable', async () => {
  corruptTable(app, 'road_segments');

  await app.services.roads.network
    .findNearest(getE6Coordinate(100))
    .catch(() => {});

  expect(getRoadData(app).isUnreadable).toBe(true);
});

test('a file that failed to open is kept for a retry', async () => {
  const allowReads = app.phone.databases.statements.subscribe(sql => {
    if (sql.includes('auto_vacuum')) {
      throw new Error('disk I/O error');
    }
  });
  const restarted = await restartApp(app);
  allowReads();

  await restarted.services.roads.data.openStorage();

  expect(getRoadData(restarted)).toEqual(getRoadData(app));
});

describe('resetStorage', () => {
  test('aborts a running download', async () => {
    app.server.faults.add({type: 'holdResponse', matches: matchPageRequest(1)});
    storeRoadData(app);
    await flushPromises();

    await app.services.roads.data.resetStorage();

    expect(getRoadData(app)).toEqual(EMPTY_ROAD_DATA);
  });

  test('deletes the overview tiles', async () => {
    await app.services.roads.data.resetStorage();

    expect(await listTileFiles(app.phone.fileSystem)).toEqual([]);
  });
});
