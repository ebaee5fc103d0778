from datetime import timedelta
from typing import Any

from django import forms
from django.http import QueryDict
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from common import limits
from portal.forms import DateField, ProjectField
from projects.models import Project
from roads.references.locator import ReferenceLocator
from roads.references.parsing import parse_label
from roads.references.positions import Location
from route_coverage.models import MaintenanceRoute, RequirementChange, RequirementChangeQuerySet
from route_coverage.period import Period
from route_coverage.range_sources import check_municipality, get_valid_metres

DEFAULT_DAY_COUNT = 7
MAX_DAY_COUNT = 366


def get_default_period() -> Period:
    today = timezone.localdate()
    return Period.from_dates(today - timedelta(days=DEFAULT_DAY_COUNT - 1), today)


class PeriodForm(forms.Form):
    """`start` and `end` are the first and the last day."""

    start = DateField(label=_("From"))
    end = DateField(label=_("To"))

    def __init__(self, query: QueryDict, default: Period | None = None, **defaults: Any) -> None:
        default = default or get_default_period()
        days = {"start": default.first_day, "end": default.last_day}
        super().__init__({**days, **defaults, **query.dict()})

    def clean(self) -> None:
        first_day, last_day = self.cleaned_data.get("start"), self.cleaned_data.get("end")
        if first_day and last_day and last_day < first_day:
            raise forms.ValidationError(_("The last day cannot be before the first."))
        if first_day and last_day and (last_day - first_day).days >= MAX_DAY_COUNT:
            message = _("Choose a period of at most %(count)d days.")
            raise forms.ValidationError(message, params={"count": MAX_DAY_COUNT})

    def get_period(self) -> Period:
        return Period.from_dates(self.cleaned_data["start"], self.cleaned_data["end"])

    def list_presets(self) -> list[tuple[str, Period]]:
        today = timezone.localdate()
        last_month_end = today.replace(day=1) - timedelta(days=1)
        presets = [
            (_("Today"), Period.from_dates(today, today)),
            (_("Last 7 days"), get_default_period()),
            (_("This month"), Period.from_dates(today.replace(day=1), today)),
            (_("Last month"), Period.from_dates(last_month_end.replace(day=1), last_month_end)),
        ]
        return [(str(label), period) for label, period in presets]


class RouteFilterForm(PeriodForm):
    def __init__(self, query: QueryDict, user: User) -> None:
        super().__init__(query)
        self.fields["project"] = ProjectField(user, required=False, empty_label=_("All projects"))
        self.order_fields(["project"])


class ReportFilterForm(PeriodForm):
    def __init__(self, query: QueryDict, user: User) -> None:
        projects = Project.objects.visible_to(user).exclude_deleted()
        default_project = (
            projects.filter(maintenance_routes__deleted=False).first() or projects.first()
        )
        super().__init__(query, project=default_project)
        self.has_projects = default_project is not None
        self.fields["project"] = ProjectField(user, empty_label=None)
        self.order_fields(["project"])


class PassageFilterForm(PeriodForm):
    field_order = ["reference"]

    reference = forms.CharField(
        label=_("Road reference"),
        required=False,
        max_length=limits.ROAD_REFERENCE_LABEL_MAX_LENGTH,
        widget=forms.SearchInput({"placeholder": "EV6 S12D1 m1500"}),
    )

    def clean_reference(self) -> Location | None:
        text = self.cleaned_data["reference"]
        if not text:
            return None
        check_municipality(text)
        reference = parse_label(text)
        if reference is None:
            raise forms.ValidationError(_("Write a reference such as EV6 S12D1 m1500."))
        locator = ReferenceLocator()
        get_valid_metres(reference.stretch, reference.metre, locator)
        location = locator.find_location(reference)
        if location is None or location.out_of_range:
            raise forms.ValidationError(_("This metre is not in the road data."))
        return location


class HistoryFilterForm(forms.Form):
    def __init__(self, query: QueryDict, user: User) -> None:
        super().__init__(query)
        self.user = user
        self.fields["project"] = ProjectField(user, required=False, empty_label=_("All projects"))
        self.fields["route"] = forms.ModelChoiceField(
            MaintenanceRoute.objects.visible_to(user).only("name"),
            label=_("Route"),
            required=False,
            empty_label=_("All routes and events"),
        )

    def filter_changes(self) -> RequirementChangeQuerySet:
        changes = RequirementChange.objects.visible_to(self.user).select_related("actor", "project")
        if not self.is_valid():
            return changes.none()
        return changes.filter(**{name: value for name, value in self.cleaned_data.items() if value})
