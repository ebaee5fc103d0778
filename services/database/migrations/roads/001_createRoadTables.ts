import type {Migration} from '../../migrateDatabase';

export const createRoadTables: Migration = [
  `CREATE TABLE road_datasets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    area_code TEXT NOT NULL,
    version TEXT NOT NULL,
    state TEXT NOT NULL,
    stored_page_count INTEGER NOT NULL DEFAULT 0,
    stored_segment_count INTEGER NOT NULL DEFAULT 0,
    downloaded_at INTEGER NOT NULL DEFAULT 0,
    area_json TEXT NOT NULL
  )`,
  `CREATE TABLE road_segments (
    id INTEGER PRIMARY KEY,
    dataset_id INTEGER NOT NULL,
    municipality INTEGER NOT NULL,
    road_category TEXT NOT NULL,
    road_number INTEGER NOT NULL,
    section INTEGER NOT NULL,
    subsection INTEGER NOT NULL,
    part_json TEXT,
    from_metre REAL NOT NULL,
    to_metre REAL NOT NULL,
    road_name TEXT NOT NULL,
    search_name TEXT,
    traffic_group TEXT NOT NULL,
    is_tunnel INTEGER NOT NULL,
    min_lat REAL NOT NULL,
    min_lon REAL NOT NULL,
    max_lat REAL NOT NULL,
    max_lon REAL NOT NULL,
    geometry TEXT NOT NULL
  )`,
  `CREATE INDEX road_segments_by_road
    ON road_segments (dataset_id, road_category, road_number, section)`,
  `CREATE INDEX road_segments_by_name
    ON road_segments (dataset_id, search_name, municipality, road_category,
      min_lat, min_lon)
    WHERE search_name IS NOT NULL`,
  // The spatial index. The SQLite of Android 7 has no R*Tree.
  `CREATE TABLE road_cells (
    dataset_id INTEGER NOT NULL,
    cell_row INTEGER NOT NULL,
    cell_column INTEGER NOT NULL,
    segment_id INTEGER NOT NULL,
    PRIMARY KEY (dataset_id, cell_row, cell_column, segment_id)
  ) WITHOUT ROWID`,
];
