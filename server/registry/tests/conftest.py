import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.models import Role
from accounts.tests.factories import UserFactory
from registry.imports.jobs import start_file_import
from roads.tests.factories import publish_records
from roads.tests.nvdb_records import build_record


@pytest.fixture
def supervisor(db):
    return UserFactory(role=Role.SUPERVISOR)


@pytest.fixture
def road_network(db):
    """Metre N of the E6 lies at `get_coordinate(0, N)`."""
    publish_records(
        [
            build_record("EV6 S141D1 m0-1000"),
            build_record("EV6 S141D1 m500 KD1 m0-100", [(0, 500), (100, 500)]),
            build_record("1804 KV100 S1D1 m0-100", [(500, 0), (500, 100)]),
        ]
    )


@pytest.fixture
def run_job(supervisor, django_capture_on_commit_callbacks):
    """Calls a function of `registry.imports.jobs`, and returns its job after Celery has run it."""

    def call_and_commit(queue_job, **arguments):
        with django_capture_on_commit_callbacks(execute=True):
            job = queue_job(**{"actor": supervisor} | arguments)
        job.refresh_from_db()
        return job

    return call_and_commit


@pytest.fixture
def import_file(run_job):
    def upload_content(content, **options):
        file = SimpleUploadedFile(
            "objects", content.encode() if isinstance(content, str) else content
        )
        return run_job(start_file_import, file=file, **{"is_dry_run": False} | options)

    return upload_content
