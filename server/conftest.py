import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture(autouse=True)
def published_changes(monkeypatch):
    """Collects the (organisation_id, topic) pairs of committed changes instead of sending them."""
    changes = []
    monkeypatch.setattr("common.live.submit_change", lambda *change: changes.append(change))
    return changes
