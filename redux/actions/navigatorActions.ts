import type {SearchResult} from '../../models/searchResult';
import {
  addRecentSearch,
  clearRecentSearches,
} from '../../services/search/recentSearches';
import type {AppThunk} from '../createStore';
import {showToast} from '../slices/noticeSlice';
import {runOperation, runUserOperation} from './noticeActions';

export function copyText(text: string): AppThunk {
  return async (dispatch, _getState, {device, translator}) => {
    device.system.copyText(text);
    dispatch(showToast(translator.t('navigator.copied', {text})));
  };
}

export function shareText(text: string): AppThunk<boolean> {
  return runOperation(({device}) => device.system.shareText(text));
}

export function saveRecentSearch(result: SearchResult): AppThunk<boolean> {
  return runUserOperation(services => addRecentSearch(services, result));
}

export function deleteRecentSearches(): AppThunk<boolean> {
  return runUserOperation(clearRecentSearches);
}
