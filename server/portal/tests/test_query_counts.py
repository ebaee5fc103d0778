"""A list page makes the same number of queries however many rows it shows."""

import pytest

from accounts.models import Role
from accounts.tests.factories import UserFactory
from portal.navigation import NAVIGATION_ITEMS
from portal.tests.pages import count_page_queries
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from registry.tests.factories import RegistryObjectFactory
from tracks.tests.factories import create_track
from workorders.tests.factories import WorkOrderFactory

RECORD_PATHS = [
    "/portal/map?period=all",
    "/portal/map/features?period=all&bbox=0,50,40,80&zoom=5",
    "/portal/map/features?period=all&bbox=0,50,40,80&zoom=16",
    "/portal/photos",
    "/portal/registrations/export.csv",
    "/portal/tracks/export.csv",
]
CASES = [
    *((role, item.url) for item in NAVIGATION_ITEMS for role in item.roles),
    *((role, path) for path in RECORD_PATHS for role in (Role.SUPERVISOR, Role.CLIENT)),
]


def add_one_of_each(user):
    UserFactory()
    worker = UserFactory(organisation=user.organisation)
    project = ProjectFactory(created_by=worker, clients=[user] if user.role == Role.CLIENT else [])
    registry_object = RegistryObjectFactory(organisation=user.organisation)
    order = WorkOrderFactory(assignee=worker, project=project, registry_objects=[registry_object])
    registration = RegistrationFactory(
        created_by=worker, project=project, registry_object=registry_object, follow_up_order=order
    )
    PhotoFactory(created_by=worker, registration=registration)
    PhotoFactory(created_by=worker, project=project)
    for is_recording in (False, True):
        create_track(worker, project_id=project.pk, vehicle_name="", is_recording=is_recording)


@pytest.mark.parametrize(("role", "path"), CASES)
def test_query_count_does_not_grow_with_the_rows(client, sign_in, role, path):
    user = sign_in(role)
    add_one_of_each(user)
    expected_count = count_page_queries(client, path)

    add_one_of_each(user)

    assert count_page_queries(client, path) == expected_count
