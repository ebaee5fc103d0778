import {StorageFullError} from '../../device/StorageFullError';
import {ApiError} from '../../services/api/ApiError';
import type {Services} from '../../services/createServices';
import type {AppThunk} from '../createStore';
import {showNotice} from '../slices/noticeSlice';

type ErrorKind = 'network' | 'server' | 'storageFull' | 'unknown';

function classifyError(error: unknown): ErrorKind {
  if (error instanceof ApiError) {
    return error.status === null ? 'network' : 'server';
  }
  return error instanceof StorageFullError ? 'storageFull' : 'unknown';
}

export function reportError(error: unknown): AppThunk {
  return async (dispatch, _getState, {translator}) => {
    const kind = classifyError(error);
    if (kind === 'unknown') {
      console.error(error);
    }
    dispatch(
      showNotice({
        tone: 'error',
        title: translator.t(`common.errors.${kind}.title`),
        message: translator.t(`common.errors.${kind}.message`),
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
