"""Organisations, users and licences from dev/demoAccounts.json."""

import json
from datetime import timedelta
from pathlib import Path

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from accounts.models import LicenceStatus, Organisation, User
from accounts.services import issue_licence, revoke_licence

LOGINS = json.loads((Path(__file__).parents[3] / "demoAccounts.json").read_bytes())
# The inspector's licence appears in the portal's list of licences that expire soon.
VALIDITY_DAYS = {"expired": -12, "inspector": 24}
DEFAULT_VALIDITY_DAYS = 365


def get_demo_user(key: str) -> User:
    """Returns the user for a `key` of dev/demoAccounts.json, such as "fieldWorker"."""
    return User.objects.get(email=LOGINS["accounts"][key]["email"])


def create_demo_data() -> None:
    password_hash = make_password(LOGINS["password"])
    for account in LOGINS["accounts"].values():
        organisation, _ = Organisation.objects.get_or_create(name=account["organisation"])
        User.objects.create(
            organisation=organisation,
            email=account["email"],
            display_name=account["displayName"],
            role=account["role"],
            language="en",
            password=password_hash,
        )
    for key, account in LOGINS["accounts"].items():
        if account["licence"] != LicenceStatus.MISSING:
            _create_licence(key, LicenceStatus(account["licence"]))


def _create_licence(key: str, status: LicenceStatus) -> None:
    user = get_demo_user(key)
    administrator = get_demo_user("licenceAdmin")
    validity = timedelta(days=VALIDITY_DAYS.get(key, DEFAULT_VALIDITY_DAYS))
    issue_licence(user=user, valid_until=timezone.now() + validity, actor=administrator)
    if status == LicenceStatus.REVOKED:
        revoke_licence(user=user, actor=administrator, reason="The vehicle has left the contract.")
