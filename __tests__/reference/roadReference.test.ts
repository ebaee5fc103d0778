import {downloadAreas} from '../../dev/replay/downloadAreas';
import {matchFixes} from '../../dev/replay/matchFixes';
import {readFixFile, type FixRow} from '../../dev/replay/readFixFile';
import {readReferenceDrives} from '../../dev/replay/readReferenceDrives';
import {getReferencePath} from '../../dev/stack/referenceServer';
import {getTestStack} from '../../dev/stack/testStack';
import {launchNodeApp, type NodeApp} from '../../dev/standIns/launchNodeApp';
import {getDistanceM} from '../../models/geometry';
import {parseLabel} from '../../models/referenceQuery';
import {isSameStretch} from '../../models/roadReference';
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

async function checkLabels(rows: FixRow[], toleranceM: number) {
  const fixes = rows.map(({fix}) => fix);
  const labels = await matchFixes(app.services.roads.network, fixes);
  return labels.map((label, index) => {
    const actual = parseLabel(label);
    const expected = parseLabel(rows[index].expectedLabel)!;
    return (
      actual !== null &&
      isSameStretch(actual, expected) &&
      Math.abs(actual.metre - expected.metre) <= toleranceM
    );
  });
}

function getCorrectPercent(outcomes: boolean[]) {
  return (100 * outcomes.filter(Boolean).length) / outcomes.length;
}

test('97.5% of the traffic stations get their label within 2 m', async () => {
  const outcomes = await checkLabels(stations, 2);

  const correctStationPercent = getCorrectPercent(outcomes);
  console.info({correctStationPercent});
  expect(correctStationPercent).toBeGreaterThanOrEqual(97.5);
});

test('99.5% of the fixes in town drives get their label within 15 m', async () => {
  const outcomes = await Promise.all(
    readReferenceDrives().map(rows => checkLabels(rows, 15)),
  );

  const correctDriveFixPercent = getCorrectPercent(outcomes.flat());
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

  const foundStationPercent = getCorrectPercent(outcomes);
  console.info({foundStationPercent});
  expect(foundStationPercent).toBeGreaterThanOrEqual(99);
});
