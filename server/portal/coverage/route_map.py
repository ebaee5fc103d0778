"""A route as map features."""

from collections.abc import Iterable, Iterator
from datetime import timedelta
from typing import NamedTuple

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from portal.coverage.presentation import get_gap_status
from portal.map.features import Feature, Line, Marker
from portal.templatetags.portal_formats import format_distance
from roads.geometry import (
    MeasuredLine,
    Vertices,
    decode_polyline,
    encode_polyline,
)
from roads.references.positions import Interval, merge_intervals
from route_coverage.calculation.intervals import subtract_intervals
from route_coverage.calculation.missed import find_missed_stretches
from route_coverage.calculation.route import RouteRange, slice_route
from route_coverage.calculation.spans import clip_spans
from route_coverage.coverage import Coverage
from route_coverage.models import MaintenanceRoute


class AgeClass(NamedTuple):
    max_age: timedelta
    tone: str
    label: StrOrPromise


AGE_CLASSES = [
    AgeClass(timedelta(hours=2), "success", _("Under 2 hours")),
    AgeClass(timedelta(days=1), "brand", _("2–24 hours")),
    AgeClass(timedelta(days=7), "info", _("1–7 days")),
    AgeClass(timedelta.max, "warning", _("Over 7 days")),
]


class RouteGeometry:
    def __init__(self, route: MaintenanceRoute) -> None:
        self._ranges = route.route_ranges
        self._lines = [MeasuredLine(decode_polyline(stored["path"])) for stored in route.ranges]

    def slice_lines(self, intervals: list[Interval]) -> Iterator[tuple[RouteRange, Vertices]]:
        for route_range, line in zip(self._ranges, self._lines, strict=True):
            for part in slice_route([route_range], intervals):
                fractions = (
                    (end_m - route_range.start_m) / route_range.length_m for end_m in part.interval
                )
                yield part, line.slice_vertices(*fractions)

    def build_end_markers(self) -> list[Marker]:
        """The captions relate the map to the chart's distance axis."""
        ends = [
            (self._lines[0].interpolate_coordinate(0), "mdiPlay", "0 km"),
            (
                self._lines[-1].interpolate_coordinate(1),
                "mdiFlagCheckered",
                format_distance(self._ranges[-1].interval[1]),
            ),
        ]
        return [
            Marker(lat=lat, lon=lon, icon=icon, tone="neutral", caption=caption)
            for (lat, lon), icon, caption in ends
        ]


def build_route_lines(routes: Iterable[MaintenanceRoute]) -> list[Line]:
    return [
        Line(path=stored["path"], label=route_range.label, detail=route.name)
        for route in routes
        for stored, route_range in zip(route.ranges, route.route_ranges, strict=True)
    ]


def build_coverage_features(coverage: Coverage) -> list[Feature]:
    """Colours the route by the time since it was last passed in every required direction."""
    geometry = RouteGeometry(coverage.route)
    features: list[Feature] = [
        Line(path=encode_polyline(vertices), tone=age.tone, label=part.label, detail=str(age.label))
        for age, intervals in _classify_by_age(coverage)
        for part, vertices in geometry.slice_lines(intervals)
    ]
    missed = [stretch.range.interval for stretch in coverage.missed]
    gap = get_gap_status(coverage)
    features += [
        Line(path=encode_polyline(vertices), tone=gap.tone, label=part.label, detail=gap.label)
        for part, vertices in geometry.slice_lines(missed)
    ]
    return [*features, *geometry.build_end_markers()]


def _classify_by_age(coverage: Coverage) -> Iterator[tuple[AgeClass, list[Interval]]]:
    route = coverage.route
    end_time = coverage.measured_until.timestamp()
    remaining: list[Interval] = [(0, route.length_m)]
    *limited_classes, oldest_class = AGE_CLASSES
    for age in limited_classes:
        spans = clip_spans(coverage.spans, end_time - age.max_age.total_seconds(), end_time)
        missed = find_missed_stretches(
            route.route_ranges, spans, is_each_direction=route.is_each_direction
        )
        older_intervals = merge_intervals(stretch.range.interval for stretch in missed)
        yield age, subtract_intervals(remaining, older_intervals)
        remaining = older_intervals
        if not remaining:
            return
    yield (
        oldest_class,
        subtract_intervals(remaining, (item.range.interval for item in coverage.missed)),
    )
