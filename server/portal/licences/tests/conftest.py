import pytest

from accounts.models import Role


@pytest.fixture(autouse=True)
def administrator(sign_in):
    return sign_in(Role.LICENCE_ADMIN, licence=None)
