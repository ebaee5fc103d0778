import pytest

from accounts.models import Role
from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from registry.tests.factories import RegistryObjectFactory
from sync.tests.pulling import get_item_ids, get_record_ids, pull_page
from workorders.services import delete_order
from workorders.tests.actions import edit_order
from workorders.tests.factories import WorkOrderFactory


@pytest.fixture
def granted_project(api_client, user):
    """A project whose client is signed in on `api_client`."""
    client = UserFactory(organisation=user.organisation, role=Role.CLIENT)
    api_client.force_authenticate(client)
    return ProjectFactory(created_by=user, clients=[client])


@pytest.fixture
def record_ids_by_path(user, order, culverts):
    entry = RegistrationFactory(
        created_by=user, type="work_performed", work_order=order, registry_object=culverts[0]
    )
    records = {
        "/workorders": [order],
        "/objects": culverts,
        "/registrations": [entry],
        "/photos": [PhotoFactory(created_by=user, registration=entry)],
    }
    return {path: get_record_ids(*rows) for path, rows in records.items()}


def pull_ids(api_client, path, since=""):
    return get_item_ids(pull_page(api_client, path, since))


def test_pull_lists_the_orders_objects_and_assignee(api_client, user, order, culverts):
    (item,) = pull_page(api_client, "/workorders")["items"]

    assert sorted(item["objectIds"]) == get_record_ids(*culverts)
    assert (item["assigneeId"], item["status"], item["dueDate"]) == (str(user.pk), "assigned", None)


def test_field_worker_sees_only_their_own_orders(api_client, order):
    WorkOrderFactory(organisation=order.organisation)

    assert pull_ids(api_client, "/workorders") == [str(order.pk)]


def test_supervisor_sees_the_orders_of_their_organisation(api_client, order, supervisor):
    WorkOrderFactory()
    api_client.force_authenticate(supervisor)

    assert pull_ids(api_client, "/workorders") == [str(order.pk)]


@pytest.mark.parametrize("path", ["/workorders", "/objects"])
@pytest.mark.parametrize("account", [{"role": Role.LICENCE_ADMIN}, {"licence__status": "revoked"}])
def test_pull_needs_a_field_data_role_and_a_licence(api_client, path, account):
    api_client.force_authenticate(UserFactory(**account))

    assert api_client.get(path).status_code == 403


def test_client_sees_each_ordered_object_once(api_client, user, culverts, granted_project):
    RegistryObjectFactory(organisation=user.organisation)
    WorkOrderFactory.create_batch(
        2, assignee=user, project=granted_project, registry_objects=culverts[:1]
    )

    assert pull_ids(api_client, "/objects") == [str(culverts[0].pk)]


def test_deleted_order_does_not_expose_an_object_of_an_ungranted_order(
    api_client, user, supervisor, order, culverts, granted_project
):
    granted = WorkOrderFactory(assignee=user, project=granted_project, registry_objects=culverts)

    delete_order(actor=supervisor, order_id=granted.pk)

    assert pull_ids(api_client, "/objects") == []


@pytest.mark.django_db(transaction=True)
def test_reassigned_order_is_removed_from_the_phone(api_client, order):
    cursor = pull_page(api_client, "/workorders")["cursor"]

    edit_order(order, assignee=UserFactory(organisation=order.organisation))

    assert pull_page(api_client, "/workorders", cursor)["removedIds"] == [str(order.pk)]


@pytest.mark.django_db(transaction=True)
def test_client_receives_the_records_of_an_order_moved_into_their_project(
    api_client, order, granted_project, record_ids_by_path
):
    cursors = {path: pull_page(api_client, path)["cursor"] for path in record_ids_by_path}

    edit_order(order, project=granted_project)

    pulled_ids = {path: pull_ids(api_client, path, cursor) for path, cursor in cursors.items()}
    assert pulled_ids == record_ids_by_path


@pytest.mark.django_db(transaction=True)
def test_client_loses_the_records_of_an_order_moved_out_of_their_project(
    api_client, order, granted_project, record_ids_by_path
):
    edit_order(order, project=granted_project)
    cursors = {path: pull_page(api_client, path)["cursor"] for path in record_ids_by_path}

    edit_order(order, project=None)

    pages = {path: pull_page(api_client, path, cursor) for path, cursor in cursors.items()}
    assert {path: sorted(page["removedIds"]) for path, page in pages.items()} == record_ids_by_path
