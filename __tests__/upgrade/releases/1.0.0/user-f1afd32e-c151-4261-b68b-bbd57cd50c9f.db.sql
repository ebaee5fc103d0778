PRAGMA user_version = 5;
CREATE TABLE outbox (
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
INSERT INTO outbox VALUES (1, 'f017a462-b435-4e27-971e-72c024bcacd3', 'project', '29c6a57e-1d25-4899-9b20-61fb1692430a', 'create', '{"name":"Fauske centre","centerLat":67.28597281454898,"centerLon":15.39,"radiusM":500,"createdAt":"2027-01-08T07:51:56.216Z"}', 'Fauske centre', 'records', 1, 1799394716216, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (2, '69d9716c-c653-47e0-a5a5-8ec34ca7a8c7', 'registration', '6086de6b-38d2-4699-95bd-5097235c311e', 'create', '{"lat":67.28794232614557,"lon":15.39,"accuracyM":4,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"},"projectId":"29c6a57e-1d25-4899-9b20-61fb1692430a","objectId":null,"workOrderId":null,"type":"damage","category":"damage.guardrail","comment":"","createdAt":"2027-01-08T07:51:56.849Z"}', 'Rekkverk · EV6 S141D1 m4219', 'records', 1, 1799394716851, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (3, '7a38ad7c-d831-468d-a68a-1f09c5a177d8', 'photo', 'edd1a1bd-c3d6-45fa-b3a5-f44bf4bc3a0b', 'create', '{"id":"edd1a1bd-c3d6-45fa-b3a5-f44bf4bc3a0b","registrationId":"6086de6b-38d2-4699-95bd-5097235c311e","stampText":"EV6 S141D1 m4219","takenAt":"2027-01-08T07:51:56.838Z","lat":67.28794232614557,"lon":15.39}', 'EV6 S141D1 m4219', 'photos', 1, 1799394716852, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (4, '2af00752-98f6-4ba3-9d01-7058badf7e48', 'registration', '6086de6b-38d2-4699-95bd-5097235c311e', 'update', '{"lat":67.28794232614557,"lon":15.39,"accuracyM":4,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"},"projectId":"29c6a57e-1d25-4899-9b20-61fb1692430a","objectId":null,"workOrderId":null,"type":"damage","category":"damage.guardrail","comment":"Bøyd rekkverk, 2 m; it''s loose 🚧","createdAt":"2027-01-08T07:51:56.849Z"}', 'Rekkverk · EV6 S141D1 m4219', 'records', 1, 1799394716860, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (5, '611dbda4-1205-48b2-851b-3df78f4cc2e8', 'photo', '06e6a1bd-5523-4b2b-b8a8-a2102a3943f4', 'create', '{"id":"06e6a1bd-5523-4b2b-b8a8-a2102a3943f4","projectId":"29c6a57e-1d25-4899-9b20-61fb1692430a","stampText":"EV6 S141D1 m4219","takenAt":"2027-01-08T07:51:56.862Z","lat":67.28794232614557,"lon":15.39}', 'EV6 S141D1 m4219', 'photos', 1, 1799394716862, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (6, '42571e96-90ec-4fa6-a09a-d107d8dc2d91', 'photo', '06e6a1bd-5523-4b2b-b8a8-a2102a3943f4', 'update', '{"registrationId":"6086de6b-38d2-4699-95bd-5097235c311e","projectId":null}', 'EV6 S141D1 m4219', 'photos', 1, 1799394716872, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (7, 'daaac733-727e-4168-adb8-25f5d7ed6485', 'registration', 'b89bdc79-538f-49a0-8692-9a36d4e99f0e', 'create', '{"lat":67.28794232614557,"lon":15.39,"accuracyM":4,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"},"projectId":null,"objectId":null,"workOrderId":null,"type":"damage","category":"damage.guardrail","comment":"","createdAt":"2027-01-08T07:51:56.891Z"}', 'Rekkverk · EV6 S141D1 m4219', 'records', 1, 1799394716893, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (9, '2b5bac1b-6090-4b7d-ad3e-241f0523cae1', 'registration', 'b89bdc79-538f-49a0-8692-9a36d4e99f0e', 'delete', '{"lat":67.28794232614557,"lon":15.39,"accuracyM":4,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"},"projectId":null,"objectId":null,"workOrderId":null,"type":"damage","category":"damage.guardrail","comment":"","createdAt":"2027-01-08T07:51:56.891Z"}', 'Rekkverk · EV6 S141D1 m4219', 'records', 1, 1799394716899, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (10, '9f31febd-a551-4cbd-a4d0-6976bf77c076', 'photo', '8150d23d-c08e-44e9-b545-7ec26708cada', 'delete', '{}', 'EV6 S141D1 m4219', 'photos', 0, 1799394716899, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (11, '5e9fcefe-f0c3-4731-a186-0a7423fb2131', 'workOrder', '496e3fab-c0a9-48c9-86b0-3a52c00c46e2', 'update', '{"transition":"start","occurredAt":"2027-01-08T07:51:56.906Z"}', 'Clear culverts', 'records', 1, 1799394716907, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (12, '988555b5-cae4-44aa-8502-eaf97e9bb922', 'registration', 'faae5d31-fab5-4c66-810f-bcf45df78182', 'create', '{"lat":67.25,"lon":15.4,"accuracyM":null,"roadRef":null,"projectId":null,"objectId":"2a8b092a-bfdd-4ef3-ab36-45245b826ed4","workOrderId":"496e3fab-c0a9-48c9-86b0-3a52c00c46e2","type":"work_performed","category":"","comment":"Flushed","createdAt":"2027-01-08T07:51:56.917Z"}', 'Utført arbeid · 67.25000, 15.40000', 'records', 1, 1799394716935, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (13, '2d2a01b4-ae00-41db-ad1c-70a931d8edfe', 'workOrder', '496e3fab-c0a9-48c9-86b0-3a52c00c46e2', 'update', '{"transition":"complete","comment":"","knownObjectIds":["2a8b092a-bfdd-4ef3-ab36-45245b826ed4"],"occurredAt":"2027-01-08T07:51:56.935Z"}', 'Clear culverts', 'records', 1, 1799394716935, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (14, 'fc3d19a4-a9c4-48f9-8bd0-8da752eec179', 'track', '915dff7b-2211-48ae-8412-ac859e8e0000', 'create', '{"hasPoints":true,"projectId":null}', 'Stopped', 'records', 0, 1799394716939, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (15, 'cc9ff32c-24c5-453f-abcb-8dc5aa6e7bab', 'track', '915dff7b-2211-48ae-8412-ac859e8e0000', 'update', '{"hasPoints":true}', 'Stopped', 'records', 1, 1799394722981, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (16, '2fd00459-3983-47c5-bd66-6caff5294356', 'track', '915dff7b-2211-48ae-8412-ac859e8e0000', 'update', '{"projectId":"29c6a57e-1d25-4899-9b20-61fb1692430a"}', 'Stopped', 'records', 1, 1799394722983, 'pending', 0, 0, NULL);
INSERT INTO outbox VALUES (17, '87bdfeef-e5a3-495e-95f9-052ece020d06', 'track', 'ad428097-a0ef-4249-bf38-2efcf31aee58', 'create', '{"hasPoints":true,"projectId":null}', 'Recording', 'records', 0, 1799394722984, 'pending', 0, 0, NULL);
CREATE INDEX outbox_by_record ON outbox (entity_id, seq);
CREATE INDEX outbox_by_queue ON outbox (state, queue, seq);
CREATE TABLE outbox_parents (
    item_id TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    PRIMARY KEY (item_id, parent_id)
  ) WITHOUT ROWID;
INSERT INTO outbox_parents VALUES ('2af00752-98f6-4ba3-9d01-7058badf7e48', '29c6a57e-1d25-4899-9b20-61fb1692430a');
INSERT INTO outbox_parents VALUES ('2d2a01b4-ae00-41db-ad1c-70a931d8edfe', 'faae5d31-fab5-4c66-810f-bcf45df78182');
INSERT INTO outbox_parents VALUES ('2fd00459-3983-47c5-bd66-6caff5294356', '29c6a57e-1d25-4899-9b20-61fb1692430a');
INSERT INTO outbox_parents VALUES ('42571e96-90ec-4fa6-a09a-d107d8dc2d91', '6086de6b-38d2-4699-95bd-5097235c311e');
INSERT INTO outbox_parents VALUES ('611dbda4-1205-48b2-851b-3df78f4cc2e8', '29c6a57e-1d25-4899-9b20-61fb1692430a');
INSERT INTO outbox_parents VALUES ('69d9716c-c653-47e0-a5a5-8ec34ca7a8c7', '29c6a57e-1d25-4899-9b20-61fb1692430a');
INSERT INTO outbox_parents VALUES ('7a38ad7c-d831-468d-a68a-1f09c5a177d8', '6086de6b-38d2-4699-95bd-5097235c311e');
CREATE TABLE pull_cursors (
    topic TEXT PRIMARY KEY,
    cursor TEXT NOT NULL,
    pulled_at INTEGER NOT NULL
  );
INSERT INTO pull_cursors VALUES ('workOrders', '3', 1799394716163);
INSERT INTO pull_cursors VALUES ('objects', '3', 1799394716165);
INSERT INTO pull_cursors VALUES ('categories', '29', 1799394716166);
INSERT INTO pull_cursors VALUES ('projects', '0', 1799394716166);
INSERT INTO pull_cursors VALUES ('registrations', '0', 1799394716167);
INSERT INTO pull_cursors VALUES ('photos', '0', 1799394716200);
INSERT INTO pull_cursors VALUES ('maintenanceRoutes', '0', 1799394716202);
INSERT INTO pull_cursors VALUES ('tracks', '0', 1799394716206);
CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    center_lat REAL NOT NULL,
    center_lon REAL NOT NULL,
    radius_m INTEGER NOT NULL,
    created_by TEXT NOT NULL,
    created_by_name TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
INSERT INTO projects VALUES ('29c6a57e-1d25-4899-9b20-61fb1692430a', 'Fauske centre', 67.285972814548984, 15.39, 500, 'f1afd32e-c151-4261-b68b-bbd57cd50c9f', 'Truck 1', 1799394716216);
CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    key TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    names TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL DEFAULT 0
  );
INSERT INTO categories VALUES ('92bf3e6b-5522-4445-810c-e78da1d1ca93', 'condition.surface', 'condition', '{"en":"Road surface","nb":"Vegdekke"}', 0, 0);
INSERT INTO categories VALUES ('7baae293-54c0-454d-a7c9-b9ba470e33fc', 'condition.snow_ice', 'condition', '{"en":"Snow and ice","nb":"Snø og is"}', 1, 0);
INSERT INTO categories VALUES ('2562e2f4-48b5-442f-9a2f-53ca07fc2343', 'condition.drainage', 'condition', '{"en":"Ditch and culvert","nb":"Grøft og stikkrenne"}', 2, 0);
INSERT INTO categories VALUES ('87bc9934-fc37-47b8-93f1-273c51a8b162', 'condition.markings', 'condition', '{"en":"Road markings","nb":"Vegoppmerking"}', 3, 0);
INSERT INTO categories VALUES ('5cbdb9e8-3bd4-4d45-b900-85ff76654f97', 'condition.vegetation', 'condition', '{"en":"Vegetation and sight lines","nb":"Vegetasjon og sikt"}', 4, 0);
INSERT INTO categories VALUES ('04a0ee95-fdc3-4e0f-8275-1245f704c4c4', 'condition.slope', 'condition', '{"en":"Slope and rock cut","nb":"Skråning og skjæring"}', 5, 0);
INSERT INTO categories VALUES ('20e280dc-3c78-444c-a863-5785f642e6ce', 'condition.other', 'condition', '{"en":"Other","nb":"Annet"}', 6, 0);
INSERT INTO categories VALUES ('88d2c23f-e14b-4b73-b081-e76f32f21cab', 'damage.guardrail', 'damage', '{"en":"Guardrail","nb":"Rekkverk"}', 7, 0);
INSERT INTO categories VALUES ('b7a4b895-a317-482a-b4a0-0ca5d4926369', 'damage.pothole', 'damage', '{"en":"Pothole","nb":"Hull i vegdekket"}', 8, 0);
INSERT INTO categories VALUES ('faddb608-ec17-4bf5-b364-6ac6bffd082e', 'damage.sign', 'damage', '{"en":"Sign","nb":"Skilt"}', 9, 0);
INSERT INTO categories VALUES ('81dedc74-726c-4f6e-8f08-184907cfa90e', 'damage.culvert', 'damage', '{"en":"Culvert","nb":"Stikkrenne"}', 10, 0);
INSERT INTO categories VALUES ('b7dab0ab-b023-471f-b68c-ee2b8f10c581', 'damage.shoulder', 'damage', '{"en":"Road shoulder","nb":"Vegskulder"}', 11, 0);
INSERT INTO categories VALUES ('08636c5c-4d14-4102-b80c-735f069b7ee0', 'damage.lighting', 'damage', '{"en":"Street lighting","nb":"Veglys"}', 12, 0);
INSERT INTO categories VALUES ('2e20fb6f-0a86-4981-960c-dee8bda5ce5b', 'damage.other', 'damage', '{"en":"Other","nb":"Annet"}', 13, 0);
INSERT INTO categories VALUES ('5af3023b-139a-4170-a113-390e1ea0d9c5', 'deviation.obstacle', 'deviation', '{"en":"Obstacle in the road","nb":"Hinder i vegbanen"}', 14, 0);
INSERT INTO categories VALUES ('cae2441b-1004-4749-9a9b-e2eda0cc10ab', 'deviation.landslide', 'deviation', '{"en":"Landslide or rockfall","nb":"Skred eller steinsprang"}', 15, 0);
INSERT INTO categories VALUES ('c1d41362-8388-4f50-bcd0-41129b1f8aa2', 'deviation.flooding', 'deviation', '{"en":"Water on the road","nb":"Vann i vegbanen"}', 16, 0);
INSERT INTO categories VALUES ('bce3c9f4-7650-4397-bfd4-9ec410bb7694', 'deviation.friction', 'deviation', '{"en":"Low friction","nb":"Lav friksjon"}', 17, 0);
INSERT INTO categories VALUES ('ee2c00e9-9f46-4e4b-8d86-b70d36914f57', 'deviation.work_zone', 'deviation', '{"en":"Work zone signing","nb":"Arbeidsvarsling"}', 18, 0);
INSERT INTO categories VALUES ('6d97d90d-ab80-4e19-aef9-febeabb60f84', 'deviation.safety', 'deviation', '{"en":"Health, safety and environment","nb":"HMS"}', 19, 0);
INSERT INTO categories VALUES ('9fb21641-5b9c-4ad7-b652-e3dd3e41b61c', 'deviation.other', 'deviation', '{"en":"Other","nb":"Annet"}', 20, 0);
INSERT INTO categories VALUES ('7994466c-a958-4734-9383-986a644de21a', 'work_performed.ploughing', 'work_performed', '{"en":"Ploughing","nb":"Brøyting"}', 21, 0);
INSERT INTO categories VALUES ('1563cb54-f8c0-4651-a55e-f2b9a8be5c83', 'work_performed.gritting', 'work_performed', '{"en":"Gritting and salting","nb":"Strøing og salting"}', 22, 0);
INSERT INTO categories VALUES ('5a5f776a-5dd0-45b5-9e0d-6302fb17b7f3', 'work_performed.patching', 'work_performed', '{"en":"Asphalt patching","nb":"Asfaltlapping"}', 23, 0);
INSERT INTO categories VALUES ('65a1ddf1-9a1b-4104-a35f-fa9a834bc55f', 'work_performed.cleaning', 'work_performed', '{"en":"Cleaning","nb":"Rensk og renhold"}', 24, 0);
INSERT INTO categories VALUES ('e63951c8-739f-4e75-a923-323ff062980e', 'work_performed.mowing', 'work_performed', '{"en":"Verge mowing","nb":"Kantklipp"}', 25, 0);
INSERT INTO categories VALUES ('de403d2d-e4f3-45a3-ba27-d58af17047cb', 'work_performed.repair', 'work_performed', '{"en":"Repair","nb":"Reparasjon"}', 26, 0);
INSERT INTO categories VALUES ('e6c50083-e0ff-4074-b33a-6ef5acaed34b', 'work_performed.inspection', 'work_performed', '{"en":"Inspection","nb":"Inspeksjon"}', 27, 0);
INSERT INTO categories VALUES ('8504d1a5-4caf-4b83-ad90-34a87ed469a9', 'work_performed.other', 'work_performed', '{"en":"Other","nb":"Annet"}', 28, 0);
CREATE TABLE registrations (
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
INSERT INTO registrations VALUES ('6086de6b-38d2-4699-95bd-5097235c311e', '29c6a57e-1d25-4899-9b20-61fb1692430a', NULL, NULL, 'damage', 'damage.guardrail', 'Bøyd rekkverk, 2 m; it''s loose 🚧', 67.287942326145569, 15.39, 4.0, '{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":2,"dataVersion":"test-version"}', NULL, NULL, NULL, 'f1afd32e-c151-4261-b68b-bbd57cd50c9f', 'Truck 1', 1799394716849);
INSERT INTO registrations VALUES ('faae5d31-fab5-4c66-810f-bcf45df78182', NULL, '2a8b092a-bfdd-4ef3-ab36-45245b826ed4', '496e3fab-c0a9-48c9-86b0-3a52c00c46e2', 'work_performed', '', 'Flushed', 67.25, 15.4, NULL, NULL, NULL, NULL, NULL, 'f1afd32e-c151-4261-b68b-bbd57cd50c9f', 'Truck 1', 1799394716917);
CREATE INDEX registrations_by_time ON registrations (created_at, id);
CREATE INDEX registrations_by_type ON registrations (type, created_at, id);
CREATE INDEX registrations_by_author ON registrations (created_by, created_at, id);
CREATE INDEX registrations_by_project ON registrations (project_id, created_at, id);
CREATE INDEX registrations_by_project_type ON registrations (project_id, type, created_at, id);
CREATE INDEX registrations_by_object ON registrations (object_id, created_at, id);
CREATE INDEX registrations_by_work_order ON registrations (work_order_id, object_id);
CREATE INDEX registrations_by_follow_up ON registrations (follow_up_order_id);
CREATE INDEX registrations_by_position ON registrations (lat, lon);
CREATE TABLE photos (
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
INSERT INTO photos VALUES ('edd1a1bd-c3d6-45fa-b3a5-f44bf4bc3a0b', '6086de6b-38d2-4699-95bd-5097235c311e', NULL, NULL, 16, 12, 'EV6 S141D1 m4219', 1799394716838, 67.287942326145569, 15.39, 'f1afd32e-c151-4261-b68b-bbd57cd50c9f', 'Truck 1');
INSERT INTO photos VALUES ('06e6a1bd-5523-4b2b-b8a8-a2102a3943f4', '6086de6b-38d2-4699-95bd-5097235c311e', NULL, NULL, 16, 12, 'EV6 S141D1 m4219', 1799394716862, 67.287942326145569, 15.39, 'f1afd32e-c151-4261-b68b-bbd57cd50c9f', 'Truck 1');
CREATE INDEX photos_by_registration ON photos (registration_id, taken_at, id);
CREATE TABLE registration_drafts (
    id TEXT PRIMARY KEY,
    content TEXT NOT NULL,
    saved_at INTEGER NOT NULL
  );
INSERT INTO registration_drafts VALUES ('edb0c8f8-8525-4a53-afb3-a5fc0a2a0d99', '{"id":"edb0c8f8-8525-4a53-afb3-a5fc0a2a0d99","isNew":true,"type":"condition","category":"","comment":"Unfinished","location":{"lat":67.28794232614557,"lon":15.39,"accuracyM":null,"roadRef":{"municipality":1841,"roadCategory":"E","roadNumber":6,"section":141,"subsection":1,"part":null,"metre":4219,"label":"EV6 S141D1 m4219","roadName":"Follaveien","distanceM":0,"dataVersion":"0000000000000001"}},"projectId":"29c6a57e-1d25-4899-9b20-61fb1692430a","isProjectChosen":false,"objectId":null,"workOrderId":null,"addedPhotos":[],"removedPhotoIds":[]}', 1799394729003);
CREATE TABLE tracks (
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
INSERT INTO tracks VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', 'Stopped', 'ploughing', 'Truck 12', NULL, NULL, '29c6a57e-1d25-4899-9b20-61fb1692430a', 'stopped', 1799394716938, 1799394722980, 1799394722940, 5, 99.999999998900577, 0, 0.0, 20.0, 'f1afd32e-c151-4261-b68b-bbd57cd50c9f', 'Truck 1');
INSERT INTO tracks VALUES ('ad428097-a0ef-4249-bf38-2efcf31aee58', 'Recording', 'ploughing', 'Truck 12', NULL, NULL, NULL, 'recording', 1799394722983, NULL, 1799394728988, 5, 99.999999998900577, 0, 0.0, 20.0, 'f1afd32e-c151-4261-b68b-bbd57cd50c9f', 'Truck 1');
CREATE INDEX tracks_by_time ON tracks (started_at, id);
CREATE TABLE track_setup (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL
  );
INSERT INTO track_setup VALUES (1, '{"name":"Recording","workOrderId":null,"maintenanceRouteId":null,"activity":"ploughing","vehicleName":"Truck 12"}');
CREATE TABLE track_recordings (
    track_id TEXT PRIMARY KEY,
    filter_state TEXT NOT NULL,
    road_data_versions TEXT NOT NULL,
    open_leg_seq INTEGER NOT NULL,
    uploaded_count INTEGER NOT NULL DEFAULT 0
  );
INSERT INTO track_recordings VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', '{"outliers":{"startedAt":1799394716938,"lastFix":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799394722940,"lat":67.25179864072746,"lon":15.39,"id":"d5e556e7-2291-47fa-8db3-0e1c3cefb15e"},"candidates":[]},"sampler":{"lastFix":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799394722940,"lat":67.25179864072746,"lon":15.39,"id":"d5e556e7-2291-47fa-8db3-0e1c3cefb15e"},"lastPoint":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799394722940,"lat":67.25179864072746,"lon":15.39,"id":"d5e556e7-2291-47fa-8db3-0e1c3cefb15e"},"center":{"lat":67.25179864072746,"lon":15.39},"centerWeight":60,"movedAt":1799394722940,"isDriving":true}}', '["0000000000000001"]', 4, 0);
INSERT INTO track_recordings VALUES ('ad428097-a0ef-4249-bf38-2efcf31aee58', '{"outliers":{"startedAt":1799394722983,"lastFix":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799394728988,"lat":67.25179864072746,"lon":15.39,"id":"46970bd1-f2d4-4428-a7b2-05ac472944ca"},"candidates":[]},"sampler":{"lastFix":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799394728988,"lat":67.25179864072746,"lon":15.39,"id":"46970bd1-f2d4-4428-a7b2-05ac472944ca"},"lastPoint":{"accuracyM":4,"speedMps":20,"headingDeg":null,"recordedAt":1799394728988,"lat":67.25179864072746,"lon":15.39,"id":"46970bd1-f2d4-4428-a7b2-05ac472944ca"},"center":{"lat":67.25179864072746,"lon":15.39},"centerWeight":60,"movedAt":1799394728988,"isDriving":true}}', '["0000000000000001"]', 0, 0);
CREATE TABLE track_points (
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
INSERT INTO track_points VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', 0, 67.250899320363743, 15.39, 4.0, 20.0, 1799394717940, 'EV6 S141D1 m100');
INSERT INTO track_points VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', 1, 67.251259048509255, 15.39, 4.0, 20.0, 1799394719940, 'EV6 S141D1 m140');
INSERT INTO track_points VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', 2, 67.251438912581946, 15.39, 4.0, 20.0, 1799394720940, 'EV6 S141D1 m160');
INSERT INTO track_points VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', 3, 67.251618776654709, 15.39, 4.0, 20.0, 1799394721940, 'EV6 S141D1 m180');
INSERT INTO track_points VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', 4, 67.251798640727458, 15.39, 4.0, 20.0, 1799394722940, 'EV6 S141D1 m200');
INSERT INTO track_points VALUES ('ad428097-a0ef-4249-bf38-2efcf31aee58', 0, 67.250899320363743, 15.39, 4.0, 20.0, 1799394723984, 'EV6 S141D1 m100');
INSERT INTO track_points VALUES ('ad428097-a0ef-4249-bf38-2efcf31aee58', 1, 67.251259048509255, 15.39, 4.0, 20.0, 1799394725984, 'EV6 S141D1 m140');
INSERT INTO track_points VALUES ('ad428097-a0ef-4249-bf38-2efcf31aee58', 2, 67.251438912581946, 15.39, 4.0, 20.0, 1799394726984, 'EV6 S141D1 m160');
INSERT INTO track_points VALUES ('ad428097-a0ef-4249-bf38-2efcf31aee58', 3, 67.251618776654709, 15.39, 4.0, 20.0, 1799394727984, 'EV6 S141D1 m180');
INSERT INTO track_points VALUES ('ad428097-a0ef-4249-bf38-2efcf31aee58', 4, 67.251798640727458, 15.39, 4.0, 20.0, 1799394728988, 'EV6 S141D1 m200');
CREATE TABLE track_legs (
    track_id TEXT NOT NULL,
    first_seq INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (track_id, first_seq)
  );
INSERT INTO track_legs VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', 0, '{"firstSeq":0,"isGap":false,"startedAt":1799394717940,"endedAt":1799394722940,"distanceM":99.99999999890058,"path":"eltg_C_rij\\gw@?"}');
CREATE TABLE track_ranges (
    track_id TEXT NOT NULL,
    first_seq INTEGER NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (track_id, first_seq)
  );
INSERT INTO track_ranges VALUES ('915dff7b-2211-48ae-8412-ac859e8e0000', 0, '{"stretchLabel":"EV6 S141D1","fromMetre":100,"toMetre":200,"startedAt":1799394717940,"endedAt":1799394722940,"firstSeq":0,"lastSeq":4,"isConnected":false}');
INSERT INTO track_ranges VALUES ('ad428097-a0ef-4249-bf38-2efcf31aee58', 0, '{"stretchLabel":"EV6 S141D1","fromMetre":100,"toMetre":200,"startedAt":1799394723984,"endedAt":1799394728988,"firstSeq":0,"lastSeq":4,"isConnected":false}');
CREATE TABLE objects (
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
INSERT INTO objects VALUES ('2a8b092a-bfdd-4ef3-ab36-45245b826ed4', 'culvert', 'Culvert 1', 67.25, 15.4, 5148824359893, NULL, ' culvert 1 stikkrenne', '', '{}');
CREATE INDEX objects_by_position ON objects (lat, lon, kind, search_text);
CREATE INDEX objects_by_quadkey ON objects (quadkey, lat, lon, kind);
CREATE INDEX objects_by_kind ON objects (kind);
CREATE TABLE work_orders (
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
INSERT INTO work_orders VALUES ('496e3fab-c0a9-48c9-86b0-3a52c00c46e2', 'Clear culverts', '', NULL, NULL, 'f1afd32e-c151-4261-b68b-bbd57cd50c9f', 'Truck 1', 1799394715456, 'Supervisor North', 1);
CREATE TABLE work_order_states (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    started_at INTEGER,
    completed_at INTEGER,
    completion_comment TEXT NOT NULL,
    completion_conflict_at INTEGER
  );
INSERT INTO work_order_states VALUES ('496e3fab-c0a9-48c9-86b0-3a52c00c46e2', 'completed', 1799394716906, 1799394716935, '', NULL);
CREATE TABLE work_order_reads (
    id TEXT PRIMARY KEY,
    read_event_at INTEGER NOT NULL
  );
CREATE TABLE work_order_items (
    work_order_id TEXT NOT NULL,
    object_id TEXT NOT NULL,
    PRIMARY KEY (work_order_id, object_id)
  ) WITHOUT ROWID;
INSERT INTO work_order_items VALUES ('496e3fab-c0a9-48c9-86b0-3a52c00c46e2', '2a8b092a-bfdd-4ef3-ab36-45245b826ed4');
CREATE VIEW done_entries AS
    SELECT id, work_order_id, object_id, created_at FROM registrations
    WHERE +type = 'work_performed'
      AND +work_order_id IS NOT NULL AND +object_id IS NOT NULL;
CREATE TABLE maintenance_routes (
    id TEXT PRIMARY KEY,
    project_id TEXT NOT NULL,
    name TEXT NOT NULL,
    activity TEXT NOT NULL,
    length_m INTEGER NOT NULL,
    layout TEXT NOT NULL
  );
