PRAGMA user_version = 5;
CREATE TABLE IF NOT EXISTS outbox (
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
  );
INSERT INTO outbox VALUES (1, 'e24cbb7c-8bb1-4c03-88e7-2e36ceb66dc0', 'project', 'b1b78438-272f-42d0-9369-6987bf105f4c', 'create', '{"name":"Fauske centre","centerLat":67.28597281454898,"centerLon":15.39,"radiusM":500,"createdAt":"2027-01-08T10:07:09.973Z"}', 'Fauske centre', 'records', 1, 1799402829973, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (2, 'f9bbd998-d9a0-451a-b195-f2f76d62a8e6', 'registration', 'cfb0c1c9-cb61-4ade-8c18-0d495c771fcf', 'create', '{"lat":67.28794232614557,"lon":15.39,"accuracyM":4,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"},"projectId":"b1b78438-272f-42d0-9369-6987bf105f4c","objectId":null,"workOrderId":null,"type":"damage","category":"damage.guardrail","comment":"","createdAt":"2027-01-08T10:07:10.725Z"}', 'Rekkverk · EV6 S141D1 m4219', 'records', 1, 1799402830727, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (3, 'ee7126f6-756a-4c66-8b04-d1ae13bcb08a', 'photo', 'dd7be283-0a50-48a7-8318-ba2446cf9d88', 'create', '{"id":"dd7be283-0a50-48a7-8318-ba2446cf9d88","registrationId":"cfb0c1c9-cb61-4ade-8c18-0d495c771fcf","stampText":"EV6 S141D1 m4219","takenAt":"2027-01-08T10:07:10.712Z","lat":67.28794232614557,"lon":15.39}', 'EV6 S141D1 m4219', 'photos', 1, 1799402830728, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (4, 'b83b58dc-d4c6-499b-9fa0-6a611f37c2cd', 'registration', 'cfb0c1c9-cb61-4ade-8c18-0d495c771fcf', 'update', '{"lat":67.28794232614557,"lon":15.39,"accuracyM":4,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"},"projectId":"b1b78438-272f-42d0-9369-6987bf105f4c","objectId":null,"workOrderId":null,"type":"damage","category":"damage.guardrail","comment":"Bøyd rekkverk, 2 m; it''s loose 🚧","createdAt":"2027-01-08T10:07:10.725Z"}', 'Rekkverk · EV6 S141D1 m4219', 'records', 1, 1799402830737, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (5, '380e2f40-0bc7-445a-bcae-218292b855b2', 'photo', '34fa25c3-2f90-40f6-a3b2-e86d0346f437', 'create', '{"id":"34fa25c3-2f90-40f6-a3b2-e86d0346f437","projectId":"b1b78438-272f-42d0-9369-6987bf105f4c","stampText":"EV6 S141D1 m4219","takenAt":"2027-01-08T10:07:10.739Z","lat":67.28794232614557,"lon":15.39}', 'EV6 S141D1 m4219', 'photos', 1, 1799402830739, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (6, '803168e4-3470-457d-a97f-3eac3232c53d', 'photo', '34fa25c3-2f90-40f6-a3b2-e86d0346f437', 'update', '{"registrationId":"cfb0c1c9-cb61-4ade-8c18-0d495c771fcf","projectId":null}', 'EV6 S141D1 m4219', 'photos', 1, 1799402830744, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (7, '684e473d-2cb0-449b-afaa-b5c892eb7f15', 'registration', '5da09785-6e15-4619-a7e8-55b13baa8c69', 'create', '{"lat":67.28794232614557,"lon":15.39,"accuracyM":4,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"},"projectId":null,"objectId":null,"workOrderId":null,"type":"damage","category":"damage.guardrail","comment":"","createdAt":"2027-01-08T10:07:10.760Z"}', 'Rekkverk · EV6 S141D1 m4219', 'records', 1, 1799402830769, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (9, '0af25e52-0f1a-47d6-af46-4b5cf174bf18', 'registration', '5da09785-6e15-4619-a7e8-55b13baa8c69', 'delete', '{"lat":67.28794232614557,"lon":15.39,"accuracyM":4,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"},"projectId":null,"objectId":null,"workOrderId":null,"type":"damage","category":"damage.guardrail","comment":"","createdAt":"2027-01-08T10:07:10.760Z"}', 'Rekkverk · EV6 S141D1 m4219', 'records', 1, 1799402830772, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (10, 'babfb71b-a2af-4f93-8baa-b49c18ab814c', 'photo', '754cc621-e1b8-492f-8743-1daab3e72449', 'delete', '{}', 'EV6 S141D1 m4219', 'photos', 0, 1799402830772, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (11, '518151ca-3bad-4296-9f2c-71128dffa0ce', 'workOrder', 'fb49de6f-a6d4-41c8-aa07-8a85c2dafe15', 'update', '{"transition":"start","occurredAt":"2027-01-08T10:07:10.791Z"}', 'Clear culverts', 'records', 1, 1799402830791, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (12, 'e23a12ea-279d-4760-a80a-27b3abf14753', 'registration', 'f56cefc7-14cc-4b7c-80e2-930a70e8de12', 'create', '{"lat":67.25,"lon":15.4,"accuracyM":null,"roadRef":null,"projectId":null,"objectId":"a6d26d53-b053-4bf0-a7d7-2936ce50a04e","workOrderId":"fb49de6f-a6d4-41c8-aa07-8a85c2dafe15","type":"work_performed","category":"","comment":"Flushed","createdAt":"2027-01-08T10:07:10.813Z"}', 'Utført arbeid · 67.25000, 15.40000', 'records', 1, 1799402830843, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (13, '41c49ab2-188d-4cb1-ae9f-7129f72f8bc0', 'workOrder', 'fb49de6f-a6d4-41c8-aa07-8a85c2dafe15', 'update', '{"transition":"complete","comment":"","knownObjectIds":["a6d26d53-b053-4bf0-a7d7-2936ce50a04e"],"occurredAt":"2027-01-08T10:07:10.812Z"}', 'Clear culverts', 'records', 1, 1799402830843, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (14, '8c189f3b-e4ca-4d23-806c-390155284492', 'track', 'bf474d36-2853-4f35-8006-76ea06cca009', 'create', '{"hasPoints":true,"projectId":null}', 'Stopped', 'records', 0, 1799402830851, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (15, 'f590c584-2387-4f96-a474-c39fd6bd6d8a', 'track', 'bf474d36-2853-4f35-8006-76ea06cca009', 'update', '{"hasPoints":true}', 'Stopped', 'records', 1, 1799402836889, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (16, '8f016524-ae65-4a75-b331-1ce43235b400', 'track', 'bf474d36-2853-4f35-8006-76ea06cca009', 'update', '{"projectId":"b1b78438-272f-42d0-9369-6987bf105f4c"}', 'Stopped', 'records', 1, 1799402836890, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (17, '51986f21-5281-4587-a568-97da91bb3457', 'track', 'aeb3de8b-cde6-458a-b2bf-53e582e5a461', 'create', '{"hasPoints":true,"projectId":null}', 'Recording', 'records', 0, 1799402836891, 'pending', 0, 0, NULL);
CREATE INDEX outbox_by_record ON outbox (entity_id, seq);
CREATE INDEX outbox_by_queue ON outbox (state, queue, seq);
CREATE TABLE IF NOT EXISTS outbox_parents (
    item_id TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    PRIMARY KEY (item_id, parent_id)
  ) WITHOUT ROWID;
INSERT INTO outbox_parents VALUES ('380e2f40-0bc7-445a-bcae-218292b855b2', 'b1b78438-272f-42d0-9369-6987bf105f4c');
INSERT INTO outbox_parents VALUES ('41c49ab2-188d-4cb1-ae9f-7129f72f8bc0', 'f56cefc7-14cc-4b7c-80e2-930a70e8de12');
INSERT INTO outbox_parents VALUES ('803168e4-3470-457d-a97f-3eac3232c53d', 'cfb0c1c9-cb61-4ade-8c18-0d495c771fcf');
INSERT INTO outbox_parents VALUES ('8f016524-ae65-4a75-b331-1ce43235b400', 'b1b78438-272f-42d0-9369-6987bf105f4c');
INSERT INTO outbox_parents VALUES ('b83b58dc-d4c6-499b-9fa0-6a611f37c2cd', 'b1b78438-272f-42d0-9369-6987bf105f4c');
INSERT INTO outbox_parents VALUES ('ee7126f6-756a-4c66-8b04-d1ae13bcb08a', 'cfb0c1c9-cb61-4ade-8c18-0d495c771fcf');
INSERT INTO outbox_parents VALUES ('f9bbd998-d9a0-451a-b195-f2f76d62a8e6', 'b1b78438-272f-42d0-9369-6987bf105f4c');
CREATE TABLE IF NOT EXISTS pull_cursors (
    topic TEXT PRIMARY KEY,
    cursor TEXT NOT NULL,
    pulled_at INTEGER NOT NULL
  );
INSERT INTO pull_cursors VALUES ('workOrders', '3', 1799402829880);
INSERT INTO pull_cursors VALUES ('objects', '3', 1799402829882);
INSERT INTO pull_cursors VALUES ('categories', '29', 1799402829883);
INSERT INTO pull_cursors VALUES ('projects', '0', 1799402829885);
INSERT INTO pull_cursors VALUES ('registrations', '0', 1799402829927);
INSERT INTO pull_cursors VALUES ('photos', '0', 1799402829929);
INSERT INTO pull_cursors VALUES ('maintenanceRoutes', '0', 1799402829931);
INSERT INTO pull_cursors VALUES ('tracks', '0', 1799402829932);
CREATE TABLE IF NOT EXISTS projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    center_lat REAL NOT NULL,
    center_lon REAL NOT NULL,
    radius_m INTEGER NOT NULL,
    created_by TEXT NOT NULL,
    created_by_name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
INSERT INTO projects VALUES ('b1b78438-272f-42d0-9369-6987bf105f4c', 'Fauske centre', 67.285972814548984, 15.39, 500, 'f184e385-6775-40ae-81c3-bacdfb61d7b7', 'Truck 1', 1799402829973);
CREATE TABLE IF NOT EXISTS categories (
    id TEXT PRIMARY KEY,
    key TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    names TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL DEFAULT 0
  );
INSERT INTO categories VALUES ('4e41e463-e5cc-40d5-bfbe-fb353793e6e3', 'condition.surface', 'condition', '{"en":"Road surface","nb":"Vegdekke"}', 0, 0);
INSERT INTO categories VALUES ('74c8e3e2-76aa-4cdc-b8b3-cbcc07eebf4a', 'condition.snow_ice', 'condition', '{"en":"Snow and ice","nb":"Snø og is"}', 1, 0);
INSERT INTO categories VALUES ('be07cdc6-3f58-4609-9be3-ea75feebcbd1', 'condition.drainage', 'condition', '{"en":"Ditch and culvert","nb":"Grøft og stikkrenne"}', 2, 0);
INSERT INTO categories VALUES ('d5f80870-5d30-4d8f-adcb-bf40baf8bdfd', 'condition.markings', 'condition', '{"en":"Road markings","nb":"Vegoppmerking"}', 3, 0);
INSERT INTO categories VALUES ('917f35fb-3640-47b6-85df-0eb2d384fc66', 'condition.vegetation', 'condition', '{"en":"Vegetation and sight lines","nb":"Vegetasjon og sikt"}', 4, 0);
INSERT INTO categories VALUES ('1150915e-8864-4217-82d2-732d54ba779b', 'condition.slope', 'condition', '{"en":"Slope and rock cut","nb":"Skråning og skjæring"}', 5, 0);
INSERT INTO categories VALUES ('d79a6943-f252-4f29-b27e-6703b10b041c', 'condition.other', 'condition', '{"en":"Other","nb":"Annet"}', 6, 0);
INSERT INTO categories VALUES ('52d8fd9b-79b4-4614-83a2-e4ec67864730', 'damage.guardrail', 'damage', '{"en":"Guardrail","nb":"Rekkverk"}', 7, 0);
INSERT INTO categories VALUES ('8db09ccc-364d-426c-b164-960091647b58', 'damage.pothole', 'damage', '{"en":"Pothole","nb":"Hull i vegdekket"}', 8, 0);
INSERT INTO categories VALUES ('fa2f8650-71cb-4ba9-9cc3-288c3d8255d8', 'damage.sign', 'damage', '{"en":"Sign","nb":"Skilt"}', 9, 0);
INSERT INTO categories VALUES ('5e007a94-3f3b-4f19-a03c-48dbfbe63b51', 'damage.culvert', 'damage', '{"en":"Culvert","nb":"Stikkrenne"}', 10, 0);
INSERT INTO categories VALUES ('33906786-104f-4f69-9c64-ad36d2341445', 'damage.shoulder', 'damage', '{"en":"Road shoulder","nb":"Vegskulder"}', 11, 0);
INSERT INTO categories VALUES ('1e14df96-fee2-4d3d-b338-17377f654a67', 'damage.lighting', 'damage', '{"en":"Street lighting","nb":"Veglys"}', 12, 0);
INSERT INTO categories VALUES ('ea1f30e1-fee4-45e5-8409-47fc9164332b', 'damage.other', 'damage', '{"en":"Other","nb":"Annet"}', 13, 0);
INSERT INTO categories VALUES ('89a8de84-d0e5-4599-856f-5a5097513536', 'deviation.obstacle', 'deviation', '{"en":"Obstacle in the road","nb":"Hinder i vegbanen"}', 14, 0);
INSERT INTO categories VALUES ('74fc849f-1192-4acf-bad9-6bed4be6e09e', 'deviation.landslide', 'deviation', '{"en":"Landslide or rockfall","nb":"Skred eller steinsprang"}', 15, 0);
INSERT INTO categories VALUES ('c7c5aa7e-8164-4b4d-8c2d-4d742c3f31f7', 'deviation.flooding', 'deviation', '{"en":"Water on the road","nb":"Vann i vegbanen"}', 16, 0);
INSERT INTO categories VALUES ('ebc15e49-c86c-4f2b-a5e4-65af50020bdf', 'deviation.friction', 'deviation', '{"en":"Low friction","nb":"Lav friksjon"}', 17, 0);
INSERT INTO categories VALUES ('5303826e-8f9b-4202-81eb-eee011f615fe', 'deviation.work_zone', 'deviation', '{"en":"Work zone signing","nb":"Arbeidsvarsling"}', 18, 0);
INSERT INTO categories VALUES ('c8b78c13-d597-4b17-9047-a5add3025a14', 'deviation.safety', 'deviation', '{"en":"Health, safety and environment","nb":"HMS"}', 19, 0);
INSERT INTO categories VALUES ('b8db2586-3ce9-4485-a3d5-83476b3de820', 'deviation.other', 'deviation', '{"en":"Other","nb":"Annet"}', 20, 0);
INSERT INTO categories VALUES ('c44b0a07-25e8-4975-8395-1e372af2b8ce', 'work_performed.ploughing', 'work_performed', '{"en":"Ploughing","nb":"Brøyting"}', 21, 0);
INSERT INTO categories VALUES ('0f71eb9b-d469-4f78-8a72-f3e1940d4dfb', 'work_performed.gritting', 'work_performed', '{"en":"Gritting and salting","nb":"Strøing og salting"}', 22, 0);
INSERT INTO categories VALUES ('8be2f25c-3e93-4697-b305-90de8e6311e7', 'work_performed.patching', 'work_performed', '{"en":"Asphalt patching","nb":"Asfaltlapping"}', 23, 0);
INSERT INTO categories VALUES ('73761089-8718-47c0-9935-dd51a2cb297c', 'work_performed.cleaning', 'work_performed', '{"en":"Cleaning","nb":"Rensk og renhold"}', 24, 0);
INSERT INTO categories VALUES ('44a20d71-f013-4403-9a50-3039e9d9f3b9', 'work_performed.mowing', 'work_performed', '{"en":"Verge mowing","nb":"Kantklipp"}', 25, 0);
INSERT INTO categories VALUES ('b557f62a-77ed-4b0a-bf90-4fe348899ce1', 'work_performed.repair', 'work_performed', '{"en":"Repair","nb":"Reparasjon"}', 26, 0);
INSERT INTO categories VALUES ('a2715438-0aef-4429-bce0-e609c20d4ed5', 'work_performed.inspection', 'work_performed', '{"en":"Inspection","nb":"Inspeksjon"}', 27, 0);
INSERT INTO categories VALUES ('8e2d4ef4-9ef7-43d0-8fde-2efacda4db30', 'work_performed.other', 'work_performed', '{"en":"Other","nb":"Annet"}', 28, 0);
CREATE TABLE IF NOT EXISTS registrations (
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
  );
INSERT INTO registrations VALUES ('cfb0c1c9-cb61-4ade-8c18-0d495c771fcf', 'b1b78438-272f-42d0-9369-6987bf105f4c', NULL, NULL, 'damage', 'damage.guardrail', 'Bøyd rekkverk, 2 m; it''s loose 🚧', 67.287942326145569, 15.39, 4.0, '{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"}', NULL, NULL, NULL, 'f184e385-6775-40ae-81c3-bacdfb61d7b7', 'Truck 1', 1799402830725);
INSERT INTO registrations VALUES ('f56cefc7-14cc-4b7c-80e2-930a70e8de12', NULL, 'a6d26d53-b053-4bf0-a7d7-2936ce50a04e', 'fb49de6f-a6d4-41c8-aa07-8a85c2dafe15', 'work_performed', '', 'Flushed', 67.25, 15.4, NULL, NULL, NULL, NULL, NULL, 'f184e385-6775-40ae-81c3-bacdfb61d7b7', 'Truck 1', 1799402830813);
CREATE INDEX registrations_by_time ON registrations (created_at, id);
CREATE INDEX registrations_by_type ON registrations (type, created_at, id);
CREATE INDEX registrations_by_author ON registrations (created_by, created_at, id);
CREATE INDEX registrations_by_project ON registrations (project_id, created_at, id);
CREATE INDEX registrations_by_project_type ON registrations (project_id, type, created_at, id);
CREATE INDEX registrations_by_object ON registrations (object_id, created_at, id);
CREATE INDEX registrations_by_work_order ON registrations (work_order_id, object_id);
CREATE INDEX registrations_by_follow_up ON registrations (follow_up_order_id);
CREATE INDEX registrations_by_position ON registrations (lat, lon);
CREATE TABLE IF NOT EXISTS photos (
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
  );
INSERT INTO photos VALUES ('dd7be283-0a50-48a7-8318-ba2446cf9d88', 'cfb0c1c9-cb61-4ade-8c18-0d495c771fcf', NULL, NULL, 16, 12, 'EV6 S141D1 m4219', 1799402830712, 67.287942326145569, 15.39, 'f184e385-6775-40ae-81c3-bacdfb61d7b7', 'Truck 1');
INSERT INTO photos VALUES ('34fa25c3-2f90-40f6-a3b2-e86d0346f437', 'cfb0c1c9-cb61-4ade-8c18-0d495c771fcf', NULL, NULL, 16, 12, 'EV6 S141D1 m4219', 1799402830739, 67.287942326145569, 15.39, 'f184e385-6775-40ae-81c3-bacdfb61d7b7', 'Truck 1');
CREATE INDEX photos_by_registration ON photos (registration_id, taken_at, id);
CREATE TABLE IF NOT EXISTS registration_drafts (
    id TEXT PRIMARY KEY,
    content TEXT NOT NULL,
    saved_at INTEGER NOT NULL
  );
INSERT INTO registration_drafts VALUES ('49c32a09-9a49-411e-a777-d23637a6cdba', '{"id":"49c32a09-9a49-411e-a777-d23637a6cdba","isNew":true,"type":"condition","category":"","comment":"Unfinished","location":{"lat":67.28794232614557,"lon":15.39,"accuracyM":null,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":0,"dataVersion":"0000000000000001"}},"projectId":"b1b78438-272f-42d0-9369-6987bf105f4c","isProjectChosen":false,"objectId":null,"workOrderId":null,"addedPhotos":[],"removedPhotoIds":[]}', 1799402842908);
CREATE TABLE IF NOT EXISTS tracks (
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
  );
INSERT INTO tracks VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', 'Stopped', 'ploughing', 'Truck 12', NULL, NULL, 'b1b78438-272f-42d0-9369-6987bf105f4c', 'stopped', 1799402830851, 1799402836888, 1799402836862, 5, 99.999999998900577, 0, 0.0, 20.0, 'f184e385-6775-40ae-81c3-bacdfb61d7b7', 'Truck 1');
INSERT INTO tracks VALUES ('aeb3de8b-cde6-458a-b2bf-53e582e5a461', 'Recording', 'ploughing', 'Truck 12', NULL, NULL, NULL, 'recording', 1799402836890, NULL, 1799402842891, 5, 99.999999998900577, 0, 0.0, 20.0, 'f184e385-6775-40ae-81c3-bacdfb61d7b7', 'Truck 1');
CREATE INDEX tracks_by_time ON tracks (started_at, id);
CREATE TABLE IF NOT EXISTS track_setup (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL
  );
INSERT INTO track_setup VALUES (1, '{"name":"Recording","workOrderId":null,"maintenanceRouteId":null,"activity":"ploughing","vehicleName":"Truck 12"}');
CREATE TABLE IF NOT EXISTS track_recordings (
    track_id TEXT PRIMARY KEY,
    filter_state TEXT NOT NULL,
    road_data_versions TEXT NOT NULL,
    open_leg_seq INTEGER NOT NULL,
    uploaded_count INTEGER NOT NULL DEFAULT 0
  );
INSERT INTO track_recordings VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', '{"outliers":{"startedAt":1799402830851,"lastFix":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799402836862,"lat":67.25179864072746,"lon":15.39,"id":"efe47282-75b5-422f-a29c-6df75c713abf"},"candidates":[]},"sampler":{"lastFix":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799402836862,"lat":67.25179864072746,"lon":15.39,"id":"efe47282-75b5-422f-a29c-6df75c713abf"},"lastPoint":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799402836862,"lat":67.25179864072746,"lon":15.39,"id":"efe47282-75b5-422f-a29c-6df75c713abf"},"center":{"lat":67.25179864072746,"lon":15.39},"centerWeight":60,"movedAt":1799402836862,"isDriving":true,"hasLeftStart":true}}', '["0000000000000001"]', 4, 0);
INSERT INTO track_recordings VALUES ('aeb3de8b-cde6-458a-b2bf-53e582e5a461', '{"outliers":{"startedAt":1799402836890,"lastFix":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799402842891,"lat":67.25179864072746,"lon":15.39,"id":"4760dcb6-f849-455a-a18e-145daffb381e"},"candidates":[]},"sampler":{"lastFix":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799402842891,"lat":67.25179864072746,"lon":15.39,"id":"4760dcb6-f849-455a-a18e-145daffb381e"},"lastPoint":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799402842891,"lat":67.25179864072746,"lon":15.39,"id":"4760dcb6-f849-455a-a18e-145daffb381e"},"center":{"lat":67.25179864072746,"lon":15.39},"centerWeight":60,"movedAt":1799402842891,"isDriving":true,"hasLeftStart":true}}', '["0000000000000001"]', 0, 0);
CREATE TABLE IF NOT EXISTS track_points (
    track_id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL NOT NULL,
    speed_mps REAL,
    recorded_at INTEGER NOT NULL,
    road_ref TEXT,
    PRIMARY KEY (track_id, seq)
  ) WITHOUT ROWID;
INSERT INTO track_points VALUES ('aeb3de8b-cde6-458a-b2bf-53e582e5a461', 0, 67.250899320363743, 15.39, 4.0, 20.0, 1799402837891, 'EV6 S141D1 m100');
INSERT INTO track_points VALUES ('aeb3de8b-cde6-458a-b2bf-53e582e5a461', 1, 67.251259048509255, 15.39, 4.0, 20.0, 1799402839891, 'EV6 S141D1 m140');
INSERT INTO track_points VALUES ('aeb3de8b-cde6-458a-b2bf-53e582e5a461', 2, 67.251438912581946, 15.39, 4.0, 20.0, 1799402840891, 'EV6 S141D1 m160');
INSERT INTO track_points VALUES ('aeb3de8b-cde6-458a-b2bf-53e582e5a461', 3, 67.251618776654709, 15.39, 4.0, 20.0, 1799402841891, 'EV6 S141D1 m180');
INSERT INTO track_points VALUES ('aeb3de8b-cde6-458a-b2bf-53e582e5a461', 4, 67.251798640727458, 15.39, 4.0, 20.0, 1799402842891, 'EV6 S141D1 m200');
INSERT INTO track_points VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', 0, 67.250899320363743, 15.39, 4.0, 20.0, 1799402831861, 'EV6 S141D1 m100');
INSERT INTO track_points VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', 1, 67.251259048509255, 15.39, 4.0, 20.0, 1799402833862, 'EV6 S141D1 m140');
INSERT INTO track_points VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', 2, 67.251438912581946, 15.39, 4.0, 20.0, 1799402834862, 'EV6 S141D1 m160');
INSERT INTO track_points VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', 3, 67.251618776654709, 15.39, 4.0, 20.0, 1799402835862, 'EV6 S141D1 m180');
INSERT INTO track_points VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', 4, 67.251798640727458, 15.39, 4.0, 20.0, 1799402836862, 'EV6 S141D1 m200');
CREATE TABLE IF NOT EXISTS track_legs (
    track_id TEXT NOT NULL,
    first_seq INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (track_id, first_seq)
  );
INSERT INTO track_legs VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', 0, '{"firstSeq":0,"isGap":false,"startedAt":1799402831861,"endedAt":1799402836862,"distanceM":99.99999999890058,"path":"eltg_C_rij\\gw@?"}');
CREATE TABLE IF NOT EXISTS track_ranges (
    track_id TEXT NOT NULL,
    first_seq INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (track_id, first_seq)
  );
INSERT INTO track_ranges VALUES ('bf474d36-2853-4f35-8006-76ea06cca009', 0, '{"stretchLabel":"EV6 S141D1","fromMetre":100,"toMetre":200,"startedAt":1799402831861,"endedAt":1799402836862,"firstSeq":0,"lastSeq":4,"isConnected":false}');
INSERT INTO track_ranges VALUES ('aeb3de8b-cde6-458a-b2bf-53e582e5a461', 0, '{"stretchLabel":"EV6 S141D1","fromMetre":100,"toMetre":200,"startedAt":1799402837891,"endedAt":1799402842891,"firstSeq":0,"lastSeq":4,"isConnected":false}');
CREATE TABLE IF NOT EXISTS objects (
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
  );
INSERT INTO objects VALUES ('a6d26d53-b053-4bf0-a7d7-2936ce50a04e', 'culvert', 'Culvert 1', 67.25, 15.4, 5148824359893, NULL, ' culvert 1 stikkrenne', '', '{}');
CREATE INDEX objects_by_position ON objects (lat, lon, kind, search_text);
CREATE INDEX objects_by_quadkey ON objects (quadkey, lat, lon, kind);
CREATE INDEX objects_by_kind ON objects (kind);
CREATE VIRTUAL TABLE object_words
    USING fts4(search_text, content='objects', prefix='1,2,3');
CREATE TABLE IF NOT EXISTS 'object_words_segments'(blockid INTEGER PRIMARY KEY, block BLOB);
CREATE TABLE IF NOT EXISTS 'object_words_segdir'(level INTEGER,idx INTEGER,start_block INTEGER,leaves_end_block INTEGER,end_block INTEGER,root BLOB,PRIMARY KEY(level, idx));
INSERT INTO object_words_segdir VALUES (0, 0, 0, 0, '0 36', X'00013103010300000763756C7665727403010200000A7374696B6B72656E6E6503010400');
INSERT INTO object_words_segdir VALUES (1024, 0, 0, 0, '0 21', X'000131030103000001630301020000017303010400');
INSERT INTO object_words_segdir VALUES (2048, 0, 0, 0, '0 16', X'00026375030102000002737403010400');
INSERT INTO object_words_segdir VALUES (3072, 0, 0, 0, '0 18', X'000363756C03010200000373746903010400');
CREATE TABLE IF NOT EXISTS 'object_words_docsize'(docid INTEGER PRIMARY KEY, size BLOB);
INSERT INTO object_words_docsize VALUES (1, X'03');
CREATE TABLE IF NOT EXISTS 'object_words_stat'(id INTEGER PRIMARY KEY, value BLOB);
INSERT INTO object_words_stat VALUES (0, X'010315');
CREATE TABLE IF NOT EXISTS work_orders (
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
  );
INSERT INTO work_orders VALUES ('fb49de6f-a6d4-41c8-aa07-8a85c2dafe15', 'Clear culverts', '', NULL, NULL, 'f184e385-6775-40ae-81c3-bacdfb61d7b7', 'Truck 1', 1799402829220, 'Supervisor North', 1);
CREATE TABLE IF NOT EXISTS work_order_states (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    started_at INTEGER,
    completed_at INTEGER,
    completion_comment TEXT NOT NULL,
    completion_conflict_at INTEGER
  );
INSERT INTO work_order_states VALUES ('fb49de6f-a6d4-41c8-aa07-8a85c2dafe15', 'completed', 1799402830791, 1799402830812, '', NULL);
CREATE TABLE IF NOT EXISTS work_order_reads (
    id TEXT PRIMARY KEY,
    read_event_at INTEGER NOT NULL
  );
CREATE TABLE IF NOT EXISTS work_order_items (
    work_order_id TEXT NOT NULL,
    object_id TEXT NOT NULL,
    PRIMARY KEY (work_order_id, object_id)
  ) WITHOUT ROWID;
INSERT INTO work_order_items VALUES ('fb49de6f-a6d4-41c8-aa07-8a85c2dafe15', 'a6d26d53-b053-4bf0-a7d7-2936ce50a04e');
CREATE VIEW done_entries AS
    SELECT id, work_order_id, object_id, created_at FROM registrations
    WHERE +type = 'work_performed'
      AND +work_order_id IS NOT NULL AND +object_id IS NOT NULL;
CREATE TABLE IF NOT EXISTS maintenance_routes (
    id TEXT PRIMARY KEY,
    project_id TEXT NOT NULL,
    name TEXT NOT NULL,
    activity TEXT NOT NULL,
    length_m INTEGER NOT NULL,
    layout TEXT NOT NULL
  );
