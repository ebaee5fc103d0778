import {StorageFullError} from '../../../device/StorageFullError';
import {TileCache} from '../../../services/map/TileCache';
import {DAY_MS} from '../../../utils/time';
import {
  launchSignedInApp,
  restartApp,
  type TestApp,
} from '../../support/testApp';

function downloadOverview(
  {services}: TestApp,
  areaCode = '18',
  onProgress = jest.fn(),
) {
  return services.map.tiles.downloadOverview(areaCode, {
    signal: new AbortController().signal,
    onProgress,
  });
}

function failSecondPage({server}: TestApp, status: number) {
  server.faults.add({
    type: 'status',
    status,
    count: 1,
    matches: ({query}) => Number(query.page) === 2,
  });
}

const listTilePaths = ({phone}: TestApp) =>
  phone.fileSystem.listFilePaths('tiles');

const listRequestedPages = ({server}: TestApp) =>
  server
    .getRequests('/roaddata/areas/18/tiles')
    .map(({query}) => Number(query.page));

async function cacheTiles({phone, clock}: TestApp, rows: number[]) {
  for (const row of rows) {
    clock.setTime(clock.now() + 1000);
    await phone.fileSystem.writeBase64(
      `tiles/light/16/1/${row}`,
      btoa('x'.repeat(100)),
    );
  }
}

describe('overview', () => {
  test('is stored in the cache layout of both themes', async () => {
    const app = await launchSignedInApp();

    await downloadOverview(app);

    expect(listTilePaths(app)).toEqual(
      expect.arrayContaining(['tiles/light/4/8/3', 'tiles/dark/4/8/3']),
    );
  });

  test('reports cumulative progress', async () => {
    const onProgress = jest.fn();

    await downloadOverview(await launchSignedInApp(), '18', onProgress);

    const [firstBytes, secondBytes] = onProgress.mock.calls.flat();
    expect(secondBytes / firstBytes).toBe(2);
  });

  test('resumes at the failed page after a restart', async () => {
    const app = await launchSignedInApp();
    failSecondPage(app, 503);
    await expect(downloadOverview(app)).rejects.toThrow();

    await downloadOverview(await restartApp(app));

    expect(listRequestedPages(app)).toEqual([1, 2, 2]);
  });

  test('starts again when the next page no longer exists', async () => {
    const app = await launchSignedInApp();
    failSecondPage(app, 404);
    await expect(downloadOverview(app)).rejects.toThrow();

    await downloadOverview(app);

    expect(listRequestedPages(app)).toEqual([1, 2, 1, 2]);
  });

  test('is fetched in full for an update', async () => {
    const app = await launchSignedInApp();
    await downloadOverview(app);

    await downloadOverview(app);

    expect(listRequestedPages(app)).toEqual([1, 2, 1, 2]);
  });

  test('reports a full disk', async () => {
    const app = await launchSignedInApp();
    app.phone.disk.setFull(true);

    await expect(downloadOverview(app)).rejects.toThrow(StorageFullError);
  });

  test('is removed except for the tiles of another county', async () => {
    const app = await launchSignedInApp();
    await downloadOverview(app, '55');
    const expectedPaths = listTilePaths(app);
    await downloadOverview(app, '18');

    await app.services.map.tiles.removeOverview('18');

    expect(listTilePaths(app)).toEqual(expectedPaths);
  });
});

describe('eviction', () => {
  test('deletes the oldest tiles over the size limit', async () => {
    const app = await launchSignedInApp();
    await cacheTiles(app, [3, 1, 2]);

    await new TileCache(
      app.services.device,
      app.services.map.tiles,
      250,
    ).evictTiles();

    expect(listTilePaths(app)).toEqual([
      'tiles/light/16/1/1',
      'tiles/light/16/1/2',
    ]);
  });

  test('deletes all but the overview tiles after 90 days', async () => {
    const app = await launchSignedInApp();
    await Promise.all([
      downloadOverview(app, '18'),
      downloadOverview(app, '55'),
    ]);
    const expectedPaths = listTilePaths(app);
    await cacheTiles(app, [1]);
    const {services} = await restartApp(app);
    app.clock.setTime(app.clock.now() + 91 * DAY_MS);

    await services.map.cache.evictTiles();

    expect(listTilePaths(app)).toEqual(expectedPaths);
  });
});
