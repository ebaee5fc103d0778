"""The app's types are generated from the schema, so the responses must match it exactly."""

import json

import pytest
import requests
import schemathesis
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.renderers import OpenApiJsonRenderer

from accounts.tests.factories import PASSWORD, UserFactory
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from sync.tests.factories import send_registration
from workorders.tests.factories import WorkOrderFactory


@pytest.fixture(scope="module")
def schema():
    document = OpenApiJsonRenderer().render(SchemaGenerator().get_schema(public=True))
    return schemathesis.openapi.from_dict(json.loads(document))


def matches_schema(schema, response):
    path, method = response.wsgi_request.path, response.wsgi_request.method
    converted_response = schemathesis.Response(
        status_code=response.status_code,
        headers={name: [value] for name, value in response.items()},
        content=response.content,
        request=requests.Request(method, response.wsgi_request.build_absolute_uri()).prepare(),
        elapsed=0,
        verify=False,
    )
    return schema[path][method].is_valid_response(converted_response)


@pytest.mark.parametrize("path", ["/projects", "/categories", "/registrations", "/photos"])
def test_pull_matches_the_schema(api_client, user, schema, path):
    order = WorkOrderFactory(assignee=user)
    project = ProjectFactory(created_by=user)
    registration = RegistrationFactory(created_by=user, project=project, follow_up_order=order)
    RegistrationFactory(created_by=user, road_ref=None, accuracy_m=None, category="", comment="")
    PhotoFactory(created_by=user, registration=registration, lat=67, lon=15)
    PhotoFactory(created_by=user, stamp_text="")

    response = api_client.get(path)

    assert response.json()["items"]
    assert matches_schema(schema, response)


def test_login_matches_the_schema(api_client, user, schema):
    response = api_client.post("/auth/login", {"email": user.email, "password": PASSWORD})

    assert matches_schema(schema, response)


@pytest.mark.parametrize("fields", [{}, {"licence": None}])
def test_licence_check_matches_the_schema(api_client, schema, fields):
    api_client.force_authenticate(UserFactory(**fields))

    assert matches_schema(schema, api_client.post("/licence/check"))


@pytest.mark.parametrize("lat", [67, 91], ids=["acknowledgement", "refusal"])
def test_outbox_response_matches_the_schema(api_client, user, schema, lat):
    assert matches_schema(schema, send_registration(api_client, lat=lat))


def test_schema_requires_camel_case_names(api_client, user, schema):
    response = send_registration(api_client)

    response.content = response.content.replace(b"updatedAt", b"updated_at")

    assert not matches_schema(schema, response)
