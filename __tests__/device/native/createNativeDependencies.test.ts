import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import {createNativeDependencies} from '../../../device/native/createNativeDependencies';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('react-native-background-geolocation', () => ({
  onLocation: jest.fn(),
}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => ({PERMISSIONS: {}}));
jest.mock('react-native-vision-camera', () => ({}));

test.each(['https://vegmeter.test', 'https://vegmeter.test/'])(
  'reads API_BASE_URL %s without a trailing slash',
  url => {
    Config.API_BASE_URL = url;

    expect(createNativeDependencies().device.apiBaseUrl).toBe(
      'https://vegmeter.test',
    );
  },
);

test('names API_BASE_URL when it is missing', () => {
  Config.API_BASE_URL = undefined;

  expect(createNativeDependencies).toThrow('API_BASE_URL is not set');
});

test('keeps settings in a storage with a stable name', () => {
  Config.API_BASE_URL = 'https://vegmeter.test';

  createNativeDependencies();

  expect(createAsyncStorage).toHaveBeenCalledWith('vegmeter');
});
