import {AppState, Platform} from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import type {Location} from 'react-native-background-geolocation';
import {requestNotifications} from 'react-native-permissions';
import {EventEmitter} from '../../utils/EventEmitter';
import type {
  BackgroundLocation,
  BufferedFix,
  RecordingNotification,
} from '../BackgroundLocation';
import type {Permissions} from '../Permissions';
import {buildRecordingConfig} from './buildRecordingConfig';
import {convertToFix} from './convertToFix';

export class NativeBackgroundLocation implements BackgroundLocation {
  private readonly fixEvents = new EventEmitter();
  private initialization?: Promise<unknown>;

  subscribe = this.fixEvents.subscribe;

  constructor(
    private readonly permissions: Pick<Permissions, 'checkPermission'>,
  ) {
    BackgroundGeolocation.onLocation(
      () => this.fixEvents.emit(),
      // A failed fix needs no handling: it becomes a gap in the track.
      () => {},
    );
  }

  /**
   * Call once per launch of the UI. Android drops the library's native
   * listeners with the activity, while the JavaScript runtime persists.
   */
  initialize(): Promise<unknown> {
    // A reset would discard the configuration of a recording in progress.
    this.initialization = BackgroundGeolocation.ready({reset: false});
    return this.initialization;
  }

  /** Android runs `runTask` for each event while the app has no activity. */
  registerHeadlessTask(runTask: () => Promise<void>): void {
    BackgroundGeolocation.registerHeadlessTask(async event => {
      if (event.name === 'location') {
        this.fixEvents.emit();
      }
      await runTask();
    });
  }

  async start(notification: RecordingNotification): Promise<void> {
    await this.waitUntilReady();
    if (Platform.OS === 'android' && AppState.currentState === 'active') {
      // A refusal hides the notification but does not prevent recording.
      await requestNotifications();
    }
    const status = await this.permissions.checkPermission('backgroundLocation');
    await BackgroundGeolocation.setConfig(
      buildRecordingConfig(notification, status === 'granted'),
    );
    await BackgroundGeolocation.start();
    // The library starts in its stationary state, with the GPS switched off.
    await BackgroundGeolocation.changePace(true);
  }

  async stop(): Promise<void> {
    await this.waitUntilReady();
    await BackgroundGeolocation.stop();
  }

  async readFixes(maxCount: number): Promise<BufferedFix[]> {
    const rows = await BackgroundGeolocation.getLocations({limit: maxCount});
    return (rows as Location[]).map(row => ({
      ...convertToFix(row),
      id: row.uuid,
    }));
  }

  async deleteFixes(ids: string[]): Promise<void> {
    for (const id of ids) {
      await BackgroundGeolocation.destroyLocation(id);
    }
  }

  async isBatteryRestricted(): Promise<boolean> {
    const {deviceSettings} = BackgroundGeolocation;
    return (
      Platform.OS === 'android' &&
      !(await deviceSettings.isIgnoringBatteryOptimizations())
    );
  }

  async openBatterySettings(): Promise<void> {
    const {deviceSettings} = BackgroundGeolocation;
    const request = await deviceSettings.showIgnoreBatteryOptimizations();
    await deviceSettings.show(request);
  }

  private waitUntilReady(): Promise<unknown> {
    return this.initialization ?? this.initialize();
  }
}
