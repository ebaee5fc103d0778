from django.utils.translation import gettext as _
from reportlab.platypus import Flowable, KeepTogether, Spacer

from portal.coverage.presentation import format_period, format_requirement
from portal.coverage.reports import pdf_style as style
from portal.coverage.reports import sheets
from portal.coverage.reports.pdf_chart import CHART_HEIGHT, build_chart_drawing, build_legend
from portal.coverage.reports.pdf_document import (
    build_figure_row,
    build_heading,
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
from portal.coverage.reports.pdf_style import build_text
from portal.coverage.reports.project_report import ProjectReport
from portal.coverage.route_map import RouteGeometry
from route_coverage.calculation.intervals import subtract_intervals
from tracks.models import Activity

ROUTE_WIDTH_PX = 9
MISSED_WIDTH_PX = 15


def render_project_pdf(report: ProjectReport) -> bytes:
    figures = [(item.text, item.label, item.tone or "text") for item in report.key_figures]
    story = [
        build_figure_row(figures),
        *build_map_figure(_list_map_layers(report)),
        *build_table_section(sheets.build_activity_sheet(report)),
        Spacer(0, 8),
        *(build_text(note, style.NOTE) for note in report.list_notes()),
        *build_table_section(sheets.build_coverage_sheet(report.routes)),
        *build_table_section(sheets.build_missed_sheet(report.routes)),
        *build_table_section(sheets.build_overrun_sheet(report.routes)),
        *build_table_section(sheets.build_event_sheet(report)),
        *build_table_section(sheets.build_change_sheet(report)),
        *build_table_section(sheets.build_order_sheet(report)),
        *_build_chart_section(report),
        *build_table_section(sheets.build_track_sheet(report.tracks)),
        *build_registration_section(_("Registrations"), report.user, report.registrations),
    ]
    subtitle = f"{format_period(report.period)} · {report.project.organisation.name}"
    return render_document(_("Contract report"), report.project.name, subtitle, story)


def _list_map_layers(report: ProjectReport) -> list[MapLayer]:
    covered, missed = [], []
    coverages = [route.coverage for route in report.routes if route.coverage.is_passage_required]
    for coverage in coverages:
        geometry = RouteGeometry(coverage.route)
        gaps = [stretch.range.interval for stretch in coverage.missed]
        driven = subtract_intervals([(0, coverage.route.length_m)], gaps)
        covered += [vertices for _part, vertices in geometry.slice_lines(driven)]
        missed += [vertices for _part, vertices in geometry.slice_lines(gaps)]
    positions = report.registrations.values_list("lon", "lat")
    return [
        build_track_layer(_("Tracks"), report.tracks.exclude(activity=Activity.TRANSPORT)),
        MapLayer(_("Covered"), "success", covered, ROUTE_WIDTH_PX),
        build_point_layer(_("Registrations"), "info", positions),
        MapLayer(_("Missed"), "error", missed, MISSED_WIDTH_PX),
    ]


def _build_chart_section(report: ProjectReport) -> list[Flowable]:
    charts = [
        KeepTogether(
            [
                Spacer(0, 8),
                build_text(route.coverage.route.name, style.SUBHEADING),
                build_text(format_requirement(route.coverage.route), style.SECONDARY),
                build_chart_drawing(route.chart),
            ]
        )
        for route in report.routes
        if route.trips
    ]
    legend = [
        (_("Passage"), "brandText"),
        (_("Weather event"), "infoContainer"),
        (_("Overrun"), "offline"),
        (_("Missed"), "error"),
    ]
    heading = build_heading(_("Time and distance"), 1.6 * CHART_HEIGHT)
    return (
        [*heading, build_legend(legend, _("Dotted: inferred in a tunnel")), *charts]
        if charts
        else []
    )
