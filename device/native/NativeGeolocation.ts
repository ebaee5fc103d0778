import CommunityGeolocation from '@react-native-community/geolocation';
import type {GeolocationError} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Fix} from '../../models/position';
import type {Unsubscribe} from '../../utils/EventEmitter';
import type {Geolocation} from '../Geolocation';
import {convertToFix} from './convertToFix';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const RESTART_DELAY_MS = 3000;

interface Watcher {
  onFix(fix: Fix): void;
  onUnavailable(): void;
}

/** On iOS, POSITION_UNAVAILABLE means only a lost signal, as in a tunnel. */
function isServiceDisabled({code}: GeolocationError): boolean {
  return (
    code === (Platform.OS === 'ios' ? PERMISSION_DENIED : POSITION_UNAVAILABLE)
  );
}

/** Shares one native watch between all watchers, so that it can be restarted. */
export class NativeGeolocation implements Geolocation {
  private readonly watchers = new Set<Watcher>();
  private watchId = 0;
  private restartTimerId?: ReturnType<typeof setTimeout>;

  constructor() {
    CommunityGeolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
      // Play Services reports a tunnel and a disabled service with one code.
      locationProvider: 'android',
    });
  }

  watchPosition(
    onFix: Watcher['onFix'],
    onUnavailable: Watcher['onUnavailable'],
  ): Unsubscribe {
    const watcher = {onFix, onUnavailable};
    this.watchers.add(watcher);
    if (this.watchers.size === 1) {
      this.startWatch();
    }
    return () => {
      if (this.watchers.delete(watcher) && this.watchers.size === 0) {
        this.stopWatch();
      }
    };
  }

  private startWatch(): void {
    this.watchId = CommunityGeolocation.watchPosition(
      position => {
        const fix = convertToFix(position);
        this.watchers.forEach(watcher => watcher.onFix(fix));
      },
      error => {
        if (isServiceDisabled(error)) {
          this.scheduleRestart();
          this.watchers.forEach(watcher => watcher.onUnavailable());
        }
      },
      {enableHighAccuracy: true, distanceFilter: 0, interval: 1000},
    );
  }

  private stopWatch(): void {
    clearTimeout(this.restartTimerId);
    CommunityGeolocation.clearWatch(this.watchId);
  }

  /** On Android, a watch that starts while location is off never recovers. */
  private scheduleRestart(): void {
    clearTimeout(this.restartTimerId);
    this.restartTimerId = setTimeout(() => {
      this.stopWatch();
      this.startWatch();
    }, RESTART_DELAY_MS);
  }
}
