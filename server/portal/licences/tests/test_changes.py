from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone
from pytest_django.asserts import assertContains

from accounts.models import AccessToken, AuditEvent, Licence, User
from accounts.tests.factories import UserFactory

STATUSES = ["missing", "active", "expired", "revoked"]


def get_future_date(days):
    return timezone.localdate() + timedelta(days=days)


def create_user(status):
    return UserFactory(licence=None) if status == "missing" else UserFactory(licence__status=status)


def post_change(client, action, users, **fields):
    selection = {"users": [user.pk for user in users]}
    data = selection | {"valid_until": get_future_date(700), "reason": "Agreement 12"} | fields
    return client.post(f"/portal/licences/{action}", data, query_params=selection, follow=True)


@pytest.mark.parametrize(
    ("action", "expected_statuses", "expected_event_count"),
    [
        ("issue", ["active", "active", "active", "active"], 3),
        ("renew", ["missing", "active", "active", "revoked"], 2),
        ("revoke", ["missing", "revoked", "revoked", "revoked"], 2),
    ],
)
def test_bulk_change_skips_licences_to_which_it_does_not_apply(
    client, action, expected_statuses, expected_event_count
):
    users = [create_user(status) for status in STATUSES]

    post_change(client, action, users)

    assert [User.objects.get(pk=user.pk).licence_status for user in users] == expected_statuses
    assert AuditEvent.objects.count() == expected_event_count


def test_licence_includes_its_last_day_in_oslo_time(client):
    last_day = get_future_date(30)

    post_change(client, "issue", [create_user("missing")], valid_until=last_day)

    expected = datetime.combine(last_day, time(23, 59, 59), ZoneInfo("Europe/Oslo"))
    assert Licence.objects.get().valid_until == expected


def test_renewal_does_not_shorten_a_licence(client):
    user = UserFactory()

    response = post_change(client, "renew", [user], valid_until=get_future_date(30))

    assert Licence.objects.get().valid_until == user.licence.valid_until
    assertContains(response, "1 licence is unchanged.")


@pytest.mark.parametrize(
    ("action", "fields", "expected_error"),
    [
        ("renew", {"valid_until": "2020-01-01"}, "Choose today or a later date."),
        ("renew", {"valid_until": "9999-12-31"}, "A licence can last 10 years at most."),
        ("revoke", {"reason": " "}, "This field is required."),
        ("revoke", {"reason": "x" * 201}, "at most 200 characters"),
    ],
)
def test_invalid_input_shows_its_error_and_changes_nothing(client, action, fields, expected_error):
    response = post_change(client, action, [UserFactory()], **fields)

    assertContains(response, expected_error)
    assert not AuditEvent.objects.exists()


def test_app_receives_the_reason_of_a_revocation(client, api_client):
    user = UserFactory()
    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {AccessToken.objects.issue_key(user)}")

    post_change(client, "revoke", [user], reason="The contract has ended.")

    licence = api_client.post("/licence/check").json()
    assert (licence["status"], licence["reason"]) == ("revoked", "The contract has ended.")


def test_audit_log_names_the_actor(client, administrator):
    post_change(client, "revoke", [UserFactory()], reason="Unpaid")

    response = client.get("/portal/audit-log", {"action": "revoked"})

    assert response.context["page"].rows[0].actor == administrator


def test_audit_log_shows_the_reason_as_text(client):
    post_change(client, "revoke", [UserFactory()], reason="<b>Unpaid</b>")

    assertContains(client.get("/portal/audit-log"), "&lt;b&gt;Unpaid&lt;/b&gt;")


def test_confirmation_separates_the_people_who_are_skipped(client):
    active, revoked, _unselected = create_user("active"), create_user("revoked"), UserFactory()

    context = client.get("/portal/licences/renew", {"users": [active.pk, revoked.pk]}).context

    assert (context["people"], context["skipped_people"]) == ([active], [revoked])


def test_all_matches_selects_by_the_filters(client):
    user, _outsider = UserFactory.create_batch(2)
    query = {"all_matches": "on", "organisation": user.organisation_id}

    assert client.get("/portal/licences/revoke", query).context["people"] == [user]


def test_invalid_filter_selects_nobody(client):
    UserFactory()
    query = {"all_matches": "on", "organisation": "unknown"}

    assert client.get("/portal/licences/revoke", query).context["people"] == []


def test_selection_over_the_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr("portal.licences.views.MAX_SELECTION_COUNT", 2)
    UserFactory.create_batch(3)

    response = client.get("/portal/licences/renew?all_matches=on", follow=True)

    assertContains(response, "You can change 2 licences at a time.")
