import {
  buildSearchResult,
  type SearchRequest,
  type SearchResult,
} from '../../models/searchResult';
import {getSearchWords} from '../../models/searchText';
import type {UserContext} from '../contexts';
import {searchProjects} from '../database/repositories/projectRepository';
import {searchStoredObjects} from '../registry/searchStoredObjects';

type SearchSource = (
  context: UserContext,
  request: SearchRequest,
) => Promise<SearchResult[]>;

const searchStoredProjects: SearchSource = async ({database}, {text}) =>
  (await searchProjects(database, text)).map(({id, name, center}) =>
    buildSearchResult({...center, kind: 'project', id, label: name}),
  );

const SEARCH_SOURCES: SearchSource[] = [
  ({roads}, request) => roads.search.searchRoads(request),
  searchStoredProjects,
  searchStoredObjects,
];

/** Searches everything that is on the phone. The results are not ranked. */
export async function searchStoredData(
  context: UserContext,
  request: SearchRequest,
): Promise<SearchResult[]> {
  if (getSearchWords(request.text).length === 0) {
    return [];
  }
  const results = await Promise.all(
    SEARCH_SOURCES.map(searchSource => searchSource(context, request)),
  );
  return results.flat();
}
