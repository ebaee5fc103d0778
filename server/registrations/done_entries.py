"""Keeps orders and objects in step with their done entries.

A done entry is a "work performed" registration that has both an order and an object. Each derived
value is recomputed from the stored entries, so the upload order makes no difference.
"""

from typing import Any
from uuid import UUID

from django.db.models import OuterRef, Q, Subquery
from django.dispatch import receiver

from accounts.models import User
from common.live import Topic, publish_change
from registrations.models import Photo, Registration, RegistrationQuerySet, RegistrationType
from registry.models import RegistryObject
from workorders.models import WorkOrder
from workorders.signals import items_added, project_changed
from workorders.transitions import save_order


def filter_done_entries(registrations: RegistrationQuerySet) -> RegistrationQuerySet:
    """Returns the undeleted done entries among `registrations`, newest first."""
    return registrations.filter(
        type=RegistrationType.WORK_PERFORMED,
        work_order__isnull=False,
        registry_object__isnull=False,
        deleted=False,
    ).order_by("-created_at")


def lock_orders(user: User, registration_id: UUID, new_order_id: UUID | None = None) -> None:
    """Call it before locking the registration: an edit of an order locks them in that sequence."""
    stored_order_ids = Registration.objects.filter(pk=registration_id).values_list("work_order")
    order_ids = [new_order_id, *(order_id for (order_id,) in stored_order_ids)]
    orders = WorkOrder.objects.filter(organisation=user.organisation_id, pk__in=order_ids)
    list(orders.select_for_update(no_key=True).order_by("pk").values("pk"))


def apply_done_entry(*versions: Registration) -> None:
    """Takes a saved registration and, after an edit, also a copy of its previous version."""
    links = {
        (version.work_order_id, version.registry_object_id)
        for version in versions
        if version.type == RegistrationType.WORK_PERFORMED
        and version.work_order_id
        and version.registry_object_id
    }
    for order_id, object_id in sorted(links):
        order = WorkOrder.objects.select_for_update(no_key=True).get(pk=order_id)
        _refresh_items(order, Q(registry_object=object_id))
        # An entry starts the order even if it is undone, or its object has left the order.
        order.started_at = order.started_at or versions[0].created_at
        save_order(order)
        _refresh_last_work_time(object_id)


@receiver(items_added)
def restore_done_times(order: WorkOrder, **kwargs: Any) -> None:
    """An object that was removed from `order` and added again keeps its done entries."""
    _refresh_items(order, Q(registry_object__in=order.registrations.values("registry_object")))


@receiver(project_changed)
def mark_order_records_changed(order: WorkOrder, **kwargs: Any) -> None:
    """Makes clients' phones fetch or drop the records that they see through `order`."""
    if Registration.objects.filter(work_order=order).mark_changed():
        publish_change(order.organisation_id, Topic.REGISTRATIONS)
    if Photo.objects.filter(registration__work_order=order).mark_changed():
        publish_change(order.organisation_id, Topic.PHOTOS)


def _refresh_items(order: WorkOrder, condition: Q) -> None:
    entries = filter_done_entries(
        Registration.objects.filter(work_order=order, registry_object=OuterRef("registry_object"))
    )
    order.items.filter(condition).update(done_at=Subquery(entries.values("created_at")[:1]))


def _refresh_last_work_time(object_id: UUID) -> None:
    # The lock precedes the query, which then sees a concurrent entry from another order.
    registry_object = RegistryObject.objects.select_for_update(no_key=True).get(pk=object_id)
    entries = filter_done_entries(Registration.objects.filter(registry_object=object_id))
    registry_object.last_work_at = entries.values_list("created_at", flat=True).first()
    registry_object.save(update_fields=["last_work_at"])
