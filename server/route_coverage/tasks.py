from uuid import UUID

from celery import shared_task

from route_coverage.models import PendingTrack
from route_coverage.services import update_passages


@shared_task
def update_track_passages(track_id: str) -> None:
    update_passages(UUID(track_id))


@shared_task
def requeue_pending_tracks() -> None:
    """Queues the jobs that were lost while Redis was down or a worker died."""
    for track_id in PendingTrack.objects.values_list("track", flat=True):
        update_track_passages.delay(str(track_id))
