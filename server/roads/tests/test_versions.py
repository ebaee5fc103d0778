from datetime import timedelta

import pytest
from django.utils import timezone

from roads.mirror.errors import SnapshotRejectedError
from roads.models import RoadDataVersion, Segment
from roads.tests.factories import build_record, publish_records

pytestmark = pytest.mark.django_db


@pytest.fixture
def records():
    return [build_record(f"EV6 S1D1 m{metre}-{metre + 10}") for metre in range(0, 200, 10)]


@pytest.fixture
def interrupted_run(records, monkeypatch):
    """Publishes 19 records, then stops a run of all 20 just before its activation."""

    def interrupt_run(version):
        raise KeyboardInterrupt

    publish_records(records[:19])
    with monkeypatch.context() as patch:
        patch.setattr("roads.mirror.services._activate_version", interrupt_run)
        with pytest.raises(KeyboardInterrupt):
            publish_records(records)


def test_equal_content_in_another_order_keeps_the_version(records):
    first = publish_records(records)

    second = publish_records(reversed(records))

    assert (second.content_hash, second.published_at) == (first.content_hash, first.published_at)


def test_changed_content_replaces_the_published_segments():
    publish_records([build_record(name="Gamleveien")])

    publish_records([build_record(name="Nyveien")])

    assert [segment.road_name for segment in Segment.objects.all()] == ["Nyveien"]


def test_return_to_earlier_content_restores_its_version(records):
    first = publish_records(records)
    publish_records(records[:19])

    restored = publish_records(records)

    assert restored == first
    assert Segment.objects.filter_published().count() == 20


def test_segment_on_two_pages_is_stored_once(records):
    assert publish_records([*records, records[0]]).segment_count == 20


def test_10_percent_fewer_segments_are_published(records):
    publish_records(records)

    assert publish_records(records[:18]).segment_count == 18


def test_over_10_percent_fewer_segments_are_not_published(records):
    previous = publish_records(records)

    with pytest.raises(SnapshotRejectedError, match="from 20 to 17"):
        publish_records(records[:17])

    assert RoadDataVersion.objects.filter_active().get() == previous


def test_allow_shrink_publishes_fewer_segments(records):
    publish_records(records)

    assert publish_records(records[:1], allow_shrink=True).segment_count == 1


def test_empty_county_is_never_published():
    with pytest.raises(SnapshotRejectedError, match="no segments"):
        publish_records([], allow_shrink=True)


def test_county_over_the_segment_limit_is_refused(records, monkeypatch):
    monkeypatch.setattr("roads.mirror.snapshot.MAX_SEGMENT_COUNT", 19)

    with pytest.raises(SnapshotRejectedError, match="limit of 19 segments"):
        publish_records(records)


@pytest.mark.usefixtures("interrupted_run")
def test_interrupted_run_leaves_the_previous_version_published():
    assert Segment.objects.filter_published().count() == 19


@pytest.mark.usefixtures("interrupted_run")
def test_next_run_removes_the_rows_of_an_interrupted_one(records):
    publish_records(records)

    assert Segment.objects.count() == 20


@pytest.mark.parametrize(("age_days", "is_kept"), [(6, True), (8, False)])
def test_replaced_version_is_kept_for_7_days(records, age_days, is_kept):
    replaced = RoadDataVersion.objects.filter(pk=publish_records(records[:19]).pk)
    publish_records(records)
    replaced.update(retired_at=timezone.now() - timedelta(days=age_days))

    publish_records(records)

    assert replaced.exists() == is_kept
