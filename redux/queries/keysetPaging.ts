import type {PageKey} from '../../services/database/sqlConditions';

export const PAGE_SIZE = 30;

interface KeysetPaging<Item> {
  initialPageParam: null;
  getNextPageParam(lastPage: Item[]): PageKey | undefined;
}

/** The `infiniteQueryOptions` of a newest-first list with pages of `PAGE_SIZE`. */
export function buildKeysetPaging<Item extends {id: string}>(
  getTime: (item: Item) => number,
): KeysetPaging<Item> {
  return {
    initialPageParam: null,
    getNextPageParam(lastPage) {
      const lastItem = lastPage[PAGE_SIZE - 1];
      return lastItem && {time: getTime(lastItem), id: lastItem.id};
    },
  };
}
