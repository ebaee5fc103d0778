import math
from datetime import datetime, timedelta
from uuid import UUID

from django.contrib import messages
from django.http import Http404, HttpResponse, JsonResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.template.loader import render_to_string
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import Role
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.pagination import get_page
from portal.parameters import CoordinateForm, clean_parameters
from portal.tracks.features import build_track_features
from portal.tracks.forms import PointForm, TimeForm, TrackFilterForm, TrackProjectForm
from portal.tracks.positions import find_seq_at_time, list_passages
from portal.tracks.presentation import get_average_speed_kmh
from portal.tracks.queries import annotate_names, get_track
from portal.tracks.speed_chart import build_speed_chart
from portal.tracks.totals import sum_by_activity
from roads.geometry import KMH_PER_MPS, Coordinate
from tracks.models import Track
from tracks.services import change_track_project

MAX_LISTED_GAP_COUNT = 20


@allow_roles(*READER_ROLES)
def list_tracks(request: PortalRequest) -> HttpResponse:
    form = TrackFilterForm(request.GET, request.user)
    tracks = form.filter_tracks()
    activity_totals = sum_by_activity(tracks)
    context = {
        "form": form,
        "page": get_page(request, annotate_names(tracks, request.user)),
        "activity_totals": activity_totals,
        "track_count": sum(totals.track_count for totals in activity_totals),
        "total_distance_m": sum(totals.distance_m for totals in activity_totals),
        "total_duration": sum((totals.duration for totals in activity_totals), timedelta()),
    }
    return render(request, "portal/tracks/index.html", context)


@allow_roles(*READER_ROLES)
def show_track(request: PortalRequest, pk: UUID) -> HttpResponse:
    track = get_track(request.user, pk)
    time_form = TimeForm(request.GET)
    marked_time = time_form.cleaned_data["time"] if time_form.is_valid() else track.started_at
    longest_gaps = track.legs.filter(is_gap=True).order_by("-distance_m")[:MAX_LISTED_GAP_COUNT]
    context = {
        "track": track,
        "features": build_track_features(track),
        "chart": build_speed_chart(track),
        "average_speed_kmh": get_average_speed_kmh(track),
        "top_speed_kmh": track.max_speed_mps * KMH_PER_MPS,
        "duration_s": _get_elapsed_s(track, track.ended_at),
        "elapsed_s": _get_elapsed_s(track, marked_time),
        "gaps": sorted(longest_gaps, key=lambda gap: gap.first_seq),
        "page": get_page(request, track.ranges.filter_listed()),
        "project_changes": track.project_changes.select_related("actor", "previous_project"),
        "project_form": TrackProjectForm(request.user, initial={"project": track.project_id}),
    }
    return render(request, "portal/tracks/detail.html", context)


@allow_roles(*READER_ROLES)
def show_point(request: PortalRequest, pk: UUID) -> JsonResponse:
    """Describes the point with `?seq=`, at `?elapsed=` seconds, or nearest to `?lat=&lon=`."""
    track = get_track(request.user, pk)
    seq = _find_requested_seq(request, track)
    points = [] if seq is None else track.points.filter(seq=seq).list_values()
    if not points:
        raise Http404
    [point] = points
    context = {
        "point": point,
        "speed_kmh": None if point.speed_mps is None else round(point.speed_mps * KMH_PER_MPS),
        "passages": list_passages(track, point),
    }
    html = render_to_string("portal/tracks/point.html", context)
    elapsed_s = _get_elapsed_s(track, point.recorded_at)
    return JsonResponse({"html": html, "lat": point.lat, "lon": point.lon, "elapsedS": elapsed_s})


@allow_roles(Role.SUPERVISOR)
@require_POST
def change_project(request: PortalRequest, pk: UUID) -> HttpResponse:
    get_object_or_404(Track.objects.visible_to(request.user).exclude_deleted(), pk=pk)
    form = TrackProjectForm(request.user, request.POST)
    if form.is_valid():
        project = form.cleaned_data["project"]
        change_track_project(actor=request.user, track_id=pk, project_id=project and project.pk)
        messages.success(request, _("The track’s project is changed."))
    else:
        messages.error(request, _("That project no longer exists. Choose another."))
    return redirect("portal:tracks:detail", pk)


def _find_requested_seq(request: PortalRequest, track: Track) -> int | None:
    values = clean_parameters(PointForm(request.GET))
    if values["seq"] is not None:
        return int(values["seq"])
    if values["elapsed"] is not None:
        return find_seq_at_time(track, track.started_at + timedelta(seconds=values["elapsed"]))
    point = track.points.find_nearest(Coordinate(**clean_parameters(CoordinateForm(request.GET))))
    return point.seq if point else None


def _get_elapsed_s(track: Track, time: datetime) -> int:
    return math.ceil(min(max(time - track.started_at, timedelta()), track.duration).total_seconds())
