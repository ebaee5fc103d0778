import type {Migration} from '../../migrateDatabase';
import {createRoadTables} from './001_createRoadTables';

/** Append only: the index of a migration is its schema version. */
export const ROAD_MIGRATIONS: Migration[] = [createRoadTables];
