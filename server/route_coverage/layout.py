"""Turns reference ranges into the stored layout of a route."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import asdict
from typing import Any, NamedTuple

import numpy as np
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from roads.geometry import encode_polyline, simplify_vertices
from roads.models import TravelDirection
from roads.references.labels import ReferenceRange, Stretch, format_stretch, round_metre
from roads.references.locator import ReferenceLocator
from roads.references.positions import Interval, merge_intervals
from route_coverage.calculation.intervals import intersect_intervals, sort_ends, subtract_intervals
from route_coverage.calculation.passages import is_junction_part
from route_coverage.calculation.route import RouteRange

MAX_RANGE_COUNT = 1000
MAX_LENGTH_KM = 500
# A longer part of a junction is a ramp, which must be driven like any road.
MAX_JUNCTION_M = 150
PATH_TOLERANCE_M = 2


class Layout(NamedTuple):
    """The values of the MaintenanceRoute fields with these names."""

    ranges: list[dict[str, Any]]
    tunnels: list[dict[str, int]]


def build_layout(ranges: Iterable[ReferenceRange], locator: ReferenceLocator) -> Layout:
    """`ranges` are in driving order, with `to_metre` the lower against the metres.

    Metres that repeat or that the network lacks are left out.
    """
    stored_ranges = []
    tunnels: list[Interval] = []
    length_m = 0
    for part, is_one_way in _split_ranges(ranges, locator):
        low, high = sort_ends(part.from_metre, part.to_metre)
        route_range = RouteRange(
            stretch_label=format_stretch(part.stretch),
            from_metre=round_metre(part.from_metre),
            to_metre=round_metre(part.to_metre),
            start_m=length_m,
            is_one_way=is_one_way,
            is_junction=is_junction_part(part.stretch) and high - low <= MAX_JUNCTION_M,
        )
        stored_ranges.append(asdict(route_range) | {"path": _encode_path(part, locator)})
        tunnel_metres = intersect_intervals(
            [(low, high)], locator.get_tunnel_intervals(part.stretch)
        )
        tunnels += [sort_ends(*map(route_range.get_position, metres)) for metres in tunnel_metres]
        length_m += route_range.length_m
        check_route_limits(len(stored_ranges), length_m)
    stored_tunnels = [
        {"start_m": round(start), "end_m": round(end)} for start, end in merge_intervals(tunnels)
    ]
    return Layout(stored_ranges, stored_tunnels)


def check_route_limits(range_count: int, length_m: float = 0) -> None:
    if range_count > MAX_RANGE_COUNT or length_m > MAX_LENGTH_KM * 1000:
        message = _("A route can have at most %(count)d ranges and %(length)d km. Split it in two.")
        raise ValidationError(message % {"count": MAX_RANGE_COUNT, "length": MAX_LENGTH_KM})


def _split_ranges(
    ranges: Iterable[ReferenceRange], locator: ReferenceLocator
) -> Iterator[tuple[ReferenceRange, bool]]:
    """Yields each new part of `ranges`, and whether it is one-way."""
    used: defaultdict[Stretch, list[Interval]] = defaultdict(list)
    for source_range in ranges:
        stretch = source_range.stretch
        requested = sort_ends(source_range.from_metre, source_range.to_metre)
        unused = subtract_intervals([requested], used[stretch])
        used[stretch].append(requested)
        existing = intersect_intervals(unused, locator.get_intervals(stretch))
        # The two carriageways of a divided road share their metres.
        two_way = intersect_intervals(
            locator.get_drivable_intervals(stretch, TravelDirection.ALONG),
            locator.get_drivable_intervals(stretch, TravelDirection.AGAINST),
        )
        parts = [
            *((metres, False) for metres in intersect_intervals(existing, two_way)),
            *((metres, True) for metres in subtract_intervals(existing, two_way)),
        ]
        step = 1 if source_range.to_metre >= source_range.from_metre else -1
        for metres, is_one_way in sorted(parts)[::step]:
            if metres[1] - metres[0] >= 1:
                yield ReferenceRange(stretch, *metres[::step]), is_one_way


def _encode_path(part: ReferenceRange, locator: ReferenceLocator) -> str:
    ascending = ReferenceRange(part.stretch, *sort_ends(part.from_metre, part.to_metre))
    lines = locator.build_range_lines(ascending)
    vertices = np.array([(lon, lat) for line in lines for lat, lon in line])
    step = 1 if part == ascending else -1
    return encode_polyline(simplify_vertices(vertices[::step], PATH_TOLERANCE_M))
