"""Shows registrations, photos and tracks in the same way in every section."""

from collections.abc import Iterable
from typing import Any

from django import template

from portal.registrations.presentation import APPEARANCE_BY_TYPE, get_registration_title
from portal.templatetags.portal_ui import render_badge, render_chip
from portal.tracks.presentation import APPEARANCE_BY_STATE, ICONS_BY_ACTIVITY, describe_track
from registrations.models import Photo, Registration
from tracks.models import Track

register = template.Library()
register.filter("registration_title", get_registration_title)
register.filter("track_description", describe_track)


@register.simple_tag(name="registration_badge")
def render_registration_badge(registration: Registration) -> str:
    return render_badge(*APPEARANCE_BY_TYPE[registration.type])


@register.simple_tag(name="track_badge")
def render_track_badge(track: Track) -> str:
    return render_badge(ICONS_BY_ACTIVITY[track.activity])


@register.simple_tag(name="track_state_chip")
def render_track_state_chip(track: Track) -> str:
    icon, tone = APPEARANCE_BY_STATE[track.state]
    return render_chip(track.get_state_display(), tone, icon)


@register.inclusion_tag("portal/registrations/photo_gallery.html", name="photo_gallery")
def render_photo_gallery(photos: Iterable[Photo], *, has_captions: bool = False) -> dict[str, Any]:
    return {"photos": list(photos), "has_captions": has_captions}
