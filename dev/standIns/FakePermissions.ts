import type {Permissions} from '../../device/Permissions';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
  type PermissionStatuses,
} from '../../models/permission';
import {EventEmitter} from '../../utils/EventEmitter';

/** The permissions that each request prompts for on a phone. */
const PROMPTED_NAMES: Record<PermissionName, PermissionName[]> = {
  location: ['location', 'preciseLocation'],
  preciseLocation: ['location', 'preciseLocation'],
  backgroundLocation: ['location', 'preciseLocation', 'backgroundLocation'],
  camera: ['camera'],
};

export function buildPermissionStatuses(
  status: PermissionStatus,
): PermissionStatuses {
  return Object.fromEntries(
    PERMISSION_NAMES.map(name => [name, status]),
  ) as PermissionStatuses;
}

export class FakePermissions implements Permissions {
  readonly statuses = buildPermissionStatuses('granted');
  /** The user's answer to the system dialog of a `requestable` permission. */
  readonly responses = buildPermissionStatuses('granted');
  readonly requestedNames: PermissionName[] = [];
  readonly requests = new EventEmitter();
  settingsOpenCount = 0;

  setStatuses(statuses: Partial<PermissionStatuses>): void {
    Object.assign(this.statuses, statuses);
  }

  isGranted(name: PermissionName): boolean {
    return this.statuses[name] === 'granted';
  }

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    this.requestedNames.push(name);
    for (const promptedName of PROMPTED_NAMES[name]) {
      if (this.statuses[promptedName] === 'requestable') {
        this.statuses[promptedName] = this.responses[promptedName];
      }
    }
    this.requests.emit();
    return this.statuses[name];
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  openLocationSettings(): Promise<void> {
    return this.openSystemSettings();
  }
}
