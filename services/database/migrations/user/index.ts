import type {Migration} from '../../migrateDatabase';
import {createOutbox} from './001_createOutbox';

/** Append only: the index of a migration is its schema version. */
export const USER_MIGRATIONS: Migration[] = [createOutbox];
