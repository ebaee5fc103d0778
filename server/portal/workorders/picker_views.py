"""The object picker of the order form. The selection is kept in the browser."""

from dataclasses import replace
from typing import Any
from uuid import UUID

from django.contrib.humanize.templatetags.humanize import intcomma
from django.http import HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import Role
from common.limits import OBJECTS_PER_WORK_ORDER
from portal.access import PortalRequest, allow_roles
from portal.map.clustering import cluster_records
from portal.map.features import Marker, build_features_response, serialise_features
from portal.map.record_features import build_object_marker
from portal.map.viewport import find_bounds, parse_viewport
from portal.objects.filters import ObjectFilterForm
from portal.pagination import get_page
from portal.workorders.forms import parse_ids
from registry.models import RegistryObject, RegistryObjectQuerySet

# Keeps the cost of a request independent of the size of the registry.
MAX_MAPPED_OBJECT_COUNT = 5000


def build_picker_context(request: PortalRequest, object_ids: list[UUID]) -> dict[str, Any]:
    return {
        "filter_form": ObjectFilterForm(request.GET, request.user),
        "selection_bounds": find_bounds(_list_selected_objects(request, object_ids)),
        "object_limit": OBJECTS_PER_WORK_ORDER,
    }


@allow_roles(Role.SUPERVISOR)
@require_POST
def list_rows(request: PortalRequest) -> HttpResponse:
    """Changes nothing. It takes POST because the selection is too long for a URL."""
    shows_selection = request.POST.get("scope") == "selected"
    if shows_selection:
        objects = _list_selected_objects(request, parse_ids(request.POST.get("registry_objects")))
    else:
        objects = ObjectFilterForm(request.POST, request.user).filter_objects()
    page = get_page(request, objects)
    context = {
        "page": page,
        "markers": serialise_features(map(_build_marker, page.rows)),
        "shows_selection": shows_selection,
    }
    return render(request, "portal/workorders/picker_rows.html", context)


@allow_roles(Role.SUPERVISOR)
def list_features(request: PortalRequest) -> JsonResponse:
    objects = ObjectFilterForm(request.GET, request.user).filter_objects()
    viewport = parse_viewport(request)
    # Ids are random, so the lowest ones are an even sample of the viewport.
    ids = objects.filter(viewport.bounds.build_filter()).order_by("pk").values_list("pk", flat=True)
    notice = ""
    if excess_id := ids[MAX_MAPPED_OBJECT_COUNT:].first():
        objects = objects.filter(pk__lt=excess_id)
        notice = _("Showing %(count)s of the objects in view. Zoom in to see the rest.") % {
            "count": intcomma(MAX_MAPPED_OBJECT_COUNT)
        }
    features = cluster_records(objects, viewport, _build_marker, tone="neutral")
    return build_features_response(features, notice)


@allow_roles(Role.SUPERVISOR)
def list_ids(request: PortalRequest) -> JsonResponse:
    """Returns up to one id more than an order can hold, so that the picker detects the excess."""
    objects = ObjectFilterForm(request.GET, request.user).filter_objects().order_by()
    if "bbox" in request.GET:
        objects = objects.filter(parse_viewport(request).bounds.build_filter())
    ids = objects.values_list("pk", flat=True)[: OBJECTS_PER_WORK_ORDER + 1]
    return JsonResponse({"ids": list(ids)})


def _list_selected_objects(request: PortalRequest, ids: list[UUID]) -> RegistryObjectQuerySet:
    """Includes objects that were deleted meanwhile, so that they can be deselected."""
    return (
        RegistryObject.objects.visible_to(request.user)
        .filter(pk__in=ids)
        .order_by("-deleted", "name", "pk")
    )


def _build_marker(registry_object: RegistryObject) -> Marker:
    return replace(build_object_marker(registry_object), href="")
