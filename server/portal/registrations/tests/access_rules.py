from portal.tests.access.rules import READERS, Rule
from registrations.tests.factories import PhotoFactory

RULES = [
    Rule("/portal/registrations", READERS),
    *(Rule(f"/portal/registrations/export.{name}", READERS) for name in ("xlsx", "csv", "geojson")),
    Rule("/portal/registrations/{registration.pk}", READERS),
    Rule("/portal/photos", READERS),
    Rule("/portal/photos/{photo.pk}/image", READERS),
    Rule("/portal/photos/{photo.pk}/thumbnail", READERS),
]


def create_records(records):
    records.project_photo = PhotoFactory(created_by=records.field_worker, project=records.project)
