from operator import attrgetter

from django.http import StreamingHttpResponse
from django.utils.translation import gettext as _

from common.exports.geojson import Geometry
from common.exports.tables import Column
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.exports import ExportField, export_records
from portal.parameters import clean_parameters
from portal.workorders.filters import OrderFilterForm
from portal.workorders.presentation import get_status_label
from workorders.models import WorkOrder


@allow_roles(*READER_ROLES)
def export_orders(request: PortalRequest, file_format: str) -> StreamingHttpResponse:
    form = OrderFilterForm(request.GET, request.user)
    clean_parameters(form)
    orders = form.filter_orders().annotate_progress()
    return export_records(file_format, _("Work orders"), _list_fields(), orders, _build_geometry)


def _list_fields() -> list[ExportField[WorkOrder]]:
    return [
        ExportField(Column(_("Title"), 36), attrgetter("title")),
        ExportField(Column(_("Status")), get_status_label),
        ExportField(Column(_("Assigned to"), 20), attrgetter("assignee.display_name")),
        ExportField(Column(_("Project"), 28), lambda order: str(order.project or "")),
        ExportField(Column(_("Due date"), 12), attrgetter("due_date")),
        ExportField(Column(_("Objects"), 10, 0), attrgetter("object_count")),
        ExportField(Column(_("Objects done"), 16, 0), attrgetter("done_count")),
        ExportField(Column(_("Started"), 18), attrgetter("started_at")),
        ExportField(Column(_("Completed"), 18), attrgetter("completed_at")),
        ExportField(Column(_("Description"), 48), attrgetter("description")),
        ExportField(Column(_("Comment"), 48), attrgetter("completion_comment")),
    ]


def _build_geometry(order: WorkOrder) -> Geometry:
    # One query for each order, because a prefetch would hold up to 5,000 objects for each of 500.
    coordinates = list(order.registry_objects.values_list("lon", "lat"))
    return {"type": "MultiPoint", "coordinates": coordinates} if coordinates else None
