import {Linking, Platform} from 'react-native';
import {
  PERMISSIONS,
  check,
  checkLocationAccuracy,
  openSettings,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {PermissionName, PermissionStatus} from '../../models/permission';
import type {Permissions} from '../Permissions';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_10_API_LEVEL = 29;

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getSystemPermission(name: PermissionName): Permission {
  if (Platform.OS === 'android') {
    return {
      location: ANDROID.ACCESS_COARSE_LOCATION,
      preciseLocation: ANDROID.ACCESS_FINE_LOCATION,
      // Before Android 10, the location permission includes the background.
      backgroundLocation:
        Platform.Version < ANDROID_10_API_LEVEL
          ? ANDROID.ACCESS_FINE_LOCATION
          : ANDROID.ACCESS_BACKGROUND_LOCATION,
      camera: ANDROID.CAMERA,
    }[name];
  }
  return {
    location: IOS.LOCATION_WHEN_IN_USE,
    preciseLocation: IOS.LOCATION_WHEN_IN_USE,
    backgroundLocation: IOS.LOCATION_ALWAYS,
    camera: IOS.CAMERA,
  }[name];
}

async function convertStatus(
  name: PermissionName,
  libraryStatus: LibraryStatus,
): Promise<PermissionStatus> {
  const status = STATUSES[libraryStatus];
  const isIosAccuracy = Platform.OS === 'ios' && name === 'preciseLocation';
  if (isIosAccuracy && status === 'granted') {
    // Only the system settings can grant full accuracy permanently.
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'blocked';
  }
  return status;
}

async function requestSystemPermission(
  name: PermissionName,
): Promise<LibraryStatus> {
  const permission = getSystemPermission(name);
  if (name === 'backgroundLocation') {
    // Both systems offer background access only after foreground access.
    const status = await requestSystemPermission('location');
    return status === 'granted' ? request(permission) : status;
  }
  if (Platform.OS === 'android' && name !== 'camera') {
    // Android 12 ignores a request for fine location without coarse location.
    const statuses = await requestMultiple<Permission[]>([
      ANDROID.ACCESS_COARSE_LOCATION,
      ANDROID.ACCESS_FINE_LOCATION,
    ]);
    return statuses[permission];
  }
  return request(permission);
}

export const nativePermissions: Permissions = {
  checkPermission: async name =>
    convertStatus(name, await check(getSystemPermission(name))),
  requestPermission: async name =>
    convertStatus(name, await requestSystemPermission(name)),
  openSystemSettings: () => openSettings('application'),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
