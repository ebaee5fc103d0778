import base64
from io import BytesIO

import pytest
from django.core.cache import cache
from PIL import Image

from roads.mirror.services import publish_network
from roads.models import RoadArea
from roads.tests.factories import build_record
from roads.tiles.cache import get_tile_png
from roads.tiles.mercator import Tile
from roads.tiles.source import build_published_source
from roads.tiles.tests.factories import build_land_feature, get_tile, list_color_names, publish_map

TILE = get_tile((0, 100), 14)
TILE_URL = f"/tiles/light/{TILE.zoom}/{TILE.x}/{TILE.y}.png"
OVERVIEW_URL = "/roaddata/areas/18/tiles?page=1"


def mirror_county():
    publish_network(RoadArea.objects.create(code=18, name="Nordland"), [build_record()])


def test_tile_is_a_512_px_png_without_a_token(client):
    response = client.get(TILE_URL, headers={"Accept": "image/png"})

    assert response["Content-Type"] == "image/png"
    assert Image.open(BytesIO(response.content)).size == (512, 512)


@pytest.mark.parametrize("path", ["sepia/6/34/15", "light/2/0/0", "light/99/0/0", "light/6/64/0"])
def test_tile_outside_the_scheme_is_not_found(client, path):
    assert client.get(f"/tiles/{path}.png").status_code == 404


def test_cached_tile_needs_no_query(client, django_assert_num_queries):
    expected = client.get(TILE_URL).content

    with django_assert_num_queries(0):
        assert client.get(TILE_URL).content == expected


def test_unchanged_tile_is_not_sent_again(client):
    etag = client.get(TILE_URL)["ETag"]

    assert client.get(TILE_URL, headers={"If-None-Match": etag}).status_code == 304


def test_new_data_version_replaces_a_cached_tile(client):
    previous = client.get(TILE_URL)
    publish_map([build_record()])
    cache.clear()

    response = client.get(TILE_URL, headers={"If-None-Match": previous["ETag"]})

    assert "mainRoad" in list_color_names(Image.open(BytesIO(response.content)).convert("RGB"))


def test_tile_cache_stays_within_its_size_limit(settings, monkeypatch):
    settings.TILE_CACHE_MAX_BYTES = 1_000_000
    monkeypatch.setattr("roads.tiles.cache.render_tile_png", lambda *_: bytes(100_000))

    for x in range(35):
        get_tile_png(build_published_source(), Tile(14, x, 0), "light")

    assert 0 < len(list(settings.TILE_CACHE_DIRECTORY.rglob("*.val"))) <= 10


@pytest.fixture
def exhausted_rate_limit(client, monkeypatch):
    monkeypatch.setattr("roads.tiles.throttling.MAX_REQUESTS_PER_WINDOW", 1)
    monkeypatch.setattr("roads.tiles.throttling.time", lambda: 45)
    client.get(TILE_URL)


@pytest.mark.usefixtures("exhausted_rate_limit")
def test_request_over_the_rate_limit_is_refused_until_the_next_minute(client):
    response = client.get(TILE_URL)

    assert (response.status_code, response["Retry-After"]) == (429, "15")


@pytest.mark.usefixtures("exhausted_rate_limit")
def test_rate_limit_is_reset_each_minute(client, monkeypatch):
    monkeypatch.setattr("roads.tiles.throttling.time", lambda: 60)

    assert client.get(TILE_URL).status_code == 200


@pytest.mark.usefixtures("exhausted_rate_limit")
def test_rate_limit_is_per_address(client):
    assert client.get(TILE_URL, REMOTE_ADDR="192.0.2.1").status_code == 200


def test_overview_needs_a_token(api_client):
    assert api_client.get(OVERVIEW_URL).status_code == 401


@pytest.mark.usefixtures("user")
def test_overview_covers_zoom_4_to_10_in_both_themes(api_client):
    mirror_county()

    entries = api_client.get(OVERVIEW_URL).json()["tiles"]

    stored = {(item["theme"], Tile(item["zoom"], item["x"], item["y"])) for item in entries}
    zooms = range(4, 11)
    assert stored >= {
        (theme, get_tile((0, 0), zoom)) for theme in ("light", "dark") for zoom in zooms
    }


@pytest.mark.usefixtures("user")
def test_overview_tile_equals_the_served_tile_after_a_basemap_load(api_client, load_features):
    mirror_county()
    load_features(build_land_feature((-500, -500), (500, 1500)))

    entry = api_client.get(OVERVIEW_URL).json()["tiles"][-1]

    response = api_client.get("/tiles/{theme}/{zoom}/{x}/{y}.png".format(**entry))
    assert base64.b64decode(entry["png"]) == response.content


@pytest.mark.usefixtures("user")
def test_area_size_counts_the_overview(api_client):
    mirror_county()

    [area] = api_client.get("/roaddata/areas").json()

    body = api_client.get(OVERVIEW_URL, headers={"Accept-Encoding": "gzip"}).content
    assert len(body) == area["tileSizeBytes"] < area["sizeBytes"]


@pytest.mark.usefixtures("user")
def test_overview_shows_a_neighbour_that_is_mirrored_later(api_client):
    mirror_county()
    neighbour = RoadArea.objects.create(code=55, name="Troms")
    publish_network(neighbour, [build_record("EV10 S1D1 m0-900", [(0, 0), (900, 0)])])

    entry = api_client.get(OVERVIEW_URL).json()["tiles"][-1]

    response = api_client.get("/tiles/{theme}/{zoom}/{x}/{y}.png".format(**entry))
    assert base64.b64decode(entry["png"]) == response.content
