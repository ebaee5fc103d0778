"""Answers which vehicles passed a point, and when."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from django.db.models import OuterRef, Q, Subquery
from django.db.models.functions import Greatest, Least

from accounts.models import Role, User
from roads.distances import build_squared_distance
from roads.geometry import Coordinate, get_distance_m
from roads.references.labels import format_stretch
from roads.references.positions import Location
from route_coverage.calculation.intervals import sort_ends
from route_coverage.calculation.spans import RANGE_END_TOLERANCE_M
from route_coverage.models import MaintenanceRoute, Passage, PassageQuerySet
from route_coverage.period import Period
from route_coverage.services import update_pending_passages
from tracks.models import Activity, Track, TrackPoint

# Further from the nearest point, as in a tunnel, the time is interpolated.
MAX_POINT_DISTANCE_M = 50
# A junction splits one pass into two passages, which are both near a point there.
MIN_TIME_BETWEEN_PASSES = timedelta(minutes=1)


class PointPassage(NamedTuple):
    passage: Passage
    passed_at: datetime
    speed_mps: float | None
    is_inferred: bool


def filter_passages_at(user: User, location: Location, period: Period) -> PassageQuerySet:
    """Returns the passages at `location` that `user` may see, newest first.

    Those of a visible track count anywhere. On a visible route, so does the work of the whole
    organisation. A supervisor also gets those of the tracks that their drivers have deleted.
    """
    update_pending_passages(user.organisation_id)
    is_visible = Q(track__in=Track.objects.visible_to(user))
    if _is_on_visible_route(user, location):
        is_visible |= ~Q(activity=Activity.TRANSPORT)
    if user.role != Role.SUPERVISOR:
        is_visible &= Q(track__deleted=False)
    return (
        Passage.objects.filter_overlapping(period)
        .alias(low=Least("from_metre", "to_metre"), high=Greatest("from_metre", "to_metre"))
        .filter(
            is_visible,
            organisation=user.organisation_id,
            stretch_label=format_stretch(location.stretch),
            low__lte=location.metre + RANGE_END_TOLERANCE_M,
            high__gte=location.metre - RANGE_END_TOLERANCE_M,
        )
        .select_related("track")
        .defer("track__overview_paths")
        .order_by("-started_at", "pk")
    )


def measure_passages(
    passages: Sequence[Passage], location: Location, period: Period
) -> list[PointPassage]:
    """Returns each pass of `location` within `period` once, newest first."""
    points = _load_nearest_points(passages, location)
    measured = [_measure_passage(passage, points.get(passage.pk), location) for passage in passages]
    distinct: list[PointPassage] = []
    for item in sorted(measured, key=lambda item: item.passed_at, reverse=True):
        is_repeat = any(_is_same_pass(item, later) for later in distinct)
        if period.start <= item.passed_at < period.end and not is_repeat:
            distinct.append(item)
    return distinct


def _is_on_visible_route(user: User, location: Location) -> bool:
    label = format_stretch(location.stretch)
    routes = MaintenanceRoute.objects.visible_to(user).exclude_deleted()
    metre_ranges = (
        sort_ends(part.from_metre, part.to_metre)
        for route in routes.filter(ranges__contains=[{"stretch_label": label}])
        for part in route.route_ranges
        if part.stretch_label == label
    )
    return any(low <= location.metre <= high for low, high in metre_ranges)


def _load_nearest_points(passages: Sequence[Passage], location: Location) -> dict[int, TrackPoint]:
    """Returns the point nearest to `location` of each passage that has points, by passage id."""
    own_points = TrackPoint.objects.filter(
        track=OuterRef("track"), seq__gte=OuterRef("first_seq"), seq__lte=OuterRef("last_seq")
    )
    distance = build_squared_distance(Coordinate(location.lat, location.lon))
    rows = Passage.objects.filter(pk__in=[passage.pk for passage in passages]).values_list(
        "pk", "track", Subquery(own_points.order_by(distance, "seq").values("seq")[:1])
    )
    keys = {pk: (track_id, seq) for pk, track_id, seq in rows if seq is not None}
    points = TrackPoint.objects.in_bulk(list(keys.values()))
    return {pk: points[key] for pk, key in keys.items()}


def _measure_passage(
    passage: Passage, point: TrackPoint | None, location: Location
) -> PointPassage:
    target = Coordinate(location.lat, location.lon)
    if point and get_distance_m(Coordinate(point.lat, point.lon), target) <= MAX_POINT_DISTANCE_M:
        return PointPassage(passage, point.recorded_at, point.speed_mps, is_inferred=False)
    fraction = (location.metre - passage.from_metre) / (passage.to_metre - passage.from_metre or 1)
    elapsed = (passage.ended_at - passage.started_at) * min(max(fraction, 0), 1)
    return PointPassage(passage, passage.started_at + elapsed, None, is_inferred=True)


def _is_same_pass(earlier: PointPassage, later: PointPassage) -> bool:
    return (
        earlier.passage.track_id == later.passage.track_id
        and earlier.passage.direction == later.passage.direction
        and later.passed_at - earlier.passed_at < MIN_TIME_BETWEEN_PASSES
    )
