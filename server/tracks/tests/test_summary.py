import math
import random
from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import polyline
import pytest

from accounts.tests.factories import UserFactory
from roads.tests.nvdb_records import get_coordinate
from tracks.legs import MAX_LEG_POINT_COUNT, MAX_OVERVIEW_VERTEX_COUNT
from tracks.models import Track, TrackPoint
from tracks.points import Point
from tracks.ranges import build_ranges
from tracks.services import TrackBatch, store_batch
from tracks.signals import points_added
from tracks.speeds import build_speed_profile
from tracks.tests.factories import START_TIME, build_points, create_track

pytestmark = pytest.mark.django_db

# 6 km north, a tunnel of 1 km, and back 1.5 km.
TUNNEL_POINTS = [
    *build_points(range(0, 6001, 10)),
    *build_points(
        [*range(7000, 7500, 10), *range(7500, 5999, -10)],
        started_at=START_TIME + timedelta(seconds=700),
        first_seq=601,
    ),
]


def store_batches(batches, user=None, track_id=None):
    user, track_id = user or UserFactory(), track_id or uuid4()
    for points in batches:
        batch = TrackBatch(
            id=track_id, name="E6", activity="salting", started_at=START_TIME, points=points
        )
        track = store_batch(user, batch)
    return track


def describe_summary(track):
    return (
        track.point_count,
        round(track.distance_m, 3),
        track.overview_paths,
        list(track.legs.values_list("first_seq", "is_gap", "path")),
    )


def test_gap_is_in_the_distance_and_also_reported_alone():
    track = create_track(points=TUNNEL_POINTS)

    assert (track.distance_m, track.gap_distance_m) == pytest.approx((9000, 1000), abs=0.1)
    assert track.gap_count == 1


def test_gap_leg_has_the_references_on_both_sides():
    gap = create_track(points=TUNNEL_POINTS).legs.get(is_gap=True)

    assert (gap.first_road_ref, gap.last_road_ref) == ("EV6 S141D1 m6000", "EV6 S141D1 m7000")


def test_summary_has_the_references_at_both_ends():
    track = store_batches([TUNNEL_POINTS[:700], TUNNEL_POINTS[700:]])

    assert (track.first_road_ref, track.last_road_ref) == ("EV6 S141D1 m0", "EV6 S141D1 m6000")


def test_summary_has_the_latest_point():
    track = store_batches([TUNNEL_POINTS[:700], TUNNEL_POINTS[700:]])

    assert (track.last_lat, track.last_lon) == get_coordinate(0, 6000)
    assert track.last_point_at == TUNNEL_POINTS[-1].recorded_at


@pytest.mark.parametrize(("north_m", "is_found"), [(0, True), (7500, True), (7600, False)])
def test_bounds_cover_all_batches(north_m, is_found):
    store_batches([TUNNEL_POINTS[:700], TUNNEL_POINTS[700:]])

    assert Track.objects.filter_around(get_coordinate(0, north_m), 10).exists() == is_found


@pytest.mark.parametrize("seed", range(3))
def test_summary_is_independent_of_batch_order_and_repeats(seed):
    generator = random.Random(seed)
    size = generator.randint(60, 200)
    batches = 2 * [TUNNEL_POINTS[seq : seq + size] for seq in range(0, len(TUNNEL_POINTS), size)]
    generator.shuffle(batches)

    track = store_batches(batches)

    assert describe_summary(track) == describe_summary(store_batches([TUNNEL_POINTS]))
    assert [row.to_value() for row in track.ranges.all()] == build_ranges(TUNNEL_POINTS)


def test_batches_of_one_point_give_the_same_summary():
    points = [point._replace(seq=seq) for seq, point in enumerate(TUNNEL_POINTS[598:604])]

    track = store_batches([point] for point in points)

    assert describe_summary(track) == describe_summary(store_batches([points]))


def test_batch_does_not_need_the_points_before_the_last_leg():
    track = store_batches([TUNNEL_POINTS[:600]])
    TrackPoint.objects.filter(seq__lt=MAX_LEG_POINT_COUNT - 1).delete()

    track = store_batches([TUNNEL_POINTS[600:]], track.created_by, track.pk)

    assert track.distance_m == pytest.approx(9000, abs=0.1)


def test_parked_track_has_no_distance():
    track = create_track(points=build_points([5] * 10, interval_s=5))

    assert (track.distance_m, len(track.overview_paths)) == (0, 1)


def test_overview_of_a_winding_track_has_a_bounded_size():
    points = [
        Point(seq, *get_coordinate(80 * math.sin(seq), 100 * seq), START_TIME + timedelta(0, seq))
        for seq in range(2000)
    ]

    (path,) = create_track(points=points).overview_paths

    assert 2 <= len(polyline.decode(path)) <= MAX_OVERVIEW_VERTEX_COUNT + 2


@pytest.mark.parametrize(("day", "expected_hours"), [((2026, 10, 24), 11), ((2027, 3, 27), 9)])
def test_night_across_a_daylight_saving_change_has_its_real_duration(day, expected_hours):
    started_at = datetime(*day, 21, tzinfo=ZoneInfo("Europe/Oslo"))
    stopped_at = started_at.replace(day=day[2] + 1, hour=7)

    track = create_track(points=[], started_at=started_at, stopped_at=stopped_at)

    assert track.duration == timedelta(hours=expected_hours)


def test_speed_profile_has_means_and_leaves_a_gap_empty():
    before = [point._replace(speed_mps=point.seq) for point in build_points(range(5))]
    after = build_points(range(6), started_at=START_TIME + timedelta(seconds=70))

    speeds = build_speed_profile(create_track(points=before + after))

    assert speeds == [2, *[None] * 13, 10]


def test_nearest_point_is_found():
    track = create_track(points=build_points(range(0, 100, 10)))

    assert track.points.find_nearest(get_coordinate(30, 42)).road_ref == "EV6 S141D1 m40"


def test_signal_is_sent_only_when_the_summary_grows():
    point_counts = []

    def record_signal(track, **kwargs):
        point_counts.append(track.point_count)

    points_added.connect(record_signal)

    store_batches([TUNNEL_POINTS[:2], TUNNEL_POINTS[4:6], TUNNEL_POINTS[:2], TUNNEL_POINTS[2:4]])

    points_added.disconnect(record_signal)
    assert point_counts == [2, 6]
