import re
from pathlib import Path

import pytest
from django.core.exceptions import PermissionDenied
from django.http import HttpResponse
from django.test import Client
from django.views.defaults import server_error
from pytest_django.asserts import assertContains

from accounts.models import Role
from accounts.tests.factories import UserFactory
from portal.middleware import PortalMiddleware
from portal.redirects import get_return_url

TEMPLATE_FILES = sorted(Path(__file__).parents[1].glob("**/templates/**/*.html"))
INLINE_CODE_PATTERN = re.compile(r"<style|<script(?![^>]*src=)|\s(style|on[a-z]+|hx-on\S*)=\"")


def test_view_without_declared_roles_is_refused(rf, db):
    request = rf.get("/portal/undeclared")
    request.user = UserFactory(role=Role.SUPERVISOR)

    with pytest.raises(PermissionDenied):
        PortalMiddleware(HttpResponse).process_view(request, lambda _: HttpResponse())


@pytest.mark.parametrize(
    ("role", "expected_url"),
    [
        (Role.FIELD_WORKER, "/portal/account"),
        (Role.SUPERVISOR, "/portal/map"),
        (Role.CLIENT, "/portal/map"),
        (Role.LICENCE_ADMIN, "/portal/licences"),
    ],
)
def test_start_page_depends_on_the_role(client, sign_in, role, expected_url):
    sign_in(role)

    assert client.get("/portal/").url == expected_url


@pytest.mark.parametrize("role", Role)
def test_every_navigation_link_opens_without_a_licence(client, sign_in, role):
    sign_in(role, licence=None)

    navigation = re.search(r"<nav.*?</nav>", client.get("/portal/account").text, re.DOTALL)[0]

    assert {client.get(url).status_code for url in re.findall(r'<a href="(.+?)"', navigation)} == {
        200
    }


def test_htmx_request_without_a_session_reloads_the_page(client):
    response = client.get("/portal/people", headers={"HX-Request": "true"})

    assert (response["HX-Refresh"], response.content) == ("true", b"")


def test_sign_in_does_not_return_to_the_url_of_a_post(client):
    assert client.post("/portal/road-data/18/update").url == "/portal/sign-in?next=/portal/"


def test_pages_are_not_cached(client, sign_in):
    sign_in()

    assert "no-store" in client.get("/portal/people")["Cache-Control"]


def test_content_security_policy_allows_no_inline_code(client):
    policy = client.get("/portal/sign-in")["Content-Security-Policy"]

    assert "default-src 'self'" in policy
    assert "unsafe" not in policy


def test_templates_contain_no_inline_code():
    files = [file for file in TEMPLATE_FILES if INLINE_CODE_PATTERN.search(file.read_text("utf-8"))]

    assert files == []


def test_post_without_a_csrf_token_is_refused(db):
    client = Client(enforce_csrf_checks=True)
    client.force_login(UserFactory(role=Role.LICENCE_ADMIN))

    response = client.post("/portal/organisations/new", {"name": "Contractor"})

    assertContains(response, "The form has expired", status_code=403)


def test_unknown_url_shows_the_error_page_in_the_account_language(client, sign_in):
    sign_in(language="nb")

    assertContains(client.get("/portal/unknown"), "Fant ikke siden", status_code=404)


def test_server_error_page_needs_no_database(rf):
    assertContains(server_error(rf.get("/portal/")), "Something went wrong", status_code=500)


def test_visitor_gets_the_language_of_the_browser(client):
    response = client.get("/portal/sign-in", headers={"Accept-Language": "nb-NO"})

    assertContains(response, "Logg inn")


def test_language_switch_changes_the_pages(client, sign_in):
    sign_in(language="en")

    client.post("/portal/language", {"language": "nb"})

    assertContains(client.get("/portal/account"), "Min konto")


def test_language_switch_is_stored_on_the_account(client, sign_in):
    user = sign_in(language="en")

    client.post("/portal/language", {"language": "nb"})

    user.refresh_from_db()
    assert user.language == "nb"


def test_unknown_language_is_ignored(client, sign_in):
    user = sign_in(language="nb")

    client.post("/portal/language", {"language": "sv"})

    user.refresh_from_db()
    assert user.language == "nb"


@pytest.mark.parametrize(
    ("next_url", "expected_url"),
    [
        ("/portal/people?page=2", "/portal/people?page=2"),
        ("https://example.com/", "/default"),
        ("//example.com/", "/default"),
        ("portal:home", "/default"),
    ],
)
def test_return_url_stays_on_this_server(rf, next_url, expected_url):
    assert get_return_url(rf.get("/", {"next": next_url}), "/default") == expected_url
