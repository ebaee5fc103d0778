"""Projects passages onto a route. models/routeSpans.ts has the same rules for the phone."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from itertools import pairwise
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from roads.references.positions import Interval
from route_coverage.calculation.intervals import sort_ends
from route_coverage.calculation.route import RouteRange

# A vehicle enters and leaves a road between two of its points.
END_MARGIN_M = 10
# A passage that ends this close to the end of a route range reaches it.
RANGE_END_TOLERANCE_M = 25
# A track that returns to the route within these limits has not left it. Junctions add no length.
MAX_LINK_M = 75
MAX_LINK_S = 180


class TimedPassage(NamedTuple):
    """The fields of a passage that coverage depends on. Times are POSIX seconds."""

    stretch_label: str
    from_metre: int
    to_metre: int
    start_time: float
    end_time: float
    is_inferred: bool


class Span(NamedTuple):
    """Travel between two route positions at constant speed. Times are POSIX seconds."""

    entry_m: float
    exit_m: float
    entry_time: float
    exit_time: float
    track_id: UUID
    is_inferred: bool = False

    @property
    def interval(self) -> Interval:
        return sort_ends(self.entry_m, self.exit_m)

    @property
    def direction(self) -> int:
        return 1 if self.exit_m >= self.entry_m else -1

    def get_position(self, time: float) -> float:
        fraction = (time - self.entry_time) / (self.exit_time - self.entry_time)
        return self.entry_m + fraction * (self.exit_m - self.entry_m)


class Lane(NamedTuple):
    """Ranges that must be driven in `direction` (0: either), and the spans that do so."""

    direction: int
    ranges: Sequence[RouteRange]
    spans: Sequence[Span]


def project_passages(
    route: Sequence[RouteRange], passages_by_track: Mapping[UUID, Sequence[TimedPassage]]
) -> list[Span]:
    """Returns the parts of the passages that lie on `route`, ordered by time."""
    ranges_by_label = defaultdict(list)
    for route_range in route:
        ranges_by_label[route_range.stretch_label].append(route_range)
    junctions = [route_range.interval for route_range in route if route_range.is_junction]
    spans: list[Span] = []
    for track_id, passages in passages_by_track.items():
        road_spans: list[Span] = []
        for passage in passages:
            for route_range in ranges_by_label[passage.stretch_label]:
                if span := _project_passage(route_range, passage, track_id):
                    (spans if route_range.is_junction else road_spans).append(span)
        spans += road_spans + _link_spans(road_spans, junctions)
    return sorted(spans, key=attrgetter("entry_time", "exit_time"))


def clip_spans(spans: Iterable[Span], start_time: float, end_time: float) -> list[Span]:
    clipped = []
    for span in spans:
        if span.exit_time <= start_time or span.entry_time >= end_time:
            continue
        part = span
        if span.entry_time < start_time:
            part = part._replace(entry_m=span.get_position(start_time), entry_time=start_time)
        if span.exit_time > end_time:
            part = part._replace(exit_m=span.get_position(end_time), exit_time=end_time)
        clipped.append(part)
    return clipped


def split_into_lanes(
    route: Sequence[RouteRange], spans: Sequence[Span], *, is_each_direction: bool
) -> list[Lane]:
    """One-way roads and junctions have a single lane under any requirement."""
    if not is_each_direction:
        return [Lane(0, route, spans)]
    two_way = [route_range for route_range in route if route_range.is_two_way]
    return [
        Lane(0, [route_range for route_range in route if not route_range.is_two_way], spans),
        Lane(1, two_way, [span for span in spans if span.exit_m >= span.entry_m]),
        Lane(-1, two_way, [span for span in spans if span.exit_m < span.entry_m]),
    ]


def _project_passage(route_range: RouteRange, passage: TimedPassage, track_id: UUID) -> Span | None:
    start_m, end_m = route_range.interval
    first_m = route_range.get_position(passage.from_metre)
    last_m = route_range.get_position(passage.to_metre)
    low, high = sort_ends(first_m, last_m)
    if high <= start_m or low >= end_m:
        return None
    low = start_m if low - start_m <= RANGE_END_TOLERANCE_M else low - END_MARGIN_M
    high = end_m if end_m - high <= RANGE_END_TOLERANCE_M else high + END_MARGIN_M
    entry_m, exit_m = (low, high) if last_m >= first_m else (high, low)

    started, ended = passage.start_time, passage.end_time
    seconds_per_metre = (ended - started) / (last_m - first_m or 1)
    entry_time = max(started + (entry_m - first_m) * seconds_per_metre, started)
    exit_time = min(started + (exit_m - first_m) * seconds_per_metre, ended)
    return Span(entry_m, exit_m, entry_time, exit_time, track_id, passage.is_inferred)


def _link_spans(spans: list[Span], junctions: list[Interval]) -> list[Span]:
    """Returns spans across the junctions and short connecting roads between `spans`.

    The return trip takes the other side of a roundabout, and a short road may get no point at all.
    """
    links = []
    for before, after in pairwise(sorted(spans, key=attrgetter("entry_time"))):
        gap_m = after.entry_m - before.exit_m
        is_ahead = gap_m != 0 and gap_m * before.direction > 0
        if not is_ahead or after.entry_time - before.exit_time > MAX_LINK_S:
            continue
        low, high = sort_ends(before.exit_m, after.entry_m)
        junction_m = sum(end - start for start, end in junctions if low <= start and end <= high)
        if high - low - junction_m <= MAX_LINK_M - 2 * END_MARGIN_M:
            times = before.exit_time, after.entry_time
            links.append(Span(before.exit_m, after.entry_m, *times, before.track_id))
    return links
