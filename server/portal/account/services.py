from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import AuditEvent, Role, User
from accounts.ownership import lock_user
from accounts.services import record_account_changes
from common.jobs import enqueue_task
from portal.account.models import NewSupervisorMail, PasswordMail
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
    one gives an address the access of a supervisor.
    """
    accounts = User.objects.select_for_update(no_key=True).filter(pk=user.pk)
    previous = accounts.first()
    user.save(update_fields=update_fields)
    saved = accounts.get()
    events = record_account_changes(previous=previous, user=saved, actor=actor)
    is_supervisor = saved.is_active and saved.role == Role.SUPERVISOR
    if events and is_supervisor and actor.role == Role.LICENCE_ADMIN:
        _queue_new_supervisor_mails(events[0])


def _queue_new_supervisor_mails(event: AuditEvent) -> None:
    supervisors = User.objects.filter(
        organisation=event.user.organisation_id, role=Role.SUPERVISOR, is_active=True
    )
    NewSupervisorMail.objects.bulk_create(
        NewSupervisorMail(recipient=supervisor, event=event)
        for supervisor in supervisors.exclude(pk=event.user_id)
    )
    enqueue_task(send_account_mails)
