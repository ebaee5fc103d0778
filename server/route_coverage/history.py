"""Saves routes and weather events with their old values, since an edit alters earlier periods."""

from datetime import UTC, datetime
from typing import Any

from django.db import transaction

from accounts.models import User
from route_coverage.models import ChangeAction, MaintenanceRoute, WeatherEvent

Record = MaintenanceRoute | WeatherEvent


@transaction.atomic
def save_with_history(
    record: Record, *, actor: User, edit_action: ChangeAction = ChangeAction.EDITED
) -> None:
    """A move is logged in both projects, because each can have its own clients."""
    stored = type(record).objects.select_for_update(no_key=True).filter(pk=record.pk).first()
    if stored is not None and stored.deleted:
        return
    record.save()
    if stored is None:
        _append_change(record, actor, ChangeAction.CREATED, new_values=_build_snapshot(record))
        return
    old_values, new_values = _build_snapshot(stored), _build_snapshot(record)
    if record.deleted:
        _append_change(stored, actor, ChangeAction.DELETED, old_values=old_values)
    elif record.project_id != stored.project_id:
        _append_change(stored, actor, ChangeAction.MOVED_OUT, old_values=old_values)
        _append_change(record, actor, ChangeAction.MOVED_IN, new_values=new_values)
    elif new_values != old_values:
        _append_change(record, actor, edit_action, old_values=old_values, new_values=new_values)


def _append_change(
    record: Record, actor: User, action: ChangeAction, **snapshots: dict[str, Any]
) -> None:
    record.changes.create(
        organisation_id=record.organisation_id,
        project_id=record.project_id,
        name=record.name,
        actor=actor,
        action=action,
        **snapshots,
    )


def _build_snapshot(record: Record) -> dict[str, Any]:
    values: dict[str, Any] = {"name": record.name, "activity": record.activity}
    if isinstance(record, WeatherEvent):
        return values | {
            "started_at": _serialise_time(record.started_at),
            "ended_at": record.ended_at and _serialise_time(record.ended_at),
        }
    return values | {
        "max_interval_s": record.max_interval.total_seconds(),
        "schedule": record.schedule,
        "starts_on": None if record.is_weather_dependent else record.starts_on.isoformat(),
        "direction_rule": record.direction_rule,
        "ranges": [route_range.label for route_range in record.route_ranges],
    }


def _serialise_time(time: datetime) -> str:
    """Drops the seconds, as the form does, so that an untouched time is no change."""
    return time.astimezone(UTC).isoformat(timespec="minutes")
