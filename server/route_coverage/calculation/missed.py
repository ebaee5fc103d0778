"""Finds the parts of a route that no span covers."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple

from roads.references.positions import Interval, merge_intervals
from route_coverage.calculation.intervals import subtract_intervals
from route_coverage.calculation.route import RouteRange, slice_route
from route_coverage.calculation.spans import Span, split_into_lanes

# The two directions never end at quite the same metre.
MIN_ONE_DIRECTION_M = 25


class MissedStretch(NamedTuple):
    range: RouteRange
    # The direction that is missing: 1 along the route, -1 against it, 0 if none was driven.
    direction: int


def find_missed_stretches(
    route: Sequence[RouteRange], spans: Sequence[Span], *, is_each_direction: bool
) -> list[MissedStretch]:
    whole_route = [(0, route[-1].interval[1])]
    undriven_intervals = subtract_intervals(whole_route, (span.interval for span in spans))
    missed = [MissedStretch(part, 0) for part in slice_route(route, undriven_intervals)]
    for lane in split_into_lanes(route, spans, is_each_direction=is_each_direction):
        if lane.direction:
            gaps = subtract_intervals(
                whole_route, [*undriven_intervals, *(span.interval for span in lane.spans)]
            )
            long_gaps = [(start, end) for start, end in gaps if end - start > MIN_ONE_DIRECTION_M]
            parts = slice_route(lane.ranges, long_gaps)
            missed += [MissedStretch(part, lane.direction) for part in parts]
    return sorted(missed, key=lambda stretch: stretch.range.start_m)


def get_covered_share(
    route: Sequence[RouteRange], missed: Sequence[MissedStretch], *, is_each_direction: bool
) -> float:
    """Returns a share from 0 to 1, in which each required direction counts separately."""

    def count_lane_metres(part: RouteRange, direction: int = 0) -> int:
        has_two_lanes = is_each_direction and part.is_two_way and not direction
        return part.length_m * (2 if has_two_lanes else 1)

    missed_m = sum(count_lane_metres(*stretch) for stretch in missed)
    return 1 - missed_m / sum(count_lane_metres(route_range) for route_range in route)


def contains_whole_cycle(
    period: Interval, requirements: Iterable[Interval], max_interval_s: float
) -> bool:
    """Returns whether `period` holds a whole requirement, or `max_interval_s` of one."""
    period_start, period_end = period
    return any(
        min(end, period_end) - max(start, period_start) >= min(end - start, max_interval_s)
        for start, end in merge_intervals(requirements)
    )
