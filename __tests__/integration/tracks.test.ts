import {simulateFixes} from '../../dev/replay/simulateFixes';
import {findTrack} from '../../services/database/repositories/trackRepository';
import {backend} from '../support/backend';
import {launchAppOnServer} from '../support/serverApp';
import {TRACK_SETUP} from '../support/tracking';

const DRIVE = {durationS: 600, speedMps: 15};

test('Django and the phone compute the same totals and speeds', async () => {
  const account = await backend.createAccount();
  const {clock, phone, userServices} = await launchAppOnServer(account);
  const {database, sync, tracking} = userServices;
  const id = await tracking.recorder.startTrack(TRACK_SETUP);
  const startedAt = clock.now();
  const phases = [
    DRIVE,
    {durationS: 120, speedMps: 15, hasSignal: false},
    DRIVE,
    {durationS: 300, speedMps: 0},
  ];

  for (const fix of simulateFixes(phases)) {
    phone.emitFix({...fix, recordedAt: startedAt + fix.recordedAt});
  }
  await tracking.recorder.stopTrack();
  await sync.run();

  const track = (await findTrack(database, id))!;
  const {speedsMps} = await tracking.tracks.loadDetail(track);
  expect((await account.client.get('/tracks')).data.items).toMatchObject([
    {
      state: 'synced',
      pointCount: track.pointCount,
      distanceM: expect.closeTo(track.distanceM),
      gapCount: 1,
      gapDistanceM: expect.closeTo(track.gapDistanceM),
    },
  ]);
  expect((await account.client.get(`/tracks/${id}`)).data.speedsMps).toEqual(
    speedsMps.map(speed => speed && expect.closeTo(speed)),
  );
});
