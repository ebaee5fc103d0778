PRAGMA user_version = 1;
CREATE TABLE IF NOT EXISTS road_datasets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    area_code TEXT NOT NULL,
    version TEXT NOT NULL,
    state TEXT NOT NULL,
    stored_page_count INTEGER NOT NULL DEFAULT 0,
    stored_segment_count INTEGER NOT NULL DEFAULT 0,
    downloaded_at INTEGER NOT NULL DEFAULT 0,
    area_json TEXT NOT NULL
  );
INSERT INTO road_datasets VALUES (1, '18', '0000000000000001', 'active', 5, 27, 1799402829850, '{"areaCode":"18","name":"Nordland","municipalities":[{"number":1804,"name":"Bodø"},{"number":1841,"name":"Fauske"}],"version":"0000000000000001","publishedAt":"2027-01-08T10:07:09.215Z","sizeBytes":8000000,"tileSizeBytes":0,"segmentCount":27,"pageCount":5,"bounds":{"minLat":67.249958,"minLon":14.38,"maxLat":67.303959,"maxLon":15.392331},"coverage":["{uhs~B_tvrY?uwtpBae|j@??twtpB`e|j@?"]}');
CREATE TABLE IF NOT EXISTS road_segments (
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
  );
INSERT INTO road_segments VALUES (1000000, 1, 1841, 'E', 6, 141, 1, NULL, 0.0, 500.0, 'Follaveien', 'follaveien', 'K', 0, 67.25, 15.39, 67.254497, 15.39, '_trg_C_rij\axG?');
INSERT INTO road_segments VALUES (1000001, 1, 1841, 'E', 6, 141, 1, NULL, 500.0, 1000.0, 'Follaveien', 'follaveien', 'K', 0, 67.254497, 15.39, 67.258993, 15.39, 'am{g_C_rij\_xG?');
INSERT INTO road_segments VALUES (1000002, 1, 1841, 'E', 6, 141, 1, NULL, 1000.0, 1500.0, 'Follaveien', 'follaveien', 'K', 0, 67.258993, 15.39, 67.26349, 15.39, 'afdh_C_rij\axG?');
INSERT INTO road_segments VALUES (1000003, 1, 1841, 'E', 6, 141, 1, NULL, 1500.0, 2000.0, 'Follaveien', 'follaveien', 'K', 0, 67.26349, 15.39, 67.267986, 15.39, 'c_mh_C_rij\_xG?');
INSERT INTO road_segments VALUES (1000004, 1, 1841, 'E', 6, 141, 1, NULL, 2000.0, 2500.0, 'Follaveien', 'follaveien', 'K', 0, 67.267986, 15.39, 67.272483, 15.39, 'cxuh_C_rij\axG?');
INSERT INTO road_segments VALUES (1000005, 1, 1841, 'E', 6, 141, 1, NULL, 2500.0, 3000.0, 'Follaveien', 'follaveien', 'K', 0, 67.272483, 15.39, 67.27698, 15.39, 'eq~h_C_rij\axG?');
INSERT INTO road_segments VALUES (1000006, 1, 1841, 'E', 6, 141, 1, NULL, 3000.0, 3500.0, 'Follaveien', 'follaveien', 'K', 0, 67.27698, 15.39, 67.281476, 15.39, 'gjgi_C_rij\_xG?');
INSERT INTO road_segments VALUES (1000007, 1, 1841, 'E', 6, 141, 1, NULL, 3500.0, 4000.0, 'Follaveien', 'follaveien', 'K', 0, 67.281476, 15.39, 67.285973, 15.39, 'gcpi_C_rij\axG?');
INSERT INTO road_segments VALUES (1000008, 1, 1841, 'E', 6, 141, 1, NULL, 4000.0, 4500.0, 'Follaveien', 'follaveien', 'K', 0, 67.285973, 15.39, 67.290469, 15.39, 'i|xi_C_rij\_xG?');
INSERT INTO road_segments VALUES (1000009, 1, 1841, 'E', 6, 141, 1, NULL, 4500.0, 5000.0, 'Follaveien', 'follaveien', 'K', 0, 67.290469, 15.39, 67.294966, 15.39, 'iuaj_C_rij\axG?');
INSERT INTO road_segments VALUES (1000010, 1, 1841, 'E', 6, 141, 1, NULL, 5000.0, 5500.0, 'Follaveien', 'follaveien', 'K', 0, 67.294966, 15.39, 67.299463, 15.39, 'knjj_C_rij\axG?');
INSERT INTO road_segments VALUES (1000011, 1, 1841, 'E', 6, 141, 1, NULL, 5500.0, 6000.0, 'Follaveien', 'follaveien', 'K', 0, 67.299463, 15.39, 67.303959, 15.39, 'mgsj_C_rij\_xG?');
INSERT INTO road_segments VALUES (1000012, 1, 1841, 'E', 6, 141, 100, NULL, 0.0, 500.0, '', NULL, 'G', 0, 67.267986, 15.390209, 67.272483, 15.390209, 'cxuh_Ca_jj\axG?');
INSERT INTO road_segments VALUES (1000013, 1, 1841, 'E', 6, 141, 100, NULL, 500.0, 1000.0, '', NULL, 'G', 0, 67.272483, 15.390209, 67.27698, 15.39021, 'eq~h_Ca_jj\axGA');
INSERT INTO road_segments VALUES (1000014, 1, 1841, 'E', 6, 141, 1, '{"type":"KD","number":1,"anchorMetre":5900}', 0.0, 100.0, '', NULL, 'K', 0, 67.30306, 15.39, 67.30306, 15.392331, 'ghzj_C_rij\?upC');
INSERT INTO road_segments VALUES (1000015, 1, 1841, 'R', 80, 1, 1, NULL, 0.0, 500.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.25, 15.378372, 67.25, 15.39, '_trg_C_rij\?vuU');
INSERT INTO road_segments VALUES (1000016, 1, 1841, 'R', 80, 1, 1, NULL, 500.0, 1000.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249998, 15.366744, 67.25, 15.378372, '_trg_Cg{ri\BvuU');
INSERT INTO road_segments VALUES (1000017, 1, 1841, 'R', 80, 1, 1, NULL, 1000.0, 1500.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249996, 15.355117, 67.249998, 15.366744, '{srg_Cod|h\BtuU');
INSERT INTO road_segments VALUES (1000018, 1, 1841, 'R', 80, 1, 1, NULL, 1500.0, 2000.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249993, 15.343489, 67.249996, 15.355117, 'wsrg_Cymeh\DvuU');
INSERT INTO road_segments VALUES (1000019, 1, 1841, 'R', 80, 1, 1, NULL, 2000.0, 2500.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249989, 15.331861, 67.249993, 15.343489, 'qsrg_Cawng\FvuU');
INSERT INTO road_segments VALUES (1000020, 1, 1841, 'R', 80, 1, 1, NULL, 2500.0, 3000.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249985, 15.320233, 67.249989, 15.331861, 'isrg_Ci`xf\FvuU');
INSERT INTO road_segments VALUES (1000021, 1, 1841, 'R', 80, 1, 1, NULL, 3000.0, 3500.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249979, 15.308605, 67.249985, 15.320233, 'asrg_Cqiaf\JvuU');
INSERT INTO road_segments VALUES (1000022, 1, 1841, 'R', 80, 1, 1, NULL, 3500.0, 4000.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249973, 15.296978, 67.249979, 15.308605, 'urrg_Cyrje\JtuU');
INSERT INTO road_segments VALUES (1000023, 1, 1841, 'R', 80, 1, 1, NULL, 4000.0, 4500.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249966, 15.28535, 67.249973, 15.296978, 'irrg_Cc|sd\LvuU');
INSERT INTO road_segments VALUES (1000024, 1, 1841, 'R', 80, 1, 1, NULL, 4500.0, 5000.0, 'Bodøveien', 'bodoveien', 'K', 0, 67.249958, 15.273722, 67.249966, 15.28535, '{qrg_Cke}c\NvuU');
INSERT INTO road_segments VALUES (1000025, 1, 1841, 'K', 1010, 1, 1, NULL, 0.0, 400.0, 'Sjøgata', 'sjogata', 'K', 0, 67.299462, 15.380679, 67.299463, 15.39, 'mgsj_C_rij\@peQ');
INSERT INTO road_segments VALUES (1000026, 1, 1804, 'K', 1010, 1, 1, NULL, 0.0, 300.0, 'Sjøgata', 'sjogata', 'K', 0, 67.283, 14.38, 67.284908, 14.38494, 'obsi_C_}tlZgvBwsH');
CREATE INDEX road_segments_by_road
    ON road_segments (dataset_id, road_category, road_number, section);
