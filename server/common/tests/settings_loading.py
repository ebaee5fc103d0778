import runpy
import sys
from unittest.mock import patch


def load_production_settings(**environment):
    """Evaluates the production settings with only `environment`, leaving the active ones intact."""
    with patch.dict("os.environ", environment, clear=True), patch.dict(sys.modules):
        del sys.modules["config.settings.base"]
        return runpy.run_module("config.settings.production")
