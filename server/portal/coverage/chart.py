"""The time-distance chart. Coordinates are percentages of the plot, with y downwards."""

from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from django.template.defaultfilters import floatformat
from django.utils.formats import date_format

from portal.coverage.trips import Trip, group_by_track
from route_coverage.calculation.overruns import Patch
from route_coverage.calculation.spans import MAX_LINK_M, Span
from route_coverage.coverage import Coverage
from route_coverage.period import get_day_start

MAX_TIME_TICK_COUNT = 9
MAX_DISTANCE_TICK_COUNT = 6
TIME_STEPS = [
    timedelta(hours=hours) for hours in (0.25, 0.5, 1, 2, 3, 6, 12, 24, 48, 96, 168, 336, 1008)
]
DISTANCE_STEPS_M = [factor * 10**power for power in range(2, 6) for factor in (1, 2, 5)]
# Points that are closer in time add nothing visible to a line.
MIN_POINT_DISTANCE = 0.1
# A longer pause breaks the line, since the vehicle may have left the route.
MAX_JOINED_PAUSE = 0.3

Point = tuple[float, float]


class Band(NamedTuple):
    start: float
    size: float


class Tick(NamedTuple):
    offset: float
    label: str


class TripLine(NamedTuple):
    trip: Trip
    measured: list[list[Point]]
    inferred: list[list[Point]]


@dataclass(frozen=True)
class Chart:
    lines: list[TripLine]
    overrun_areas: list[list[Point]]
    # Vertical bands for the weather events, and horizontal ones for the missed stretches.
    event_bands: list[Band]
    missed_bands: list[Band]
    time_ticks: list[Tick]
    distance_ticks: list[Tick]


class Scale:
    def __init__(self, coverage: Coverage) -> None:
        self._start_time = coverage.period.start.timestamp()
        self._duration_s = max(coverage.period.end.timestamp() - self._start_time, 1)
        self._length_m = coverage.route.length_m

    def get_x(self, time: float) -> float:
        return 100 * (time - self._start_time) / self._duration_s if time > self._start_time else 0

    def get_y(self, position_m: float) -> float:
        return 100 - 100 * position_m / self._length_m


def build_chart(coverage: Coverage, trips: dict[UUID, Trip]) -> Chart:
    scale = Scale(coverage)
    missed = (stretch.range.interval for stretch in coverage.missed if coverage.is_passage_required)
    return Chart(
        lines=[
            TripLine(
                trips[track_id],
                _build_polylines([span for span in spans if not span.is_inferred], scale),
                _build_polylines([span for span in spans if span.is_inferred], scale),
            )
            for track_id, spans in group_by_track(coverage.spans).items()
        ],
        overrun_areas=[
            _build_area(patch, scale) for overrun in coverage.overruns for patch in overrun.patches
        ],
        event_bands=[
            Band(scale.get_x(start), scale.get_x(end) - scale.get_x(start))
            for start, end in coverage.windows
            if coverage.route.is_weather_dependent
        ],
        missed_bands=[
            Band(scale.get_y(end), scale.get_y(start) - scale.get_y(end)) for start, end in missed
        ],
        time_ticks=_list_time_ticks(coverage, scale),
        distance_ticks=_list_distance_ticks(coverage.route.length_m, scale),
    )


def format_svg_path(polylines: list[list[Point]]) -> str:
    return "".join("M" + " ".join(f"{x:.3f},{y:.2f}" for x, y in line) for line in polylines)


def _build_polylines(spans: list[Span], scale: Scale) -> list[list[Point]]:
    polylines: list[list[Point]] = []
    previous = None
    for span in spans:
        entry = scale.get_x(span.entry_time), scale.get_y(span.entry_m)
        is_continuous = previous and abs(span.entry_m - previous.exit_m) <= MAX_LINK_M
        if not is_continuous or entry[0] - polylines[-1][-1][0] > MAX_JOINED_PAUSE:
            polylines.append([entry])
        elif previous and previous.direction != span.direction:
            polylines.append([polylines[-1][-1]])
        elif entry[0] - polylines[-1][-2][0] < MIN_POINT_DISTANCE:
            polylines[-1].pop()
        polylines[-1].append((scale.get_x(span.exit_time), scale.get_y(span.exit_m)))
        previous = span
    return polylines


def _build_area(patch: Patch, scale: Scale) -> list[Point]:
    first, last = patch.first, patch.last
    first_y, last_y = scale.get_y(first.position_m), scale.get_y(last.position_m)
    corners = [
        (scale.get_x(first.due_time), first_y),
        (scale.get_x(first.end_time), first_y),
        (scale.get_x(last.end_time), last_y),
        (scale.get_x(last.due_time), last_y),
    ]
    return [*corners, corners[0]]


def _list_time_ticks(coverage: Coverage, scale: Scale) -> list[Tick]:
    period = coverage.period
    min_step = (period.end - period.start) / MAX_TIME_TICK_COUNT
    step = next((step for step in TIME_STEPS if step >= min_step), TIME_STEPS[-1])
    ticks = []
    time = get_day_start(period.first_day)
    while time < period.end:
        if time >= period.start:
            label_format = "TIME_FORMAT" if time.hour or time.minute else "SHORT_DATE_FORMAT"
            ticks.append(Tick(scale.get_x(time.timestamp()), date_format(time, label_format)))
        time += step
    return ticks


def _list_distance_ticks(length_m: int, scale: Scale) -> list[Tick]:
    step_m = next(step for step in DISTANCE_STEPS_M if length_m / step < MAX_DISTANCE_TICK_COUNT)
    return [
        Tick(scale.get_y(position_m), f"{floatformat(position_m / 1000, -1)} km")
        for position_m in range(0, length_m + 1, step_m)
    ]
