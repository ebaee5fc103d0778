"""The tables of the reports. The spreadsheet has them all, and the PDFs print some of them."""

from collections.abc import Iterable
from itertools import zip_longest
from textwrap import wrap

from django.utils.translation import gettext as _

from accounts.models import User
from common.exports.tables import Column, Sheet, Value
from common.exports.xlsx import MAX_CELL_LENGTH
from portal.coverage.history import list_field_changes
from portal.coverage.presentation import (
    format_full_time,
    format_missed_direction,
    format_overrun_direction,
    format_overrun_extent,
    format_period,
    format_requirement,
    get_status,
)
from portal.coverage.reports.project_report import ProjectReport, RouteReport
from portal.exports import FETCH_SIZE
from portal.registrations.presentation import load_category_names
from portal.registrations.queries import select_export_rows
from portal.tracks.presentation import get_vehicle_name
from registrations.models import RegistrationQuerySet, RegistrationType
from tracks.models import TrackQuerySet


def list_sheets(report: ProjectReport) -> list[Sheet]:
    return [
        _build_summary_sheet(report),
        build_activity_sheet(report),
        build_coverage_sheet(report.routes),
        build_missed_sheet(report.routes),
        build_overrun_sheet(report.routes),
        build_event_sheet(report),
        build_change_sheet(report),
        _build_trip_sheet(report.routes),
        build_track_sheet(report.tracks),
        build_order_sheet(report),
        build_registration_sheet(_("Registrations"), report.user, report.registrations),
    ]


def build_activity_sheet(report: ProjectReport) -> Sheet:
    columns = [
        Column(_("Activity"), 24),
        Column(_("Tracks"), 10, 0),
        Column(_("Kilometres"), 14, 1),
        Column(_("Of which without GPS"), 24, 1),
        Column(_("Hours"), 10, 2),
    ]
    rows: list[list[Value]] = [
        [total.label, total.track_count, total.kilometres, total.gap_kilometres, total.hours]
        for total in report.activity_rows
    ]
    return Sheet(_("Work per activity"), columns, rows, total_index=len(report.work_totals))


def build_coverage_sheet(routes: Iterable[RouteReport]) -> Sheet:
    columns = [
        Column(_("Route"), 26),
        Column(_("Requirement"), 40),
        Column(_("Status"), 25),
        Column(_("Length, km"), 16, 1),
        Column(_("Covered, %"), 15, 1),
        Column(_("Missed, m"), 15, 0),
        Column(_("Overruns"), 19, 0),
    ]
    rows: list[list[Value]] = [
        [
            coverage.route.name,
            format_requirement(coverage.route),
            get_status(coverage).label,
            coverage.route.length_m / 1000,
            coverage.covered_percent,
            coverage.missed_m,
            len(coverage.overruns),
        ]
        for coverage in (route.coverage for route in routes)
    ]
    return Sheet(_("Coverage"), columns, rows)


def build_missed_sheet(routes: Iterable[RouteReport]) -> Sheet:
    columns = [
        Column(_("Route"), 26),
        Column(_("Road reference"), 34),
        Column(_("Direction"), 20),
        Column(_("Length, m"), 12, 0),
    ]
    rows: list[list[Value]] = [
        [
            route.coverage.route.name,
            item.range.label,
            format_missed_direction(item),
            item.range.length_m,
        ]
        for route in routes
        for item in route.coverage.missed
    ]
    return Sheet(_("Missed stretches"), columns, rows)


def build_overrun_sheet(routes: Iterable[RouteReport]) -> Sheet:
    columns = [
        Column(_("Route"), 29),
        Column(_("Road reference"), 23),
        Column(_("Direction"), 21),
        Column(_("Passage due"), 22),
        Column(_("Lasted until"), 22),
        Column(_("Minutes"), 12, 0),
    ]
    rows: list[list[Value]] = [
        [
            route.coverage.route.name,
            format_overrun_extent(overrun),
            format_overrun_direction(overrun),
            overrun.due_at,
            _("Ongoing") if route.coverage.is_ongoing(overrun) else overrun.ended_at,
            round(overrun.duration.total_seconds() / 60),
        ]
        for route in routes
        for overrun in route.coverage.overruns
    ]
    return Sheet(_("Overruns"), columns, rows)


def build_event_sheet(report: ProjectReport) -> Sheet:
    columns = [
        Column(_("Name"), 30),
        Column(_("Applies to"), 18),
        Column(_("From"), 18),
        Column(_("To"), 18),
    ]
    rows: list[list[Value]] = [
        [
            event.name,
            event.get_activity_display() or _("All activities"),
            event.started_at,
            event.ended_at,
        ]
        for event in report.events
    ]
    return Sheet(_("Weather events"), columns, rows)


