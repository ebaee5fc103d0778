"""The API and the portal's shell. Each portal section has an access_rules module of its own."""

from accounts.tests.factories import PASSWORD, UserFactory
from portal.tests.access.records import PRIVATE_TEXT
from portal.tests.access.rules import APP_READERS, FIELD_WORKER, PUBLIC, SIGNED_IN, Rule
from registrations.tests.factories import build_photo_payload
from roads.mirror.services import publish_network
from roads.models import RoadArea
from roads.tests.nvdb_records import build_record, get_coordinate
from sync.tests.factories import build_item, build_project_payload, build_registration_payload
from tracks.tests.factories import build_batch_payload

SIGN_IN_EMAIL = "sign-in@example.com"
ROUTE_QUERY = "fromLat={}&fromLon={}&toLat={}&toLon={}".format(
    *get_coordinate(0, 100), *get_coordinate(0, 900)
)
PULL_PATHS = [
    "/projects",
    "/categories",
    "/registrations",
    "/photos",
    "/tracks",
    "/workorders",
    "/objects",
]


def build_outbox_rule(entity, record_name, payload):
    item = build_item(entity, payload, entity_id=f"{{{record_name}.pk}}", op="update")
    return Rule("/sync/outbox", FIELD_WORKER, "post", item, is_record_in_data=True)


RULES = [
    Rule("/", PUBLIC),
    Rule("/health", PUBLIC),
    Rule("/tiles/light/5/17/7.png", PUBLIC),
    Rule("/portal/", SIGNED_IN),
    Rule("/portal/language", PUBLIC, "post", {"language": "nb"}),
    Rule("/auth/login", PUBLIC, "post", {"email": SIGN_IN_EMAIL, "password": PASSWORD}),
    Rule("/auth/logout", SIGNED_IN, "post"),
    Rule("/licence/check", SIGNED_IN, "post"),
    *(Rule(path, APP_READERS) for path in PULL_PATHS),
    Rule("/photos/{photo.pk}/image", APP_READERS),
    Rule("/photos/{photo.pk}/thumbnail", APP_READERS),
    Rule("/tracks/{track.pk}", APP_READERS),
    Rule("/roaddata/areas", APP_READERS),
    Rule("/roaddata/areas/18/segments?page=1", APP_READERS),
    Rule("/roaddata/areas/18/tiles?page=1", APP_READERS),
    Rule(f"/route?{ROUTE_QUERY}", APP_READERS),
    Rule(f"/search?q={PRIVATE_TEXT.lower()}", APP_READERS),
    build_outbox_rule("project", "project", build_project_payload()),
    build_outbox_rule("registration", "registration", build_registration_payload()),
    build_outbox_rule("photo", "photo", {"registrationId": None, "projectId": None}),
    build_outbox_rule("track", "track", {"projectId": None}),
    build_outbox_rule(
        "workOrder", "work_order", {"transition": "start", "occurredAt": "2027-01-05T09:30:00Z"}
    ),
    Rule(
        "/photos",
        FIELD_WORKER,
        "post",
        lambda records: build_photo_payload(registrationId=str(records.registration.pk)),
        is_record_in_data=True,
        api_format="multipart",
    ),
    Rule(
        "/tracks",
        FIELD_WORKER,
        "post",
        build_batch_payload(projectId="{project.pk}"),
        is_record_in_data=True,
    ),
]


def create_records(records):
    UserFactory(email=SIGN_IN_EMAIL)
    area = RoadArea.objects.create(code=18, name="Nordland")
    publish_network(area, [build_record("EV6 S141D1 m0-1000")])
