import {getKindName} from '../../locales/objectTexts';
import {
  buildSearchResult,
  MAX_SEARCH_RESULT_COUNT,
  type SearchRequest,
  type SearchResult,
} from '../../models/searchResult';
import type {UserContext} from '../contexts';
import {listObjects} from '../database/repositories/objectRepository';

export async function searchStoredObjects(
  {database, translator}: UserContext,
  {text, origin}: SearchRequest,
): Promise<SearchResult[]> {
  const objects = await listObjects(
    database,
    {text},
    {origin, limit: MAX_SEARCH_RESULT_COUNT},
  );
  return objects.map(({id, kind, name, lat, lon, roadRef}) =>
    buildSearchResult({
      kind: 'object',
      id,
      label: name,
      lat,
      lon,
      detail: roadRef ?? getKindName(translator, kind),
    }),
  );
}
