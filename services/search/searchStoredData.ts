import type {SearchRequest, SearchResult} from '../../models/searchResult';
import type {UserContext} from '../contexts';

type SearchSource = (
  context: UserContext,
  request: SearchRequest,
) => Promise<SearchResult[]>;

const SEARCH_SOURCES: SearchSource[] = [
  ({roads}, request) => roads.search.searchRoads(request),
];

/** Searches everything that is on the phone. The results are not ranked. */
export async function searchStoredData(
  context: UserContext,
  request: SearchRequest,
): Promise<SearchResult[]> {
  const results = await Promise.all(
    SEARCH_SOURCES.map(searchSource => searchSource(context, request)),
  );
  return results.flat();
}
