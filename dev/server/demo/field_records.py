"""Creates demo registrations through the services that handle a phone's uploads."""

from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from django.core.files.base import ContentFile
from django.utils import timezone

from accounts.models import User
from demo.drive import DrivePoint
from demo.photo_drawing import draw_photo
from registrations.models import Registration
from registrations.photos import PhotoUpload, store_photo
from registrations.services import save_registration
from roads.geometry import Coordinate
from roads.models import Segment
from roads.references.labels import round_metre
from roads.references.positions import Location

UPLOAD_DELAY = timedelta(minutes=2)


def create_demo_registration(
    user: User,
    location: DrivePoint | Location,
    category: str,
    created_at: datetime,
    photo_count: int = 0,
    **overrides: Any,
) -> Registration:
    """`overrides` can set comment, project_id, registry_object_id and work_order_id."""
    payload = {
        **dict.fromkeys(("project_id", "registry_object_id", "work_order_id")),
        "type": category.partition(".")[0],
        "category": category,
        "comment": "",
        "lat": location.lat,
        "lon": location.lon,
        "accuracy_m": 4.0,
        "road_ref": _build_road_reference(location),
        "created_at": created_at,
        **overrides,
    }
    registration = save_registration(user, uuid4(), payload)
    for index in range(photo_count):
        _add_photo(registration, index)
    received_at = created_at + UPLOAD_DELAY
    Registration.objects.filter(pk=registration.pk).update(
        received_at=received_at, updated_at=received_at
    )
    registration.photos.update(received_at=received_at, updated_at=received_at)
    registration.events.update(created_at=received_at)
    registration.refresh_from_db()
    return registration


def _build_road_reference(location: DrivePoint | Location) -> dict[str, Any]:
    segments = Segment.objects.filter_published().filter_around(
        Coordinate(location.lat, location.lon), 50
    )
    return {
        **asdict(location.stretch),
        "label": location.label,
        "metre": round_metre(location.metre),
        "road_name": location.road_name,
        "distance_m": 0.0,
        "data_version": segments.values_list("version__content_hash", flat=True)[0],
    }


def _add_photo(registration: Registration, index: int) -> None:
    taken_at = registration.created_at + timedelta(seconds=20 * index)
    stamp_lines = [
        registration.road_ref_label,
        timezone.localtime(taken_at).isoformat(timespec="seconds"),
        f"{registration.lat:.5f}, {registration.lon:.5f}",
    ]
    subject = registration.category.partition(".")[2]
    content = draw_photo(subject, stamp_lines, seed=f"{registration.road_ref_label} {index}")
    upload = PhotoUpload(
        id=uuid4(),
        file=ContentFile(content),
        taken_at=taken_at,
        registration_id=registration.pk,
        project_id=registration.project_id,
        stamp_text=" · ".join(stamp_lines),
        lat=registration.lat,
        lon=registration.lon,
    )
    store_photo(registration.created_by, upload)
