import type {User} from '../../services/api/types';
import {createNotFoundError, HttpError} from './HttpError';
import {RecordStore} from './RecordStore';

interface AuthoredRecord {
  id: string;
  deleted: boolean;
  updatedAt: string;
  createdAt: string;
  createdBy: string;
  createdByName: string;
}

type ServerFields = Exclude<keyof AuthoredRecord, 'createdAt'>;

/** Records that only their author changes, and whose deletion is final. */
export class AuthoredStore<
  Item extends AuthoredRecord,
> extends RecordStore<Item> {
  /** Ids whose delete arrived without, or before, their create. */
  private readonly tombstoneIds = new Set<string>();

  constructor(private readonly getTimestamp: () => string) {
    super();
  }

  /** A colleague's record answers 403. */
  findOwnRecord(user: User, id: string): Item | undefined {
    const record = this.findRecord(user.orgId, id);
    if (record && record.createdBy !== user.id) {
      throw new HttpError(403, 'not_owner');
    }
    return record;
  }

  /** Creates or overwrites the record, unless it is deleted. */
  saveOwnRecord(
    user: User,
    id: string,
    fields: Omit<Item, ServerFields>,
  ): Item {
    const stored = this.findOwnRecord(user, id);
    if (stored?.deleted) {
      return stored;
    }
    return this.upsertRecord(user.orgId, {
      ...fields,
      ...(stored && {createdAt: stored.createdAt}),
      id,
      deleted: this.tombstoneIds.has(id),
      updatedAt: this.getTimestamp(),
      createdBy: user.id,
      createdByName: user.displayName,
    } as Item);
  }

  deleteOwnRecord(user: User, id: string): void {
    const stored = this.findOwnRecord(user, id);
    if (stored) {
      const updatedAt = this.getTimestamp();
      this.upsertRecord(user.orgId, {...stored, deleted: true, updatedAt});
    } else {
      this.tombstoneIds.add(id);
    }
  }

  /** The target of a foreign key, deleted or not. An unknown id answers 404. */
  resolveReference(user: User, id: string | null): Item | undefined {
    const record = id ? this.findRecord(user.orgId, id) : undefined;
    if (id && !record && !this.tombstoneIds.has(id)) {
      throw createNotFoundError();
    }
    return record;
  }
}
