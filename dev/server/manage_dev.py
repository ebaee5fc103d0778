"""Runs a management command with the development settings and the demo app."""

import os
import sys
from pathlib import Path

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    sys.path.append(str(Path(__file__).resolve().parents[2] / "server"))
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev_settings"
    execute_from_command_line(sys.argv)
