"""A registration's events, with each change in words."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from accounts.models import User
from portal.access import filter_viewable
from portal.presentation import Appearance, Change
from portal.templatetags.portal_formats import format_distance
from projects.models import Project
from registrations.models import (
    Photo,
    Registration,
    RegistrationAction,
    RegistrationEvent,
    RegistrationType,
)
from registry.models import RegistryObject
from workorders.models import WorkOrder

LABELS_BY_FIELD = {
    "type": _("Type"),
    "category": _("Category"),
    "comment": _("Comment"),
    "road_ref": _("Road reference"),
    "lat": _("Latitude"),
    "lon": _("Longitude"),
    "accuracy_m": _("GPS accuracy"),
    "project_id": _("Project"),
    "registry_object_id": _("Object"),
    "work_order_id": _("Work order"),
}
MODELS_BY_FIELD: dict[str, type[Project | RegistryObject | WorkOrder]] = {
    "project_id": Project,
    "registry_object_id": RegistryObject,
    "work_order_id": WorkOrder,
}
APPEARANCE_BY_ACTION: dict[str, Appearance] = {
    RegistrationAction.CREATED: Appearance("mdiPlus", "brand"),
    RegistrationAction.EDITED: Appearance("mdiPencil", "warning"),
    RegistrationAction.DELETED: Appearance("mdiDelete", "error"),
    RegistrationAction.PHOTO_ADDED: Appearance("mdiCamera", "info"),
    RegistrationAction.PHOTO_REMOVED: Appearance("mdiCameraOff", "warning"),
}


@dataclass(frozen=True)
class HistoryEntry:
    event: RegistrationEvent
    appearance: Appearance
    changes: list[Change]
    # The event's photo, if the user may open it.
    photos: list[Photo]


def build_history(
    registration: Registration, user: User, category_names: Mapping[str, str]
) -> list[HistoryEntry]:
    """Returns the newest entry first."""
    events = list(registration.events.select_related("actor").reverse())
    photo_ids = [event.photo_id for event in events if event.photo_id]
    photos = list(filter_viewable(Photo.objects.filter(pk__in=photo_ids), user))
    names_by_field: dict[str, Mapping[str, StrOrPromise]] = {
        "type": dict(RegistrationType.choices),
        "category": category_names,
        **{field: _load_names(field, events, user) for field in MODELS_BY_FIELD},
    }
    return [
        HistoryEntry(
            event,
            APPEARANCE_BY_ACTION[event.action],
            _describe_changes(event, names_by_field),
            [photo for photo in photos if photo.pk == event.photo_id],
        )
        for event in events
    ]


def _load_names(field: str, events: list[RegistrationEvent], user: User) -> dict[str, str]:
    record_ids = {value for event in events for value in event.changes.get(field, []) if value}
    records = MODELS_BY_FIELD[field].objects.visible_to(user).filter(pk__in=record_ids)
    return {str(record.pk): str(record) for record in records}


def _describe_changes(
    event: RegistrationEvent, names_by_field: Mapping[str, Mapping[str, StrOrPromise]]
) -> list[Change]:
    def describe_value(field: str, value: Any) -> str:
        if value in (None, ""):
            return ""
        if field in names_by_field:
            return str(names_by_field[field].get(value, _("Not available")))
        return _format_value(field, value)

    return [
        Change(label, *(describe_value(field, value) for value in event.changes[field]))
        for field, label in LABELS_BY_FIELD.items()
        if field in event.changes
    ]


def _format_value(field: str, value: Any) -> str:
    match field:
        case "road_ref":
            return str(value["label"])
        case "lat" | "lon":
            return f"{value:.6f}"
        case "accuracy_m":
            return format_distance(value)
        case _:
            return str(value)
