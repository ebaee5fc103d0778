from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from pytest_django.asserts import assertContains

from accounts.models import User
from accounts.tests.factories import UserFactory
from portal.account.models import DeliveryStatus
from portal.account.services import MAX_MAILS_PER_HOUR
from portal.account.tasks import send_account_mails
from portal.account.tests.links import NEW_PASSWORD, extract_link, set_password


@pytest.fixture
def request_reset(client, db, django_capture_on_commit_callbacks):
    def post_email(email):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post("/portal/password-reset", {"email": email})

    return post_email


def test_field_worker_signs_in_to_the_app_after_a_reset(
    client, api_client, request_reset, mailoutbox
):
    email = UserFactory().email

    request_reset(email.upper())
    set_password(client, mailoutbox[0])

    assert (
        api_client.post("/auth/login", {"email": email, "password": NEW_PASSWORD}).status_code
        == 200
    )


def test_response_does_not_reveal_who_has_an_account(request_reset, mailoutbox):
    emails = [UserFactory().email, UserFactory(is_active=False).email, "unknown@example.com"]

    responses = [request_reset(email) for email in emails]

    assert {response.url for response in responses} == {"/portal/password-reset/sent"}
    assert [mail.to for mail in mailoutbox] == [emails[:1]]


def test_mail_is_in_the_language_of_the_recipient(request_reset, mailoutbox):
    request_reset(UserFactory(language="nb").email)

    assert mailoutbox[0].subject == "Velg nytt passord for Vegmeter"


def test_link_uses_the_public_url_and_not_the_host_header(request_reset, mailoutbox, settings):
    settings.PUBLIC_URL = "https://vegmeter.example.com"

    request_reset(UserFactory().email)

    assert extract_link(mailoutbox[0]).startswith("https://vegmeter.example.com/")


def test_link_works_once(client, request_reset, mailoutbox):
    request_reset(UserFactory().email)
    set_password(client, mailoutbox[0])

    assertContains(client.get(extract_link(mailoutbox[0])), "This link no longer works")


def test_deactivation_invalidates_the_link(client, request_reset, mailoutbox):
    request_reset(UserFactory().email)
    User.objects.update(is_active=False)

    assertContains(client.get(extract_link(mailoutbox[0])), "This link no longer works")


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [
        ("password", "Dette passordet er for vanlig."),
        ("grus-7", "Passordet må ha minst 8 tegn."),
        ("snowplough12", "Passordet er for likt e-postadressen din."),
    ],
)
def test_weak_password_is_refused_in_the_page_language(
    client, request_reset, mailoutbox, password, expected_error
):
    request_reset(UserFactory(email="snowplough12@example.com").email)
    client.post("/portal/language", {"language": "nb"})
    fields = {"new_password1": password, "new_password2": password}

    assertContains(set_password(client, mailoutbox[0], fields), expected_error)


def test_mail_to_one_recipient_is_rate_limited(request_reset, mailoutbox):
    email = UserFactory().email

    for _ in range(MAX_MAILS_PER_HOUR + 1):
        request_reset(email)

    assert len(mailoutbox) == MAX_MAILS_PER_HOUR


def test_mail_is_sent_once_after_an_outage(request_reset, mailoutbox):
    with patch("common.mail.send_mail", side_effect=ConnectionRefusedError):
        request_reset(UserFactory().email)

    send_account_mails()
    send_account_mails()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    ("smtp_code", "expected_status"), [(450, DeliveryStatus.PENDING), (550, DeliveryStatus.FAILED)]
)
def test_only_a_permanent_refusal_ends_the_retries(request_reset, smtp_code, expected_status):
    user = UserFactory()
    error = SMTPRecipientsRefused({user.email: (smtp_code, b"")})

    with patch("common.mail.send_mail", side_effect=error):
        request_reset(user.email)

    assert user.password_mails.get().status == expected_status
