import type {Migration} from '../../migrateDatabase';

export const createWorkOrders: Migration = [
  `CREATE TABLE objects (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    quadkey INTEGER NOT NULL,
    road_ref TEXT,
    search_text TEXT NOT NULL,
    external_id TEXT NOT NULL,
    attributes TEXT NOT NULL
  )`,
  // Covering indexes, so that lists and the map never scan the attributes.
  'CREATE INDEX objects_by_position ON objects (lat, lon, kind, search_text)',
  'CREATE INDEX objects_by_quadkey ON objects (quadkey, lat, lon, kind)',
  // Only for counting. A filter writes `+kind` to stay on a covering index.
  'CREATE INDEX objects_by_kind ON objects (kind)',
  // Without `prefix`, a short search word would merge the rows of every word that it starts.
  `CREATE VIRTUAL TABLE object_words
    USING fts4(search_text, content='objects', prefix='1,2,3')`,
  `CREATE TABLE work_orders (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    description TEXT NOT NULL,
    due_date TEXT,
    project_id TEXT,
    assignee_id TEXT NOT NULL,
    assignee_name TEXT NOT NULL,
    assigned_at INTEGER NOT NULL,
    created_by_name TEXT NOT NULL,
    object_count INTEGER NOT NULL
  )`,
  // Separate, because a pull skips only these columns while a transition is pending.
  `CREATE TABLE work_order_states (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    started_at INTEGER,
    completed_at INTEGER,
    completion_comment TEXT NOT NULL,
    completion_conflict_at INTEGER
  )`,
  // The time of the latest assignment or overruled completion that the user has seen.
  `CREATE TABLE work_order_reads (
    id TEXT PRIMARY KEY,
    read_event_at INTEGER NOT NULL
  )`,
  `CREATE TABLE work_order_items (
    work_order_id TEXT NOT NULL,
    object_id TEXT NOT NULL,
    PRIMARY KEY (work_order_id, object_id)
  ) WITHOUT ROWID`,
  // The unary plus leaves the choice of index to the conditions of each query.
  `CREATE VIEW done_entries AS
    SELECT id, work_order_id, object_id, created_at FROM registrations
    WHERE +type = 'work_performed'
      AND +work_order_id IS NOT NULL AND +object_id IS NOT NULL`,
];
