from datetime import timedelta
from typing import NamedTuple

from django.db.models import Count, F, Sum

from tracks.models import Activity, TrackQuerySet


class Totals(NamedTuple):
    activity: str
    track_count: int
    distance_m: float
    gap_distance_m: float
    duration: timedelta

    @property
    def label(self) -> str:
        return str(Activity(self.activity).label)


def sum_by_activity(tracks: TrackQuerySet) -> list[Totals]:
    """Returns the longest distance first."""
    rows = tracks.values_list("activity").annotate(
        track_count=Count("*"),
        total_m=Sum("distance_m"),
        total_gap_m=Sum("gap_distance_m"),
        total_time=Sum(F("ended_at") - F("started_at")),
    )
    return [Totals(*row) for row in rows.order_by("-total_m")]
