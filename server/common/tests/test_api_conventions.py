import json
from datetime import datetime
from io import BytesIO
from zoneinfo import ZoneInfo

import pytest
from rest_framework import serializers
from rest_framework.test import APIRequestFactory, force_authenticate
from rest_framework.views import APIView

from common.errors import handle_exception
from common.limits import JSON_REQUEST_MAX_BYTES
from common.parsers import CamelCaseJSONParser
from common.renderers import CamelCaseJSONRenderer
from common.serializers import FiniteFloatField, validate_data

SNAKE_CASE = {"road_ref": [{"distance_m": 1}], "attributes": {"tube_type": "a_b", "innerSize": "1"}}
CAMEL_CASE = {"roadRef": [{"distanceM": 1}], "attributes": {"tube_type": "a_b", "innerSize": "1"}}


class PointSerializer(serializers.Serializer):
    accuracy_m = FiniteFloatField()


class PathSerializer(serializers.Serializer):
    points = PointSerializer(many=True)


def test_renderer_converts_keys_except_inside_attributes():
    assert json.loads(CamelCaseJSONRenderer().render(SNAKE_CASE)) == CAMEL_CASE


def test_parser_converts_keys_except_inside_attributes():
    assert CamelCaseJSONParser().parse(BytesIO(json.dumps(CAMEL_CASE).encode())) == SNAKE_CASE


def test_renderer_writes_times_in_utc():
    time = datetime(2027, 7, 1, 12, tzinfo=ZoneInfo("Europe/Oslo"))

    assert CamelCaseJSONRenderer().render([time]) == b'["2027-07-01T10:00:00Z"]'


def test_validation_error_names_the_nested_field(db):
    with pytest.raises(serializers.ValidationError) as error_info:
        validate_data(PathSerializer, {"points": [{"accuracy_m": 1}, {"accuracy_m": "NaN"}]})

    assert handle_exception(error_info.value, {}).data == {
        "code": "validation_error",
        "detail": "points.1.accuracyM: A valid number is required.",
        "fields": {"points.1.accuracyM": ["A valid number is required."]},
    }


def test_oversized_json_gets_a_refusal_that_names_the_limit(api_client):
    response = api_client.post("/auth/login", {"email": "a" * JSON_REQUEST_MAX_BYTES})

    assert response.status_code == 413
    assert response.json() == {
        "code": "request_too_large",
        "detail": "A JSON request can be at most 2 MB.",
    }


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000, b'{"email": NaN}'], ids=len)
def test_malformed_json_is_a_parse_error(api_client, body):
    response = api_client.post("/auth/login", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("body", ["null", "[]", "7", '{"email": "\\u0000", "password": "a"}'])
def test_json_of_the_wrong_shape_is_a_validation_error(api_client, body):
    response = api_client.post("/auth/login", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_view_without_permission_classes_denies_access(user):
    request = APIRequestFactory().get("/")
    force_authenticate(request, user)

    assert APIView.as_view()(request).status_code == 403


def test_health_needs_no_token(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}
