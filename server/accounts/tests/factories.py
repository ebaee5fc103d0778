from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory, Password

from accounts.models import Licence, Organisation, Role, User

PASSWORD = "test-password"


class OrganisationFactory(DjangoModelFactory):
    class Meta:
        model = Organisation

    name = factory.Sequence(lambda index: f"Organisation {index}")


class LicenceFactory(DjangoModelFactory):
    class Meta:
        model = Licence

    class Params:
        status = "active"

    valid_until = factory.LazyAttribute(
        lambda licence: timezone.now() + timedelta(days=-1 if licence.status == "expired" else 365)
    )
    revoked_at = factory.LazyAttribute(
        lambda licence: timezone.now() if licence.status == "revoked" else None
    )


class UserFactory(DjangoModelFactory):
    """A licensed field worker. Pass `licence=None` or `licence__status="expired" | "revoked"`."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    organisation = factory.SubFactory(OrganisationFactory)
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Truck {index}")
    role = Role.FIELD_WORKER
    language = "en"
    password = Password(PASSWORD)
    licence = factory.RelatedFactory(LicenceFactory, factory_related_name="user")
