import gzip
import json

import polyline
import pytest
import shapely

from accounts.tests.factories import UserFactory
from roads.models import Municipality, RoadDataVersion
from roads.tests.factories import build_record, get_coordinate, publish_records

SEGMENTS_URL = "/roaddata/areas/18/segments"

pytestmark = pytest.mark.usefixtures("user")


def request_route(api_client, origin, destination):
    names = ["fromLat", "fromLon", "toLat", "toLon"]
    return api_client.get("/route", dict(zip(names, [*origin, *destination], strict=True)))


def test_area_size_is_the_gzipped_pages_plus_the_tiles(api_client):
    publish_records([build_record()])
    RoadDataVersion.objects.update(tile_size_bytes=5000)

    [area] = api_client.get("/roaddata/areas").json()

    page = api_client.get(SEGMENTS_URL, headers={"Accept-Encoding": "gzip"})
    assert area["sizeBytes"] == len(page.content) + 5000


def test_area_lists_the_municipalities_of_its_roads(api_client):
    Municipality.objects.bulk_create([Municipality(1841, "Fauske"), Municipality(5501, "Tromsø")])
    publish_records([build_record()])

    [area] = api_client.get("/roaddata/areas").json()

    assert area["municipalities"] == [{"number": 1841, "name": "Fauske"}]


@pytest.mark.parametrize(("point_m", "is_covered"), [((-100, 20_000), True), ((30_000, 0), False)])
def test_coverage_follows_the_roads_and_not_the_bounding_box(api_client, point_m, is_covered):
    corner = (0, 30_000)
    publish_records(
        [build_record(points_m=[(0, 0), corner]), build_record(points_m=[corner, (30_000, 30_000)])]
    )

    [ring] = api_client.get("/roaddata/areas").json()[0]["coverage"]

    polygon = shapely.Polygon(polyline.decode(ring, 6))
    assert polygon.contains(shapely.Point(get_coordinate(*point_m))) == is_covered


def test_page_holds_each_field_of_a_segment(api_client):
    coordinates = [(67, 15), (67.001, 15)]
    label = "EV10 S14D2 m2460 KD1 m0.25-7.5"
    publish_records(
        [
            build_record(
                label, coordinates=coordinates, name="Åsveien", medium="U", referanse="5-1-1"
            )
        ]
    )

    assert api_client.get(SEGMENTS_URL).json()["segments"] == [
        {
            "id": "5-1-1",
            "roadCategory": "E",
            "roadNumber": 10,
            "section": 14,
            "subsection": 2,
            "part": {"type": "KD", "number": 1, "anchorMetre": 2460},
            "fromMetre": 0.25,
            "toMetre": 7.5,
            "municipality": 1841,
            "roadName": "Åsveien",
            "trafficGroup": "K",
            "isTunnel": True,
            "geometry": polyline.encode(coordinates, 6),
        }
    ]


def test_pages_hold_each_matchable_segment_once(api_client, monkeypatch):
    monkeypatch.setattr("roads.mirror.pages.PAGE_SIZE", 2)
    publish_records(
        [*(build_record(referanse=name) for name in "abc"), build_record(typeVeg="Bilferje")]
    )

    pages = [api_client.get(SEGMENTS_URL, {"page": number}).json() for number in (1, 2)]

    assert [page["pageCount"] for page in pages] == [2, 2]
    assert [segment["id"] for page in pages for segment in page["segments"]] == ["a", "b", "c"]


def test_page_is_gzipped_for_a_client_that_accepts_it(api_client):
    publish_records([build_record()])

    response = api_client.get(SEGMENTS_URL, headers={"Accept-Encoding": "gzip, br"})

    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content))["page"] == 1


def test_download_in_progress_keeps_its_version(api_client):
    previous = publish_records([build_record(name="Gamleveien")])
    publish_records([build_record(name="Nyveien")])

    page = api_client.get(SEGMENTS_URL, {"version": previous.content_hash}).json()

    assert page["segments"][0]["roadName"] == "Gamleveien"


@pytest.mark.parametrize(
    ("url", "status_code", "code"),
    [
        (f"{SEGMENTS_URL}?version=0123456789abcdef", 410, "version_gone"),
        (f"{SEGMENTS_URL}?page=2", 404, "not_found"),
        (f"{SEGMENTS_URL}?page={10**30}", 404, "not_found"),
        (f"{SEGMENTS_URL}?page=0", 400, "validation_error"),
        (f"{SEGMENTS_URL}?version=%00", 400, "validation_error"),
        ("/roaddata/areas/99999999/segments", 404, "not_found"),
        ("/route?fromLat=nan&fromLon=15&toLat=67&toLon=15", 400, "validation_error"),
        ("/route?fromLat=90&fromLon=180&toLat=67&toLon=15", 404, "origin_off_network"),
    ],
)
def test_invalid_request_is_refused_with_a_code(api_client, url, status_code, code):
    publish_records([build_record()])

    response = api_client.get(url)

    assert (response.status_code, response.json()["code"]) == (status_code, code)


def test_route_has_distance_duration_and_line(api_client):
    publish_records([build_record()])
    origin, destination = get_coordinate(0, 100), get_coordinate(0, 850)

    assert request_route(api_client, origin, destination).json() == {
        "distanceM": 750,
        "durationS": 36,
        "hasFerry": False,
        "geometry": polyline.encode([origin, destination], 6),
    }


@pytest.mark.parametrize("url", ["/roaddata/areas", SEGMENTS_URL, "/route"])
def test_road_data_needs_a_licence(api_client, url):
    api_client.force_authenticate(UserFactory(licence=None))

    assert api_client.get(url).status_code == 403
