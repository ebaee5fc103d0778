from datetime import timedelta

from django import forms
from django.db.models import Count, Q, QuerySet
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from accounts.models import AuditAction, AuditEvent, Licence, LicenceStatus, Role, User
from portal.people.filters import AccountFilterForm

EXPIRING = "expiring"
EXPIRY_WARNING_PERIOD = timedelta(days=30)
# A licence administrator has no use for the app.
IS_LICENSABLE = Q(is_active=True) & ~Q(role=Role.LICENCE_ADMIN)


def build_status_conditions() -> dict[str, Q]:
    """Returns a condition on User for each LicenceStatus and for EXPIRING."""
    return {
        LicenceStatus.ACTIVE: Q(licence__in=Licence.objects.filter_active()),
        EXPIRING: Q(licence__in=Licence.objects.filter_expiring(EXPIRY_WARNING_PERIOD)),
        LicenceStatus.EXPIRED: Q(
            licence__revoked_at=None, licence__valid_until__lte=timezone.now()
        ),
        LicenceStatus.REVOKED: Q(licence__revoked_at__isnull=False),
        LicenceStatus.MISSING: Q(licence=None),
    }


def build_status_counts() -> dict[str, Count]:
    conditions = build_status_conditions()
    return {f"{status}_count": Count("pk", filter=conditions[status]) for status in conditions}


class LicenceFilterForm(AccountFilterForm):
    status = forms.ChoiceField(
        label=_("Licence"),
        required=False,
        choices=[("", _("All licences")), (EXPIRING, _("Expires soon")), *LicenceStatus.choices],
    )

    def count_statuses(self) -> dict[str, int]:
        return self.search_users().filter(IS_LICENSABLE).aggregate(**build_status_counts())

    def filter_users(self) -> QuerySet[User]:
        status = self.get_value("status")
        users = self.search_users().filter(
            IS_LICENSABLE, build_status_conditions().get(status, Q())
        )
        first_key = "licence__valid_until" if status == EXPIRING else "organisation__name"
        return users.order_by(first_key, "display_name", "pk")


class EventFilterForm(AccountFilterForm):
    action = forms.ChoiceField(
        label=_("Type of change"),
        required=False,
        choices=[("", _("All changes")), *AuditAction.choices],
    )

    def filter_events(self) -> QuerySet[AuditEvent]:
        events = AuditEvent.objects.filter(user__in=self.search_users())
        if action := self.get_value("action"):
            events = events.filter(action=action)
        return events.select_related("user__organisation", "actor")
