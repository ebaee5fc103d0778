from portal.tests.access.rules import READERS, Rule

RULES = [
    Rule("/portal/registrations", READERS),
    *(Rule(f"/portal/registrations/export.{name}", READERS) for name in ("xlsx", "csv", "geojson")),
    Rule("/portal/registrations/{registration.pk}", READERS),
    Rule("/portal/photos/{photo.pk}/image", READERS),
    Rule("/portal/photos/{photo.pk}/thumbnail", READERS),
]
