"""The figures of a project and period. The page, the PDF and the spreadsheet all show these."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import timedelta
from functools import cached_property
from typing import NamedTuple

from django.db.models import Q
from django.template.defaultfilters import floatformat
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext as _

from accounts.models import User
from portal.coverage.chart import Chart, build_chart
from portal.coverage.presentation import format_period_query, get_declaration
from portal.coverage.trips import Trip, build_trips
from portal.tracks.totals import sum_by_activity
from projects.models import Project
from registrations.models import Registration
from route_coverage.coverage import Coverage, calculate_coverage
from route_coverage.models import MaintenanceRoute, RequirementChange, WeatherEvent
from route_coverage.period import Period
from tracks.models import Activity, Track
from workorders.models import WorkOrder


class ActivityTotal(NamedTuple):
    """The figures are rounded as they are shown, so that the rows add up to their total."""

    activity: str
    label: str
    track_count: int
    kilometres: float
    gap_kilometres: float
    hours: float


class KeyFigure(NamedTuple):
    label: str
    value: float
    decimal_places: int
    # Where the portal lists what the figure counts.
    url: str
    tone: str = ""

    @property
    def text(self) -> str:
        return floatformat(self.value, f"{self.decimal_places}g")


class RouteReport(NamedTuple):
    coverage: Coverage
    trips: list[Trip]
    chart: Chart


class ProjectReport:
    def __init__(
        self, user: User, project: Project, period: Period, *, includes_trips: bool = True
    ) -> None:
        self.user, self.project, self.period = user, project, period
        self._includes_trips = includes_trips
        self.created_at = timezone.now()
        self.tracks_url = self._build_list_url("portal:tracks:index")
        # A track belongs to the period in which it starts, so that no invoice repeats it.
        self.tracks = (
            Track.objects.visible_to(user)
            .exclude_deleted()
            .filter(self._build_period_filter("started_at"), project=project)
            .order_by("started_at")
        )
        self.orders = (
            WorkOrder.objects.visible_to(user)
            .exclude_deleted()
            .filter(self._build_period_filter("completed_at"), project=project)
            .order_by("completed_at")
        )
        self.registrations = (
            Registration.objects.visible_to(user)
            .exclude_deleted()
            .filter(self._build_period_filter("created_at"))
            .filter_by_project(project.pk)
            .order_by("created_at", "pk")
        )
        self.events = (
            WeatherEvent.objects.exclude_deleted()
            .filter_overlapping(period)
            .filter(project=project)
            .reverse()
        )
        # No upper bound: an edit after the period also alters its figures.
        self.changes = (
            RequirementChange.objects.visible_to(user)
            .filter_revisions()
            .filter(project=project, created_at__gte=period.start)
            .select_related("actor", "project")
        )

    @cached_property
    def routes(self) -> list[RouteReport]:
        return list(self._iterate_routes())

    @cached_property
    def work_totals(self) -> list[ActivityTotal]:
        return [total for total in self._activity_totals if total.activity != Activity.TRANSPORT]

    @cached_property
    def transport_total(self) -> ActivityTotal | None:
        totals = (total for total in self._activity_totals if total.activity == Activity.TRANSPORT)
        return next((total._replace(label=_("Transport (not work)")) for total in totals), None)

    @cached_property
    def work_total(self) -> ActivityTotal:
        return ActivityTotal(
            activity="",
            label=_("Total work"),
            track_count=sum(total.track_count for total in self.work_totals),
            kilometres=round(sum(total.kilometres for total in self.work_totals), 1),
            gap_kilometres=round(sum(total.gap_kilometres for total in self.work_totals), 1),
            hours=round(sum(total.hours for total in self.work_totals), 2),
        )

    @cached_property
    def activity_rows(self) -> list[ActivityTotal]:
        return [*self.work_totals, self.work_total, *filter(None, [self.transport_total])]

    @cached_property
    def key_figures(self) -> list[KeyFigure]:
        missed_count = sum(len(route.coverage.missed) for route in self.routes)
        overrun_count = sum(len(route.coverage.overruns) for route in self.routes)
        orders_url = self._build_list_url("portal:workorders:index")
        registrations_url = self._build_list_url("portal:registrations:index")
        return [
            KeyFigure(_("Kilometres of work"), self.work_total.kilometres, 1, self.tracks_url),
            KeyFigure(_("Hours of work"), self.work_total.hours, 2, self.tracks_url),
            KeyFigure(
                _("Missed stretches"), missed_count, 0, "#routes", "error" if missed_count else ""
            ),
            KeyFigure(
                _("Overruns"), overrun_count, 0, "#routes", "warning" if overrun_count else ""
            ),
            KeyFigure(_("Completed orders"), self.orders.count(), 0, orders_url),
            KeyFigure(_("Registrations"), self.registrations.count(), 0, registrations_url),
        ]

    def list_notes(self) -> list[str]:
        notes = [
            get_declaration(),
            _(
                "Kilometres and hours are those of the project’s tracks that started in the "
                "period. A stretch without GPS counts as a straight line."
            ),
            _(
                "Coverage counts every track of the organisation that has the route’s activity. "
                "A stretch without GPS counts only in a tunnel, as an inferred passage."
            ),
        ]
        if self.changes.exists():
            notes.append(
                _(
                    "Routes or weather events have been changed since the period began. "
                    "The figures use the current values."
                )
            )
        if not self.period.has_ended:
            notes.append(_("The period has not ended, so the figures can still change."))
        return notes

    def _build_list_url(self, url_name: str) -> str:
        return f"{reverse(url_name)}?project={self.project.pk}&{format_period_query(self.period)}"

    def _build_period_filter(self, field_name: str) -> Q:
        return Q(**{f"{field_name}__gte": self.period.start, f"{field_name}__lt": self.period.end})

    def _iterate_routes(self) -> Iterator[RouteReport]:
        routes = MaintenanceRoute.objects.visible_to(self.user).exclude_deleted()
        for route in routes.filter(project=self.project):
            coverage = calculate_coverage(route, self.period)
            if not self._includes_trips:
                coverage = replace(coverage, spans=[])
            trips = build_trips(self.user, coverage.spans)
            chart = build_chart(coverage, trips)
            # Nothing is missed while nothing is required. Dropping the spans bounds the memory.
            missed = coverage.missed if coverage.is_passage_required else []
            yield RouteReport(replace(coverage, spans=[], missed=missed), [*trips.values()], chart)

    @cached_property
    def _activity_totals(self) -> list[ActivityTotal]:
        return [
            ActivityTotal(
                activity=totals.activity,
                label=totals.label,
                track_count=totals.track_count,
                kilometres=round(totals.distance_m / 1000, 1),
                gap_kilometres=round(totals.gap_distance_m / 1000, 1),
                hours=round(totals.duration / timedelta(hours=1), 2),
            )
            for totals in sum_by_activity(self.tracks)
        ]
