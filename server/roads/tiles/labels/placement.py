"""Labels are placed once per block of tiles, so every tile draws its part of the same layout."""

import math
from functools import lru_cache

import shapely
from django.db.models import Q

from roads.tiles.labels.candidates import (
    iterate_municipality_labels,
    iterate_shields,
    iterate_street_labels,
)
from roads.tiles.labels.label import Label
from roads.tiles.labels.layout import LabelLayout
from roads.tiles.mercator import TILE_SIZE_DP, Tile
from roads.tiles.paths import MeasuredPath
from roads.tiles.source import MapSource, Road, filter_lines, load_basemap_index, load_roads
from roads.tiles.style import RoadClass

BLOCK_TILE_COUNT = 4
BLOCK_SIZE_DP = BLOCK_TILE_COUNT * TILE_SIZE_DP
MUNICIPALITY_ZOOMS = range(5, 14)
MUNICIPALITY_SPACING_DP = 44
MIN_STREET_NAME_ZOOM = 14
MIN_STREET_LENGTH_DP = 40
MIN_SHIELD_ZOOMS: dict[str, int] = {RoadClass.MAIN: 6, RoadClass.COUNTY: 9}
# County roads with four digits are local roads that are not signposted by number.
MIN_LONG_NUMBER_ZOOM = 12
STREET_REPEAT_DISTANCE_DP = 300


def get_block_corner(tile: Tile) -> Tile:
    return Tile(tile.zoom, tile.x - tile.x % BLOCK_TILE_COUNT, tile.y - tile.y % BLOCK_TILE_COUNT)


def _add_municipality_names(layout: LabelLayout, source: MapSource, corner: Tile) -> None:
    centers: list[list[float]] = []
    basemap = load_basemap_index(source)
    for name, center in zip(basemap.names, corner.convert_to_dp(basemap.name_points), strict=True):
        if center.min() < 0 or center.max() >= BLOCK_SIZE_DP:
            continue
        if all(math.dist(center, other) >= MUNICIPALITY_SPACING_DP for other in centers):
            centers.append(center.tolist())
            layout.add_candidates(iterate_municipality_labels(name, center, corner.zoom), math.inf)


def _build_label_condition(corner: Tile) -> Q:
    shield_classes = [name for name, zoom in MIN_SHIELD_ZOOMS.items() if zoom <= corner.zoom]
    has_number = ~Q(shield="") & Q(road_class__in=shield_classes)
    has_name = ~Q(name="") & Q(length__gte=MIN_STREET_LENGTH_DP / corner.world_size_dp)
    return has_number | has_name if corner.zoom >= MIN_STREET_NAME_ZOOM else has_number


def _find_paths(source: MapSource, corner: Tile) -> list[tuple[Road, MeasuredPath]]:
    """Returns the pieces of road in the block, the most important and longest first."""
    block_lines = filter_lines(source, corner, 0, BLOCK_SIZE_DP)
    roads = load_roads(block_lines.filter(_build_label_condition(corner)), corner)
    lines = shapely.clip_by_rect([road.line for road in roads], 0, 0, BLOCK_SIZE_DP, BLOCK_SIZE_DP)
    paths = [
        (roads[index], MeasuredPath(shapely.get_coordinates(piece)))
        for piece, index in zip(*shapely.get_parts(lines, return_index=True), strict=True)
    ]
    ranks = {road_class: rank for rank, road_class in enumerate(RoadClass.values)}
    return sorted(paths, key=lambda item: (-ranks[item[0].road_class], -item[1].length))


def has_shield(road: Road, zoom: int) -> bool:
    if not road.shield:
        return False
    is_long_number = road.road_class == RoadClass.COUNTY and len(road.shield) > 3
    return zoom >= (MIN_LONG_NUMBER_ZOOM if is_long_number else MIN_SHIELD_ZOOMS[road.road_class])


@lru_cache(maxsize=256)
def place_labels(source: MapSource, corner: Tile) -> list[Label]:
    """Returns the labels of the block whose north-west tile is `corner`, in dp from it."""
    zoom = corner.zoom
    layout = LabelLayout(BLOCK_SIZE_DP)
    if zoom in MUNICIPALITY_ZOOMS:
        _add_municipality_names(layout, source, corner)
    paths = _find_paths(source, corner)
    shield_distance_dp = 28 * zoom
    for road, path in paths:
        # At a low zoom, most of a road's many short pieces need no candidates.
        is_labelled = layout.is_path_labelled(path, road.shield, shield_distance_dp)
        if has_shield(road, zoom) and not is_labelled:
            shields = iterate_shields(road.shield, road.road_class, path)
            layout.add_candidates(shields, shield_distance_dp)
    for road, path in paths:
        if road.name and zoom >= MIN_STREET_NAME_ZOOM:
            labels = iterate_street_labels(road.name, road.road_class, path, zoom)
            layout.add_candidates(labels, STREET_REPEAT_DISTANCE_DP)
    return layout.labels
