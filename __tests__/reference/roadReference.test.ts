import {downloadAreas} from '../../dev/replay/downloadAreas';
import {measureCorrectPercent} from '../../dev/replay/matchFixes';
import {readFixFile} from '../../dev/replay/readFixFile';
import {readReferenceDrives} from '../../dev/replay/readReferenceDrives';
import {getReferencePath} from '../../dev/stack/referenceServer';
import {getTestStack} from '../../dev/stack/testStack';
import {launchNodeApp, type NodeApp} from '../../dev/standIns/launchNodeApp';
import {getDistanceM} from '../../models/geometry';
import {backend} from '../support/backend';

const stations = readFixFile(getReferencePath('nvdb/stations.csv'));
let app: NodeApp;

beforeAll(async () => {
  app = await launchNodeApp(
    getTestStack().serverUrl,
    await backend.createAccount(),
  );
  await downloadAreas(app.services);
  app.phone.network.setOnline(false);
});

afterAll(() => app.phone.terminateApp());

test('97.5% of the traffic stations get their label within 2 m', async () => {
  const correctStationPercent = await measureCorrectPercent(
    app.services.roads.network,
    [stations],
    2,
  );

  console.info({correctStationPercent});
  expect(correctStationPercent).toBeGreaterThanOrEqual(97.5);
});

test('99.5% of the fixes in town drives get their label within 15 m', async () => {
  const correctDriveFixPercent = await measureCorrectPercent(
    app.services.roads.network,
    readReferenceDrives(),
    15,
  );

  console.info({correctDriveFixPercent});
  expect(correctDriveFixPercent).toBeGreaterThanOrEqual(99.5);
});

test('offline search finds 99% of the stations on main roads within 10 m', async () => {
  const {search} = app.services.roads;
  const rows = stations.filter(row => /^[ERF]V/.test(row.expectedLabel));

  const outcomes = await Promise.all(
    rows.map(async ({fix, expectedLabel}) => {
      const [result] = await search.searchRoads({
        text: expectedLabel,
        origin: null,
      });
      return result !== undefined && getDistanceM(result, fix) <= 10;
    }),
  );

  const foundStationPercent =
    (100 * outcomes.filter(Boolean).length) / outcomes.length;
  console.info({foundStationPercent});
  expect(foundStationPercent).toBeGreaterThanOrEqual(99);
});
