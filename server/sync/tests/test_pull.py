from contextlib import contextmanager
from threading import Event
from unittest.mock import patch

import pytest
from django.core.management import call_command
from django.db import transaction

from accounts.models import Role
from accounts.tests.factories import UserFactory
from accounts.viewsets import FieldDataViewSet
from common.cursor import take_snapshot
from common.tests.threads import TIMEOUT_SECONDS, start_thread
from projects.models import Project
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory, build_photo_payload
from sync.tests.factories import build_item, build_project_payload, send_item, send_registration
from sync.tests.pulling import get_item_ids, get_record_ids, pull_changes, pull_page
from tracks.tests.factories import create_track
from workorders.tests.factories import WorkOrderFactory

pytestmark = pytest.mark.django_db(transaction=True)

WRITES = {
    "save": lambda project: project.save(),
    "update_fields": lambda project: project.save(update_fields=["name"]),
    "soft_delete": lambda project: project.soft_delete(),
    "update": lambda project: Project.objects.filter(pk=project.pk).update(name="New"),
    "bulk_update": lambda project: Project.objects.bulk_update([project], ["name"]),
    "upsert": lambda project: Project.objects.bulk_create(
        [project], update_conflicts=True, update_fields=["name"], unique_fields=["id"]
    ),
}


@pytest.fixture(autouse=True)
def small_pages(monkeypatch):
    monkeypatch.setattr(FieldDataViewSet, "page_size", 2)


@pytest.fixture
def client_user(api_client):
    client_user = UserFactory(role=Role.CLIENT)
    api_client.force_authenticate(client_user)
    return client_user


@contextmanager
def hold_uncommitted(record):
    """Saves `record` on another connection, and commits when the block ends."""
    saved, released = Event(), Event()

    @transaction.atomic
    def save_record():
        record.save()
        saved.set()
        released.wait(TIMEOUT_SECONDS)

    future = start_thread(save_record)
    saved.wait(TIMEOUT_SECONDS)
    try:
        yield
    finally:
        released.set()
        future.result()


def test_each_kind_of_write_delivers_only_the_changed_record(api_client, user):
    project, _ = ProjectFactory.create_batch(2, created_by=user)
    page = pull_changes(api_client, "/projects")
    delivered_ids = {}

    for name, write_project in WRITES.items():
        write_project(project)
        page = pull_changes(api_client, "/projects", page["cursor"])
        delivered_ids[name] = get_item_ids(page)

    assert delivered_ids == dict.fromkeys(WRITES, get_record_ids(project))


def test_pages_deliver_each_row_of_one_transaction_once(api_client, user):
    with transaction.atomic():
        projects = ProjectFactory.create_batch(5, created_by=user)

    assert get_item_ids(pull_changes(api_client, "/projects")) == get_record_ids(*projects)


def test_transaction_that_commits_late_is_not_skipped(api_client, user):
    late_project = ProjectFactory.build(created_by=user)
    with hold_uncommitted(late_project):
        ProjectFactory(created_by=user)
        cursor = pull_changes(api_client, "/projects")["cursor"]

    page = pull_changes(api_client, "/projects", cursor)

    assert get_item_ids(page) == get_record_ids(late_project)


def test_transaction_that_commits_between_pages_is_not_skipped(api_client, user):
    late_project = ProjectFactory.build(created_by=user)
    with hold_uncommitted(late_project):
        ProjectFactory.create_batch(3, created_by=user)
        first_page = pull_page(api_client, "/projects")
    last_page = pull_page(api_client, "/projects", first_page["cursor"])

    page = pull_changes(api_client, "/projects", last_page["cursor"])

    assert get_item_ids(page) == get_record_ids(late_project)


def test_open_transaction_does_not_delay_later_changes(api_client, user):
    with hold_uncommitted(ProjectFactory.build(created_by=user)):
        cursor = pull_changes(api_client, "/projects")["cursor"]
        project = ProjectFactory(created_by=user)

        page = pull_changes(api_client, "/projects", cursor)

    assert get_item_ids(page) == get_record_ids(project)


def test_invalid_cursor_restarts_the_pull(api_client, user):
    project = ProjectFactory(created_by=user)

    assert get_item_ids(pull_changes(api_client, "/projects", "æ:\0")) == get_record_ids(project)


@pytest.mark.parametrize("cluster_id_offset", [0, 1], ids=["rolled back", "other cluster"])
def test_cursor_from_before_a_restore_restarts_the_pull(api_client, user, cluster_id_offset):
    project = ProjectFactory(created_by=user)
    cluster_id, snapshot = take_snapshot()
    earlier_snapshot = snapshot if cluster_id_offset else f"{2**60}:{2**60}:"
    with patch(
        "common.pull.take_snapshot", return_value=(cluster_id + cluster_id_offset, earlier_snapshot)
    ):
        cursor = pull_changes(api_client, "/projects")["cursor"]

    assert get_item_ids(pull_changes(api_client, "/projects", cursor)) == get_record_ids(project)


def test_mark_all_changed_delivers_records_again(api_client, user):
    project = ProjectFactory(created_by=user)
    cursor = pull_changes(api_client, "/projects")["cursor"]

    call_command("mark_all_changed")

    assert get_item_ids(pull_changes(api_client, "/projects", cursor)) == get_record_ids(project)


