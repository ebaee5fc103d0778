"""Divides points into legs, and simplifies them for display."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby, pairwise

import numpy as np

from roads.geometry import (
    Vertices,
    decode_polyline,
    encode_polyline,
    simplify_vertices,
)
from tracks.points import Point, is_gap

MAX_LEG_POINT_COUNT = 500
LEG_TOLERANCE_M = 3
OVERVIEW_TOLERANCES_M = (20, 50, 150, 500, 2000)
MAX_OVERVIEW_VERTEX_COUNT = 400


def split_into_legs(points: Sequence[Point]) -> Iterator[list[Point]]:
    """Yields runs that share their end points. A gap is a run of the two points around it."""
    leg = [points[0]]
    for previous, point in pairwise(points):
        if is_gap(previous, point) and len(leg) > 1:
            yield leg
            leg = [previous]
        leg.append(point)
        if is_gap(previous, point) or len(leg) == MAX_LEG_POINT_COUNT:
            yield leg
            leg = [point]
    if len(leg) > 1:
        yield leg


def get_vertices(points: Iterable[Point]) -> Vertices:
    return np.array([(point.lon, point.lat) for point in points])


def build_overview_paths(legs: Iterable[tuple[bool, str]]) -> list[str]:
    """Joins `legs`, given as (is_gap, path), into one coarse polyline per run between gaps."""
    lines = [
        np.vstack([decode_polyline(path) for _, path in run])
        for is_gap_run, run in groupby(legs, key=lambda leg: leg[0])
        if not is_gap_run
    ]
    for tolerance_m in OVERVIEW_TOLERANCES_M:
        lines = [simplify_vertices(line, tolerance_m) for line in lines]
        if sum(len(line) - 2 for line in lines) <= MAX_OVERVIEW_VERTEX_COUNT:
            break
    return [encode_polyline(line) for line in lines]
