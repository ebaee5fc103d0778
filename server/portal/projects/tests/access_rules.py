from portal.tests.access.rules import READERS, SUPERVISOR, Rule

PROJECT_PATH = "/portal/projects/{project.pk}"
CATEGORY_PATH = "/portal/projects/categories/{category.pk}"
PROJECT_DATA = {"name": "Winter", "center_lat": 67, "center_lon": 15, "radius_m": 500}

RULES = [
    Rule("/portal/projects", READERS),
    Rule("/portal/projects/new", SUPERVISOR),
    Rule(PROJECT_PATH, READERS),
    Rule(f"{PROJECT_PATH}/edit", SUPERVISOR, "post", PROJECT_DATA),
    Rule(f"{PROJECT_PATH}/delete", SUPERVISOR, "post"),
    Rule("/portal/projects/categories", SUPERVISOR),
    Rule("/portal/projects/categories/new/damage", SUPERVISOR),
    Rule(CATEGORY_PATH, SUPERVISOR, "post", {"name_nb": "Gjerde", "name_en": "Fence"}),
    Rule(f"{CATEGORY_PATH}/up", SUPERVISOR, "post"),
    Rule(f"{CATEGORY_PATH}/down", SUPERVISOR, "post"),
    Rule(f"{CATEGORY_PATH}/delete", SUPERVISOR, "post"),
]
