import type {SqlStatement} from '../../../device/Database';
import {
  MAX_RETRY_DELAY_MS,
  type OutboxChange,
  type OutboxItem,
  type OutboxItemState,
} from '../../../models/outbox';
import {buildUpsert} from '../sqlBuilders';

export type OutboxQueue = 'records' | 'photos';

/** Binds `now` twice. A retry time too far ahead means that the clock was set back. */
export const IS_DUE_SQL = `(next_attempt_at <= ?
  OR next_attempt_at > CAST(? AS INTEGER) + ${MAX_RETRY_DELAY_MS})`;

export function buildEnqueueStatements(
  id: string,
  change: OutboxChange,
  now: number,
): SqlStatement[] {
  const queue: OutboxQueue = change.entity === 'photo' ? 'photos' : 'records';
  return [
    buildUpsert('outbox', {
      id,
      entity: change.entity,
      entity_id: change.entityId,
      op: change.op,
      payload: JSON.stringify(change.payload),
      title: change.title,
      queue,
      is_counted: change.isUncounted ? 0 : 1,
      queued_at: now,
    }),
    ...(change.parentIds ?? []).map(parentId =>
      buildUpsert('outbox_parents', {item_id: id, parent_id: parentId}),
    ),
  ];
}

export function buildRemoveItemStatements(itemId: string): SqlStatement[] {
  return [
    {sql: 'DELETE FROM outbox_parents WHERE item_id = ?', params: [itemId]},
    {sql: 'DELETE FROM outbox WHERE id = ?', params: [itemId]},
  ];
}

/** Removes `item` in favour of its record's later items, which inherit a `create`. */
export function buildSupersedeStatements(item: OutboxItem): SqlStatement[] {
  const statements = buildRemoveItemStatements(item.id);
  if (item.op === 'create') {
    statements.push({
      sql: `UPDATE outbox SET op = 'create' WHERE op = 'update'
        AND seq = (SELECT MIN(seq) FROM outbox WHERE entity_id = ?)`,
      params: [item.entityId],
    });
  }
  return statements;
}

/** Drops every queued change of a record. */
export function buildDiscardStatements(entityId: string): SqlStatement[] {
  return [
    {
      sql: `DELETE FROM outbox_parents
        WHERE item_id IN (SELECT id FROM outbox WHERE entity_id = ?)`,
      params: [entityId],
    },
    {sql: 'DELETE FROM outbox WHERE entity_id = ?', params: [entityId]},
  ];
}

export function buildFailureStatement(
  itemId: string,
  failure: {state: OutboxItemState; nextAttemptAt: number; errorCode: string},
): SqlStatement {
  return {
    sql: `UPDATE outbox
      SET attempts = attempts + 1, state = ?, next_attempt_at = ?, last_error = ?
      WHERE id = ?`,
    params: [failure.state, failure.nextAttemptAt, failure.errorCode, itemId],
  };
}

/** Gives a record's failed items a new set of attempts. */
export function buildRetryStatement(entityId: string): SqlStatement {
  return {
    sql: `UPDATE outbox SET state = 'pending', attempts = 0, next_attempt_at = 0
      WHERE entity_id = ? AND state <> 'pending'`,
    params: [entityId],
  };
}

/** Gives exhausted items one more attempt once their retry delay has passed. */
export function buildRequeueExhaustedStatement(now: number): SqlStatement {
  return {
    sql: `UPDATE outbox SET state = 'pending'
      WHERE state = 'exhausted' AND ${IS_DUE_SQL}`,
    params: [now, now],
  };
}

export function buildSkipBackoffStatement(
  state: OutboxItemState,
): SqlStatement {
  return {
    sql: `UPDATE outbox SET next_attempt_at = 0
      WHERE state = ? AND next_attempt_at > 0`,
    params: [state],
  };
}
