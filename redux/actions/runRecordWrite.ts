import type {TFunction} from 'i18next';
import {LIMITS} from '../../models/limits';
import type {UserServices} from '../../services/createUserServices';
import {PhotoError} from '../../services/photos/PhotoError';
import type {AppThunk} from '../createStore';
import {showNotice, showToast} from '../slices/noticeSlice';
import {reportError} from './noticeActions';

/** Like `reportError`, but it names the limit or the cause of a `PhotoError`. */
export function reportPhotoError(error: unknown): AppThunk {
  if (!(error instanceof PhotoError)) {
    return reportError(error);
  }
  return async (dispatch, _getState, {translator}) => {
    const title = translator.t(`photos.errors.${error.reason}.title`);
    const message = translator.t(`photos.errors.${error.reason}.message`, {
      megabytes: LIMITS.photoMaxBytes / 1e6,
      megapixels: LIMITS.photoMaxPixels / 1e6,
      maxCount: LIMITS.photosPerRegistration,
    });
    dispatch(showNotice({tone: 'error', title, message}));
  };
}

/** Runs `write`, tells the user the outcome, and resolves to whether it succeeded. */
export function runRecordWrite(
  write: (services: UserServices) => Promise<void>,
  getConfirmation: (t: TFunction) => string,
): AppThunk<boolean> {
  return async (dispatch, _getState, services) => {
    try {
      await write(services.getUserServices());
    } catch (error) {
      await dispatch(reportPhotoError(error));
      return false;
    }
    dispatch(showToast(getConfirmation(services.translator.t)));
    return true;
  };
}
