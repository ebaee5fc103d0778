from typing import Any
from uuid import UUID

from accounts.models import User
from sync.handlers.base import Handler
from tracks.models import Track
from tracks.serializers import TrackPayloadSerializer
from tracks.services import change_track_project, delete_track


def save_track(user: User, track_id: UUID, payload: dict[str, Any]) -> None:
    change_track_project(actor=user, track_id=track_id, project_id=payload["project_id"])


TRACK_HANDLER = Handler(Track, TrackPayloadSerializer, save_track, delete_track)
