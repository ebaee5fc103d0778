"""What the map page draws in a viewport."""

from dataclasses import dataclass, replace
from functools import partial

from django.contrib.humanize.templatetags.humanize import intcomma
from django.utils.translation import gettext as _

from portal.map.clustering import cluster_records
from portal.map.features import Feature
from portal.map.filters import MapFilterForm
from portal.map.record_features import (
    build_object_marker,
    build_project_circle,
    build_registration_marker,
    build_track_lines,
    build_vehicle_marker,
)
from portal.map.viewport import Viewport
from portal.registrations.presentation import load_category_names
from projects.models import Project
from registry.models import RegistryObject
from tracks.models import Track, TrackLeg, TrackState

# These limits keep the cost of a request independent of the length of the history.
MAX_REGISTRATION_COUNT = 5000
MAX_TRACK_COUNT = 50
OBJECT_ZOOM = 15
# From this zoom a track's overview would visibly leave the road.
TRACK_DETAIL_ZOOM = 14

REGISTRATION_FIELDS = ("type", "category", "lat", "lon", "road_ref", "created_at")


@dataclass(frozen=True)
class Layer:
    features: list[Feature]
    # Says what a limit left out.
    notice: str = ""


def load_layers(form: MapFilterForm, viewport: Viewport) -> Layer:
    layers = [
        _load_projects(form),
        _load_objects(form, viewport),
        _load_tracks(form, viewport),
        _load_registrations(form, viewport),
        _load_vehicles(form),
    ]
    notices = [layer.notice for layer in layers if layer.notice]
    if notices:
        notices.append(_("Zoom in or choose a shorter period to see the rest."))
    return Layer([feature for layer in layers for feature in layer.features], " ".join(notices))


def _load_projects(form: MapFilterForm) -> Layer:
    if not form.is_valid():
        return Layer([])
    project = form.cleaned_data["project"]
    projects = [project] if project else Project.objects.visible_to(form.user).exclude_deleted()
    return Layer([build_project_circle(project) for project in projects])


def _load_objects(form: MapFilterForm, viewport: Viewport) -> Layer:
    if viewport.zoom < OBJECT_ZOOM or form["type"].data or form["activity"].data:
        return Layer([])
    objects = RegistryObject.objects.visible_to(form.user).exclude_deleted()
    objects = objects.only("kind", "name", "lat", "lon", "road_ref")
    features = cluster_records(objects, viewport, build_object_marker, tone="neutral")
    return Layer([replace(feature, is_background=True) for feature in features])


def _load_registrations(form: MapFilterForm, viewport: Viewport) -> Layer:
    registrations = form.filter_registrations().only(*REGISTRATION_FIELDS)
    times = registrations.filter(viewport.bounds.build_filter()).values_list(
        "created_at", flat=True
    )
    notice = ""
    if excess_times := list(times[MAX_REGISTRATION_COUNT : MAX_REGISTRATION_COUNT + 1]):
        registrations = registrations.filter(created_at__gt=excess_times[0])
        notice = _("Showing the newest %(count)s registrations.") % {
            "count": intcomma(MAX_REGISTRATION_COUNT)
        }
    build_marker = partial(build_registration_marker, category_names=load_category_names(form.user))
    return Layer(cluster_records(registrations, viewport, build_marker), notice)


def _load_tracks(form: MapFilterForm, viewport: Viewport) -> Layer:
    is_detailed = viewport.zoom >= TRACK_DETAIL_ZOOM
    fields = ["name", "activity", "started_at", *([] if is_detailed else ["overview_paths"])]
    matches = form.filter_overlapping_tracks().filter_intersecting(*viewport.bounds).only(*fields)
    tracks = list(matches[: MAX_TRACK_COUNT + 1])
    notice = ""
    if len(tracks) > MAX_TRACK_COUNT:
        tracks.pop()
        notice = _("Showing the newest %(count)s tracks.") % {"count": MAX_TRACK_COUNT}
    legs_by_track = _load_legs(tracks, viewport) if is_detailed else {}
    # The newest track is drawn last, on top of the others.
    lines: list[Feature] = [
        line
        for track in reversed(tracks)
        for line in build_track_lines(track, legs_by_track.get(track))
    ]
    return Layer(lines, notice)


def _load_legs(tracks: list[Track], viewport: Viewport) -> dict[Track, list[tuple[str, bool]]]:
    tracks_by_id = {track.pk: track for track in tracks}
    legs_by_track: dict[Track, list[tuple[str, bool]]] = {track: [] for track in tracks}
    legs = TrackLeg.objects.filter(track__in=list(tracks_by_id)).filter_intersecting(
        *viewport.bounds
    )
    for track_id, path, is_gap in legs.values_list("track", "path", "is_gap").order_by():
        legs_by_track[tracks_by_id[track_id]].append((path, is_gap))
    return legs_by_track


def _load_vehicles(form: MapFilterForm) -> Layer:
    tracks = form.filter_overlapping_tracks().filter(state=TrackState.RECORDING)
    markers = map(build_vehicle_marker, tracks.select_related("created_by").defer("overview_paths"))
    return Layer([marker for marker in markers if marker])
