import pytest

from registry.tests.import_support import build_workbook, get_counts, list_objects
from roads.tests.nvdb_records import get_coordinate

REPORT_HEADER = (
    "Objekt Id;Filteringshjelp;Vegkategori;Fase;vegnummer;S;Strekningsnummer;D;Delstrekningsnummer;"
    "M;Frameter;-;Tilmeter;KD/SD;Delnummer;M ;Frameter ;- ;Tilmeter ;Assosierte Kommentar;Type"
)
# 60° north on the central meridian, which is 9° east in zone 32 and 15° east in zone 33.
EAST, NORTH = "500000", "6651411,19"


def build_report(*rows, sheet_name="83 - Kum"):
    table = [["Driftskontrakter"], *(row.split(";") for row in (REPORT_HEADER, *rows))]
    return build_workbook({"Objektoversikt": [[sheet_name]], sheet_name: table})


def assert_position(expected):
    assert list_objects("lat", "lon") == [pytest.approx(tuple(expected), abs=1e-6)]


@pytest.mark.parametrize(
    ("header", "cells", "expected"),
    [
        ("Øst;Nord", f"{EAST};{NORTH}", (60, 15)),
        ("UTM33 nord;UTM33 øst", "6\xa0651\xa0411,19;500 000", (60, 15)),
        ("utm33_e;utm33_n", f"{EAST};{NORTH}", (60, 15)),
        ("X-koordinat;Y-koordinat", f"{NORTH};{EAST}", (60, 15)),
        ("x;y", "15;60", (60, 15)),
        ("x;y", "5,00000E+05;6,65141119E+06", (60, 15)),
        ("Easting (UTM 32);Northing (UTM 32)", f"{EAST};{NORTH}", (60, 9)),
        ("Koordinater i UTM sone 32\nØst;Nord", f"{EAST};{NORTH}", (60, 9)),
        ("Øst;Nord;UTM-sone", f"{EAST};{NORTH};32V", (60, 9)),
        ("Ø;Øst;Nord", f"600;{EAST};{NORTH}", (60, 15)),
        ("lat;lon;Vegreferanse", "60;15;FV17 S1D1 m5", (60, 15)),
    ],
)
def test_coordinates_place_the_object(import_file, header, cells, expected):
    import_file(f"{header}\n{cells}", default_kind="culvert")

    assert_position(expected)


@pytest.mark.parametrize(
    ("header", "cells", "expected_label", "expected_offset_m"),
    [
        ("Vegreferanse", "e6 s141d1 m250", "EV6 S141D1 m250", (0, 250)),
        ("Road reference", "EV6 S141D1 m100-300", "EV6 S141D1 m100–300", (0, 200)),
        ("lat;lon;vegref", ";;EV6 S141D1 m250", "EV6 S141D1 m250", (0, 250)),
        ("Veg;Strekning;Meter", "E6;141;250", "EV6 S141D1 m250", (0, 250)),
        ("Kommune;Vegreferanse", "1804;KV100 S1D1 m50", "1804 KV100 S1D1 m50", (500, 50)),
        ("Kommune;Vegreferanse", "1804 Bodø;KV100 S1D1 m50", "1804 KV100 S1D1 m50", (500, 50)),
    ],
)
def test_reference_alone_places_the_object(
    import_file, road_network, header, cells, expected_label, expected_offset_m
):
    import_file(f"{header}\n{cells}", default_kind="culvert")

    assert list_objects("road_ref") == [expected_label]
    assert_position(get_coordinate(*expected_offset_m))


