import pytest

from accounts.models import Role
from accounts.tests.factories import UserFactory
from registry.tests.factories import RegistryObjectFactory
from workorders.tests.factories import WorkOrderFactory


@pytest.fixture
def supervisor(user):
    return UserFactory(organisation=user.organisation, role=Role.SUPERVISOR)


@pytest.fixture
def culverts(user):
    return RegistryObjectFactory.create_batch(2, organisation=user.organisation)


@pytest.fixture
def order(user, supervisor, culverts):
    """An order for both `culverts`, assigned to the signed-in `user`."""
    return WorkOrderFactory(assignee=user, created_by=supervisor, registry_objects=culverts)
