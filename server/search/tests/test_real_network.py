"""Checks the mirror, search and routes on real data for four counties, mirrored once."""

import csv
import json

import pytest
from factory.django import mute_signals

from accounts.tests.factories import UserFactory
from roads.geometry import Coordinate, get_distance_m
from roads.mirror.services import mirror_county
from roads.models import RoadDataVersion, Segment, TravelDirection
from roads.nvdb.normaliser import normalise_record
from roads.references.labels import format_range
from roads.references.locator import ReferenceLocator
from roads.routing.planner import RouteError, find_route
from roads.signals import version_imported
from roads.tests.reference_data import NVDB_DIRECTORY, REFERENCE_DATA_MARKS, serve_reference_nvdb

pytestmark = REFERENCE_DATA_MARKS

BODO = Coordinate(67.2829, 14.3790)
FAUSKE = Coordinate(67.2595, 15.3933)
NARVIK = Coordinate(68.4385, 17.4273)
HARSTAD = Coordinate(68.7983, 16.5416)


@pytest.fixture(scope="module", autouse=True)
def mirrored_counties(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock():
        with serve_reference_nvdb(failure_interval=7), mute_signals(version_imported):
            areas = [mirror_county(county_code).area for county_code in (18, 46, 50, 55)]
        yield
        for area in areas:
            area.delete()


def is_station_found(api_client, station):
    results = api_client.get("/search", {"q": station["expected_label"]}).json()["results"]
    expected_coordinate = Coordinate(float(station["lat"]), float(station["lon"]))
    return any(
        get_distance_m(expected_coordinate, Coordinate(result["lat"], result["lon"])) <= 10
        for result in results[:1]
    )


def is_driven_directly(segment, fractions):
    try:
        route = find_route(*map(segment.line.interpolate_coordinate, fractions))
    except RouteError:
        return False
    return [leg.segment for leg in route.legs] == [segment]


def test_nordland_has_every_matchable_segment():
    assert RoadDataVersion.objects.get(area=18).segment_count == 125_890


def test_nordland_pages_fit_the_download_budget():
    assert RoadDataVersion.objects.get(area=18).page_size_bytes <= 6_800_000


def test_labels_equal_those_in_a_recorded_response():
    records = json.loads((NVDB_DIRECTORY / "recorded/segments_page.json").read_bytes())["objekter"]
    # The response was recorded in another SRID, which has no bearing on the labels.
    geometry = {"wkt": "LINESTRING (67 15, 68 15)", "srid": 4326}

    labels = {
        record["vegsystemreferanse"]["kortform"]: format_range(
            segment.stretch, segment.from_metre, segment.to_metre
        )
        for record in records
        if (values := normalise_record(record | {"geometri": geometry}))
        and (segment := Segment(**values)).is_matchable
    }

    assert len(labels) > 100
    assert list(labels.values()) == [f"5501 {label}".replace("-", "–") for label in labels]


def test_search_finds_99_percent_of_main_road_stations_within_10_m(api_client):
    api_client.force_authenticate(UserFactory())
    rows = csv.DictReader((NVDB_DIRECTORY / "stations.csv").read_text().splitlines())
    stations = [row for row in rows if row["expected_label"][0] in "ERF"]

    found_count = sum(is_station_found(api_client, station) for station in stations)

    assert found_count / len(stations) >= 0.99


@pytest.mark.parametrize("county_code", [46, 55])
def test_route_passes_through_the_longest_tunnel(county_code):
    tunnel = Segment.objects.filter(
        version__area=county_code, is_tunnel=True, is_routable=True
    ).latest("length_m")

    route = find_route(
        *map(tunnel.line.interpolate_coordinate, (0, 1)[:: tunnel.travel_direction or 1])
    )

    assert route.distance_m == pytest.approx(tunnel.length_m, abs=1)


@pytest.mark.parametrize("county_code", [46, 55])
def test_each_tunnel_segment_lies_in_a_tunnel_interval(county_code):
    tunnels = Segment.objects.filter_matchable().filter(version__area=county_code, is_tunnel=True)
    locator = ReferenceLocator()

    assert {
        any(
            start <= tunnel.from_metre < end
            for start, end in locator.get_tunnel_intervals(tunnel.stretch)
        )
        for tunnel in tunnels
    } == {True}


@pytest.mark.parametrize("county_code", [46, 55])
@pytest.mark.parametrize(("fractions", "is_permitted"), [((0.2, 0.8), True), ((0.8, 0.2), False)])
def test_one_way_segments_are_driven_only_in_their_direction(county_code, fractions, is_permitted):
    segments = Segment.objects.filter(version__area=county_code, is_routable=True, length_m__gt=5)

    assert {
        is_driven_directly(segment, fractions[:: segment.travel_direction])
        for segment in segments.exclude(travel_direction=TravelDirection.BOTH)
    } == {is_permitted}


def test_route_from_bodo_to_fauske_follows_rv80():
    route = find_route(BODO, FAUSKE)

    distance_on_rv80_m = sum(leg.distance_m for leg in route.legs if leg.segment.road_number == 80)
    assert distance_on_rv80_m > 0.9 * route.distance_m > 45_000


def test_route_from_fauske_to_narvik_takes_the_ferry():
    assert find_route(FAUSKE, NARVIK).has_ferry


def test_route_from_narvik_to_harstad_crosses_into_troms():
    route = find_route(NARVIK, HARSTAD)

    assert {leg.segment.municipality // 100 for leg in route.legs} == {18, 55}
