from unittest.mock import patch

import pytest
from pytest_django.asserts import assertContains

from accounts.models import AuditEvent, Role
from accounts.permissions import CanReadFieldData
from accounts.tests.factories import UserFactory
from portal.account.tasks import send_account_mails

EMAIL = "new@example.com"


@pytest.fixture(autouse=True)
def administrator(sign_in):
    return sign_in(Role.LICENCE_ADMIN)


@pytest.fixture
def supervisor():
    return UserFactory(role=Role.SUPERVISOR, language="en")


@pytest.fixture
def worker(supervisor):
    return UserFactory(organisation=supervisor.organisation)


@pytest.fixture
def post_person(client, supervisor, django_capture_on_commit_callbacks):
    """Posts the profile of a supervisor in the organisation of `supervisor`."""
    profile = {
        "display_name": "Supervisor South",
        "email": EMAIL,
        "role": Role.SUPERVISOR,
        "language": "en",
        "organisation": supervisor.organisation_id,
    }

    def post_form(path, **fields):
        with django_capture_on_commit_callbacks(execute=True):
            client.post(f"/portal/people/{path}", profile | fields)

    return post_form


def list_notices(mailoutbox):
    return [mail for mail in mailoutbox if "/portal/people/" in mail.body]


def test_invitation_is_logged(post_person, administrator):
    post_person("invite")

    assert list(AuditEvent.objects.values_list("action", "actor", "email", "role")) == [
        ("invited", administrator.pk, EMAIL, "supervisor")
    ]


def test_audit_log_shows_both_roles_of_a_role_change(client, post_person, worker):
    post_person(worker.pk)

    assertContains(client.get("/portal/audit-log"), "From field worker to supervisor")


def test_deactivation_and_reactivation_are_logged(post_person, worker):
    post_person(f"{worker.pk}/deactivate")
    post_person(f"{worker.pk}/activate")

    assert [event.action for event in worker.audit_events.all()] == ["reactivated", "deactivated"]


def test_renaming_is_not_logged(post_person, supervisor):
    post_person(supervisor.pk)

    assert not AuditEvent.objects.exists()


def test_only_the_organisations_active_supervisors_are_notified(
    post_person, supervisor, worker, mailoutbox
):
    UserFactory(role=Role.SUPERVISOR)
    UserFactory(role=Role.SUPERVISOR, organisation=supervisor.organisation, is_active=False)

    post_person("invite")

    assert [mail.to for mail in list_notices(mailoutbox)] == [[supervisor.email]]


def test_notice_of_a_promotion_names_the_account_and_the_administrator(
    post_person, administrator, worker, mailoutbox
):
    post_person(worker.pk)

    [notice] = mailoutbox
    assert f"({administrator.email}) has given Supervisor South ({worker.email})" in notice.body


def test_notice_is_in_the_language_of_the_recipient(post_person, supervisor, worker, mailoutbox):
    post_person(supervisor.pk, language="nb")

    post_person(worker.pk)

    assert "har fått en ny driftsleder" in mailoutbox[0].subject


@pytest.mark.parametrize("role", CanReadFieldData.roles)
def test_new_address_of_an_invited_account_is_notified(post_person, mailoutbox, role):
    post_person("invite", role=role)

    post_person(AuditEvent.objects.get().user_id, role=role, email="other@example.com")

    assert "other@example.com" in list_notices(mailoutbox)[1].body


def test_notice_of_an_invited_field_worker_names_the_role(post_person, mailoutbox):
    post_person("invite", role=Role.FIELD_WORKER)

    [notice] = list_notices(mailoutbox)
    assert f"({EMAIL}) access as a field worker" in notice.body


def test_reactivated_supervisor_gets_the_missed_notice(post_person, supervisor, mailoutbox):
    post_person(f"{supervisor.pk}/deactivate")
    post_person("invite", role=Role.FIELD_WORKER)

    post_person(f"{supervisor.pk}/activate")

    assert [mail.to for mail in list_notices(mailoutbox)] == [[supervisor.email]]


def test_reinstated_supervisor_gets_the_missed_notice(post_person, supervisor, mailoutbox):
    post_person(supervisor.pk, role=Role.CLIENT)
    post_person("invite", role=Role.FIELD_WORKER)

    post_person(supervisor.pk)

    assert [mail.to for mail in list_notices(mailoutbox)] == [[supervisor.email]]


def test_invited_administrator_causes_no_notice(post_person, mailoutbox):
    post_person("invite", role=Role.LICENCE_ADMIN)

    assert [mail.to for mail in mailoutbox] == [[EMAIL]]


def test_invitation_by_a_supervisor_causes_no_notice(client, post_person, supervisor, mailoutbox):
    client.force_login(supervisor)

    post_person("invite")

    assert [mail.to for mail in mailoutbox] == [[EMAIL]]


def test_notice_is_sent_once_after_a_mail_outage(post_person, worker, mailoutbox):
    with patch("common.mail.send_mail", side_effect=ConnectionRefusedError):
        post_person(worker.pk)

    send_account_mails()
    send_account_mails()

    assert len(mailoutbox) == 1
