import pytest

from accounts.models import Role
from accounts.tests.factories import UserFactory


@pytest.fixture
def sign_in(client, db):
    """Creates a user from UserFactory arguments and signs them in on `client`."""

    def create_session(role=Role.SUPERVISOR, **fields):
        user = UserFactory(role=role, **fields)
        client.force_login(user)
        return user

    return create_session


@pytest.fixture
def organisation(sign_in):
    """Its supervisor is signed in on `client`."""
    return sign_in(display_name="Supervisor").organisation


@pytest.fixture
def worker(organisation):
    return UserFactory(organisation=organisation)
