from typing import Any

from django.dispatch import receiver

from common.live import Topic, publish_change
from tracks.models import Track
from workorders.models import WorkOrder
from workorders.signals import project_changed


@receiver(project_changed)
def mark_order_tracks_changed(order: WorkOrder, **kwargs: Any) -> None:
    """The order's project decides which clients see its tracks, so they must pull them again."""
    if Track.objects.filter(work_order=order).mark_changed():
        publish_change(order.organisation_id, Topic.TRACKS)
