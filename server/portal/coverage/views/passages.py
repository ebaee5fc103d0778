from typing import Any

from django.http import HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _

from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.coverage.filters import PassageFilterForm
from portal.coverage.route_map import build_route_lines
from portal.coverage.trips import load_track_links
from portal.coverage.views.routes import filter_routes
from portal.map.features import Marker, serialise_features
from portal.pagination import get_page
from route_coverage.point_passages import filter_passages_at, measure_passages

# The routes only help the user to find the point.
MAX_DRAWN_ROUTE_COUNT = 30


@allow_roles(*READER_ROLES)
def list_passages(request: PortalRequest) -> HttpResponse:
    form = PassageFilterForm(request.GET)
    routes = filter_routes(request)
    route_lines = build_route_lines(routes[:MAX_DRAWN_ROUTE_COUNT])
    context: dict[str, Any] = {"filter_form": form, "route_lines": route_lines, "markers": []}
    if (route_count := routes.count()) > MAX_DRAWN_ROUTE_COUNT:
        counts = {"drawn_count": MAX_DRAWN_ROUTE_COUNT, "route_count": route_count}
        context["map_notice"] = _("Showing %(drawn_count)s of %(route_count)s routes.") % counts
    if form.is_valid() and (location := form.cleaned_data["reference"]):
        period = form.get_period()
        page = get_page(request, filter_passages_at(request.user, location, period))
        links = load_track_links(request.user, {passage.track_id for passage in page.rows})
        passes = measure_passages(page.rows, location, period)
        marker = Marker(lat=location.lat, lon=location.lon, caption=location.label, tone="info")
        context |= {
            "location": location,
            "page": page,
            "rows": [(item, links[item.passage.track_id]) for item in passes],
            "markers": serialise_features([marker]),
        }
    return render(request, "portal/coverage/passages.html", context)
