"""The entities of the outbox. The request's validation and schema are derived from HANDLERS."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.serializers import Serializer

from accounts.models import User
from common.models import ChangeTrackedModel
from projects.models import Project
from projects.serializers import ProjectPayloadSerializer
from projects.services import delete_project, save_project
from registrations.models import Photo, Registration
from registrations.photos import delete_photo, move_photo
from registrations.serializers import PhotoPayloadSerializer, RegistrationPayloadSerializer
from registrations.services import delete_registration, save_registration
from tracks.models import Track
from tracks.serializers import TrackPayloadSerializer
from tracks.services import delete_track, save_track
from workorders.models import WorkOrder
from workorders.serializers import WorkOrderTransitionSerializer
from workorders.transitions import apply_transition


@dataclass(frozen=True)
class Handler:
    """Applies the outbox items of one entity.

    `save` and `delete` run at most once per item, in a transaction that holds the user's lock.
    """

    model: type[ChangeTrackedModel]
    payload_serializer: type[Serializer[Any]]
    # Takes the user, the record's id and the validated payload, for both create and update.
    save: Callable[[User, UUID, dict[str, Any]], object]
    # None if a phone cannot delete this entity.
    delete: Callable[[User, UUID], object] | None = None


HANDLERS = {
    "project": Handler(Project, ProjectPayloadSerializer, save_project, delete_project),
    "registration": Handler(
        Registration, RegistrationPayloadSerializer, save_registration, delete_registration
    ),
    "photo": Handler(Photo, PhotoPayloadSerializer, move_photo, delete_photo),
    "track": Handler(Track, TrackPayloadSerializer, save_track, delete_track),
    "workOrder": Handler(WorkOrder, WorkOrderTransitionSerializer, apply_transition),
}
