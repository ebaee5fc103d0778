"""The values of a track's speed chart."""

from datetime import timedelta

from django.db.models import Avg, DurationField, ExpressionWrapper, F, Value
from django.db.models.functions import Extract, Floor

from tracks.models import Track

MAX_INTERVAL_COUNT = 120
MIN_INTERVAL = timedelta(seconds=5)


def build_speed_profile(track: Track) -> list[float | None]:
    """Returns the mean speed in m/s per equal interval of the duration, or None without points."""
    interval_count = min(MAX_INTERVAL_COUNT, track.duration // MIN_INTERVAL)
    if interval_count == 0:
        return []
    elapsed = ExpressionWrapper(F("recorded_at") - Value(track.started_at), DurationField())
    position = Extract(elapsed, "epoch") * interval_count / track.duration.total_seconds()
    intervals = track.points.values(index=Floor(position))
    speeds = dict(intervals.annotate(speed=Avg("speed_mps")).values_list("index", "speed"))
    return [speeds.get(index) for index in range(interval_count)]
