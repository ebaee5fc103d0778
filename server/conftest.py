import pytest
from django.utils import translation
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def user(api_client):
    """A licensed field worker who is signed in on `api_client`."""
    user = UserFactory()
    api_client.force_authenticate(user)
    return user


@pytest.fixture(autouse=True)
def published_changes(monkeypatch):
    """Collects the (organisation_id, topic) pairs of committed changes instead of sending them."""
    changes = []
    monkeypatch.setattr(
        "common.live.submit_change",
        lambda change: changes.append((change.organisation_id, change.topic)),
    )
    return changes


@pytest.fixture(autouse=True)
def reset_language():
    """A request activates its language in the test's thread, where the next test would find it."""
    translation.deactivate()
