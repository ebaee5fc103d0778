import factory
from factory.django import DjangoModelFactory

from accounts.tests.factories import OrganisationFactory, UserFactory
from projects.models import Project


class AuthoredFactory(DjangoModelFactory):
    """Takes `organisation`, `created_by` or neither, and derives the other."""

    class Meta:
        abstract = True

    organisation = factory.SubFactory(OrganisationFactory)
    created_by = factory.SubFactory(
        UserFactory, organisation=factory.SelfAttribute("..organisation")
    )

    @classmethod
    def _generate(cls, strategy, params):
        if "created_by" in params:
            params = {"organisation": params["created_by"].organisation, **params}
        return super()._generate(strategy, params)


class ProjectFactory(AuthoredFactory):
    class Meta:
        model = Project
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"Project {index}")
    center_lat = 67.28
    center_lon = 14.4
    radius_m = 500

    @factory.post_generation
    def clients(self, create, extracted):
        if extracted:
            self.clients.add(*extracted)
