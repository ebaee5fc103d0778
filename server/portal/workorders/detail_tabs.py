"""The records of an order that a user may see, and the tab that lists each kind."""

from typing import Any, NamedTuple

from django.utils.translation import gettext as _

from accounts.models import User
from portal.access import PortalRequest
from portal.objects.timeline import build_timeline_context
from portal.pagination import get_page
from registrations.done_entries import filter_done_entries
from registrations.models import Registration
from tracks.models import Track
from workorders.models import WorkOrder

TAB_PAGE_SIZE = 20


class Tab(NamedTuple):
    key: str
    label: str
    row_count: int


class OrderRecords:
    def __init__(self, order: WorkOrder, user: User) -> None:
        registrations = Registration.objects.visible_to(user).exclude_deleted()
        tracks = Track.objects.visible_to(user).exclude_deleted().filter(work_order=order)
        self.items = order.items.select_related("registry_object")
        self.entries = filter_done_entries(registrations.filter(work_order=order))
        self.findings = registrations.filter(follow_up_order=order).order_by("-created_at")
        self.tracks = tracks.select_related("created_by").order_by("-started_at", "pk")


def build_tab_context(request: PortalRequest, records: OrderRecords) -> dict[str, Any]:
    """Pages the tab in `?tab=`, or else the first. A tab without rows is left out."""
    all_tabs = [
        Tab("entries", _("Work performed"), records.entries.count()),
        Tab("findings", _("Findings"), records.findings.count()),
        Tab("objects", _("Objects"), records.items.count()),
        Tab("tracks", _("Tracks"), records.tracks.count()),
    ]
    tabs = {tab.key: tab for tab in all_tabs if tab.row_count}
    requested_key = request.GET.get("tab", "")
    key = requested_key if requested_key in tabs else next(iter(tabs), "")
    return {"tabs": list(tabs.values()), "current_tab": key, **_build_page(request, records, key)}


def _build_page(request: PortalRequest, records: OrderRecords, key: str) -> dict[str, Any]:
    match key:
        case "entries":
            return build_timeline_context(request, records.entries)
        case "findings":
            return build_timeline_context(request, records.findings)
        case "objects":
            # A descending order puts nulls, which are the open objects, first.
            items = records.items.order_by("-done_at", "registry_object__name", "pk")
            return {"page": get_page(request, items, TAB_PAGE_SIZE)}
        case "tracks":
            return {
                "page": get_page(request, records.tracks.defer("overview_paths"), TAB_PAGE_SIZE)
            }
        case _:
            return {}
