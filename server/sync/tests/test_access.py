import pytest

from accounts.models import Role
from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory, build_photo_payload
from sync.tests.factories import (
    build_item,
    build_project_payload,
    build_registration_payload,
    send_deletion,
    send_item,
    send_registration,
)
from sync.tests.pulling import get_item_ids, get_record_ids, pull_page

PULL_PATHS = ["/projects", "/categories", "/registrations", "/photos"]
FACTORIES = {"project": ProjectFactory, "registration": RegistrationFactory, "photo": PhotoFactory}
PAYLOADS = {
    "project": build_project_payload(),
    "registration": build_registration_payload(),
    "photo": {"registrationId": None, "projectId": None},
}
INVALID_LICENCES = [
    {"licence": None},
    {"licence__status": "expired"},
    {"licence__status": "revoked"},
]


def get_pull_refusals(api_client):
    responses = [api_client.get(path) for path in PULL_PATHS]
    return {(response.status_code, response.json()["code"]) for response in responses}


def get_upload_status_codes(api_client):
    photo_response = api_client.post("/photos", build_photo_payload(), format="multipart")
    return send_registration(api_client).status_code, photo_response.status_code


def test_pulls_need_a_token(api_client):
    assert get_pull_refusals(api_client) == {(401, "not_authenticated")}


def test_uploads_need_a_token(api_client):
    assert get_upload_status_codes(api_client) == (401, 401)


@pytest.mark.parametrize("fields", INVALID_LICENCES)
def test_pulls_need_an_active_licence(api_client, fields):
    api_client.force_authenticate(UserFactory(**fields))

    assert get_pull_refusals(api_client) == {(403, "licence_required")}


@pytest.mark.parametrize("fields", INVALID_LICENCES)
def test_uploads_need_no_licence(api_client, fields):
    api_client.force_authenticate(UserFactory(**fields))

    assert get_upload_status_codes(api_client) == (200, 201)


def test_licence_administrator_cannot_pull(api_client):
    api_client.force_authenticate(UserFactory(role=Role.LICENCE_ADMIN))

    assert get_pull_refusals(api_client) == {(403, "role_not_allowed")}


@pytest.mark.parametrize("role", [Role.SUPERVISOR, Role.CLIENT, Role.LICENCE_ADMIN])
def test_only_field_workers_upload(api_client, role):
    api_client.force_authenticate(UserFactory(role=role))

    assert get_upload_status_codes(api_client) == (403, 403)


@pytest.mark.parametrize("entity", FACTORIES)
def test_pull_has_the_records_of_the_own_organisation_only(api_client, user, entity):
    record = FACTORIES[entity](organisation=user.organisation)
    FACTORIES[entity]()

    assert get_item_ids(pull_page(api_client, f"/{entity}s")) == get_record_ids(record)


@pytest.mark.parametrize("path", PULL_PATHS)
def test_pull_has_a_constant_query_count(api_client, user, django_assert_num_queries, path):
    for _ in range(3):
        project = ProjectFactory(organisation=user.organisation)
        registration = RegistrationFactory(created_by=user, project=project)
        PhotoFactory(created_by=user, registration=registration)

    with django_assert_num_queries(3):
        pull_page(api_client, path)


@pytest.mark.parametrize("op", ["create", "delete"])
@pytest.mark.parametrize("entity", FACTORIES)
def test_record_of_another_organisation_is_not_found(api_client, user, entity, op):
    item = build_item(entity, PAYLOADS[entity], entity_id=FACTORIES[entity]().pk, op=op)

    response = send_item(api_client, item)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("op", ["update", "delete"])
@pytest.mark.parametrize("entity", FACTORIES)
def test_record_of_a_colleague_cannot_be_changed(api_client, user, entity, op):
    record = FACTORIES[entity](organisation=user.organisation)

    response = send_item(
        api_client, build_item(entity, PAYLOADS[entity], entity_id=record.pk, op=op)
    )

    assert (response.status_code, response.json()["code"]) == (403, "not_owner")


def test_early_deletion_by_a_colleague_does_not_affect_a_record(api_client, user):
    item = build_item("project", build_project_payload())
    send_deletion(api_client, "project", item["entityId"])
    api_client.force_authenticate(UserFactory(organisation=user.organisation))

    send_item(api_client, item)

    assert pull_page(api_client, "/projects")["items"][0]["deleted"] is False
