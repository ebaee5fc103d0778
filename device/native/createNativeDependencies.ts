import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import type {Dependencies, Device} from '../Dependencies';
import {createNativeClock} from './createNativeClock';
import {createNativeLifecycle} from './createNativeLifecycle';
import {createNativeNetwork} from './createNativeNetwork';
import {NativeBackgroundLocation} from './NativeBackgroundLocation';
import NativeCameraView from './NativeCameraView';
import NativeDatePicker from './NativeDatePicker';
import {nativeFileSystem} from './nativeFileSystem';
import {NativeGeolocation} from './NativeGeolocation';
import NativeGradient from './NativeGradient';
import {nativeGraphics} from './nativeGraphics';
import NativeLineChart from './NativeLineChart';
import NativeMapView from './NativeMapView';
import {nativePermissions} from './nativePermissions';
import {nativeSecureStore} from './nativeSecureStore';
import {nativeSystem} from './nativeSystem';
import {deleteNativeDatabase, openNativeDatabase} from './openNativeDatabase';
import {openNativeSocket} from './openNativeSocket';
import {pickNativeImages} from './pickNativeImages';

interface NativeDependencies extends Dependencies {
  device: Device & {backgroundLocation: NativeBackgroundLocation};
}

function getApiBaseUrl(): string {
  if (!Config.API_BASE_URL) {
    throw new Error(
      'API_BASE_URL is not set. Copy .env.example to .env and rebuild the app.',
    );
  }
  return Config.API_BASE_URL.replace(/\/$/, '');
}

export function createNativeDependencies(): NativeDependencies {
  const backgroundLocation = new NativeBackgroundLocation(nativePermissions);
  return {
    device: {
      apiBaseUrl: getApiBaseUrl(),
      httpAdapter: 'xhr',
      openSocket: openNativeSocket,
      network: createNativeNetwork(),
      clock: createNativeClock(backgroundLocation),
      lifecycle: createNativeLifecycle(),
      system: nativeSystem,
      permissions: nativePermissions,
      openDatabase: openNativeDatabase,
      deleteDatabase: deleteNativeDatabase,
      keyValueStore: createAsyncStorage('vegmeter'),
      secureStore: nativeSecureStore,
      fileSystem: nativeFileSystem,
      geolocation: new NativeGeolocation(),
      backgroundLocation,
      pickImages: pickNativeImages,
      graphics: nativeGraphics,
    },
    components: {
      CameraView: NativeCameraView,
      DatePicker: NativeDatePicker,
      Gradient: NativeGradient,
      LineChart: NativeLineChart,
      MapView: NativeMapView,
    },
  };
}
