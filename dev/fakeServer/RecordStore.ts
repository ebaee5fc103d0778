import type {User} from '../../services/api/types';
import {createNotFoundError} from './HttpError';

interface Entry<Item> {
  orgId: string;
  item: Item;
  changeIndex: number;
  /** The users who have pulled the record. Only they are told of its removal. */
  recipientIds: Set<string>;
}

export interface PullPage<Item> {
  items: Item[];
  removedIds: string[];
  cursor: string;
  hasMore: boolean;
}

/** One table, scoped by organisation, with the pull protocol's cursor. */
export class RecordStore<Item extends {id: string}> {
  pageSize = 500;
  private lastChangeIndex = 0;
  private readonly entries = new Map<string, Entry<Item>>();

  /** Inserts or replaces. Another organisation's id answers 404. */
  upsertRecord(orgId: string, item: Item): Item {
    const stored = this.entries.get(item.id);
    if (stored && stored.orgId !== orgId) {
      throw createNotFoundError();
    }
    this.lastChangeIndex += 1;
    this.entries.set(item.id, {
      orgId,
      item,
      changeIndex: this.lastChangeIndex,
      recipientIds: stored?.recipientIds ?? new Set(),
    });
    return item;
  }

  /** Edits a record of any organisation, as a test's stand-in for the portal. */
  patchRecord(id: string, changes: Partial<Item>): Item {
    const entry = this.entries.get(id);
    if (!entry) {
      throw createNotFoundError();
    }
    return this.upsertRecord(entry.orgId, {...entry.item, ...changes});
  }

  /** Makes the next pull return the record again, if it exists. */
  markChanged(id: string): void {
    if (this.entries.has(id)) {
      this.patchRecord(id, {});
    }
  }

  findRecord(orgId: string, id: string): Item | undefined {
    const entry = this.entries.get(id);
    return entry?.orgId === orgId ? entry.item : undefined;
  }

  /** Like `findRecord`, but a missing record answers 404. */
  getRecord(orgId: string, id: string): Item {
    const item = this.findRecord(orgId, id);
    if (!item) {
      throw createNotFoundError();
    }
    return item;
  }

  /** In order of creation; without `orgId`, those of every organisation. */
  listRecords(orgId?: string): Item[] {
    return [...this.entries.values()]
      .filter(entry => orgId === undefined || entry.orgId === orgId)
      .map(entry => entry.item);
  }

  getPullPage(
    user: User,
    since: string | undefined,
    isVisible: (item: Item) => boolean = () => true,
  ): PullPage<Item> {
    // As on Django, an unreadable cursor restarts the pull.
    const sinceIndex = Number(since) || 0;
    const changes = [...this.entries.values()]
      .filter(entry => entry.orgId === user.orgId)
      .filter(entry => entry.changeIndex > sinceIndex)
      .filter(entry => entry.recipientIds.has(user.id) || isVisible(entry.item))
      .sort((first, second) => first.changeIndex - second.changeIndex);
    const page = changes.slice(0, this.pageSize);
    const items = page.map(entry => entry.item);
    page.forEach(entry => entry.recipientIds.add(user.id));
    return {
      items: items.filter(isVisible),
      removedIds: items.filter(item => !isVisible(item)).map(item => item.id),
      cursor: String(page.at(-1)?.changeIndex ?? sinceIndex),
      hasMore: changes.length > page.length,
    };
  }
}