def test_each_rejected_row_has_its_number_and_cause(import_file, road_network):
    rows_by_cause = {
        "missing_position": "kum;A",
        "invalid_coordinates": "kum;B;67",
        "outside_norway": "kum;C;15;67",
        "invalid_reference": "kum;D;;;ved brua",
        "missing_municipality": "kum;E;;;KV100 S1D1 m50",
        "unknown_road": "kum;F;;;EV39 S1D1 m5",
        "metre_out_of_range": "kum;G;;;EV6 S141D1 m1200",
        "missing_kind": ";H;67;15",
        "value_too_long": f"kum;{'I' * 201};67;15",
        "attributes_too_long": f"kum;J;67;15;;{'a' * 10_000}",
        "too_many_cells": "kum;K;67;15;;first;second",
    }
    lines = ["Title", "", "kind;name;lat;lon;reference;note", "kum;Valid;67;15"]

    job = import_file("\n".join([*lines, *rows_by_cause.values()]))

    rejections = list(job.rejected_rows.values_list("row_number", "cause"))
    assert rejections == list(enumerate(rows_by_cause, start=5))
    assert list_objects("name") == ["Valid"]


@pytest.mark.parametrize("cells", ["nan;nan", "inf;15", "0;0", "500000;1e99"])
@pytest.mark.parametrize("header", ["lat;lon", "east;north"])
def test_impossible_coordinates_are_rejected(import_file, header, cells):
    job = import_file(f"{header}\n{cells}", default_kind="culvert")

    assert job.count_rejections() == {"outside_norway": 1}


@pytest.mark.parametrize("cells", [f"1,01235E+11;{EAST};{NORTH}", f"1;{EAST};6,65E+06"])
def test_number_that_excel_has_rounded_is_rejected(import_file, cells):
    job = import_file(f"id;east;north\n{cells}", default_kind="culvert")

    assert job.count_rejections() == {"rounded_number": 1}


def test_unknown_zone_is_rejected(import_file):
    job = import_file(f"kind;east;north;zone\nkum;{EAST};{NORTH};23")

    assert job.count_rejections() == {"unsupported_zone": 1}


def test_report_sheet_names_the_kind_and_its_type_column_is_an_attribute(import_file, road_network):
    import_file(build_report("7;1;E;V;6;S;141;D;1;M;250;;;;;;;;;99;Hjelpesluk"))

    assert list_objects("kind", "name", "attributes") == [
        ("manhole", "Kum 7", {"Type": "Hjelpesluk"})
    ]


def test_report_sheet_of_an_unknown_type_gives_a_free_text_kind(import_file, road_network):
    import_file(build_report("7;1;E;V;6;S;141;D;1;M;250", sheet_name="20 - Kantstolper_Refleks"))

    assert list_objects("kind") == ["Kantstolper/Refleks"]


def test_report_row_on_a_junction_part_is_placed_on_that_part(import_file, road_network):
    import_file(build_report("7;1;E;V;6;S;141;D;1;M;500;;;KD;1;M;20;-;60"))

    assert_position(get_coordinate(40, 500))


def test_repeated_id_takes_the_first_row_that_can_be_placed(import_file, road_network):
    rows = ["7;0;E;V;39;S;1;D;1;M;5", "7;1;E;V;6;S;141;D;1;M;250", "7;0;E;V;6;S;141;D;1;M;900"]

    job = import_file(build_report(*rows))

    assert list_objects("road_ref") == ["EV6 S141D1 m250"]
    assert list(job.rejected_rows.values_list("sheet", "row_number", "cause")) == [
        ("83 - Kum", 3, "unknown_road"),
        ("83 - Kum", 5, "repeated_object"),
    ]


def test_sheet_without_a_header_is_reported_as_skipped(import_file):
    assert import_file(build_report()).skipped_sheets == ["Objektoversikt"]


def test_equal_ids_of_different_kinds_are_different_objects(import_file):
    job = import_file("id,kind,lat,lon\n1,kum,67,15\n1,bru,67,15")

    assert get_counts(job) == {"created": 2}


def test_rows_without_an_id_repeat_only_when_their_attributes_are_equal(import_file):
    job = import_file("kind,lat,lon,side\nkum,67,15,left\nkum,67,15,right\nkum,67,15,left")

    assert get_counts(job) == {"created": 2, "rejected": 1}
