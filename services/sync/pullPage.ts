import {ApiError} from '../api/ApiError';
import type {Schemas} from '../api/types';
import {
  buildSaveCursorStatement,
  findPullCursor,
} from '../database/repositories/pullCursorRepository';
import type {PullSource, SyncContext} from './syncTypes';

// Every pull route has the same envelope and the same two item fields.
type Page = Omit<Schemas['PaginatedProjectList'], 'items'> & {
  items: Pick<Schemas['Project'], 'id' | 'deleted'>[];
};

/** Fetches the next page of `source` and stores it with its cursor. */
export async function pullPage(
  {api, database, device}: SyncContext,
  source: PullSource,
  signal: AbortSignal,
): Promise<{itemCount: number; hasMore: boolean}> {
  const since = await findPullCursor(database, source.topic);
  const page = await api.get<Page>(source.path, {params: {since}, signal});
  if (!Array.isArray(page.items)) {
    throw new ApiError('invalid_response');
  }
  const items = page.items.filter(item => !item.deleted);
  const deletedIds = page.items
    .filter(item => item.deleted)
    .map(item => item.id);
  const removedIds = [...deletedIds, ...page.removedIds];
  await database.executeBatch([
    ...(await source.buildStatements(items, removedIds)),
    buildSaveCursorStatement(source.topic, page.cursor, device.clock.now()),
  ]);
  return {itemCount: items.length + removedIds.length, hasMore: page.hasMore};
}
