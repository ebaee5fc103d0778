import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {actAsync, renderApp} from './renderApp';
import {storeRoadData} from './roadData';
import {
  emitFixes,
  launchSignedInApp,
  type SignedInApp,
  type TestEnvironment,
} from './testApp';
import {pressButton} from './userActions';

export async function launchAppWithRoads(
  environment?: TestEnvironment,
): Promise<SignedInApp> {
  const app = await launchSignedInApp(environment);
  await storeRoadData(app);
  return app;
}

/** Emits a fix at `EV6 S141D1 m<metre>`, one second later. */
export function driveToMetre(app: SignedInApp, metre: number): Promise<void> {
  return actAsync(() => emitFixes(app, [getE6Coordinate(metre)]));
}

/** Shows the Navigator with a fresh fix at `EV6 S141D1 m4219`, at 09:00:01. */
export async function renderOnRoad(app?: SignedInApp): Promise<SignedInApp> {
  const renderedApp = await renderApp(app ?? (await launchAppWithRoads()));
  await driveToMetre(renderedApp, 4219);
  return renderedApp;
}

/** Opens the camera, presses the shutter and waits for the review. */
export async function takePhoto(): Promise<void> {
  await pressButton('Take stamped photo');
  await pressButton('Take photo');
  await screen.findByText('Check the photo');
}

export async function addPhotoToForm(): Promise<void> {
  await takePhoto();
  await pressButton('Use photo');
}

export async function openForm(app?: SignedInApp) {
  const renderedApp = await renderOnRoad(app);
  await pressButton('New registration');
  return renderedApp;
}

export async function saveForm({server, userServices}: SignedInApp) {
  await pressButton('Save registration');
  await actAsync(() => userServices.sync.run());
  return server.registrations.listRecords().at(-1);
}
