import pytest

from roads.geometry import decode_vertices, list_coordinates
from roads.models import TravelDirection
from roads.nvdb.client import NvdbError
from roads.nvdb.normaliser import normalise_record
from roads.tests.factories import build_record

LINES_WITH_AND_WITHOUT_HEIGHTS = [
    "LINESTRING Z (67 15 3.2,67.001 15 -999999)",
    "LINESTRING(67 15, 67.001 15)",
]


def get_coordinates(values):
    return list_coordinates(decode_vertices(values["geometry"]))


@pytest.mark.parametrize("wkt", LINES_WITH_AND_WITHOUT_HEIGHTS)
def test_reads_latitude_first(wkt):
    values = normalise_record(build_record(geometri={"wkt": wkt, "srid": 4326}))

    assert get_coordinates(values) == [(67, 15), (67.001, 15)]


@pytest.mark.parametrize("wkt", LINES_WITH_AND_WITHOUT_HEIGHTS)
def test_measures_the_length_in_two_dimensions(wkt):
    values = normalise_record(build_record(geometri={"wkt": wkt, "srid": 4326, "lengde": 999999}))

    assert values["length_m"] == pytest.approx(111.2, abs=0.1)


def test_mot_reverses_geometry_nodes_and_one_way_direction():
    record = build_record(coordinates=[(67, 15), (68, 15)], direction="MOT", feltoversikt=["1"])

    values = normalise_record(record)

    assert get_coordinates(values) == [(68, 15), (67, 15)]
    assert (values["start_node"], values["end_node"]) == (record["sluttnode"], record["startnode"])
    assert values["travel_direction"] == TravelDirection.AGAINST


def test_part_direction_overrides_section_direction():
    record = build_record(
        "EV6 S1D1 m50 SD1 m0-20", coordinates=[(67, 15), (68, 15)], direction="MOT"
    )

    assert get_coordinates(normalise_record(record))[0] == (68, 15)


def test_junction_part_takes_precedence_over_side_facility():
    record = build_record("EV10 S14D1 m2460 KD2 m0-7")
    record["vegsystemreferanse"]["sideanlegg"] = {"sideanleggsdel": 1, "meter": 30}

    values = normalise_record(record)

    assert (values["part_type"], values["part_number"]) == ("KD", 2)
    assert (values["anchor_metre"], values["from_metre"], values["to_metre"]) == (2460, 0, 7)


@pytest.mark.parametrize(
    ("lane_codes", "expected"),
    [
        (["1", "3K", "1H2"], TravelDirection.ALONG),
        (["2", "2V1", "10"], TravelDirection.AGAINST),
        (["1", "2"], TravelDirection.BOTH),
        ([], TravelDirection.BOTH),
    ],
)
def test_lane_numbers_give_travel_direction(lane_codes, expected):
    assert normalise_record(build_record(feltoversikt=lane_codes))["travel_direction"] == expected


@pytest.mark.parametrize(
    ("medium", "is_tunnel", "is_bridge"),
    [
        ("U", True, False),
        ("W", True, False),
        ("J", True, False),
        ("L", False, True),
        (None, False, False),
    ],
)
def test_medium_marks_tunnels_and_bridges(medium, is_tunnel, is_bridge):
    values = normalise_record(build_record(medium=medium))

    assert (values["is_tunnel"], values["is_bridge"]) == (is_tunnel, is_bridge)


@pytest.mark.parametrize(
    "overrides", [{"detaljnivå": "Kjørebane"}, {"detaljnivå": "Kjørefelt"}, {"phase": "A"}]
)
def test_skips_carriageways_lanes_and_roads_under_construction(overrides):
    assert normalise_record(build_record(**overrides)) is None


@pytest.mark.parametrize(
    ("overrides", "is_matchable", "is_routable"),
    [
        ({}, True, True),
        ({"traffic_group": "G"}, True, False),
        ({"typeVeg": "Bilferje"}, False, True),
        ({"typeVeg": "Passasjerferje"}, False, False),
        ({"type": "KONNEKTERING", "vegsystemreferanse": {}}, False, True),
        ({"typeVeg": "Fortau", "vegsystemreferanse": {}}, False, False),
        ({"vegsystemreferanse": {"vegsystem": {"vegkategori": "P", "fase": "V"}}}, False, True),
    ],
)
def test_classifies_segment(overrides, is_matchable, is_routable):
    values = normalise_record(build_record(**overrides))

    assert (values["is_matchable"], values["is_routable"]) == (is_matchable, is_routable)


@pytest.mark.parametrize(("deviation_m", "vertex_count"), [(0.2, 2), (0.3, 3)])
def test_simplifies_to_a_quarter_metre(deviation_m, vertex_count):
    values = normalise_record(build_record(points_m=[(0, 0), (deviation_m, 50), (0, 100)]))

    assert len(get_coordinates(values)) == vertex_count


@pytest.mark.parametrize(
    "geometry",
    [
        {"wkt": "LINESTRING (652000 7730000, 652010 7730000)", "srid": 5973},
        {"wkt": "POINT (67 15)", "srid": 4326},
        {"wkt": "LINESTRING (67", "srid": 4326},
        {},
    ],
)
def test_malformed_geometry_raises_with_the_segment_id(geometry):
    with pytest.raises(NvdbError, match="Segment 7-1-1 is malformed"):
        normalise_record(build_record(referanse="7-1-1", geometri=geometry))
