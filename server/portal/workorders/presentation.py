"""How an order's status and history are named and drawn, as in the app."""

from django.utils.translation import gettext as _

from portal.presentation import Appearance
from workorders.models import WorkOrder, WorkOrderAction, WorkOrderStatus

PARTIAL_APPEARANCE = Appearance("mdiProgressCheck", "warning")
APPEARANCE_BY_STATUS: dict[str, Appearance] = {
    WorkOrderStatus.ASSIGNED: Appearance("mdiClipboardTextOutline", "brand"),
    WorkOrderStatus.IN_PROGRESS: Appearance("mdiProgressClock", "info"),
    WorkOrderStatus.COMPLETED: Appearance("mdiCheck", "success"),
}
APPEARANCE_BY_ACTION: dict[str, Appearance] = {
    WorkOrderAction.CREATED: Appearance("mdiPlus", "brand"),
    WorkOrderAction.EDITED: Appearance("mdiPencil", "neutral"),
    WorkOrderAction.REASSIGNED: Appearance("mdiAccountSwitch", "neutral"),
    WorkOrderAction.STARTED: Appearance("mdiPlay", "info"),
    WorkOrderAction.COMPLETION_REPORTED: Appearance("mdiCheck", "success"),
    WorkOrderAction.REOPENED: Appearance("mdiRestore", "warning"),
    WorkOrderAction.KEPT_OPEN: Appearance("mdiRestore", "warning"),
    WorkOrderAction.DELETED: Appearance("mdiDeleteOutline", "error"),
}


def get_status_appearance(order: WorkOrder) -> Appearance:
    return PARTIAL_APPEARANCE if order.is_partial else APPEARANCE_BY_STATUS[order.status]


def get_status_label(order: WorkOrder) -> str:
    return _("Partly completed") if order.is_partial else str(WorkOrderStatus(order.status).label)
