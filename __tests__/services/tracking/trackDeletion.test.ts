import {DAY_MS} from '../../../utils/time';
import {countPendingRecords} from '../../support/outboxItems';
import {launchSignedInApp, restartApp} from '../../support/testApp';
import {
  readPoints,
  readTrack,
  recordLongTrack,
  recordTrack,
  startTrack,
  syncOnline,
  TRACK_UPLOAD,
} from '../../support/tracking';

describe('a track that is deleted before its upload', () => {
  async function deleteUnsentTrack(record = recordTrack) {
    const app = await launchSignedInApp();
    app.phone.network.setOnline(false);
    const id = await record(app);
    await app.userServices.tracking.tracks.deleteTrack(id);
    return {app, id};
  }

  test('is hidden at once', async () => {
    const {app, id} = await deleteUnsentTrack();

    expect(await readTrack(app, id)).toBeNull();
  });

  test('reaches the server with every batch', async () => {
    const {app, id} = await deleteUnsentTrack(recordLongTrack);

    await syncOnline(app);

    expect(app.server.tracks.getRecord(app.user.orgId, id)).toMatchObject({
      deleted: true,
      pointCount: 2499,
    });
  });

  test('leaves no points on the phone after the sync', async () => {
    const {app, id} = await deleteUnsentTrack();

    await syncOnline(app);

    expect(await readPoints(app, id)).toEqual([]);
  });

  test('leaves the outbox although the server refuses its points', async () => {
    const {app} = await deleteUnsentTrack();
    app.server.faults.add({...TRACK_UPLOAD, type: 'status', status: 400});

    await syncOnline(app);

    expect(await countPendingRecords(app)).toBe(0);
  });
});

test('a recording track cannot be deleted', async () => {
  const app = await launchSignedInApp();
  const id = await startTrack(app);

  await expect(
    app.userServices.tracking.tracks.deleteTrack(id),
  ).rejects.toThrow('must be stopped');
});

test('after 30 days, only the points of a synced track are deleted', async () => {
  const app = await launchSignedInApp();
  const syncedId = await recordTrack(app);
  app.phone.network.setOnline(false);
  const pendingId = await recordTrack(app);
  app.clock.setTime(app.clock.now() + 31 * DAY_MS);

  const restarted = await restartApp(app);

  expect(await readPoints(restarted, syncedId)).toHaveLength(0);
  expect(await readPoints(restarted, pendingId)).toHaveLength(20);
});
