"""Writes to a registration, together with its history and photos."""

from copy import copy
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.ownership import (
    build_own_record,
    find_own_record,
    find_record_to_delete,
    resolve_reference,
)
from common.live import Topic, publish_change
from projects.models import Project
from registrations.done_entries import apply_done_entry, lock_orders
from registrations.models import Registration, RegistrationAction
from registry.models import RegistryObject
from workorders.models import WorkOrder

VALUE_FIELDS = ("type", "category", "comment", "lat", "lon", "accuracy_m", "road_ref")
EDITABLE_FIELDS = (*VALUE_FIELDS, "project_id", "registry_object_id", "work_order_id")


@transaction.atomic
def save_registration(user: User, registration_id: UUID, payload: dict[str, Any]) -> Registration:
    """Creates or overwrites a registration from validated `payload`, unless it is deleted."""
    lock_orders(user, registration_id, payload["work_order_id"])
    registration = find_own_record(Registration, user, registration_id)
    if registration is None:
        return _create_registration(user, registration_id, payload)
    if not registration.deleted:
        _edit_registration(user, registration, payload)
    return registration


@transaction.atomic
def delete_registration(user: User, registration_id: UUID) -> None:
    lock_orders(user, registration_id)
    registration = find_record_to_delete(Registration, user, registration_id)
    if registration is None:
        return
    registration.soft_delete()
    registration.events.create(actor=user, action=RegistrationAction.DELETED)
    if registration.photos.filter(deleted=False).update(deleted=True):
        publish_change(registration.organisation_id, Topic.PHOTOS)
    apply_done_entry(registration)


def _create_registration(
    user: User, registration_id: UUID, payload: dict[str, Any]
) -> Registration:
    registration = build_own_record(Registration, user, registration_id, payload["created_at"])
    _assign_payload(user, registration, payload)
    registration.save()
    registration.events.create(actor=user, action=RegistrationAction.CREATED)
    apply_done_entry(registration)
    return registration


def _edit_registration(user: User, registration: Registration, payload: dict[str, Any]) -> None:
    previous = copy(registration)
    _assign_payload(user, registration, payload)
    changes = {
        name: [getattr(previous, name), getattr(registration, name)]
        for name in EDITABLE_FIELDS
        if getattr(previous, name) != getattr(registration, name)
    }
    if not changes:
        return
    registration.save()
    registration.events.create(actor=user, action=RegistrationAction.EDITED, changes=changes)
    # These fields decide which clients see the registration's photos.
    if changes.keys() & {"project_id", "work_order_id"} and registration.photos.mark_changed():
        publish_change(registration.organisation_id, Topic.PHOTOS)
    apply_done_entry(registration, previous)


def _assign_payload(user: User, registration: Registration, payload: dict[str, Any]) -> None:
    for name in VALUE_FIELDS:
        setattr(registration, name, payload[name])
    registration.project = resolve_reference(Project, user, payload["project_id"])
    registration.registry_object = resolve_reference(
        RegistryObject, user, payload["registry_object_id"]
    )
    registration.work_order = resolve_reference(WorkOrder, user, payload["work_order_id"])
