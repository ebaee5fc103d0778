import pytest

from accounts.models import Role
from projects.tests.factories import ProjectFactory
from registrations.photos import delete_photo
from registrations.services import EDITABLE_FIELDS, delete_registration, save_registration
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from workorders.tests.factories import WorkOrderFactory

PATHS = [
    "/portal/registrations",
    "/portal/registrations/{pk}",
    "/portal/registrations/export.csv",
    "/portal/registrations/export.geojson",
]


def create_visible_registration(user, **fields):
    project = ProjectFactory(organisation=user.organisation, name="Granted", clients=[user])
    return RegistrationFactory(organisation=user.organisation, project=project, **fields)


def edit_registration(registration, **changes):
    payload = {name: getattr(registration, name) for name in EDITABLE_FIELDS}
    save_registration(registration.created_by, registration.pk, payload | changes)


def get_history(client, registration):
    return client.get(f"/portal/registrations/{registration.pk}").context["history"]


def test_history_shows_old_and_new_values_in_words(client, sign_in):
    registration = create_visible_registration(sign_in())

    edit_registration(registration, type="deviation", road_ref=None, project_id=None)

    assert get_history(client, registration)[0].changes == [
        ("Type", "Damage", "Deviation"),
        ("Road reference", "EV6 S141D1 m4219", ""),
        ("Project", "Granted", ""),
    ]


def test_history_does_not_name_another_project_to_a_client(client, sign_in):
    registration = create_visible_registration(sign_in(Role.CLIENT))
    other_project = ProjectFactory(organisation=registration.organisation)

    edit_registration(registration, project_id=other_project.pk)
    edit_registration(registration, project_id=registration.project_id)

    assert get_history(client, registration)[0].changes == [("Project", "Not available", "Granted")]


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("relation", ["follow_up_order", "work_order"])
@pytest.mark.parametrize("is_granted", [True, False])
def test_client_sees_an_order_title_only_in_a_granted_project(
    client, sign_in, path, relation, is_granted
):
    user = sign_in(Role.CLIENT)
    project = ProjectFactory(organisation=user.organisation, clients=[user] if is_granted else [])
    order = WorkOrderFactory(organisation=user.organisation, title="Order title", project=project)
    registration = create_visible_registration(user, **{relation: order})

    content = client.get(path.format(pk=registration.pk)).getvalue()

    assert (b"Order title" in content) == is_granted


@pytest.mark.parametrize(("role", "is_visible"), [(Role.SUPERVISOR, True), (Role.CLIENT, False)])
@pytest.mark.parametrize("path", PATHS)
def test_only_a_supervisor_finds_a_deleted_registration(client, sign_in, role, is_visible, path):
    registration = create_visible_registration(sign_in(role), comment="Withdrawn")
    delete_registration(registration.created_by, registration.pk)

    response = client.get(path.format(pk=registration.pk), {"status": "deleted"})

    assert (b"Withdrawn" in response.getvalue()) == is_visible


@pytest.mark.parametrize(("role", "expected_status"), [(Role.SUPERVISOR, 200), (Role.CLIENT, 404)])
def test_only_a_supervisor_opens_a_removed_photo(client, sign_in, role, expected_status):
    registration = create_visible_registration(sign_in(role))
    photo = PhotoFactory(created_by=registration.created_by, registration=registration)

    delete_photo(photo.created_by, photo.pk)

    assert get_history(client, registration)[0].event.action == "photo_removed"
    assert client.get(f"/portal/photos/{photo.pk}/image").status_code == expected_status


@pytest.mark.parametrize("path", [*PATHS[:2], "/portal/map/selection/registration/{pk}"])
def test_markup_in_a_comment_stays_text(client, sign_in, path):
    registration = create_visible_registration(sign_in(), comment="<img src=x>")

    text = client.get(path.format(pk=registration.pk)).text

    assert "&lt;img src=x&gt;" in text
    assert "<img src=x>" not in text
