import logging

from celery import shared_task
from django.db import transaction

from common.mail import send_template_mail
from workorders.models import PendingAssignmentMail, WorkOrder, WorkOrderStatus

logger = logging.getLogger(__name__)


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
    assignee = order.assignee
    context = {"order": order, "object_count": order.items.count()}
    is_sent = send_template_mail(
        "workorders/mail", "assignment", context, address=assignee.email, language=assignee.language
    )
    if not is_sent:
        logger.warning("The address of user %s was refused permanently.", order.assignee_id)
