import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatus,
  PermissionStatuses,
} from '../../models/permission';

const initialState: PermissionStatuses = {
  location: 'requestable',
  preciseLocation: 'requestable',
  backgroundLocation: 'requestable',
  camera: 'requestable',
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChecked(
      state,
      action: PayloadAction<{name: PermissionName; status: PermissionStatus}>,
    ) {
      const {name, status} = action.payload;
      // On Android only a request reports `blocked`; a check never does.
      if (state[name] !== 'blocked' || status !== 'requestable') {
        state[name] = status;
      }
    },
  },
  selectors: {selectPermissions: state => state},
});

export const {permissionChecked} = permissionsSlice.actions;
export const {selectPermissions} = permissionsSlice.selectors;
