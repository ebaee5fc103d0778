"""A supervisor's writes to orders. Invalid input raises ValidationError, keyed by model field."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.text import normalize_newlines
from django.utils.translation import gettext as _

from accounts.models import Role, User
from accounts.permissions import check_supervisor
from common import limits
from common.jobs import enqueue_task
from common.live import Topic, publish_change
from projects.models import Project
from registry.models import RegistryObject
from workorders.models import (
    IS_OPEN,
    PendingAssignmentMail,
    WorkOrder,
    WorkOrderAction,
    WorkOrderItem,
)
from workorders.signals import items_added, project_changed
from workorders.tasks import send_assignment_mails
from workorders.transitions import overrule_completion, reopen_order, save_order


@dataclass(frozen=True, kw_only=True)
class OrderFields:
    title: str
    assignee: User
    description: str = ""
    due_date: date | None = None
    project: Project | None = None
    object_ids: Collection[UUID] = ()


def get_order_fields(order: WorkOrder) -> OrderFields:
    return OrderFields(
        title=order.title,
        assignee=order.assignee,
        description=order.description,
        due_date=order.due_date,
        project=order.project,
        object_ids=list(_get_object_ids(order)),
    )


@transaction.atomic
def create_order(*, actor: User, fields: OrderFields) -> WorkOrder:
    check_supervisor(actor)
    order = WorkOrder(organisation_id=actor.organisation_id, created_by=actor)
    _assign_fields(order, fields)
    _set_assignee(order, fields.assignee)
    order.save()
    order.events.create(actor=actor, action=WorkOrderAction.CREATED)
    _set_objects(order, fields.object_ids, actor)
    _queue_assignment_mail(order)
    return order


@transaction.atomic
def update_order(*, actor: User, order_id: UUID, fields: OrderFields) -> WorkOrder:
    """Overwrites only `fields`, so a Start or Complete that arrived meanwhile is kept."""
    order = _lock_order(actor, order_id)
    previous_project_id = order.project_id
    has_new_values = _assign_fields(order, fields)
    has_new_objects = _set_objects(order, fields.object_ids, actor)
    if has_new_values or has_new_objects:
        order.events.create(actor=actor, action=WorkOrderAction.EDITED)
    _change_assignee(order, fields.assignee, actor)
    save_order(order)
    if order.project_id != previous_project_id:
        _mark_objects_changed(order, fields.object_ids)
        project_changed.send(sender=WorkOrder, order=order)
    return order


@transaction.atomic
def reassign_order(*, actor: User, order_id: UUID, assignee: User) -> WorkOrder:
    order = _lock_order(actor, order_id)
    _change_assignee(order, assignee, actor)
    save_order(order)
    return order


@transaction.atomic
def reopen_completed_order(*, actor: User, order_id: UUID) -> WorkOrder:
    order = _lock_order(actor, order_id)
    reopen_order(order, actor=actor, occurred_at=timezone.now())
    return order


@transaction.atomic
def delete_order(*, actor: User, order_id: UUID) -> None:
    """Its done entries and tracks are kept."""
    order = _lock_order(actor, order_id)
    order.deleted = True
    order.events.create(actor=actor, action=WorkOrderAction.DELETED)
    save_order(order)
    _mark_objects_changed(order, _get_object_ids(order))


@transaction.atomic
def delete_object(*, actor: User, object_id: UUID) -> None:
    """Also removes the object from open orders, so that they can still be completed."""
    check_supervisor(actor)
    objects = RegistryObject.objects.visible_to(actor).exclude_deleted()
    registry_object = get_object_or_404(objects, pk=object_id)
    open_orders = WorkOrder.objects.exclude_deleted().filter(
        IS_OPEN, items__registry_object=object_id
    )
    for order in open_orders.select_for_update(no_key=True, of=["self"]).order_by("pk"):
        order.items.filter(registry_object=object_id).delete()
        order.events.create(actor=actor, action=WorkOrderAction.EDITED)
        save_order(order)
    registry_object.deleted = True
    # A later import of the same source row then creates a new object.
    registry_object.import_key = ""
    registry_object.save(update_fields=["deleted", "import_key"])


def _lock_order(actor: User, order_id: UUID) -> WorkOrder:
    check_supervisor(actor)
    orders = WorkOrder.objects.visible_to(actor).exclude_deleted()
    return get_object_or_404(orders.select_for_update(no_key=True), pk=order_id)


def _assign_fields(order: WorkOrder, fields: OrderFields) -> bool:
    """Returns whether a value changed."""
    if fields.project and fields.project.organisation_id != order.organisation_id:
        raise ValidationError({"project": _("Choose a project in your organisation.")})
    values = {
        "title": fields.title.strip(),
        "description": normalize_newlines(fields.description),
        "due_date": fields.due_date,
        "project": fields.project,
    }
    has_new_values = any(getattr(order, name) != value for name, value in values.items())
    for name, value in values.items():
        setattr(order, name, value)
    order.clean_fields(exclude={field.name for field in order._meta.fields} - values.keys())
    return has_new_values


def _set_assignee(order: WorkOrder, assignee: User) -> None:
    is_colleague = assignee.organisation_id == order.organisation_id
    if not (is_colleague and assignee.is_active and assignee.role == Role.FIELD_WORKER):
        raise ValidationError({"assignee": _("Choose an active field worker.")})
    order.assignee = assignee
    order.assigned_at = timezone.now()


def _change_assignee(order: WorkOrder, assignee: User, actor: User) -> None:
    if assignee.pk == order.assignee_id:
        return
    _set_assignee(order, assignee)
    # The notice concerned the previous assignee's completion.
    order.completion_conflict_at = None
    order.events.create(
        actor=actor, action=WorkOrderAction.REASSIGNED, comment=assignee.display_name
    )
    _queue_assignment_mail(order)


def _queue_assignment_mail(order: WorkOrder) -> None:
    PendingAssignmentMail.objects.get_or_create(work_order=order, recipient=order.assignee)
    enqueue_task(send_assignment_mails)


def _get_object_ids(order: WorkOrder) -> set[UUID]:
    return set(order.items.values_list("registry_object", flat=True))


def _set_objects(order: WorkOrder, object_ids: Collection[UUID], actor: User) -> bool:
    """Returns whether the set of objects changed."""
    new_ids, previous_ids = set(object_ids), _get_object_ids(order)
    added_ids = [
        object_id for object_id in dict.fromkeys(object_ids) if object_id not in previous_ids
    ]
    _validate_objects(order, added_ids, total_count=len(new_ids))
    order.items.filter(registry_object__in=previous_ids - new_ids).delete()
    if added_ids:
        WorkOrderItem.objects.bulk_create(
            WorkOrderItem(work_order=order, registry_object_id=object_id) for object_id in added_ids
        )
        items_added.send(sender=WorkOrder, order=order)
        if order.completion_reported_at is not None:
            overrule_completion(order, actor=actor)
    _mark_objects_changed(order, new_ids ^ previous_ids)
    return new_ids != previous_ids


def _validate_objects(order: WorkOrder, added_ids: list[UUID], *, total_count: int) -> None:
    if total_count > limits.OBJECTS_PER_WORK_ORDER:
        message = _("An order can have at most %(limit)s objects.")
        raise ValidationError(
            {"registry_objects": message % {"limit": limits.OBJECTS_PER_WORK_ORDER}}
        )
    objects = RegistryObject.objects.filter(organisation=order.organisation_id).exclude_deleted()
    if objects.filter(pk__in=added_ids).count() != len(added_ids):
        raise ValidationError({"registry_objects": _("One of the objects no longer exists.")})


def _mark_objects_changed(order: WorkOrder, object_ids: Collection[UUID]) -> None:
    """A client sees objects through orders, so their phone must fetch or drop these."""
    if RegistryObject.objects.filter(pk__in=object_ids).mark_changed():
        publish_change(order.organisation_id, Topic.OBJECTS)
