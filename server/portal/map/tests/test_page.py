from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from accounts.models import Role
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import RegistrationFactory
from registry.tests.factories import RegistryObjectFactory
from tracks.tests.factories import START_TIME, build_points, create_track
from workorders.tests.factories import WorkOrderFactory


def list_keys(client, **parameters):
    return [item.key for item in client.get("/portal/map", parameters).context["items"]]


def test_map_opens_on_today(client, worker):
    today = RegistrationFactory(created_by=worker, created_at=timezone.now())
    RegistrationFactory(created_by=worker, created_at=timezone.now() - timedelta(days=2))

    assert list_keys(client) == [f"registration:{today.pk}"]


def test_map_opens_on_the_last_week_while_today_has_no_records(client, worker):
    recent = RegistrationFactory(created_by=worker, created_at=timezone.now() - timedelta(days=2))
    RegistrationFactory(created_by=worker, created_at=timezone.now() - timedelta(days=8))

    assert list_keys(client) == [f"registration:{recent.pk}"]


def test_link_from_a_project_shows_all_of_its_dates(client, worker):
    project = ProjectFactory(created_by=worker)
    created_at = timezone.now() - timedelta(days=90)
    registration = RegistrationFactory(created_by=worker, project=project, created_at=created_at)
    RegistrationFactory(created_by=worker)

    assert list_keys(client, project=project.pk) == [f"registration:{registration.pk}"]


@pytest.mark.parametrize(("day", "expected_count"), [("2026-07-01", 0), ("2026-07-02", 1)])
def test_day_starts_at_midnight_in_norway(client, worker, day, expected_count):
    RegistrationFactory(created_by=worker, created_at=datetime(2026, 7, 1, 22, 0, tzinfo=UTC))

    assert len(list_keys(client, start=day, end=day)) == expected_count


@pytest.mark.parametrize(
    ("filters", "expected_kinds"),
    [
        ({}, {"registration", "track"}),
        ({"type": "damage"}, {"registration"}),
        ({"type": "tracks"}, {"track"}),
        ({"activity": "ploughing"}, {"track"}),
        ({"type": "damage", "activity": "ploughing"}, {"registration", "track"}),
        ({"type": "deviation", "activity": "salting"}, set()),
    ],
)
def test_type_and_activity_choose_the_kinds(client, worker, filters, expected_kinds):
    RegistrationFactory(created_by=worker)
    create_track(worker)

    keys = list_keys(client, period="all", **filters)

    assert {key.partition(":")[0] for key in keys} == expected_kinds


def test_hidden_dates_do_not_affect_a_named_period(client, worker):
    RegistrationFactory(created_by=worker)

    assert len(list_keys(client, period="all", end="0002-01-01")) == 1


def test_person_filter_keeps_that_author(client, worker):
    track = create_track(worker)
    RegistrationFactory(organisation=worker.organisation)

    assert list_keys(client, person=worker.pk) == [f"track:{track.pk}"]


def test_recording_track_is_listed_before_newer_records(client, worker):
    track = create_track(worker, is_recording=True)
    RegistrationFactory(created_by=worker, created_at=START_TIME + timedelta(hours=1))

    assert list_keys(client, period="all")[0] == f"track:{track.pk}"


@pytest.mark.parametrize(("day", "expected_count"), [("2027-01-05", 1), ("2027-01-06", 0)])
def test_night_track_is_shown_on_both_days_and_counted_on_the_first(
    client, worker, day, expected_count
):
    before_midnight = datetime(2027, 1, 5, 22, 59, 30, tzinfo=UTC)
    create_track(worker, build_points(range(0, 1001, 10), started_at=before_midnight))

    context = client.get("/portal/map", {"start": day, "end": day}).context

    assert len(context["items"]) == 1
    assert round(context["distance_km"]) == expected_count
    assert client.get(context["urls"]["tracks"]).context["track_count"] == expected_count


@pytest.mark.parametrize(("count", "expected_label"), [(1, "registration"), (2, "registrations")])
def test_registration_total_has_the_plural_form_of_its_count(client, worker, count, expected_label):
    RegistrationFactory.create_batch(count, created_by=worker)

    assert f">{expected_label}<" in client.get("/portal/map?period=all").content.decode()


def test_totals_leave_out_deleted_records(client, worker):
    for is_deleted in (False, True):
        RegistrationFactory(created_by=worker, deleted=is_deleted)
        WorkOrderFactory(assignee=worker, due_date=date(2020, 1, 1), deleted=is_deleted)
    create_track(worker, build_points(range(0, 2001, 20)))
    create_track(worker).soft_delete()

    context = client.get("/portal/map?period=all").context

    assert (context["registration_count"], context["overdue_count"]) == (1, 1)
    assert context["distance_km"] == pytest.approx(2, abs=0.01)


@pytest.mark.parametrize(
    "query", ["start=2027-02-01&end=2027-01-01", "end=9999-12-31", "period=x", "project=x"]
)
def test_invalid_filter_shows_an_error_and_no_records(client, worker, query):
    RegistrationFactory(created_by=worker)

    context = client.get(f"/portal/map?{query}").context

    assert context["form"].errors
    assert context["items"] == []


def test_client_can_filter_only_by_authors_in_granted_projects(client, sign_in):
    user = sign_in(Role.CLIENT)
    project = ProjectFactory(organisation=user.organisation, clients=[user])
    visible = RegistrationFactory(organisation=user.organisation, project=project)
    RegistrationFactory(organisation=user.organisation)

    form = client.get("/portal/map").context["form"]

    assert list(form.fields["person"].queryset) == [visible.created_by]


def test_client_sees_a_done_entry_through_its_order(client, sign_in):
    user = sign_in(Role.CLIENT)
    project = ProjectFactory(organisation=user.organisation, clients=[user])
    order = WorkOrderFactory(organisation=user.organisation, project=project)
    entry = RegistrationFactory(organisation=user.organisation, work_order=order)

    assert list_keys(client, period="all") == [f"registration:{entry.pk}"]


def test_search_result_keeps_markup_as_text(client, worker):
    RegistryObjectFactory(organisation=worker.organisation, name="Outlet <b>7</b>")

    response = client.get("/portal/map/search", {"text": "outlet", "lat": 67, "lon": 15})

    assert "Outlet &lt;b&gt;7&lt;/b&gt;" in response.json()["html"]


def test_search_says_when_it_omits_results(client, worker):
    RegistryObjectFactory.create_batch(9, organisation=worker.organisation, name="Outlet")

    response = client.get("/portal/map/search", {"text": "outlet", "lat": 67, "lon": 15})

    assert "There are more results." in response.json()["html"]


def test_map_of_a_fresh_install_says_why_it_is_blank(client, sign_in):
    sign_in()

    assert "There is no road data yet." in client.get("/portal/map").text


def test_list_of_a_new_organisation_does_not_blame_the_filters(client, sign_in):
    sign_in()

    assert "as soon as a phone has synced" in client.get("/portal/map").text
