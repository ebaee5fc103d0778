from collections.abc import Iterator, Sequence
from functools import cache

from shapely import LineString

from roads.tiles.canvas import Canvas
from roads.tiles.coast import draw_background, get_margin_dp
from roads.tiles.encoding import encode_png
from roads.tiles.labels.label import draw_label
from roads.tiles.labels.placement import get_block_corner, place_labels
from roads.tiles.mercator import Tile
from roads.tiles.models import Level
from roads.tiles.source import MapSource, Road, find_roads, load_basemap_index
from roads.tiles.style import RoadClass, RoadStyle, get_colors, get_road_style


def _group_by_style(roads: Sequence[Road]) -> Iterator[tuple[RoadStyle, list[LineString]]]:
    for road_class in RoadClass.values:
        if lines := [road.line for road in roads if road.road_class == road_class]:
            yield get_road_style(road_class), lines


def _get_casing_width_dp(zoom: int, level: int) -> float:
    if zoom < 15:
        return 0.5 if zoom < 10 else 0.67
    return 1.7 if level == Level.BRIDGE else 0.85


def _draw_fills(
    canvas: Canvas, lines: list[LineString], style: RoadStyle, level: int, zoom: int
) -> None:
    width_dp = style.get_width_dp(zoom)
    uncased_color = style.get_uncased_color(canvas.theme)
    if style.casing_color is None:
        canvas.draw_dashes(lines, uncased_color, width_dp)
    elif level == Level.TUNNEL:
        canvas.draw_dashes(lines, uncased_color, min(width_dp, 1 + width_dp / 3))
    else:
        color = style.color if zoom >= style.min_casing_zoom else uncased_color
        canvas.draw_lines(lines, color, width_dp)


def _draw_level(canvas: Canvas, roads: Sequence[Road], level: int, zoom: int) -> None:
    """Draws all casings before the fills, so that roads on one level join at junctions."""
    groups = list(_group_by_style([road for road in roads if road.level == level]))
    for style, lines in groups:
        if style.casing_color and zoom >= style.min_casing_zoom and level != Level.TUNNEL:
            width_dp = style.get_width_dp(zoom) + 2 * _get_casing_width_dp(zoom, level)
            canvas.draw_lines(lines, style.casing_color, width_dp)
    for style, lines in groups:
        _draw_fills(canvas, lines, style, level, zoom)


@cache
def _render_blank_png(theme: str, color: str) -> bytes:
    return encode_png(Canvas(theme, color).get_image(), theme)


def render_tile_png(source: MapSource, tile: Tile, theme: str) -> bytes:
    margin_dp = get_margin_dp(tile)
    roads = find_roads(source, tile, margin_dp)
    land = load_basemap_index(source).find_land(tile, margin_dp)
    corner = get_block_corner(tile)
    origin = tile.origin_dp - corner.origin_dp
    labels = [label for label in place_labels(source, corner) if label.is_on_tile(origin)]
    if not (roads or land or labels):
        return _render_blank_png(theme, "water" if source.has_basemap else "land")

    if source.has_basemap:
        ground_roads = [road.line for road in roads if road.level == Level.GROUND]
        canvas = draw_background(tile, theme, land, ground_roads)
    else:
        canvas = Canvas(theme, "land")
    for level in Level.values:
        _draw_level(canvas, roads, level, tile.zoom)
    image = canvas.get_image()
    for label in labels:
        draw_label(image, label, origin, get_colors(theme))
    return encode_png(image, theme)
