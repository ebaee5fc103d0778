import pytest
from django.contrib.auth.forms import AuthenticationForm
from django.utils import timezone

from accounts import throttling
from accounts.models import SignInAttempt, hash_secret
from accounts.tasks import delete_expired_sign_in_data
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.throttling import MAX_FAILURES_PER_EMAIL_AND_ADDRESS, THROTTLE_WINDOW

EMAIL = "truck@example.com"
OWN_ADDRESS = "127.0.0.1"
OTHER_ADDRESS = "192.0.2.1"


@pytest.fixture(autouse=True)
def account(db):
    return UserFactory(email=EMAIL)


def log_in(api_client, password=PASSWORD, email=EMAIL):
    return api_client.post("/auth/login", {"email": email, "password": password})


def create_failures(count, email=EMAIL, ip_address=OWN_ADDRESS, **fields):
    SignInAttempt.objects.bulk_create(
        SignInAttempt(email_hash=hash_secret(email), ip_address=ip_address, **fields)
        for _ in range(count)
    )


def test_repeated_failures_block_even_the_right_password(api_client):
    for _ in range(MAX_FAILURES_PER_EMAIL_AND_ADDRESS):
        log_in(api_client, "wrong", EMAIL.upper())

    response = log_in(api_client)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert 0 < int(response["Retry-After"]) <= THROTTLE_WINDOW.total_seconds()


@pytest.mark.parametrize(
    ("count", "email", "ip_address", "expected_status"),
    [
        (MAX_FAILURES_PER_EMAIL_AND_ADDRESS - 1, EMAIL, OWN_ADDRESS, 200),
        (throttling.MAX_FAILURES_PER_EMAIL - 1, EMAIL, OTHER_ADDRESS, 200),
        (throttling.MAX_FAILURES_PER_EMAIL, EMAIL, OTHER_ADDRESS, 429),
        (throttling.MAX_FAILURES_PER_ADDRESS - 1, "other@example.com", OWN_ADDRESS, 200),
        (throttling.MAX_FAILURES_PER_ADDRESS, "other@example.com", OWN_ADDRESS, 429),
    ],
)
def test_limits_apply_per_email_and_address(api_client, count, email, ip_address, expected_status):
    create_failures(count, email, ip_address)

    assert log_in(api_client).status_code == expected_status


def test_failures_expire_after_the_window(api_client):
    create_failures(MAX_FAILURES_PER_EMAIL_AND_ADDRESS, created_at=timezone.now() - THROTTLE_WINDOW)

    assert log_in(api_client).status_code == 200


def test_successful_sign_in_clears_its_failures(api_client):
    create_failures(3)

    log_in(api_client)

    assert not SignInAttempt.objects.exists()


def test_sign_in_form_shows_the_throttling_as_an_error(rf):
    create_failures(MAX_FAILURES_PER_EMAIL_AND_ADDRESS)

    form = AuthenticationForm(rf.post("/"), {"username": EMAIL, "password": PASSWORD})

    assert form.has_error("__all__", "throttled")


def test_cleanup_deletes_only_expired_attempts():
    create_failures(2, created_at=timezone.now() - THROTTLE_WINDOW)
    create_failures(1)

    delete_expired_sign_in_data()

    assert SignInAttempt.objects.count() == 1
