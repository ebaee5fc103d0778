"""Tells an organisation's open apps and portal pages that a pull is due.

Messages are sent from a background thread, so Redis can neither fail nor delay a write. A lost
message is harmless, because clients also pull on a timer and when their socket reconnects.
"""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 5
ALL_AUDIENCE = "all"
# Supervisors and clients.
REVIEWER_AUDIENCE = "reviewers"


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


class Change(NamedTuple):
    organisation_id: UUID
    topic: Topic
    owner_id: UUID | None


_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="live")
_queued_changes: set[Change] = set()


def get_group_name(organisation_id: UUID, audience: str = ALL_AUDIENCE) -> str:
    """`audience` is ALL_AUDIENCE, REVIEWER_AUDIENCE or the id of a field worker."""
    return f"organisation.{organisation_id}.{audience}"


def publish_change(organisation_id: UUID, topic: Topic, owner_id: UUID | None = None) -> None:
    """Announces `topic` to the organisation after the current transaction commits.

    With `owner_id`, the other field workers are left out.
    """
    change = Change(organisation_id, topic, owner_id)
    transaction.on_commit(lambda: submit_change(change), robust=True)


def submit_change(change: Change) -> None:
    # Equal messages are coalesced, which bounds the queue during an outage.
    if change not in _queued_changes:
        _queued_changes.add(change)
        _executor.submit(_send_change, change)


def _send_change(change: Change) -> None:
    _queued_changes.discard(change)
    try:
        asyncio.run(asyncio.wait_for(_send_to_groups(change), SEND_TIMEOUT_SECONDS))
    except (RedisError, OSError) as error:
        logger.warning("Live update for topic %s was not sent: %r", change.topic, error)


async def _send_to_groups(change: Change) -> None:
    message = {"type": "forward.change", "topic": change.topic.value}
    audiences = [REVIEWER_AUDIENCE, str(change.owner_id)] if change.owner_id else [ALL_AUDIENCE]
    for audience in audiences:
        group_name = get_group_name(change.organisation_id, audience)
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)
