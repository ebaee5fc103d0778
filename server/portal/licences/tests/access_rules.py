from datetime import timedelta

from django.utils import timezone

from portal.tests.access.rules import LICENCE_ADMIN, Rule

ACTIONS = ["issue", "renew", "revoke"]
CHANGE = {
    "users": "{field_worker.pk}",
    "valid_until": timezone.localdate() + timedelta(days=700),
    "reason": "Agreement 12",
}

RULES = [
    Rule("/portal/licences", LICENCE_ADMIN),
    *(Rule(f"/portal/licences/{action}?all_matches=on", LICENCE_ADMIN) for action in ACTIONS),
    *(Rule(f"/portal/licences/{action}", LICENCE_ADMIN, "post", CHANGE) for action in ACTIONS),
    Rule("/portal/audit-log", LICENCE_ADMIN),
    Rule("/portal/organisations", LICENCE_ADMIN),
    Rule("/portal/organisations/new", LICENCE_ADMIN, "post", {"name": "New"}),
    Rule("/portal/organisations/{organisation.pk}", LICENCE_ADMIN),
    Rule("/portal/organisations/{organisation.pk}", LICENCE_ADMIN, "post", {"name": "Renamed"}),
    Rule("/portal/road-data", LICENCE_ADMIN),
    Rule("/portal/road-data/18/update", LICENCE_ADMIN, "post"),
]
