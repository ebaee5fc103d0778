import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from registrations.models import Registration
from sync.tests.factories import (
    build_item,
    build_project_payload,
    build_registration_payload,
    send_item,
    send_registration,
)

pytestmark = pytest.mark.usefixtures("user")

share_fixtures = settings(suppress_health_check=list(HealthCheck))
ANY_TEXT = st.text(st.characters(), max_size=50)
ANY_JSON = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | ANY_TEXT,
    lambda children: st.lists(children) | st.dictionaries(ANY_TEXT, children),
    max_leaves=4,
)


@pytest.mark.parametrize(
    ("comment", "expected"),
    [
        pytest.param("🚧" * 2000, "🚧" * 2000, id="2000 code points"),
        pytest.param("a\0b", "a\ufffdb", id="NUL"),
        pytest.param("a\ud83d", "a\ufffd", id="lone surrogate"),
        pytest.param(" <b>100%</b>\n", " <b>100%</b>\n", id="markup and whitespace"),
    ],
)
def test_comment_is_stored(api_client, comment, expected):
    send_registration(api_client, comment=comment)

    assert Registration.objects.get().comment == expected


@share_fixtures
@given(name=ANY_TEXT.filter(len))
@example(name="\x1c")
def test_any_project_name_within_the_limit_is_accepted(api_client, name):
    item = build_item("project", build_project_payload(name=name))

    assert send_item(api_client, item).status_code == 200


@share_fixtures
@given(name=st.sampled_from(list(build_registration_payload())), value=ANY_JSON)
@example(name="lat", value=10**400)
@example(name="createdAt", value="0001-01-01T00:00:00+01:00")
def test_no_payload_value_causes_a_server_error(api_client, name, value):
    assert send_registration(api_client, **{name: value}).status_code in (200, 400, 404)


def test_refusal_names_the_comment_limit(api_client):
    response = send_registration(api_client, comment="a" * 2001)

    assert (
        response.json()["detail"] == "comment: Ensure this field has no more than 2000 characters."
    )


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", 90.1),
        ("lon", "NaN"),
        ("accuracyM", "Infinity"),
        ("type", "rumour"),
        ("createdAt", "9999-12-31T23:59:59Z"),
    ],
)
def test_invalid_registration_field_is_named(api_client, name, value):
    response = send_registration(api_client, **{name: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])


@pytest.mark.parametrize(
    ("name", "value"), [("name", ""), ("name", "a" * 81), ("radiusM", 49), ("radiusM", 50_001)]
)
def test_invalid_project_field_is_named(api_client, name, value):
    response = send_item(api_client, build_item("project", build_project_payload(**{name: value})))

    assert (response.status_code, list(response.json()["fields"])) == (400, [name])


@pytest.mark.parametrize(
    "overrides", [{"entity": "user"}, {"op": "merge"}, {"entityId": "7"}, {"payload": None}]
)
def test_malformed_item_is_refused(api_client, overrides):
    response = send_item(api_client, build_item("project", build_project_payload()) | overrides)

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")
