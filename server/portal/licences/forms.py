from datetime import date, datetime, time, timedelta
from typing import ClassVar

from django import forms
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext_lazy
from django_stubs_ext import StrOrPromise

from accounts.models import AuditEvent, LicenceStatus, Organisation, User
from accounts.services import issue_licence, renew_licence, revoke_licence
from portal.forms import DateInput
from portal.licences.filters import IS_LICENSABLE, LicenceFilterForm

DEFAULT_VALIDITY = timedelta(days=365)
MAX_VALIDITY_YEARS = 10
MAX_SELECTION_COUNT = 1000
REASON_MAX_LENGTH = AuditEvent._meta.get_field("reason").max_length
END_OF_DAY = time(23, 59, 59)


class SelectionForm(LicenceFilterForm):
    """The rows that are ticked in the list, or all rows that match its filters."""

    users = forms.ModelMultipleChoiceField(User.objects.all(), required=False)
    all_matches = forms.BooleanField(required=False)

    def select_users(self) -> QuerySet[User]:
        users = self.filter_users()
        if self.get_value("all_matches"):
            return users
        return users.filter(pk__in=self.get_value("users") or [])


class LicenceChangeForm(forms.Form):
    """Changes the licences of `users`, and skips those to which the change does not apply."""

    title: ClassVar[StrOrPromise]
    explanation: ClassVar[StrOrPromise]
    submit_label: ClassVar[StrOrPromise]
    submit_variant: ClassVar[str] = "primary"
    success_message: ClassVar[StrOrPromise]
    applicable_statuses: ClassVar[tuple[LicenceStatus, ...]]

    users = forms.ModelMultipleChoiceField(
        User.objects.filter(IS_LICENSABLE).select_related("licence").order_by("pk"),
        error_messages={
            "required": _("Select at least one person."),
            "invalid_choice": _("One of the accounts has changed. Check the list and try again."),
        },
    )

    def change_licence(self, user: User, actor: User) -> bool:
        """Returns whether the licence changed."""
        raise NotImplementedError

    @transaction.atomic
    def change_licences(self, actor: User) -> int:
        """Returns the number of licences that changed."""
        return sum(
            self.change_licence(user, actor)
            for user in self.cleaned_data["users"]
            if user.licence_status in self.applicable_statuses
        )


class ValidityForm(LicenceChangeForm):
    valid_until = forms.DateField(
        label=_("Valid until"), widget=DateInput, help_text=_("The licence includes this day.")
    )
    reason = forms.CharField(
        label=_("Reason"),
        required=False,
        max_length=REASON_MAX_LENGTH,
        help_text=_("For the audit log, such as an agreement or invoice number."),
    )

    def clean_valid_until(self) -> datetime:
        last_day: date = self.cleaned_data["valid_until"]
        today = timezone.localdate()
        if last_day < today:
            raise forms.ValidationError(_("Choose today or a later date."))
        if last_day > today + timedelta(days=365.25 * MAX_VALIDITY_YEARS):
            message = _("A licence can last %(years)d years at most.")
            raise forms.ValidationError(message, params={"years": MAX_VALIDITY_YEARS})
        return timezone.make_aware(datetime.combine(last_day, END_OF_DAY))


class IssueForm(ValidityForm):
    title = _("Issue licences")
    explanation = _("People who already have an active licence are skipped.")
    submit_label = _("Issue")
    success_message = ngettext_lazy("%d licence is issued.", "%d licences are issued.")
    applicable_statuses = (LicenceStatus.MISSING, LicenceStatus.EXPIRED, LicenceStatus.REVOKED)

    def change_licence(self, user: User, actor: User) -> bool:
        valid_until, reason = self.cleaned_data["valid_until"], self.cleaned_data["reason"]
        issue_licence(user=user, valid_until=valid_until, actor=actor, reason=reason)
        return True


class RenewForm(ValidityForm):
    title = _("Renew licences")
    explanation = _("Renewal never shortens a licence or brings back a revoked one.")
    submit_label = _("Renew")
    success_message = ngettext_lazy("%d licence is renewed.", "%d licences are renewed.")
    applicable_statuses = (LicenceStatus.ACTIVE, LicenceStatus.EXPIRED)

    def change_licence(self, user: User, actor: User) -> bool:
        valid_until, reason = self.cleaned_data["valid_until"], self.cleaned_data["reason"]
        if valid_until <= user.licence.valid_until:
            return False
        return bool(renew_licence(user=user, valid_until=valid_until, actor=actor, reason=reason))


class RevokeForm(LicenceChangeForm):
    title = _("Revoke licences")
    explanation = _(
        "The app is blocked when the phone is next online. Recorded work still uploads."
    )
    submit_label = _("Revoke")
    submit_variant = "danger"
    success_message = ngettext_lazy("%d licence is revoked.", "%d licences are revoked.")
    applicable_statuses = (LicenceStatus.ACTIVE, LicenceStatus.EXPIRED)

    reason = forms.CharField(
        label=_("Reason"),
        max_length=REASON_MAX_LENGTH,
        help_text=_("Shown to the person in the app, and kept in the audit log."),
    )

    def change_licence(self, user: User, actor: User) -> bool:
        return bool(revoke_licence(user=user, actor=actor, reason=self.cleaned_data["reason"]))


def suggest_last_day(users: list[User]) -> date:
    """Returns a year after the earliest end among `users`, where an inactive licence ends now."""
    now = timezone.now()
    end_times = [
        user.licence.valid_until if user.licence_status == LicenceStatus.ACTIVE else now
        for user in users
    ]
    return timezone.localdate(min(end_times, default=now)) + DEFAULT_VALIDITY


class OrganisationForm(forms.ModelForm[Organisation]):
    class Meta:
        model = Organisation
        fields = ["name"]
        labels = {"name": _("Name")}
        widgets = {"name": forms.TextInput({"autofocus": True})}

    def clean_name(self) -> str:
        name: str = self.cleaned_data["name"]
        if Organisation.objects.filter(name__iexact=name).exclude(pk=self.instance.pk).exists():
            raise forms.ValidationError(_("An organisation already has this name."))
        return name
