from itertools import pairwise

import pytest

from roads.routing.planner import RouteError, find_route
from roads.tests.factories import build_record, get_coordinate, publish_records

pytestmark = pytest.mark.django_db

# From the start to the end of the default 1,000 m record, in 1,600 m.
DETOUR_POINTS_M = [(0, 0), (300, 0), (300, 1000), (0, 1000)]


def build_detour():
    return [build_record("FV17 S1D1 m0-1", points_m) for points_m in pairwise(DETOUR_POINTS_M)]


def find_route_between(origin_m, destination_m):
    return find_route(get_coordinate(*origin_m), get_coordinate(*destination_m))


def test_route_starts_and_ends_at_the_projected_positions():
    publish_records(build_detour())

    route = find_route_between((100, 1020), (200, -20))

    expected_points_m = [(100, 1000), (300, 1000), (300, 0), (200, 0)]
    assert route.points == [
        pytest.approx(get_coordinate(*point), abs=1e-5) for point in expected_points_m
    ]


def test_route_to_the_origin_has_no_length():
    publish_records([build_record()])

    assert find_route_between((0, 500), (0, 500)).distance_m == 0


@pytest.mark.parametrize(
    "shortcut",
    [
        pytest.param(build_record("1841 PV1 S1D1 m0-1000"), id="private road"),
        pytest.param(build_record("1841 KV1 S1D1 m0-1000"), id="municipal street"),
        pytest.param(build_record(traffic_group="G"), id="footpath"),
        pytest.param(build_record(feltoversikt=["2"]), id="one-way road"),
    ],
)
def test_route_takes_a_longer_county_road_to_avoid(shortcut):
    publish_records([shortcut, *build_detour()])

    assert find_route_between((0, 0), (0, 1000)).distance_m == 1600


@pytest.mark.parametrize(
    ("origin_metre", "destination_metre", "distance_m"), [(200, 800, 600), (800, 200, 2000)]
)
def test_one_way_road_is_driven_only_in_its_direction(origin_metre, destination_metre, distance_m):
    publish_records([build_record(feltoversikt=["1"]), *build_detour()])

    assert find_route_between((0, origin_metre), (0, destination_metre)).distance_m == distance_m


def test_route_takes_the_faster_of_two_segments_between_the_same_nodes():
    ends = [
        build_record(points_m=[(0, -500), (0, 0)]),
        build_record(points_m=[(0, 1000), (0, 1500)]),
    ]
    publish_records([build_record(points_m=DETOUR_POINTS_M), build_record(), *ends])

    assert find_route_between((0, -500), (0, 1500)).distance_m == 2000


def test_route_crosses_a_county_border():
    publish_records([build_record("EV6 S1D1 m0-1000")])
    publish_records([build_record("EV6 S1D1 m1000-2000")], code=55, name="Troms")

    assert find_route_between((0, 0), (0, 2000)).distance_m == 2000


def test_route_uses_a_car_ferry():
    ferry = build_record("EV6 S1D1 m1000-30000", typeVeg="Bilferje")
    publish_records([build_record(), ferry, build_record("EV6 S1D1 m30000-31000")])

    assert find_route_between((0, 0), (0, 31000)).has_ferry


def test_disconnected_fragment_beside_the_destination_is_ignored():
    publish_records([build_record(), build_record("1841 PV1 S1D1 m0-50", [(40, 900), (40, 950)])])

    assert find_route_between((0, 0), (40, 900)).distance_m == 900


def test_route_follows_a_newly_published_version():
    publish_records(build_detour())
    find_route_between((0, 0), (0, 1000))

    publish_records(
        [*build_detour(), build_record("EV6 S1D1 m0-500"), build_record("EV6 S1D1 m500-1000")]
    )

    assert find_route_between((0, 0), (0, 1000)).distance_m == 1000


@pytest.mark.parametrize(
    ("origin_m", "destination_m", "code"),
    [
        ((0, 0), (0, 5500), "no_route"),
        ((2100, 0), (0, 500), "origin_off_network"),
        ((0, 0), (2100, 500), "destination_off_network"),
    ],
)
def test_impossible_route_names_its_cause(origin_m, destination_m, code):
    publish_records([build_record(), build_record("EV6 S1D1 m5000-6000")])

    with pytest.raises(RouteError) as raised:
        find_route_between(origin_m, destination_m)

    assert raised.value.code == code


def test_route_crosses_a_short_gap_in_a_main_road():
    publish_records([build_record("EV6 S1D1 m0-1000"), build_record("EV6 S1D1 m1014-2000")])

    assert find_route_between((0, 0), (0, 2000)).distance_m == pytest.approx(2000, abs=14)


@pytest.mark.parametrize(
    "record",
    [
        pytest.param(build_record("EV6 S1D1 m1016-2000"), id="over 15 m"),
        pytest.param(build_record("1841 KV1 S1D1 m1005-2000"), id="to a municipal street"),
        pytest.param(build_record("FV17 S1D1 m1005-2000", medium="U"), id="to a tunnel"),
    ],
)
def test_route_does_not_cross_a_gap(record):
    publish_records([build_record("EV6 S1D1 m0-1000"), record])

    with pytest.raises(RouteError, match="No drivable route"):
        find_route_between((0, 0), (0, 2000))


def test_route_without_road_data_is_off_the_network():
    with pytest.raises(RouteError, match="of the origin"):
        find_route_between((0, 0), (0, 1000))
