import type {EventEmitter} from '../utils/EventEmitter';

export const CHANGE_TOPICS = [
  'categories',
  'drafts',
  'maintenanceRoutes',
  'objects',
  'outbox',
  'photos',
  'projects',
  'recentSearches',
  'registrations',
  'roadData',
  'tracks',
  'workOrders',
] as const;

export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** Announces which stored data changed, so that the store reloads it. */
export type ChangeEmitter = EventEmitter<ChangeTopic[]>;
