import ast

import pytest
from django.conf import settings

APP_NAMES = [name for name in settings.INSTALLED_APPS if (settings.BASE_DIR / name).is_dir()]


def list_imported_packages(path):
    packages = set()
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import):
            packages.update(alias.name.partition(".")[0] for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            packages.add(node.module.partition(".")[0])
    return packages


def list_source_paths(app_name):
    paths = (settings.BASE_DIR / app_name).rglob("*.py")
    return [
        path
        for path in paths
        if {"tests", "conftest.py"}.isdisjoint(path.relative_to(settings.BASE_DIR).parts)
    ]


@pytest.mark.parametrize("app_name", APP_NAMES)
def test_app_imports_only_the_apps_installed_before_it(app_name):
    later_names = APP_NAMES[APP_NAMES.index(app_name) + 1 :]
    forbidden_packages = {*later_names, "config", "demo", "dev", "fixtures"}

    violations = {
        str(path): packages
        for path in list_source_paths(app_name)
        if (packages := list_imported_packages(path) & forbidden_packages)
    }

    assert violations == {}
