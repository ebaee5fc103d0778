import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {StorageFullError} from '../../../device/StorageFullError';
import {formatDrivenRange} from '../../../models/drivenRange';
import {LIMITS} from '../../../models/limits';
import {getDurationMs} from '../../../models/track';
import {createServices} from '../../../services/createServices';
import {runBackgroundTask} from '../../../services/runBackgroundTask';
import {AlreadyRecordingError} from '../../../services/tracking/TrackRecorder';
import {HOUR_MS, MINUTE_MS} from '../../../utils/time';
import {failRoadReads, launchAppWithRoadData} from '../../support/roadData';
import {
  createEnvironment,
  emitFixes,
  launchSignedInApp,
  restartApp,
} from '../../support/testApp';
import {
  driveOnE6,
  launchRecordingApp,
  listExpectedLabels,
  readLabels,
  readPoints,
  readTrack,
  recordTrack,
  startTrack,
  stopTrack,
} from '../../support/tracking';

describe('Start and Stop', () => {
  test('of two simultaneous starts, the second is refused', async () => {
    const app = await launchSignedInApp();

    const results = await Promise.allSettled([
      startTrack(app),
      startTrack(app),
    ]);

    expect(results).toMatchObject([
      {status: 'fulfilled'},
      {reason: expect.any(AlreadyRecordingError)},
    ]);
  });

  test('positions are collected only between Start and Stop', async () => {
    const app = await launchAppWithRoadData();
    await driveOnE6(app, 1000, 1100);

    const id = await recordTrack(app);
    await driveOnE6(app, 252, 400);

    expect(await readLabels(app, id)).toEqual(listExpectedLabels(240));
    expect(app.phone.backgroundLocation.isStarted()).toBe(false);
    expect(await app.phone.backgroundLocation.readFixes(1)).toEqual([]);
  });

  test('a second Stop changes nothing', async () => {
    const app = await launchSignedInApp();
    const id = await recordTrack(app);
    const stopped = await readTrack(app, id);
    await app.clock.advance(MINUTE_MS);

    await stopTrack(app);

    expect(await readTrack(app, id)).toEqual(stopped);
  });

  test.each(['supervisor', 'client'] as const)(
    'a %s cannot start',
    async role => {
      const app = await launchSignedInApp(createEnvironment({role}));

      await expect(startTrack(app)).rejects.toThrow(`role=${role}`);
      expect(app.phone.backgroundLocation.isStarted()).toBe(false);
    },
  );

  test('a change of the GPS interval applies to the running track', async () => {
    const app = await launchSignedInApp();
    const id = await startTrack(app);

    await app.services.settings.updateSettings({gpsIntervalS: 30});
    await emitFixes(app, Array(61).fill(getE6Coordinate(0)));

    expect(await readPoints(app, id)).toHaveLength(3);
  });

  test.each([
    ['2026-10-24T21:00', '2026-10-25T07:00', 11],
    ['2027-03-27T21:00', '2027-03-28T07:00', 9],
  ])(
    'the night from %s to %s in Norway lasts %i hours',
    async (start, end, expectedHours) => {
      const app = await launchSignedInApp();
      app.clock.setTime(Date.parse(start));
      const id = await startTrack(app);

      app.clock.setTime(Date.parse(end));
      await stopTrack(app);

      expect(getDurationMs((await readTrack(app, id))!)).toBe(
        expectedHours * HOUR_MS,
      );
    },
  );

  test('a clock that was set back ends the track at its last point', async () => {
    const {app, id} = await launchRecordingApp();
    const lastFixAt = app.clock.now();

    app.clock.setTime(lastFixAt - HOUR_MS);
    await stopTrack(app);

    expect(await readTrack(app, id)).toMatchObject({stoppedAt: lastFixAt});
  });

  test('the track stops at the point limit', async () => {
    const limit = jest.replaceProperty<Record<string, number>, string>(
      LIMITS,
      'pointsPerTrack',
      15,
    );
    const {app, id} = await launchRecordingApp();
    app.phone.terminateApp();
    await driveOnE6(app, 132, 600);

    const restarted = await restartApp(app);

    limit.restore();
    expect(await readTrack(restarted, id)).toMatchObject({
      state: 'synced',
      pointCount: 15,
    });
    expect(app.phone.backgroundLocation.isStarted()).toBe(false);
  });
});

