"""Finds where and when the time between two passages exceeded the requirement.

Each lane is divided into cells. Neighbouring cells that were overdue together form one overrun.
"""

import math
from bisect import bisect_right, insort
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cached_property
from itertools import pairwise
from typing import Any, NamedTuple
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

from roads.references.positions import Interval, merge_intervals
from route_coverage.calculation.route import RouteRange, slice_route
from route_coverage.calculation.spans import Span, split_into_lanes

MAX_CELL_LENGTH_M = 25
# Bounds the memory of one step, whatever the length of the route.
CELLS_PER_BLOCK = 1000
# An overrun continues past a vehicle's stop, or a change of vehicle, that shifts its times by at
# most these shares of the interval. A greater shift means that a passage skipped a stretch.
MAX_STOP_SHARE = 0.5
MAX_CHANGE_SHARE = 0.1

Indexes = NDArray[np.integer[Any]]


class Delay(NamedTuple):
    """At one position: when a passage was due, and when it came or the requirement ended."""

    position_m: float
    due_time: float
    end_time: float


class Patch(NamedTuple):
    """Consecutive cells that were overdue between the same two spans."""

    first_cell: int
    last_cell: int
    first: Delay
    last: Delay
    longest: Delay
    track_ids: tuple[UUID | None, UUID | None]


@dataclass(frozen=True)
class Overrun:
    """Its times are those of the position that waited longest."""

    direction: int
    ranges: list[RouteRange]
    due_at: datetime
    ended_at: datetime
    patches: list[Patch]

    @property
    def duration(self) -> timedelta:
        return timedelta(minutes=round((self.ended_at - self.due_at) / timedelta(minutes=1)))

    @property
    def length_m(self) -> int:
        return sum(part.length_m for part in self.ranges)

    @cached_property
    def track_ids(self) -> list[UUID]:
        """Returns the tracks of the passages before it, then those of the passages after it."""
        ids = (patch.track_ids[side] for side in (0, 1) for patch in self.patches)
        return list(dict.fromkeys(filter(None, ids)))


def build_windows(
    requirements: Iterable[Interval], period: Interval, max_interval_s: float
) -> list[Interval]:
    """Limits the times when a requirement applies to what decides the overruns within `period`.

    A window may start one interval before `period`, so that consecutive periods add up.
    """
    period_start, period_end = period
    return [
        (max(start, period_start - max_interval_s), min(end, period_end))
        for start, end in merge_intervals(requirements)
        if max(start, period_start) < min(end, period_end)
    ]


def find_overruns(
    route: Sequence[RouteRange],
    spans: Sequence[Span],
    windows: Sequence[Interval],
    *,
    max_interval_s: float,
    is_each_direction: bool,
) -> list[Overrun]:
    """`spans` must be ordered by time. The interval starts anew at the start of each window."""
    # A junction is timed by the roads that lead to it.
    timed_ranges = [part for part in route if not part.is_junction] or route
    overruns = []
    for lane in split_into_lanes(timed_ranges, spans, is_each_direction=is_each_direction):
        if not lane.ranges:
            continue
        grid = _LaneGrid(lane.ranges, lane.spans)
        for window in windows:
            groups = _group_patches(grid.find_patches(window, max_interval_s), max_interval_s)
            overruns += [_build_overrun(lane.direction, lane.ranges, group) for group in groups]
    # A single cell or a few seconds is within the precision of the passages.
    measurable = [item for item in overruns if item.duration and item.length_m > MAX_CELL_LENGTH_M]
    return sorted(measurable, key=lambda overrun: overrun.due_at)


class _LaneGrid:
    def __init__(self, ranges: Sequence[RouteRange], spans: Sequence[Span]) -> None:
        edges = [
            np.linspace(*part.interval, math.ceil(part.length_m / MAX_CELL_LENGTH_M) + 1)
            for part in ranges
        ]
        self._starts_m = np.concatenate([positions[:-1] for positions in edges])
        self._ends_m = np.concatenate([positions[1:] for positions in edges])
        self._centres_m = (self._starts_m + self._ends_m) / 2
        self._track_ids = [span.track_id for span in spans]
        # Columns: entry_m, exit_m, entry_time, exit_time.
        self._spans = np.array([span[:4] for span in spans], dtype=float).reshape(-1, 4)

    def find_patches(self, window: Interval, max_interval_s: float) -> Iterator[Patch]:
        start, end = window
        indexes = np.flatnonzero((self._spans[:, 3] >= start) & (self._spans[:, 2] <= end))
        # The ends of the window act as passages over the whole lane.
        first_row, last_row = ([0, self._ends_m[-1], time, time] for time in window)
        rows = np.vstack([first_row, self._spans[indexes], last_row])
        track_ids = [None, *(self._track_ids[index] for index in indexes), None]

        for offset in range(0, len(self._centres_m), CELLS_PER_BLOCK):
            centres_m = self._centres_m[offset : offset + CELLS_PER_BLOCK]
            cells, times, row_indexes = _list_passing_times(rows, centres_m, window)
            late = np.flatnonzero(np.diff(times) > max_interval_s)
            late = late[row_indexes[late].argsort(kind="stable")]
            cells, before, after = cells[late], row_indexes[late], row_indexes[late + 1]
            due_times, end_times = times[late] + max_interval_s, times[late + 1]
            for run in _split_into_runs(cells, before, after):
                first_cell = offset + cells.item(run.start)
                tracks = track_ids[before.item(run.start)], track_ids[after.item(run.start)]
                yield self._build_patch(first_cell, due_times[run], end_times[run], tracks)

    def _build_patch(
        self,
        first_cell: int,
        due_times: NDArray[np.float64],
        end_times: NDArray[np.float64],
        track_ids: tuple[UUID | None, UUID | None],
    ) -> Patch:
        last_cell = first_cell + len(due_times) - 1
        index = int((end_times - due_times).argmax())
        longest_m = self._centres_m.item(first_cell + index)
        first = Delay(self._starts_m.item(first_cell), due_times.item(0), end_times.item(0))
        last = Delay(self._ends_m.item(last_cell), due_times.item(-1), end_times.item(-1))
        longest = Delay(longest_m, due_times.item(index), end_times.item(index))
        return Patch(first_cell, last_cell, first, last, longest, track_ids)


