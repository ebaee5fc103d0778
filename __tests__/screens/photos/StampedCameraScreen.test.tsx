import {screen} from '@testing-library/react-native';
import {FAKE_CAMERA_TEST_ID} from '../../../dev/standIns/FakeCameraView';
import {createTestImage} from '../../../dev/standIns/testImage';
import {listDrafts} from '../../../services/database/repositories/draftRepository';
import {driveToMetre, setForeground} from '../../support/appEvents';
import {renderOnRoad} from '../../support/navigatorDriver';
import {
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {openForm, saveForm, takePhoto} from '../../support/registrationDriver';
import {actAsync, renderRestartedApp} from '../../support/renderApp';
import {launchAppWithRoadData} from '../../support/roadData';
import type {SignedInApp} from '../../support/testApp';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../support/userActions';

const getCameraProps = () => screen.getByTestId(FAKE_CAMERA_TEST_ID).props;

async function listUploadedPhotos({server, userServices}: SignedInApp) {
  await actAsync(() => userServices.sync.run());
  return server.photos.listRecords();
}

test('the overlay follows the road reference', async () => {
  const app = await renderOnRoad();
  await pressButton('Take stamped photo');

  await driveToMetre(app, 4235);

  expect(screen.getByText('EV6 S141D1 m4235')).toBeOnTheScreen();
  expect(
    screen.getByText(/^2027-01-15T09:00:02\+01:00 · 67\.\d{5}, 15\.\d{5}$/),
  ).toBeOnTheScreen();
});

test('the camera has a reference at once after a minute in the form', async () => {
  const app = await openForm();
  await actAsync(() => app.clock.advance(60_000));
  await driveToMetre(app, 4235);

  await pressButton('Take stamped photo');

  expect(screen.getByText('EV6 S141D1 m4235')).toBeOnTheScreen();
});

test('the torch stays on for a retake', async () => {
  await renderOnRoad();
  await pressButton('Take stamped photo');

  await pressButton('Turn the torch on');
  await pressButton('Take photo');
  await pressButton('Retake');

  expect(getCameraProps().isTorchOn).toBe(true);
});

test('the camera stops while the app is in the background', async () => {
  const app = await renderOnRoad();
  await pressButton('Take stamped photo');

  await setForeground(app, false);

  expect(getCameraProps().isActive).toBe(false);
});

test('a retake leaves no file of the first photo', async () => {
  const {phone} = await renderOnRoad();
  await takePhoto();

  await pressButton('Retake');

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeOnTheScreen();
  expect(phone.fileSystem.listFilePaths('photos')).toEqual([]);
});

test('closing the review asks before it discards the photo', async () => {
  await renderOnRoad();
  await takePhoto();

  await pressButton('Close');
  await pressButton('Discard photo');

  expect(screen.getByRole('tab', {name: 'Navigator'})).toBeOnTheScreen();
});

test('a new registration gets the position at the shutter', async () => {
  const app = await renderOnRoad();
  await takePhoto();
  await driveToMetre(app, 4240);

  await pressButton('New registration');

  expect(await screen.findByText('EV6 S141D1 m4219')).toBeOnTheScreen();
});

test('a photo from a tunnel does not get the position after the exit', async () => {
  const app = await renderOnRoad();
  await actAsync(() => app.clock.advance(30_000));
  await takePhoto();
  await actAsync(() => app.clock.advance(30_000));
  await driveToMetre(app, 5500);

  await pressButton('New registration');

  expect(screen.queryByText('EV6 S141D1 m5500')).toBeNull();
  expect(
    screen.getByRole('button', {name: 'Use my position'}),
  ).toBeOnTheScreen();
});

test('a photo is added to an existing registration', async () => {
  const app = await launchAppWithRoadData();
  const registrationId = await createRegistration(app);
  await renderOnRoad(app);
  await takePhoto();

  await pressButton('Add to existing');
  await pressButton(/Guardrail/);

  expect(await listUploadedPhotos(app)).toMatchObject([{registrationId}]);
});

test('a photo is kept in the photo list of a project', async () => {
  const app = await launchAppWithRoadData();
  const projectId = await createProject(app);
  await renderOnRoad(app);
  await takePhoto();

  await pressButton('Keep in project');
  await selectOption('Fauske centre');

  expect(await listUploadedPhotos(app)).toMatchObject([
    {projectId, registrationId: null},
  ]);
});

test('a photo that is kept in a project leaves no draft', async () => {
  const {userServices} = await renderOnRoad();
  await takePhoto();

  await pressButton('Keep in project');
  await selectOption('No project');

  expect(await listDrafts(userServices.database)).toEqual([]);
});

test('a retake replaces the photo in the form that opened the camera', async () => {
  await openForm();
  await takePhoto();

  await pressButton('Retake');
  await pressButton('Take photo');
  await pressButton('Use photo');

  expect(screen.getByText('Photos · 1 of 10')).toBeOnTheScreen();
});

describe('a photo in review survives a killed process', () => {
  async function saveDraftAfterRestart(app: SignedInApp) {
    const restartedApp = await renderRestartedApp(app);
    await openTab('Register');
    await pressButton(/Unfinished registration/);
    return saveForm(restartedApp);
  }

  test('in a draft at the position of the shutter', async () => {
    const app = await renderOnRoad();
    await takePhoto();

    const registration = await saveDraftAfterRestart(app);

    expect(registration).toMatchObject({roadRef: {metre: 4219}});
    expect(app.server.photoFiles.size).toBe(1);
  });

  test('in the draft of the form that opened the camera', async () => {
    const app = await openForm();
    await enterText('Comment', 'Two posts bent');
    await takePhoto();

    const registration = await saveDraftAfterRestart(app);

    expect(registration).toMatchObject({comment: 'Two posts bent'});
    expect(app.server.photoFiles.size).toBe(1);
  });
});

test('a refused camera prompt leaves the gallery, which gives no stamp', async () => {
  const app = await launchAppWithRoadData();
  app.phone.permissions.setStatuses({camera: 'requestable'});
  app.phone.permissions.responses.camera = 'blocked';
  app.phone.imagePicker.selectImages([
    {base64: await createTestImage(), width: 160, height: 120},
  ]);
  await renderOnRoad(app);

  await pressButton('Take stamped photo');
  await pressButton('Choose from gallery');
  await pressButton('New registration');
  await pressButton('Save registration');

  expect(await listUploadedPhotos(app)).toMatchObject([
    {stampText: '', lat: null},
  ]);
});

test('a gallery photo over the limit is refused with the limit', async () => {
  const app = await launchAppWithRoadData();
  app.phone.permissions.setStatuses({camera: 'blocked'});
  app.phone.imagePicker.selectImages([{base64: '', width: 9000, height: 8000}]);
  await renderOnRoad(app);
  await pressButton('New registration');

  await pressButton('Choose from gallery');

  expect(
    screen.getByText('A photo can be at most 30 MB and 64 megapixels.'),
  ).toBeOnTheScreen();
});

test('a camera that does not start can be tried again', async () => {
  await renderOnRoad();
  await pressButton('Take stamped photo');
  await actAsync(() => getCameraProps().onError());

  await pressButton('Try again');

  expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});
