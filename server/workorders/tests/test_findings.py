import pytest
from django.core.exceptions import ValidationError

from accounts.models import Role
from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from registrations.findings import create_order_from_findings
from registrations.tests.factories import RegistrationFactory
from sync.tests.factories import send_registration
from workorders.services import OrderFields, delete_order
from workorders.tests.actions import (
    build_completion,
    build_done_entry,
    build_time,
    build_undo,
    collect_outcomes,
    edit_order,
    run_steps,
)


@pytest.fixture
def pothole(user):
    return RegistrationFactory(created_by=user)


@pytest.fixture
def blockage(user, culverts):
    return RegistrationFactory(created_by=user, registry_object=culverts[0])


@pytest.fixture
def order(user, supervisor, pothole, blockage):
    fields = OrderFields(title="Repairs", assignee=user)
    return create_order_from_findings(
        actor=supervisor, finding_ids=[pothole.pk, blockage.pk], fields=fields
    )


def pull_follow_up(api_client, finding):
    items = api_client.get("/registrations").json()["items"]
    return next(item["followUp"] for item in items if item["id"] == str(finding.pk))


def test_order_gets_the_objects_of_its_findings(order, culverts):
    assert list(order.registry_objects.all()) == [culverts[0]]


def test_finding_shows_its_order_on_the_phone(api_client, order, pothole):
    expected = {"workOrderId": str(order.pk), "title": "Repairs", "resolvedAt": None}

    assert pull_follow_up(api_client, pothole) == expected


@pytest.mark.parametrize("is_granted", [True, False])
def test_client_sees_the_follow_up_only_in_a_granted_project(
    api_client, user, order, pothole, is_granted
):
    client = UserFactory(organisation=user.organisation, role=Role.CLIENT)
    project = ProjectFactory(created_by=user, clients=[client])
    order.findings.update(project=project)
    edit_order(order, project=project if is_granted else None)
    api_client.force_authenticate(client)

    assert (pull_follow_up(api_client, pothole) is not None) == is_granted


def test_done_entry_resolves_only_the_finding_on_its_object(api_client, order, blockage, pothole):
    run_steps(api_client, build_done_entry(order, blockage.registry_object, 9))

    resolution_times = dict(order.findings.values_list("pk", "resolved_at"))
    assert resolution_times == {blockage.pk: build_time(9), pothole.pk: None}


def test_undone_entry_leaves_the_finding_unresolved(api_client, order, blockage):
    entry = build_done_entry(order, blockage.registry_object)

    outcomes = collect_outcomes(api_client, [entry, build_undo(entry)], blockage, "resolved_at")

    assert outcomes == {None}


def test_full_completion_resolves_a_finding_without_an_object(api_client, order, culverts, pothole):
    steps = [build_done_entry(order, culverts[0]), build_completion(order, hour=12)]

    assert collect_outcomes(api_client, steps, pothole, "resolved_at") == {build_time(12)}


def test_partial_completion_resolves_nothing(api_client, order):
    run_steps(api_client, build_completion(order, comment="Out of asphalt"))

    assert set(order.findings.values_list("resolved_at", flat=True)) == {None}


def test_authors_edit_keeps_the_follow_up(api_client, order, pothole):
    send_registration(api_client, pothole.pk, comment="It has grown.")

    assert pull_follow_up(api_client, pothole)["workOrderId"] == str(order.pk)


def test_order_change_does_not_count_as_an_edit_of_the_finding(order, pothole):
    edit_order(order, title="Urgent repairs")

    assert order.findings.get(pk=pothole.pk).updated_at == pothole.updated_at


def test_deleting_the_order_releases_its_findings(api_client, order, supervisor, pothole):
    delete_order(actor=supervisor, order_id=order.pk)

    assert pull_follow_up(api_client, pothole) is None


def test_finding_of_another_organisation_is_refused(user, supervisor):
    fields = OrderFields(title="Repairs", assignee=user)

    with pytest.raises(ValidationError, match="findings no longer exists"):
        create_order_from_findings(
            actor=supervisor, finding_ids=[RegistrationFactory().pk], fields=fields
        )
