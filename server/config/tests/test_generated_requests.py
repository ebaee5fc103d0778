"""Valid and invalid requests, generated from openapi.yaml. EXAMPLE_COUNT lengthens the run."""

import os
import re

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from factory.django import mute_signals
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error

from accounts.models import AccessToken
from roads.tests.factories import build_record, publish_records

EXAMPLE_COUNT = int(os.environ.get("EXAMPLE_COUNT", "10"))
REFERENCE_FIELDS = {"projectId", "objectId", "workOrderId", "registrationId"}

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


def clear_references(body):
    """A random id refers to no record, and its 404 would keep the request from being stored."""
    if isinstance(body, dict):
        for name in REFERENCE_FIELDS & body.keys():
            if re.fullmatch(r"[0-9a-f-]{36}", str(body[name]), re.IGNORECASE):
                body[name] = None
        clear_references(body.get("payload"))


@pytest.fixture(autouse=True)
def prepare_server(db, settings, tmp_path):
    settings.TILE_CACHE_DIRECTORY = tmp_path
    publish_records([build_record()])
    # Their receivers would close the connection that holds the test's transaction.
    with mute_signals(request_started, request_finished):
        yield


@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_causes_no_server_error(case, user):
    # Each request gets a new token, because /auth/logout revokes it.
    headers = {"Authorization": f"Bearer {AccessToken.objects.issue_key(user)}"}
    if case.media_type == "application/json":
        clear_references(case.body)

    case.call_and_validate(headers=headers, checks=[not_a_server_error])
