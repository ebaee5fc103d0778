import type {Migration} from '../../migrateDatabase';
import {createOutbox} from './001_createOutbox';
import {createRegistrations} from './002_createRegistrations';
import {createTracks} from './003_createTracks';
import {createWorkOrders} from './004_createWorkOrders';
import {createMaintenanceRoutes} from './005_createMaintenanceRoutes';

/** Append only: the index of a migration is its schema version. */
export const USER_MIGRATIONS: Migration[] = [
  createOutbox,
  createRegistrations,
  createTracks,
  createWorkOrders,
  createMaintenanceRoutes,
];
