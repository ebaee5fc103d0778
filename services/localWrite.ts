import type {SqlStatement} from '../device/Database';
import {type Authorship, canChangeRecord} from '../models/authorship';
import type {OutboxChange} from '../models/outbox';
import type {UserContext} from './contexts';

/** The arguments of `Outbox.commit`. Merged writes commit in one transaction. */
export interface LocalWrite {
  statements: SqlStatement[];
  changes: OutboxChange[];
}

export function mergeWrites(writes: LocalWrite[]): LocalWrite {
  return {
    statements: writes.flatMap(write => write.statements),
    changes: writes.flatMap(write => write.changes),
  };
}

export function assertCanChange(
  {user}: UserContext,
  record: Pick<Authorship, 'createdBy'>,
): void {
  if (!canChangeRecord(user, record)) {
    throw new Error(
      `User ${user.id} with role=${user.role} cannot change a record with createdBy=${record.createdBy}`,
    );
  }
}

/** The authorship to save: that of `stored`, or the user's for a new record. */
export function resolveAuthorship(
  context: UserContext,
  stored: Authorship | null,
): Authorship {
  const authorship = {
    createdBy: stored?.createdBy ?? context.user.id,
    createdByName: context.user.displayName,
    createdAt: stored?.createdAt ?? context.device.clock.now(),
  };
  assertCanChange(context, authorship);
  return authorship;
}
