"""Licence and account changes. Each one is written to the audit log."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import AuditAction, AuditEvent, Licence, LicenceStatus, User
from common.live import Topic, publish_change

DEFAULT_REASONS = {
    LicenceStatus.ACTIVE: "",
    LicenceStatus.EXPIRED: "licence expired",
    LicenceStatus.REVOKED: "licence revoked",
    LicenceStatus.MISSING: "no licence",
}


@dataclass(frozen=True)
class LicenceCheck:
    user_id: UUID
    status: LicenceStatus
    valid_until: datetime | None
    last_checked_at: datetime
    reason: str


def check_licence(user: User) -> LicenceCheck:
    now = timezone.now()
    licences = Licence.objects.filter(user=user)
    licences.update(last_checked_at=now)
    licence = licences.first()
    if licence is None:
        status = LicenceStatus.MISSING
        return LicenceCheck(user.pk, status, None, now, DEFAULT_REASONS[status])
    reason = licence.reason or DEFAULT_REASONS[licence.status]
    return LicenceCheck(user.pk, licence.status, licence.valid_until, now, reason)


@transaction.atomic
def issue_licence(
    *, user: User, valid_until: datetime, actor: User | None, reason: str = ""
) -> Licence:
    """Gives `user` a licence until `valid_until`, replacing an expired or revoked one."""
    licence, _ = Licence.objects.update_or_create(
        user=user, defaults={"valid_until": valid_until, "revoked_at": None, "reason": ""}
    )
    _record_event(licence, AuditAction.ISSUED, actor, reason)
    return licence


@transaction.atomic
def renew_licence(
    *, user: User, valid_until: datetime, actor: User | None, reason: str = ""
) -> Licence | None:
    """Returns None for a missing or revoked licence, so a bulk renewal reinstates none."""
    licence = _lock_unrevoked_licence(user)
    if licence is not None:
        licence.valid_until = valid_until
        licence.save(update_fields=["valid_until"])
        _record_event(licence, AuditAction.RENEWED, actor, reason)
    return licence


@transaction.atomic
def revoke_licence(*, user: User, actor: User | None, reason: str = "") -> Licence | None:
    """Returns None if the licence is missing or already revoked."""
    licence = _lock_unrevoked_licence(user)
    if licence is not None:
        licence.revoked_at = timezone.now()
        licence.reason = reason
        licence.save(update_fields=["revoked_at", "reason"])
        _record_event(licence, AuditAction.REVOKED, actor, reason)
    return licence


def record_account_changes(*, previous: User | None, user: User, actor: User) -> list[AuditEvent]:
    """Logs how the access of `user` differs from `previous`, which is None for a new account."""
    return [
        AuditEvent.objects.create(
            user=user,
            actor=actor,
            action=action,
            email=user.email,
            role=user.role,
            previous_role=previous.role if previous else "",
        )
        for action in _list_account_actions(previous, user)
    ]


def _list_account_actions(previous: User | None, user: User) -> list[AuditAction]:
    if previous is None:
        return [AuditAction.INVITED]
    conditions_by_action = {
        AuditAction.ROLE_CHANGED: user.role != previous.role,
        AuditAction.EMAIL_CHANGED: user.email != previous.email,
        AuditAction.DEACTIVATED: previous.is_active and not user.is_active,
        AuditAction.REACTIVATED: user.is_active and not previous.is_active,
    }
    return [action for action, applies in conditions_by_action.items() if applies]


def _lock_unrevoked_licence(user: User) -> Licence | None:
    return Licence.objects.select_for_update().filter(user=user, revoked_at=None).first()


def _record_event(licence: Licence, action: AuditAction, actor: User | None, reason: str) -> None:
    AuditEvent.objects.create(
        user=licence.user,
        actor=actor,
        action=action,
        valid_until=licence.valid_until,
        reason=reason,
    )
    publish_change(licence.user.organisation_id, Topic.LICENCE)
