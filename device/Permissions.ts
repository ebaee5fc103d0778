import type {PermissionName, PermissionStatus} from '../models/permission';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /** Opens the page nearest to the switch for the phone's location services. */
  openLocationSettings(): Promise<void>;
}
