from datetime import date, datetime

from django.utils import timezone
from django.utils.formats import date_format
from django.utils.translation import gettext as _
from reportlab.platypus import Flowable, Spacer

from accounts.models import User
from common.exports.tables import Column, Sheet
from portal.coverage.presentation import get_declaration
from portal.coverage.reports import pdf_style as style
from portal.coverage.reports.pdf_document import (
    build_figure_row,
    build_table_section,
    render_document,
)
from portal.coverage.reports.pdf_map import (
    MapLayer,
    build_map_figure,
    build_point_layer,
    build_track_layer,
)
from portal.coverage.reports.pdf_registrations import build_registration_section
from portal.coverage.reports.pdf_style import build_paragraphs, build_text
from portal.coverage.reports.sheets import build_track_sheet
from portal.templatetags.portal_formats import MISSING_VALUE
from portal.workorders.presentation import get_status_appearance, get_status_label
from registrations.models import Registration
from tracks.models import Track
from workorders.models import WorkOrder, WorkOrderItem


def render_order_pdf(user: User, order: WorkOrder) -> bytes:
    order_items = order.items.select_related("registry_object").defer("registry_object__attributes")
    items = list(order_items.order_by("done_at", "registry_object__name"))
    tracks = Track.objects.visible_to(user).exclude_deleted().filter(work_order=order)
    registrations = (
        Registration.objects.visible_to(user).exclude_deleted().order_by("created_at", "pk")
    )
    findings = registrations.filter(follow_up_order=order)
    layers = [
        build_track_layer(_("Tracks"), tracks),
        build_point_layer(_("Findings"), "error", findings.values_list("lon", "lat")),
        _build_object_layer(_("Not done"), "neutral", [item for item in items if not item.done_at]),
        _build_object_layer(_("Done"), "success", [item for item in items if item.done_at]),
    ]
    story = [
        build_figure_row(_list_figures(order, items)),
        *_build_text_section(_("Description"), order.description),
        *_build_text_section(_("Comment on completion"), order.completion_comment),
        *build_map_figure(layers),
        build_text(get_declaration(), style.NOTE),
        *build_table_section(_build_object_sheet(items)),
        *build_table_section(build_track_sheet(tracks.order_by("started_at"))),
        *build_registration_section(_("Findings"), user, findings),
        *build_registration_section(
            _("Work performed"), user, registrations.filter(work_order=order)
        ),
    ]
    subtitle_parts = [
        order.project.name if order.project else "",
        order.organisation.name,
        order.assignee.display_name,
    ]
    return render_document(
        _("Work order"), order.title, " · ".join(filter(None, subtitle_parts)), story
    )


def _list_figures(order: WorkOrder, items: list[WorkOrderItem]) -> list[tuple[str, str, str]]:
    done_count = sum(1 for item in items if item.done_at)
    progress = f"{done_count} / {len(items)}" if items else MISSING_VALUE
    return [
        (get_status_label(order), _("Status"), get_status_appearance(order).tone),
        (progress, _("Objects done"), "warning" if order.is_partial else "text"),
        (_format_day(order.due_date), _("Due date"), "error" if order.is_overdue else "text"),
        (_format_day(order.started_at), _("Started"), "text"),
        (_format_day(order.completed_at), _("Completed"), "text"),
    ]


def _format_day(value: date | None) -> str:
    day = timezone.localdate(value) if isinstance(value, datetime) else value
    return date_format(day) if day else MISSING_VALUE


def _build_text_section(title: str, text: str) -> list[Flowable]:
    paragraphs = build_paragraphs(text)
    return [build_text(title, style.SUBHEADING), *paragraphs, Spacer(0, 10)] if text else []


def _build_object_layer(label: str, color: str, items: list[WorkOrderItem]) -> MapLayer:
    points = [(item.registry_object.lon, item.registry_object.lat) for item in items]
    return build_point_layer(label, color, points)


def _build_object_sheet(items: list[WorkOrderItem]) -> Sheet:
    columns = [
        Column(_("Name"), 26),
        Column(_("Type")),
        Column(_("Road reference"), 28),
        Column(_("Done"), 18),
    ]
    rows = (
        (
            item.registry_object.name,
            item.registry_object.kind_name,
            item.registry_object.road_ref,
            item.done_at or _("Not done"),
        )
        for item in items
    )
    return Sheet(_("Objects"), columns, rows)
