import pytest
from django.core.exceptions import PermissionDenied

from accounts.models import Role
from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from sync.tests.factories import build_item, send_deletion, send_item
from tracks.models import Track
from tracks.services import change_track_project
from tracks.tests.factories import build_batch_payload, create_track
from workorders.services import OrderFields, update_order
from workorders.tests.factories import WorkOrderFactory


@pytest.fixture
def project(user):
    return ProjectFactory(created_by=user)


def create_colleague(user, role):
    return UserFactory(organisation=user.organisation, role=role)


def pull_track_ids(api_client, reader):
    api_client.force_authenticate(reader)
    return [item["id"] for item in api_client.get("/tracks").json()["items"]]


def send_project(api_client, track, project):
    item = build_item("track", {"projectId": project.pk}, entity_id=track.pk, op="update")
    return send_item(api_client, item)


@pytest.mark.parametrize(
    ("role", "is_visible"),
    [(Role.FIELD_WORKER, False), (Role.SUPERVISOR, True), (Role.CLIENT, False)],
)
def test_only_a_supervisor_sees_every_drivers_track(api_client, user, role, is_visible):
    track = create_track(user)

    assert bool(pull_track_ids(api_client, create_colleague(user, role))) == is_visible
    assert api_client.get(f"/tracks/{track.pk}").status_code == (200 if is_visible else 404)


def test_supervisor_of_another_organisation_sees_no_track(api_client, user):
    track = create_track(user)

    assert pull_track_ids(api_client, UserFactory(role=Role.SUPERVISOR)) == []
    assert api_client.get(f"/tracks/{track.pk}").status_code == 404


def test_client_sees_the_tracks_of_a_granted_project(api_client, user, project):
    client = create_colleague(user, Role.CLIENT)
    project.clients.add(client)
    track = create_track(user, project_id=project.pk)

    assert pull_track_ids(api_client, client) == [str(track.pk)]


@pytest.mark.django_db(transaction=True)
def test_client_pulls_a_track_when_its_order_joins_a_granted_project(api_client, user, project):
    client = create_colleague(user, Role.CLIENT)
    client.granted_projects.add(project)
    order = WorkOrderFactory(assignee=user)
    track = create_track(user, work_order_id=order.pk)
    api_client.force_authenticate(client)
    cursor = api_client.get("/tracks").json()["cursor"]

    fields = OrderFields(title=order.title, assignee=user, project=project)
    update_order(actor=create_colleague(user, Role.SUPERVISOR), order_id=order.pk, fields=fields)

    items = api_client.get("/tracks", {"since": cursor}).json()["items"]
    assert [item["id"] for item in items] == [str(track.pk)]


def test_track_without_a_project_gets_that_of_its_order(user, project):
    order = WorkOrderFactory(assignee=user, project=project)

    assert create_track(user, work_order_id=order.pk).project == project


def test_project_of_another_organisation_is_not_found(api_client, user):
    payload = build_batch_payload(projectId=str(ProjectFactory().pk))

    assert api_client.post("/tracks", payload).status_code == 404


def test_driver_changes_the_project(api_client, user, project):
    send_project(api_client, create_track(user), project)

    assert Track.objects.get().project == project


def test_move_out_of_a_project_is_recorded(api_client, user, project):
    track = create_track(user, project_id=project.pk)

    send_project(api_client, track, ProjectFactory(created_by=user))

    change = track.project_changes.get()
    assert (change.actor, change.previous_project) == (user, project)


def test_first_project_is_not_recorded_as_a_move(api_client, user, project):
    track = create_track(user)

    send_project(api_client, track, project)

    assert not track.project_changes.exists()


def test_colleague_cannot_change_the_project(api_client, user, project):
    track = create_track(create_colleague(user, Role.FIELD_WORKER))

    assert send_project(api_client, track, project).status_code == 404


def test_supervisors_project_change_survives_the_next_batch(api_client, user, project):
    track = create_track(user, is_recording=True)
    supervisor = create_colleague(user, Role.SUPERVISOR)
    change_track_project(actor=supervisor, track_id=track.pk, project_id=project.pk)

    response = api_client.post("/tracks", build_batch_payload(id=str(track.pk)))

    assert response.json()["projectId"] == str(project.pk)


def test_client_cannot_change_the_project(user, project):
    client = create_colleague(user, Role.CLIENT)
    project.clients.add(client)
    track = create_track(user, project_id=project.pk)

    with pytest.raises(PermissionDenied):
        change_track_project(actor=client, track_id=track.pk, project_id=None)


def test_deleted_track_has_no_detail(api_client, user):
    track = create_track(user)

    send_deletion(api_client, "track", track.pk)

    assert api_client.get(f"/tracks/{track.pk}").status_code == 404
