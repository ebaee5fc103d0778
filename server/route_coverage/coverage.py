"""Applies the calculation to the stored passages."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import FloatField, Func, Value
from django.utils import timezone

from roads.references.positions import Interval
from route_coverage.calculation.missed import (
    MissedStretch,
    contains_whole_cycle,
    find_missed_stretches,
    get_covered_share,
)
from route_coverage.calculation.overruns import Overrun, build_windows, find_overruns
from route_coverage.calculation.spans import Span, TimedPassage, clip_spans, project_passages
from route_coverage.models import MaintenanceRoute, Passage, WeatherEvent
from route_coverage.period import Period, get_day_start
from route_coverage.services import update_pending_passages


@dataclass(frozen=True)
class Coverage:
    """It holds nothing of a track but its id and its travel on the route."""

    route: MaintenanceRoute
    period: Period
    # The end of the period, or the time of the calculation if that is earlier.
    measured_until: datetime
    # The POSIX times when the requirement applied.
    windows: list[Interval]
    # Whether the requirement still applied at the time of the calculation.
    is_open: bool
    # False if no passage fell due in the period. The stretches in `missed` are then only undriven.
    is_passage_required: bool
    spans: list[Span]
    # Rounded down to one decimal, so that 100 means that nothing was missed.
    covered_percent: float
    missed: list[MissedStretch]
    overruns: list[Overrun]

    @property
    def missed_m(self) -> int:
        return sum(stretch.range.length_m for stretch in self.missed)

    @property
    def overrun_duration(self) -> timedelta:
        return sum((overrun.duration for overrun in self.overruns), timedelta())

    def is_ongoing(self, overrun: Overrun) -> bool:
        end_time = self.measured_until.timestamp()
        return self.is_open and any(patch.longest.end_time >= end_time for patch in overrun.patches)


def calculate_coverage(route: MaintenanceRoute, period: Period) -> Coverage:
    update_pending_passages(route.organisation_id)
    now = timezone.now().replace(microsecond=0)
    measured_until = min(period.end, now).astimezone(UTC)
    start_time, end_time = period.start.timestamp(), measured_until.timestamp()
    max_interval_s = route.max_interval.total_seconds()
    requirements = _list_requirement_times(route, period)
    windows = build_windows(requirements, (start_time, end_time), max_interval_s)

    history = Period(period.start.astimezone(UTC) - route.max_interval, measured_until)
    spans = project_passages(route.route_ranges, _load_passages(route, history))
    period_spans = clip_spans(spans, start_time, end_time) if start_time < end_time else []
    ranges, is_each_direction = route.route_ranges, route.is_each_direction
    missed = find_missed_stretches(ranges, period_spans, is_each_direction=is_each_direction)
    share = get_covered_share(ranges, missed, is_each_direction=is_each_direction)
    overruns = find_overruns(
        ranges, spans, windows, max_interval_s=max_interval_s, is_each_direction=is_each_direction
    )
    has_whole_cycle = contains_whole_cycle((start_time, end_time), requirements, max_interval_s)
    return Coverage(
        route=route,
        period=period,
        measured_until=measured_until,
        windows=windows,
        is_open=measured_until == now and any(end > end_time for _, end in requirements),
        is_passage_required=has_whole_cycle or bool(overruns),
        spans=period_spans,
        covered_percent=math.floor(round(share * 1000, 6)) / 10,
        missed=missed,
        overruns=overruns,
    )


def _list_requirement_times(route: MaintenanceRoute, period: Period) -> list[Interval]:
    if not route.is_weather_dependent:
        return [(get_day_start(route.starts_on).timestamp(), math.inf)]
    # An earlier event that adjoins one in the period has already started the interval.
    history = Period(period.start.astimezone(UTC) - route.max_interval, period.end)
    return [
        (event.started_at.timestamp(), event.ended_at.timestamp() if event.ended_at else math.inf)
        for event in WeatherEvent.objects.filter_by_route(route).filter_overlapping(history)
    ]


def _load_passages(route: MaintenanceRoute, period: Period) -> dict[UUID, list[TimedPassage]]:
    passages = Passage.objects.filter_overlapping(period).filter(
        organisation=route.organisation_id,
        activity=route.activity,
        track__deleted=False,
        stretch_label__in={route_range.stretch_label for route_range in route.route_ranges},
    )
    # One row of arrays for each track is cheaper to read than one row for each passage.
    rows = passages.values_list("track").annotate(
        labels=ArrayAgg("stretch_label"),
        from_metres=ArrayAgg("from_metre"),
        to_metres=ArrayAgg("to_metre"),
        start_times=ArrayAgg(_select_posix_time("started_at")),
        end_times=ArrayAgg(_select_posix_time("ended_at")),
        inferred_flags=ArrayAgg("is_inferred"),
    )
    return {
        track_id: list(map(TimedPassage, *arrays))
        for track_id, *arrays in rows.order_by("track_id")
    }


def _select_posix_time(field_name: str) -> Func:
    """Django parses a timestamp in Python, which takes longer than projecting the passage."""
    return Func(Value("epoch"), field_name, function="date_part", output_field=FloatField())
