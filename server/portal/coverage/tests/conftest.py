import pytest

from accounts.models import Role
from route_coverage.tests.fixtures import network, route

__all__ = ["network", "route"]


@pytest.fixture
def supervisor(sign_in, route):
    return sign_in(organisation=route.organisation)


@pytest.fixture
def granted_client(sign_in, route):
    user = sign_in(Role.CLIENT, organisation=route.organisation)
    route.project.clients.add(user)
    return user


@pytest.fixture(autouse=True)
def use_temporary_tile_cache(settings, tmp_path_factory):
    settings.TILE_CACHE_DIRECTORY = tmp_path_factory.getbasetemp() / "report-tiles"