def build_change_sheet(report: ProjectReport) -> Sheet:
    """The ranges of a route can exceed a cell, and then continue in the next row."""
    columns = [
        Column(_("Time"), 24),
        Column(_("Changed by"), 22),
        Column(_("Route or event"), 24),
        Column(_("Type of change"), 20),
        Column(_("Field"), 15),
        Column(_("Old value"), 26),
        Column(_("New value"), 26),
    ]
    rows = (
        (
            change.created_at,
            change.actor.display_name,
            change.name,
            change.get_action_display(),
            str(label),
            old_part,
            new_part,
        )
        for change in report.changes.iterator(FETCH_SIZE)
        for label, old_value, new_value in list_field_changes(change)
        for old_part, new_part in zip_longest(
            wrap(old_value, MAX_CELL_LENGTH), wrap(new_value, MAX_CELL_LENGTH)
        )
    )
    return Sheet(_("Changes to the requirements"), columns, rows)


def build_track_sheet(tracks: TrackQuerySet) -> Sheet:
    columns = [
        Column(_("Started"), 18),
        Column(_("Name"), 32),
        Column(_("Activity")),
        Column(_("Vehicle"), 20),
        Column(_("Kilometres"), 14, 2),
        Column(_("Hours"), 10, 2),
    ]
    rows = (
        (
            track.started_at,
            track.name,
            track.get_activity_display(),
            get_vehicle_name(track),
            track.distance_m / 1000,
            track.duration.total_seconds() / 3600,
        )
        for track in tracks.select_related("created_by")
        .defer("overview_paths")
        .iterator(FETCH_SIZE)
    )
    return Sheet(_("Tracks"), columns, rows)


def build_order_sheet(report: ProjectReport) -> Sheet:
    columns = [
        Column(_("Work order"), 34),
        Column(_("Assignee"), 18),
        Column(_("Completed"), 21),
        Column(_("Comment"), 36),
        Column(_("Objects"), 11, 0),
        Column(_("Done"), 9, 0),
    ]
    rows = report.orders.annotate_progress().values_list(  # type: ignore[misc]
        "title",
        "assignee__display_name",
        "completed_at",
        "completion_comment",
        "object_count",
        "done_count",
    )
    return Sheet(_("Completed orders"), columns, rows.iterator(FETCH_SIZE))


def build_registration_sheet(title: str, user: User, registrations: RegistrationQuerySet) -> Sheet:
    type_names = {value: str(label) for value, label in RegistrationType.choices}
    category_names = load_category_names(user)
    columns = [
        Column(_("Time"), 31),
        Column(_("Type"), 20),
        Column(_("Category"), 24),
        Column(_("Road reference"), 28),
        Column(_("Registered by"), 20),
        Column(_("Photos"), 12, 0),
        Column(_("Comment"), 40),
    ]
    rows = (
        (
            row.created_at,
            type_names[row.type],
            category_names.get(row.category),
            row.reference,
            row.author_name,
            row.photo_count or 0,
            row.comment,
        )
        for row in select_export_rows(registrations, user).iterator(FETCH_SIZE)
    )
    return Sheet(title, columns, rows)


def _build_summary_sheet(report: ProjectReport) -> Sheet:
    rows: list[list[Value]] = [
        [_("Contractor"), report.project.organisation.name],
        [_("Period"), format_period(report.period)],
        [_("Report created"), format_full_time(report.created_at)],
    ]
    rows += [[figure.label, figure.value] for figure in report.key_figures]
    rows += [[note, None] for note in ["", *report.list_notes()]]
    return Sheet(_("Summary"), [Column(_("Project"), 60), Column(report.project.name, 34)], rows)


def _build_trip_sheet(routes: Iterable[RouteReport]) -> Sheet:
    columns = [
        Column(_("Route"), 26),
        Column(_("From"), 18),
        Column(_("To"), 18),
        Column(_("Vehicle"), 20),
        Column(_("On the route, km"), 18, 2),
        Column(_("Inferred in tunnels, km"), 24, 2),
    ]
    rows = (
        (
            route.coverage.route.name,
            trip.entered_at,
            trip.left_at,
            trip.link.vehicle_name,
            trip.distance_m / 1000,
            trip.inferred_m / 1000,
        )
        for route in routes
        for trip in route.trips
    )
    return Sheet(_("Passages"), columns, rows)
