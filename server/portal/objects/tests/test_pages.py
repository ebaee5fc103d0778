from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Role
from portal.objects.presentation import ICONS_BY_KIND
from portal.tests.pages import MARKUP, assert_markup_is_text, count_page_queries
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from registry.kinds import KINDS_BY_KEY
from registry.tests.factories import RegistryObjectFactory
from workorders.tests.factories import WorkOrderFactory

URL = "/portal/objects"


@pytest.fixture
def registry(organisation):
    now = timezone.now()
    for fields in (
        {"name": "Sjøgata", "last_work_at": now - timedelta(days=2)},
        {"name": "Bjørkedal", "last_work_at": now - timedelta(days=400)},
        {"name": "Depot", "kind": "wall"},
        {"name": "Removed", "kind": "bridge", "deleted": True},
    ):
        RegistryObjectFactory(organisation=organisation, **fields)


@pytest.fixture
def culvert(organisation):
    return RegistryObjectFactory(organisation=organisation)


@pytest.fixture
def granted_project(sign_in, organisation, culvert):
    """Signs in a client who sees `culvert` through an order in this project."""
    reader = sign_in(Role.CLIENT, organisation=organisation, language="en")
    project = ProjectFactory(organisation=organisation, clients=[reader])
    WorkOrderFactory(organisation=organisation, project=project, registry_objects=[culvert])
    return project


def add_history(registry_object, **fields):
    organisation = registry_object.organisation
    WorkOrderFactory(organisation=organisation, registry_objects=[registry_object])
    entry = RegistrationFactory(
        organisation=organisation, registry_object=registry_object, **fields
    )
    PhotoFactory(organisation=organisation, registration=entry)
    return entry


def list_kind_names(client):
    choices = client.get(URL).context["filter_form"].fields["kind"].choices
    return [name for kind, name in choices if kind]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["Bjørkedal", "Sjøgata", "Depot"]),
        ({"search": "stikkrenne sjo"}, ["Sjøgata"]),
        ({"kind": "wall"}, ["Depot"]),
        ({"last_work": "recent"}, ["Sjøgata"]),
        ({"last_work": "stale"}, ["Bjørkedal", "Depot"]),
        ({"last_work": "never"}, ["Depot"]),
        ({"search": "\0"}, []),
    ],
)
def test_objects_are_filtered(client, registry, parameters, expected):
    page = client.get(URL, parameters).context["page"]

    assert [row.name for row in page.rows] == expected


@pytest.mark.parametrize(("limit", "is_unsorted"), [(1, True), (2, False)])
def test_search_over_the_sorting_limit_lists_every_match_with_a_notice(
    client, registry, monkeypatch, limit, is_unsorted
):
    monkeypatch.setattr("portal.objects.views.MAX_SORTED_COUNT", limit)

    response = client.get(URL, {"search": "culvert"})

    assert {row.name for row in response.context["page"].rows} == {"Bjørkedal", "Sjøgata"}
    assert ("Narrow the search to sort them" in response.text) == is_unsorted


def test_kind_filter_offers_the_kinds_in_use_in_the_organisation(client, registry):
    RegistryObjectFactory(kind="tunnel")

    assert list_kind_names(client) == ["Culvert", "Retaining wall"]


def test_kind_filter_hides_free_text_kinds_from_a_client(client, organisation, granted_project):
    RegistryObjectFactory(organisation=organisation, kind="Salt depot")

    assert "Salt depot" not in list_kind_names(client)


def test_each_standard_kind_has_an_icon():
    assert ICONS_BY_KIND.keys() == KINDS_BY_KEY.keys()


def test_export_has_the_filtered_objects_with_attributes(client, registry, organisation):
    RegistryObjectFactory(organisation=organisation, kind="ditch", attributes={"B": "2", "A": "1"})

    text = client.get(f"{URL}/export.csv", {"kind": "ditch"}).getvalue().decode()

    assert "A: 1; B: 2" in text
    assert "Depot" not in text


def test_history_is_newest_first_without_deleted_entries(client, culvert):
    newer_entry = add_history(culvert)
    older_entry = add_history(culvert, created_at=timezone.now() - timedelta(days=1))
    add_history(culvert, deleted=True)

    assert client.get(f"{URL}/{culvert.pk}").context["page"].rows == [newer_entry, older_entry]


def test_client_sees_history_and_orders_of_granted_projects(client, culvert, granted_project):
    granted_entry = add_history(culvert, project=granted_project)
    add_history(culvert)

    context = client.get(f"{URL}/{culvert.pk}").context

    assert context["page"].rows == [granted_entry]
    assert [order.project for order in context["orders"]] == [granted_project]


@pytest.mark.parametrize("path", ["", "/{pk}", "/{pk}/edit"])
def test_markup_stays_text(client, organisation, path):
    registry_object = RegistryObjectFactory(
        organisation=organisation, name=MARKUP, kind=MARKUP, attributes={MARKUP: MARKUP}
    )
    add_history(registry_object, comment=MARKUP)

    assert_markup_is_text(client.get(URL + path.format(pk=registry_object.pk)))


def test_query_count_does_not_grow_with_the_history(client, culvert):
    url = f"{URL}/{culvert.pk}"
    add_history(culvert)
    expected = count_page_queries(client, url)
    add_history(culvert)

    assert count_page_queries(client, url) == expected


def test_object_page_says_when_it_omits_orders(client, organisation, monkeypatch):
    monkeypatch.setattr("portal.objects.views.LISTED_ORDER_COUNT", 2)
    culvert = RegistryObjectFactory(organisation=organisation)
    WorkOrderFactory.create_batch(3, organisation=organisation, registry_objects=[culvert])

    assert "Showing 2 of 3 work orders." in client.get(f"{URL}/{culvert.pk}").text
