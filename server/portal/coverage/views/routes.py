from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render

from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.coverage.chart import build_chart
from portal.coverage.filters import PeriodForm, RouteFilterForm
from portal.coverage.route_map import AGE_CLASSES, build_coverage_features
from portal.coverage.trips import build_trips, link_overruns
from portal.pagination import get_list_page, get_page
from route_coverage.coverage import calculate_coverage
from route_coverage.models import MaintenanceRoute, MaintenanceRouteQuerySet, WeatherEvent
from route_coverage.period import Period

ROUTES_PER_PAGE = 12
TRIPS_PER_PAGE = 20
OVERRUNS_PER_PAGE = 10


def filter_routes(request: PortalRequest) -> MaintenanceRouteQuerySet:
    return (
        MaintenanceRoute.objects.visible_to(request.user)
        .exclude_deleted()
        .select_related("project")
    )


@allow_roles(*READER_ROLES)
def list_routes(request: PortalRequest) -> HttpResponse:
    form = RouteFilterForm(request.GET, request.user)
    context: dict[str, Any] = {"filter_form": form}
    if form.is_valid():
        routes = filter_routes(request)
        if project := form.cleaned_data["project"]:
            routes = routes.filter(project=project)
        page, period = get_page(request, routes, ROUTES_PER_PAGE), form.get_period()
        coverages = [calculate_coverage(route, period) for route in page.rows]
        context |= {"page": page, "coverages": coverages}
    return render(request, "portal/coverage/index.html", context)


@allow_roles(*READER_ROLES)
def show_route(request: PortalRequest, pk: UUID, event_id: UUID | None = None) -> HttpResponse:
    """With `event_id`, the period is that weather event until the user changes the dates."""
    route = get_object_or_404(filter_routes(request), pk=pk)
    events = WeatherEvent.objects.filter_by_route(route)
    event = (
        get_object_or_404(events, pk=event_id) if event_id and "start" not in request.GET else None
    )
    form = PeriodForm(request.GET, event.period if event else None)
    context: dict[str, Any] = {"route": route, "filter_form": form, "selected_event": event}
    if form.is_valid():
        period = event.period if event else form.get_period()
        context |= _build_results(request, route, period)
        context["events"] = events.filter_overlapping(period).reverse()
    return render(request, "portal/coverage/detail.html", context)


def _build_results(
    request: PortalRequest, route: MaintenanceRoute, period: Period
) -> dict[str, Any]:
    coverage = calculate_coverage(route, period)
    trips = build_trips(request.user, coverage.spans)
    # Both lists read `?page=`, since a page link replaces only its own list.
    overrun_page = get_list_page(request, coverage.overruns[::-1], OVERRUNS_PER_PAGE)
    return {
        "coverage": coverage,
        "page": get_list_page(request, [*reversed(trips.values())], TRIPS_PER_PAGE),
        "overrun_page": overrun_page,
        "overruns": link_overruns(request.user, overrun_page.rows, trips),
        "chart": build_chart(coverage, trips),
        "features": build_coverage_features(coverage),
        "age_classes": AGE_CLASSES,
    }
