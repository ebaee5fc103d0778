import type {SearchRequest, SearchResult} from '../../models/searchResult';
import {SECOND_MS} from '../../utils/time';
import type {ApiClient} from '../api/ApiClient';
import type {Schemas} from '../api/types';

/** With poor coverage, the stored results are more useful than a long wait. */
const SEARCH_TIMEOUT_MS = 5 * SECOND_MS;

export async function searchServer(
  api: ApiClient,
  {text, origin}: SearchRequest,
): Promise<SearchResult[]> {
  const {results} = await api.get<Schemas['SearchResponse']>('/search', {
    params: {q: text, lat: origin?.lat, lon: origin?.lon},
    timeout: SEARCH_TIMEOUT_MS,
  });
  return results;
}
