import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {
  createTestImage,
  type TestImageOptions,
} from '../../../dev/standIns/testImage';
import {StorageFullError} from '../../../device/StorageFullError';
import {formatCoordinate} from '../../../models/geometry';
import type {CapturedPhoto} from '../../../models/photo';
import {getPhotoPath} from '../../../services/photos/photoPaths';
import {countStampMismatches, decodePixels} from '../../support/photoPixels';
import {storeRoadData} from '../../support/roadData';
import {
  emitFixes,
  launchSignedInApp,
  type SignedInApp,
} from '../../support/testApp';

const DETAIL_LINE = `2027-01-15T09:00:01+01:00 · ${formatCoordinate(getE6Coordinate(4219))}`;

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
  await storeRoadData(app);
  app.services.roads.position.subscribe(() => {});
  await emitFixes(app, [getE6Coordinate(4219)]);
});

function takePhoto(frame?: TestImageOptions, duringExposure = async () => {}) {
  return app.userServices.registrations.photoCapture.takeStampedPhoto({
    async takePhoto() {
      await duringExposure();
      return app.phone.fileSystem.addTemporaryFile(
        await createTestImage(frame),
      );
    },
  });
}

function readImage({id}: CapturedPhoto) {
  return decodePixels(
    app.phone.fileSystem.getBase64(getPhotoPath(app.user.id, id, 'image'))!,
  );
}

describe('stamp', () => {
  test.each([
    ['snow in portrait', {color: 'white', width: 480, height: 640}],
    ['snow in landscape', {color: 'white', width: 640, height: 480}],
    ['night in portrait', {color: 'black', width: 480, height: 640}],
    ['night in landscape', {color: 'black', width: 640, height: 480}],
  ])('is legible on %s', async (_name, frame) => {
    const {photo} = await takePhoto(frame);

    expect(
      await countStampMismatches(await readImage(photo), [
        'EV6 S141D1 m4219',
        DETAIL_LINE,
      ]),
    ).toBe(0);
  });

  test.each([
    ['metre', ['EV6 S141D1 m4218', DETAIL_LINE]],
    ['time', ['EV6 S141D1 m4219', DETAIL_LINE.replace('09:00', '08:00')]],
  ])(
    'differs in its pixels from one with another digit in the %s',
    async (_name, texts) => {
      const {photo} = await takePhoto({width: 480, height: 640});

      expect(
        await countStampMismatches(await readImage(photo), texts),
      ).toBeGreaterThan(0);
    },
  );

  test('is read at the shutter, not when the camera has finished', async () => {
    const {photo} = await takePhoto({}, () =>
      emitFixes(app, [getE6Coordinate(4240)]),
    );

    expect(photo.stampText).toBe(`EV6 S141D1 m4219 · ${DETAIL_LINE}`);
  });

  test('has neither the reference nor the coordinates of a stale fix', async () => {
    await app.clock.advance(10_000);

    expect(await takePhoto()).toMatchObject({
      location: null,
      photo: {
        lat: null,
        stampText:
          'No road reference · 2027-01-15T09:00:11+01:00 · No GPS position',
      },
    });
  });

  test('has the coordinates but no reference off the road network', async () => {
    const coordinate = getE6Coordinate(4219, -60);
    await emitFixes(app, [coordinate]);

    const {photo} = await takePhoto();

    expect(photo.stampText).toBe(
      `No road reference · 2027-01-15T09:00:02+01:00 · ${formatCoordinate(coordinate)}`,
    );
  });

  test.each([
    ['2027-10-31T00:30:00Z', '2027-10-31T02:30:00+02:00'],
    ['2027-10-31T01:30:00Z', '2027-10-31T02:30:00+01:00'],
  ])(
    'shows %s with the UTC offset of the repeated hour',
    async (time, expected) => {
      app.clock.setTime(Date.parse(time));

      expect((await takePhoto()).photo.stampText).toContain(expected);
    },
  );
});

test.each([
  ['low', 1280],
  ['standard', 2048],
  ['high', 3264],
] as const)(
  'photo quality %s limits the longer edge to %i px',
  async (photoQuality, expected) => {
    await app.services.settings.updateSettings({photoQuality});

    const {photo} = await takePhoto({width: 4000, height: 100});

    expect([photo.width, (await readImage(photo)).width]).toEqual([
      expected,
      expected,
    ]);
  },
);

test("removes the camera's temporary file", async () => {
  await takePhoto();

  expect(app.phone.fileSystem.temporaryFiles.size).toBe(0);
});

test('leaves no file when the disk is full', async () => {
  app.phone.disk.setFull(true);

  await expect(takePhoto()).rejects.toThrow(StorageFullError);

  expect(app.phone.fileSystem.listFilePaths('photos')).toEqual([]);
});

describe('gallery', () => {
  const size = {width: 160, height: 120};

  test('draws no stamp', async () => {
    app.phone.imagePicker.selectImages([
      {...size, base64: await createTestImage({color: 'white'})},
    ]);

    const {photos} =
      await app.userServices.registrations.photoCapture.importFromGallery(1);

    expect((await readImage(photos[0])).getColor(80, 118)).toEqual([
      255, 255, 255,
    ]);
  });

  test.each([
    ['tooLarge', {sizeBytes: 30_000_001}],
    ['tooLarge', {width: 8001, height: 8000}],
    ['unreadable', {base64: btoa('not an image')}],
  ])(
    'refuses an image as %s, and keeps the next one',
    async (reason, overrides) => {
      const image = {...size, base64: await createTestImage()};
      app.phone.imagePicker.selectImages([{...image, ...overrides}, image]);

      const result =
        await app.userServices.registrations.photoCapture.importFromGallery(2);

      expect(result).toMatchObject({photos: [size], errors: [{reason}]});
    },
  );
});
