import type {AxiosRequestConfig} from 'axios';
import type {ComponentType} from 'react';
import type {AppLifecycle} from './AppLifecycle';
import type {BackgroundLocation} from './BackgroundLocation';
import type {CameraViewProps} from './CameraView';
import type {Clock} from './Clock';
import type {OpenDatabase} from './Database';
import type {DatePickerProps} from './DatePicker';
import type {FileSystem} from './FileSystem';
import type {Geolocation} from './Geolocation';
import type {GradientProps} from './Gradient';
import type {Graphics} from './Graphics';
import type {PickImages} from './ImagePicker';
import type {KeyValueStore} from './KeyValueStore';
import type {LineChartProps} from './LineChart';
import type {MapViewProps} from './MapView';
import type {Network} from './Network';
import type {Permissions} from './Permissions';
import type {OpenSocket} from './Socket';
import type {System} from './System';

/** The capabilities that services use. None of them needs React. */
export interface Device {
  apiBaseUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket: OpenSocket;
  network: Network;
  clock: Clock;
  lifecycle: AppLifecycle;
  system: System;
  permissions: Permissions;
  openDatabase: OpenDatabase;
  /** The file must exist and be closed. */
  deleteDatabase(fileName: string): Promise<void>;
  keyValueStore: KeyValueStore;
  secureStore: KeyValueStore;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  backgroundLocation: BackgroundLocation;
  pickImages: PickImages;
  graphics: Graphics;
}

export interface DeviceComponents {
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  LineChart: ComponentType<LineChartProps>;
  MapView: ComponentType<MapViewProps>;
}

/** Everything that an entry point passes to the app. */
export interface Dependencies {
  device: Device;
  components: DeviceComponents;
}
