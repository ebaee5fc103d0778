import type {Migration} from '../../migrateDatabase';

// No foreign keys: records arrive in any order, and may refer to deleted ones.
export const createRegistrations: Migration = [
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    center_lat REAL NOT NULL,
    center_lon REAL NOT NULL,
    radius_m INTEGER NOT NULL,
    created_by TEXT NOT NULL,
    created_by_name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    key TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    names TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE registrations (
    id TEXT PRIMARY KEY,
    project_id TEXT,
    object_id TEXT,
    work_order_id TEXT,
    type TEXT NOT NULL,
    category TEXT NOT NULL,
    comment TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL,
    road_ref TEXT,
    follow_up_order_id TEXT,
    follow_up_title TEXT,
    follow_up_resolved_at INTEGER,
    created_by TEXT NOT NULL,
    created_by_name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  'CREATE INDEX registrations_by_time ON registrations (created_at, id)',
  'CREATE INDEX registrations_by_type ON registrations (type, created_at, id)',
  'CREATE INDEX registrations_by_author ON registrations (created_by, created_at, id)',
  'CREATE INDEX registrations_by_project ON registrations (project_id, created_at, id)',
  'CREATE INDEX registrations_by_project_type ON registrations (project_id, type, created_at, id)',
  'CREATE INDEX registrations_by_object ON registrations (object_id, created_at, id)',
  'CREATE INDEX registrations_by_work_order ON registrations (work_order_id, object_id)',
  'CREATE INDEX registrations_by_follow_up ON registrations (follow_up_order_id)',
  'CREATE INDEX registrations_by_position ON registrations (lat, lon)',
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    registration_id TEXT,
    project_id TEXT,
    remote_key TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    stamp_text TEXT NOT NULL,
    taken_at INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    created_by TEXT NOT NULL,
    created_by_name TEXT NOT NULL
  )`,
  'CREATE INDEX photos_by_registration ON photos (registration_id, taken_at, id)',
  `CREATE TABLE registration_drafts (
    id TEXT PRIMARY KEY,
    content TEXT NOT NULL,
    saved_at INTEGER NOT NULL
  )`,
];
