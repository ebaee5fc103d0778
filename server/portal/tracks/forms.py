from typing import Any, cast

from django import forms
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User
from portal.forms import ProjectField
from portal.map.filters import ACTIVITY_CHOICES, DELETED_STATUS, RecordFilterForm
from tracks.models import TrackQuerySet, TrackState

MAX_ELAPSED_S = 10 * 365 * 24 * 60 * 60


class TrackFilterForm(RecordFilterForm):
    activity = forms.ChoiceField(label=_("Activity"), required=False, choices=ACTIVITY_CHOICES)
    status = forms.ChoiceField(label=_("Status"), required=False)

    field_order = ["period", "start", "end", "project", "activity", "person", "status"]

    def __init__(self, data: QueryDict, user: User) -> None:
        super().__init__(data, user)
        choices = [("", _("Any status")), *TrackState.choices]
        if user.role == Role.SUPERVISOR:
            choices.append((DELETED_STATUS, _("Deleted")))
        cast("forms.ChoiceField", self.fields["status"]).choices = choices

    def filter_tracks(self) -> TrackQuerySet:
        tracks = super().filter_tracks()
        if self.shows_deleted:
            return tracks.order_by("-updated_at", "-id")
        state = self.cleaned_data.get("status")
        return tracks.filter(state=state) if state else tracks


class TrackProjectForm(forms.Form):
    def __init__(self, user: User, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["project"] = ProjectField(
            user,
            required=False,
            empty_label=_("No project"),
            help_text=_("The clients of a project can see its tracks."),
        )


class PointForm(forms.Form):
    seq = forms.IntegerField(required=False, min_value=0)
    elapsed = forms.FloatField(required=False, min_value=0, max_value=MAX_ELAPSED_S)


class TimeForm(forms.Form):
    time = forms.DateTimeField()
