import pytest
from channels.db import database_sync_to_async

from accounts.models import AccessToken, Role
from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import RegistrationFactory
from sync.tests.pulling import pull_changes
from sync.tests.sockets import open_app_socket
from tracks.tests.factories import create_track

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def published_changes():
    """Overrides the global fixture, so that changes go through Redis."""


@pytest.fixture
def client_user(api_client):
    user = UserFactory(role=Role.CLIENT)
    api_client.force_authenticate(user)
    return user


@pytest.fixture
def project(client_user):
    return ProjectFactory(organisation=client_user.organisation, clients=[client_user])


@pytest.fixture
def receive_first_topic(client_user, monkeypatch):
    """Calls each of `writes` while the client's socket is open, and returns the first topic."""
    monkeypatch.setattr("sync.consumers.BATCH_INTERVAL_SECONDS", 0)
    key = AccessToken.objects.issue_key(client_user)

    async def receive_topic_after_writes(*writes):
        async with open_app_socket(key) as socket:
            await socket.receive_message()
            for write in writes:
                await database_sync_to_async(write)()
            return (await socket.receive_message())["topic"]

    return receive_topic_after_writes


async def test_client_is_told_only_of_a_change_in_a_granted_project(project, receive_first_topic):
    topic = await receive_first_topic(
        lambda: RegistrationFactory(created_by=project.created_by),
        lambda: create_track(project.created_by, project_id=project.pk),
    )

    assert topic == "tracks"


async def test_client_is_told_of_a_withdrawn_grant(project, receive_first_topic):
    assert await receive_first_topic(project.clients.clear) == "projects"


async def test_client_is_told_that_a_pulled_record_left_the_project(
    api_client, project, receive_first_topic
):
    registration = await database_sync_to_async(RegistrationFactory)(
        created_by=project.created_by, project=project
    )
    await database_sync_to_async(pull_changes)(api_client, "/registrations")
    registration.project = None

    assert await receive_first_topic(registration.save) == "registrations"
