"""How a track is named and drawn, as in the app."""

from portal.presentation import Appearance
from roads.geometry import KMH_PER_MPS
from tracks.models import Activity, Track, TrackState

ICONS_BY_ACTIVITY: dict[str, str] = {
    Activity.PLOUGHING: "mdiSnowflake",
    Activity.SALTING: "mdiShakerOutline",
    Activity.SANDING: "mdiGrain",
    Activity.INSPECTION: "mdiClipboardSearchOutline",
    Activity.MOWING: "mdiGrass",
    Activity.SWEEPING: "mdiBroom",
    Activity.TRANSPORT: "mdiTruckOutline",
    Activity.OTHER: "mdiDotsHorizontal",
}
APPEARANCE_BY_STATE: dict[str, Appearance] = {
    TrackState.RECORDING: Appearance("mdiRecord", "error"),
    TrackState.INTERRUPTED: Appearance("mdiAlertCircle", "warning"),
    TrackState.STOPPED: Appearance("mdiCloudUpload", "info"),
    TrackState.SYNCED: Appearance("mdiCheck", "success"),
}


def get_vehicle_name(track: Track) -> str:
    return track.vehicle_name or track.created_by.display_name


def describe_track(track: Track) -> str:
    return f"{track.get_activity_display()} · {get_vehicle_name(track)}"


def get_average_speed_kmh(track: Track) -> float:
    duration_s = track.duration.total_seconds()
    return track.distance_m / duration_s * KMH_PER_MPS if duration_s else 0.0
