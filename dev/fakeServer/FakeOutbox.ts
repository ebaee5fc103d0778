import type {User} from '../../services/api/types';
import {HttpError} from './HttpError';
import type {PostBody} from './Router';

type OutboxItem = PostBody<'/sync/outbox'>;

interface ReceivedItem<Payload> extends Omit<OutboxItem, 'payload'> {
  payload: Payload;
}

interface EntityHandler<Payload> {
  store: {markChanged(id: string): void};
  /** Runs once per item id. It refuses an item by throwing `HttpError`. */
  applyItem(item: ReceivedItem<Payload>, user: User): void;
}

export class FakeOutbox {
  /** The accepted items in order of arrival, without duplicates. */
  readonly appliedItems: OutboxItem[] = [];
  private readonly appliedIds = new Set<string>();
  private readonly handlers = new Map<string, EntityHandler<unknown>>();

  setHandler<Payload>(
    entity: OutboxItem['entity'],
    handler: EntityHandler<Payload>,
  ): void {
    this.handlers.set(entity, handler);
  }

  receiveItem(item: OutboxItem, user: User): void {
    const handler = this.handlers.get(item.entity);
    if (!handler) {
      const detail = `entity: "${item.entity}" is not a valid choice.`;
      throw new HttpError(400, 'validation_error', detail);
    }
    if (!this.appliedIds.has(item.id)) {
      handler.applyItem({...item, payload: item.payload}, user);
      this.appliedIds.add(item.id);
      this.appliedItems.push(item);
    }
    handler.store.markChanged(item.entityId);
  }
}
