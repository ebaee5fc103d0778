import {
  NORDLAND,
  TROMS,
  buildStretchSegments,
  getE6Coordinate,
} from '../../../dev/fakeServer/roadFixture';
import {flushPromises} from '../../../dev/standIns/FakeClock';
import {getMatchedReference} from '../../../models/roadMatching';
import {ROAD_DATABASE_FILE_NAME} from '../../../services/database/RoadDatabase';
import {
  matchPageRequest,
  launchAppWithRoadData,
  storeRoadData,
} from '../../support/roadData';
import {
  launchSignedInApp,
  restartApp,
  type TestApp,
} from '../../support/testApp';

const OLD_LABEL = 'EV6 S141D1 m100';
const NEW_LABEL = 'EV6 S142D1 m100';
const RENUMBERED_NORDLAND = {
  ...NORDLAND,
  segments: buildStretchSegments({section: 142}, 9000, getE6Coordinate),
};

async function findLabel({services}: TestApp) {
  const match = await services.roads.network.findNearest(getE6Coordinate(100));
  return getMatchedReference(match)?.label;
}

function getState({services}: TestApp) {
  return services.roads.data.state.get();
}

function listRequestedPages({server}: TestApp) {
  return server
    .getRequests('/roaddata/areas/18/segments')
    .map(({query}) => Number(query.page));
}

async function countRows({phone}: TestApp, table: string) {
  const database = await phone.databases.openDatabase(ROAD_DATABASE_FILE_NAME);
  return (await database.query(`SELECT 1 FROM ${table}`)).length;
}

/** Runs a download that loses its connection at `page`. */
async function downloadUntilPage(app: TestApp, page: number) {
  app.server.faults.add({
    type: 'offline',
    matches: matchPageRequest(page),
    count: 1,
  });
  await storeRoadData(app);
}

test('a county is still stored after a restart', async () => {
  const app = await restartApp(await launchAppWithRoadData());

  expect(getState(app)).toMatchObject({
    storedAreas: [{area: {name: 'Nordland'}, downloadedAt: app.clock.now()}],
    downloads: [],
  });
});

test('each page request names the version', async () => {
  const {server} = await launchAppWithRoadData();

  const versions = server
    .getRequests('/roaddata/areas/18/segments')
    .map(({query}) => query.version);

  expect(new Set(versions)).toEqual(
    new Set([server.roads.getArea('18').version]),
  );
});

test('staged pages are not used for lookups', async () => {
  const app = await launchSignedInApp();

  await downloadUntilPage(app, 3);

  expect(await findLabel(app)).toBeUndefined();
});

test.each([
  [{type: 'offline'}, 'connectionLost'],
  [{type: 'captivePortal'}, 'connectionLost'],
  [{type: 'status', status: 500}, 'serverError'],
] as const)(
  'a page that fails with %j stops the download as %s',
  async (fault, status) => {
    const app = await launchSignedInApp();
    app.server.faults.add({...fault, matches: matchPageRequest(3)});

    await storeRoadData(app);

    expect(getState(app).downloads).toMatchObject([
      {status, storedBytes: 3_200_000},
    ]);
  },
);

test('a retry resumes at the failed page, also after a restart', async () => {
  const app = await launchSignedInApp();
  await downloadUntilPage(app, 3);

  await storeRoadData(await restartApp(app));

  expect(listRequestedPages(app)).toEqual([1, 2, 3, 3, 4, 5]);
});

test('a download that the process did not finish is listed as interrupted', async () => {
  const app = await launchSignedInApp();
  await downloadUntilPage(app, 3);

  const restarted = await restartApp(app);

  expect(getState(restarted).downloads).toMatchObject([
    {status: 'interrupted', storedBytes: 3_200_000},
  ]);
});

test('repeating a page that was stored but not recorded adds no duplicates', async () => {
  const app = await launchSignedInApp();
  const stopFailing = app.phone.databases.statements.subscribe(sql => {
    if (sql.includes('SET stored_page_count')) {
      throw new Error('disk I/O error');
    }
  });
  await storeRoadData(app);
  stopFailing();

  await storeRoadData(app);

  expect(await countRows(app, 'road_segments')).toBe(NORDLAND.segments.length);
});

test('a retry after a new version was published stores only that version', async () => {
  const app = await launchSignedInApp();
  await downloadUntilPage(app, 3);
  app.server.roads.publishArea(RENUMBERED_NORDLAND);

  await storeRoadData(app);

  expect(await findLabel(app)).toBe(NEW_LABEL);
  expect(await countRows(app, 'road_datasets')).toBe(1);
});

test('the stored version stays usable when its update fails', async () => {
  const app = await launchAppWithRoadData();
  app.server.roads.publishArea(RENUMBERED_NORDLAND);

  await downloadUntilPage(app, 3);

  expect(await findLabel(app)).toBe(OLD_LABEL);
});

test('a completed update replaces the stored version', async () => {
  const app = await launchAppWithRoadData();
  app.server.roads.publishArea(RENUMBERED_NORDLAND);

  await storeRoadData(app);

  expect(await findLabel(app)).toBe(NEW_LABEL);
  expect(await countRows(app, 'road_segments')).toBe(
    RENUMBERED_NORDLAND.segments.length,
  );
});

describe('cancelling an update', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await launchAppWithRoadData();
    app.server.roads.publishArea(RENUMBERED_NORDLAND);
    app.server.faults.add({type: 'holdResponse', matches: matchPageRequest(3)});
    storeRoadData(app);
    await flushPromises();
    await app.services.roads.data.cancelDownload('18');
  });

  test('keeps the stored version', async () => {
    expect(await findLabel(app)).toBe(OLD_LABEL);
  });

  test('discards its pages', async () => {
    expect(await countRows(app, 'road_segments')).toBe(
      NORDLAND.segments.length,
    );
  });
});

test('a second county waits for the first', async () => {
  const app = await launchSignedInApp();
  app.server.faults.add({type: 'holdResponse', matches: matchPageRequest(1)});

  storeRoadData(app);
  storeRoadData(app, TROMS.areaCode);
  await flushPromises();

  expect(app.server.getRequests('/roaddata/areas/55')).toEqual([]);
});

test('a county that does not fit is refused before its first page', async () => {
  const app = await launchSignedInApp();
  app.server.roads.publishArea(NORDLAND, {segmentCount: 125_000});
  app.phone.disk.freeBytes = 10_000_000;

  await storeRoadData(app);

  expect(getState(app).downloads).toMatchObject([{status: 'storageFull'}]);
  expect(listRequestedPages(app)).toEqual([]);
});

test('a county with over 1,000,000 segments is refused', async () => {
  const app = await launchSignedInApp();
  app.server.roads.publishArea(NORDLAND, {segmentCount: 1_000_001});

  await storeRoadData(app);

  expect(getState(app).downloads).toMatchObject([{status: 'tooLarge'}]);
});

test('removing a county deletes only its own rows', async () => {
  const app = await launchSignedInApp();
  await storeRoadData(app, TROMS.areaCode);
  const expectedCellCount = await countRows(app, 'road_cells');
  await storeRoadData(app);

  await app.services.roads.data.removeArea(NORDLAND.areaCode);

  expect(await countRows(app, 'road_segments')).toBe(TROMS.segments.length);
  expect(await countRows(app, 'road_cells')).toBe(expectedCellCount);
});