def test_duplicate_item_delivers_its_record_again(api_client, user):
    item = build_item("project", build_project_payload())
    send_item(api_client, item)
    cursor = pull_changes(api_client, "/projects")["cursor"]

    send_item(api_client, item)

    assert get_item_ids(pull_changes(api_client, "/projects", cursor)) == [item["entityId"]]


def test_duplicate_upload_delivers_its_photo_again(api_client, user):
    photo_id = api_client.post("/photos", build_photo_payload(), format="multipart").json()["id"]
    cursor = pull_changes(api_client, "/photos")["cursor"]

    api_client.post("/photos", build_photo_payload(id=photo_id), format="multipart")

    assert get_item_ids(pull_changes(api_client, "/photos", cursor)) == [photo_id]


def test_edit_that_lost_to_a_delete_delivers_the_deletion_again(api_client, user):
    registration = RegistrationFactory(created_by=user, deleted=True)
    cursor = pull_changes(api_client, "/registrations")["cursor"]

    send_registration(api_client, registration.pk)

    [item] = pull_changes(api_client, "/registrations", cursor)["items"]
    assert item["deleted"] is True


def test_new_grant_delivers_older_records(api_client, client_user):
    project = ProjectFactory(organisation=client_user.organisation)
    registration = RegistrationFactory(created_by=project.created_by, project=project)
    cursor = pull_changes(api_client, "/registrations")["cursor"]

    project.clients.add(client_user)
    client_user.refresh_from_db()

    page = pull_changes(api_client, "/registrations", cursor)
    assert get_item_ids(page) == get_record_ids(registration)


def test_withdrawn_grant_removes_its_records(api_client, client_user):
    project = ProjectFactory(organisation=client_user.organisation)
    client_user.granted_projects.set([project])
    cursor = pull_changes(api_client, "/projects")["cursor"]

    client_user.granted_projects.set([])

    page = pull_changes(api_client, "/projects", cursor)
    assert (page["items"], page["removedIds"]) == ([], get_record_ids(project))


def test_registration_moved_out_of_a_granted_project_is_removed(api_client, client_user):
    project = ProjectFactory(organisation=client_user.organisation, clients=[client_user])
    registration = RegistrationFactory(created_by=project.created_by, project=project)
    cursor = pull_changes(api_client, "/registrations")["cursor"]

    project.registrations.update(project=None)

    page = pull_changes(api_client, "/registrations", cursor)
    assert (page["items"], page["removedIds"]) == ([], get_record_ids(registration))


def test_registration_moved_into_a_granted_project_brings_its_photos(api_client, client_user):
    project = ProjectFactory(organisation=client_user.organisation, clients=[client_user])
    registration = RegistrationFactory(created_by=project.created_by)
    photo = PhotoFactory(created_by=project.created_by, registration=registration)
    cursor = pull_changes(api_client, "/photos")["cursor"]

    api_client.force_authenticate(registration.created_by)
    send_registration(api_client, registration.pk, projectId=project.pk)

    api_client.force_authenticate(client_user)
    assert get_item_ids(pull_changes(api_client, "/photos", cursor)) == get_record_ids(photo)


def test_change_in_another_organisation_is_not_mentioned(api_client, user):
    cursor = pull_changes(api_client, "/projects")["cursor"]

    ProjectFactory()

    page = pull_changes(api_client, "/projects", cursor)
    assert (page["items"], page["removedIds"]) == ([], [])


@pytest.mark.parametrize("cursor_suffix", ["", "void"])
def test_records_of_an_ungranted_project_are_neither_named_nor_counted(
    api_client, client_user, cursor_suffix
):
    cursor = pull_changes(api_client, "/registrations")["cursor"]

    RegistrationFactory.create_batch(3, organisation=client_user.organisation)

    page = pull_page(api_client, "/registrations", cursor + cursor_suffix)
    assert (page["items"], page["removedIds"], page["hasMore"]) == ([], [], False)


@pytest.mark.parametrize("path", ["/tracks", "/workorders"])
def test_private_record_of_a_colleague_is_not_mentioned(api_client, user, path):
    colleague = UserFactory(organisation=user.organisation)
    cursor = pull_changes(api_client, path)["cursor"]

    create_track(colleague)
    WorkOrderFactory(assignee=colleague)

    page = pull_changes(api_client, path, cursor)
    assert (page["items"], page["removedIds"]) == ([], [])


def test_role_change_removes_only_what_the_previous_role_could_see(api_client, user):
    earlier_project = ProjectFactory(organisation=user.organisation)
    cursor = pull_changes(api_client, "/projects")["cursor"]

    user.role = Role.CLIENT
    user.save()
    ProjectFactory(organisation=user.organisation)

    page = pull_changes(api_client, "/projects", cursor)
    assert page["removedIds"] == get_record_ids(earlier_project)


def test_client_gets_only_the_id_of_a_deleted_registration(api_client, client_user):
    project = ProjectFactory(organisation=client_user.organisation, clients=[client_user])
    registration = RegistrationFactory(created_by=project.created_by, project=project)
    cursor = pull_changes(api_client, "/registrations")["cursor"]

    registration.soft_delete()

    page = pull_changes(api_client, "/registrations", cursor)
    assert (page["items"], page["removedIds"]) == ([], get_record_ids(registration))
