import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  INITIAL_SYNC_STATUS,
  type SyncStatus,
} from '../../services/sync/SyncEngine';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {isOnline: true, status: INITIAL_SYNC_STATUS},
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    syncStatusChanged(state, action: PayloadAction<SyncStatus>) {
      state.status = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectSyncStatus: state => state.status,
  },
});

export const {connectivityChanged, syncStatusChanged} = syncSlice.actions;
export const {selectIsOnline, selectSyncStatus} = syncSlice.selectors;
