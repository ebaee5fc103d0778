from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from tracks.models import Track
from tracks.services import interrupt_tracks

# Longer than a shift without coverage.
RECORDING_TIMEOUT = timedelta(hours=16)


@shared_task
def interrupt_inactive_tracks() -> None:
    interrupt_tracks(Track.objects.filter(updated_at__lt=timezone.now() - RECORDING_TIMEOUT))
