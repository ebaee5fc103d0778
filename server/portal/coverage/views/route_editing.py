from typing import Any
from uuid import UUID

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import Role
from portal.access import PortalRequest, allow_roles
from portal.coverage.forms import RangesForm, RouteForm, TrackSourceForm
from portal.coverage.route_map import RouteGeometry, build_route_lines
from portal.coverage.views.routes import filter_routes
from portal.map.features import Feature, serialise_features
from portal.parameters import CoordinateForm
from roads.geometry import Coordinate
from roads.references.labels import ReferenceRange, format_range
from roads.references.locator import ReferenceLocator
from route_coverage.history import save_with_history
from route_coverage.models import MaintenanceRoute
from route_coverage.range_sources import find_ranges_between, list_track_ranges


@allow_roles(Role.SUPERVISOR)
def create_route(request: PortalRequest) -> HttpResponse:
    route = MaintenanceRoute(organisation_id=request.user.organisation_id)
    return _handle_form(request, route, {"project": request.GET.get("project")})


@allow_roles(Role.SUPERVISOR)
def edit_route(request: PortalRequest, pk: UUID) -> HttpResponse:
    return _handle_form(request, get_object_or_404(filter_routes(request), pk=pk), {})


@allow_roles(Role.SUPERVISOR)
@require_POST
def delete_route(request: PortalRequest, pk: UUID) -> HttpResponse:
    route = get_object_or_404(filter_routes(request), pk=pk)
    route.deleted = True
    save_with_history(route, actor=request.user)
    messages.success(request, _("The route is deleted."))
    return redirect("portal:coverage:index")


@allow_roles(Role.SUPERVISOR)
@require_POST
def preview_route(request: PortalRequest) -> HttpResponse:
    """Appends the ranges of a track or between two points to the typed ones, and draws them all."""
    text, errors = request.POST.get("ranges_text", ""), []
    added_text = ""
    try:
        added_text = "\n".join(
            format_range(part.stretch, part.from_metre, part.to_metre)
            for part in _find_added_ranges(request)
        )
    except ValidationError as error:
        errors = error.messages
    form = RangesForm({"ranges_text": f"{text}\n{added_text}"})
    features: list[Feature] = []
    if form.is_valid():
        features = [
            *build_route_lines([form.instance]),
            *RouteGeometry(form.instance).build_end_markers(),
        ]
    elif text.strip() or added_text:
        errors += map(str, form.errors["ranges_text"])
    preview = {"addedText": added_text, "features": serialise_features(features)}
    context = {"route": form.instance, "errors": errors, "preview": preview}
    return render(request, "portal/coverage/partials/route_preview.html", context)


def _find_added_ranges(request: PortalRequest) -> list[ReferenceRange]:
    track_form = TrackSourceForm(request.POST, request.user)
    end_forms = [CoordinateForm(request.POST, prefix=name) for name in ("origin", "destination")]
    if all(form.is_valid() for form in end_forms):
        ranges = find_ranges_between(*(Coordinate(**form.cleaned_data) for form in end_forms))
        empty_message = _("The two points are too close. Pick them further apart.")
    elif track_form.is_valid() and (track := track_form.cleaned_data["track"]):
        ranges = list_track_ranges(track, ReferenceLocator())
        empty_message = _("This track has no stretch on the road network. Choose another one.")
    else:
        return []
    if not ranges:
        raise ValidationError(empty_message)
    return ranges


def _handle_form(
    request: PortalRequest, route: MaintenanceRoute, initial: dict[str, Any]
) -> HttpResponse:
    stored_name = route.name
    form = RouteForm(request.POST or None, request.user, instance=route, initial=initial)
    if form.is_valid():
        save_with_history(route, actor=request.user)
        messages.success(request, _("The route is saved."))
        return redirect("portal:coverage:detail", route.pk)
    track_form = TrackSourceForm({} if form.is_bound else request.GET, request.user)
    context = {"form": form, "track_form": track_form, "route": route, "stored_name": stored_name}
    return render(request, "portal/coverage/route_form.html", context)
