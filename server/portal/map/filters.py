"""The filters that the map and the lists of registrations and tracks share."""

from datetime import date, datetime, timedelta
from typing import Any, cast

from django import forms
from django.db import models
from django.db.models import Q, QuerySet
from django.http import QueryDict
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from portal.forms import DateField
from portal.map.visible_records import VisibleRecords
from projects.models import Project
from registrations.models import Registration, RegistrationQuerySet, RegistrationType
from route_coverage.period import get_day_start
from tracks.models import Activity, Track, TrackQuerySet, TrackState

TYPE_CHOICES = [("", _("All types")), *RegistrationType.choices]
ACTIVITY_CHOICES = [("", _("All activities")), *Activity.choices]
TRACKS_TYPE = "tracks"
DELETED_STATUS = "deleted"


class PeriodChoice(models.TextChoices):
    ALL = "all", _("All dates")
    TODAY = "today", _("Today")
    YESTERDAY = "yesterday", _("Yesterday")
    WEEK = "week", _("Last 7 days")
    MONTH = "month", _("Last 30 days")
    CUSTOM = "custom", _("Choose dates")


# The first and the last day.
DAYS_AGO_BY_PERIOD = {
    PeriodChoice.TODAY: (0, 0),
    PeriodChoice.YESTERDAY: (1, 1),
    PeriodChoice.WEEK: (6, 0),
    PeriodChoice.MONTH: (29, 0),
}


class RecordFilterForm(forms.Form):
    """Filters what `user` may see. Invalid input matches nothing."""

    period = forms.ChoiceField(label=_("Period"), choices=PeriodChoice.choices, required=False)
    start = DateField(label=_("From"), required=False)
    end = DateField(label=_("To"), required=False)
    project = forms.ModelChoiceField(
        Project.objects.none(), label=_("Project"), required=False, empty_label=_("All projects")
    )
    person = forms.ModelChoiceField(
        User.objects.none(), label=_("Person"), required=False, empty_label=_("All people")
    )

    def __init__(self, data: QueryDict, user: User) -> None:
        self.user = user
        self.records = VisibleRecords.load(user)
        values = {**data.dict(), "period": data.get("period") or self.choose_period(data)}
        if values["period"] != PeriodChoice.CUSTOM:
            # The page hides the date fields, but still submits them.
            values |= {"start": "", "end": ""}
        super().__init__(values)
        self._set_choices("project", Project.objects.visible_to(user).exclude_deleted())
        self._set_choices("person", self.records.list_authors())

    def choose_period(self, data: QueryDict) -> PeriodChoice:
        """Returns the period for a URL that names none."""
        return PeriodChoice.CUSTOM if data.get("start") or data.get("end") else PeriodChoice.ALL

    def clean(self) -> dict[str, Any]:
        """Resolves the period to `start` and `end`, which are inclusive and may be None."""
        values = self.cleaned_data
        period = values.get("period")
        if period in DAYS_AGO_BY_PERIOD:
            today = timezone.localdate()
            values["start"], values["end"] = (
                today - timedelta(days=days) for days in DAYS_AGO_BY_PERIOD[period]
            )
        elif values.get("start") and values.get("end") and values["end"] < values["start"]:
            self.add_error("end", _("The last day cannot be before the first."))
        return values

    def get_time_range(self) -> tuple[datetime, datetime]:
        first_day = self.cleaned_data["start"] or date(1900, 1, 1)
        last_day = self.cleaned_data["end"] or date(9000, 1, 1)
        return get_day_start(first_day), get_day_start(last_day + timedelta(days=1))

    @property
    def is_filtered(self) -> bool:
        return any(field.data not in (None, "", PeriodChoice.ALL) for field in self)

    @property
    def shows_deleted(self) -> bool:
        return self.is_valid() and self.cleaned_data.get("status") == DELETED_STATUS

    def filter_registrations(self) -> RegistrationQuerySet:
        registrations = self.records.registrations.order_by("-created_at", "-id")
        if not self.is_valid():
            return registrations.none()
        if project := self.cleaned_data["project"]:
            registrations = registrations.filter_by_project(project.pk)
        start, end = self.get_time_range()
        condition = self._build_condition(type="type")
        return registrations.filter(condition, created_at__gte=start, created_at__lt=end)

    def filter_tracks(self) -> TrackQuerySet:
        """Matches by start time, so that no track counts in the totals of two periods."""
        tracks = self._filter_tracks_until_end()
        return (
            tracks.filter(started_at__gte=self.get_time_range()[0]) if self.is_valid() else tracks
        )

    def _filter_tracks_until_end(self) -> TrackQuerySet:
        tracks = self.records.tracks.order_by("-started_at", "-id")
        if not self.is_valid():
            return tracks.none()
        condition = self._build_condition(project="project", activity="activity")
        return tracks.filter(condition, started_at__lt=self.get_time_range()[1])

    def _build_condition(self, **field_names_by_lookup: str) -> Q:
        condition = Q(deleted=self.shows_deleted)
        lookups = {"created_by": "person", **field_names_by_lookup}
        for lookup, field_name in lookups.items():
            if value := self.cleaned_data.get(field_name):
                condition &= Q(**{lookup: value})
        return condition

    def _set_choices(self, field_name: str, queryset: QuerySet[Any]) -> None:
        cast("forms.ModelChoiceField[Any]", self.fields[field_name]).queryset = queryset


class MapFilterForm(RecordFilterForm):
    """A type alone hides the tracks, and an activity alone the registrations."""

    type = forms.ChoiceField(
        label=_("Type"), required=False, choices=[*TYPE_CHOICES, (TRACKS_TYPE, _("Tracks"))]
    )
    activity = forms.ChoiceField(label=_("Activity"), required=False, choices=ACTIVITY_CHOICES)

    field_order = ["period", "project", "type", "activity", "person", "start", "end"]

    def choose_period(self, data: QueryDict) -> PeriodChoice:
        # A link from a project's page asks for all of its records.
        if any(data.get(name) for name in self.base_fields):
            return super().choose_period(data)
        today = (get_day_start(timezone.localdate()), timezone.now())
        return PeriodChoice.TODAY if self.records.has_finished_work(today) else PeriodChoice.WEEK

    def filter_registrations(self) -> RegistrationQuerySet:
        record_type, activity = self["type"].data, self["activity"].data
        is_hidden = record_type == TRACKS_TYPE or (activity and not record_type)
        return Registration.objects.none() if is_hidden else super().filter_registrations()

    def filter_overlapping_tracks(self) -> TrackQuerySet:
        """Also matches the tracks that started before the period and continue into it."""
        tracks = self._filter_tracks_until_end()
        if not self.is_valid():
            return tracks
        start = self.get_time_range()[0]
        reaches_period = Q(ended_at__gte=start)
        if start <= timezone.now():
            # A vehicle without coverage since before `start` is still recording.
            reaches_period |= Q(state=TrackState.RECORDING)
        return tracks.filter(reaches_period)

    def _filter_tracks_until_end(self) -> TrackQuerySet:
        is_hidden = self["type"].data in RegistrationType.values and not self["activity"].data
        return Track.objects.none() if is_hidden else super()._filter_tracks_until_end()
