import type {Fix} from '../models/position';
import type {Unsubscribe} from '../utils/EventEmitter';

/** Foreground positions, about one per second. */
export interface Geolocation {
  /** `onUnavailable` is called when location services are switched off. */
  watchPosition(
    onFix: (fix: Fix) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}
