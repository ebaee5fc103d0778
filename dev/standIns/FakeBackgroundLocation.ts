import type {
  BackgroundLocation,
  BufferedFix,
  RecordingNotification,
} from '../../device/BackgroundLocation';
import type {Fix} from '../../models/position';
import {EventEmitter} from '../../utils/EventEmitter';
import {FakeDisk} from './FakeDisk';

const NOTIFICATION_KEY = 'notification';

/** Like the native service, it stays started while the app is terminated. */
export class FakeBackgroundLocation implements BackgroundLocation {
  hasBatteryRestriction = false;
  batterySettingsOpenCount = 0;
  private readonly state: Map<string, RecordingNotification>;
  private readonly buffer: Map<string, BufferedFix>;
  private readonly additions = new EventEmitter();

  constructor(disk = new FakeDisk()) {
    this.state = disk.createStore('backgroundLocation');
    this.buffer = disk.createStore('bufferedFixes');
  }

  subscribe = this.additions.subscribe;

  async start(notification: RecordingNotification): Promise<void> {
    this.state.set(NOTIFICATION_KEY, notification);
  }

  async stop(): Promise<void> {
    this.state.delete(NOTIFICATION_KEY);
  }

  async readFixes(maxCount = Infinity): Promise<BufferedFix[]> {
    return [...this.buffer.values()]
      .sort((first, second) => first.recordedAt - second.recordedAt)
      .slice(0, maxCount);
  }

  async deleteFixes(ids: string[]): Promise<void> {
    ids.forEach(id => this.buffer.delete(id));
  }

  async isBatteryRestricted(): Promise<boolean> {
    return this.hasBatteryRestriction;
  }

  async openBatterySettings(): Promise<void> {
    this.batterySettingsOpenCount += 1;
  }

  isStarted(): boolean {
    return this.state.has(NOTIFICATION_KEY);
  }

  getNotification(): RecordingNotification | undefined {
    return this.state.get(NOTIFICATION_KEY);
  }

  /** Has no effect while the service is stopped. */
  addFix(fix: Fix): void {
    if (this.isStarted()) {
      const id = crypto.randomUUID();
      this.buffer.set(id, {...fix, id});
      this.additions.emit();
    }
  }
}
