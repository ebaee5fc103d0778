import logging
from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.urls import reverse
from django.utils.http import urlsafe_base64_encode

from accounts.models import User
from common.mail import send_template_mail
from portal.account.models import DeliveryStatus, PasswordMail

logger = logging.getLogger(__name__)


@shared_task
def send_password_mails() -> None:
    """Runs after each request for a link, and every minute for mail that an outage held back."""
    pending_mails = PasswordMail.objects.filter(status=DeliveryStatus.PENDING)
    for mail_id in pending_mails.values_list("pk", flat=True):
        try:
            _deliver_mail(mail_id)
        except OSError as error:
            logger.warning("Password mail %s stays pending: %s", mail_id, type(error).__name__)


@transaction.atomic
def _deliver_mail(mail_id: int) -> None:
    mails = PasswordMail.objects.select_for_update(skip_locked=True)
    if mail := mails.filter(pk=mail_id, status=DeliveryStatus.PENDING).first():
        is_sent = mail.recipient.is_active and _send_link(mail.recipient)
        mail.status = DeliveryStatus.SENT if is_sent else DeliveryStatus.FAILED
        mail.save(update_fields=["status"])


def build_password_path(user: User) -> str:
    encoded_id = urlsafe_base64_encode(str(user.pk).encode())
    token = default_token_generator.make_token(user)
    return reverse("portal:account:set-password", args=[encoded_id, token])


def _send_link(recipient: User) -> bool:
    context = {
        "recipient": recipient,
        "link": settings.PUBLIC_URL + build_password_path(recipient),
        "portal_url": settings.PUBLIC_URL + reverse("portal:home"),
        "validity_days": timedelta(seconds=settings.PASSWORD_RESET_TIMEOUT).days,
    }
    name = "reset" if recipient.has_usable_password() else "invitation"
    return send_template_mail(
        "portal/account/mail", name, context, address=recipient.email, language=recipient.language
    )
