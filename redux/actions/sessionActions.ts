import type {Credentials} from '../../models/credentials';
import {ApiError} from '../../services/api/ApiError';
import {countOutboxRecords} from '../../services/database/repositories/outboxRepository';
import {FixBuffer} from '../../services/tracking/FixBuffer';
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

export type SignInFailure =
  'credentials' | 'throttled' | 'network' | 'storage' | 'unknown';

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

export function retryStart(): AppThunk {
  return async (dispatch, getState, {translator}) => {
    await dispatch(startApp());
    if (selectStartup(getState()) === 'failed') {
      dispatch(showToast(translator.t('common.retryFailed')));
    }
  };
}

/** Frees the phone for other users. The user's database and photos are kept. */
export function signOutAfterFailedStart(): AppThunk {
  return async dispatch => {
    await dispatch(
      runOperation(async services => {
        // The native recorder runs on, although no user services own it.
        await new FixBuffer(services).stopCollection();
        await services.session.signOut();
      }),
    );
    await dispatch(startApp());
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
      return error instanceof ApiError
        ? (SIGN_IN_FAILURE_BY_STATUS.get(error.status) ?? 'unknown')
        : 'storage';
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
    const readPendingCount = async () =>
      (await countOutboxRecords(database)).pendingCount;
    await tracking.recorder.stopTrack();
    // A sync also pulls, which takes minutes when each request times out.
    if ((await readPendingCount()) > 0) {
      await sync.syncNow();
    }
    return readPendingCount();
  };
}

export function signOut(): AppThunk<boolean> {
  return runOperation(({session}) => session.signOut());
}
