"""Sends each request of the access table as each role, in the own and in another organisation."""

from importlib import import_module
from pathlib import Path
from urllib.parse import urlsplit

import pytest
from django.db import transaction
from django.test import override_settings
from django.urls import URLResolver, get_resolver, resolve, reverse

from portal.tests import access_rules
from portal.tests.access.actors import create_actors
from portal.tests.access.outcomes import SUCCESS
from portal.tests.access.records import PRIVATE_TEXT, create_base_records
from portal.tests.access.rules import ANONYMOUS, APP_READERS, Rule

SECTION_FILES = sorted(Path(__file__).parents[1].glob("*/tests/access_rules.py"))
MODULES = [
    access_rules,
    *(import_module(f"portal.{file.parts[-3]}.tests.access_rules") for file in SECTION_FILES),
]
RULES = [rule for module in MODULES for rule in module.RULES]

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module")
def records(django_db_setup, django_db_blocker, tmp_path_factory):
    tile_settings = override_settings(TILE_CACHE_DIRECTORY=tmp_path_factory.mktemp("tiles"))
    with tile_settings, django_db_blocker.unblock(), transaction.atomic():
        records = create_base_records()
        for module in MODULES:
            if hasattr(module, "create_records"):
                module.create_records(records)
        yield records
        transaction.set_rollback(True)


@pytest.fixture(scope="module")
def actors(records):
    return create_actors(records)


@pytest.fixture(autouse=True)
def disable_mirror_runs(monkeypatch):
    monkeypatch.setattr("roads.tasks.mirror_county", lambda county_code: None)


def list_routes(patterns, prefix=""):
    for pattern in patterns:
        if not isinstance(pattern, URLResolver):
            yield f"{prefix}{pattern.pattern}"
        elif pattern.namespace != "admin":
            yield from list_routes(pattern.url_patterns, f"{prefix}{pattern.pattern}")


def list_expected_statuses(rule, actor, sends_private_values):
    if actor.role not in rule.roles:
        return [401 if actor.role == ANONYMOUS else 403]
    if actor.role in rule.hidden_from or (actor.private_values and rule.targets_record):
        return [404]
    # A form or filter may refuse a foreign id in any of these ways.
    return [SUCCESS, 400, 404] if sends_private_values else [SUCCESS]


def find_violation(rule, actor, records):
    path, data = rule.build_path(records), rule.build_data(records)
    sent_values = {value for value in actor.private_values if value in f"{path} {data}"}
    status, text = actor.send_request(rule, path, data)
    expected_statuses = list_expected_statuses(rule, actor, bool(sent_values))
    if status not in expected_statuses:
        return f"{actor.name}: expected one of {expected_statuses}, got {status}"
    if leaked_values := [value for value in actor.private_values - sent_values if value in text]:
        return f"{actor.name}: the response contains {leaked_values}"
    return None


def test_every_url_has_a_rule(records):
    covered_routes = {resolve(urlsplit(rule.build_path(records)).path).route for rule in RULES}

    assert sorted(set(list_routes(get_resolver().url_patterns)) - covered_routes) == []


@pytest.mark.parametrize("rule", RULES, ids=str)
def test_request_follows_its_rule(rule, actors, records):
    violations = [find_violation(rule, actor, records) for actor in actors]

    assert not any(violations), "\n".join(filter(None, violations))


@pytest.mark.parametrize("path", sorted({*access_rules.PULL_PATHS} - {"/categories"}))
def test_granted_client_receives_the_text_that_outsiders_must_not(path, actors):
    actor = next(actor for actor in actors if actor.name == "own client")

    outcome = actor.send_request(Rule(path, APP_READERS), path, {})

    assert PRIVATE_TEXT in outcome.text


@pytest.mark.parametrize(
    "url_name", ["index", "accounts_user_changelist", "accounts_organisation_changelist"]
)
def test_no_role_opens_django_admin(url_name, actors):
    responses = [actor.portal_client.get(reverse(f"admin:{url_name}")) for actor in actors]

    assert {urlsplit(response.url).path for response in responses} == {reverse("admin:login")}
