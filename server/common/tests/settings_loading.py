import runpy
import secrets
import sys
from unittest.mock import patch

REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://vegmeter.example.com",
}


def load_production_settings(**environment):
    """Evaluates the production settings with `environment`, leaving the active ones intact."""
    environment = REQUIRED_ENVIRONMENT | environment
    with patch.dict("os.environ", environment, clear=True), patch.dict(sys.modules):
        del sys.modules["config.settings.base"]
        return runpy.run_module("config.settings.production")
