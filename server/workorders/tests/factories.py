import factory
from factory.django import DjangoModelFactory

from accounts.models import Role
from accounts.tests.factories import OrganisationFactory, UserFactory
from workorders.models import WorkOrder


class WorkOrderFactory(DjangoModelFactory):
    """Takes `organisation`, `assignee` or neither, and optionally `registry_objects`."""

    class Meta:
        model = WorkOrder
        skip_postgeneration_save = True

    organisation = factory.SubFactory(OrganisationFactory)
    title = factory.Sequence(lambda index: f"Order {index}")
    assignee = factory.SubFactory(UserFactory, organisation=factory.SelfAttribute("..organisation"))
    created_by = factory.SubFactory(
        UserFactory, organisation=factory.SelfAttribute("..organisation"), role=Role.SUPERVISOR
    )

    @classmethod
    def _generate(cls, strategy, params):
        if "assignee" in params:
            params = {"organisation": params["assignee"].organisation, **params}
        return super()._generate(strategy, params)

    @factory.post_generation
    def registry_objects(self, create, extracted):
        if extracted:
            self.registry_objects.add(*extracted)
