from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Role
from portal.coverage.tests.pages import get_url, read_text
from projects.tests.factories import ProjectFactory
from roads.models import RoadDataVersion
from roads.tests.factories import get_coordinate
from route_coverage.coverage import calculate_coverage
from route_coverage.models import MaintenanceRoute, WeatherEvent
from route_coverage.tests.factories import (
    DAY,
    WHOLE_DAY,
    build_drive,
    create_event,
    get_time,
    record_track,
)
from tracks.tests.factories import create_track

pytestmark = pytest.mark.usefixtures("supervisor")


@pytest.fixture
def route_data(route):
    return {
        "name": "Route 2",
        "project": route.project_id,
        "activity": "ploughing",
        "interval": "1.5",
        "interval_unit": "hours",
        "schedule": "weather",
        "starts_on": DAY,
        "ranges_text": "EV6 S141D1 m0–3000",
    }


@pytest.fixture
def event_data(route):
    return {"name": "Snowfall", "project": route.project_id, "started_at": f"{DAY}T01:00"}


def test_route_is_saved_with_its_ranges_and_interval(client, route_data):
    client.post(get_url("create"), route_data)

    saved = MaintenanceRoute.objects.get(name="Route 2")
    assert (saved.length_m, saved.max_interval) == (3000, timedelta(minutes=90))


@pytest.mark.parametrize(("activity", "expected"), [("ploughing", "each"), ("salting", "either")])
def test_direction_defaults_by_activity(client, route_data, activity, expected):
    client.post(get_url("create"), route_data | {"activity": activity})

    assert MaintenanceRoute.objects.get(name="Route 2").direction_rule == expected


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("activity", "transport"),
        ("interval", "0.1"),
        ("interval", "nan"),
        ("starts_on", "0027-01-05"),
        ("ranges_text", ";"),
        ("ranges_text", "E6"),
    ],
)
def test_bad_value_is_reported_at_its_field(client, route_data, field_name, value):
    response = client.post(get_url("create"), route_data | {field_name: value})

    assert list(response.context["form"].errors) == [field_name]


def test_project_of_another_organisation_is_refused(client, route_data):
    response = client.post(get_url("create"), route_data | {"project": ProjectFactory().pk})

    assert list(response.context["form"].errors) == ["project"]


@pytest.mark.parametrize("url_name", ["create", "create-event"])
def test_form_leads_a_new_organisation_to_its_first_project(client, sign_in, url_name):
    sign_in()

    assert "/portal/projects/new" in client.get(get_url(url_name)).text


def test_edit_replaces_the_ranges(client, route, route_data):
    client.post(get_url("edit", route.pk), route_data | {"ranges_text": "EV6 S142D1"})

    assert MaintenanceRoute.objects.get().length_m == 1000


def test_route_can_be_renamed_after_its_road_has_left_the_road_data(client, route, route_data):
    RoadDataVersion.objects.update(is_active=False)

    client.post(get_url("edit", route.pk), route_data)

    saved = MaintenanceRoute.objects.get()
    assert (saved.name, saved.ranges) == ("Route 2", route.ranges)


def test_deleted_route_stays_for_the_phones_to_pull(client, route):
    client.post(get_url("delete", route.pk))

    assert MaintenanceRoute.objects.get().deleted


def test_deleted_route_is_not_found(client, route):
    client.post(get_url("delete", route.pk))

    assert client.get(get_url("detail", route.pk)).status_code == 404


def test_preview_adds_the_road_between_two_points_to_the_typed_ranges(client):
    origin, destination = get_coordinate(0, 200), get_coordinate(0, 900)
    data = {
        "origin-lat": origin.lat,
        "origin-lon": origin.lon,
        "destination-lat": destination.lat,
        "destination-lon": destination.lon,
    }

    response = client.post(get_url("preview"), data | {"ranges_text": "EV6 S142D1"})

    assert response.context["preview"]["addedText"] == "EV6 S141D1 m200–900"
    assert "1.7 km in 2 ranges" in read_text(response)


def test_preview_adds_the_roads_of_a_track(client, route):
    track = record_track(route, build_drive(900, 200))

    response = client.post(get_url("preview"), {"track": track.pk})

    assert response.context["preview"]["addedText"] == "EV6 S141D1 m900–200"


def test_preview_ignores_a_track_of_another_organisation(client):
    response = client.post(get_url("preview"), {"track": create_track().pk})

    assert response.context["preview"] == {"addedText": "", "features": []}


def test_event_is_declared_in_local_time_without_an_end(client, event_data):
    client.post(get_url("create-event"), event_data)

    event = WeatherEvent.objects.get()
    assert (event.started_at, event.ended_at) == (get_time("01:00"), None)


def test_event_must_end_after_it_starts(client, event_data):
    response = client.post(get_url("create-event"), event_data | {"ended_at": f"{DAY}T00:30"})

    assert response.context["form"].errors == {"ended_at": ["The event must end after it starts."]}


def test_ending_an_event_sets_its_end_to_now(client, route):
    event = create_event(route.project, "01:00", None)
    before = timezone.now()

    client.post(get_url("end-event", event.pk))

    assert before <= WeatherEvent.objects.get().ended_at <= timezone.now()


def test_ending_an_event_again_keeps_its_end(client, route):
    event = create_event(route.project, "01:00", "02:00")

    client.post(get_url("end-event", event.pk))

    assert WeatherEvent.objects.get().ended_at == get_time("02:00")


def test_deleted_event_causes_no_overrun(client, route):
    event = create_event(route.project, "01:00", "06:00")

    client.post(get_url("delete-event", event.pk))

    assert calculate_coverage(route, WHOLE_DAY).overruns == []


def test_client_sees_who_deleted_an_event(client, route, supervisor, sign_in):
    event = create_event(route.project, "01:00", "06:00")
    client.post(get_url("delete-event", event.pk))
    route.project.clients.add(sign_in(Role.CLIENT, organisation=route.organisation))

    [row] = client.get(get_url("events")).context["page"].rows

    assert (row.deleted, row.updated_by) == (True, supervisor)
