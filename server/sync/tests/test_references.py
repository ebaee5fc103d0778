from uuid import uuid4

import pytest

from projects.tests.factories import ProjectFactory
from registrations.models import Registration
from registry.tests.factories import RegistryObjectFactory
from sync.tests.factories import send_deletion, send_registration
from sync.tests.pulling import pull_page
from workorders.tests.factories import WorkOrderFactory

FACTORIES = {
    "projectId": ProjectFactory,
    "objectId": RegistryObjectFactory,
    "workOrderId": WorkOrderFactory,
}


@pytest.mark.parametrize("name", FACTORIES)
def test_reference_to_a_deleted_record_is_accepted(api_client, user, name):
    target = FACTORIES[name](organisation=user.organisation, deleted=True)

    send_registration(api_client, **{name: target.pk})

    assert pull_page(api_client, "/registrations")["items"][0][name] == str(target.pk)


@pytest.mark.parametrize("name", FACTORIES)
def test_reference_to_another_organisation_is_refused_like_an_unknown_one(api_client, user, name):
    foreign_response = send_registration(api_client, **{name: FACTORIES[name]().pk})
    unknown_response = send_registration(api_client, **{name: uuid4()})

    assert foreign_response.status_code == 404
    assert foreign_response.json() == unknown_response.json()


def test_reference_to_a_project_deleted_before_its_upload_is_dropped(api_client, user):
    project_id = uuid4()
    send_deletion(api_client, "project", project_id)

    send_registration(api_client, projectId=project_id)

    assert Registration.objects.get().project is None
