import {screen} from '@testing-library/react-native';
import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {fakeSensor} from '../../dev/standIns/FakeCameraView';
import {createTestImage} from '../../dev/standIns/testImage';
import {offsetCoordinate} from '../../models/geometry';
import {renderOnRoad} from '../support/navigatorDriver';
import {countStampMismatches, decodePixels} from '../support/photoPixels';
import {
  createProject,
  createRegistration,
} from '../support/registrationBuilders';
import {addPhotoToForm, takePhoto} from '../support/registrationDriver';
import {actAsync} from '../support/renderApp';
import {launchAppWithRoadData} from '../support/roadData';
import {openTab, pressButton, selectOption} from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'check 5: the saved image is upright and shows reference, time and coordinates (EXIF orientation %i)',
  async orientation => {
    const frame = createTestImage({
      width: 480,
      height: 640,
      color: 'white',
      orientation,
    });
    jest.spyOn(fakeSensor, 'captureFrame').mockReturnValue(frame);
    const {phone, user} = await renderOnRoad();
    const {lat, lon} = getE6Coordinate(4219);

    await takePhoto();

    const [path] = phone.fileSystem.listFilePaths(`photos/${user.id}/image`);
    const pixels = await decodePixels(phone.fileSystem.getBase64(path)!);
    const [red, green] = pixels.getColor(20, 20);
    expect([pixels.width, pixels.height]).toEqual([480, 640]);
    expect(red - green).toBeGreaterThan(200);
    expect(
      await countStampMismatches(pixels, [
        'EV6 S141D1 m4219',
        `2027-01-15T09:00:01+01:00 · ${lat.toFixed(5)}, ${lon.toFixed(5)}`,
      ]),
    ).toBe(0);
  },
);

test('check 6: a project with radius 500 m is pre-selected 300 m from its centre', async () => {
  const app = await launchAppWithRoadData();
  const center = offsetCoordinate(getE6Coordinate(4219), 300, 90);
  await createProject(app, {name: 'Fauske centre', center, radiusM: 500});
  await renderOnRoad(app);

  await pressButton('New registration');

  expect(
    await screen.findByRole('button', {name: 'Project: Fauske centre'}),
  ).toBeOnTheScreen();
});

test('check 7: a registration with two photos is 3 pending offline, and synced online', async () => {
  const {phone, server} = await renderOnRoad();
  await actAsync(() => phone.network.setOnline(false));
  await openTab('Register');
  await pressButton('Create first registration');
  await addPhotoToForm();
  await addPhotoToForm();
  await pressButton('Save registration');
  expect(await screen.findByText('Offline · 3 pending')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await actAsync(() => phone.network.setOnline(true));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(screen.queryByText(/pending/i)).toBeNull();
  const [{id}] = server.registrations.listRecords();
  expect(server.photos.listRecords()).toMatchObject([
    {registrationId: id},
    {registrationId: id},
  ]);
});

test('check 11: a deleted registration leaves the list, and is deleted on the server', async () => {
  const app = await launchAppWithRoadData();
  await createRegistration(app);
  await renderOnRoad(app);
  await openTab('Register');
  await pressButton(/Guardrail/);

  await pressButton('Delete');
  await pressButton('Delete registration');

  expect(await screen.findByText('No registrations yet')).toBeOnTheScreen();
  expect(app.server.registrations.listRecords()).toMatchObject([
    {deleted: true},
  ]);
});

test('a registration with a type, a category and a photo takes six taps from the Navigator', async () => {
  const {server, userServices} = await renderOnRoad();

  await pressButton('Take stamped photo');
  await pressButton('Take photo');
  await pressButton('New registration');
  await selectOption('Damage');
  await selectOption('Guardrail');
  await pressButton('Save registration');

  await actAsync(() => userServices.sync.run());

  const [registration] = server.registrations.listRecords();
  expect(registration).toMatchObject({
    type: 'damage',
    category: 'damage.guardrail',
    roadRef: {label: 'EV6 S141D1 m4219'},
  });
  expect(server.photos.listRecords()).toMatchObject([
    {registrationId: registration.id},
  ]);
  expect(
    screen.getByRole('tab', {name: 'Navigator', selected: true}),
  ).toBeOnTheScreen();
});
