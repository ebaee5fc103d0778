"""Cuts the district's roads into NVDB segment records."""

from collections.abc import Iterator
from functools import cache
from itertools import pairwise
from typing import Any

import shapely
from shapely.ops import substring

from dev.nvdb.curves import Point, get_point_at
from dev.nvdb.network import build_roads
from dev.nvdb.road import Road
from dev.nvdb.terrain import find_municipality
from roads.tests.nvdb_records import build_record

MAX_SEGMENT_LENGTH_M = 250
JUNCTION_TOLERANCE_M = 1.5


@cache
def build_segment_records() -> list[dict[str, Any]]:
    roads = build_roads()
    junctions = shapely.STRtree(_find_junctions(roads))
    return [
        record
        for sequence_id, road in enumerate(roads, start=1)
        for record in _iterate_road_records(road, sequence_id, junctions)
    ]


def _find_junctions(roads: list[Road]) -> list[shapely.Point]:
    """Return the ends and crossings of the roads, with those that coincide merged."""
    lines = [road.line for road in roads]
    noded_lines = shapely.get_parts(shapely.union_all(lines))
    ends = shapely.union_all(shapely.buffer(shapely.boundary(noded_lines), JUNCTION_TOLERANCE_M))
    return list(shapely.centroid(shapely.get_parts(ends)))


def _list_nodes(road: Road, junctions: shapely.STRtree) -> list[tuple[float, Point]]:
    """Return the metre and position of each cut in `road`, in order."""
    indexes = junctions.query(road.line, predicate="dwithin", distance=JUNCTION_TOLERANCE_M)
    nodes = {
        road.line.project(point): (point.x, point.y) for point in junctions.geometries[indexes]
    }
    regular_metres = range(0, int(road.line.length), MAX_SEGMENT_LENGTH_M)
    for metre in [*(road.tunnel or ()), *(road.bridge or ()), *regular_metres]:
        if all(abs(metre - node_metre) > 10 for node_metre in nodes):
            nodes[metre] = get_point_at(road.line, metre)
    return sorted(nodes.items())


def _iterate_road_records(
    road: Road, sequence_id: int, junctions: shapely.STRtree
) -> Iterator[dict[str, Any]]:
    node_pairs = pairwise(_list_nodes(road, junctions))
    for link_number, ((from_metre, start), (to_metre, end)) in enumerate(node_pairs, start=1):
        line = substring(road.line, from_metre, to_metre)
        points = [start, *line.coords[1:-1], end]
        municipality = find_municipality(line.centroid)
        yield build_record(
            f"{road.stretch_label} m{from_metre:.3f}-{to_metre:.3f}",
            points[::-1] if road.is_stored_reversed else points,
            name=road.name,
            direction="MOT" if road.is_stored_reversed else "MED",
            traffic_group=road.traffic_group,
            medium=road.get_medium((from_metre + to_metre) / 2),
            referanse=f"{sequence_id}-{link_number}-1",
            typeVeg=road.road_type,
            feltoversikt=["1"] if road.is_one_way else ["1", "2"],
            fylke=municipality.county_code,
            kommune=municipality.number,
        )
