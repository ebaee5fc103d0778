from collections.abc import Iterator
from itertools import groupby
from operator import attrgetter, itemgetter
from uuid import UUID

from django.conf import settings
from django.db.models import DateTimeField, Func, Value
from django.http import StreamingHttpResponse
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext as _

from common.exports.geojson import Geometry
from common.exports.gpx import GpxPoint, GpxTrack, stream_gpx
from common.exports.responses import build_download
from common.exports.tables import Column
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.exports import (
    FETCH_SIZE,
    LINK_COLUMN_WIDTH,
    ExportField,
    build_file_name,
    export_records,
)
from portal.parameters import clean_parameters
from portal.tracks.forms import TrackFilterForm
from portal.tracks.presentation import describe_track, get_average_speed_kmh
from portal.tracks.queries import annotate_names, get_track
from roads.geometry import KMH_PER_MPS, decode_polyline
from tracks.models import Track
from tracks.points import MAX_POINT_INTERVAL


@allow_roles(*READER_ROLES)
def export_tracks(request: PortalRequest, file_format: str) -> StreamingHttpResponse:
    form = TrackFilterForm(request.GET, request.user)
    clean_parameters(form)
    tracks = annotate_names(form.filter_tracks(), request.user)
    title = _("Deleted tracks") if form.shows_deleted else _("Tracks")
    if file_format == "gpx":
        content = stream_gpx(map(_build_gpx_track, tracks.iterator(FETCH_SIZE)))
        return build_download(build_file_name(title, "gpx"), content)
    return export_records(file_format, title, _list_fields(), tracks, _build_geometry)


@allow_roles(*READER_ROLES)
def export_track(request: PortalRequest, pk: UUID) -> StreamingHttpResponse:
    track = get_track(request.user, pk)
    file_name = build_file_name(track.name, "gpx", timezone.localdate(track.started_at))
    return build_download(file_name, stream_gpx([_build_gpx_track(track)]))


def _list_fields() -> list[ExportField[Track]]:
    list_url = settings.PUBLIC_URL + reverse("portal:tracks:index")
    return [
        ExportField(Column(_("Started"), 20), attrgetter("started_at")),
        ExportField(Column(_("Stopped"), 20), attrgetter("stopped_at")),
        ExportField(Column(_("Name"), 28), attrgetter("name")),
        ExportField(Column(_("Activity")), lambda row: row.get_activity_display()),
        ExportField(Column(_("Vehicle")), attrgetter("vehicle_name")),
        ExportField(Column(_("Person"), 20), attrgetter("created_by.display_name")),
        ExportField(Column(_("Project"), 28), attrgetter("project_name")),
        ExportField(Column(_("Work order"), 28), attrgetter("work_order_title")),
        ExportField(Column(_("Distance") + " (km)", 16, 3), lambda row: row.distance_m / 1000),
        ExportField(Column(_("Duration"), 12), attrgetter("duration")),
        ExportField(Column(_("Average speed (km/h)"), 24, 1), get_average_speed_kmh),
        ExportField(
            Column(_("Top speed (km/h)"), 20, 1), lambda row: row.max_speed_mps * KMH_PER_MPS
        ),
        ExportField(Column(_("From"), 26), attrgetter("first_road_ref")),
        ExportField(Column(_("To"), 26), attrgetter("last_road_ref")),
        ExportField(Column(_("Gaps"), 12, 0), attrgetter("gap_count")),
        ExportField(Column(_("Gaps") + " (km)", 16, 3), lambda row: row.gap_distance_m / 1000),
        ExportField(Column(_("Status")), lambda row: row.get_state_display()),
        ExportField(Column(_("Link"), LINK_COLUMN_WIDTH), lambda row: f"{list_url}/{row.pk}"),
    ]


def _build_geometry(track: Track) -> Geometry:
    """Returns one line for each run between gaps."""
    lines = []
    for is_gap, legs in groupby(track.legs.values_list("is_gap", "path"), itemgetter(0)):
        paths = (decode_polyline(path).tolist() for _is_gap, path in legs)
        # A leg starts at the vertex where the previous one ends.
        line = [vertex for vertex, _repeats in groupby(vertex for path in paths for vertex in path)]
        if not is_gap and len(line) > 1:
            lines.append(line)
    return {"type": "MultiLineString", "coordinates": lines} if lines else None


def _build_gpx_track(track: Track) -> GpxTrack:
    runs = groupby(_iterate_numbered_points(track), itemgetter(0))
    segments = (map(itemgetter(1), run) for _index, run in runs)
    return GpxTrack(track.name, describe_track(track), track.get_activity_display(), segments)


def _iterate_numbered_points(track: Track) -> Iterator[tuple[int, GpxPoint]]:
    """Yields each point with the number of gaps before it."""
    gap_count, previous_time = 0, None
    # Django parses an aware timestamp in Python, and psycopg a naive one in C.
    utc_time = Func(Value("UTC"), "recorded_at", function="timezone", output_field=DateTimeField())
    points = track.points.order_by("seq").values_list("lat", "lon", utc_time)
    for lat, lon, time in points.iterator():
        if previous_time and time - previous_time > MAX_POINT_INTERVAL:
            gap_count += 1
        previous_time = time
        yield gap_count, (lat, lon, time)
