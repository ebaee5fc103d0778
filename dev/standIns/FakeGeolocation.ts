import type {Geolocation} from '../../device/Geolocation';
import type {Fix} from '../../models/position';
import type {Unsubscribe} from '../../utils/EventEmitter';

interface Watcher {
  onFix(fix: Fix): void;
  onUnavailable(): void;
}

export class FakeGeolocation implements Geolocation {
  private isEnabled = true;
  private readonly watchers = new Set<Watcher>();

  watchPosition(
    onFix: (fix: Fix) => void,
    onUnavailable: () => void,
  ): Unsubscribe {
    const watcher = {onFix, onUnavailable};
    this.watchers.add(watcher);
    if (!this.isEnabled) {
      Promise.resolve().then(onUnavailable);
    }
    return () => {
      this.watchers.delete(watcher);
    };
  }

  getWatcherCount(): number {
    return this.watchers.size;
  }

  isAvailable(): boolean {
    return this.isEnabled;
  }

  /** The system's location services switch. */
  setAvailable(isAvailable: boolean): void {
    const isSwitchedOff = this.isEnabled && !isAvailable;
    this.isEnabled = isAvailable;
    if (isSwitchedOff) {
      [...this.watchers].forEach(watcher => watcher.onUnavailable());
    }
  }

  emitFix(fix: Fix): void {
    [...this.watchers].forEach(watcher => watcher.onFix(fix));
  }
}
