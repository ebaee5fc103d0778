from datetime import date
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from threading import Event
from unittest.mock import Mock, patch

import pytest
from kombu.exceptions import OperationalError

from accounts.tests.factories import UserFactory
from workorders.models import WorkOrder
from workorders.services import OrderFields, create_order, delete_order
from workorders.tasks import send_assignment_mails
from workorders.tests.actions import edit_order


@pytest.fixture
def assign_order(user, supervisor, django_capture_on_commit_callbacks):
    def create_and_commit(**values):
        fields = OrderFields(**{"title": "Plough", "assignee": user} | values)
        with django_capture_on_commit_callbacks(execute=True):
            return create_order(actor=supervisor, fields=fields)

    return create_and_commit


@pytest.fixture
def broker_timeout(monkeypatch):
    """Makes the broker hang until the test ends. The event is set when a send has failed."""
    test_end, timeout = Event(), Event()

    def fail_after_test_end():
        test_end.wait(10)
        timeout.set()
        raise OperationalError

    task = Mock(delay=fail_after_test_end, **{"app.conf.task_always_eager": False})
    monkeypatch.setattr("workorders.services.send_assignment_mails", task)
    yield timeout
    test_end.set()


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_line"),
    [
        ("en", "New work order: Plough", "Due: Friday 15 January 2027"),
        ("nb", "Ny arbeidsordre: Plough", "Frist: fredag 15. januar 2027"),
    ],
)
def test_mail_is_in_the_assignees_language(
    user, assign_order, mailoutbox, language, expected_subject, expected_line
):
    assignee = UserFactory(organisation=user.organisation, language=language)

    assign_order(assignee=assignee, due_date=date(2027, 1, 15))

    (mail,) = mailoutbox
    assert (mail.to, mail.subject) == ([assignee.email], expected_subject)
    assert expected_line in mail.body.splitlines()


def test_title_stays_text_in_the_subject(assign_order, mailoutbox):
    assign_order(title="<b>Salt & sand</b>\r\nNorth side")

    assert mailoutbox[0].subject == "New work order: <b>Salt & sand</b> North side"


def test_write_does_not_wait_for_the_broker(assign_order, broker_timeout):
    assign_order()

    assert WorkOrder.objects.exists()
    assert not broker_timeout.is_set()


def test_mail_is_sent_once_after_a_broker_outage(assign_order, broker_timeout, mailoutbox):
    assign_order()

    send_assignment_mails()
    send_assignment_mails()

    assert len(mailoutbox) == 1


def test_mail_is_sent_after_an_smtp_outage(assign_order, mailoutbox):
    with patch("common.mail.send_mail", side_effect=SMTPServerDisconnected):
        assign_order()

    send_assignment_mails()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("smtp_code", "expected_count"), [(450, 1), (550, 0)])
def test_refused_address_is_retried_only_after_a_temporary_error(
    user, assign_order, mailoutbox, smtp_code, expected_count
):
    refusal = SMTPRecipientsRefused({user.email: (smtp_code, b"Mailbox unavailable")})
    with patch("common.mail.send_mail", side_effect=refusal):
        assign_order()

    send_assignment_mails()

    assert len(mailoutbox) == expected_count


def test_only_the_current_assignee_gets_delayed_mail(
    user, assign_order, broker_timeout, mailoutbox
):
    colleague = UserFactory(organisation=user.organisation)
    edit_order(assign_order(), assignee=colleague)

    send_assignment_mails()

    assert [mail.to for mail in mailoutbox] == [[colleague.email]]


def test_deleted_order_sends_no_delayed_mail(supervisor, assign_order, broker_timeout, mailoutbox):
    delete_order(actor=supervisor, order_id=assign_order().pk)

    send_assignment_mails()

    assert mailoutbox == []


def test_edit_sends_no_mail(order, mailoutbox):
    edit_order(order, title="Edited")

    send_assignment_mails()

    assert mailoutbox == []
