from typing import Any

from django.dispatch import receiver

from common.jobs import enqueue_task
from route_coverage.models import PendingTrack
from route_coverage.tasks import update_track_passages
from tracks.models import Track
from tracks.signals import points_added


@receiver(points_added)
def schedule_passage_update(track: Track, **kwargs: Any) -> None:
    PendingTrack.objects.bulk_create([PendingTrack(track=track)], ignore_conflicts=True)
    enqueue_task(update_track_passages, str(track.pk))
