from contextlib import suppress
from datetime import timedelta
from typing import Any
from uuid import UUID

from django import forms
from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from portal.conflicts import ConflictCheckMixin
from portal.coverage.filters import MAX_DAY_COUNT
from portal.forms import DateField, ProjectField
from portal.templatetags.portal_formats import format_distance, format_timestamp
from roads.references.locator import ReferenceLocator
from route_coverage.layout import build_layout
from route_coverage.models import (
    WORK_ACTIVITY_CHOICES,
    DirectionRule,
    MaintenanceRoute,
    get_default_direction_rule,
)
from route_coverage.range_sources import parse_ranges
from tracks.models import Track

MAX_RANGES_TEXT_LENGTH = 100_000
RECENT_TRACK_COUNT = 50
MIN_INTERVAL = timedelta(minutes=15)
UNIT_DURATIONS = {"hours": timedelta(hours=1), "days": timedelta(days=1)}


class RangesForm(forms.ModelForm[MaintenanceRoute]):
    """Writes the layout of the typed ranges to `instance`."""

    ranges_text = forms.CharField(
        label=_("Reference ranges"),
        help_text=_(
            "One range per line, in driving order. Without metres, a line is the whole subsection."
        ),
        max_length=MAX_RANGES_TEXT_LENGTH,
        widget=forms.Textarea(
            {"rows": 5, "placeholder": "EV6 S12D1 m0–2500", "spellcheck": "false"}
        ),
    )

    class Meta:
        model = MaintenanceRoute
        fields: list[str] = []

    def clean_ranges_text(self) -> None:
        text = self.cleaned_data["ranges_text"]
        # Untouched ranges stay valid even if the road data has changed since.
        if text.splitlines() == self.initial.get("ranges_text", "").splitlines():
            return
        locator = ReferenceLocator()
        layout = build_layout(parse_ranges(text, locator), locator)
        if not layout.ranges:
            raise forms.ValidationError(_("These metres are not in the road data."))
        self.instance.set_layout(layout)


class RouteForm(ConflictCheckMixin, RangesForm):
    interval = forms.FloatField(
        label=_("Longest time between passages"), min_value=0, max_value=10_000
    )
    interval_unit = forms.ChoiceField(
        label=_("Unit"), choices=[("hours", _("Hours")), ("days", _("Days"))]
    )
    direction_rule = forms.ChoiceField(
        label=_("Must be driven in"),
        help_text=_(
            "One pass of a plough clears one lane. "
            "One-way roads and roundabouts need one direction only."
        ),
        choices=DirectionRule.choices,
        required=False,
        widget=forms.RadioSelect,
    )

    class Meta(RangesForm.Meta):
        fields = ["name", "project", "activity", "schedule", "starts_on", "direction_rule"]
        labels = {
            "name": _("Name"),
            "activity": _("Activity"),
            "schedule": _("Applies"),
            "starts_on": _("Applies from"),
        }
        widgets = {"schedule": forms.RadioSelect}
        field_classes = {"starts_on": DateField}

    def __init__(self, data: Any, user: User, **options: Any) -> None:
        super().__init__(data, **options)
        self.fields["project"] = ProjectField(user, empty_label=_("Choose a project"))
        route = self.instance
        unit = "hours" if route.max_interval.seconds else "days"
        self.initial["interval"] = f"{route.max_interval / UNIT_DURATIONS[unit]:g}"
        self.initial["interval_unit"] = unit
        self.initial["ranges_text"] = "\n".join(part.label for part in route.route_ranges)

    def get_default_direction_rules(self) -> dict[str, str]:
        return {
            activity: get_default_direction_rule(activity)
            for activity in dict(WORK_ACTIVITY_CHOICES)
        }

    def clean_direction_rule(self) -> str:
        default_rule = get_default_direction_rule(self.cleaned_data.get("activity", ""))
        return str(self.cleaned_data["direction_rule"] or default_rule)

    def clean(self) -> None:
        super().clean()
        count, unit = self.cleaned_data.get("interval"), self.cleaned_data.get("interval_unit")
        if count is None or unit is None:
            return
        interval = timedelta(minutes=round(count * UNIT_DURATIONS[unit] / timedelta(minutes=1)))
        if not MIN_INTERVAL <= interval <= timedelta(days=MAX_DAY_COUNT):
            message = _("Choose a time from 15 minutes to %(count)d days.")
            self.add_error("interval", message % {"count": MAX_DAY_COUNT})
        self.instance.max_interval = interval


class TrackChoiceField(forms.ModelChoiceField[Track]):
    def label_from_instance(self, obj: Track) -> str:
        return (
            f"{format_timestamp(obj.started_at)} · {obj.name} · {format_distance(obj.distance_m)}"
        )


class TrackSourceForm(forms.Form):
    """Offers the latest tracks, and the one that `data` names."""

    def __init__(self, data: Any, user: User) -> None:
        super().__init__(data)
        tracks = Track.objects.visible_to(user).exclude_deleted().order_by("-started_at")
        is_offered = Q(pk__in=list(tracks.values_list("pk", flat=True)[:RECENT_TRACK_COUNT]))
        with suppress(ValueError):
            is_offered |= Q(pk=UUID(data.get("track", "")))
        self.fields["track"] = TrackChoiceField(
            tracks.filter(is_offered).defer("overview_paths"),
            label=_("Add the roads of a track"),
            empty_label=_("Choose a track"),
            required=False,
        )
