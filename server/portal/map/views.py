from django import forms
from django.http import HttpResponse, JsonResponse
from django.shortcuts import render
from django.template.loader import render_to_string

from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.forms import SEARCH_MAX_LENGTH
from portal.map.features import build_features_response
from portal.map.filters import MapFilterForm
from portal.map.layers import load_layers
from portal.map.panel import build_panel_context, find_record_bounds
from portal.map.viewport import parse_viewport
from portal.parameters import CoordinateForm, clean_parameters
from roads.geometry import Coordinate
from roads.mirror.pages import serialise_segment
from roads.models import Segment
from search.services import search_all

MAX_SEARCH_RESULT_COUNT = 8


class SearchForm(CoordinateForm):
    text = forms.CharField(max_length=SEARCH_MAX_LENGTH)


class SegmentSearchForm(CoordinateForm):
    radius = forms.FloatField(min_value=0, max_value=500)


@allow_roles(*READER_ROLES)
def show_map(request: PortalRequest) -> HttpResponse:
    form = MapFilterForm(request.GET, request.user)
    context = {**build_panel_context(form), "bounds": find_record_bounds(form)}
    return render(request, "portal/map/index.html", context)


@allow_roles(*READER_ROLES)
def show_panel(request: PortalRequest) -> JsonResponse:
    form = MapFilterForm(request.GET, request.user)
    html = render_to_string("portal/map/panel/update.html", build_panel_context(form), request)
    return JsonResponse({"html": html, "bounds": find_record_bounds(form)})


@allow_roles(*READER_ROLES)
def list_features(request: PortalRequest) -> JsonResponse:
    layer = load_layers(MapFilterForm(request.GET, request.user), parse_viewport(request))
    return build_features_response(layer.features, layer.notice)


@allow_roles(*READER_ROLES)
def search_map(request: PortalRequest) -> JsonResponse:
    values = clean_parameters(SearchForm(request.GET))
    origin = (values["lat"], values["lon"])
    results = search_all(text=values["text"], user=request.user, origin=origin)
    context = {
        "results": results[:MAX_SEARCH_RESULT_COUNT],
        "has_more": len(results) > MAX_SEARCH_RESULT_COUNT,
    }
    return JsonResponse({"html": render_to_string("portal/map/search_results.html", context)})


@allow_roles(*READER_ROLES)
def list_nearby_segments(request: PortalRequest) -> JsonResponse:
    """Serves the candidates for the road matcher, which runs in the browser."""
    values = clean_parameters(SegmentSearchForm(request.GET))
    center = Coordinate(values["lat"], values["lon"])
    segments = (
        Segment.objects.filter_published()
        .filter_matchable()
        .filter_around(center, values["radius"])
    )
    return JsonResponse({"segments": [serialise_segment(segment) for segment in segments]})
