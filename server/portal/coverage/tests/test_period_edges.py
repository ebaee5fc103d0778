"""A period that holds only part of an interval must not report a stretch as missed."""

from datetime import timedelta

import pytest

from portal.coverage.tests.pages import open_page, read_sheets, read_text
from route_coverage.models import MaintenanceRoute
from route_coverage.tests.factories import DAY, build_drive, create_event, get_time, record_track

pytestmark = pytest.mark.usefixtures("supervisor")

ONE_DAY = timedelta(days=1)


def read_status_and_missed_m(client, route):
    [row] = read_sheets(open_page(client, "project-xlsx", route.project_id))["Coverage"]
    return row[2], row[5]


def test_event_that_ends_just_after_midnight_has_no_missed_stretch(client, route):
    create_event(route.project, get_time("22:00") - ONE_DAY, "00:10")
    record_track(route, build_drive(0, 3000, get_time("23:30") - ONE_DAY))

    assert read_status_and_missed_m(client, route) == ("Requirement met", 0)


def test_event_that_starts_just_before_midnight_has_no_missed_stretch(client, route):
    create_event(route.project, "23:50", get_time("02:00") + ONE_DAY)

    assert "3.0 km Not driven" in read_text(open_page(client, "detail", route.pk))


@pytest.mark.parametrize(
    ("days_since_passage", "expected"),
    [(3, ("Requirement met", 0)), (7, ("Not fully covered", 3000))],
)
def test_weekly_route_is_missed_only_on_a_day_when_it_is_due(
    client, route, days_since_passage, expected
):
    MaintenanceRoute.objects.update(
        schedule="always", starts_on=DAY - 30 * ONE_DAY, max_interval=7 * ONE_DAY
    )
    record_track(route, build_drive(0, 3000, get_time("12:00") - days_since_passage * ONE_DAY))

    assert read_status_and_missed_m(client, route) == expected
