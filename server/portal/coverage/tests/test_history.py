from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Role
from portal.coverage.tests.pages import get_url, open_page, read_pdf_text, read_sheets, read_text
from portal.tests.pages import count_page_queries
from projects.tests.factories import ProjectFactory
from route_coverage.history import save_with_history
from route_coverage.models import MaintenanceRoute, RequirementChange
from route_coverage.tests.factories import DAY, create_event

pytestmark = pytest.mark.usefixtures("supervisor")


@pytest.fixture
def event(route):
    return create_event(route.project, "01:00", "06:00")


@pytest.fixture
def sign_in_client(sign_in, route):
    def create_session(**fields):
        route.project.clients.add(sign_in(Role.CLIENT, organisation=route.organisation, **fields))

    return create_session


def edit_route(client, route, **fields):
    data = {
        "name": route.name,
        "project": route.project_id,
        "activity": route.activity,
        "interval": 2,
        "interval_unit": "hours",
        "schedule": route.schedule,
        "starts_on": DAY,
        "direction_rule": route.direction_rule,
        "ranges_text": "EV6 S141D1 m0–3000",
    }
    client.post(get_url("edit", route.pk), data | fields)


def edit_event(client, event, **fields):
    data = {
        "name": event.name,
        "project": event.project_id,
        "started_at": f"{DAY}T01:00",
        "ended_at": f"{DAY}T06:00",
    }
    client.post(get_url("edit-event", event.pk), data | fields)


def read_history(client, **query):
    return read_text(client.get(get_url("history"), query))


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"interval": 3}, "Cycle time Before: 2 h After: 3 h"),
        ({"name": "Route 9"}, "Name Before: Route 1 After: Route 9"),
        ({"activity": "salting"}, "Activity Before: Ploughing After: Salting"),
        ({"direction_rule": "each"}, "Before: Either direction After: Each direction"),
        ({"schedule": "always"}, "After: Always Applies from After: 5 Jan 2026"),
        (
            {"ranges_text": "EV6 S141D1 m0–2000"},
            "Roads Before: EV6 S141D1 m0–3000 After: EV6 S141D1 m0–2000",
        ),
        ({"ranges_text": "EV6 S141D1 m0–3000\nEV6 S142D1"}, "Roads After: EV6 S142D1"),
    ],
)
def test_client_sees_what_a_route_edit_changed(client, route, sign_in_client, fields, expected):
    edit_route(client, route, **fields)
    sign_in_client()

    assert expected in read_history(client)


def test_client_sees_the_old_end_of_a_shortened_event(client, event, sign_in_client):
    edit_event(client, event, ended_at=f"{DAY}T02:00")
    sign_in_client()

    assert "To Before: 5 Jan 2026, 06:00 After: 5 Jan 2026, 02:00" in read_history(client)


def test_history_is_in_the_users_language(client, route, sign_in_client):
    edit_route(client, route, activity="salting")
    sign_in_client(language="nb")

    assert "Aktivitet Før: Brøyting Etter: Salting" in read_history(client)


def test_save_without_a_change_adds_no_entry(client, route, event):
    edit_route(client, route)
    edit_event(client, event)

    assert not RequirementChange.objects.exists()


def test_each_step_of_an_event_is_logged_with_its_actor(client, route, supervisor):
    data = {"name": "Sleet", "project": route.project_id, "started_at": f"{DAY}T01:00"}

    client.post(get_url("create-event"), data)
    event = route.project.weather_events.get()
    client.post(get_url("end-event", event.pk))
    client.post(get_url("delete-event", event.pk))

    assert [(change.action, change.actor) for change in event.changes.reverse()] == [
        ("created", supervisor),
        ("ended", supervisor),
        ("deleted", supervisor),
    ]


def test_client_sees_a_move_but_nothing_of_the_other_project(client, route, sign_in_client):
    other_project = ProjectFactory(organisation=route.organisation, name="Private project")
    edit_route(client, route, project=other_project.pk, name="Private route")
    sign_in_client()

    text = read_history(client)

    assert "Moved from the project" in text
    assert "Private" not in text


def test_history_is_filtered_by_route(client, route, event):
    edit_route(client, route, interval=3)
    edit_event(client, event, name="Sleet")

    page = client.get(get_url("history"), {"route": route.pk}).context["page"]

    assert [change.name for change in page.rows] == ["Route 1"]


def test_history_has_a_constant_query_count(client, route, event):
    edit_route(client, route, interval=3)
    expected_count = count_page_queries(client, get_url("history"))

    edit_event(client, event, name="Sleet")

    assert count_page_queries(client, get_url("history")) == expected_count


def test_edit_does_not_undo_a_concurrent_deletion(client, route, supervisor):
    client.post(get_url("delete", route.pk))

    save_with_history(route, actor=supervisor)

    assert MaintenanceRoute.objects.get().deleted


def test_every_report_format_lists_an_edit_made_after_the_period(client, route, sign_in_client):
    edit_route(client, route, activity="salting")
    sign_in_client()

    page_text = read_text(open_page(client, "report", project=route.project_id))
    pdf_text = read_pdf_text(open_page(client, "project-pdf", route.project_id))
    sheets = read_sheets(open_page(client, "project-xlsx", route.project_id))

    assert "Activity Before: Ploughing After: Salting" in page_text
    assert "Route 1 Edited Activity Ploughing Salting" in pdf_text
    assert [row[2:] for row in sheets["Changes to the requirements"]] == [
        ("Route 1", "Edited", "Activity", "Ploughing", "Salting")
    ]


def test_report_lists_the_values_of_a_deleted_route(client, route):
    client.post(get_url("delete", route.pk))

    text = read_text(open_page(client, "report", project=route.project_id))

    assert "Deleted Activity Before: Ploughing Cycle time Before: 2 h" in text


def test_report_omits_an_edit_made_before_the_period(client, route):
    edit_route(client, route, interval=3)
    tomorrow = timezone.localdate() + timedelta(days=1)

    response = open_page(client, "report", start=tomorrow, end=tomorrow)

    assert response.context["page"].rows == []
