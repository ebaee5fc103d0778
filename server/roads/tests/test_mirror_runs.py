from contextlib import closing

import pytest
from django.core.management import CommandError, call_command
from django.db import connections

from roads.mirror.errors import MirrorAlreadyRunningError, SnapshotRejectedError
from roads.mirror.run_state import LOCK_NAMESPACE, list_mirror_states, lock_county
from roads.mirror.services import mirror_county
from roads.models import MirrorErrorCode, MirrorStatus, RoadArea, RoadDataVersion
from roads.nvdb.client import NvdbError
from roads.tasks import schedule_mirrors
from roads.tests.factories import build_record, publish_records

pytestmark = pytest.mark.django_db


def test_successful_run_is_recorded(nvdb):
    nvdb.add_page([build_record(), build_record()])

    mirror_county(18)

    area = list_mirror_states().get(name="Nordland")
    assert (area.mirror_status, area.mirror_record_count) == (MirrorStatus.SUCCEEDED, 2)


def test_failure_after_the_first_page_keeps_the_previous_version(nvdb):
    previous = publish_records([build_record()])
    nvdb.add_page([build_record(name="Nyveien")], "1:1")
    nvdb.add_response(status=500)

    with pytest.raises(NvdbError):
        mirror_county(18)

    assert RoadDataVersion.objects.get() == previous


def test_failed_run_is_recorded_with_its_cause(nvdb):
    nvdb.add_response(status=500)

    with pytest.raises(NvdbError):
        mirror_county(18)

    area = list_mirror_states().get(mirror_status=MirrorStatus.FAILED)
    assert area.mirror_error_code == MirrorErrorCode.SOURCE_FAILED


def test_oversized_county_is_refused_before_any_page_is_read(nvdb):
    nvdb.segment_count = 1_000_001

    with pytest.raises(SnapshotRejectedError, match="limit of 1,000,000 segments"):
        mirror_county(18)


def test_county_that_another_process_mirrors_is_refused(nvdb):
    with closing(connections.create_connection("default")) as other_connection:
        other_connection.set_autocommit(False)
        other_connection.cursor().execute("SELECT pg_advisory_xact_lock(%s, 18)", [LOCK_NAMESPACE])

        with pytest.raises(MirrorAlreadyRunningError):
            mirror_county(18)
        other_connection.rollback()


def test_run_whose_process_died_shows_as_interrupted():
    RoadArea.objects.create(code=18, name="Nordland", mirror_status=MirrorStatus.RUNNING)

    assert list_mirror_states().get().mirror_error_code == MirrorErrorCode.INTERRUPTED


def test_run_that_holds_its_lock_shows_as_running():
    RoadArea.objects.create(code=18, name="Nordland", mirror_status=MirrorStatus.RUNNING)

    with lock_county(18):
        assert list_mirror_states().get().mirror_status == MirrorStatus.RUNNING


def test_schedule_refreshes_only_counties_mirrored_before(nvdb):
    publish_records([build_record()])
    nvdb.add_page([build_record(), build_record()])

    schedule_mirrors()

    assert list(RoadDataVersion.objects.filter_active().values_list("area", "segment_count")) == [
        (18, 2)
    ]


def test_command_prints_progress(nvdb, capsys, monkeypatch):
    monkeypatch.setattr("roads.mirror.services.PROGRESS_INTERVAL", 2)
    nvdb.add_page([build_record(), build_record()])

    call_command("mirror_road_data", "18")

    assert "County 18: 2 records read" in capsys.readouterr().out


def test_command_continues_after_a_failed_county(nvdb):
    nvdb.add_page([build_record()])

    with pytest.raises(CommandError, match="99"):
        call_command("mirror_road_data", "99", "18")

    assert RoadDataVersion.objects.filter_active().get().area_id == 18


def test_command_lists_the_valid_codes_for_an_unknown_county(nvdb, capsys):
    with pytest.raises(CommandError):
        call_command("mirror_road_data", "99")

    assert "valid codes are [18, 55]" in capsys.readouterr().err
