from uuid import UUID

from django.db.models import F
from django.shortcuts import get_object_or_404

from accounts.models import User
from workorders.models import WorkOrder, WorkOrderQuerySet


def list_orders_by_urgency(user: User) -> WorkOrderQuerySet:
    """Returns the open orders by due date, followed by the completed ones, newest first."""
    orders = WorkOrder.objects.visible_to(user).exclude_deleted()
    return orders.select_related("assignee", "project").order_by(
        F("completed_at").desc(nulls_first=True),
        F("due_date").asc(nulls_last=True),
        "-created_at",
        "pk",
    )


def get_order(user: User, order_id: UUID) -> WorkOrder:
    return get_object_or_404(list_orders_by_urgency(user).annotate_progress(), pk=order_id)
