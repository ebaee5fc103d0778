import type {Migration} from '../../migrateDatabase';

export const createTracks: Migration = [
  `CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    activity TEXT NOT NULL,
    vehicle_name TEXT NOT NULL,
    work_order_id TEXT,
    maintenance_route_id TEXT,
    project_id TEXT,
    state TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    stopped_at INTEGER,
    last_point_at INTEGER,
    point_count INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    gap_count INTEGER NOT NULL,
    gap_distance_m REAL NOT NULL,
    max_speed_mps REAL NOT NULL,
    created_by TEXT NOT NULL,
    created_by_name TEXT NOT NULL
  )`,
  'CREATE INDEX tracks_by_time ON tracks (started_at, id)',
  // The choices for the next Start.
  `CREATE TABLE track_setup (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL
  )`,
  // The remaining tables hold only tracks that this phone recorded.
  `CREATE TABLE track_recordings (
    track_id TEXT PRIMARY KEY,
    filter_state TEXT NOT NULL,
    road_data_versions TEXT NOT NULL,
    open_leg_seq INTEGER NOT NULL,
    uploaded_count INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE track_points (
    track_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    speed_mps REAL,
    recorded_at INTEGER NOT NULL,
    road_ref TEXT,
    PRIMARY KEY (track_id, seq)
  ) WITHOUT ROWID`,
  `CREATE TABLE track_legs (
    track_id TEXT NOT NULL,
    first_seq INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (track_id, first_seq)
  )`,
  `CREATE TABLE track_ranges (
    track_id TEXT NOT NULL,
    first_seq INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (track_id, first_seq)
  )`,
];
