"""The tracks behind a route's coverage, reduced to what a user may know of them."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from django.db.models import Exists, OuterRef
from django.urls import reverse
from django.utils.translation import gettext as _

from accounts.models import User
from route_coverage.calculation.intervals import sum_lengths
from route_coverage.calculation.overruns import Overrun
from route_coverage.calculation.spans import Span
from tracks.models import Track


@dataclass(frozen=True)
class TrackLink:
    """Only the vehicle is known of a track in a project that the user is not granted."""

    vehicle_name: str
    name: str = ""
    url: str = ""
    started_at: datetime | None = None


@dataclass(frozen=True)
class Trip:
    """One track's travel on a route."""

    link: TrackLink
    entered_at: datetime
    left_at: datetime
    distance_m: float
    inferred_m: float


def load_track_links(user: User, track_ids: Iterable[UUID]) -> dict[UUID, TrackLink]:
    tracks = Track.objects.filter(organisation=user.organisation_id, pk__in=list(track_ids))
    is_visible = Exists(Track.objects.visible_to(user).filter(pk=OuterRef("pk")))
    rows = tracks.values_list(
        "pk", "vehicle_name", "created_by__display_name", "name", "started_at", is_visible
    )
    list_url = reverse("portal:tracks:index")
    return {
        pk: (
            TrackLink(vehicle_name or driver_name, name, f"{list_url}/{pk}", started_at)
            if is_shared
            else TrackLink(vehicle_name or _("Unnamed vehicle"))
        )
        for pk, vehicle_name, driver_name, name, started_at, is_shared in rows
    }


def group_by_track(spans: Iterable[Span]) -> dict[UUID, list[Span]]:
    groups: defaultdict[UUID, list[Span]] = defaultdict(list)
    for track_id, run in groupby(spans, attrgetter("track_id")):
        groups[track_id].extend(run)
    return dict(groups)


def build_trips(user: User, spans: Iterable[Span]) -> dict[UUID, Trip]:
    """Returns the trips by track id, in the order of `spans`."""
    groups = group_by_track(spans)
    links = load_track_links(user, groups)
    return {
        track_id: Trip(
            link=links[track_id],
            entered_at=datetime.fromtimestamp(group[0].entry_time, UTC),
            left_at=datetime.fromtimestamp(group[-1].exit_time, UTC),
            distance_m=sum_lengths(span.interval for span in group),
            inferred_m=sum_lengths(span.interval for span in group if span.is_inferred),
        )
        for track_id, group in groups.items()
    }


def link_overruns(
    user: User, overruns: list[Overrun], trips: dict[UUID, Trip]
) -> list[tuple[Overrun, list[TrackLink]]]:
    """Pairs each overrun with the tracks before and after it, which can precede the period."""
    earlier_ids = {pk for overrun in overruns for pk in overrun.track_ids} - trips.keys()
    links = load_track_links(user, earlier_ids) | {pk: trip.link for pk, trip in trips.items()}
    return [(overrun, [links[pk] for pk in overrun.track_ids]) for overrun in overruns]
