import pytest
from django.contrib.auth import get_user
from pytest_django.asserts import assertContains

from accounts.models import AccessToken
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.throttling import MAX_FAILURES_PER_EMAIL_AND_ADDRESS
from portal.account.tests.links import NEW_PASSWORD, NEW_PASSWORD_FIELDS

pytestmark = pytest.mark.django_db


def post_credentials(client, email, password=PASSWORD, **fields):
    return client.post("/portal/sign-in", {"username": email, "password": password, **fields})


def test_email_is_trimmed_and_case_insensitive(client):
    user = UserFactory()

    post_credentials(client, f" {user.email.upper()} ")

    assert get_user(client) == user


def test_sign_in_returns_to_the_requested_page(client):
    response = post_credentials(client, UserFactory().email, next="/portal/account/password")

    assert response.url == "/portal/account/password"


@pytest.mark.parametrize(("password", "is_active"), [("wrong", True), (PASSWORD, False)])
def test_wrong_password_and_deactivated_account_get_one_message(client, password, is_active):
    response = post_credentials(client, UserFactory(is_active=is_active).email, password)

    assertContains(response, "Wrong e-mail or password.")


def test_repeated_failures_are_throttled(client):
    email = UserFactory().email
    for _ in range(MAX_FAILURES_PER_EMAIL_AND_ADDRESS):
        post_credentials(client, email, "wrong")

    assertContains(post_credentials(client, email), "Too many failed sign-ins.")


def test_sign_out_ends_the_session(client, sign_in):
    sign_in()

    client.post("/portal/sign-out")

    assert get_user(client).is_anonymous


def test_password_change_keeps_this_session(client, sign_in):
    sign_in()

    client.post("/portal/account/password", {"old_password": PASSWORD, **NEW_PASSWORD_FIELDS})

    assert get_user(client).check_password(NEW_PASSWORD)


def test_password_change_signs_out_phones(client, sign_in):
    user = sign_in()
    AccessToken.objects.issue_key(user)

    client.post("/portal/account/password", {"old_password": PASSWORD, **NEW_PASSWORD_FIELDS})

    assert not user.tokens.exists()


def test_password_change_requires_the_current_password(client, sign_in):
    sign_in()

    client.post("/portal/account/password", {"old_password": "wrong", **NEW_PASSWORD_FIELDS})

    assert get_user(client).check_password(PASSWORD)
