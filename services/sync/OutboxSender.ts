import {
  getRetryDelayMs,
  MAX_ATTEMPT_COUNT,
  type OutboxItem,
  type OutboxItemState,
} from '../../models/outbox';
import {ApiError} from '../api/ApiError';
import {listLaterItems} from '../database/repositories/outboxRepository';
import {
  buildFailureStatement,
  buildRemoveItemStatements,
  buildSupersedeStatements,
} from '../database/repositories/outboxStatements';
import type {TrackItemPayload} from '../tracking/trackChanges';
import {postOutboxItem} from './postOutboxItem';
import type {SyncContext, SyncHandlers, UploadResult} from './syncTypes';

function getStateAfterFailure(
  attemptCount: number,
  error: ApiError,
): OutboxItemState {
  if (error.isRejection) {
    return 'rejected';
  }
  return attemptCount >= MAX_ATTEMPT_COUNT ? 'exhausted' : 'pending';
}

/** Whether `item` carries what an edit does not: a photo's file or a track's points. */
function hasAttachment({entity, op, payload}: OutboxItem): boolean {
  return entity === 'track'
    ? !!(payload as TrackItemPayload).hasPoints
    : entity === 'photo' && op === 'create';
}

/** Sends one outbox item and stores the outcome. */
export class OutboxSender {
  constructor(
    private readonly context: SyncContext,
    private readonly uploaders: SyncHandlers['uploaders'],
  ) {}

  /** Resolves to the error of a failed attempt, or to null on success. */
  async sendItem(
    item: OutboxItem,
    signal: AbortSignal,
  ): Promise<ApiError | null> {
    let result: UploadResult;
    try {
      result = await this.uploadItem(item, signal);
    } catch (cause) {
      const error =
        cause instanceof ApiError ? cause : new ApiError('unreadable');
      await this.storeFailure(item, error);
      return error;
    }
    await this.context.database.executeBatch([
      ...buildRemoveItemStatements(item.id),
      ...(result.statements ?? []),
    ]);
    return null;
  }

  private async uploadItem(
    item: OutboxItem,
    signal: AbortSignal,
  ): Promise<UploadResult> {
    const uploader = this.uploaders[item.entity];
    const result = uploader
      ? await uploader(item, signal)
      : await postOutboxItem(this.context.api, item, signal);
    if (result.id !== item.entityId) {
      throw new ApiError('invalid_response');
    }
    return result;
  }

  private async storeFailure(item: OutboxItem, error: ApiError): Promise<void> {
    const {database, device} = this.context;
    if (error.status === 401 || error.code === 'cancelled') {
      return;
    }
    if (error.isRejection && (await this.isSuperseded(item))) {
      await database.executeBatch(buildSupersedeStatements(item));
      return;
    }
    const attemptCount = item.attempts + 1;
    await database.executeBatch([
      buildFailureStatement(item.id, {
        state: getStateAfterFailure(attemptCount, error),
        nextAttemptAt:
          device.clock.now() +
          getRetryDelayMs(attemptCount, error.retryAfterMs),
        errorCode: error.code,
      }),
    ]);
  }

  /** Whether a later item of the record makes the rejected `item` unnecessary. */
  private async isSuperseded(item: OutboxItem): Promise<boolean> {
    const laterItems = await listLaterItems(this.context.database, item);
    return laterItems.some(
      laterItem =>
        !hasAttachment(item) ||
        hasAttachment(laterItem) ||
        laterItem.op === 'delete',
    );
  }
}
