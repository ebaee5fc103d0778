import {Linking} from 'react-native';
import {
  PERMISSIONS,
  check,
  checkLocationAccuracy,
  request,
  requestMultiple,
} from 'react-native-permissions';
import {nativePermissions} from '../../../device/native/nativePermissions';
import {setPlatform} from './setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {checkPermission, requestPermission} = nativePermissions;
const {ANDROID, IOS} = PERMISSIONS;

function setAndroidLocationResult(coarseStatus: string, fineStatus: string) {
  setPlatform('android');
  (requestMultiple as jest.Mock).mockResolvedValue({
    [ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus,
    [ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
});

test.each([
  ['location', 'android', 36, ANDROID.ACCESS_COARSE_LOCATION],
  ['preciseLocation', 'android', 36, ANDROID.ACCESS_FINE_LOCATION],
  ['backgroundLocation', 'android', 29, ANDROID.ACCESS_BACKGROUND_LOCATION],
  ['backgroundLocation', 'android', 28, ANDROID.ACCESS_FINE_LOCATION],
  ['camera', 'android', 36, ANDROID.CAMERA],
  ['location', 'ios', 18, IOS.LOCATION_WHEN_IN_USE],
  ['backgroundLocation', 'ios', 18, IOS.LOCATION_ALWAYS],
  ['camera', 'ios', 18, IOS.CAMERA],
] as const)(
  'checks %s on %s %i as %s',
  async (name, platform, version, expected) => {
    setPlatform(platform, version);

    await checkPermission(name);

    expect(check).toHaveBeenCalledWith(expected);
  },
);

test.each([
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('maps the status %s to %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValueOnce(status);

  expect(await checkPermission('camera')).toBe(expected);
});

test.each([
  ['full', 'granted'],
  ['reduced', 'blocked'],
] as const)('maps %s accuracy on iOS to %s', async (accuracy, expected) => {
  jest.mocked(checkLocationAccuracy).mockResolvedValueOnce(accuracy);

  expect(await checkPermission('preciseLocation')).toBe(expected);
});

test('does not read the accuracy on iOS before location is granted', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');

  await checkPermission('preciseLocation');

  expect(checkLocationAccuracy).not.toHaveBeenCalled();
});

test('requests coarse and fine location together on Android', async () => {
  setAndroidLocationResult('granted', 'granted');

  await requestPermission('preciseLocation');

  expect(requestMultiple).toHaveBeenCalledWith([
    ANDROID.ACCESS_COARSE_LOCATION,
    ANDROID.ACCESS_FINE_LOCATION,
  ]);
});

test.each([
  ['location', 'granted'],
  ['preciseLocation', 'requestable'],
] as const)(
  'approximate location on Android makes %s %s',
  async (name, expected) => {
    setAndroidLocationResult('granted', 'denied');

    expect(await requestPermission(name)).toBe(expected);
  },
);

test('requests foreground location before background location', async () => {
  await requestPermission('backgroundLocation');

  expect(jest.mocked(request).mock.calls).toEqual([
    [IOS.LOCATION_WHEN_IN_USE],
    [IOS.LOCATION_ALWAYS],
  ]);
});

test('does not request background location after a refusal of location', async () => {
  setAndroidLocationResult('denied', 'denied');

  await requestPermission('backgroundLocation');

  expect(request).not.toHaveBeenCalled();
});

test('opens the page with the location switch on Android', async () => {
  setPlatform('android');

  await nativePermissions.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
