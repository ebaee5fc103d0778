"""The heading, totals and list beside the map."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from django.db.models import Sum
from django.urls import reverse
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.text import capfirst

from portal.map.filters import TRACKS_TYPE, MapFilterForm, PeriodChoice
from portal.map.layers import MAX_REGISTRATION_COUNT, MAX_TRACK_COUNT, REGISTRATION_FIELDS
from portal.map.viewport import Bounds, find_bounds, find_box_bounds, merge_bounds
from portal.presentation import Appearance
from portal.registrations.presentation import (
    APPEARANCE_BY_TYPE,
    get_registration_title,
    load_category_names,
)
from portal.tracks.presentation import ICONS_BY_ACTIVITY, describe_track
from registrations.models import Registration
from tracks.models import Track, TrackState
from workorders.models import WorkOrder

MAX_ITEM_COUNT = 40


@dataclass(frozen=True)
class ListItem:
    # The value of the URL's `selected` parameter.
    key: str
    title: str
    subtitle: str
    appearance: Appearance
    time: datetime
    is_recording: bool = False

    @property
    def day(self) -> date | None:
        return None if self.is_recording else timezone.localdate(self.time)

    @property
    def day_heading(self) -> str:
        return _format_day(timezone.localdate(self.time))


def build_panel_context(form: MapFilterForm) -> dict[str, Any]:
    registration_count = form.filter_registrations()[: MAX_REGISTRATION_COUNT + 1].count()
    distance_m = form.filter_tracks().aggregate(total=Sum("distance_m"))["total"] or 0
    items = _list_items(form)
    return {
        "form": form,
        "heading": _format_heading(form),
        "distance_km": distance_m / 1000,
        "registration_count": min(registration_count, MAX_REGISTRATION_COUNT),
        "count_suffix": "+" if registration_count > MAX_REGISTRATION_COUNT else "",
        "overdue_count": _count_overdue_orders(form),
        "items": items[:MAX_ITEM_COUNT],
        "has_more_items": len(items) > MAX_ITEM_COUNT,
        "heading_day": _get_single_day(form),
        "urls": _build_list_urls(form),
    }


def find_record_bounds(form: MapFilterForm) -> Bounds | None:
    boxes = [
        find_bounds(form.filter_registrations()[:MAX_REGISTRATION_COUNT]),
        find_box_bounds(
            form.filter_overlapping_tracks().filter(point_count__gt=0)[:MAX_TRACK_COUNT]
        ),
    ]
    return merge_bounds(filter(None, boxes)) if any(boxes) else None


def _get_single_day(form: MapFilterForm) -> date | None:
    if form.is_valid() and form.cleaned_data["start"] == form.cleaned_data["end"]:
        day: date | None = form.cleaned_data["start"]
        return day
    return None


def _format_heading(form: MapFilterForm) -> str:
    if not form.is_valid():
        return str(PeriodChoice.CUSTOM.label)
    if day := _get_single_day(form):
        return _format_day(day)
    period, start, end = (form.cleaned_data[name] for name in ("period", "start", "end"))
    if period != PeriodChoice.CUSTOM or not (start or end):
        return str(PeriodChoice(period).label)
    if start and end and start.year == end.year:
        return f"{date_format(start, 'SHORT_DATE_FORMAT')} – {date_format(end)}"
    return " – ".join(date_format(day) if day else "…" for day in (start, end))


def _format_day(day: date) -> str:
    """Returns "Friday 8 January", or the date with its year if that is not the current one."""
    format_name = "MONTH_DAY_FORMAT" if day.year == timezone.localdate().year else "DATE_FORMAT"
    return str(capfirst(f"{date_format(day, 'l')} {date_format(day, format_name)}"))


def _list_items(form: MapFilterForm) -> list[ListItem]:
    """Returns the recording tracks and then the newest records, more than fit if there are more."""
    limit = MAX_ITEM_COUNT + 1
    category_names = load_category_names(form.user)
    registrations = form.filter_registrations().only(*REGISTRATION_FIELDS)
    tracks = form.filter_overlapping_tracks().select_related("created_by")
    tracks = tracks.only(
        "name", "activity", "vehicle_name", "state", "ended_at", "created_by__display_name"
    )
    stopped_tracks = tracks.exclude(state=TrackState.RECORDING).order_by("-ended_at")
    items = [
        *map(_build_track_item, tracks.filter(state=TrackState.RECORDING)[:limit]),
        *map(_build_track_item, stopped_tracks[:limit]),
        *(_build_registration_item(record, category_names) for record in registrations[:limit]),
    ]
    return sorted(items, key=lambda item: (item.is_recording, item.time), reverse=True)


def _build_track_item(track: Track) -> ListItem:
    is_recording = track.state == TrackState.RECORDING
    icon = "mdiTruck" if is_recording else ICONS_BY_ACTIVITY[track.activity]
    return ListItem(
        key=f"track:{track.pk}",
        title=track.name,
        subtitle=describe_track(track),
        appearance=Appearance(icon, "brand"),
        time=track.ended_at,
        is_recording=is_recording,
    )


def _build_registration_item(
    registration: Registration, category_names: dict[str, str]
) -> ListItem:
    return ListItem(
        key=f"registration:{registration.pk}",
        title=get_registration_title(registration, category_names),
        subtitle=registration.road_ref_label or registration.get_type_display(),
        appearance=APPEARANCE_BY_TYPE[registration.type],
        time=registration.created_at,
    )


def _get_order_filters(form: MapFilterForm) -> dict[str, str]:
    filters = {"project": form["project"].data, "assignee": form["person"].data}
    return {name: value for name, value in filters.items() if value and form.is_valid()}


def _count_overdue_orders(form: MapFilterForm) -> int:
    orders = WorkOrder.objects.visible_to(form.user).exclude_deleted().filter_overdue()
    return orders.filter(**_get_order_filters(form)).count()


def _build_list_urls(form: MapFilterForm) -> dict[str, str]:
    filters = {field.name: field.data for field in form if field.data and field.data != TRACKS_TYPE}
    order_filters = {"status": "overdue", **_get_order_filters(form)}
    return {
        "registrations": reverse("portal:registrations:index", query=filters),
        "tracks": reverse("portal:tracks:index", query=filters),
        "overdue_orders": reverse("portal:workorders:index", query=order_filters),
    }
