import asyncio
import threading
from unittest.mock import Mock

import pytest
from channels.db import database_sync_to_async
from django.db import OperationalError

from accounts.models import AccessToken, Role
from accounts.services import revoke_licence
from accounts.tests.factories import UserFactory
from common import live
from common.tests.threads import TIMEOUT_SECONDS
from projects.tests.factories import ProjectFactory
from registrations.models import Registration
from registrations.tests.factories import RegistrationFactory
from sync.tests.factories import send_registration
from sync.tests.sockets import open_app_socket, open_portal_socket, open_socket
from tracks.tests.factories import create_track

pytestmark = pytest.mark.django_db(transaction=True)

READY = {"type": "ready"}


@pytest.fixture
def published_changes():
    """Overrides the global fixture, so that changes go through Redis."""


@pytest.fixture
def key(user):
    return AccessToken.objects.issue_key(user)


@pytest.fixture
def supervisor(client):
    supervisor = UserFactory(role=Role.SUPERVISOR, licence=None)
    client.force_login(supervisor)
    return supervisor


@pytest.fixture
def redis_outage(settings, tmp_path):
    layer = settings.CHANNEL_LAYERS["default"] | {"CONFIG": {"hosts": [f"unix://{tmp_path}/none"]}}
    settings.CHANNEL_LAYERS = {"default": layer}


def wait_for_publisher():
    live._executor.submit(lambda: None).result(TIMEOUT_SECONDS)


def run_sync(function, *arguments, **options):
    return database_sync_to_async(function)(*arguments, **options)


async def test_app_is_told_the_topic_of_a_change_in_its_organisation_only(user, key):
    async with open_app_socket(key) as socket:
        assert await socket.receive_message() == READY

        await run_sync(ProjectFactory)
        await run_sync(RegistrationFactory, created_by=user)

        assert await socket.receive_message() == {"type": "changed", "topic": "registrations"}


async def test_field_worker_is_not_told_of_a_colleagues_track(user, key):
    async with open_app_socket(key) as socket:
        await socket.receive_message()

        await run_sync(lambda: create_track(UserFactory(organisation=user.organisation)))
        await run_sync(live.publish_change, user.organisation_id, live.Topic.WORK_ORDERS)

        assert await socket.receive_message() == {"type": "changed", "topic": "workOrders"}


async def test_field_worker_is_told_of_their_own_track(user, key):
    async with open_app_socket(key) as socket:
        await socket.receive_message()

        await run_sync(create_track, user)

        assert await socket.receive_message() == {"type": "changed", "topic": "tracks"}


async def test_supervisor_is_told_of_a_field_workers_track(client, supervisor):
    async with open_portal_socket(client) as socket:
        await socket.receive_message()

        await run_sync(lambda: create_track(UserFactory(organisation=supervisor.organisation)))

        assert await socket.receive_message() == {"type": "changed", "topic": "tracks"}


async def test_group_membership_is_renewed(user, key, monkeypatch):
    group_names = asyncio.Queue()
    monkeypatch.setattr("sync.consumers.MEMBERSHIP_RENEWAL_SECONDS", 0.01)
    monkeypatch.setattr(
        "channels_redis.core.RedisChannelLayer.group_add",
        lambda layer, group_name, channel_name: group_names.put(group_name),
    )

    async with open_app_socket(key), asyncio.timeout(TIMEOUT_SECONDS):
        joined_names = [await group_names.get() for _ in range(4)]

    assert joined_names.count(live.get_group_name(user.organisation_id)) == 2


async def test_change_during_a_batch_interval_is_delivered(user, key):
    async with open_app_socket(key) as socket:
        await socket.receive_message()
        await run_sync(ProjectFactory, created_by=user)
        await socket.receive_message()

        await run_sync(ProjectFactory, created_by=user)

        assert await socket.receive_message() == {"type": "changed", "topic": "projects"}


@pytest.mark.parametrize("frame", ['{"token": "wrong"}', "[]", "{"])
async def test_invalid_first_frame_closes_the_socket(frame):
    async with open_socket("/live") as socket:
        await socket.send_text(frame)

        assert await socket.receive_message() == {"close": 4401}


async def test_socket_without_a_first_frame_times_out(monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with open_socket("/live") as socket:
        assert await socket.receive_message() == {"close": 4408}


@pytest.mark.parametrize("fields", [{"licence": None}, {"role": Role.LICENCE_ADMIN}])
async def test_app_socket_needs_a_licence_and_a_field_role(fields):
    key = await run_sync(lambda: AccessToken.objects.issue_key(UserFactory(**fields)))

    async with open_app_socket(key) as socket:
        assert await socket.receive_message() == {"close": 4403}


async def test_revoked_token_receives_no_further_topic(user, key):
    async with open_app_socket(key) as socket:
        await socket.receive_message()

        await run_sync(user.tokens.all().delete)
        await run_sync(ProjectFactory, created_by=user)

        assert await socket.receive_message() == {"close": 4401}


async def test_database_outage_closes_an_open_socket(user, key, monkeypatch):
    async with open_app_socket(key) as socket:
        await socket.receive_message()

        monkeypatch.setattr(
            "sync.consumers.AppConsumer.load_user", Mock(side_effect=OperationalError)
        )
        await run_sync(ProjectFactory, created_by=user)

        assert await socket.receive_message() == {"close": 4503}


async def test_licence_revocation_is_announced_before_the_socket_closes(user, key):
    async with open_app_socket(key) as socket:
        await socket.receive_message()

        await run_sync(revoke_licence, user=user, actor=None)

        assert await socket.receive_message() == {"type": "changed", "topic": "licence"}
        assert await socket.receive_message() == {"close": 4403}


async def test_portal_session_receives_topics(client, supervisor):
    async with open_portal_socket(client) as socket:
        assert await socket.receive_message() == READY

        await run_sync(ProjectFactory, created_by=supervisor)

        assert await socket.receive_message() == {"type": "changed", "topic": "projects"}


async def test_portal_socket_refuses_another_origin(client, supervisor):
    async with open_portal_socket(client, origin="https://other.example.com") as socket:
        assert "close" in await socket.receive_message()


async def test_portal_socket_closes_after_sign_out(client, supervisor):
    async with open_portal_socket(client) as socket:
        await socket.receive_message()

        await run_sync(client.logout)
        await run_sync(ProjectFactory, created_by=supervisor)

        assert await socket.receive_message() == {"close": 4401}


async def test_socket_ends_with_a_warning_while_redis_is_down(redis_outage, key, caplog):
    async with open_app_socket(key) as socket:
        await socket.wait(TIMEOUT_SECONDS)

    assert "Redis is unavailable" in caplog.text


def test_write_succeeds_while_redis_is_down(redis_outage, api_client, user, caplog):
    response = send_registration(api_client)
    wait_for_publisher()

    assert (response.status_code, Registration.objects.count()) == (200, 1)
    assert "Live update for topic registrations was not sent" in caplog.text


def test_write_does_not_wait_for_redis(api_client, user, monkeypatch):
    responded = threading.Event()
    results = []

    async def wait_for_response(*arguments):
        results.append(await asyncio.to_thread(responded.wait, TIMEOUT_SECONDS))

    monkeypatch.setattr("channels_redis.core.RedisChannelLayer.group_send", wait_for_response)

    send_registration(api_client)
    responded.set()
    wait_for_publisher()

    assert results == [True]
