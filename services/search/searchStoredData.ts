import {
  buildSearchResult,
  type SearchRequest,
  type SearchResult,
} from '../../models/searchResult';
import {getSearchWords} from '../../models/searchText';
import type {UserContext} from '../contexts';
import {searchProjects} from '../database/repositories/projectRepository';
import {searchStoredObjects} from '../registry/searchStoredObjects';

async function searchStoredProjects(
  {database}: UserContext,
  {text}: SearchRequest,
): Promise<SearchResult[]> {
  return (await searchProjects(database, text)).map(({id, name, center}) =>
    buildSearchResult({...center, kind: 'project', id, label: name}),
  );
}

/** Searches everything that is on the phone. The results are not ranked. */
export async function searchStoredData(
  context: UserContext,
  request: SearchRequest,
): Promise<SearchResult[]> {
  if (getSearchWords(request.text).length === 0) {
    return [];
  }
  const results = await Promise.all([
    context.roads.search.searchRoads(request),
    searchStoredProjects(context, request),
    searchStoredObjects(context, request),
  ]);
  return results.flat();
}
