from datetime import date, datetime, time, timedelta

import pytest
from django.utils import timezone

from projects.tests.factories import ProjectFactory
from route_coverage.coverage import calculate_coverage
from route_coverage.period import Period
from route_coverage.tasks import requeue_pending_tracks
from route_coverage.tests.factories import (
    DAY,
    WHOLE_DAY,
    build_drive,
    create_event,
    create_route,
    get_time,
    record_track,
)
from tracks.tests.factories import create_track

pytestmark = pytest.mark.usefixtures("network")

HOUR = timedelta(hours=1)


def get_days(first_offset, last_offset):
    return Period.from_dates(DAY + timedelta(first_offset), DAY + timedelta(last_offset))


def list_durations(route, period=WHOLE_DAY):
    return [overrun.duration for overrun in calculate_coverage(route, period).overruns]


def test_passages_at_0100_0250_and_0520_give_one_overrun_of_30_minutes(route):
    create_event(route.project, "01:00", "05:20")
    for start in ("01:00", "02:50", "05:20"):
        record_track(route, build_drive(0, 3000, start))

    assert list_durations(route) == [timedelta(minutes=30)]


def test_two_vehicles_that_each_drive_half_cover_the_route(route):
    record_track(route, build_drive(0, 1490))
    record_track(route, build_drive(3000, 1510, "02:00"))

    coverage = calculate_coverage(route, WHOLE_DAY)

    assert (coverage.covered_percent, coverage.missed) == (100, [])


def test_skipped_300_m_is_reported_within_25_m_at_each_end(route):
    detour = build_drive(0, 400, "01:01:41", stretch="1841 KV1 S1D1")
    record_track(route, [*build_drive(0, 1000), *detour, *build_drive(1300, 3000, "01:02:22")])

    [(missed, _)] = calculate_coverage(route, WHOLE_DAY).missed

    assert (missed.from_metre, missed.to_metre) == pytest.approx((1000, 1300), abs=25)


def test_one_trip_covers_half_of_each_direction():
    route = create_route(direction_rule="each")
    record_track(route, build_drive(0, 3000))

    assert calculate_coverage(route, WHOLE_DAY).covered_percent == 50


def test_one_way_stretch_needs_one_direction_only():
    route = create_route("RV80 S1D1", direction_rule="each")
    record_track(route, build_drive(0, 1000, stretch="RV80 S1D1"))

    missed = calculate_coverage(route, WHOLE_DAY).missed

    assert [(part.label, direction) for part, direction in missed] == [("RV80 S1D1 m0–600", -1)]


def test_track_of_another_project_counts(route):
    other_project = ProjectFactory(organisation=route.organisation)
    record_track(route, build_drive(0, 3000), project_id=other_project.pk)

    assert calculate_coverage(route, WHOLE_DAY).covered_percent == 100


def test_track_of_another_organisation_does_not_count(route):
    create_track(points=build_drive(0, 3000))
    requeue_pending_tracks()

    assert calculate_coverage(route, WHOLE_DAY).covered_percent == 0


@pytest.mark.parametrize("activity", ["transport", "salting"])
def test_track_with_another_activity_does_not_count(route, activity):
    record_track(route, build_drive(0, 3000), activity=activity)

    assert calculate_coverage(route, WHOLE_DAY).covered_percent == 0


def test_deleted_track_does_not_count(route):
    record_track(route, build_drive(0, 3000)).soft_delete()

    assert calculate_coverage(route, WHOLE_DAY).covered_percent == 0


def test_passage_over_midnight_is_divided_between_the_days(route):
    record_track(route, build_drive(0, 3000, "23:59"))

    percents = [calculate_coverage(route, get_days(day, day)).covered_percent for day in (0, 1)]

    assert percents == [20, 80]


def test_weather_route_has_no_overrun_without_an_event(route):
    assert list_durations(route) == []


def test_event_of_another_activity_or_project_does_not_apply(route):
    create_event(route.project, "01:00", "09:00", activity="salting")
    create_event(ProjectFactory(organisation=route.organisation), "01:00", "09:00")

    assert list_durations(route) == []


def test_interval_starts_with_the_event(route):
    record_track(route, build_drive(0, 3000, "01:00"))
    create_event(route.project, "10:00", "13:00")

    assert list_durations(route) == [HOUR]


@pytest.mark.parametrize("remaining_time", [None, 5 * HOUR])
def test_event_that_has_not_ended_counts_until_now(route, remaining_time):
    now = timezone.now()
    create_event(route.project, now - 3 * HOUR, remaining_time and now + remaining_time)

    coverage = calculate_coverage(route, Period(now - 24 * HOUR, now + 24 * HOUR))

    [overrun] = coverage.overruns
    assert overrun.duration == HOUR
    assert coverage.is_ongoing(overrun)


def test_future_period_has_no_overrun():
    route = create_route(schedule="always", starts_on=DAY)
    now = timezone.now()

    assert list_durations(route, Period(now + HOUR, now + 24 * HOUR)) == []


def test_passage_before_the_period_sets_the_next_due_time():
    route = create_route(schedule="always", starts_on=DAY, max_interval=timedelta(days=7))
    for start in (get_time("10:00"), get_time("10:00") + timedelta(days=8)):
        record_track(route, build_drive(0, 3000, start))

    assert list_durations(route, get_days(5, 9)) == [timedelta(days=1)]


def test_overrun_over_midnight_is_divided_between_the_days(route):
    create_event(route.project, "21:00", get_time("02:00") + timedelta(days=1))

    assert [list_durations(route, get_days(day, day)) for day in (0, 1)] == [[HOUR], [2 * HOUR]]


def test_requirement_does_not_apply_before_its_first_day():
    route = create_route(schedule="always", starts_on=DAY + timedelta(days=1))

    assert list_durations(route) == []


@pytest.mark.parametrize(
    ("day", "expected"), [(date(2026, 3, 29), 3 * HOUR), (date(2025, 10, 26), 5 * HOUR)]
)
def test_overrun_across_a_daylight_saving_change_lasts_the_elapsed_time(route, day, expected):
    start, end = (timezone.make_aware(datetime.combine(day, time(hour))) for hour in (0, 6))
    create_event(route.project, start, end)

    assert list_durations(route, Period.from_dates(day, day)) == [expected]
