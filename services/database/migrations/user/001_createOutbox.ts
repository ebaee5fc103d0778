import type {Migration} from '../../migrateDatabase';

export const createOutbox: Migration = [
  `CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    title TEXT NOT NULL,
    queue TEXT NOT NULL,
    is_counted INTEGER NOT NULL,
    queued_at INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    last_error TEXT
  )`,
  'CREATE INDEX outbox_by_record ON outbox (entity_id, seq)',
  'CREATE INDEX outbox_by_queue ON outbox (state, queue, seq)',
  `CREATE TABLE outbox_parents (
    item_id TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    PRIMARY KEY (item_id, parent_id)
  ) WITHOUT ROWID`,
  `CREATE TABLE pull_cursors (
    topic TEXT PRIMARY KEY,
    cursor TEXT NOT NULL,
    pulled_at INTEGER NOT NULL
  )`,
];
