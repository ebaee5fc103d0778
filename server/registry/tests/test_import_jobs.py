import json
from datetime import timedelta
from unittest.mock import patch

import psycopg
import pytest
from django.core.exceptions import PermissionDenied, ValidationError
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import CommandError, call_command
from django.db import connection
from django.http import Http404
from django.utils import timezone

from accounts.models import Role
from accounts.tests.factories import UserFactory
from common.live import Topic
from registry.imports.jobs import confirm_import, start_file_import
from registry.imports.runner import get_lock_key
from registry.models import ImportJob, RegistryObject, StagedRow
from registry.tasks import resume_imports
from registry.tests.factories import RegistryObjectFactory
from registry.tests.import_support import build_workbook, get_counts, list_objects

CONTENT = "id,kind,name,lat,lon\n1,kum,First,67,15\n,kum,Second,67.1,15\n3,kum,Unplaced,,\n"


@pytest.fixture
def queued_job(supervisor):
    """A job whose Celery message was lost."""
    file = SimpleUploadedFile("objects.csv", CONTENT.encode())
    return start_file_import(actor=supervisor, file=file, is_dry_run=False)


@pytest.fixture
def run_command(supervisor, tmp_path, capsys):
    def import_content(content, *options, organisation=supervisor.organisation.name):
        path = tmp_path / "objects.csv"
        path.write_text(content)
        call_command("import_objects", path, "--organisation", organisation, *options)
        return capsys.readouterr().out.splitlines()

    return import_content


def test_importing_twice_changes_nothing(import_file):
    import_file(CONTENT)
    expected_rows = list_objects("pk", "updated_at")

    job = import_file(CONTENT)

    assert get_counts(job) == {"unchanged": 2, "rejected": 1}
    assert list_objects("pk", "updated_at") == expected_rows


@pytest.mark.django_db(transaction=True)
def test_phone_pulls_only_the_object_that_an_import_updated(api_client, supervisor, import_file):
    api_client.force_authenticate(supervisor)
    import_file(CONTENT)
    expected_id = str(RegistryObject.objects.get(name="First").pk)
    cursor = api_client.get("/objects").json()["cursor"]

    import_file(CONTENT.replace("First", "Renamed"))

    items = api_client.get("/objects", {"since": cursor}).json()["items"]
    assert [(item["id"], item["name"]) for item in items] == [(expected_id, "Renamed")]


def test_import_is_announced_to_open_apps(supervisor, import_file, published_changes):
    import_file(CONTENT)

    assert published_changes == [(supervisor.organisation_id, Topic.OBJECTS)]


def test_import_does_not_match_objects_of_another_organisation(import_file):
    import_file(CONTENT, actor=UserFactory(role=Role.SUPERVISOR))

    assert import_file(CONTENT).created_count == 2


def test_imported_object_is_searchable(import_file):
    import_file(CONTENT)

    assert RegistryObject.objects.filter_by_text("manhole sec").get().name == "Second"


def test_preview_counts_without_writing(import_file):
    job = import_file(CONTENT, is_dry_run=True)

    assert (job.status, get_counts(job)) == ("previewed", {"created": 2, "rejected": 1})
    assert list_objects("name") == []


def test_confirming_twice_applies_the_preview_once(import_file, run_job):
    preview = import_file(CONTENT, is_dry_run=True)

    run_job(confirm_import, job_id=preview.pk)
    job = run_job(confirm_import, job_id=preview.pk)

    assert (job.status, get_counts(job)) == ("succeeded", get_counts(preview))
    assert list_objects("name") == ["First", "Second"]


def test_another_organisation_cannot_confirm_a_preview(import_file):
    preview = import_file(CONTENT, is_dry_run=True)

    with pytest.raises(Http404):
        confirm_import(actor=UserFactory(role=Role.SUPERVISOR), job_id=preview.pk)


