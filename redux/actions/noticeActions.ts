import type {TFunction} from 'i18next';
import {StorageFullError} from '../../device/StorageFullError';
import {LIMITS} from '../../models/limits';
import {ApiError} from '../../services/api/ApiError';
import type {Services} from '../../services/createServices';
import type {UserServices} from '../../services/createUserServices';
import {PhotoError} from '../../services/photos/PhotoError';
import type {AppThunk} from '../createStore';
import {showNotice, showToast} from '../slices/noticeSlice';

const PHOTO_LIMITS = {
  megabytes: LIMITS.photoMaxBytes / 1e6,
  megapixels: LIMITS.photoMaxPixels / 1e6,
  maxCount: LIMITS.photosPerRegistration,
};

type ErrorTextKey =
  | `common.errors.${'network' | 'server' | 'storageFull' | 'unknown'}`
  | `photos.errors.${PhotoError['reason']}`;

function getErrorTextKey(error: unknown): ErrorTextKey {
  if (error instanceof PhotoError) {
    return `photos.errors.${error.reason}`;
  }
  if (error instanceof ApiError) {
    return `common.errors.${error.status === null ? 'network' : 'server'}`;
  }
  return `common.errors.${error instanceof StorageFullError ? 'storageFull' : 'unknown'}`;
}

export function reportError(error: unknown): AppThunk {
  return async (dispatch, _getState, {translator}) => {
    const key = getErrorTextKey(error);
    if (key === 'common.errors.unknown') {
      console.error(error);
    }
    dispatch(
      showNotice({
        tone: 'error',
        title: translator.t(`${key}.title`),
        message: translator.t(`${key}.message`, PHOTO_LIMITS),
      }),
    );
  };
}

/** Runs `operation`, shows a notice if it fails, and resolves to whether it succeeded. */
export function runOperation(
  operation: (services: Services) => Promise<unknown>,
): AppThunk<boolean> {
  return async (dispatch, _getState, services) => {
    try {
      await operation(services);
      return true;
    } catch (error) {
      await dispatch(reportError(error));
      return false;
    }
  };
}

/** `runOperation` on the signed-in user's services, with an optional toast on success. */
export function runUserOperation(
  operation: (services: UserServices) => Promise<unknown>,
  getConfirmation?: (t: TFunction) => string,
): AppThunk<boolean> {
  return async (dispatch, _getState, {translator}) => {
    const hasSucceeded = await dispatch(
      runOperation(services => operation(services.getUserServices())),
    );
    if (hasSucceeded && getConfirmation) {
      dispatch(showToast(getConfirmation(translator.t)));
    }
    return hasSucceeded;
  };
}
