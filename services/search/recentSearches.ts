import {
  removeDuplicateResults,
  type SearchResult,
} from '../../models/searchResult';
import type {UserContext} from '../contexts';
import {readJson, writeJson} from '../storedJson';

const MAX_RECENT_SEARCH_COUNT = 10;

function getStorageKey({user}: UserContext): string {
  return `recentSearches/${user.id}`;
}

async function saveRecentSearches(
  context: UserContext,
  results: SearchResult[],
): Promise<void> {
  await writeJson(
    context.device.keyValueStore,
    getStorageKey(context),
    results,
  );
  context.changes.emit(['recentSearches']);
}

/** The results that the user has chosen, newest first. */
export async function loadRecentSearches(
  context: UserContext,
): Promise<SearchResult[]> {
  return (
    (await readJson(context.device.keyValueStore, getStorageKey(context))) ?? []
  );
}

export async function addRecentSearch(
  context: UserContext,
  result: SearchResult,
): Promise<void> {
  const results = removeDuplicateResults([
    {...result, outOfRange: null},
    ...(await loadRecentSearches(context)),
  ]);
  await saveRecentSearches(context, results.slice(0, MAX_RECENT_SEARCH_COUNT));
}

export function clearRecentSearches(context: UserContext): Promise<void> {
  return saveRecentSearches(context, []);
}
