"""A drive through the densest town of whichever road network is loaded."""

from collections.abc import Iterator
from contextlib import suppress
from typing import NamedTuple

from django.db.models import Avg, Count, F, Q
from django.db.models.functions import Floor

from roads.geometry import Coordinate, get_distance_m
from roads.models import RoadCategory, Segment, SegmentQuerySet
from roads.references.labels import Stretch, format_label
from roads.routing.planner import RouteError, find_route
from roads.routing.route import Route

# Degrees of longitude and latitude: about 2 km each.
TOWN_CELL_SIZE = (0.05, 0.02)
TOWN_RADIUS_M = 2000


class DrivePoint(NamedTuple):
    lat: float
    lon: float
    label: str
    road_name: str
    is_tunnel: bool
    stretch: Stretch
    metre: float


def build_demo_drive(spacing_m: float = 10, radius_m: float = 5500) -> list[DrivePoint]:
    """Returns a point every `spacing_m` along the town's main road, out to about `radius_m`."""
    center = find_town_center()
    main_road = min(
        _get_drivable_segments().filter_around(center, TOWN_RADIUS_M),
        key=lambda row: (RoadCategory.values.index(row.road_category), row.road_number),
    )
    segments = _get_drivable_segments().filter_by_road(
        main_road.road_category, main_road.road_number, main_road.stretch.municipality
    )
    open_segments = segments.filter_around(center, radius_m).filter(part_type="", is_tunnel=False)
    positions = sorted(segment.line.interpolate_coordinate(0.5) for segment in open_segments)
    return list(iterate_drive_points(_find_longest_route(center, positions), spacing_m))


def find_town_center() -> Coordinate:
    """Returns the middle of the grid cell that has the most municipal streets."""
    cell_width, cell_height = TOWN_CELL_SIZE
    cells = (
        _get_drivable_segments()
        .values(column=Floor(F("min_lon") / cell_width), row=Floor(F("min_lat") / cell_height))
        .annotate(
            street_count=Count("id", filter=Q(road_category=RoadCategory.MUNICIPAL)),
            segment_count=Count("id"),
            lat=Avg("min_lat"),
            lon=Avg("min_lon"),
        )
    )
    cell = cells.order_by("-street_count", "-segment_count", "column", "row")[0]
    return Coordinate(cell["lat"], cell["lon"])


def iterate_drive_points(route: Route, spacing_m: float) -> Iterator[DrivePoint]:
    offset_m = 0.0
    for leg in route.legs:
        segment = leg.segment
        while offset_m < leg.distance_m:
            progress = offset_m / leg.distance_m
            fraction = leg.start_fraction + progress * (leg.end_fraction - leg.start_fraction)
            if segment.is_matchable:
                yield _build_drive_point(segment, fraction)
            offset_m += spacing_m
        offset_m -= leg.distance_m


def _get_drivable_segments() -> SegmentQuerySet:
    return Segment.objects.filter_published().filter_matchable().filter(is_routable=True)


def _find_longest_route(center: Coordinate, positions: list[Coordinate]) -> Route:
    nearest = min(positions, key=lambda position: get_distance_m(center, position))
    start = _find_route_to_farthest(nearest, positions).points[-1]
    return _find_route_to_farthest(start, positions)


def _find_route_to_farthest(origin: Coordinate, positions: list[Coordinate]) -> Route:
    for position in sorted(positions, key=lambda position: -get_distance_m(origin, position)):
        with suppress(RouteError):
            route = find_route(origin, position)
            if not route.has_ferry:
                return route
    raise LookupError(f"No position is reachable by road from {origin}")


def _build_drive_point(segment: Segment, fraction: float) -> DrivePoint:
    lat, lon = segment.line.interpolate_coordinate(fraction)
    metre = segment.get_metre(fraction)
    label = format_label(segment.stretch, metre)
    return DrivePoint(lat, lon, label, segment.road_name, segment.is_tunnel, segment.stretch, metre)
