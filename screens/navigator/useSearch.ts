import {skipToken} from '@reduxjs/toolkit/query/react';
import {useDebouncedValue} from '../../components/common/useDebouncedValue';
import {
  rankSearchResults,
  type SearchRequest,
  type SearchResult,
} from '../../models/searchResult';
import {useAppSelector} from '../../redux/hooks';
import {
  useServerSearchQuery,
  useStoredSearchQuery,
} from '../../redux/queries/searchQueries';
import {selectIsOnline} from '../../redux/slices/syncSlice';

const SERVER_DEBOUNCE_MS = 250;

export interface Search {
  results: SearchResult[];
  /** While true, `results` can still be those of the previous text. */
  isStoredPending: boolean;
  isServerPending: boolean;
  isStoredOnly: boolean;
}

/** Shows stored results at once, and adds the server's when they arrive. */
export function useSearch({text, origin}: SearchRequest): Search {
  const isOnline = useAppSelector(selectIsOnline);
  const isTyping = useDebouncedValue(text, SERVER_DEBOUNCE_MS) !== text;
  const request = text ? {text, origin} : skipToken;
  const stored = useStoredSearchQuery(request);
  const server = useServerSearchQuery(request, {skip: !isOnline || isTyping});
  const storedResults = text && !stored.isError ? stored.data : undefined;

  return {
    results: rankSearchResults(
      [...(storedResults ?? []), ...(server.currentData ?? [])],
      origin,
    ),
    isStoredPending: stored.isFetching,
    isServerPending: isOnline && (isTyping || server.isFetching),
    isStoredOnly: !isOnline || server.isError,
  };
}
