import {screen} from '@testing-library/react-native';
import {restartApp, type SignedInApp} from '../support/testApp';
import {driveOnE6, listExpectedLabels, STEP_M} from '../support/tracking';
import {pressStop, renderTrackingTab} from '../support/trackingDriver';
import {enterText, pressButton} from '../support/userActions';

const FIVE_MINUTES_M = 300 * STEP_M;

async function startFromTab(): Promise<SignedInApp> {
  const app = await renderTrackingTab();
  await pressButton('Start');
  await enterText('Stretch name', 'E6 north');
  await pressButton('Start tracking');
  return app;
}

async function startAndUnmount(): Promise<SignedInApp> {
  const app = await startFromTab();
  screen.unmount();
  app.phone.lifecycle.setForeground(false);
  return app;
}

async function reopenAndStop(app: SignedInApp): Promise<void> {
  app.phone.lifecycle.setForeground(true);
  await renderTrackingTab(app);
  await pressStop();
}

function listUploadedLabels({server}: SignedInApp) {
  return [...server.trackPoints.values()].flat().map(point => point.roadRef);
}

test('check 8: five minutes without a UI give points through the whole period', async () => {
  const app = await startAndUnmount();

  await driveOnE6(app, 0, FIVE_MINUTES_M);
  await reopenAndStop(app);

  expect(await screen.findByLabelText('Distance: 3.6 km')).toBeVisible();
  expect(screen.getByLabelText('Points: 300')).toBeVisible();
  expect(await screen.findByText('EV6 S141D1 m0–3600')).toBeVisible();
  expect(screen.getByText('09:00–09:05 · 3.6 km')).toBeVisible();
  expect(listUploadedLabels(app)).toEqual(listExpectedLabels(FIVE_MINUTES_M));
});

test('check 8: a process restart midway loses and doubles no point', async () => {
  const app = await startAndUnmount();

  await driveOnE6(app, 0, 900);
  app.phone.terminateApp();
  await driveOnE6(app, 900 + STEP_M, 2700);
  const restarted = await restartApp(app);
  await driveOnE6(app, 2700 + STEP_M, FIVE_MINUTES_M);
  await reopenAndStop(restarted);

  expect(await screen.findByLabelText('Distance: 3.6 km')).toBeVisible();
  expect(listUploadedLabels(app)).toEqual(listExpectedLabels(FIVE_MINUTES_M));
});

test('check 9: a second start is refused with a message', async () => {
  const app = await startFromTab();

  await pressButton('New track');

  expect(screen.getByText('A track is already recording')).toBeVisible();
  expect(app.server.tracks.listRecords()).toHaveLength(1);
});
