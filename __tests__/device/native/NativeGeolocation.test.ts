import {NativeGeolocation} from '../../../device/native/NativeGeolocation';
import {setPlatform} from './setPlatform';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const library = jest.requireMock('@react-native-community/geolocation');

function startWatch(geolocation = new NativeGeolocation()) {
  const onFix = jest.fn();
  const onUnavailable = jest.fn();
  const stopWatch = geolocation.watchPosition(onFix, onUnavailable);
  return {geolocation, onFix, onUnavailable, stopWatch};
}

function emitError(code: number) {
  library.watchPosition.mock.lastCall[1]({code});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setPlatform('android');
});
afterEach(() => jest.useRealTimers());

test('leaves permission requests to the app and stays in the foreground', () => {
  startWatch();

  expect(library.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
});

test('requests a GPS fix every second without a distance filter', () => {
  startWatch();

  expect(library.watchPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
  });
});

test('keeps delivering fixes to the remaining watcher', () => {
  const first = startWatch();
  const second = startWatch(first.geolocation);

  first.stopWatch();
  library.watchPosition.mock.lastCall[0]({
    coords: {latitude: 67},
    timestamp: 0,
  });

  expect(library.clearWatch).not.toHaveBeenCalled();
  expect(second.onFix).toHaveBeenCalledWith(expect.objectContaining({lat: 67}));
});

test('clears the native watch with the last watcher', () => {
  startWatch().stopWatch();

  expect(library.clearWatch).toHaveBeenCalledWith(1000);
});

test.each([
  ['android', 2],
  ['ios', 1],
] as const)(
  'reports disabled location services on %s from code %i',
  (platform, code) => {
    setPlatform(platform);
    const {onUnavailable} = startWatch();

    emitError(code);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  },
);

test('ignores a lost signal on iOS', () => {
  setPlatform('ios');
  const {onUnavailable} = startWatch();

  emitError(2);

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('restarts the watch while location services are disabled', () => {
  startWatch();

  emitError(2);
  jest.runOnlyPendingTimers();

  expect(library.watchPosition).toHaveBeenCalledTimes(2);
});

test('does not restart a stopped watch', () => {
  const {stopWatch} = startWatch();
  emitError(2);

  stopWatch();
  jest.runOnlyPendingTimers();

  expect(library.watchPosition).toHaveBeenCalledTimes(1);
});
