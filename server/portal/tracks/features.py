from django.utils.translation import gettext as _

from portal.map.features import Feature, Marker
from portal.map.record_features import build_track_lines, build_vehicle_marker
from portal.templatetags.portal_formats import format_timestamp
from tracks.models import Track
from tracks.points import Point


def build_track_features(track: Track) -> list[Feature]:
    """Returns the track in full detail, with markers at its ends."""
    lines = build_track_lines(track, track.legs.values_list("path", "is_gap"))
    points = track.points.filter(seq__in=[0, track.point_count - 1]).list_values()
    if not points:
        return []
    start_marker = _build_end_marker(points[0], _("Started"), "mdiPlay")
    end_label = _("Stopped") if track.final_point_count == track.point_count else _("Last position")
    end_marker = _build_end_marker(points[-1], end_label, "mdiFlagCheckered")
    return [*lines, start_marker, build_vehicle_marker(track) or end_marker]


def _build_end_marker(point: Point, label: str, icon: str) -> Marker:
    detail = format_timestamp(point.recorded_at)
    return Marker(lat=point.lat, lon=point.lon, label=label, detail=detail, icon=icon)
