"""Status changes of an order. A function that takes `order` expects its row to be locked."""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from workorders.models import Transition, WorkOrder, WorkOrderAction
from workorders.signals import order_changed


def apply_transition(user: User, order_id: UUID, payload: dict[str, Any]) -> None:
    """Locks the order and applies a phone's validated `payload`."""
    orders = WorkOrder.objects.select_for_update(no_key=True)
    order = get_object_or_404(orders, organisation=user.organisation_id, pk=order_id)
    if order.deleted or order.assignee_id != user.pk:
        # The server's edit wins. A refusal would leave a failed item that the worker cannot fix.
        return
    occurred_at = payload["occurred_at"]
    match payload["transition"]:
        case Transition.START:
            start_order(order, actor=user, occurred_at=occurred_at)
        case Transition.REOPEN:
            reopen_order(order, actor=user, occurred_at=occurred_at)
        case Transition.COMPLETE:
            complete_order(
                order,
                actor=user,
                occurred_at=occurred_at,
                known_object_ids=payload["known_object_ids"],
                comment=payload.get("comment", ""),
            )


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
    _clear_completion(order)
    order.completion_conflict_at = None
    save_order(order)


def overrule_completion(order: WorkOrder, *, actor: User) -> None:
    """Voids a completion that did not cover added objects. Its comment stays in the history."""
    _clear_completion(order)
    order.completion_conflict_at = timezone.now()
    order.events.create(actor=actor, action=WorkOrderAction.KEPT_OPEN)


def _clear_completion(order: WorkOrder) -> None:
    order.completion_reported_at = None
    order.completion_comment = ""
    # A completed order keeps its deleted objects, but no phone can mark one as done.
    order.items.filter(done_at=None, registry_object__deleted=True).delete()
