from datetime import datetime
from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from portal.conflicts import ConflictCheckMixin
from portal.forms import DATE_VALIDATORS, DateTimeInput, ProjectField
from route_coverage.models import (
    WORK_ACTIVITY_CHOICES,
    WeatherEvent,
)


class WeatherEventForm(ConflictCheckMixin, forms.ModelForm[WeatherEvent]):
    activity = forms.ChoiceField(
        label=_("Applies to"),
        choices=[("", _("All activities")), *WORK_ACTIVITY_CHOICES],
        required=False,
    )

    class Meta:
        model = WeatherEvent
        fields = ["name", "project", "activity", "started_at", "ended_at"]
        labels = {"name": _("Name"), "started_at": _("From"), "ended_at": _("To")}
        help_texts = {"ended_at": _("Leave it empty while the weather lasts.")}
        widgets = {
            "name": forms.TextInput({"placeholder": _("Snowfall")}),
            "started_at": DateTimeInput,
            "ended_at": DateTimeInput,
        }

    def __init__(self, data: Any, user: User, **options: Any) -> None:
        super().__init__(data, **options)
        self.fields["project"] = ProjectField(user, empty_label=_("Choose a project"))
        for name in ("started_at", "ended_at"):
            self.fields[name].validators.append(_validate_year)
        self.instance.updated_by = user

    def clean(self) -> None:
        super().clean()
        started_at, ended_at = (
            self.cleaned_data.get("started_at"),
            self.cleaned_data.get("ended_at"),
        )
        if started_at and ended_at and ended_at <= started_at:
            self.add_error("ended_at", _("The event must end after it starts."))


def _validate_year(time: datetime) -> None:
    for validate_day in DATE_VALIDATORS:
        validate_day(time.date())
