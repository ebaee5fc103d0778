import json
from datetime import datetime, timedelta

import pytest
from defusedxml import ElementTree
from pytest_django.asserts import assertContains

from accounts.models import Role
from projects.tests.factories import ProjectFactory
from roads.tests.nvdb_records import get_coordinate
from tracks.services import change_track_project
from tracks.tests.factories import START_TIME, build_points, create_track
from workorders.tests.factories import WorkOrderFactory


@pytest.fixture
def track_with_gap(worker):
    after_gap = build_points(range(900, 1001, 10), started_at=START_TIME + timedelta(minutes=2))
    return create_track(worker, build_points(range(0, 101, 10)) + after_gap)


def get_point_context(client, track, **parameters):
    return client.get(f"/portal/tracks/{track.pk}/point", parameters).context


def test_totals_add_up_per_activity(client, worker):
    for activity in ("ploughing", "ploughing", "salting"):
        create_track(worker, activity=activity)

    context = client.get("/portal/tracks").context

    distances = [(item.label, round(item.distance_m)) for item in context["activity_totals"]]
    assert distances == [("Ploughing", 200), ("Salting", 100)]
    assert (context["track_count"], context["total_duration"]) == (3, timedelta(seconds=30))


def test_detail_lists_the_stretches(client, track_with_gap):
    rows = client.get(f"/portal/tracks/{track_with_gap.pk}").context["page"].rows

    assert [str(row) for row in rows] == ["EV6 S141D1 m0–100", "EV6 S141D1 m900–1000"]


def test_detail_lists_the_gap(client, track_with_gap):
    gaps = client.get(f"/portal/tracks/{track_with_gap.pk}").context["gaps"]

    assert [round(gap.distance_m) for gap in gaps] == [800]


def test_speed_chart_has_no_curve_in_a_gap(client, track_with_gap):
    chart = client.get(f"/portal/tracks/{track_with_gap.pk}").context["chart"]

    assert (len(chart.curves), chart.speed_ticks_kmh) == (2, [40, 20, 0])


def test_time_in_the_url_marks_that_moment(client, track_with_gap):
    time = START_TIME + timedelta(seconds=125)

    response = client.get(f"/portal/tracks/{track_with_gap.pk}", {"time": time.isoformat()})

    assert response.context["elapsed_s"] == 125


def test_track_without_points_has_a_page(client, worker):
    track = create_track(worker, [], is_recording=True)

    assert "No positions yet" in client.get(f"/portal/tracks/{track.pk}").text


@pytest.mark.parametrize(("elapsed_s", "expected_metre"), [(5, 50), (60, 100), (9999, 1000)])
def test_point_at_a_time_is_the_last_recorded_by_then(
    client, track_with_gap, elapsed_s, expected_metre
):
    point = get_point_context(client, track_with_gap, elapsed=elapsed_s)["point"]

    assert point.road_ref == f"EV6 S141D1 m{expected_metre}"


def test_point_at_a_position_lists_each_passage(client, worker):
    track = create_track(worker, build_points([*range(0, 500, 10), *range(500, -1, -10)]))
    lat, lon = get_coordinate(15, 200)

    passages = get_point_context(client, track, lat=lat, lon=lon)["passages"]

    assert [(point.recorded_at - START_TIME).seconds for point in passages] == [20, 80]


def test_gpx_starts_a_segment_after_a_gap(client, track_with_gap):
    root = ElementTree.fromstring(client.get("/portal/tracks/export.gpx").getvalue())

    assert [len(segment) for segment in root.iterfind(".//{*}trkseg")] == [11, 11]


def test_gpx_writes_times_in_utc(client, worker):
    started_at = datetime.fromisoformat("2026-07-01T12:30:00+02:00")
    track = create_track(worker, build_points([0, 10], started_at=started_at))

    root = ElementTree.fromstring(client.get(f"/portal/tracks/{track.pk}/export.gpx").getvalue())

    assert root.findtext(".//{*}trkpt/{*}time") == "2026-07-01T10:30:00Z"


def test_geojson_draws_no_line_across_a_gap(client, track_with_gap):
    [feature] = json.loads(client.get("/portal/tracks/export.geojson").getvalue())["features"]

    assert len(feature["geometry"]["coordinates"]) == 2
    assert feature["properties"]["Distance (km)"] == 1


def test_supervisor_changes_the_project(client, worker):
    track, project = create_track(worker), ProjectFactory(created_by=worker)

    client.post(f"/portal/tracks/{track.pk}/project", {"project": project.pk})

    track.refresh_from_db()
    assert track.project == project


def test_project_of_another_organisation_is_refused(client, worker):
    track = create_track(worker)

    response = client.post(
        f"/portal/tracks/{track.pk}/project", {"project": ProjectFactory().pk}, follow=True
    )

    assert "That project no longer exists" in response.text
    assert response.context["track"].project is None


@pytest.mark.parametrize(("status", "expected_count"), [("", 0), ("deleted", 1)])
def test_deleted_track_is_listed_only_on_request(client, worker, status, expected_count):
    create_track(worker).soft_delete()

    page = client.get("/portal/tracks", {"status": status}).context["page"]

    assert page.row_count == expected_count


def test_client_does_not_see_the_title_of_an_order_outside_their_projects(client, sign_in, worker):
    user = sign_in(Role.CLIENT, organisation=worker.organisation)
    project = ProjectFactory(created_by=worker, clients=[user])
    order = WorkOrderFactory(assignee=worker, title="Order title")
    track = create_track(worker, project_id=project.pk, work_order_id=order.pk)

    response = client.get(f"/portal/tracks/{track.pk}")

    assert response.status_code == 200
    assert "Order title" not in response.text


@pytest.mark.parametrize(("role", "is_shown"), [(Role.SUPERVISOR, True), (Role.CLIENT, False)])
def test_only_a_supervisor_sees_the_project_that_a_track_left(client, sign_in, role, is_shown):
    user = sign_in(role)
    previous_project = ProjectFactory(organisation=user.organisation, name="Old contract")
    project = ProjectFactory(organisation=user.organisation, clients=[user])
    track = create_track(project.created_by, project_id=previous_project.pk)

    change_track_project(actor=track.created_by, track_id=track.pk, project_id=project.pk)

    response = client.get(f"/portal/tracks/{track.pk}")
    assertContains(response, "Moved out of Old contract", count=int(is_shown))
