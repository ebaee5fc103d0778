from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError
from pytest_django.asserts import assertContains

from accounts.models import Organisation
from accounts.services import revoke_licence
from accounts.tests.factories import OrganisationFactory, UserFactory
from portal.licences.mirror_views import ERROR_MESSAGES
from roads.mirror.run_state import lock_county
from roads.models import MirrorErrorCode, MirrorStatus, RoadArea


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [
        ("active", ["In 29 days", "In 3 days", "In 31 days"]),
        ("expiring", ["In 3 days", "In 29 days"]),
        ("expired", ["Expired"]),
        ("revoked", ["Revoked"]),
        ("missing", ["Missing"]),
    ],
)
def test_status_filter_and_count_agree(client, status, expected_names):
    for days in (29, 3, 31):
        UserFactory(
            display_name=f"In {days} days",
            organisation__name=f"Contractor {Organisation.objects.count()}",
            licence__valid_until=timezone.now() + timedelta(days=days),
        )
    UserFactory(display_name="Expired", licence__status="expired")
    UserFactory(display_name="Revoked", licence__status="revoked")
    UserFactory(display_name="Missing", licence=None)
    UserFactory(display_name="Deactivated", is_active=False)

    context = client.get("/portal/licences", {"status": status}).context

    assert [user.display_name for user in context["page"].rows] == expected_names
    assert context[f"{status}_count"] == len(expected_names)


@pytest.mark.parametrize("path", ["licences", "audit-log", "organisations", "licences/issue"])
def test_page_has_a_constant_query_count(
    client, administrator, django_assert_max_num_queries, path
):
    for user in UserFactory.create_batch(10):
        revoke_licence(user=user, actor=administrator)

    with django_assert_max_num_queries(7):
        client.get(f"/portal/{path}?all_matches=on")


def test_new_organisation_leads_to_inviting_its_supervisor(client):
    response = client.post("/portal/organisations/new", {"name": "Nord Vegdrift"}, follow=True)

    form = response.context["form"]
    expected_id = str(Organisation.objects.get(name="Nord Vegdrift").pk)
    assert (form["organisation"].value(), form["role"].value()) == (expected_id, "supervisor")


def test_organisation_name_is_unique_in_any_case(client):
    OrganisationFactory(name="Nord Vegdrift")

    response = client.post("/portal/organisations/new", {"name": " nord vegdrift"})

    assertContains(response, "An organisation already has this name.")


def test_organisation_can_be_renamed(client):
    organisation = OrganisationFactory(name="nord vegdrift")

    client.post(f"/portal/organisations/{organisation.pk}", {"name": "Nord Vegdrift"})

    assertContains(client.get("/portal/organisations"), "Nord Vegdrift")


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("licences", "Nobody to license yet"),
        ("licences?search=unknown", "Nobody matches"),
        ("audit-log", "No changes yet"),
        ("road-data", "No counties yet"),
    ],
)
def test_page_has_an_empty_state(client, path, expected_text):
    assertContains(client.get(f"/portal/{path}"), expected_text)


def test_running_mirror_shows_its_progress(client):
    RoadArea.objects.create(
        code=18, name="Nordland", mirror_status=MirrorStatus.RUNNING, mirror_record_count=12_000
    )

    with lock_county(18):
        response = client.get("/portal/road-data")

    assertContains(response, "12,000 segments read")


def test_every_mirror_error_has_a_message():
    assert set(ERROR_MESSAGES) == set(MirrorErrorCode)


def test_mirror_run_without_a_process_is_shown_as_interrupted(client):
    RoadArea.objects.create(code=18, name="Nordland", mirror_status=MirrorStatus.RUNNING)

    assertContains(client.get("/portal/road-data"), "The update was interrupted.")


@pytest.mark.parametrize(
    ("broker_error", "expected_message"),
    [
        (None, "The update of Nordland is queued."),
        (OperationalError, "The update could not be started."),
    ],
)
def test_update_reports_whether_it_was_queued(client, broker_error, expected_message):
    RoadArea.objects.create(code=18, name="Nordland")

    with patch("roads.tasks.run_mirror.delay", side_effect=broker_error) as delay:
        response = client.post("/portal/road-data/18/update", follow=True)

    delay.assert_called_once_with(18)
    assertContains(response, expected_message)
