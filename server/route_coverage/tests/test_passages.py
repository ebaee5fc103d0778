import random
from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from route_coverage.calculation.passages import DrivenPassage
from route_coverage.models import PendingTrack
from route_coverage.tasks import requeue_pending_tracks
from route_coverage.tests.factories import build_drive, get_time
from tracks.services import TrackBatch, store_batch
from tracks.tests.factories import create_track

pytestmark = pytest.mark.usefixtures("network")

TUNNEL_DRIVE = [*build_drive(3000, 3500), *build_drive(4500, 4990, "01:02:30")]


@pytest.fixture
def run_jobs(django_capture_on_commit_callbacks):
    return lambda: django_capture_on_commit_callbacks(execute=True)


def list_passages(track):
    return list(track.passages.order_by("started_at"))


def test_upload_stores_a_passage_per_direction(run_jobs):
    points = [*build_drive(0, 1000), *build_drive(990, 400, "01:01:41")]

    with run_jobs():
        track = create_track(points=points, activity="salting")

    assert [
        (str(row), row.started_at, row.ended_at, row.activity) for row in list_passages(track)
    ] == [
        ("EV6 S141D1 m0–1000", get_time("01:00"), get_time("01:01:40"), "salting"),
        ("EV6 S141D1 m1000–400", get_time("01:01:40"), get_time("01:02:40"), "salting"),
    ]


def test_gap_in_a_tunnel_is_an_inferred_passage(run_jobs):
    with run_jobs():
        track = create_track(points=TUNNEL_DRIVE)

    assert [(str(row), row.is_inferred) for row in list_passages(track)] == [
        ("EV6 S141D1 m3000–3500", False),
        ("EV6 S141D1 m3500–4500", True),
        ("EV6 S141D1 m4500–4990", False),
    ]


def test_passages_meet_at_a_section_boundary_between_two_points(run_jobs):
    points = [*build_drive(4600, 4900), *build_drive(100, 500, "01:00:50", stretch="EV6 S142D1")]

    with run_jobs():
        track = create_track(points=points)

    assert list(map(str, list_passages(track))) == ["EV6 S141D1 m4600–5000", "EV6 S142D1 m0–500"]


@pytest.mark.parametrize("seed", range(3))
def test_late_repeated_and_shuffled_batches_give_the_same_passages(run_jobs, seed):
    drive = [*TUNNEL_DRIVE, *build_drive(4980, 4600, "01:03:20")]
    points = [point._replace(seq=seq) for seq, point in enumerate(drive)]
    batches = [points[index : index + 30] for index in range(0, len(points), 30)] * 2
    random.Random(seed).shuffle(batches)
    user = UserFactory()
    fields = {"id": uuid4(), "name": "E6", "activity": "ploughing", "started_at": get_time("01:00")}
    with run_jobs():
        expected_track = create_track(points=points)

    for batch in batches:
        with run_jobs():
            track = store_batch(user, TrackBatch(points=batch, **fields))

    actual, expected = (
        sorted(item.passages.values_list(*DrivenPassage._fields))
        for item in (track, expected_track)
    )
    assert len(expected) == 4
    assert actual == expected


def test_periodic_task_catches_up_with_a_job_that_was_never_queued():
    track = create_track(points=build_drive(0, 1000))

    requeue_pending_tracks()

    assert list(map(str, list_passages(track))) == ["EV6 S141D1 m0–1000"]
    assert not PendingTrack.objects.exists()
