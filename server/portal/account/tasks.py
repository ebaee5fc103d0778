import logging
from datetime import timedelta
from typing import Any

from celery import shared_task
from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.urls import reverse
from django.utils.http import urlsafe_base64_encode

from accounts.models import User
from common.mail import send_template_mail
from portal.account.models import AccessNotice, DeliveryStatus, PasswordMail

logger = logging.getLogger(__name__)


@shared_task
def send_account_mails() -> None:
    """Runs after each mail is queued, and every minute for mail that an outage held back."""
    for model in (PasswordMail, AccessNotice):
        for mail_id in model.objects.filter(model.IS_DUE).values_list("pk", flat=True):
            try:
                _deliver_mail(model, mail_id)
            except OSError as error:
                error_name = type(error).__name__
                logger.warning("%s %s stays pending: %s", model.__name__, mail_id, error_name)


@transaction.atomic
def _deliver_mail(model: type[PasswordMail | AccessNotice], mail_id: int) -> None:
    mails = model.objects.select_for_update(skip_locked=True)
    if mail := mails.filter(pk=mail_id, status=DeliveryStatus.PENDING).first():
        is_sent = mail.recipient.is_active and _send_mail(mail)
        mail.status = DeliveryStatus.SENT if is_sent else DeliveryStatus.FAILED
        mail.save(update_fields=["status"])


def build_password_path(user: User) -> str:
    encoded_id = urlsafe_base64_encode(str(user.pk).encode())
    token = default_token_generator.make_token(user)
    return reverse("portal:account:set-password", args=[encoded_id, token])


def _send_mail(mail: PasswordMail | AccessNotice) -> bool:
    recipient = mail.recipient
    context: dict[str, Any] = {"recipient": recipient}
    if isinstance(mail, AccessNotice):
        name = "access_notice"
        account_path = reverse("portal:people:detail", args=[mail.event.user_id])
        context |= {"event": mail.event, "link": settings.PUBLIC_URL + account_path}
    else:
        name = "reset" if recipient.has_usable_password() else "invitation"
        context |= {
            "link": settings.PUBLIC_URL + build_password_path(recipient),
            "portal_url": settings.PUBLIC_URL + reverse("portal:home"),
            "validity_days": timedelta(seconds=settings.PASSWORD_RESET_TIMEOUT).days,
        }
    return send_template_mail(
        "portal/account/mail", name, context, address=recipient.email, language=recipient.language
    )
