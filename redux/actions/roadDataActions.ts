import type {AreaSummary} from '../../models/roadArea';
import type {AppThunk} from '../createStore';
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
