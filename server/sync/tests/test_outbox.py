from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone

from projects.models import Project
from projects.tests.factories import ProjectFactory
from registrations.models import Registration, RegistrationEvent
from registrations.tests.factories import RegistrationFactory
from sync.tests.factories import (
    build_item,
    build_project_payload,
    build_registration_payload,
    send_deletion,
    send_item,
    send_registration,
)
from sync.tests.pulling import pull_page

PAYLOADS = {"project": build_project_payload(), "registration": build_registration_payload()}

pytestmark = pytest.mark.usefixtures("user")


@pytest.mark.parametrize("op", ["create", "update"])
@pytest.mark.parametrize("entity", PAYLOADS)
def test_new_record_is_pulled_as_it_was_sent(api_client, entity, op):
    item = build_item(entity, PAYLOADS[entity], op=op)

    response = send_item(api_client, item)

    [record] = pull_page(api_client, f"/{entity}s")["items"]
    assert {name: record[name] for name in PAYLOADS[entity]} == PAYLOADS[entity]
    assert response.json() == {"id": item["entityId"], "updatedAt": record["updatedAt"]}


def test_author_and_organisation_come_from_the_token(api_client, user):
    send_registration(api_client, createdBy=uuid4(), orgId=uuid4())

    registration = Registration.objects.get()
    assert (registration.created_by, registration.organisation) == (user, user.organisation)


def test_receipt_time_is_stored_beside_the_device_time(api_client):
    start_time = timezone.now()

    send_registration(api_client, createdAt="1970-01-01T00:00:00Z")

    registration = Registration.objects.get()
    assert registration.created_at.year == 1970
    assert registration.received_at >= start_time


def test_duplicate_gets_the_same_acknowledgement(api_client):
    item = build_item("registration", build_registration_payload())

    assert send_item(api_client, item).json() == send_item(api_client, item).json()


def test_late_duplicate_does_not_undo_a_later_edit(api_client):
    item = build_item("registration", build_registration_payload(comment="First"))
    send_item(api_client, item)
    send_registration(api_client, item["entityId"], comment="Second")

    send_item(api_client, item)

    assert Registration.objects.get().comment == "Second"


def test_item_id_cannot_acknowledge_another_record(api_client):
    item = build_item("project", build_project_payload())
    send_item(api_client, item)

    response = send_item(api_client, item | {"entityId": uuid4()})

    assert (response.status_code, response.json()["code"]) == (409, "item_id_reused")


def test_failure_rolls_back_the_idempotency_key_with_the_change(api_client):
    item = build_item("registration", build_registration_payload())
    failure = patch.object(RegistrationEvent, "save", side_effect=RuntimeError)
    with failure, pytest.raises(RuntimeError):
        send_item(api_client, item)

    send_item(api_client, item)

    assert Registration.objects.get().events.count() == 1


def test_refused_item_can_be_corrected_and_sent_again(api_client):
    item = build_item("project", build_project_payload(radiusM=1))
    send_item(api_client, item)

    send_item(api_client, item | {"payload": build_project_payload(radiusM=50)})

    assert Project.objects.get().radius_m == 50


def test_later_arrival_wins_whatever_the_device_time(api_client):
    record_id = uuid4()
    send_registration(api_client, record_id, comment="First", updatedAt="2030-01-01T00:00:00Z")

    send_registration(api_client, record_id, comment="Second", updatedAt="2020-01-01T00:00:00Z")

    assert Registration.objects.get().comment == "Second"


@pytest.mark.parametrize("ops", [("create", "delete", "update"), ("delete", "create", "update")])
@pytest.mark.parametrize("entity", PAYLOADS)
def test_delete_is_never_undone(api_client, entity, ops):
    record_id = uuid4()

    status_codes = {
        send_item(
            api_client, build_item(entity, PAYLOADS[entity], entity_id=record_id, op=op)
        ).status_code
        for op in ops
    }

    [record] = pull_page(api_client, f"/{entity}s")["items"]
    assert (status_codes, record["deleted"]) == ({200}, True)


def test_deleting_a_project_keeps_its_registrations(api_client, user):
    project = ProjectFactory(created_by=user)
    RegistrationFactory(created_by=user, project=project)

    send_deletion(api_client, "project", project.pk)

    assert Registration.objects.exclude_deleted().get().project.deleted


def test_accepted_item_is_announced_to_its_organisation(
    api_client, user, published_changes, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        send_registration(api_client)
        changes_before_commit = list(published_changes)

    assert changes_before_commit == []
    assert published_changes == [(user.organisation_id, "registrations")]
