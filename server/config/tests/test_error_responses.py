from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection
from pytest_django.asserts import assertContains


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("path", ["/unknown", "/tracks/7", "/tiles/light/a/b/c.png"])
def test_unknown_url_is_a_json_error(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_unknown_url_is_a_page_in_a_browser(client):
    assert "<html" in client.get("/unknown", headers={"Accept": "text/html"}).text


def test_unknown_host_is_a_json_error(client):
    response = client.get("/projects", headers={"Host": "other.example.com"})

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize(
    ("error", "expected"),
    [(OperationalError, (503, "database_unavailable")), (KeyError, (500, "server_error"))],
)
def test_exception_in_a_view_is_a_json_error(api_client, user, monkeypatch, error, expected):
    monkeypatch.setattr("common.pull.take_snapshot", Mock(side_effect=error))
    api_client.raise_request_exception = False

    assert get_error(api_client.get("/projects")) == expected


@pytest.mark.parametrize("path", ["/portal/work-orders", "/admin/"])
def test_database_outage_gives_a_page_with_status_503(client, user, path):
    client.force_login(user)
    client.raise_request_exception = False

    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = client.get(path)

    assertContains(response, "<html", status_code=503)
