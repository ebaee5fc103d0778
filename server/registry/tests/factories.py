import factory
from factory.django import DjangoModelFactory

from accounts.tests.factories import OrganisationFactory
from registry.models import RegistryObject


class RegistryObjectFactory(DjangoModelFactory):
    class Meta:
        model = RegistryObject

    organisation = factory.SubFactory(OrganisationFactory)
    kind = "culvert"
    name = factory.Sequence(lambda index: f"Culvert {index}")
    lat = 67.25912
    lon = 15.3918
    road_ref = "EV6 S141D1 m4219"
