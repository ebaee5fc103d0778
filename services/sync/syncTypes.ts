import type {SqlStatement} from '../../device/Database';
import type {OutboxEntity, OutboxItem} from '../../models/outbox';
import type {ChangeTopic} from '../changes';
import type {UserContext} from '../contexts';

export type SyncContext = Pick<
  UserContext,
  'api' | 'changes' | 'database' | 'device'
>;

export interface UploadResult {
  /** The record id in the response. Any other value is a failed attempt. */
  id: string;
  /** Committed together with the removal of the outbox item. */
  statements?: SqlStatement[];
}

export type Uploader = (
  item: OutboxItem,
  signal: AbortSignal,
) => Promise<UploadResult>;

export interface PullSource<Item = unknown> {
  topic: ChangeTopic;
  path: string;
  /**
   * The statements are committed together with the page's cursor. `removedIds`
   * are the records that were deleted or that the user may no longer see.
   */
  buildStatements(
    items: Item[],
    removedIds: string[],
  ): SqlStatement[] | Promise<SqlStatement[]>;
}

export interface SyncHandlers {
  /** An entity without an uploader is sent to `POST /sync/outbox`. */
  uploaders: Partial<Record<OutboxEntity, Uploader>>;
  /** Pulled in this order. */
  pullSources: PullSource[];
}
