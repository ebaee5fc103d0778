"""The map features of each kind of record."""

from collections.abc import Iterable, Mapping

from django.urls import reverse

from portal.map.features import Circle, Line, Marker
from portal.objects.presentation import get_kind_icon
from portal.registrations.presentation import APPEARANCE_BY_TYPE, get_registration_title
from portal.templatetags.portal_formats import format_timestamp
from portal.tracks.presentation import get_vehicle_name
from projects.models import Project
from registrations.models import Registration
from registry.models import RegistryObject
from tracks.models import Activity, Track, TrackState


def build_registration_marker(
    registration: Registration, category_names: Mapping[str, str]
) -> Marker:
    icon, tone = APPEARANCE_BY_TYPE[registration.type]
    details = [registration.road_ref_label, format_timestamp(registration.created_at)]
    return Marker(
        id=str(registration.pk),
        lat=registration.lat,
        lon=registration.lon,
        label=get_registration_title(registration, category_names),
        detail=" · ".join(filter(None, details)),
        icon=icon,
        tone=tone,
        href=reverse("portal:registrations:detail", args=[registration.pk]),
    )


def build_object_marker(registry_object: RegistryObject) -> Marker:
    return Marker(
        id=str(registry_object.pk),
        lat=registry_object.lat,
        lon=registry_object.lon,
        label=registry_object.name,
        detail=registry_object.road_ref or registry_object.kind_name,
        icon=get_kind_icon(registry_object.kind),
        tone="neutral",
        href=reverse("portal:objects:detail", args=[registry_object.pk]),
    )


def build_project_circle(project: Project) -> Circle:
    return Circle(
        id=str(project.pk),
        lat=project.center_lat,
        lon=project.center_lon,
        radius_m=project.radius_m,
        label=project.name,
        tone="info",
        href=reverse("portal:projects:detail", args=[project.pk]),
    )


def build_track_lines(track: Track, legs: Iterable[tuple[str, bool]] | None = None) -> list[Line]:
    """`legs` holds the `path` and `is_gap` of the track's legs. The default is its overview."""
    parts = [(path, False) for path in track.overview_paths] if legs is None else legs
    # get_activity_display() translates every choice on each call.
    detail = f"{Activity(track.activity).label} · {format_timestamp(track.started_at)}"
    href = reverse("portal:tracks:detail", args=[track.pk])
    return [
        Line(
            id=str(track.pk),
            path=path,
            is_dashed=is_gap,
            label=track.name,
            detail=detail,
            href=href,
        )
        for path, is_gap in parts
    ]


def build_vehicle_marker(track: Track) -> Marker | None:
    """Returns the latest position of `track` while it is recording."""
    if track.state != TrackState.RECORDING or track.last_lat is None or track.last_lon is None:
        return None
    vehicle_name = get_vehicle_name(track)
    return Marker(
        id=str(track.pk),
        lat=track.last_lat,
        lon=track.last_lon,
        label=vehicle_name,
        detail=" · ".join(filter(None, [track.get_activity_display(), track.last_road_ref])),
        caption=vehicle_name,
        observed_at=track.last_point_at,
        icon="mdiTruck",
        href=reverse("portal:tracks:detail", args=[track.pk]),
    )
