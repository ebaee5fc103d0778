from accounts.models import AccessToken, Role
from portal.tests.access.records import PRIVATE_TEXT
from portal.tests.access.rules import ACCOUNT_MANAGERS, SIGNED_IN, Rule

PROFILE = {
    "display_name": "Truck 2",
    "email": "new@example.com",
    "role": "client",
    "language": "nb",
}

RULES = [
    Rule("/portal/people", ACCOUNT_MANAGERS),
    Rule("/portal/people?organisation={organisation.pk}", ACCOUNT_MANAGERS),
    Rule("/portal/people/invite", ACCOUNT_MANAGERS),
    Rule("/portal/people/invite", ACCOUNT_MANAGERS, "post", PROFILE),
    Rule("/portal/people/{field_worker.pk}", ACCOUNT_MANAGERS),
    Rule("/portal/people/{field_worker.pk}", ACCOUNT_MANAGERS, "post", PROFILE),
    Rule("/portal/people/{field_worker.pk}/send-link", ACCOUNT_MANAGERS, "post"),
    Rule("/portal/people/{field_worker.pk}/activate", ACCOUNT_MANAGERS, "post"),
    Rule("/portal/people/{field_worker.pk}/deactivate", ACCOUNT_MANAGERS, "post"),
    Rule("/portal/phones/{phone.pk}/sign-out", SIGNED_IN, "post", hidden_from=(Role.CLIENT,)),
]


def create_records(records):
    key = AccessToken.objects.issue_key(records.field_worker, PRIVATE_TEXT)
    records.phone = AccessToken.objects.find_by_key(key)
