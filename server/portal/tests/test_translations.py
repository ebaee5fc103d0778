"""Checks the Bokmål catalogues with the GNU gettext tools."""

import os
import shutil
import subprocess
import sys
from pathlib import Path

import pytest
from django.conf import settings

CATALOGUE = Path("locale/nb/LC_MESSAGES/django.po")
DIRECTORIES = sorted(
    path.parents[3].relative_to(settings.BASE_DIR)
    for prefix in ("", "*/", "portal/*/")
    for path in settings.BASE_DIR.glob(f"{prefix}{CATALOGUE}")
)

pytestmark = pytest.mark.skipif(not shutil.which("xgettext"), reason="Requires GNU gettext.")


def run_command(*args, **options):
    return subprocess.check_output(args, encoding="utf-8", **options)


@pytest.fixture(scope="module")
def extraction_directory(tmp_path_factory):
    """A copy of the server in which makemessages has brought each catalogue up to date."""
    directory = tmp_path_factory.mktemp("messages") / "server"
    ignore = shutil.ignore_patterns(".*", "__pycache__", "frontend", "static", "tests", "var")
    shutil.copytree(settings.BASE_DIR, directory, ignore=ignore)
    # With the project's settings, makemessages would write to the real LOCALE_PATHS.
    environment = {**os.environ, "DJANGO_SETTINGS_MODULE": ""}
    command = [sys.executable, "-m", "django", "makemessages", "--locale=nb", "--no-obsolete"]
    run_command(*command, cwd=directory, env=environment)
    return directory


@pytest.mark.parametrize("state", ["--untranslated", "--only-fuzzy"])
@pytest.mark.parametrize("directory", DIRECTORIES, ids=str)
def test_every_message_is_translated(extraction_directory, directory, state):
    assert run_command("msgattrib", state, extraction_directory / directory / CATALOGUE) == ""


@pytest.mark.parametrize("directory", DIRECTORIES, ids=str)
def test_compiled_catalogue_is_current(directory, tmp_path):
    source = settings.BASE_DIR / directory / CATALOGUE
    expected = tmp_path / "expected.mo"

    run_command("msgfmt", "--check-format", "--output-file", expected, source)

    assert run_command("msgunfmt", source.with_suffix(".mo")) == run_command("msgunfmt", expected)


def test_no_message_has_two_translations():
    """Django merges all catalogues, so one of the translations would replace the other."""
    merged = run_command("msgcat", *(settings.BASE_DIR / path / CATALOGUE for path in DIRECTORIES))

    conflicts = run_command("msgattrib", "--only-fuzzy", "--no-obsolete", input=merged)

    assert conflicts.partition("\n\n")[2] == ""
