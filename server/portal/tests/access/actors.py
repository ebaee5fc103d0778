"""Everyone who makes each request of the access table."""

from copy import deepcopy
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.test import Client
from rest_framework.test import APIClient

from accounts.models import AccessToken, Role
from accounts.tests.factories import OrganisationFactory, UserFactory
from portal.tests.access.outcomes import read_outcome
from portal.tests.access.records import PRIVATE_TEXT
from portal.tests.access.rules import ANONYMOUS


@dataclass
class Actor:
    name: str
    role: str
    portal_client: Client
    api_client: APIClient
    # Texts and ids that this actor must not receive. It is empty unless they are an outsider.
    private_values: set[str]

    def send_request(self, rule, path, data):
        """Rolls the request back, so that the next one finds the same records and session."""
        client = self.portal_client if rule.is_portal else self.api_client
        options = {} if rule.is_portal or rule.method == "get" else {"format": rule.api_format}
        cookies = deepcopy(client.cookies)
        with transaction.atomic():
            outcome = read_outcome(getattr(client, rule.method)(path, data, **options))
            transaction.set_rollback(True)
        client.cookies = cookies
        return outcome


def create_actors(records):
    private_values = {PRIVATE_TEXT} | list_record_ids(*vars(records).values())
    other_organisation = OrganisationFactory()
    actors = [Actor(ANONYMOUS, ANONYMOUS, Client(), APIClient(), private_values)]
    for role in Role:
        outsider = UserFactory(organisation=other_organisation, role=role)
        # A licence administrator manages the accounts of every organisation.
        hidden_values = set() if role == Role.LICENCE_ADMIN else private_values
        actors.append(sign_in_actor(f"own {role}", getattr(records, role), set()))
        actors.append(sign_in_actor(f"other {role}", outsider, hidden_values))
    client = UserFactory(organisation=records.organisation, role=Role.CLIENT)
    shared_ids = list_record_ids(records.organisation, records.category)
    return [*actors, sign_in_actor("client without a grant", client, private_values - shared_ids)]


def list_record_ids(*records):
    return {str(record.pk) for record in records if isinstance(getattr(record, "pk", None), UUID)}


def sign_in_actor(name, user, private_values):
    portal_client = Client()
    portal_client.force_login(user)
    api_client = APIClient(
        headers={"Authorization": f"Bearer {AccessToken.objects.issue_key(user)}"}
    )
    return Actor(name, user.role, portal_client, api_client, private_values)
