"""Derives the rows that tiles are drawn from: NVDB's segments are too short to label or dash."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from itertools import groupby
from operator import attrgetter
from typing import NamedTuple

import numpy as np
import shapely

from common.database import analyse_table, copy_rows
from roads.geometry import Vertices
from roads.models import PartType, RoadCategory, RoadDataVersion, Segment, TrafficGroup
from roads.tiles.mercator import TILE_SIZE_DP, project_points
from roads.tiles.models import BOUNDS_FIELDS, Level, MapLine, MunicipalityCenter
from roads.tiles.style import MAX_OVERVIEW_ZOOM, SIMPLIFY_TOLERANCE_DP, RoadClass, get_road_style

CLASSES_BY_CATEGORY: dict[str, RoadClass] = {
    RoadCategory.EUROPEAN: RoadClass.MAIN,
    RoadCategory.NATIONAL: RoadClass.MAIN,
    RoadCategory.COUNTY: RoadClass.COUNTY,
    RoadCategory.MUNICIPAL: RoadClass.LOCAL,
}
OVERVIEW_TOLERANCE = SIMPLIFY_TOLERANCE_DP / (TILE_SIZE_DP << MAX_OVERVIEW_ZOOM)
# Cells of 1 to 2 km in Norway.
CENTER_GRID_SIZE = 12_000


class Appearance(NamedTuple):
    road_class: str
    level: int
    name: str
    shield: str


def get_road_class(segment: Segment) -> RoadClass:
    if segment.is_ferry:
        return RoadClass.FERRY
    if segment.traffic_group == TrafficGroup.PEDESTRIANS_AND_CYCLISTS:
        return RoadClass.PATH
    if segment.part_type == PartType.SIDE_FACILITY:
        return RoadClass.PRIVATE
    road_class = CLASSES_BY_CATEGORY.get(segment.road_category, RoadClass.PRIVATE)
    return RoadClass.RAMP if road_class == RoadClass.MAIN and segment.part_type else road_class


def _get_level(segment: Segment) -> Level:
    if segment.is_ferry:
        return Level.SEA
    if segment.is_tunnel:
        return Level.TUNNEL
    return Level.BRIDGE if segment.is_bridge else Level.GROUND


def _get_appearance(segment: Segment) -> Appearance:
    road_class = get_road_class(segment)
    has_labels = not segment.part_type and road_class not in (RoadClass.PATH, RoadClass.FERRY)
    has_shield = has_labels and road_class in (RoadClass.MAIN, RoadClass.COUNTY)
    prefix = "E" if segment.road_category == RoadCategory.EUROPEAN else ""
    return Appearance(
        road_class=road_class,
        level=_get_level(segment),
        name=segment.road_name if has_labels else "",
        shield=f"{prefix}{segment.road_number}" if has_shield else "",
    )


def _join_pieces(pieces: Iterable[Vertices]) -> list[Vertices]:
    """Appends each piece to the line that ends at its start. line_merge would stop at a fork."""
    chains: list[list[Vertices]] = []
    chains_by_end: dict[bytes, list[Vertices]] = {}
    for vertices in pieces:
        chain = chains_by_end.pop(vertices[0].tobytes(), None)
        if chain is None:
            chain = [vertices[:1]]
            chains.append(chain)
        chain.append(vertices[1:])
        chains_by_end[vertices[-1].tobytes()] = chain
    return [np.concatenate(chain) for chain in chains]


def _join_segments(segments: list[Segment]) -> list[tuple[Appearance, Vertices]]:
    geometries = shapely.from_wkb([bytes(segment.geometry) for segment in segments])
    ends = shapely.get_num_coordinates(geometries).cumsum()
    pieces = np.split(shapely.get_coordinates(geometries), ends[:-1])
    pieces_by_appearance: dict[Appearance, list[Vertices]] = defaultdict(list)
    for segment, vertices in zip(segments, pieces, strict=True):
        pieces_by_appearance[_get_appearance(segment)].append(vertices)
    return [
        (appearance, vertices)
        for appearance, group in pieces_by_appearance.items()
        for vertices in _join_pieces(group)
    ]


def _store_lines(version: RoadDataVersion, segments: list[Segment]) -> None:
    appearances, vertex_arrays = zip(*_join_segments(segments), strict=True)
    lines = [shapely.LineString(vertices) for vertices in vertex_arrays]
    world_lines = shapely.transform(lines, project_points)
    overview_lines = shapely.simplify(world_lines, OVERVIEW_TOLERANCE, preserve_topology=False)
    columns: dict[str, Iterable[object]] = {
        "version_id": [version.pk] * len(lines),
        "min_zoom": [get_road_style(item.road_class).min_zoom for item in appearances],
        "length": shapely.length(world_lines).tolist(),
        "geometry": shapely.to_wkb(world_lines),
        "overview_geometry": shapely.to_wkb(overview_lines),
        **dict(zip(Appearance._fields, zip(*appearances, strict=True), strict=True)),
        **dict(zip(BOUNDS_FIELDS, shapely.bounds(lines).T.tolist(), strict=True)),
    }
    copy_rows(MapLine, columns, zip(*columns.values(), strict=True))


def _build_center(version: RoadDataVersion, segments: list[Segment]) -> MunicipalityCenter:
    points = project_points(np.array([(item.min_lon, item.min_lat) for item in segments]))
    cells = (points * CENTER_GRID_SIZE).astype(int)
    [(densest_cell, segment_count)] = Counter(map(tuple, cells.tolist())).most_common(1)
    x, y = points[(cells == densest_cell).all(axis=1)].mean(axis=0)
    return MunicipalityCenter(
        version=version,
        municipality=segments[0].municipality,
        x=x,
        y=y,
        segment_count=segment_count,
    )


def generalise_version(version: RoadDataVersion) -> None:
    MapLine.objects.filter(version=version).delete()
    MunicipalityCenter.objects.filter(version=version).delete()
    ordered_segments = version.segments.order_by(
        "municipality",
        "road_category",
        "road_number",
        "subsection",
        "section",
        "anchor_metre",
        "part_number",
        "from_metre",
        "source_id",
    )
    for _, group in groupby(ordered_segments.iterator(), attrgetter("municipality")):
        segments = list(group)
        _store_lines(version, segments)
        _build_center(version, segments).save()
    analyse_table(MapLine)
