from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from sync.handlers.base import Handler
from workorders.models import Transition, WorkOrder
from workorders.serializers import WorkOrderTransitionSerializer
from workorders.transitions import complete_order, reopen_order, start_order


def apply_transition(user: User, order_id: UUID, payload: dict[str, Any]) -> None:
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


WORK_ORDER_HANDLER = Handler(WorkOrder, WorkOrderTransitionSerializer, apply_transition)
