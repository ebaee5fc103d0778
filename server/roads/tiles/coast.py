"""Land and water. A generalised coastline is moved seawards where it cuts off a road."""

from collections.abc import Sequence

import shapely
from shapely import LineString, Polygon
from shapely.geometry.base import BaseGeometry

from roads.tiles.canvas import MARGIN_DP, Canvas
from roads.tiles.mercator import TILE_SIZE_DP, Tile

MIN_CORRECTION_ZOOM = 12
MIN_VERGE_ZOOM = 10
MIN_SHORE_ZOOM = 7
SHORE_WIDTH_DP = 1
VERGE_WIDTH_M = 28
MIN_BAY_RADIUS_M = 45
MIN_HEADLAND_RADIUS_M = 20
CORRECTION_RANGE_M = VERGE_WIDTH_M + 2 * (MIN_BAY_RADIUS_M + MIN_HEADLAND_RADIUS_M)


def get_margin_dp(tile: Tile) -> float:
    """Returns the distance around `tile` within which roads and land affect its image."""
    return MARGIN_DP + CORRECTION_RANGE_M * tile.dp_per_metre


def extract_polygons(geometries: BaseGeometry | Sequence[BaseGeometry]) -> list[Polygon]:
    parts = shapely.get_parts(geometries)
    return [part for part in parts if isinstance(part, Polygon) and not part.is_empty]


def _build_water(tile: Tile, land: Sequence[Polygon], roads: Sequence[LineString]) -> list[Polygon]:
    margin_dp = get_margin_dp(tile)
    bounds = (-margin_dp, -margin_dp, TILE_SIZE_DP + margin_dp, TILE_SIZE_DP + margin_dp)
    bay_dp = MIN_BAY_RADIUS_M * tile.dp_per_metre
    headland_dp = MIN_HEADLAND_RADIUS_M * tile.dp_per_metre
    clearance_dp = bay_dp + VERGE_WIDTH_M * tile.dp_per_metre

    water = shapely.box(*bounds).difference(shapely.union_all(shapely.make_valid(land)))
    # Eroding and then dilating removes the pools that would remain between streets.
    open_water = water.buffer(-bay_dp)
    shapely.prepare(open_water)
    pieces = shapely.clip_by_rect(roads, *bounds)
    shore_roads = pieces[shapely.dwithin(open_water, pieces, clearance_dp)]
    shore = shapely.union_all(shapely.buffer(shore_roads, clearance_dp))
    dilated = open_water.difference(shore).buffer(bay_dp + headland_dp)
    return extract_polygons(dilated.buffer(-headland_dp))


def _draw_shore(canvas: Canvas, polygons: Sequence[Polygon]) -> None:
    """Call this before the fill, which then covers the borders between `polygons`."""
    canvas.draw_lines(shapely.boundary(polygons).tolist(), "shore", SHORE_WIDTH_DP)


def draw_background(
    tile: Tile, theme: str, land: Sequence[Polygon], ground_roads: Sequence[LineString]
) -> Canvas:
    if tile.zoom >= MIN_CORRECTION_ZOOM:
        canvas = Canvas(theme, "land")
        water = _build_water(tile, land, ground_roads)
        _draw_shore(canvas, water)
        canvas.fill_polygons(water, "water", hole_color="land")
        return canvas

    canvas = Canvas(theme, "water")
    if tile.zoom >= MIN_SHORE_ZOOM:
        _draw_shore(canvas, land)
    canvas.fill_polygons(land, "land", hole_color="water")
    if tile.zoom >= MIN_VERGE_ZOOM:
        canvas.draw_lines(ground_roads, "land", 3 * VERGE_WIDTH_M * tile.dp_per_metre)
    return canvas
