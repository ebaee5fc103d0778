"""Finds the short gaps that a missing connector leaves in a main road.

Where a road divides at a junction, its carriageways can end a few metres from the next segment,
and one such gap would cut a county in two. Gaps in other roads stay open: there, a dead end
beside another street is often a barrier.
"""

from collections import Counter
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
import shapely

from roads.geometry import Coordinate, get_bounds_around, get_distance_m
from roads.models import MAIN_ROAD_CATEGORIES, SegmentQuerySet

MAX_GAP_M = 15


class Gap(NamedTuple):
    dead_end_node: str
    other_node: str
    length_m: float


def iterate_gaps(segments: SegmentQuerySet) -> Iterator[Gap]:
    """Yields a gap from each dead end of a main road to each main-road node beside it."""
    rows = segments.filter(road_category__in=MAIN_ROAD_CATEGORIES).values_list(
        "start_node", "end_node", "is_tunnel", "is_bridge", "geometry", named=True
    )
    # Each of these three has one item per segment end: first the starts, then the ends.
    nodes = [row.start_node for row in rows] + [row.end_node for row in rows]
    levels = [(row.is_tunnel, row.is_bridge) for row in rows] * 2
    points = _get_end_points([bytes(row.geometry) for row in rows])

    degrees = Counter(nodes)
    tree = shapely.STRtree(points)
    for index in (index for index, node in enumerate(nodes) if degrees[node] == 1):
        position = Coordinate(points[index].y, points[index].x)
        own_nodes = (nodes[index], nodes[index - len(rows)])
        for other in tree.query(shapely.box(*get_bounds_around(position, MAX_GAP_M))):
            length_m = get_distance_m(position, Coordinate(points[other].y, points[other].x))
            is_beside = length_m <= MAX_GAP_M and levels[other] == levels[index]
            if is_beside and nodes[other] not in own_nodes:
                yield Gap(nodes[index], nodes[other], length_m)


def _get_end_points(geometries: list[bytes]) -> list[shapely.Point]:
    lines = shapely.from_wkb(np.array(geometries, dtype=object))
    return [*shapely.get_point(lines, 0), *shapely.get_point(lines, -1)]
