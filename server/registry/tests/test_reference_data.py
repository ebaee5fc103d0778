"""Imports real NVDB objects and a real contract's object report."""

import json

from django.core.management import call_command
from factory.django import mute_signals

from registry.models import RegistryObject
from roads.geometry import Coordinate, get_distance_m
from roads.mirror.services import mirror_county
from roads.signals import version_imported
from roads.tests.reference_data import NVDB_DIRECTORY, REFERENCE_DATA_MARKS, serve_reference_nvdb

pytestmark = REFERENCE_DATA_MARKS


def import_county(supervisor, capsys):
    call_command("import_nvdb_objects", county=46, organisation=supervisor.organisation.name)
    return json.loads(capsys.readouterr().out.splitlines()[-1])


def get_culvert_positions():
    culverts = RegistryObject.objects.filter(kind="culvert")
    return {culvert.pk: Coordinate(culvert.lat, culvert.lon) for culvert in culverts}


def test_all_nvdb_objects_import_once_despite_failed_requests(supervisor, capsys):
    with serve_reference_nvdb(failure_interval=7):
        first_counts = import_county(supervisor, capsys)
        second_counts = import_county(supervisor, capsys)

    assert (first_counts["createdCount"], second_counts["unchangedCount"]) == (808, 808)


def test_contract_report_places_rv13_rows_and_reports_the_rest(supervisor, import_file, capsys):
    with serve_reference_nvdb(), mute_signals(version_imported):
        mirror_county(46)
        import_county(supervisor, capsys)
    nvdb_positions = get_culvert_positions()

    job = import_file((NVDB_DIRECTORY / "contract_objects.xlsx").read_bytes())

    assert RegistryObject.objects.filter(road_ref__startswith="RV13 ").count() == 4527
    assert job.created_count == 4527 - 808
    assert job.count_rejections() == {
        "unknown_road": 32_647,
        "repeated_object": 98,
        "metre_out_of_range": 4,
    }
    positions = get_culvert_positions()
    assert max(get_distance_m(positions[pk], nvdb_positions[pk]) for pk in nvdb_positions) < 1
