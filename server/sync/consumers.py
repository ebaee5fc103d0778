"""WebSockets that announce which topics changed. They never carry record content."""

import asyncio
import json
import logging
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from enum import IntEnum
from importlib import import_module
from typing import Any

from channels.auth import get_user
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.conf import settings
from redis import RedisError

from accounts.models import AccessToken, LicenceStatus, Role, User
from accounts.permissions import CanReadFieldData
from common.errors import DATABASE_OUTAGE_ERRORS
from common.live import REVIEWER_AUDIENCE, Topic, get_group_name
from sync.topic_filter import TopicFilter
from sync.topic_throttle import TopicThrottle

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
# A phone that uploads a week of work must not cause one pull per record on every other phone.
BATCH_INTERVAL_SECONDS = 0.5
# Redis drops a group membership after a day, and when it restarts.
MEMBERSHIP_RENEWAL_SECONDS = 30


class CloseCode(IntEnum):
    UNAUTHENTICATED = 4401
    FORBIDDEN = 4403
    TIMEOUT = 4408
    UNAVAILABLE = 4503


class LiveConsumer(AsyncJsonWebsocketConsumer):
    throttle_interval_s = 0
    topic_filter: TopicFilter

    def __init__(self) -> None:
        super().__init__()
        self.groups: list[str] = []
        self.pending_topics: set[str] = set()
        self.flush_task: asyncio.Task[None] | None = None
        self.renewal_task: asyncio.Task[None] | None = None
        self.timeout_task: asyncio.Task[None] | None = None
        self.throttle = TopicThrottle(self.throttle_interval_s)

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        except RedisError as error:
            # The client reconnects and pulls, which covers the messages that it misses.
            logger.warning("Closing a live socket because Redis is unavailable: %r", error)
        finally:
            for task in filter(None, [self.flush_task, self.renewal_task, self.timeout_task]):
                task.cancel()

    async def dispatch(self, message: dict[str, Any]) -> None:
        # Channels switches to the database thread before each handler, and this one has no query.
        if message["type"] == "forward.change":
            await self.forward_change(message)
        else:
            await super().dispatch(message)

    async def load_user(self) -> User | None:
        raise NotImplementedError

    def is_allowed(self, user: User) -> bool:
        return user.role in CanReadFieldData.roles

    @asynccontextmanager
    async def close_on_database_outage(self) -> AsyncIterator[None]:
        try:
            yield
        except DATABASE_OUTAGE_ERRORS as error:
            logger.warning("Closing a live socket because the database failed: %r", error)
            await self.close(CloseCode.UNAVAILABLE)

    async def authorise_user(self) -> User | None:
        """Returns the user, or closes the socket. Each batch repeats it, to notice a revocation."""
        user = await self.load_user()
        if user is not None and self.is_allowed(user):
            return user
        await self.close(CloseCode.UNAUTHENTICATED if user is None else CloseCode.FORBIDDEN)
        return None

    async def join_organisation(self) -> None:
        async with self.close_on_database_outage():
            if user := await self.authorise_user():
                self.topic_filter = await database_sync_to_async(TopicFilter)(user)
                # Channels leaves the groups in this list on disconnect.
                self.groups = _list_group_names(user)
                await self.join_groups()
                self.renewal_task = asyncio.create_task(self.renew_memberships())
                await self.send_json({"type": "ready"})

    async def join_groups(self) -> None:
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)

    async def renew_memberships(self) -> None:
        while True:
            await asyncio.sleep(MEMBERSHIP_RENEWAL_SECONDS)
            with suppress(RedisError):
                await self.join_groups()

    async def forward_change(self, event: dict[str, str]) -> None:
        self.pending_topics.add(event["topic"])
        if self.flush_task is None:
            self.flush_task = asyncio.create_task(self.flush_topics())

    async def flush_topics(self) -> None:
        async with self.close_on_database_outage():
            while self.pending_topics:
                topics = self.throttle.acquire_topics(self.pending_topics, time.monotonic())
                self.pending_topics -= topics
                if topics and not await self.send_batch(topics):
                    return
                await asyncio.sleep(BATCH_INTERVAL_SECONDS)
            self.flush_task = None

    async def send_batch(self, topics: set[str]) -> bool:
        """Returns False if the user has lost access, which closes the socket."""
        if Topic.LICENCE in topics:
            # Sent before the authorisation, which closes the socket of a revoked licence.
            await self.send_change(Topic.LICENCE)
        user = await self.authorise_user()
        if user is None:
            return False
        select_topics = database_sync_to_async(self.topic_filter.select_topics)
        for topic in sorted(await select_topics(user, topics - {Topic.LICENCE})):
            await self.send_change(topic)
        return True

    async def send_change(self, topic: str) -> None:
        await self.send_json({"type": "changed", "topic": topic})


class AppConsumer(LiveConsumer):
    """Takes `{"token": ...}` as its first frame, which keeps the token out of URLs and logs."""

    throttle_interval_s = 15
    key: str | None = None

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        if self.key is None:
            await self.close(CloseCode.TIMEOUT)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.key is None:
            self.key = _parse_key(text_data or "")
            await self.join_organisation()

    async def load_user(self) -> User | None:
        token = await database_sync_to_async(AccessToken.objects.find_by_key)(self.key or "")
        return token.user if token else None

    def is_allowed(self, user: User) -> bool:
        return super().is_allowed(user) and user.licence_status == LicenceStatus.ACTIVE


class PortalConsumer(LiveConsumer):
    async def connect(self) -> None:
        await self.accept()
        await self.join_organisation()

    async def load_user(self) -> User | None:
        # The session in the scope caches its data, which would hide a sign-out.
        session_store = import_module(settings.SESSION_ENGINE).SessionStore
        scope: Any = {"session": session_store(self.scope["session"].session_key)}
        user = await get_user(scope)
        return user if isinstance(user, User) else None


def _list_group_names(user: User) -> list[str]:
    audience = str(user.pk) if user.role == Role.FIELD_WORKER else REVIEWER_AUDIENCE
    return [get_group_name(user.organisation_id), get_group_name(user.organisation_id, audience)]


def _parse_key(frame: str) -> str:
    try:
        return str(json.loads(frame)["token"])
    except (KeyError, RecursionError, TypeError, ValueError):
        return ""
