"""Finds the fastest drivable route between two positions."""

import math
from collections.abc import Iterable
from typing import NamedTuple

import shapely

from roads.geometry import Coordinate, get_distance_m, get_metre_scale
from roads.models import Segment, SegmentQuerySet
from roads.routing.graph import Edge, RoadGraph, get_road_graph
from roads.routing.route import Leg, Route

MAX_SNAP_DISTANCE_M = 2000
SNAP_RADII_M = (50, 400, MAX_SNAP_DISTANCE_M)
# The nearest road can be a disconnected fragment, so roads this much further away also qualify.
SNAP_MARGIN_M = 100
# High enough that such a road is chosen only when the nearest one leads nowhere.
SNAP_PENALTY_S_PER_M = 100
# Most routes cost less than this; the limit avoids searching the whole graph for a short route.
FIRST_PASS_BASE_COST_S = 900
FIRST_PASS_COST_S_PER_M = 0.25


class RouteError(Exception):
    """`code` is `no_route`, `origin_off_network` or `destination_off_network`."""

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code


class Snap(NamedTuple):
    """A position projected onto a drivable segment."""

    segment: Segment
    fraction: float
    penalty_s: float


class Option(NamedTuple):
    """A leg that may begin or end the route."""

    leg: Leg
    penalty_s: float

    @property
    def cost_s(self) -> float:
        return self.leg.duration_s + self.penalty_s


def find_route(origin: tuple[float, float], destination: tuple[float, float]) -> Route:
    """Returns the route between two (lat, lon) positions, or raises RouteError."""
    origin, destination = Coordinate(*origin), Coordinate(*destination)
    graph = get_road_graph()
    origin_snaps = _snap_position(graph, origin, "origin")
    destination_snaps = _snap_position(graph, destination, "destination")
    departures = _list_departures(origin_snaps)
    arrivals = _list_arrivals(destination_snaps)
    direct_option = _find_direct_option(origin_snaps, destination_snaps)
    direct_cost_s = direct_option.cost_s if direct_option else math.inf
    distance_m = get_distance_m(origin, destination)

    for max_cost_s in (FIRST_PASS_BASE_COST_S + distance_m * FIRST_PASS_COST_S_PER_M, math.inf):
        path = graph.find_path(
            {node: option.cost_s for node, option in departures.items()},
            {node: option.cost_s for node, option in arrivals.items()},
            min(max_cost_s, direct_cost_s),
        )
        if path:
            first_leg, last_leg = departures[path.first_node].leg, arrivals[path.last_node].leg
            return Route([first_leg, *_load_legs(path.edges), last_leg])
        if direct_option and direct_cost_s <= max_cost_s:
            return Route([direct_option.leg])
    raise RouteError("no_route", "No drivable route connects the origin and the destination.")


def _snap_position(graph: RoadGraph, position: Coordinate, position_name: str) -> list[Snap]:
    for radius_m in SNAP_RADII_M:
        distances_m = _measure_distances_m(
            graph.get_segments().filter_around(position, radius_m + SNAP_MARGIN_M), position
        )
        nearest_m = min(distances_m.values(), default=math.inf)
        if nearest_m <= radius_m:
            limit_m = nearest_m + SNAP_MARGIN_M
            segment_ids = [pk for pk, distance_m in distances_m.items() if distance_m <= limit_m]
            return [
                Snap(
                    segment,
                    segment.line.project_coordinate(position),
                    (distances_m[segment.pk] - nearest_m) * SNAP_PENALTY_S_PER_M,
                )
                for segment in Segment.objects.filter(pk__in=segment_ids)
            ]
    raise RouteError(
        f"{position_name}_off_network",
        f"No drivable road lies within {MAX_SNAP_DISTANCE_M} m of the {position_name}.",
    )


def _measure_distances_m(segments: SegmentQuerySet, position: Coordinate) -> dict[int, float]:
    """Returns the distance to each segment by its id, computed in bulk."""
    geometries = {pk: bytes(geometry) for pk, geometry in segments.values_list("pk", "geometry")}
    lines = shapely.from_wkb(list(geometries.values()))
    scale = get_metre_scale(position.lat)
    local_lines = shapely.transform(lines, lambda vertices: (vertices - position[::-1]) * scale)
    return dict(zip(geometries, shapely.distance(local_lines, shapely.Point(0, 0)), strict=True))


def _list_departures(snaps: list[Snap]) -> dict[str, Option]:
    return _select_cheapest_per_node(
        (node, Option(Leg(segment, fraction, node_fraction), penalty_s))
        for segment, fraction, penalty_s in snaps
        for node, node_fraction in ((segment.start_node, 0), (segment.end_node, 1))
    )


def _list_arrivals(snaps: list[Snap]) -> dict[str, Option]:
    return _select_cheapest_per_node(
        (node, Option(Leg(segment, node_fraction, fraction), penalty_s))
        for segment, fraction, penalty_s in snaps
        for node, node_fraction in ((segment.start_node, 0), (segment.end_node, 1))
    )


def _select_cheapest_per_node(options: Iterable[tuple[str, Option]]) -> dict[str, Option]:
    cheapest_by_node: dict[str, Option] = {}
    for node, option in options:
        if option.leg.is_permitted and (
            node not in cheapest_by_node or option.cost_s < cheapest_by_node[node].cost_s
        ):
            cheapest_by_node[node] = option
    return cheapest_by_node


def _find_direct_option(origin_snaps: list[Snap], destination_snaps: list[Snap]) -> Option | None:
    """Returns the cheapest route that stays within one segment, and so passes no node."""
    ends = {snap.segment: snap for snap in destination_snaps}
    options = (
        Option(Leg(start.segment, start.fraction, end.fraction), start.penalty_s + end.penalty_s)
        for start in origin_snaps
        if (end := ends.get(start.segment))
    )
    permitted_options = (option for option in options if option.leg.is_permitted)
    return min(permitted_options, key=lambda option: option.cost_s, default=None)


def _load_legs(edges: list[Edge]) -> list[Leg]:
    segments = Segment.objects.in_bulk([edge.segment_id for edge in edges])
    return [
        Leg(segments[segment_id], 1, 0) if is_reversed else Leg(segments[segment_id], 0, 1)
        for segment_id, is_reversed in edges
    ]
