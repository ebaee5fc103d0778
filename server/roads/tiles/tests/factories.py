"""Positions are (east, north) in metres from the origin of the test network."""

from io import BytesIO

import numpy as np
import shapely
from PIL import Image

from roads.models import RoadDataVersion
from roads.tests.factories import get_coordinate, publish_records
from roads.tiles.generalisation import generalise_version
from roads.tiles.mercator import PIXELS_PER_DP, Tile, project_points
from roads.tiles.rendering import render_tile_png
from roads.tiles.source import build_published_source
from roads.tiles.style import get_colors


def publish_map(records, code=18):
    """Publishes `records` without drawing the overview tiles."""
    publish_records(records, code=code, allow_shrink=True)
    generalise_version(RoadDataVersion.objects.filter_active().get(area=code))


def get_lon_lat(east_m, north_m):
    return get_coordinate(east_m, north_m)[::-1]


def build_land_feature(south_west_m, north_east_m, name="Fauske - Fuossko", number="1841"):
    polygon = shapely.box(*get_lon_lat(*south_west_m), *get_lon_lat(*north_east_m))
    return {
        "type": "Feature",
        "properties": {"kommunenummer": number, "kommunenavn": name},
        "geometry": polygon.__geo_interface__,
    }


def get_world_point(position_m):
    return project_points(np.array([get_lon_lat(*position_m)]))[0]


def get_tile(position_m, zoom):
    x, y = (get_world_point(position_m) * 2**zoom).astype(int).tolist()
    return Tile(zoom, x, y)


def render_image(tile, theme="light"):
    png = render_tile_png(build_published_source(), tile, theme)
    return Image.open(BytesIO(png)).convert("RGB")


def get_color_names(pixel, theme="light"):
    return {name for name, color in get_colors(theme).items() if color == pixel}


def list_color_names(image):
    return {name for _, pixel in image.getcolors() for name in get_color_names(pixel)}


def read_pixels(positions_m, zoom, theme="light"):
    images = {}
    pixels = []
    for position_m in positions_m:
        tile = get_tile(position_m, zoom)
        if tile not in images:
            images[tile] = render_image(tile, theme)
        x, y = tile.convert_to_dp(get_world_point(position_m)) * PIXELS_PER_DP
        pixels.append(images[tile].getpixel((int(x), int(y))))
    return pixels


def read_color_names(position_m, zoom, theme="light"):
    return get_color_names(read_pixels([position_m], zoom, theme)[0], theme)
