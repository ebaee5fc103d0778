"""The changes to routes and weather events in words, for the pages and the reports."""

from collections.abc import Mapping
from datetime import date, datetime, timedelta
from typing import Any

from django.utils.formats import date_format
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from portal.coverage.presentation import format_full_time, format_interval
from portal.presentation import Appearance, Change
from route_coverage.models import ChangeAction, DirectionRule, RequirementChange, Schedule
from tracks.models import Activity

LABELS_BY_FIELD = {
    "name": _("Name"),
    "activity": _("Activity"),
    "started_at": _("From"),
    "ended_at": _("To"),
    "max_interval_s": _("Cycle time"),
    "schedule": _("Applies"),
    "starts_on": _("Applies from"),
    "direction_rule": _("Direction"),
    "ranges": _("Roads"),
}
CHOICES_BY_FIELD: dict[str, Mapping[str, StrOrPromise]] = {
    "activity": {"": _("All activities"), **dict(Activity.choices)},
    "schedule": dict(Schedule.choices),
    "direction_rule": dict(DirectionRule.choices),
}
APPEARANCE_BY_ACTION: dict[str, Appearance] = {
    ChangeAction.CREATED: Appearance("mdiPlus", "brand"),
    ChangeAction.EDITED: Appearance("mdiPencil", "warning"),
    ChangeAction.ENDED: Appearance("mdiCheck", "neutral"),
    ChangeAction.DELETED: Appearance("mdiDeleteOutline", "error"),
    ChangeAction.MOVED_OUT: Appearance("mdiExport", "error"),
    ChangeAction.MOVED_IN: Appearance("mdiImport", "info"),
}


def get_change_appearance(change: RequirementChange) -> Appearance:
    return APPEARANCE_BY_ACTION[change.action]


def list_field_changes(change: RequirementChange) -> list[Change]:
    is_edit = bool(change.old_values and change.new_values)
    field_changes = []
    for field, label in LABELS_BY_FIELD.items():
        values = change.old_values.get(field), change.new_values.get(field)
        if values[0] == values[1] or (field == "name" and not is_edit):
            continue
        if field == "ranges" and is_edit:
            values = _drop_common_labels(*values)
        field_changes.append(Change(label, *(_format_value(field, value) for value in values)))
    return field_changes


def _drop_common_labels(
    old_labels: list[str], new_labels: list[str]
) -> tuple[list[str], list[str]]:
    """Keeps both lists whole if only their order differs."""
    common_labels = set(old_labels) & set(new_labels)
    removed = [label for label in old_labels if label not in common_labels]
    added = [label for label in new_labels if label not in common_labels]
    return (removed, added) if removed or added else (old_labels, new_labels)


def _format_value(field: str, value: Any) -> str:
    if value is None:
        return ""
    match field:
        case "started_at" | "ended_at":
            return format_full_time(datetime.fromisoformat(value))
        case "starts_on":
            return date_format(date.fromisoformat(value))
        case "max_interval_s":
            return format_interval(timedelta(seconds=value))
        case "ranges":
            return ", ".join(value)
        case _:
            return str(CHOICES_BY_FIELD.get(field, {}).get(value, value))
