import pytest

from accounts.models import Role
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory


def list_photos(client, **filters):
    return client.get("/portal/photos", filters).context["page"].rows


def test_supervisor_sees_a_photo_without_a_project(client, sign_in):
    photo = PhotoFactory(organisation=sign_in().organisation)

    assert list_photos(client) == [photo]


def test_photo_of_a_registration_is_left_out(client, sign_in):
    registration = RegistrationFactory(organisation=sign_in().organisation)
    PhotoFactory(created_by=registration.created_by, registration=registration)

    assert list_photos(client) == []


@pytest.mark.parametrize(("role", "expected_count"), [(Role.SUPERVISOR, 1), (Role.CLIENT, 0)])
def test_only_a_supervisor_finds_a_deleted_photo(client, sign_in, role, expected_count):
    user = sign_in(role)
    project = ProjectFactory(organisation=user.organisation, clients=[user])
    PhotoFactory(organisation=user.organisation, project=project, deleted=True)

    assert len(list_photos(client, status="deleted")) == expected_count
