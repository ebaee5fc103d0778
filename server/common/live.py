"""Tells an organisation's open apps and portal pages that a pull is due.

Messages are sent from a background thread, so Redis can neither fail nor delay a write. A lost
message is harmless, because clients also pull on a timer and when their socket reconnects.
"""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 5


class Topic(StrEnum):
    LICENCE = "licence"
    PROJECTS = "projects"
    CATEGORIES = "categories"
    REGISTRATIONS = "registrations"
    PHOTOS = "photos"
    TRACKS = "tracks"
    WORK_ORDERS = "workOrders"
    OBJECTS = "objects"
    MAINTENANCE_ROUTES = "maintenanceRoutes"


_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="live")
_queued_changes: set[tuple[UUID, Topic]] = set()


def get_group_name(organisation_id: UUID) -> str:
    return f"organisation.{organisation_id}"


def publish_change(organisation_id: UUID, topic: Topic) -> None:
    """Announces `topic` to the organisation after the current transaction commits."""
    transaction.on_commit(lambda: submit_change(organisation_id, topic), robust=True)


def submit_change(organisation_id: UUID, topic: Topic) -> None:
    # Equal messages are coalesced, which bounds the queue during an outage.
    if (organisation_id, topic) not in _queued_changes:
        _queued_changes.add((organisation_id, topic))
        _executor.submit(_send_change, organisation_id, topic)


def _send_change(organisation_id: UUID, topic: Topic) -> None:
    _queued_changes.discard((organisation_id, topic))
    sending = channel_layers[DEFAULT_CHANNEL_LAYER].group_send(
        get_group_name(organisation_id), {"type": "forward.change", "topic": topic.value}
    )
    try:
        asyncio.run(asyncio.wait_for(sending, SEND_TIMEOUT_SECONDS))
    except (RedisError, OSError) as error:
        logger.warning("Live update for topic %s was not sent: %r", topic, error)
