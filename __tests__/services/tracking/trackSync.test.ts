import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {flushPromises} from '../../../dev/standIns/FakeClock';
import type {Schemas} from '../../../services/api/types';
import {MINUTE_MS, SECOND_MS} from '../../../utils/time';
import {countPendingRecords} from '../../support/outboxItems';
import {createProject} from '../../support/registrationBuilders';
import {launchAppWithRoadData} from '../../support/roadData';
import {
  addPhone,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';
import {
  driveOnE6,
  readPoints,
  readTrack,
  recordLongTrack,
  recordTrack,
  startTrack,
  stopTrack,
  syncOnline,
  TRACK_UPLOAD,
} from '../../support/tracking';

function listBatches({server}: SignedInApp): Schemas['TrackBatchRequest'][] {
  const requests = server
    .getRequests(TRACK_UPLOAD.path)
    .filter(({method}) => method === TRACK_UPLOAD.method);
  return requests.map(({body}) => body as Schemas['TrackBatchRequest']);
}

describe('upload', () => {
  test('the server is at most 30 s behind a recording track', async () => {
    const app = await launchSignedInApp();
    const id = await startTrack(app);

    await driveOnE6(app, 0, 1200);

    const {state, lastPointAt} = app.server.tracks.getRecord(
      app.user.orgId,
      id,
    );
    expect(state).toBe('recording');
    expect(app.clock.now() - Date.parse(lastPointAt!)).toBeLessThanOrEqual(
      30 * SECOND_MS,
    );
  });

  test('a batch names the version of the road data', async () => {
    const app = await launchAppWithRoadData();

    await recordTrack(app);

    expect(listBatches(app).at(-1)?.roadDataVersions).toEqual([
      app.server.roads.getArea('18').version,
    ]);
  });

  test('a long track goes in batches of at most 1,000 points', async () => {
    const app = await launchSignedInApp();
    const id = await recordLongTrack(app);

    await syncOnline(app);

    expect(
      listBatches(app)
        .map(({points}) => points.length)
        .filter(Boolean),
    ).toEqual([1000, 1000, 499]);
    expect(app.server.trackPoints.get(id)).toEqual(await readPoints(app, id));
  });

  test('a link that times out on large batches gets smaller ones', async () => {
    const app = await launchSignedInApp();
    const id = await recordLongTrack(app);
    app.server.faults.add({
      ...TRACK_UPLOAD,
      type: 'timeout',
      matches: ({body}) =>
        (body as Schemas['TrackBatchRequest']).points.length > 500,
    });

    app.phone.network.setOnline(true);
    await app.clock.advance(10 * MINUTE_MS);

    expect(await readTrack(app, id)).toMatchObject({state: 'synced'});
  });

  test.each(['dropResponse', 'captivePortal'] as const)(
    'after %s, the track is synced only by the retry',
    async type => {
      const app = await launchSignedInApp();
      const id = await startTrack(app);
      await driveOnE6(app, 0, 240);
      app.server.faults.add({...TRACK_UPLOAD, type, count: 1});
      await stopTrack(app);
      expect(await readTrack(app, id)).toMatchObject({
        state: 'stopped',
        syncState: 'pending',
      });

      await app.clock.advance(30 * SECOND_MS);

      expect(await readTrack(app, id)).toMatchObject({
        state: 'synced',
        syncState: 'synced',
      });
      expect(app.server.trackPoints.get(id)).toEqual(await readPoints(app, id));
    },
  );

  test('points that the server has lost are sent again', async () => {
    const app = await launchSignedInApp();
    const id = await startTrack(app);
    await driveOnE6(app, 0, 600);
    app.server.trackPoints.delete(id);

    await stopTrack(app);

    expect(app.server.trackPoints.get(id)).toEqual(await readPoints(app, id));
  });

  test('the outbox does not grow while a track records offline', async () => {
    const app = await launchSignedInApp();
    app.phone.network.setOnline(false);
    await startTrack(app);

    await driveOnE6(app, 0, 1800);

    expect(
      await app.userServices.database.query('SELECT 1 FROM outbox'),
    ).toHaveLength(1);
  });
});

describe('pending count', () => {
  test('a recording track is 0, also with a suggested project', async () => {
    const app = await launchSignedInApp();
    await createProject(app, {center: getE6Coordinate(0)});
    await app.userServices.sync.run();
    app.phone.network.setOnline(false);

    await startTrack(app);
    await driveOnE6(app, 0, 600);

    expect(await countPendingRecords(app)).toBe(0);
  });

  test('a stopped track is 1 until its last batch has arrived', async () => {
    const app = await launchSignedInApp();
    await recordLongTrack(app);
    app.server.faults.add({
      ...TRACK_UPLOAD,
      type: 'offline',
      matches: ({body}) =>
        (body as Schemas['TrackBatchRequest']).points[0]?.seq === 2000,
    });

    await syncOnline(app);

    expect(await countPendingRecords(app)).toBe(1);
  });
});

describe('project', () => {
  test('the start position suggests it, also when it was created offline', async () => {
    const app = await launchSignedInApp();
    app.phone.network.setOnline(false);
    const projectId = await createProject(app, {
      center: getE6Coordinate(300),
      radiusM: 500,
    });
    const id = await recordTrack(app);

    await syncOnline(app);

    expect(app.server.tracks.getRecord(app.user.orgId, id).projectId).toBe(
      projectId,
    );
  });

  test('a supervisor’s change reaches a recording track without resetting its totals', async () => {
    const app = await launchSignedInApp();
    const projectId = await createProject(app, {center: {lat: 60, lon: 10}});
    const id = await startTrack(app);
    await driveOnE6(app, 0, 240);

    app.server.tracks.patchRecord(id, {projectId});
    await app.userServices.sync.syncNow();

    expect(await readTrack(app, id)).toMatchObject({projectId, pointCount: 20});
  });

  test('a refused project does not hold back the points', async () => {
    const app = await launchSignedInApp();
    const id = await startTrack(app);
    await app.userServices.tracking.tracks.changeProject(
      id,
      crypto.randomUUID(),
    );

    await driveOnE6(app, 0, 240);

    expect(
      app.server.tracks.getRecord(app.user.orgId, id).pointCount,
    ).toBeGreaterThan(0);
  });
});

describe('another phone', () => {
  test('it shows the same detail as the recording phone', async () => {
    const app = await launchAppWithRoadData();
    const id = await recordTrack(app);
    const other = await launchSignedInApp(addPhone(app));
    const track = (await readTrack(other, id))!;

    const detail = await other.userServices.tracking.tracks.loadDetail(track);

    expect(track).toEqual(await readTrack(app, id));
    expect(detail).toEqual(
      await app.userServices.tracking.tracks.loadDetail(track),
    );
  });

  test('it starts a new track after the first phone broke while recording', async () => {
    const app = await launchSignedInApp();
    const id = await startTrack(app);
    await driveOnE6(app, 0, 600);
    app.phone.terminateApp();
    const other = await launchSignedInApp(addPhone(app));
    expect(other.phone.backgroundLocation.isStarted()).toBe(false);

    await startTrack(other);

    expect(await readTrack(other, id)).toMatchObject({
      state: 'interrupted',
      pointCount: 34,
    });
  });

  test('its deletion removes the points from the recording phone', async () => {
    const app = await launchSignedInApp();
    const id = await recordTrack(app);
    const other = await launchSignedInApp(addPhone(app));

    await other.userServices.tracking.tracks.deleteTrack(id);
    await flushPromises();
    await app.userServices.sync.syncNow();

    expect(await readTrack(app, id)).toBeNull();
    expect(await readPoints(app, id)).toEqual([]);
  });
});
