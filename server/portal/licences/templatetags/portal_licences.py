from django import template
from django.utils import timezone

from accounts.models import AuditAction, AuditEvent, Licence
from portal.licences.filters import EXPIRY_WARNING_PERIOD
from portal.presentation import Appearance

register = template.Library()

APPEARANCE_BY_ACTION: dict[str, Appearance] = {
    AuditAction.ISSUED: Appearance("mdiLicense", "success"),
    AuditAction.RENEWED: Appearance("mdiAutorenew", "info"),
    AuditAction.REVOKED: Appearance("mdiCancel", "error"),
    AuditAction.INVITED: Appearance("mdiAccountPlus", "brand"),
    AuditAction.ROLE_CHANGED: Appearance("mdiAccountSwitch", "warning"),
    AuditAction.EMAIL_CHANGED: Appearance("mdiEmailOutline", "warning"),
    AuditAction.DEACTIVATED: Appearance("mdiAccountOff", "neutral"),
    AuditAction.REACTIVATED: Appearance("mdiAccountCheck", "brand"),
}


@register.filter("audit_appearance")
def get_audit_appearance(event: AuditEvent) -> Appearance:
    return APPEARANCE_BY_ACTION[event.action]


@register.filter
def is_expiring(licence: Licence) -> bool:
    return licence.valid_until <= timezone.now() + EXPIRY_WARNING_PERIOD