CREATE INDEX road_segments_by_name
    ON road_segments (dataset_id, search_name, municipality, road_category,
      min_lat, min_lon)
    WHERE search_name IS NOT NULL;
CREATE TABLE IF NOT EXISTS road_cells (
    dataset_id INTEGER NOT NULL,
    cell_row INTEGER NOT NULL,
    cell_column INTEGER NOT NULL,
    segment_id INTEGER NOT NULL,
    PRIMARY KEY (dataset_id, cell_row, cell_column, segment_id)
  ) WITHOUT ROWID;
INSERT INTO road_cells VALUES (1, 33624, 3054, 1000024);
INSERT INTO road_cells VALUES (1, 33624, 3055, 1000024);
INSERT INTO road_cells VALUES (1, 33624, 3056, 1000024);
INSERT INTO road_cells VALUES (1, 33624, 3057, 1000023);
INSERT INTO road_cells VALUES (1, 33624, 3057, 1000024);
INSERT INTO road_cells VALUES (1, 33624, 3058, 1000023);
INSERT INTO road_cells VALUES (1, 33624, 3059, 1000022);
INSERT INTO road_cells VALUES (1, 33624, 3059, 1000023);
INSERT INTO road_cells VALUES (1, 33624, 3060, 1000022);
INSERT INTO road_cells VALUES (1, 33624, 3061, 1000021);
INSERT INTO road_cells VALUES (1, 33624, 3061, 1000022);
INSERT INTO road_cells VALUES (1, 33624, 3062, 1000021);
INSERT INTO road_cells VALUES (1, 33624, 3063, 1000021);
INSERT INTO road_cells VALUES (1, 33624, 3064, 1000020);
INSERT INTO road_cells VALUES (1, 33624, 3064, 1000021);
INSERT INTO road_cells VALUES (1, 33624, 3065, 1000020);
INSERT INTO road_cells VALUES (1, 33624, 3066, 1000019);
INSERT INTO road_cells VALUES (1, 33624, 3066, 1000020);
INSERT INTO road_cells VALUES (1, 33624, 3067, 1000019);
INSERT INTO road_cells VALUES (1, 33624, 3068, 1000018);
INSERT INTO road_cells VALUES (1, 33624, 3068, 1000019);
INSERT INTO road_cells VALUES (1, 33624, 3069, 1000018);
INSERT INTO road_cells VALUES (1, 33624, 3070, 1000018);
INSERT INTO road_cells VALUES (1, 33624, 3071, 1000017);
INSERT INTO road_cells VALUES (1, 33624, 3071, 1000018);
INSERT INTO road_cells VALUES (1, 33624, 3072, 1000017);
INSERT INTO road_cells VALUES (1, 33624, 3073, 1000016);
INSERT INTO road_cells VALUES (1, 33624, 3073, 1000017);
INSERT INTO road_cells VALUES (1, 33624, 3074, 1000016);
INSERT INTO road_cells VALUES (1, 33624, 3075, 1000016);
INSERT INTO road_cells VALUES (1, 33625, 3073, 1000016);
INSERT INTO road_cells VALUES (1, 33625, 3074, 1000016);
INSERT INTO road_cells VALUES (1, 33625, 3075, 1000015);
INSERT INTO road_cells VALUES (1, 33625, 3075, 1000016);
INSERT INTO road_cells VALUES (1, 33625, 3076, 1000015);
INSERT INTO road_cells VALUES (1, 33625, 3077, 1000015);
INSERT INTO road_cells VALUES (1, 33625, 3078, 1000000);
INSERT INTO road_cells VALUES (1, 33625, 3078, 1000015);
INSERT INTO road_cells VALUES (1, 33626, 3078, 1000000);
INSERT INTO road_cells VALUES (1, 33627, 3078, 1000000);
INSERT INTO road_cells VALUES (1, 33627, 3078, 1000001);
INSERT INTO road_cells VALUES (1, 33628, 3078, 1000001);
INSERT INTO road_cells VALUES (1, 33629, 3078, 1000001);
INSERT INTO road_cells VALUES (1, 33629, 3078, 1000002);
INSERT INTO road_cells VALUES (1, 33630, 3078, 1000002);
INSERT INTO road_cells VALUES (1, 33631, 3078, 1000002);
INSERT INTO road_cells VALUES (1, 33631, 3078, 1000003);
INSERT INTO road_cells VALUES (1, 33632, 3078, 1000003);
INSERT INTO road_cells VALUES (1, 33633, 3078, 1000003);
INSERT INTO road_cells VALUES (1, 33633, 3078, 1000004);
INSERT INTO road_cells VALUES (1, 33633, 3078, 1000012);
INSERT INTO road_cells VALUES (1, 33634, 3078, 1000004);
INSERT INTO road_cells VALUES (1, 33634, 3078, 1000012);
INSERT INTO road_cells VALUES (1, 33635, 3078, 1000004);
INSERT INTO road_cells VALUES (1, 33635, 3078, 1000012);
INSERT INTO road_cells VALUES (1, 33636, 3078, 1000004);
INSERT INTO road_cells VALUES (1, 33636, 3078, 1000005);
INSERT INTO road_cells VALUES (1, 33636, 3078, 1000012);
INSERT INTO road_cells VALUES (1, 33636, 3078, 1000013);
INSERT INTO road_cells VALUES (1, 33637, 3078, 1000005);
INSERT INTO road_cells VALUES (1, 33637, 3078, 1000013);
INSERT INTO road_cells VALUES (1, 33638, 3078, 1000005);
INSERT INTO road_cells VALUES (1, 33638, 3078, 1000006);
INSERT INTO road_cells VALUES (1, 33638, 3078, 1000013);
INSERT INTO road_cells VALUES (1, 33639, 3078, 1000006);
INSERT INTO road_cells VALUES (1, 33640, 3078, 1000006);
INSERT INTO road_cells VALUES (1, 33640, 3078, 1000007);
INSERT INTO road_cells VALUES (1, 33641, 2876, 1000026);
INSERT INTO road_cells VALUES (1, 33641, 3078, 1000007);
INSERT INTO road_cells VALUES (1, 33642, 2876, 1000026);
INSERT INTO road_cells VALUES (1, 33642, 3078, 1000007);
INSERT INTO road_cells VALUES (1, 33642, 3078, 1000008);
INSERT INTO road_cells VALUES (1, 33643, 3078, 1000008);
INSERT INTO road_cells VALUES (1, 33644, 3078, 1000008);
INSERT INTO road_cells VALUES (1, 33645, 3078, 1000008);
INSERT INTO road_cells VALUES (1, 33645, 3078, 1000009);
INSERT INTO road_cells VALUES (1, 33646, 3078, 1000009);
INSERT INTO road_cells VALUES (1, 33647, 3078, 1000009);
INSERT INTO road_cells VALUES (1, 33647, 3078, 1000010);
INSERT INTO road_cells VALUES (1, 33648, 3078, 1000010);
INSERT INTO road_cells VALUES (1, 33649, 3076, 1000025);
INSERT INTO road_cells VALUES (1, 33649, 3077, 1000025);
INSERT INTO road_cells VALUES (1, 33649, 3078, 1000010);
INSERT INTO road_cells VALUES (1, 33649, 3078, 1000011);
INSERT INTO road_cells VALUES (1, 33649, 3078, 1000025);
INSERT INTO road_cells VALUES (1, 33650, 3078, 1000011);
INSERT INTO road_cells VALUES (1, 33651, 3078, 1000011);
INSERT INTO road_cells VALUES (1, 33651, 3078, 1000014);
