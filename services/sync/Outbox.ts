import type {SqlStatement} from '../../device/Database';
import type {OutboxChange} from '../../models/outbox';
import {EventEmitter} from '../../utils/EventEmitter';
import {
  buildEnqueueStatements,
  buildRetryStatement,
} from '../database/repositories/outboxStatements';
import {TOPICS_BY_ENTITY} from './entityTopics';
import type {SyncContext} from './syncTypes';

type RecordKey = Pick<OutboxChange, 'entity' | 'entityId'>;

/** The write side of sync: every local change is committed through it. */
export class Outbox {
  readonly itemsQueued = new EventEmitter();

  constructor(private readonly context: Omit<SyncContext, 'api'>) {}

  /** Commits `statements` and one outbox item per change in one transaction. */
  async commit(
    statements: SqlStatement[],
    changes: OutboxChange[],
  ): Promise<void> {
    const {system, clock} = this.context.device;
    await this.context.database.executeBatch([
      ...statements,
      ...changes.flatMap(change => [
        buildRetryStatement(change.entityId),
        ...buildEnqueueStatements(system.createUuid(), change, clock.now()),
      ]),
    ]);
    this.announceRecords(changes);
  }

  async retryRecords(records: RecordKey[]): Promise<void> {
    await this.context.database.executeBatch(
      records.map(record => buildRetryStatement(record.entityId)),
    );
    this.announceRecords(records);
  }

  private announceRecords(records: RecordKey[]): void {
    const topics = new Set(
      records.flatMap(({entity}) => TOPICS_BY_ENTITY[entity]),
    );
    this.context.changes.emit(['outbox', ...topics]);
    this.itemsQueued.emit();
  }
}
