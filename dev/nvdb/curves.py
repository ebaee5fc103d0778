"""Line construction in metres east and north of the district's origin."""

import math

import numpy as np
import shapely
from scipy.interpolate import CubicSpline
from shapely import LineString

VERTEX_SPACING_M = 8

Point = tuple[float, float]


def build_curve(*control_points: Point) -> LineString:
    """Return a smooth line through `control_points`."""
    chord_lengths_m = np.linalg.norm(np.diff(control_points, axis=0), axis=1)
    offsets_m = np.concatenate([[0], chord_lengths_m.cumsum()])
    spline = CubicSpline(offsets_m, control_points, bc_type="natural")
    vertex_count = math.ceil(offsets_m[-1] / VERTEX_SPACING_M) + 1
    return LineString(spline(np.linspace(0, offsets_m[-1], vertex_count)))


def get_point_at(line: LineString, offset_m: float) -> Point:
    point = line.interpolate(offset_m)
    return point.x, point.y


def snap_point(line: LineString, point: Point) -> Point:
    """Return the point of `line` that is nearest to `point`."""
    return get_point_at(line, line.project(shapely.Point(point)))


def get_heading_rad(line: LineString, offset_m: float) -> float:
    start_x, start_y = get_point_at(line, max(offset_m - 1, 0))
    end_x, end_y = get_point_at(line, offset_m + 1)
    return math.atan2(end_y - start_y, end_x - start_x)


def move_point(point: Point, heading_rad: float, distance_m: float) -> Point:
    return (
        point[0] + distance_m * math.cos(heading_rad),
        point[1] + distance_m * math.sin(heading_rad),
    )


def parse_points(text: str) -> list[Point]:
    """Read "x y, x y, ...", the point list of WKT."""
    return [(x, y) for x, y in shapely.from_wkt(f"LINESTRING ({text})").coords]
