from dataclasses import replace
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import render

from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.pagination import get_page
from portal.workorders.detail_map import build_map_context
from portal.workorders.detail_tabs import OrderRecords, build_tab_context
from portal.workorders.filters import OrderFilterForm
from portal.workorders.forms import ReassignmentForm
from portal.workorders.queries import get_order

ORDERS_PER_PAGE = 25
ROW_FIELDS = (
    "title",
    "status",
    "is_partial",
    "due_date",
    "assignee__display_name",
    "project__name",
)


@allow_roles(*READER_ROLES)
def list_orders(request: PortalRequest) -> HttpResponse:
    filter_form = OrderFilterForm(request.GET, request.user)
    orders = filter_form.filter_orders()
    # A second query adds the progress, which PostgreSQL would also compute for skipped rows.
    page = get_page(request, orders.select_related(None).only("pk"), ORDERS_PER_PAGE)
    rows = orders.filter(pk__in=[order.pk for order in page.rows]).annotate_progress()
    context = {
        "filter_form": filter_form,
        "has_orders": filter_form.visible_orders.exists(),
        "counts": filter_form.count_by_status(),
        "page": replace(page, rows=list(rows.only(*ROW_FIELDS))),
    }
    return render(request, "portal/workorders/index.html", context)


@allow_roles(*READER_ROLES)
def show_order(request: PortalRequest, pk: UUID) -> HttpResponse:
    order = get_order(request.user, pk)
    records = OrderRecords(order, request.user)
    context = {
        "order": order,
        "events": order.events.select_related("actor").reverse(),
        "reassignment_form": ReassignmentForm(None, request.user, order),
        **build_map_context(order, records, request.user),
        **build_tab_context(request, records),
    }
    return render(request, "portal/workorders/detail.html", context)
