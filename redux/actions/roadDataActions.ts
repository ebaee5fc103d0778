import type {AreaSummary} from '../../models/roadArea';
import type {AppThunk} from '../createStore';
import {showToast} from '../slices/noticeSlice';
import {selectIsRoadDataUnreadable} from '../slices/roadDataSlice';
import {runOperation} from './noticeActions';

/** Queues the download. Its progress and failure arrive in `roadDataSlice`. */
export function startAreaDownload(area: AreaSummary): AppThunk {
  return async (_dispatch, _getState, {roads}) => {
    roads.data.startDownload(area);
  };
}

export function cancelAreaDownload(areaCode: string): AppThunk<boolean> {
  return runOperation(({roads}) => roads.data.cancelDownload(areaCode));
}

export function removeArea(areaCode: string): AppThunk<boolean> {
  return runOperation(({roads}) => roads.data.removeArea(areaCode));
}

function reportIfUnreadable(): AppThunk {
  return async (dispatch, getState, {translator}) => {
    if (selectIsRoadDataUnreadable(getState())) {
      dispatch(showToast(translator.t('common.retryFailed')));
    }
  };
}

export function reopenRoadData(): AppThunk {
  return async (dispatch, _getState, {roads}) => {
    await roads.data.openStorage();
    await dispatch(reportIfUnreadable());
  };
}

export function resetRoadData(): AppThunk {
  return async (dispatch, _getState, {roads}) => {
    await roads.data.resetStorage();
    await dispatch(reportIfUnreadable());
  };
}
