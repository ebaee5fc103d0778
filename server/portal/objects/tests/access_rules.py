from portal.tests.access.records import PRIVATE_TEXT
from portal.tests.access.rules import READERS, SUPERVISOR, Rule
from registry.causes import RejectionCause
from registry.models import ImportJob, ImportStatus

OBJECT_PATH = "/portal/objects/{registry_object.pk}"
IMPORT_PATH = "/portal/objects/imports/{import_job.pk}"
OBJECT_DATA = {"name": "Culvert", "kind": "culvert", "lat": 67, "lon": 15}

RULES = [
    Rule("/portal/objects", READERS),
    Rule("/portal/objects/export.csv", READERS),
    Rule("/portal/objects/new", SUPERVISOR, "post", OBJECT_DATA),
    Rule(OBJECT_PATH, READERS),
    Rule(f"{OBJECT_PATH}/edit", SUPERVISOR, "post", OBJECT_DATA),
    Rule(f"{OBJECT_PATH}/delete", SUPERVISOR, "post"),
    Rule("/portal/objects/imports/file", SUPERVISOR),
    Rule("/portal/objects/imports/nvdb", SUPERVISOR),
    Rule(IMPORT_PATH, SUPERVISOR),
    Rule(f"{IMPORT_PATH}/progress", SUPERVISOR),
    Rule(f"{IMPORT_PATH}/confirm", SUPERVISOR, "post"),
    Rule(f"{IMPORT_PATH}/rejected.xlsx", SUPERVISOR),
]


def create_records(records):
    records.import_job = ImportJob.objects.create(
        organisation=records.organisation, file_name=PRIVATE_TEXT, status=ImportStatus.PREVIEWED
    )
    records.import_job.rejected_rows.create(
        row_index=0, row_number=2, cause=RejectionCause.UNKNOWN_ROAD, value=PRIVATE_TEXT
    )
