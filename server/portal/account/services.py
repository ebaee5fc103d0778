from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.models import AuditEvent, Role, User
from accounts.ownership import lock_user
from accounts.permissions import CanReadFieldData
from accounts.services import record_account_changes
from common.jobs import enqueue_task
from portal.account.models import AccessNotice, PasswordMail
from portal.account.tasks import send_account_mails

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
    enqueue_task(send_account_mails)
    return True


@transaction.atomic
def save_account(user: User, *, actor: User, update_fields: list[str] | None = None) -> None:
    """Saves `user` and writes the changes of access to the audit log.

    A licence administrator may see no field data, so the organisation's supervisors are told when
    one gives an address access to it.
    """
    accounts = User.objects.select_for_update(no_key=True).filter(pk=user.pk)
    previous = accounts.first()
    user.save(update_fields=update_fields)
    saved = accounts.get()
    events = record_account_changes(previous=previous, user=saved, actor=actor)
    has_field_data = saved.is_active and saved.role in CanReadFieldData.roles
    if events and has_field_data and actor.role == Role.LICENCE_ADMIN:
        _queue_access_notices(events[0])


def _queue_access_notices(event: AuditEvent) -> None:
    """Includes former supervisors, so that suspending them for a moment hides nothing."""
    colleagues = User.objects.filter(organisation=event.user.organisation_id)
    supervisors = colleagues.filter(
        Q(role=Role.SUPERVISOR) | Q(audit_events__previous_role=Role.SUPERVISOR)
    )
    AccessNotice.objects.bulk_create(
        AccessNotice(recipient=supervisor, event=event)
        for supervisor in supervisors.exclude(pk=event.user_id).distinct()
    )
    enqueue_task(send_account_mails)
