import {PERMISSION_NAMES, type PermissionName} from '../../models/permission';
import type {AppThunk} from '../createStore';
import {permissionChecked, selectPermissions} from '../slices/permissionsSlice';
import {runOperation} from './noticeActions';

export function refreshPermissions(): AppThunk {
  return async (dispatch, _getState, {device}) => {
    for (const name of PERMISSION_NAMES) {
      const status = await device.permissions.checkPermission(name);
      dispatch(permissionChecked({name, status}));
    }
  };
}

/** Shows the system prompt, or opens the system settings if it is blocked. */
export function requestPermission(name: PermissionName): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      runOperation(async ({device}) => {
        const wasBlocked = selectPermissions(getState())[name] === 'blocked';
        const status = await device.permissions.requestPermission(name);
        dispatch(permissionChecked({name, status}));
        // One prompt can change several permissions.
        await dispatch(refreshPermissions());
        if (wasBlocked && status === 'blocked') {
          await device.permissions.openSystemSettings();
        }
      }),
    );
}

export function openLocationSettings(): AppThunk<boolean> {
  return runOperation(({device}) => device.permissions.openLocationSettings());
}
