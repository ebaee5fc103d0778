"""A supervisor's writes to objects. Invalid input raises ValidationError, keyed by model field."""

from dataclasses import dataclass, field
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import Organisation, User
from accounts.permissions import check_supervisor
from common import limits
from registry.causes import ImportFailure, RejectionCause, RowError
from registry.kinds import normalise_kind
from registry.models import RegistryObject, check_attributes
from registry.positions import build_coordinate, locate_reference, normalise_reference
from roads.geometry import Coordinate
from roads.references.locator import ReferenceLocator

FIELD_NAMES_BY_CAUSE = {
    RejectionCause.OUTSIDE_NORWAY: "lat",
    RejectionCause.ATTRIBUTES_TOO_LONG: "attributes",
}


@dataclass(frozen=True, kw_only=True)
class ObjectFields:
    """Without `lat` and `lon`, the object is placed by `road_ref`."""

    kind: str
    name: str
    lat: float | None = None
    lon: float | None = None
    road_ref: str = ""
    attributes: dict[str, str] = field(default_factory=dict)


def lock_object_count(organisation_id: UUID) -> int:
    """Returns the number of objects, and keeps others from adding any until the commit."""
    Organisation.objects.select_for_update(no_key=True).get(pk=organisation_id)
    return RegistryObject.objects.filter(organisation=organisation_id).exclude_deleted().count()


@transaction.atomic
def create_object(*, actor: User, fields: ObjectFields) -> RegistryObject:
    check_supervisor(actor)
    if lock_object_count(actor.organisation_id) >= limits.OBJECTS_PER_ORGANISATION:
        failure = ImportFailure.TOO_MANY_OBJECTS
        raise ValidationError(failure.label, code=failure.value)
    return _save_fields(RegistryObject(organisation_id=actor.organisation_id), fields)


@transaction.atomic
def update_object(*, actor: User, object_id: UUID, fields: ObjectFields) -> RegistryObject:
    check_supervisor(actor)
    objects = RegistryObject.objects.visible_to(actor).exclude_deleted()
    return _save_fields(
        get_object_or_404(objects.select_for_update(no_key=True), pk=object_id), fields
    )


def _save_fields(registry_object: RegistryObject, fields: ObjectFields) -> RegistryObject:
    try:
        registry_object.lat, registry_object.lon = _resolve_position(fields)
        check_attributes(fields.attributes)
    except RowError as error:
        field_name = FIELD_NAMES_BY_CAUSE.get(error.cause, "road_ref")
        raise ValidationError({field_name: error.cause.label}) from error
    registry_object.kind = normalise_kind(fields.kind)
    registry_object.name = fields.name.strip()
    registry_object.road_ref = normalise_reference(fields.road_ref)
    registry_object.attributes = fields.attributes
    registry_object.clean_fields(exclude=["last_work_at", "transaction_id"])
    registry_object.save()
    return registry_object


def _resolve_position(fields: ObjectFields) -> Coordinate:
    if fields.lat is None or fields.lon is None:
        return locate_reference(fields.road_ref, ReferenceLocator())
    coordinate = build_coordinate(fields.lat, fields.lon)
    if coordinate is None:
        raise RowError(RejectionCause.OUTSIDE_NORWAY)
    return coordinate