def test_field_worker_cannot_import(import_file):
    with pytest.raises(PermissionDenied):
        import_file(CONTENT, actor=UserFactory())


def test_progress_is_stored_before_the_merge(import_file):
    progress = []

    def record_progress(job):
        progress.extend(ImportJob.objects.values_list("status", "row_count", "progress_percent"))

    with patch("registry.imports.runner.merge_staged_rows", record_progress):
        import_file(CONTENT)

    assert progress == [("running", 3, 80)]


def test_oversized_upload_is_refused_at_once(import_file, monkeypatch):
    monkeypatch.setattr("registry.imports.limits.MAX_FILE_BYTES", 10)

    with pytest.raises(ValidationError, match="at most 50 MB"):
        import_file(CONTENT)


@pytest.mark.parametrize(("limit", "expected_failure"), [(3, ""), (2, "too_many_rows")])
@pytest.mark.parametrize(
    "content",
    [CONTENT, build_workbook({"Ark1": [line.split(",") for line in CONTENT.splitlines()]})],
    ids=["csv", "xlsx"],
)
def test_row_limit_counts_data_rows(import_file, monkeypatch, content, limit, expected_failure):
    monkeypatch.setattr("registry.imports.limits.MAX_ROW_COUNT", limit)

    assert import_file(content).failure == expected_failure


def test_import_over_the_object_limit_writes_nothing(supervisor, import_file, monkeypatch):
    monkeypatch.setattr("registry.imports.staging.OBJECTS_PER_ORGANISATION", 2)
    RegistryObjectFactory(organisation=supervisor.organisation, name="Existing")

    job = import_file(CONTENT)

    assert (job.failure, list_objects("name")) == ("too_many_objects", ["Existing"])


def test_job_with_a_lost_message_is_resumed(queued_job):
    resume_imports()

    assert list_objects("name") == ["First", "Second"]


def test_finished_job_leaves_no_upload_or_staged_rows(queued_job):
    resume_imports()

    assert not default_storage.exists(queued_job.file.name)
    assert not StagedRow.objects.exists()


def test_job_of_a_dead_worker_fails(queued_job):
    ImportJob.objects.update(status="running")

    resume_imports()

    assert ImportJob.objects.get().failure == "interrupted"


def test_job_of_a_live_worker_keeps_running(queued_job):
    ImportJob.objects.update(status="running")

    with psycopg.connect(**connection.get_connection_params()) as worker_connection:
        worker_connection.execute("SELECT pg_advisory_lock(%s)", [get_lock_key(queued_job.pk)])
        resume_imports()

    assert ImportJob.objects.get().status == "running"


def test_unconfirmed_preview_expires_with_its_rows(import_file):
    import_file(CONTENT, is_dry_run=True)
    ImportJob.objects.update(finished_at=timezone.now() - timedelta(days=2))

    resume_imports()

    assert (ImportJob.objects.count(), StagedRow.objects.count()) == (0, 0)


@pytest.mark.parametrize(("options", "expected_count"), [([], 2), (["--dry-run"], 0)])
def test_command_ends_with_the_counts_as_json(run_command, options, expected_count):
    lines = run_command(CONTENT, *options)

    assert json.loads(lines[-1]) == {
        "createdCount": 2,
        "updatedCount": 0,
        "unchangedCount": 0,
        "rejectedCount": 1,
    }
    assert RegistryObject.objects.count() == expected_count


def test_command_groups_rejected_rows_by_cause(run_command):
    lines = run_command(CONTENT)

    assert lines[:-1] == [
        "Coordinates or a road reference are required. (missing_position: 1)",
        "  row 4",
    ]


def test_command_fails_with_the_cause(run_command):
    with pytest.raises(CommandError, match="No header row has a position"):
        run_command("name\nFirst")


def test_command_names_an_unknown_organisation(run_command):
    with pytest.raises(CommandError, match="No organisation is named 'Unknown'"):
        run_command(CONTENT, organisation="Unknown")
