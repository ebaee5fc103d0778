import pytest

from workorders.tests.factories import WorkOrderFactory


@pytest.fixture
def organisation(user, sign_in):
    """Its supervisor is signed in on `client`, and its field worker `user` on `api_client`."""
    return sign_in(organisation=user.organisation, language="en").organisation


@pytest.fixture
def order(user, organisation):
    return WorkOrderFactory(assignee=user)
