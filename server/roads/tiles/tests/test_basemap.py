import json

import pytest
from django.core.management import CommandError, call_command

from roads.models import Municipality
from roads.tiles.models import LandArea
from roads.tiles.source import build_published_source, load_basemap_index
from roads.tiles.tests.factories import build_land_feature

FEATURE = build_land_feature((0, 0), (1000, 1000))
UTM_RING = [[500_000, 7_460_000], [501_000, 7_460_000], [501_000, 7_461_000], [500_000, 7_460_000]]


def build_collection(geometry):
    return json.dumps({"features": [FEATURE | {"geometry": geometry}]})


def test_municipality_keeps_all_official_names_for_search(load_features):
    load_features(FEATURE, FEATURE)

    assert Municipality.objects.get(number=1841).name == "Fauske - Fuossko"


def test_map_shows_the_first_official_name(load_features):
    load_features(FEATURE)

    assert load_basemap_index(build_published_source()).names == ["Fauske"]


def test_feature_without_properties_is_unnamed_land(load_features):
    load_features(FEATURE | {"properties": None})

    assert LandArea.objects.get().municipality is None


def test_second_load_replaces_the_first(load_features):
    load_features(FEATURE)

    load_features(build_land_feature((0, 0), (500, 500), "Bodø", "1804"))

    assert LandArea.objects.get().municipality.name == "Bodø"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_file_encoding_does_not_change_the_names(tmp_path, encoding):
    path = tmp_path / "basemap.geojson"
    feature = build_land_feature((0, 0), (500, 500), "Bodø", 1804)
    path.write_text(json.dumps({"features": [feature]}, ensure_ascii=False), encoding)

    call_command("load_basemap", path)

    assert Municipality.objects.get().name == "Bodø"


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("<gml/>", "not a GeoJSON collection"),
        ("[]", "not a GeoJSON collection"),
        ("{}", "no GeoJSON member 'features'"),
        ('{"features": []}', "has no features"),
        (build_collection({"type": "Point", "coordinates": [15, 67]}), "a feature is a Point"),
        (build_collection({"type": "Polygon", "coordinates": [UTM_RING]}), "EPSG:4326"),
    ],
)
def test_invalid_file_names_the_cause_and_keeps_the_basemap(
    load_features, tmp_path, content, expected
):
    load_features(FEATURE)
    path = tmp_path / "invalid.geojson"
    path.write_text(content)

    with pytest.raises(CommandError, match=expected):
        call_command("load_basemap", path)

    assert LandArea.objects.count() == 1


def test_missing_file_is_reported(tmp_path):
    with pytest.raises(CommandError, match="cannot be read"):
        call_command("load_basemap", tmp_path / "missing.geojson")
