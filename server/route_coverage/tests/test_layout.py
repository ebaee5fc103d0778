import pytest
from django.core.exceptions import ValidationError

from roads.references.labels import format_range
from roads.references.locator import ReferenceLocator
from roads.tests.factories import build_record, get_coordinate, publish_records
from route_coverage.layout import MAX_RANGE_COUNT
from route_coverage.range_sources import find_ranges_between, list_track_ranges
from route_coverage.tests.factories import build_drive, create_route
from tracks.tests.factories import create_track

pytestmark = pytest.mark.usefixtures("network")

ROUNDABOUT = "EV6 S141D1 m0 KD1"


def format_ranges(ranges):
    return [format_range(part.stretch, part.from_metre, part.to_metre) for part in ranges]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("e6 s141 m100 - 900", ["EV6 S141D1 m100–900"]),
        ("EV6 S141D1 m900–100", ["EV6 S141D1 m900–100"]),
        ("EV6 S142D1", ["EV6 S142D1 m0–1000"]),
        (
            "\r\nEV6\tS141D1\tm0-500;\n\nEV6 S142D1 m0-20\r\n",
            ["EV6 S141D1 m0–500", "EV6 S142D1 m0–20"],
        ),
        ("EV6 S141D1 m0-500\nEV6 S141D1 m300-800", ["EV6 S141D1 m0–500", "EV6 S141D1 m500–800"]),
    ],
)
def test_typed_ranges_are_normalised(text, expected):
    assert [part.label for part in create_route(text).route_ranges] == expected


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("Main road", "Main road: Write a range such as"),
        ("EV6 S141D1 m500", "m500: Write a range such as"),
        ("KV1 S1D1 m0-100", "Start with the municipality number"),
        ("EV6 S9D1 m0-100", "This section is not in the road data"),
        ("EV6 S142D1 m0-1500", "This section runs from m0 to m1000"),
        ("EV6 S142D1\n" * (MAX_RANGE_COUNT + 1), "at most 1000 ranges"),
    ],
    ids=lambda text: text[:20],
)
def test_bad_range_names_its_cause(text, message):
    with pytest.raises(ValidationError, match=message):
        create_route(text)


def test_tunnels_are_stored_as_route_positions():
    assert create_route("EV6 S141D1 m5000-4000").tunnels == [{"start_m": 500, "end_m": 1000}]


def test_divided_road_is_two_way():
    carriageways = [
        build_record("EV8 S1D1 m0-500", [(east_m, 0), (east_m, 500)], feltoversikt=[lane])
        for east_m, lane in ((5000, "1"), (5010, "2"))
    ]
    publish_records(carriageways, code=55)

    assert [part.is_one_way for part in create_route("EV8 S1D1").route_ranges] == [False]


def test_two_points_give_the_road_between_them_in_driving_order():
    ranges = find_ranges_between(get_coordinate(0, 5300), get_coordinate(400, 0))

    assert format_ranges(ranges) == ["EV6 S142D1 m300–0", "EV6 S141D1 m5000–0", "RV80 S1D1 m0–400"]


def test_point_just_past_a_junction_adds_no_stub():
    ranges = find_ranges_between(get_coordinate(0, 300), get_coordinate(20, 0))

    assert format_ranges(ranges) == ["EV6 S141D1 m300–0"]


def test_point_off_the_network_is_refused():
    with pytest.raises(ValidationError, match="No road connects"):
        find_ranges_between(get_coordinate(0, 300), get_coordinate(9000, 9000))


def test_return_trip_gives_each_road_once_and_one_side_of_the_roundabout():
    points = [
        *build_drive(500, 0, "01:00:00"),
        *build_drive(0, 30, "01:00:51", stretch=ROUNDABOUT),
        *build_drive(0, 400, "01:00:55", stretch="RV80 S1D1"),
        *build_drive(390, 0, "01:01:36", stretch="RV80 S1D1"),
        *build_drive(40, 90, "01:02:16", stretch=ROUNDABOUT),
        *build_drive(0, 520, "01:02:22"),
    ]

    ranges = list_track_ranges(create_track(points=points), ReferenceLocator())

    assert format_ranges(ranges) == ["EV6 S141D1 m500–0", f"{ROUNDABOUT} m0–30", "RV80 S1D1 m0–400"]
