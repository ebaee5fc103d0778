import pytest

from portal.tests.pages import MARKUP, assert_markup_is_text
from registry.tests.factories import RegistryObjectFactory

URL = "/portal/work-orders/picker"
VIEWPORT = {"bbox": "15,67,16,68", "zoom": 10}


@pytest.fixture
def culvert(organisation):
    """The only undeleted culvert in VIEWPORT."""
    RegistryObjectFactory(organisation=organisation, name="Distant", lat=60)
    RegistryObjectFactory(organisation=organisation, name="Wall", kind="wall")
    RegistryObjectFactory(organisation=organisation, deleted=True)
    return RegistryObjectFactory(organisation=organisation, name="Nearby")


def list_names(client, **data):
    return [row.name for row in client.post(f"{URL}/rows", data).context["page"].rows]


def test_rows_follow_the_filters(client, culvert):
    assert list_names(client, kind="culvert") == ["Distant", "Nearby"]


def test_selection_ignores_the_filters(client, culvert):
    names = list_names(client, scope="selected", kind="wall", registry_objects=culvert.pk)

    assert names == ["Nearby"]


def test_selection_lists_an_object_that_was_deleted_meanwhile(client, culvert):
    culvert.soft_delete()

    assert list_names(client, scope="selected", registry_objects=culvert.pk) == ["Nearby"]


def test_ids_follow_the_filters_and_the_viewport(client, culvert):
    response = client.get(f"{URL}/ids", {"kind": "culvert", **VIEWPORT})

    assert response.json() == {"ids": [str(culvert.pk)]}


def test_ids_stop_at_one_over_the_limit(client, culvert, monkeypatch):
    monkeypatch.setattr("portal.workorders.picker_views.OBJECTS_PER_WORK_ORDER", 1)

    assert len(client.get(f"{URL}/ids").json()["ids"]) == 2


def test_markers_follow_the_filters_and_the_viewport(client, culvert):
    body = client.get(f"{URL}/features", {"kind": "culvert", **VIEWPORT}).json()

    assert [feature["id"] for feature in body["features"]] == [str(culvert.pk)]


@pytest.mark.parametrize(("limit", "has_notice"), [(1, True), (2, False)])
def test_map_says_when_it_leaves_objects_out(client, culvert, monkeypatch, limit, has_notice):
    monkeypatch.setattr("portal.workorders.picker_views.MAX_MAPPED_OBJECT_COUNT", limit)

    body = client.get(f"{URL}/features", VIEWPORT).json()

    assert (len(body["features"]), bool(body["notice"])) == (limit, has_notice)


def test_ids_include_the_objects_that_the_map_leaves_out(client, culvert, monkeypatch):
    monkeypatch.setattr("portal.workorders.picker_views.MAX_MAPPED_OBJECT_COUNT", 1)

    assert len(client.get(f"{URL}/ids", VIEWPORT).json()["ids"]) == 2


def test_markup_stays_text(client, organisation):
    RegistryObjectFactory(organisation=organisation, name=MARKUP, kind=MARKUP, road_ref=MARKUP)

    assert_markup_is_text(client.post(f"{URL}/rows"))
