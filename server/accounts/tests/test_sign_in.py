from datetime import timedelta

import pytest
from django.contrib.auth.hashers import make_password
from django.utils import timezone

from accounts.models import AccessToken, Role, User
from accounts.tests.factories import PASSWORD, UserFactory


def log_in(api_client, email, password=PASSWORD, **fields):
    return api_client.post("/auth/login", {"email": email, "password": password, **fields})


def post_with_key(api_client, key, path="/licence/check"):
    return api_client.post(path, headers={"Authorization": f"Bearer {key}"})


def test_login_returns_the_user(api_client):
    user = UserFactory(role=Role.SUPERVISOR)

    response = log_in(api_client, user.email)

    assert response.json()["user"] == {
        "id": str(user.pk),
        "email": user.email,
        "displayName": user.display_name,
        "orgId": str(user.organisation_id),
        "orgName": user.organisation.name,
        "role": "supervisor",
    }


def test_login_without_licence_returns_a_working_token(api_client):
    key = log_in(api_client, UserFactory(licence=None).email).json()["token"]

    assert post_with_key(api_client, key).status_code == 200


def test_email_is_trimmed_and_case_insensitive(api_client):
    UserFactory(email="Truck@Example.com")

    assert log_in(api_client, "  tRUCK@example.COM ").status_code == 200


@pytest.mark.parametrize(
    "fields", [{"email": "other@example.com"}, {"password": "other"}, {"is_active": False}]
)
def test_every_failed_login_gets_the_same_401(api_client, fields):
    UserFactory(**{"email": "truck@example.com", **fields})

    response = log_in(api_client, "truck@example.com")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_login_ignores_a_revoked_token_in_the_header(api_client):
    api_client.credentials(HTTP_AUTHORIZATION="Bearer revoked")

    assert log_in(api_client, UserFactory().email).status_code == 200


def test_token_key_is_not_stored(api_client):
    key = log_in(api_client, UserFactory().email).json()["token"]

    assert key not in str(AccessToken.objects.values().get())


def test_token_has_the_device_name(api_client):
    log_in(api_client, UserFactory().email, deviceName="Pixel 9")

    assert AccessToken.objects.get().device_name == "Pixel 9"


def test_request_records_the_last_use_of_its_token(api_client):
    key = AccessToken.objects.issue_key(UserFactory())
    start_time = timezone.now()
    AccessToken.objects.update(last_used_at=start_time - timedelta(days=1))

    post_with_key(api_client, key)

    assert AccessToken.objects.get().last_used_at >= start_time


def test_logout_revokes_only_its_own_token(api_client):
    user = UserFactory()
    keys = [AccessToken.objects.issue_key(user) for _ in range(2)]

    post_with_key(api_client, keys[0], "/auth/logout")

    assert [post_with_key(api_client, key).status_code for key in keys] == [401, 200]


def test_password_change_revokes_tokens(api_client):
    user = UserFactory()
    key = AccessToken.objects.issue_key(user)

    user.set_password("another-password")
    user.save()

    assert post_with_key(api_client, key).json()["code"] == "invalid_token"


def test_role_change_revokes_tokens(api_client):
    user = UserFactory()
    key = AccessToken.objects.issue_key(user)

    user.role = Role.SUPERVISOR
    user.save()

    assert post_with_key(api_client, key).json()["code"] == "invalid_token"


def test_password_hash_upgrade_keeps_tokens(api_client):
    user = UserFactory()
    outdated_hash = make_password(PASSWORD, salt="short")
    User.objects.update(password=outdated_hash)
    key = AccessToken.objects.issue_key(user)

    log_in(api_client, user.email)

    assert User.objects.get().password != outdated_hash
    assert post_with_key(api_client, key).status_code == 200


def test_reactivation_does_not_restore_tokens(api_client):
    user = UserFactory()
    key = AccessToken.objects.issue_key(user)

    for is_active in (False, True):
        user.is_active = is_active
        user.save()

    assert post_with_key(api_client, key).status_code == 401
