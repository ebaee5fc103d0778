from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.ownership import lock_user
from common.jobs import enqueue_task
from portal.account.models import PasswordMail
from portal.account.tasks import send_password_mails

MAX_MAILS_PER_HOUR = 5


@transaction.atomic
def queue_password_mail(recipient: User) -> bool:
    """Returns False, and queues nothing, if `recipient` has reached MAX_MAILS_PER_HOUR."""
    lock_user(recipient)
    window_start = timezone.now() - timedelta(hours=1)
    recent_mails = PasswordMail.objects.filter(recipient=recipient, created_at__gt=window_start)
    if recent_mails.count() >= MAX_MAILS_PER_HOUR:
        return False
    PasswordMail.objects.create(recipient=recipient)
    enqueue_task(send_password_mails)
    return True
