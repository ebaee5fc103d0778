import type {Migration} from '../../migrateDatabase';

export const createMaintenanceRoutes: Migration = [
  `CREATE TABLE maintenance_routes (
    id TEXT PRIMARY KEY,
    project_id TEXT NOT NULL,
    name TEXT NOT NULL,
    activity TEXT NOT NULL,
    length_m INTEGER NOT NULL,
    layout TEXT NOT NULL
  )`,
];
