from typing import cast

from django import forms
from django.db import models
from django.db.models import Q
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User
from portal.forms import SearchField
from portal.map.filters import DELETED_STATUS, TYPE_CHOICES, RecordFilterForm
from portal.registrations.presentation import load_category_names
from portal.registrations.search import search_registrations
from registrations.findings import filter_findings
from registrations.models import (
    IS_REVISION,
    Photo,
    PhotoQuerySet,
    RegistrationEvent,
    RegistrationQuerySet,
)
from workorders.models import WorkOrder


class Status(models.TextChoices):
    OPEN = "open", _("Findings without an order")
    ORDERED = "ordered", _("In a work order")
    RESOLVED = "resolved", _("Resolved")
    EDITED = "edited", _("Edited")
    DELETED = DELETED_STATUS, _("Deleted")


# A client cannot see every order, and so cannot tell which findings have none.
CLIENT_STATUSES = [Status.ORDERED, Status.RESOLVED, Status.EDITED]


class RegistrationFilterForm(RecordFilterForm):
    search = SearchField(_("Reference or text"))
    type = forms.ChoiceField(label=_("Type"), required=False, choices=TYPE_CHOICES)
    status = forms.ChoiceField(label=_("Status"), required=False)

    field_order = ["search", "period", "start", "end", "project", "type", "person", "status"]

    def __init__(self, data: QueryDict, user: User) -> None:
        super().__init__(data, user)
        statuses = list(Status) if user.role == Role.SUPERVISOR else CLIENT_STATUSES
        cast("forms.ChoiceField", self.fields["status"]).choices = [
            ("", _("Any status")),
            *((status.value, status.label) for status in statuses),
        ]

    def filter_registrations(self) -> RegistrationQuerySet:
        registrations = super().filter_registrations()
        if not self.is_valid():
            return registrations
        if text := self.cleaned_data["search"]:
            registrations = search_registrations(
                registrations, text, load_category_names(self.user)
            )
        return self._filter_by_status(registrations)

    def _filter_by_status(self, registrations: RegistrationQuerySet) -> RegistrationQuerySet:
        has_order = Q(follow_up_order__in=WorkOrder.objects.visible_to(self.user))
        match self.cleaned_data["status"]:
            case Status.OPEN:
                return filter_findings(registrations).filter(follow_up_order=None)
            case Status.ORDERED:
                return registrations.filter(has_order, resolved_at=None)
            case Status.RESOLVED:
                return registrations.filter(has_order, resolved_at__isnull=False)
            case Status.EDITED:
                revisions = RegistrationEvent.objects.filter(IS_REVISION)
                return registrations.filter(pk__in=revisions.values("registration"))
            case Status.DELETED:
                # The latest deletion comes first, however old its registration is.
                return registrations.order_by("-updated_at", "-id")
            case _:
                return registrations


class PhotoFilterForm(RecordFilterForm):
    """Filters the photos that belong to no registration."""

    status = forms.ChoiceField(
        label=_("Status"),
        required=False,
        choices=[("", _("Any status")), (DELETED_STATUS, _("Deleted"))],
    )

    def __init__(self, data: QueryDict, user: User) -> None:
        super().__init__(data, user)
        if user.role != Role.SUPERVISOR:
            del self.fields["status"]

    def filter_photos(self) -> PhotoQuerySet:
        photos = Photo.objects.visible_to(self.user).filter(registration=None)
        if not self.is_valid():
            return photos.none()
        start, end = self.get_time_range()
        condition = self._build_condition(project="project")
        matches = photos.filter(condition, created_at__gte=start, created_at__lt=end)
        return matches.order_by("-created_at", "-id")
