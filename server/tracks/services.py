from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import Role, User
from accounts.ownership import (
    build_own_record,
    find_own_record,
    find_record_to_delete,
    lock_user,
    resolve_reference,
)
from common.errors import ApiError
from common.live import Topic, publish_change
from projects.models import Project
from tracks.models import Track, TrackPoint, TrackQuerySet, TrackState
from tracks.points import Point
from tracks.signals import points_added
from tracks.summary import extend_summary
from workorders.models import WorkOrder


@dataclass(frozen=True, kw_only=True)
class TrackBatch:
    id: UUID
    name: str
    activity: str
    started_at: datetime
    points: Sequence[Point]
    vehicle_name: str = ""
    project_id: UUID | None = None
    work_order_id: UUID | None = None
    maintenance_route_id: UUID | None = None
    road_data_versions: Sequence[str] = ()
    stopped_at: datetime | None = None
    final_point_count: int | None = None


@transaction.atomic
def store_batch(user: User, batch: TrackBatch) -> Track:
    """Stores what is new in `batch`. The description, the Stop and each point are written once."""
    lock_user(user)
    track = find_own_record(Track, user, batch.id) or _create_track(user, batch)
    if track.deleted:
        Track.objects.filter(pk=track.pk).mark_changed()
        return track

    if track.stopped_at is None:
        track.stopped_at, track.final_point_count = batch.stopped_at, batch.final_point_count
    previous_count = track.point_count
    _insert_points(track, batch.points)
    extend_summary(track)
    has_new_points = track.point_count > previous_count
    # The phone's list only grows, so the longest is the latest.
    track.road_data_versions = max(track.road_data_versions, [*batch.road_data_versions], key=len)
    track.ended_at = max(
        track.started_at, track.stopped_at or track.last_point_at or track.started_at
    )
    track.state = _derive_state(track, has_new_points=has_new_points)
    track.save()
    if has_new_points:
        points_added.send(Track, track=track)
    return track


@transaction.atomic
def change_track_project(*, actor: User, track_id: UUID, project_id: UUID | None) -> Track:
    """Moves a track to another project. Its driver and the supervisors may do so."""
    if actor.role not in (Role.FIELD_WORKER, Role.SUPERVISOR):
        raise PermissionDenied
    tracks = Track.objects.visible_to(actor).select_for_update(no_key=True)
    track = get_object_or_404(tracks, pk=track_id)
    if track.deleted:
        return track
    if track.project_id and track.project_id != project_id:
        track.project_changes.create(actor=actor, previous_project_id=track.project_id)
    track.project = resolve_reference(Project, actor, project_id)
    track.save(update_fields=["project"])
    return track


def save_track(user: User, track_id: UUID, payload: dict[str, Any]) -> None:
    change_track_project(actor=user, track_id=track_id, project_id=payload["project_id"])


def delete_track(user: User, track_id: UUID) -> None:
    if track := find_record_to_delete(Track, user, track_id):
        track.soft_delete()


def interrupt_tracks(tracks: TrackQuerySet) -> None:
    """Marks the recording ones among `tracks` as interrupted. A later point or Stop undoes it."""
    # `updated_at` of a deleted track is the time of its deletion.
    recording_tracks = tracks.exclude_deleted().filter(state=TrackState.RECORDING)
    organisation_ids = set(recording_tracks.values_list("organisation_id", flat=True))
    recording_tracks.update(state=TrackState.INTERRUPTED)
    for organisation_id in organisation_ids:
        publish_change(organisation_id, Topic.TRACKS)


def _create_track(user: User, batch: TrackBatch) -> Track:
    interrupt_tracks(Track.objects.filter(created_by=user, started_at__lt=batch.started_at))
    track = build_own_record(Track, user, batch.id, batch.started_at)
    track.name = batch.name
    track.activity = batch.activity
    track.vehicle_name = batch.vehicle_name
    track.started_at = track.ended_at = batch.started_at
    track.maintenance_route_id = batch.maintenance_route_id
    track.work_order = resolve_reference(WorkOrder, user, batch.work_order_id)
    track.project = resolve_reference(Project, user, batch.project_id)
    if track.project is None and track.work_order:
        track.project_id = track.work_order.project_id
    track.save()
    return track


def _insert_points(track: Track, points: Sequence[Point]) -> None:
    rows = [TrackPoint(track=track, **point._asdict()) for point in points]
    TrackPoint.objects.bulk_create(rows, ignore_conflicts=True)
    final_count = track.final_point_count
    if final_count is not None and track.points.filter(seq__gte=final_count).exists():
        detail = f"Every seq must be below the track's finalPointCount, {final_count}."
        raise ApiError("point_after_stop", detail)


def _derive_state(track: Track, *, has_new_points: bool) -> str:
    if track.stopped_at is None:
        return TrackState.RECORDING if has_new_points else track.state
    is_complete = track.point_count == track.final_point_count
    return TrackState.SYNCED if is_complete else TrackState.STOPPED
