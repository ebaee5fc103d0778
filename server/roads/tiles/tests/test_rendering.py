from itertools import groupby

import numpy as np
import pytest

from roads.tests.factories import build_record
from roads.tiles.static_map import render_static_map
from roads.tiles.style import MAX_ZOOM, MIN_ZOOM, THEMES, get_colors
from roads.tiles.tests.factories import (
    build_land_feature,
    get_color_names,
    get_lon_lat,
    get_tile,
    list_color_names,
    publish_map,
    read_color_names,
    read_pixels,
    render_image,
)

LAND_WEST_OF_ROAD = build_land_feature((-9000, -9000), (-500, 9000))


@pytest.mark.parametrize("theme", THEMES)
def test_map_without_basemap_is_land_only(theme):
    image = render_image(get_tile((0, 0), 10), theme)

    assert image.getcolors() == [(512 * 512, get_colors(theme)["land"])]


@pytest.mark.parametrize("theme", THEMES)
@pytest.mark.parametrize(
    ("road", "expected"),
    [("EV6", "mainRoad"), ("FV17", "countyRoad"), ("1841 KV1010", "localRoad")],
)
def test_road_has_the_colour_of_its_category(theme, road, expected):
    publish_map([build_record(f"{road} S1D1 m0-1000")])

    assert expected in read_color_names((0, 100), 16, theme)


def test_private_road_is_omitted_at_overview_zoom():
    publish_map([build_record("1841 PV9 S1D1 m0-1000")])

    assert len(render_image(get_tile((0, 100), 10)).getcolors()) == 1


@pytest.mark.parametrize(
    "attributes", [{"medium": "U"}, {"typeVeg": "Bilferje"}, {"traffic_group": "G"}]
)
def test_tunnel_ferry_and_path_are_dashed(attributes):
    publish_map([build_record(**attributes), build_record("EV6 S141D1 m1000-2000")])

    pixels = read_pixels([(0, north_m) for north_m in range(100)], 17)

    runs = [is_gap for is_gap, _ in groupby("land" in get_color_names(item) for item in pixels)]
    assert runs.count(True) >= 5


def test_bridge_is_drawn_over_a_larger_road():
    bridge = build_record("1841 KV1 S1D1 m0-200", [(-100, 100), (100, 100)], medium="L")
    publish_map([build_record(), bridge])

    assert "localRoad" in read_color_names((0, 100), 17)


@pytest.mark.parametrize("theme", THEMES)
@pytest.mark.parametrize("zoom", [9, 14])
def test_area_outside_the_land_polygons_is_water(load_features, theme, zoom):
    load_features(LAND_WEST_OF_ROAD)

    pixels = read_pixels([(-1000, 5000), (0, 5000)], zoom, theme)

    assert pixels == [get_colors(theme)["land"], get_colors(theme)["water"]]


@pytest.mark.parametrize(("medium", "expected"), [(None, "land"), ("L", "water"), ("U", "water")])
def test_coast_moves_only_for_a_road_on_the_ground(load_features, medium, expected):
    load_features(LAND_WEST_OF_ROAD)
    publish_map([build_record(medium=medium)])

    assert read_color_names((18, 100), 16) == {expected}


def test_main_road_is_drawn_at_every_zoom(load_features):
    load_features(LAND_WEST_OF_ROAD)
    publish_map([build_record(points_m=[(0, -300_000), (0, 300_000)], name="Follaveien")])

    images = [render_image(get_tile((0, 0), zoom)) for zoom in range(MIN_ZOOM, MAX_ZOOM + 1)]

    assert all(list_color_names(image) & {"mainRoad", "mainRoadCasing"} for image in images)


def test_replaced_version_is_not_drawn():
    publish_map([build_record()])
    publish_map([build_record(points_m=[(500, 0), (500, 1000)])])

    assert read_color_names((0, 100), 16) == {"land"}


@pytest.mark.parametrize("north_m", [100, 700])
def test_static_map_projects_a_coordinate_onto_its_road(north_m):
    publish_map([build_record()])
    bounds = (*get_lon_lat(0, 100), *get_lon_lat(0, north_m))

    static_map = render_static_map(bounds=bounds, width_px=900, height_px=600)

    [position] = static_map.convert_to_pixels(np.array([get_lon_lat(0, 100)])).tolist()
    pixel = static_map.image.getpixel(position)
    assert static_map.image.size == (900, 600)
    assert get_color_names(pixel) == {"mainRoad"}
