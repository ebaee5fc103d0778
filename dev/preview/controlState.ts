import type {PermissionStatuses} from '../../models/permission';
import type {Coordinate} from '../../models/position';
import {buildPermissionStatuses} from '../standIns/FakePermissions';

export const CONTROL_STORAGE_KEY = 'previewControls';

/** The simulated conditions around the app. They survive a page reload. */
export interface ControlState {
  isDriving: boolean;
  speedKmh: number;
  /** Distance to the right of the road. */
  offRoadM: number;
  accuracyM: number;
  /** `lost` is no signal; `off` is the system's location services switch. */
  gps: 'on' | 'lost' | 'off';
  /** Null until a road network is stored or a position is set. */
  position: Coordinate | null;
  isOnline: boolean;
  isForeground: boolean;
  isDiskFull: boolean;
  clockOffsetMs: number;
  languageCode: 'en' | 'nb';
  permissions: PermissionStatuses;
}

export const DEFAULT_CONTROL_STATE: ControlState = {
  isDriving: false,
  speedKmh: 50,
  offRoadM: 0,
  accuracyM: 4,
  gps: 'on',
  position: null,
  isOnline: true,
  isForeground: true,
  isDiskFull: false,
  clockOffsetMs: 0,
  languageCode: 'en',
  permissions: buildPermissionStatuses('requestable'),
};

export type ControlChanges = Partial<Omit<ControlState, 'permissions'>> & {
  permissions?: Partial<PermissionStatuses>;
};
