"""Where a track was at a time, and when it was at a position."""

from datetime import datetime
from itertools import groupby

from portal.map.viewport import Bounds
from roads.geometry import get_bounds_around
from tracks.models import Track
from tracks.points import Point, get_step_m

PASSAGE_RADIUS_M = 30


def find_seq_at_time(track: Track, time: datetime) -> int | None:
    """Returns the last point that was recorded by `time`, so that a gap is never filled in."""
    seqs = track.points.order_by("seq").values_list("seq", flat=True)
    seq = seqs.filter(recorded_at__lte=time).last()
    return seqs.first() if seq is None else seq


def list_passages(track: Track, point: Point) -> list[Point]:
    """Returns the nearest point of each visit to the position of `point`, which is one of them."""
    bounds = Bounds(*get_bounds_around(point.coordinate, PASSAGE_RADIUS_M))
    nearby_points = track.points.filter(bounds.build_filter()).list_values()
    # Consecutive points have the same difference between `seq` and their index.
    visits = groupby(enumerate(nearby_points), lambda pair: pair[1].seq - pair[0])
    return [
        min(
            (other for _, other in visit),
            key=lambda other: (other != point, get_step_m(point, other)),
        )
        for _, visit in visits
    ]
