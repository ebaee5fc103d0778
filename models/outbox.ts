import {MINUTE_MS, SECOND_MS} from '../utils/time';

export type OutboxEntity =
  'project' | 'registration' | 'photo' | 'track' | 'workOrder';

export type OutboxOperation = 'create' | 'update' | 'delete';

/** `exhausted` has used all its attempts; `rejected` was refused with a 4xx. */
export type OutboxItemState = 'pending' | 'exhausted' | 'rejected';

export type SyncState = 'pending' | 'synced' | 'failed';

export interface OutboxChange {
  entity: OutboxEntity;
  entityId: string;
  op: OutboxOperation;
  payload: object;
  /** Names the record to the user if the upload fails. */
  title: string;
  /** Records whose `create` must reach the server before this change. */
  parentIds?: string[];
  /** Excludes the change from the pending count, as for a recording track. */
  isUncounted?: boolean;
}

export interface OutboxItem<Payload = unknown> {
  /** The idempotency key. */
  id: string;
  entity: OutboxEntity;
  entityId: string;
  op: OutboxOperation;
  payload: Payload;
  attempts: number;
}

export interface FailedUpload {
  entity: OutboxEntity;
  entityId: string;
  title: string;
  state: Exclude<OutboxItemState, 'pending'>;
  /** An error code of the API or of `ApiError`. */
  lastError: string;
  queuedAt: number;
}

export interface OutboxCounts {
  /** Distinct records with unsent changes, failed ones included. */
  pendingCount: number;
  failedCount: number;
}

export const MAX_ATTEMPT_COUNT = 10;
export const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

export function getRetryDelayMs(
  failedAttemptCount: number,
  retryAfterMs: number | null = null,
): number {
  const delayMs = retryAfterMs ?? RETRY_DELAYS_MS[failedAttemptCount - 1];
  return Math.min(delayMs ?? MAX_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}
