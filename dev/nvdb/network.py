"""Assembles the district's roads and adds private side roads to them."""

import math
import random
from functools import cache

import shapely
from shapely import LineString
from shapely.ops import substring

from dev.nvdb.curves import build_curve, get_heading_rad, get_point_at, move_point
from dev.nvdb.main_roads import build_main_roads
from dev.nvdb.road import Road
from dev.nvdb.streets import build_streets
from dev.nvdb.terrain import build_land, find_municipality

RANDOM_SEED = 6
SIDE_ROAD_CLEARANCE_M = 22


@cache
def build_roads() -> list[Road]:
    generator = random.Random(RANDOM_SEED)
    main_roads, streets = build_main_roads(), build_streets()
    roads = [*main_roads, *streets]
    for street in streets:
        _add_side_roads(roads, street, generator, spacing_m=95, max_length_m=130)
    for main_road in main_roads:
        if main_road.road_type == "Enkel bilveg":
            _add_side_roads(roads, main_road, generator, spacing_m=310, max_length_m=750)
    return roads


def _add_side_roads(
    roads: list[Road], parent: Road, generator: random.Random, *, spacing_m: int, max_length_m: int
) -> None:
    for nominal_offset_m in range(spacing_m, int(parent.line.length) - spacing_m // 2, spacing_m):
        offset_m = nominal_offset_m + generator.uniform(-0.3, 0.3) * spacing_m
        length_m = generator.triangular(40, max_length_m, 50)
        line = _build_side_line(parent.line, offset_m, length_m, generator)
        if parent.get_medium(offset_m) is None and _is_clear(line, roads):
            municipality = find_municipality(line.centroid)
            roads.append(
                Road(f"{municipality.number} PV{98000 + len(roads)} S1D1", parent.name, line)
            )


def _build_side_line(
    parent_line: LineString, offset_m: float, length_m: float, generator: random.Random
) -> LineString:
    heading_rad = get_heading_rad(parent_line, offset_m) + generator.choice([-1, 1]) * math.pi / 2
    points = [get_point_at(parent_line, offset_m)]
    step_count = 2 + int(length_m // 130)
    for _ in range(step_count):
        points.append(move_point(points[-1], heading_rad, length_m / step_count))
        heading_rad += generator.uniform(-0.8, 0.8)
    return build_curve(*points)


def _is_clear(line: LineString, roads: list[Road]) -> bool:
    beyond_junction = substring(line, SIDE_ROAD_CLEARANCE_M + 5, line.length)
    is_near_road = shapely.dwithin(
        beyond_junction, [road.line for road in roads], SIDE_ROAD_CLEARANCE_M
    )
    return not is_near_road.any() and build_land().contains(line)
