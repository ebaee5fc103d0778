from datetime import timedelta
from uuid import uuid4

import pytest
from django.core.exceptions import PermissionDenied, ValidationError
from django.http import Http404
from django.utils import timezone

from accounts.models import Role
from accounts.tests.factories import UserFactory
from common.live import Topic
from projects.tests.factories import ProjectFactory
from registry.models import RegistryObject
from registry.tests.factories import RegistryObjectFactory
from workorders.models import WorkOrder
from workorders.services import (
    OrderFields,
    create_order,
    delete_object,
    delete_order,
    reassign_order,
    reopen_completed_order,
)
from workorders.tests.actions import build_completion, build_done_entry, edit_order, run_steps


def test_new_order_is_announced_to_open_apps(
    user, supervisor, published_changes, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        create_order(actor=supervisor, fields=OrderFields(title="Plough", assignee=user))

    assert (user.organisation_id, Topic.WORK_ORDERS) in published_changes


def test_order_takes_5000_objects(order):
    objects = RegistryObject.objects.bulk_create(
        RegistryObject(organisation=order.organisation, lat=67, lon=15) for _ in range(5000)
    )

    edit_order(order, object_ids=[row.pk for row in objects])

    assert order.items.count() == 5000


def test_5001_objects_are_refused_with_the_limit(order):
    with pytest.raises(ValidationError, match="at most 5000 objects"):
        edit_order(order, object_ids=[uuid4() for _ in range(5001)])


@pytest.mark.parametrize(
    ("expected_field", "build_changes"),
    [
        ("title", lambda _: {"title": "  "}),
        ("title", lambda _: {"title": "a" * 121}),
        ("description", lambda _: {"description": "a" * 4001}),
        ("project", lambda _: {"project": ProjectFactory()}),
        ("assignee", lambda _: {"assignee": UserFactory()}),
        ("assignee", lambda own: {"assignee": UserFactory(organisation=own, is_active=False)}),
        ("assignee", lambda own: {"assignee": UserFactory(organisation=own, role=Role.CLIENT)}),
        ("registry_objects", lambda _: {"object_ids": [RegistryObjectFactory().pk]}),
    ],
)
def test_invalid_or_foreign_value_is_refused(order, expected_field, build_changes):
    with pytest.raises(ValidationError) as error:
        edit_order(order, **build_changes(order.organisation))

    assert list(error.value.message_dict) == [expected_field]


@pytest.mark.parametrize("role", [Role.FIELD_WORKER, Role.CLIENT, Role.LICENCE_ADMIN])
def test_only_a_supervisor_creates_orders(user, role):
    actor = UserFactory(organisation=user.organisation, role=role)

    with pytest.raises(PermissionDenied):
        create_order(actor=actor, fields=OrderFields(title="Plough", assignee=user))


def test_assignee_cannot_delete_the_order(user, order):
    with pytest.raises(PermissionDenied):
        delete_order(actor=user, order_id=order.pk)


def test_supervisor_of_another_organisation_gets_404(order):
    with pytest.raises(Http404):
        delete_order(actor=UserFactory(role=Role.SUPERVISOR), order_id=order.pk)


def test_order_of_a_deactivated_assignee_can_be_edited(user, order):
    user.is_active = False
    user.save()

    assert edit_order(order, title="Edited").title == "Edited"


def test_reassignment_keeps_the_progress(api_client, order, supervisor, culverts):
    run_steps(api_client, build_done_entry(order, culverts[0]))
    colleague = UserFactory(organisation=order.organisation)

    reassign_order(actor=supervisor, order_id=order.pk, assignee=colleague)

    stored = WorkOrder.objects.annotate_progress().get(assignee=colleague)
    assert (stored.status, stored.done_count, stored.object_count) == ("in_progress", 1, 2)


def test_edit_without_a_change_adds_no_history(order):
    edit_order(order)

    assert not order.events.exists()


def test_supervisor_reopens_a_completed_order(api_client, order, supervisor):
    run_steps(api_client, build_completion(order, comment="Frozen"))

    assert reopen_completed_order(actor=supervisor, order_id=order.pk).status == "in_progress"


def test_deleted_object_leaves_an_open_order(order, supervisor, culverts):
    delete_object(actor=supervisor, object_id=culverts[0].pk)

    assert list(order.registry_objects.all()) == [culverts[1]]


def test_deleted_object_stays_in_a_completed_order(api_client, order, supervisor, culverts):
    run_steps(api_client, build_completion(order, comment="Frozen"))

    delete_object(actor=supervisor, object_id=culverts[0].pk)

    assert order.items.count() == 2


@pytest.mark.parametrize(("day_offset", "expected"), [(-1, True), (0, False)])
def test_order_is_overdue_from_the_day_after_its_due_date(order, day_offset, expected):
    order = edit_order(order, due_date=timezone.localdate() + timedelta(days=day_offset))

    assert (order.is_overdue, WorkOrder.objects.filter_overdue().exists()) == (expected, expected)


def test_reopened_order_can_be_completed_without_its_deleted_object(
    api_client, order, supervisor, culverts
):
    run_steps(api_client, build_completion(order, comment="Frozen"))
    delete_object(actor=supervisor, object_id=culverts[0].pk)
    reopen_completed_order(actor=supervisor, order_id=order.pk)

    run_steps(api_client, build_done_entry(order, culverts[1]), build_completion(order))

    assert WorkOrder.objects.get().status == "completed"
