"""Status changes of an order. The caller holds the order's row lock."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from accounts.models import User
from workorders.models import WorkOrder, WorkOrderAction
from workorders.signals import order_changed


def save_order(order: WorkOrder) -> None:
    order.derive_status()
    order.save()
    order_changed.send(sender=WorkOrder, order=order)


def start_order(order: WorkOrder, *, actor: User, occurred_at: datetime) -> None:
    order.started_at = min(order.started_at or occurred_at, occurred_at)
    order.events.create(actor=actor, action=WorkOrderAction.STARTED, occurred_at=occurred_at)
    save_order(order)


def complete_order(
    order: WorkOrder,
    *,
    actor: User,
    occurred_at: datetime,
    known_object_ids: Collection[UUID],
    comment: str = "",
) -> None:
    order.started_at = order.started_at or occurred_at
    order.completion_reported_at = occurred_at
    order.completion_comment = comment.strip()
    order.completion_conflict_at = None
    order.events.create(
        actor=actor,
        action=WorkOrderAction.COMPLETION_REPORTED,
        occurred_at=occurred_at,
        comment=order.completion_comment,
    )
    if order.items.exclude(registry_object__in=known_object_ids).exists():
        overrule_completion(order, actor=actor)
    save_order(order)


def reopen_order(order: WorkOrder, *, actor: User, occurred_at: datetime) -> None:
    if order.completion_reported_at is not None:
        order.events.create(actor=actor, action=WorkOrderAction.REOPENED, occurred_at=occurred_at)
    order.clear_completion()
    order.completion_conflict_at = None
    save_order(order)


def overrule_completion(order: WorkOrder, *, actor: User) -> None:
    """Voids a completion that did not cover added objects. Its comment stays in the history."""
    order.clear_completion()
    order.completion_conflict_at = timezone.now()
    order.events.create(actor=actor, action=WorkOrderAction.KEPT_OPEN)
