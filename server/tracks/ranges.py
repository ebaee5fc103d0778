"""Reduces points to the reference ranges driven. models/drivenRange.ts has the same rules."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from roads.references.labels import Stretch, format_range, round_metre
from roads.references.parsing import parse_label
from tracks.points import Point, get_step_m, is_gap

# A shorter movement against the direction of a range is GPS noise or a manoeuvre.
U_TURN_DISTANCE_M = 30
# A longer standstill ends a range, so that a time within a range can be interpolated.
MAX_STANDSTILL = timedelta(minutes=2)
# Metres that change by more than a step explains have wrapped around, as in a roundabout.
MAX_METRES_PER_STEP_METRE = 2
METRE_TOLERANCE = 20


@dataclass(frozen=True)
class DrivenRange:
    """Uninterrupted travel in one direction. `to_metre` is the lower when against the metres."""

    stretch: Stretch
    from_metre: int
    to_metre: int
    started_at: datetime
    ended_at: datetime
    first_seq: int
    last_seq: int
    # True if neither a gap nor a point without a reference separates it from the previous range.
    is_connected: bool

    @property
    def length_m(self) -> int:
        return abs(self.to_metre - self.from_metre)

    @property
    def direction(self) -> int:
        """Returns 1 along the metres, -1 against them, and 0 for a single position."""
        return (self.to_metre > self.from_metre) - (self.to_metre < self.from_metre)

    @property
    def label(self) -> str:
        return format_range(self.stretch, self.from_metre, self.to_metre)


def build_ranges(
    points: Iterable[Point], last_range: DrivenRange | None = None, previous: Point | None = None
) -> list[DrivenRange]:
    """Reduces consecutive `points`.

    To continue an earlier result, pass its `last_range` and the `previous` point. The first range
    returned then replaces `last_range`.
    """
    ranges = [last_range] if last_range else []
    previous_reference = parse_label(previous.road_ref) if previous else None
    for point in points:
        reference = parse_label(point.road_ref)
        if reference:
            metre = round_metre(reference.metre)
            if not previous or not previous_reference or is_gap(previous, point):
                ranges.append(_start_range(reference.stretch, metre, point, is_connected=False))
            elif reference.stretch != previous_reference.stretch or _is_metre_jump(
                metre - previous_reference.metre, get_step_m(previous, point)
            ):
                ranges.append(_start_range(reference.stretch, metre, point, is_connected=True))
            else:
                ranges[-1:] = _continue_range(ranges[-1], metre, previous, point)
        previous, previous_reference = point, reference
    return ranges


def _is_metre_jump(metre_change: float, step_m: float) -> bool:
    return abs(metre_change) > MAX_METRES_PER_STEP_METRE * step_m + METRE_TOLERANCE


def _start_range(stretch: Stretch, metre: int, point: Point, *, is_connected: bool) -> DrivenRange:
    time = point.recorded_at
    return DrivenRange(stretch, metre, metre, time, time, point.seq, point.seq, is_connected)


def _continue_range(
    current: DrivenRange, metre: int, previous: Point, point: Point
) -> list[DrivenRange]:
    """Returns `current` with `point` added, followed by a new range if `point` starts one."""
    reversed_m = (current.to_metre - metre) * current.direction
    is_u_turn = min(reversed_m, current.length_m) > U_TURN_DISTANCE_M
    if not is_u_turn and abs(metre - current.from_metre) <= current.length_m:
        return [replace(current, last_seq=point.seq)]

    extended = replace(current, to_metre=metre, ended_at=point.recorded_at, last_seq=point.seq)
    has_long_standstill = previous.recorded_at - current.ended_at > MAX_STANDSTILL
    if not is_u_turn and not has_long_standstill:
        return [extended]
    following = replace(
        extended,
        from_metre=current.to_metre,
        started_at=previous.recorded_at if has_long_standstill else current.ended_at,
        first_seq=point.seq,
        is_connected=True,
    )
    return [current, following]
