"""The WebSocket part of the access table."""

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from django.test import Client

from accounts.models import AccessToken, Role
from accounts.tests.factories import OrganisationFactory, UserFactory
from common.live import get_group_name
from portal.tests.access.rules import ANONYMOUS, APP_READERS, PUBLIC
from projects.tests.factories import ProjectFactory
from sync.routing import APPLICATIONS_BY_PATTERN
from sync.tests.sockets import open_app_socket, open_portal_socket


def prepare_app_socket(user):
    return open_app_socket(AccessToken.objects.issue_key(user) if user else "")


def prepare_portal_socket(user):
    client = Client()
    if user:
        client.force_login(user)
    return open_portal_socket(client)


SOCKETS_BY_PATTERN = {r"^live$": prepare_app_socket, r"^portal/live$": prepare_portal_socket}


@pytest.fixture(params=SOCKETS_BY_PATTERN)
def prepare_socket(request, settings):
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    return sync_to_async(SOCKETS_BY_PATTERN[request.param])


async def send_change(organisation_id, topic):
    event = {"type": "forward.change", "topic": topic}
    await get_channel_layer().group_send(get_group_name(organisation_id), event)


async def receive_first_change(prepare_socket, role):
    """Announces a change in another organisation, and then one in that of the user."""
    user = None if role == ANONYMOUS else await sync_to_async(UserFactory)(role=role)
    async with await prepare_socket(user) as socket:
        if (message := await socket.receive_message()) != {"type": "ready"}:
            return message
        # A client is told only of a change that they can see.
        await sync_to_async(ProjectFactory)(organisation=user.organisation, clients=[user])
        other_organisation = await sync_to_async(OrganisationFactory)()
        await send_change(other_organisation.pk, "objects")
        await send_change(user.organisation_id, "projects")
        return await socket.receive_message()


def test_every_socket_is_in_the_table():
    assert set(filter(None, APPLICATIONS_BY_PATTERN)) == set(SOCKETS_BY_PATTERN)


@pytest.mark.django_db(transaction=True)
async def test_socket_announces_the_own_organisation_to_readers_only(prepare_socket):
    messages = {role: await receive_first_change(prepare_socket, role) for role in PUBLIC}

    assert messages == {
        ANONYMOUS: {"close": 4401},
        Role.LICENCE_ADMIN: {"close": 4403},
        **{role: {"type": "changed", "topic": "projects"} for role in APP_READERS},
    }
