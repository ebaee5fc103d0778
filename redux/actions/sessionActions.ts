import type {Credentials} from '../../models/credentials';
import {ApiError} from '../../services/api/ApiError';
import {countOutboxRecords} from '../../services/database/repositories/outboxRepository';
import type {AppThunk} from '../createStore';
import {showToast} from '../slices/noticeSlice';
import {
  selectIsLicenceBlocked,
  selectStartup,
  startupChanged,
} from '../slices/sessionSlice';
import {runOperation, runUserOperation} from './noticeActions';
import {refreshPermissions} from './permissionActions';
import {restoreRoute} from './routeActions';

export type SignInFailure = 'credentials' | 'throttled' | 'network' | 'unknown';

const SIGN_IN_FAILURE_BY_STATUS = new Map<number | null, SignInFailure>([
  [null, 'network'],
  [400, 'credentials'],
  [401, 'credentials'],
  [429, 'throttled'],
]);

/** Safe to repeat: it also runs each time the app returns to the foreground. */
export function startApp(): AppThunk {
  return async (dispatch, getState, services) => {
    try {
      await services.start();
      await dispatch(refreshPermissions());
      if (selectStartup(getState()) !== 'complete') {
        await dispatch(restoreRoute());
        dispatch(startupChanged('complete'));
      }
    } catch (error) {
      console.error(error);
      dispatch(startupChanged('failed'));
    }
  };
}

export function signIn({
  email,
  password,
}: Credentials): AppThunk<SignInFailure | null> {
  return async (_dispatch, _getState, {session}) => {
    try {
      await session.signIn(email, password);
      return null;
    } catch (error) {
      const failure =
        error instanceof ApiError &&
        SIGN_IN_FAILURE_BY_STATUS.get(error.status);
      return failure || 'unknown';
    }
  };
}

export function openPasswordReset(): AppThunk<boolean> {
  return runOperation(({device}) =>
    device.system.openUrl(`${device.apiBaseUrl}/portal/password-reset`),
  );
}

export function checkLicence(): AppThunk {
  return async (dispatch, getState, {translator}) => {
    const isChecked = await dispatch(
      runUserOperation(({licence}) => licence.checkLicence()),
    );
    if (isChecked && selectIsLicenceBlocked(getState())) {
      dispatch(showToast(translator.t('auth.licence.unchanged')));
    }
  };
}

/** Stops a recording track, uploads, and resolves to the count still pending. */
export function uploadBeforeSignOut(): AppThunk<number> {
  return async (_dispatch, _getState, services) => {
    const {database, sync, tracking} = services.getUserServices();
    await tracking.recorder.stopTrack();
    await sync.syncNow();
    return (await countOutboxRecords(database)).pendingCount;
  };
}

export function signOut(): AppThunk<boolean> {
  return runOperation(({session}) => session.signOut());
}
