"""Keeps a track's totals, legs and ranges current, reading only the points of its last leg."""

from itertools import pairwise, takewhile

from django.db.models import Count, Q, Sum

from common import limits
from roads.geometry import encode_polyline, simplify_vertices
from tracks.legs import LEG_TOLERANCE_M, build_overview_paths, get_vertices, split_into_legs
from tracks.models import Track, TrackLeg, TrackRange
from tracks.points import Point, get_step_m, is_gap
from tracks.ranges import build_ranges


def extend_summary(track: Track) -> None:
    """Adds the stored points that directly follow the summarised ones. The caller saves `track`.

    Points behind a missing `seq` wait for it, so the order of the batches does not matter.
    """
    initial_count = track.point_count
    while points := _list_next_points(track):
        last_leg = track.legs.last()
        first_seq = last_leg.first_seq if last_leg else 0
        leg_points = track.points.filter(
            seq__range=(first_seq, track.point_count - 1)
        ).list_values()
        _replace_last_leg(track, [*leg_points, *points])
        _extend_ranges(track, leg_points[-1] if leg_points else None, points)
        _extend_bounds(track, points)
        _extend_point_fields(track, points)
    if track.point_count > initial_count:
        _set_leg_totals(track)


def _list_next_points(track: Track) -> list[Point]:
    first_seq = track.point_count
    stored = track.points.filter(seq__range=(first_seq, first_seq + limits.POINTS_PER_UPLOAD))
    numbered_points = enumerate(stored.list_values(), first_seq)
    return [point for _, point in takewhile(lambda pair: pair[0] == pair[1].seq, numbered_points)]


def _replace_last_leg(track: Track, points: list[Point]) -> None:
    track.legs.filter(first_seq=points[0].seq).delete()
    TrackLeg.objects.bulk_create(_build_leg(track, leg) for leg in split_into_legs(points))


def _build_leg(track: Track, points: list[Point]) -> TrackLeg:
    vertices = get_vertices(points)
    leg = TrackLeg(
        track=track,
        first_seq=points[0].seq,
        is_gap=is_gap(points[0], points[1]),
        started_at=points[0].recorded_at,
        ended_at=points[-1].recorded_at,
        first_road_ref=points[0].road_ref,
        last_road_ref=points[-1].road_ref,
        distance_m=sum(get_step_m(*step) for step in pairwise(points)),
        path=encode_polyline(simplify_vertices(vertices, LEG_TOLERANCE_M)),
    )
    leg.min_lon, leg.min_lat = vertices.min(axis=0).tolist()
    leg.max_lon, leg.max_lat = vertices.max(axis=0).tolist()
    return leg


def _extend_ranges(track: Track, previous: Point | None, points: list[Point]) -> None:
    last_row = track.ranges.last()
    ranges = build_ranges(points, last_row.to_value() if last_row else None, previous)
    if last_row:
        last_row.delete()
    TrackRange.objects.bulk_create(TrackRange.from_value(track, value) for value in ranges)


def _extend_bounds(track: Track, points: list[Point]) -> None:
    lats = [point.lat for point in points]
    lons = [point.lon for point in points]
    if track.point_count:
        lats += [track.min_lat, track.max_lat]
        lons += [track.min_lon, track.max_lon]
    track.min_lat, track.max_lat = min(lats), max(lats)
    track.min_lon, track.max_lon = min(lons), max(lons)


def _extend_point_fields(track: Track, points: list[Point]) -> None:
    track.point_count += len(points)
    track.last_lat, track.last_lon = points[-1].coordinate
    track.last_point_at = points[-1].recorded_at
    track.max_speed_mps = max(track.max_speed_mps, *(point.speed_mps or 0 for point in points))
    if labels := [point.road_ref for point in points if point.road_ref]:
        track.first_road_ref = track.first_road_ref or labels[0]
        track.last_road_ref = labels[-1]


def _set_leg_totals(track: Track) -> None:
    totals = track.legs.aggregate(
        total_m=Sum("distance_m", default=0),
        gap_m=Sum("distance_m", filter=Q(is_gap=True), default=0),
        gap_count=Count("first_seq", filter=Q(is_gap=True)),
    )
    track.distance_m = totals["total_m"]
    track.gap_distance_m = totals["gap_m"]
    track.gap_count = totals["gap_count"]
    track.overview_paths = build_overview_paths(track.legs.values_list("is_gap", "path"))
