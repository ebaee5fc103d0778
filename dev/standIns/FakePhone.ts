import type {Clock} from '../../device/Clock';
import type {Device} from '../../device/Dependencies';
import type {Graphics} from '../../device/Graphics';
import type {Coordinate, Fix} from '../../models/position';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakeBackgroundLocation} from './FakeBackgroundLocation';
import {FakeDisk} from './FakeDisk';
import {FakeFileSystem} from './FakeFileSystem';
import {FakeGeolocation} from './FakeGeolocation';
import {FakeImagePicker} from './FakeImagePicker';
import {FakeKeyValueStore} from './FakeKeyValueStore';
import {FakeNetwork} from './FakeNetwork';
import {FakePermissions} from './FakePermissions';
import {FakeProcess} from './FakeProcess';
import {FakeSystem} from './FakeSystem';
import {routeThroughNetwork, type ServerConnection} from './ServerConnection';
import {SqlJsStorage} from './SqlJsStorage';

export type FixInput = Coordinate & Partial<Fix>;

interface FakePhoneOptions {
  clock: Clock;
  connection: ServerConnection;
  graphics: Graphics;
  disk?: FakeDisk;
  databases?: SqlJsStorage;
  fileSystem?: FakeFileSystem;
}

/** The hardware and the operating system: all that outlives an app restart. */
export class FakePhone {
  readonly network = new FakeNetwork();
  readonly lifecycle = new FakeAppLifecycle();
  readonly system = new FakeSystem();
  readonly permissions = new FakePermissions();
  readonly geolocation = new FakeGeolocation();
  readonly disk: FakeDisk;
  readonly databases: SqlJsStorage;
  readonly fileSystem: FakeFileSystem;
  readonly keyValueStore: FakeKeyValueStore;
  readonly secureStore: FakeKeyValueStore;
  readonly backgroundLocation: FakeBackgroundLocation;
  readonly imagePicker: FakeImagePicker;
  private appProcess: FakeProcess | null = null;

  constructor(private readonly options: FakePhoneOptions) {
    const {clock, disk = new FakeDisk()} = options;
    this.disk = disk;
    this.databases = options.databases ?? new SqlJsStorage(disk);
    this.fileSystem = options.fileSystem ?? new FakeFileSystem(disk, clock);
    this.keyValueStore = new FakeKeyValueStore(disk.createStore('settings'));
    this.secureStore = new FakeKeyValueStore(disk.createStore('keychain'));
    this.backgroundLocation = new FakeBackgroundLocation(disk);
    this.imagePicker = new FakeImagePicker(this.fileSystem);
  }

  /** Terminates the running app, if any, and returns the new run's `Device`. */
  launchApp(): Device {
    this.terminateApp();
    const appProcess = new FakeProcess();
    this.appProcess = appProcess;
    return appProcess.bindObject<Device>({
      ...routeThroughNetwork(this.options.connection, this.network),
      network: appProcess.bindObject(this.network),
      clock: appProcess.bindObject(this.options.clock),
      lifecycle: appProcess.bindObject(this.lifecycle),
      system: this.system,
      permissions: appProcess.bindObject(this.permissions),
      openDatabase: async fileName => {
        const database = await this.databases.openDatabase(fileName);
        appProcess.trackSubscription(() => database.close());
        return appProcess.bindObject(database);
      },
      deleteDatabase: async fileName => this.databases.deleteFile(fileName),
      keyValueStore: appProcess.bindObject(this.keyValueStore),
      secureStore: appProcess.bindObject(this.secureStore),
      fileSystem: appProcess.bindObject(this.fileSystem),
      geolocation: appProcess.bindObject(this.geolocation),
      backgroundLocation: appProcess.bindObject(this.backgroundLocation),
      pickImages: maxCount => this.imagePicker.pickImages(maxCount),
      graphics: this.options.graphics,
    });
  }

  /** Kills the app without notice, as the operating system does. */
  terminateApp(): void {
    this.appProcess?.terminate();
    this.appProcess = null;
  }

  /** Delivers a GPS fix to the receivers that are permitted to get it now. */
  emitFix(input: FixInput): void {
    const {geolocation, permissions} = this;
    if (!geolocation.isAvailable() || !permissions.isGranted('location')) {
      return;
    }
    const fix: Fix = {
      accuracyM: 4,
      speedMps: null,
      headingDeg: null,
      recordedAt: this.options.clock.now(),
      ...input,
    };
    const isVisible = this.appProcess !== null && this.lifecycle.isForeground();
    if (isVisible) {
      geolocation.emitFix(fix);
    }
    if (isVisible || permissions.isGranted('backgroundLocation')) {
      this.backgroundLocation.addFix(fix);
    }
  }
}
