from dataclasses import dataclass
from datetime import timedelta

from django.db.models import Count, F, Sum
from django_stubs_ext import StrOrPromise

from tracks.models import Activity, TrackQuerySet


@dataclass(frozen=True)
class Totals:
    label: StrOrPromise
    track_count: int
    distance_m: float
    duration: timedelta


def sum_by_activity(tracks: TrackQuerySet) -> list[Totals]:
    """Returns the longest distance first."""
    rows = tracks.values_list("activity").annotate(
        track_count=Count("*"),
        total_m=Sum("distance_m"),
        total_time=Sum(F("ended_at") - F("started_at")),
    )
    return [
        Totals(Activity(activity).label, *values) for activity, *values in rows.order_by("-total_m")
    ]


def add_totals(parts: list[Totals]) -> Totals:
    return Totals(
        label="",
        track_count=sum(part.track_count for part in parts),
        distance_m=sum(part.distance_m for part in parts),
        duration=sum((part.duration for part in parts), timedelta()),
    )
