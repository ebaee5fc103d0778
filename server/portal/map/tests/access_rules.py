from portal.tests.access.records import PRIVATE_TEXT
from portal.tests.access.rules import READERS, Rule

RULES = [
    Rule("/portal/map?period=all", READERS),
    Rule("/portal/map?project={project.pk}&person={field_worker.pk}", READERS),
    Rule("/portal/map/panel?period=all", READERS),
    Rule("/portal/map/features?period=all&bbox=0,50,40,80&zoom=5", READERS),
    Rule("/portal/map/features?period=all&bbox=0,50,40,80&zoom=16", READERS),
    Rule(f"/portal/map/search?lat=67&lon=15&text={PRIVATE_TEXT[:6]}", READERS),
    Rule("/portal/map/segments?lat=67&lon=15&radius=30", READERS),
    Rule("/portal/map/selection/registration/{registration.pk}", READERS),
    Rule("/portal/map/selection/track/{track.pk}", READERS),
    Rule("/portal/map/selection/object/{registry_object.pk}", READERS),
    Rule("/portal/map/selection/project/{project.pk}", READERS),
]
