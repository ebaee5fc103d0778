import pytest
from django.core.exceptions import ImproperlyConfigured

from common.tests.settings_loading import load_production_settings


@pytest.mark.parametrize("environment", [{}, {"SECRET_KEY": ""}])
def test_production_refuses_to_start_without_a_secret_key(environment):
    with pytest.raises(ImproperlyConfigured, match="SECRET_KEY"):
        load_production_settings(**environment)


def test_production_allows_only_the_host_of_public_url():
    settings = load_production_settings(SECRET_KEY="key", PUBLIC_URL="https://roads.example.com/")

    assert settings["ALLOWED_HOSTS"] == ["roads.example.com"]
