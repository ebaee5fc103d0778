from portal.tests.access.rules import READERS, SUPERVISOR, Rule

RULES = [
    Rule("/portal/tracks", READERS),
    *(Rule(f"/portal/tracks/export.{name}", READERS) for name in ("xlsx", "csv", "geojson", "gpx")),
    Rule("/portal/tracks/{track.pk}", READERS),
    Rule("/portal/tracks/{track.pk}/point?elapsed=0", READERS),
    Rule("/portal/tracks/{track.pk}/export.gpx", READERS),
    Rule(
        "/portal/tracks/{track.pk}/project",
        SUPERVISOR,
        method="post",
        data={"project": "{project.pk}"},
    ),
]
