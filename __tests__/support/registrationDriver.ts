import {screen} from '@testing-library/react-native';
import {renderOnRoad} from './navigatorDriver';
import {actAsync} from './renderApp';
import type {SignedInApp} from './testApp';
import {pressButton} from './userActions';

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
