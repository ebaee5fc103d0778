import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string

from accounts.models import Organisation, User
from common.tests.settings_loading import REQUIRED_ENVIRONMENT, load_production_settings


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", ""), ("PUBLIC_URL", "http://localhost:8000")]
)
def test_production_refuses_to_start_with_an_invalid_variable(name, value):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings(**{name: value})


def test_deployment_check_finds_no_issue(settings):
    command = [sys.executable, settings.BASE_DIR / "manage.py", "check", "--deploy"]

    result = subprocess.run(
        command, env=REQUIRED_ENVIRONMENT, capture_output=True, text=True, check=False
    )

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


def test_production_does_not_install_the_demo_app():
    assert "demo" not in load_production_settings()["INSTALLED_APPS"]


def test_migrations_create_no_account(db):
    assert (Organisation.objects.count(), User.objects.count()) == (0, 0)


def test_production_allows_only_the_host_of_public_url():
    settings = load_production_settings(PUBLIC_URL="https://roads.example.com/")

    assert settings["ALLOWED_HOSTS"] == ["roads.example.com"]


def test_each_schedule_entry_names_a_task(settings):
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert [import_string(name).name for name in task_names] == task_names
