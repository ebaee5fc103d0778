import {StorageFullError} from '../../../device/StorageFullError';
import {MINUTE_MS} from '../../../utils/time';
import {
  launchSignedInApp,
  restartApp,
  signIn,
  type TestApp,
} from '../../support/testApp';
import {
  driveOnE6,
  launchRecordingApp,
  listExpectedLabels,
  readLabels,
  readPoints,
  readTrack,
  startTrack,
  stopTrack,
} from '../../support/tracking';

/** Returns the function that allows them again. */
function failRecordingWrites({phone}: TestApp): () => void {
  return phone.databases.statements.subscribe(sql => {
    if (sql.includes('UPDATE track_recordings')) {
      throw new StorageFullError();
    }
  });
}

test('the sign-in of another user stops the track', async () => {
  const {app, id} = await launchRecordingApp();

  await signIn({...app, user: app.server.accounts.createUser()});

  expect(app.phone.backgroundLocation.isStarted()).toBe(false);
  expect(await readTrack(await signIn(app), id)).toMatchObject({
    state: 'synced',
  });
});

test('a track whose Stop was not stored gets no fixes of the next user', async () => {
  const {app, id} = await launchRecordingApp();
  const allowWrites = failRecordingWrites(app);
  await startTrack(
    await signIn({...app, user: app.server.accounts.createUser()}),
  );
  await driveOnE6(app, 132, 240);
  await app.services.session.signOut();
  allowWrites();

  await signIn(app);

  expect(await readLabels(app, id)).toEqual(listExpectedLabels(120));
  expect(await readTrack(app, id)).toMatchObject({state: 'synced'});
});

test('fixes left in the buffer do not reach a new track, whatever their time', async () => {
  const app = await launchSignedInApp();
  await app.phone.backgroundLocation.start({title: '', text: ''});
  await driveOnE6(app, 0, 120);
  app.clock.setTime(app.clock.now() - MINUTE_MS);

  const id = await startTrack(app);
  await stopTrack(app);

  expect(await readPoints(app, id)).toEqual([]);
});

test('a restart ends a track whose Stop was not stored, and resumes the newer one', async () => {
  const {app, id: oldId} = await launchRecordingApp();
  const allowWrites = failRecordingWrites(app);
  await app.services.session.signOut();
  await signIn(app);
  allowWrites();
  const newId = await startTrack(app);
  app.phone.terminateApp();
  await driveOnE6(app, 0, 240);

  const restarted = await restartApp(app);

  expect(await readLabels(restarted, newId)).toEqual(listExpectedLabels(240));
  expect(await readTrack(restarted, oldId)).toMatchObject({
    state: 'synced',
    pointCount: 10,
  });
});