describe('restart', () => {
  test('fixes that were stored but not deleted from the buffer are not doubled', async () => {
    const {app, id} = await launchRecordingApp();
    const deletion = jest
      .spyOn(app.phone.backgroundLocation, 'deleteFixes')
      .mockResolvedValue();
    await driveOnE6(app, 132, 240);
    deletion.mockRestore();

    const restarted = await restartApp(app);

    expect(await readLabels(restarted, id)).toEqual(listExpectedLabels(240));
  });

  test('the line and the range continue across it', async () => {
    const {app, id} = await launchRecordingApp();
    await driveOnE6(app, 132, 1800);

    const restarted = await restartApp(app);
    await driveOnE6(app, 1812, 2400);
    await stopTrack(restarted);

    const {legs, ranges} =
      await restarted.userServices.tracking.tracks.loadDetail(
        (await readTrack(restarted, id))!,
      );
    expect(ranges.map(formatDrivenRange)).toEqual(['EV6 S141D1 m0–2400']);
    expect(legs[0].distanceM + legs[1].distanceM).toBeCloseTo(2400, 0);
  });

  test('the headless task stores and uploads the buffered fixes', async () => {
    const {app, id} = await launchRecordingApp();
    app.phone.terminateApp();
    await driveOnE6(app, 132, 240);

    await runBackgroundTask(createServices(app.phone.launchApp()));

    expect(app.server.trackPoints.get(id)?.map(point => point.roadRef)).toEqual(
      listExpectedLabels(240),
    );
  });

  test('a native recorder that a reboot stopped is started again', async () => {
    const {app} = await launchRecordingApp();
    await app.phone.backgroundLocation.stop();

    await restartApp(app);

    expect(app.phone.backgroundLocation.getNotification()?.text).toBe(
      'E6 north',
    );
  });

  test('a native recorder that refuses to resume is reported', async () => {
    const {app} = await launchRecordingApp();
    jest
      .spyOn(app.phone.backgroundLocation, 'start')
      .mockRejectedValue(new Error('denied'));

    const {userServices} = await restartApp(app);

    expect(userServices.tracking.recorder.state.get().hasLocationFailure).toBe(
      true,
    );
  });

  test('a native recorder without a track is stopped', async () => {
    const app = await launchSignedInApp();
    await app.phone.backgroundLocation.start({title: '', text: ''});

    await restartApp(app);

    expect(app.phone.backgroundLocation.isStarted()).toBe(false);
  });
});

describe('full disk', () => {
  test('fixes wait in the native buffer until there is space', async () => {
    const {app, id} = await launchRecordingApp();
    app.phone.disk.setFull(true);
    await driveOnE6(app, 132, 228);

    app.phone.disk.setFull(false);
    await driveOnE6(app, 240, 240);

    expect(await readLabels(app, id)).toEqual(listExpectedLabels(240));
  });

  test('a failed Stop leaves the track recording', async () => {
    const {app} = await launchRecordingApp();
    app.phone.disk.setFull(true);

    await expect(stopTrack(app)).rejects.toThrow(StorageFullError);

    expect(app.phone.backgroundLocation.isStarted()).toBe(true);
  });

  test('a failed Start collects no positions', async () => {
    const app = await launchSignedInApp();
    app.phone.disk.setFull(true);

    await expect(startTrack(app)).rejects.toThrow(StorageFullError);

    expect(app.phone.backgroundLocation.isStarted()).toBe(false);
  });
});

test('unreadable road data gives points without a reference', async () => {
  const app = await launchAppWithRoadData();
  failRoadReads(app);

  const id = await recordTrack(app);

  expect(await readLabels(app, id)).toEqual(Array(20).fill(null));
});
