import type {OutboxEntity} from '../../models/outbox';
import type {ChangeTopic} from '../changes';

/** The data that a change to each entity can affect, locally and on the server. */
export const TOPICS_BY_ENTITY: Record<OutboxEntity, ChangeTopic[]> = {
  project: ['projects'],
  registration: ['registrations', 'workOrders', 'objects'],
  photo: ['photos'],
  track: ['tracks'],
  workOrder: ['workOrders'],
};
