"""One organisation with a user of each role and a record of each kind."""

from datetime import timedelta
from types import SimpleNamespace

from django.utils import timezone

from accounts.models import Role
from accounts.tests.factories import OrganisationFactory, UserFactory
from projects.tests.factories import ProjectFactory
from registrations.models import Category
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from registry.tests.factories import RegistryObjectFactory
from tracks.tests.factories import build_points, create_track
from workorders.tests.factories import WorkOrderFactory

# Each record carries this text, which must never reach an outsider.
PRIVATE_TEXT = "Confidential"


def create_base_records():
    organisation = OrganisationFactory()
    records = SimpleNamespace(
        organisation=organisation,
        field_worker=UserFactory(organisation=organisation, display_name=PRIVATE_TEXT),
        supervisor=UserFactory(organisation=organisation, role=Role.SUPERVISOR),
        client=UserFactory(organisation=organisation, role=Role.CLIENT),
        licence_admin=UserFactory(organisation=organisation, role=Role.LICENCE_ADMIN),
        category=Category.objects.get(organisation=organisation, key="damage.guardrail"),
        registry_object=RegistryObjectFactory(organisation=organisation, name=PRIVATE_TEXT),
    )
    worker = records.field_worker
    project = records.project = ProjectFactory(
        created_by=worker, name=PRIVATE_TEXT, clients=[records.client]
    )
    records.work_order = WorkOrderFactory(
        assignee=worker,
        created_by=records.supervisor,
        title=PRIVATE_TEXT,
        project=project,
        registry_objects=[records.registry_object],
    )
    records.registration = RegistrationFactory(
        created_by=worker, project=project, comment=PRIVATE_TEXT
    )
    records.photo = PhotoFactory(
        created_by=worker, registration=records.registration, stamp_text=PRIVATE_TEXT
    )
    points = build_points(range(0, 101, 10), started_at=timezone.now() - timedelta(seconds=10))
    records.track = create_track(worker, points, name=PRIVATE_TEXT, project_id=project.pk)
    return records
