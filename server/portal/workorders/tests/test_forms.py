from datetime import date
from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from common.limits import OBJECTS_PER_WORK_ORDER
from portal.tests.pages import MARKUP
from projects.tests.factories import ProjectFactory
from registrations.tests.factories import RegistrationFactory
from registry.models import RegistryObject
from registry.tests.factories import RegistryObjectFactory
from workorders.models import WorkOrder
from workorders.tests.actions import build_completion, edit_order, run_steps

CREATE_URL = "/portal/work-orders/new"


def join_ids(*records):
    return ",".join(str(record.pk) for record in records)


@pytest.fixture
def post_order(client, user, organisation):
    def post_form(url=CREATE_URL, **values):
        return client.post(url, {"title": "Open culverts", "assignee": user.pk} | values)

    return post_form


def test_order_is_created_with_its_values(post_order, user, organisation):
    project, culvert = (
        ProjectFactory(created_by=user),
        RegistryObjectFactory(organisation=organisation),
    )

    response = post_order(due_date="2027-03-01", project=project.pk, registry_objects=culvert.pk)

    order = WorkOrder.objects.get()
    assert response.url == f"/portal/work-orders/{order.pk}"
    assert (order.assignee, order.project, order.due_date) == (user, project, date(2027, 3, 1))
    assert order.registry_objects.get() == culvert


def test_order_takes_the_maximum_number_of_objects(post_order, organisation):
    objects = RegistryObject.objects.bulk_create(
        RegistryObject(organisation=organisation, kind="wall", name="Wall", lat=67, lon=15)
        for _ in range(OBJECTS_PER_WORK_ORDER)
    )

    post_order(registry_objects=join_ids(*objects))

    assert WorkOrder.objects.get().items.count() == OBJECTS_PER_WORK_ORDER


def test_one_object_too_many_names_the_limit(post_order, organisation):
    RegistryObjectFactory(organisation=organisation)
    ids = ",".join(str(uuid4()) for _ in range(OBJECTS_PER_WORK_ORDER + 1))

    assert "at most 5000 objects" in post_order(registry_objects=ids).text


@pytest.mark.parametrize(
    ("field_name", "create_value"),
    [
        ("title", lambda: " "),
        ("description", lambda: "x" * 4001),
        ("due_date", lambda: "0027-03-01"),
        ("assignee", lambda: UserFactory().pk),
        ("project", lambda: ProjectFactory().pk),
        ("registry_objects", lambda: RegistryObjectFactory().pk),
        ("registry_objects", lambda: "malformed"),
    ],
)
def test_invalid_or_foreign_value_is_refused_at_its_field(post_order, field_name, create_value):
    response = post_order(**{field_name: create_value()})

    assert list(response.context["form"].errors) == [field_name]
    assert not WorkOrder.objects.exists()


def test_refused_form_keeps_the_selection(post_order, organisation):
    ids = join_ids(*RegistryObjectFactory.create_batch(2, organisation=organisation))

    assert f'value="{ids}"' in post_order(title="", registry_objects=ids).text


def test_markup_stays_text_in_the_mail(post_order, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        post_order(title=MARKUP, description=MARKUP)

    (mail,) = mailoutbox
    assert mail.message().get_content_type() == "text/plain"
    assert mail.body.count(MARKUP) == 2


def test_posted_finding_fills_in_the_form_without_saving(client, user, organisation):
    project = ProjectFactory(created_by=user)
    finding = RegistrationFactory(created_by=user, project=project)

    form = client.post(CREATE_URL, {"finding": finding.pk}).context["form"]

    assert not form.is_bound
    assert form.initial["title"] == "Guardrail, EV6 S141D1 m4219"
    assert form.initial["project"] == project.pk


def test_findings_and_their_objects_join_the_order(post_order, user, organisation):
    culvert = RegistryObjectFactory(organisation=organisation)
    finding = RegistrationFactory(created_by=user, registry_object=culvert)

    post_order(findings=finding.pk)

    order = WorkOrder.objects.get()
    assert (order.findings.get(), order.registry_objects.get()) == (finding, culvert)


def test_finding_deleted_meanwhile_is_reported_and_dropped(post_order, user):
    kept_finding = RegistrationFactory(created_by=user)
    deleted_finding = RegistrationFactory(created_by=user, deleted=True)

    response = post_order(findings=join_ids(kept_finding, deleted_finding))

    assert "One of the findings no longer exists." in response.text
    assert f'name="findings" value="{kept_finding.pk}"' in response.text


def test_edit_form_starts_with_the_stored_objects(client, order):
    culvert = RegistryObjectFactory(organisation=order.organisation)
    order.registry_objects.add(culvert)

    assert f'value="{culvert.pk}"' in client.get(f"/portal/work-orders/{order.pk}/edit").text


def test_edit_keeps_a_deactivated_assignee_and_a_deleted_project(post_order, order, user):
    project = ProjectFactory(created_by=user, deleted=True)
    edit_order(order, project=project)
    user.is_active = False
    user.save()

    post_order(f"/portal/work-orders/{order.pk}/edit", title="Renamed", project=project.pk)

    order.refresh_from_db()
    assert (order.title, order.assignee, order.project) == ("Renamed", user, project)


@pytest.mark.parametrize("is_active", [True, False])
def test_order_is_reassigned_only_to_an_active_worker(client, order, is_active):
    colleague = UserFactory(organisation=order.organisation, is_active=is_active)

    client.post(f"/portal/work-orders/{order.pk}/reassign", {"assignee": colleague.pk})

    assert colleague.work_orders.exists() == is_active


def test_completed_order_is_reopened(client, api_client, order):
    run_steps(api_client, build_completion(order))

    client.post(f"/portal/work-orders/{order.pk}/reopen")

    assert WorkOrder.objects.get().status == "in_progress"


def test_deleted_order_is_not_found(client, order):
    client.post(f"/portal/work-orders/{order.pk}/delete")

    assert client.get(f"/portal/work-orders/{order.pk}").status_code == 404
