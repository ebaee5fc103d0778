"""The card and the features of the record that is selected on the map."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.http import JsonResponse
from django.shortcuts import get_object_or_404
from django.template.loader import render_to_string

from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.map.features import Feature, serialise_features
from portal.map.record_features import (
    build_object_marker,
    build_project_circle,
    build_registration_marker,
)
from portal.registrations.presentation import load_category_names
from portal.registrations.queries import annotate_details, list_photos
from portal.tracks.features import build_track_features
from projects.models import Project
from registrations.models import Registration
from registry.models import RegistryObject
from tracks.models import Track


@allow_roles(*READER_ROLES)
def select_registration(request: PortalRequest, pk: UUID) -> JsonResponse:
    registrations = Registration.objects.visible_to(request.user).exclude_deleted()
    registration = get_object_or_404(annotate_details(registrations, request.user), pk=pk)
    marker = build_registration_marker(registration, load_category_names(request.user))
    context = {
        "registration": registration,
        "title": marker.label,
        "photos": list_photos(registration),
    }
    return _render_selection(request, "registration", context, [marker])


@allow_roles(*READER_ROLES)
def select_track(request: PortalRequest, pk: UUID) -> JsonResponse:
    tracks = Track.objects.visible_to(request.user).exclude_deleted()
    track = get_object_or_404(tracks.select_related("created_by"), pk=pk)
    context = {"track": track, "title": track.name}
    return _render_selection(request, "track", context, build_track_features(track))


@allow_roles(*READER_ROLES)
def select_object(request: PortalRequest, pk: UUID) -> JsonResponse:
    objects = RegistryObject.objects.visible_to(request.user).exclude_deleted()
    registry_object = get_object_or_404(objects, pk=pk)
    context = {"registry_object": registry_object, "title": registry_object.name}
    return _render_selection(request, "object", context, [build_object_marker(registry_object)])


@allow_roles(*READER_ROLES)
def select_project(request: PortalRequest, pk: UUID) -> JsonResponse:
    project = get_object_or_404(Project.objects.visible_to(request.user).exclude_deleted(), pk=pk)
    context = {"project": project, "title": project.name}
    return _render_selection(request, "project", context, [build_project_circle(project)])


def _render_selection(
    request: PortalRequest, kind: str, context: dict[str, Any], features: Iterable[Feature]
) -> JsonResponse:
    html = render_to_string(f"portal/map/selection/{kind}.html", context, request)
    return JsonResponse({"html": html, "features": serialise_features(features)})
