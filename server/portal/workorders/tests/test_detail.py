import pytest
from pytest_django.asserts import assertNotContains

from accounts.models import Role
from accounts.services import revoke_licence
from portal.tests.pages import MARKUP, assert_markup_is_text, count_page_queries
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from registry.tests.factories import RegistryObjectFactory
from tracks.tests.factories import create_track
from workorders.tests.actions import build_completion, build_done_entry, edit_order, run_steps


def get_url(order):
    return f"/portal/work-orders/{order.pk}"


def add_object(order, **fields):
    registry_object = RegistryObjectFactory(organisation=order.organisation, **fields)
    order.registry_objects.add(registry_object)
    return registry_object


def add_records(api_client, order, text="Text"):
    """Adds a done object with a photo, a finding and a track."""
    entry = build_done_entry(order, add_object(order, name=text), comment=text)
    run_steps(api_client, entry)
    RegistrationFactory(created_by=order.assignee, follow_up_order=order, comment=text)
    create_track(order.assignee, work_order_id=order.pk, name=text)
    return PhotoFactory(created_by=order.assignee, registration_id=entry["entityId"])


def test_partial_completion_shows_progress_and_comment(client, api_client, order):
    add_records(api_client, order)
    add_object(order)
    run_steps(api_client, build_completion(order, comment="The outlet is frozen"))

    text = client.get(get_url(order)).text

    assert "Partly completed" in text
    assert "1 of 2" in text
    assert "The outlet is frozen" in text


def test_done_entry_shows_only_its_undeleted_photos(client, api_client, order):
    photo = add_records(api_client, order)
    deleted_photo = PhotoFactory(
        created_by=order.assignee, registration_id=photo.registration_id, deleted=True
    )

    text = client.get(get_url(order)).text

    assert str(photo.pk) in text
    assert str(deleted_photo.pk) not in text


def test_open_objects_are_listed_before_done_ones(client, api_client, order):
    add_records(api_client, order, "A")
    add_object(order, name="B")

    page = client.get(get_url(order), {"tab": "objects"}).context["page"]

    assert [str(item) for item in page.rows] == ["B", "A"]


def test_map_distinguishes_done_objects(client, api_client, order):
    add_records(api_client, order, "Done")
    add_object(order, name="Open")

    body = client.get(f"{get_url(order)}/features?bbox=15,67,16,68&zoom=10").json()

    icons = {feature["label"]: feature["icon"] for feature in body["features"]}
    assert icons == {"Done": "mdiCheck", "Open": "mdiPipe"}


def test_assignee_without_a_licence_gives_a_warning(client, order):
    revoke_licence(user=order.assignee, actor=None, reason="Ended")

    assert "cannot open the order" in client.get(get_url(order)).text


@pytest.fixture
def granted_order(order, sign_in):
    reader = sign_in(Role.CLIENT, organisation=order.organisation)
    return edit_order(order, project=ProjectFactory(created_by=order.assignee, clients=[reader]))


def test_client_sees_no_finding_outside_granted_projects(client, api_client, granted_order):
    add_records(api_client, granted_order)

    response = client.get(get_url(granted_order), {"tab": "findings"})

    assert [tab.key for tab in response.context["tabs"]] == ["entries", "objects", "tracks"]
    assert str(granted_order.findings.get().pk) not in response.text


@pytest.mark.parametrize("action", ["edit", "reassign", "delete"])
def test_client_is_offered_no_change(client, granted_order, action):
    url = get_url(granted_order)

    assert f"{url}/{action}" not in client.get(url).text


@pytest.mark.parametrize("tab", ["entries", "findings", "objects", "tracks"])
def test_markup_stays_text(client, api_client, order, tab):
    edit_order(order, title=MARKUP, description=MARKUP)
    add_records(api_client, order, MARKUP)
    run_steps(api_client, build_completion(order, comment=MARKUP))

    assert_markup_is_text(client.get(get_url(order), {"tab": tab}))


@pytest.mark.parametrize("tab", ["entries", "findings", "objects", "tracks"])
def test_query_count_is_constant(client, api_client, order, tab):
    url = f"{get_url(order)}?tab={tab}"
    add_records(api_client, order)
    expected = count_page_queries(client, url)
    add_records(api_client, order)
    edit_order(order, title="Edited")

    assert count_page_queries(client, url) == expected


def test_client_gets_no_name_of_an_object_that_left_the_order(client, api_client, order, sign_in):
    add_records(api_client, order)
    order.registry_objects.update(name="Depot gate")
    reader = sign_in(Role.CLIENT, organisation=order.organisation)
    project = ProjectFactory(organisation=order.organisation, clients=[reader])

    edit_order(order, project=project, object_ids=[])

    assertNotContains(client.get(get_url(order)), "Depot gate")


@pytest.mark.parametrize(
    ("limit_name", "notice"),
    [
        ("MAPPED_FINDING_COUNT", "Showing the newest 2 findings."),
        ("MAPPED_TRACK_COUNT", "Showing the newest 2 tracks."),
    ],
)
@pytest.mark.parametrize(("record_count", "expected"), [(2, False), (3, True)])
def test_map_says_when_it_omits_records(
    client, order, monkeypatch, limit_name, notice, record_count, expected
):
    monkeypatch.setattr(f"portal.workorders.detail_map.{limit_name}", 2)
    for _ in range(record_count):
        RegistrationFactory(created_by=order.assignee, follow_up_order=order)
        create_track(order.assignee, work_order_id=order.pk)

    assert (notice in client.get(get_url(order)).text) is expected
