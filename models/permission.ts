export const PERMISSION_NAMES = [
  'location',
  'preciseLocation',
  'backgroundLocation',
  'camera',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** A `blocked` permission can be granted only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;
