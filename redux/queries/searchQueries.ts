import type {SearchRequest, SearchResult} from '../../models/searchResult';
import {loadRecentSearches} from '../../services/search/recentSearches';
import {searchServer} from '../../services/search/searchServer';
import {searchStoredData} from '../../services/search/searchStoredData';
import {localApi} from './localApi';

export const {
  useStoredSearchQuery,
  useServerSearchQuery,
  useRecentSearchesQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    storedSearch: build.query<SearchResult[], SearchRequest>({
      query: request => services =>
        searchStoredData(services.getUserServices(), request),
    }),
    serverSearch: build.query<SearchResult[], SearchRequest>({
      query: request => services => searchServer(services.api, request),
    }),
    recentSearches: build.query<SearchResult[], void>({
      query: () => services => loadRecentSearches(services.getUserServices()),
      providesTags: ['recentSearches'],
    }),
  }),
});
