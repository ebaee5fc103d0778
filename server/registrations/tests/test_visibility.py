import pytest

from accounts.models import Role
from accounts.tests.factories import UserFactory
from projects.models import Project
from projects.tests.factories import ProjectFactory
from registrations.models import Photo, Registration
from registrations.tests.factories import PhotoFactory, RegistrationFactory


def count_visible_records(user):
    return [model.objects.visible_to(user).count() for model in (Project, Registration, Photo)]


@pytest.mark.parametrize(
    ("role", "expected_counts"),
    [
        (Role.FIELD_WORKER, [2, 3, 6]),
        (Role.SUPERVISOR, [2, 3, 6]),
        (Role.CLIENT, [1, 1, 2]),
        (Role.LICENCE_ADMIN, [0, 0, 0]),
    ],
)
def test_visible_records_depend_on_the_role(user, role, expected_counts):
    reader = UserFactory(organisation=user.organisation, role=role)
    granted_project = ProjectFactory(created_by=user, clients=[reader])
    for project in (granted_project, ProjectFactory(created_by=user), None):
        registration = RegistrationFactory(created_by=user, project=project)
        PhotoFactory(created_by=user, registration=registration)
        PhotoFactory(created_by=user, project=project)

    assert count_visible_records(reader) == expected_counts


def test_grant_across_organisations_reveals_nothing(user):
    client = UserFactory(role=Role.CLIENT)
    project = ProjectFactory(created_by=user, clients=[client])
    RegistrationFactory(created_by=user, project=project)
    PhotoFactory(created_by=user, project=project)

    assert count_visible_records(client) == [0, 0, 0]


def test_attached_photo_follows_its_registration_rather_than_its_project(user):
    client = UserFactory(organisation=user.organisation, role=Role.CLIENT)
    project = ProjectFactory(created_by=user, clients=[client])
    PhotoFactory(
        created_by=user, project=project, registration=RegistrationFactory(created_by=user)
    )

    assert not Photo.objects.visible_to(client).exists()
