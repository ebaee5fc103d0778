"""Writes to a photo, together with its files and its registration's history."""

import secrets
from contextlib import ExitStack
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.db import transaction

from accounts.models import User
from accounts.ownership import (
    build_own_record,
    check_author,
    find_own_record,
    find_record_to_delete,
    lock_user,
    resolve_reference,
)
from common.limits import PHOTOS_PER_REGISTRATION
from projects.models import Project
from registrations.images import process_image
from registrations.models import Photo, Registration, RegistrationAction


@dataclass(frozen=True)
class PhotoUpload:
    id: UUID
    file: "File[bytes]"
    taken_at: datetime
    registration_id: UUID | None = None
    project_id: UUID | None = None
    stamp_text: str = ""
    lat: float | None = None
    lon: float | None = None


def store_photo(user: User, upload: PhotoUpload) -> tuple[Photo, bool]:
    """Returns the photo and whether it is new. A repeated upload alters nothing."""
    if duplicate := _find_duplicate(user, upload.id):
        return duplicate, False
    processed = process_image(upload.file)
    # The random suffix stops a concurrent duplicate from overwriting or deleting these files.
    prefix = f"photos/{user.organisation_id}/{upload.id}-{secrets.token_hex(4)}"
    with ExitStack() as cleanup:
        image_name = _store_file(f"{prefix}.jpg", processed.image, cleanup)
        thumbnail_name = _store_file(f"{prefix}-thumbnail.jpg", processed.thumbnail, cleanup)
        with transaction.atomic():
            lock_user(user)
            if duplicate := _find_duplicate(user, upload.id):
                return duplicate, False
            photo = build_own_record(Photo, user, upload.id, upload.taken_at)
            photo.image, photo.thumbnail = image_name, thumbnail_name
            photo.width, photo.height = processed.width, processed.height
            photo.stamp_text, photo.lat, photo.lon = upload.stamp_text, upload.lat, upload.lon
            _save_with_links(user, photo, upload.registration_id, upload.project_id)
            # Released before the commit: a commit that reports an error can still have succeeded.
            cleanup.pop_all()
    return photo, True


@transaction.atomic
def move_photo(user: User, photo_id: UUID, payload: dict[str, Any]) -> None:
    """Sets the registration and project of an uploaded photo, unless it is deleted."""
    photo = resolve_reference(Photo, user, photo_id)
    if photo is None:
        return
    check_author(photo, user)
    if not photo.deleted:
        _save_with_links(user, photo, payload["registration_id"], payload["project_id"])


@transaction.atomic
def delete_photo(user: User, photo_id: UUID) -> None:
    """The files are kept, because the registration's history refers to them."""
    photo = find_record_to_delete(Photo, user, photo_id)
    if photo is None:
        return
    photo.soft_delete()
    if photo.registration:
        _record_removal(user, photo, photo.registration)


@transaction.atomic
def _find_duplicate(user: User, photo_id: UUID) -> Photo | None:
    photo = find_own_record(Photo, user, photo_id)
    if photo is not None:
        # The phone skips pulled rows while their upload is pending.
        Photo.objects.filter(pk=photo_id).mark_changed()
    return photo


def _store_file(name: str, content: bytes, cleanup: ExitStack) -> str:
    stored_name = default_storage.save(name, ContentFile(content))
    cleanup.callback(default_storage.delete, stored_name)
    return stored_name


def _save_with_links(
    user: User, photo: Photo, registration_id: UUID | None, project_id: UUID | None
) -> None:
    previous_registration = photo.registration
    registration = resolve_reference(Registration, user, registration_id)
    photo.project = resolve_reference(Project, user, project_id)
    photo.registration = registration
    if registration_id and (registration is None or registration.deleted):
        photo.deleted = True
    if registration == previous_registration:
        photo.save()
        return
    if registration:
        check_author(registration, user)
    photo.is_overflow = registration is not None and _is_full(registration)
    photo.save()
    if registration:
        registration.events.create(actor=user, action=RegistrationAction.PHOTO_ADDED, photo=photo)
    if previous_registration:
        _record_removal(user, photo, previous_registration)


def _is_full(registration: Registration) -> bool:
    photo_count = registration.photos.filter(deleted=False, is_overflow=False).count()
    return photo_count >= PHOTOS_PER_REGISTRATION


def _record_removal(user: User, photo: Photo, registration: Registration) -> None:
    registration.events.create(actor=user, action=RegistrationAction.PHOTO_REMOVED, photo=photo)
    overflow = registration.photos.filter(deleted=False, is_overflow=True).order_by("received_at")
    if (successor := overflow.first()) and not _is_full(registration):
        successor.is_overflow = False
        successor.save(update_fields=["is_overflow"])
