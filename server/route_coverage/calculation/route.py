"""A route lays its reference ranges end to end. A position is the distance from its start."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from roads.references.positions import Interval


@dataclass(frozen=True)
class RouteRange:
    """`to_metre` is the lower where the route runs against the metres."""

    stretch_label: str
    from_metre: int
    to_metre: int
    # The position of `from_metre`.
    start_m: int = 0
    is_one_way: bool = False
    # A roundabout or another short part of a junction.
    is_junction: bool = False

    @property
    def length_m(self) -> int:
        return abs(self.to_metre - self.from_metre)

    @cached_property
    def interval(self) -> Interval:
        return self.start_m, self.start_m + self.length_m

    @cached_property
    def orientation(self) -> int:
        return 1 if self.to_metre >= self.from_metre else -1

    @property
    def is_two_way(self) -> bool:
        return not (self.is_one_way or self.is_junction)

    @property
    def label(self) -> str:
        return f"{self.stretch_label} m{self.from_metre}\N{EN DASH}{self.to_metre}"

    @property
    def middle_label(self) -> str:
        return f"{self.stretch_label} m{(self.from_metre + self.to_metre) // 2}"

    def get_position(self, metre: float) -> float:
        return self.start_m + (metre - self.from_metre) * self.orientation

    def get_metre(self, position_m: float) -> int:
        return self.from_metre + round(position_m - self.start_m) * self.orientation


def slice_route(route: Sequence[RouteRange], intervals: Iterable[Interval]) -> list[RouteRange]:
    """Returns the parts of `route` that lie within the position `intervals`."""
    parts = []
    for start_m, end_m in intervals:
        for route_range in route:
            low, high = (
                round(max(start_m, route_range.start_m)),
                round(min(end_m, route_range.interval[1])),
            )
            if low < high and (low, high) == route_range.interval:
                parts.append(route_range)
            elif low < high:
                from_metre, to_metre = route_range.get_metre(low), route_range.get_metre(high)
                parts.append(
                    replace(route_range, from_metre=from_metre, to_metre=to_metre, start_m=low)
                )
    return parts
