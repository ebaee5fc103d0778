import pytest


@pytest.fixture
def organisation(sign_in):
    """Its supervisor is signed in on `client`."""
    return sign_in(language="en").organisation
