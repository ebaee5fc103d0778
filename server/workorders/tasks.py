import logging
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import translation

from workorders.models import PendingAssignmentMail, WorkOrder, WorkOrderStatus

logger = logging.getLogger(__name__)

PERMANENT_SMTP_CODE = 500


@shared_task
def send_assignment_mails() -> None:
    """Runs after each assignment, and every minute for the mail that an outage held back."""
    for mail_id in PendingAssignmentMail.objects.order_by("pk").values_list("pk", flat=True):
        try:
            _deliver_mail(mail_id)
        except OSError as error:
            logger.warning("Assignment mail %s stays pending: %s", mail_id, type(error).__name__)


@transaction.atomic
def _deliver_mail(mail_id: int) -> None:
    # Only this row is locked, so a slow SMTP server delays no write to the order.
    mails = PendingAssignmentMail.objects.select_for_update(skip_locked=True)
    mail = mails.filter(pk=mail_id).first()
    if mail is None:
        return
    order = mail.work_order
    is_open = not order.deleted and order.status != WorkOrderStatus.COMPLETED
    if is_open and order.assignee_id == mail.recipient_id and order.assignee.is_active:
        _send_assignment_mail(order)
    mail.delete()


def _send_assignment_mail(order: WorkOrder) -> None:
    language = order.assignee.language
    context = {"order": order, "object_count": order.items.count()}
    with translation.override(language):
        subject = render_to_string(f"workorders/mail/{language}/assignment_subject.txt", context)
        body = render_to_string(f"workorders/mail/{language}/assignment_body.txt", context)
    try:
        send_mail(" ".join(subject.split()), body, None, [order.assignee.email])
    except SMTPRecipientsRefused as error:
        if any(code < PERMANENT_SMTP_CODE for code, _ in error.recipients.values()):
            raise
        logger.warning("The address of user %s was refused permanently.", order.assignee_id)
