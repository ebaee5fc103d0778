from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from accounts.models import AuditEvent, Licence, Role
from accounts.services import check_licence, issue_licence, renew_licence, revoke_licence
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db

VALID_UNTIL = datetime(2099, 6, 30, 22, tzinfo=UTC)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, ("active", "")),
        ({"licence__status": "expired"}, ("expired", "licence expired")),
        ({"licence__status": "revoked"}, ("revoked", "licence revoked")),
        ({"licence": None}, ("missing", "no licence")),
    ],
)
def test_check_answers_200_with_status_and_reason(api_client, fields, expected):
    api_client.force_authenticate(UserFactory(**fields))

    response = api_client.post("/licence/check")

    assert response.status_code == 200
    assert (response.json()["status"], response.json()["reason"]) == expected


def test_check_gives_valid_until_in_utc(api_client):
    api_client.force_authenticate(UserFactory(licence__valid_until=VALID_UNTIL))

    assert api_client.post("/licence/check").json()["validUntil"] == "2099-06-30T22:00:00Z"


def test_check_stores_its_time(user):
    result = check_licence(user)

    assert Licence.objects.get().last_checked_at == result.last_checked_at


def test_check_gives_the_reason_of_the_revocation(user):
    revoke_licence(user=user, actor=None, reason="The contract has ended.")

    assert check_licence(user).reason == "The contract has ended."


def test_issuing_replaces_a_revoked_licence():
    user = UserFactory(licence__status="revoked", licence__reason="Unpaid")

    issue_licence(user=user, valid_until=VALID_UNTIL, actor=None, reason="Paid")

    result = check_licence(user)
    assert (result.status, result.reason) == ("active", "")


@pytest.mark.parametrize(("status", "expected"), [("expired", "active"), ("revoked", "revoked")])
def test_renewal_does_not_undo_a_revocation(status, expected):
    user = UserFactory(licence__status=status)

    renew_licence(user=user, valid_until=VALID_UNTIL, actor=None)

    assert check_licence(user).status == expected


def test_audit_log_has_every_change():
    user, actor = UserFactory(licence=None), UserFactory(role=Role.LICENCE_ADMIN)

    issue_licence(user=user, valid_until=VALID_UNTIL, actor=actor, reason="Trial")
    renew_licence(user=user, valid_until=VALID_UNTIL, actor=actor)
    revoke_licence(user=user, actor=actor, reason="Sold")

    assert list(user.audit_events.values_list("action", "actor", "reason")) == [
        ("revoked", actor.pk, "Sold"),
        ("renewed", actor.pk, ""),
        ("issued", actor.pk, "Trial"),
    ]


@pytest.mark.parametrize("method_name", ["save", "delete"])
def test_audit_log_is_append_only(user, method_name):
    revoke_licence(user=user, actor=None)

    with pytest.raises(TypeError, match="append-only"):
        getattr(AuditEvent.objects.get(), method_name)()


def test_expiring_licences_exclude_expired_revoked_and_distant_ones():
    valid_until = timezone.now() + timedelta(days=10)
    expiring_user = UserFactory(licence__valid_until=valid_until)
    UserFactory(licence__valid_until=valid_until, licence__status="revoked")
    UserFactory(licence__status="expired")
    UserFactory()

    assert Licence.objects.filter_expiring(timedelta(days=30)).get().user == expiring_user