def _list_passing_times(
    rows: NDArray[np.float64], centres_m: NDArray[np.float64], window: Interval
) -> tuple[Indexes, NDArray[np.float64], Indexes]:
    """Returns the cell, time and row index of each pass of a cell, ordered by cell and time."""
    entry_m, exit_m, entry_time, exit_time = rows.T
    first_cells = np.searchsorted(centres_m, np.minimum(entry_m, exit_m))
    cell_counts = np.searchsorted(centres_m, np.maximum(entry_m, exit_m)) - first_cells
    # A stable sort takes linear time on integers of up to 16 bits, and on nearly sorted values.
    indexes = np.arange(len(rows), dtype=np.min_scalar_type(len(rows))).repeat(cell_counts)
    cell_offsets = first_cells + cell_counts - cell_counts.cumsum()
    cells = (np.arange(len(indexes)) + cell_offsets.repeat(cell_counts)).astype(np.int16)
    seconds_per_metre = (exit_time - entry_time) / (exit_m - entry_m)
    times = centres_m.take(cells) - entry_m.repeat(cell_counts)
    times *= seconds_per_metre.repeat(cell_counts)
    times += entry_time.repeat(cell_counts)
    times.clip(*window, out=times)

    order = cells.argsort(kind="stable")
    cells, times, indexes = cells[order], times[order], indexes[order]
    # `rows` are ordered by time, so only vehicles that meet or overtake are out of order.
    if ((times[1:] < times[:-1]) & (cells[1:] == cells[:-1])).any():
        order = (cells * (window[1] - window[0] + 1.0) + times).argsort(kind="stable")
        return cells, times[order], indexes[order]
    return cells, times, indexes


def _split_into_runs(cells: Indexes, before: Indexes, after: Indexes) -> list[slice]:
    """Returns the slices in which `cells` are consecutive and `before` and `after` are constant."""
    is_continued = (np.diff(cells) == 1) & (np.diff(before) == 0) & (np.diff(after) == 0)
    edges = [0, *(np.flatnonzero(~is_continued) + 1).tolist(), len(cells)]
    return [slice(start, stop) for start, stop in pairwise(edges) if start < stop]


def _group_patches(patches: Iterable[Patch], max_interval_s: float) -> list[list[Patch]]:
    def get_end_time(group: list[Patch]) -> float:
        return group[-1].last.end_time

    groups: list[list[Patch]] = []
    groups_by_next_cell: defaultdict[int, list[list[Patch]]] = defaultdict(list)
    for patch in sorted(patches, key=lambda patch: patch.first_cell):
        neighbours = groups_by_next_cell[patch.first_cell]
        index = bisect_right(neighbours, patch.first.due_time, key=get_end_time)
        if index < len(neighbours) and _is_same_overrun(
            neighbours[index][-1], patch, max_interval_s
        ):
            group = neighbours.pop(index)
        else:
            group = []
            groups.append(group)
        group.append(patch)
        insort(groups_by_next_cell[patch.last_cell + 1], group, key=get_end_time)
    return groups


def _is_same_overrun(before: Patch, after: Patch, max_interval_s: float) -> bool:
    shifts_s = (
        abs(after.first.due_time - before.last.due_time),
        abs(after.first.end_time - before.last.end_time),
    )
    return before.last.due_time < after.first.end_time and all(
        shift_s <= max_interval_s * (MAX_STOP_SHARE if first_id == second_id else MAX_CHANGE_SHARE)
        for shift_s, first_id, second_id in zip(
            shifts_s, before.track_ids, after.track_ids, strict=True
        )
    )


def _build_overrun(direction: int, ranges: Sequence[RouteRange], patches: list[Patch]) -> Overrun:
    delays = (patch.longest for patch in patches)
    longest = max(delays, key=lambda delay: delay.end_time - delay.due_time)
    return Overrun(
        direction=direction,
        ranges=slice_route(ranges, [(patches[0].first.position_m, patches[-1].last.position_m)]),
        due_at=datetime.fromtimestamp(longest.due_time, UTC),
        ended_at=datetime.fromtimestamp(longest.end_time, UTC),
        patches=patches,
    )
