"""Filters that format times and quantities in the active language and time zone."""

from datetime import date, datetime, timedelta
from functools import lru_cache

from django import template
from django.template.defaultfilters import floatformat
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.translation import get_language
from django.utils.translation import gettext as _

register = template.Library()

MISSING_VALUE = "–"
NO_BREAK_SPACE = "\N{NO-BREAK SPACE}"


@register.filter("timestamp")
def format_timestamp(value: datetime | None) -> str:
    """Returns "8 Jan, 09:12", with the year if it is not the current one."""
    if not value:
        return MISSING_VALUE
    local_time = timezone.localtime(value)
    is_current_year = local_time.year == timezone.localdate(timezone=local_time.tzinfo).year
    format_name = "SHORT_DATE_FORMAT" if is_current_year else "DATE_FORMAT"
    day = _format_day(local_time.date(), format_name, get_language())
    return f"{day}, {local_time.time().isoformat('minutes')}"


@lru_cache(maxsize=1024)
def _format_day(day: date, format_name: str, active_language: str) -> str:
    """The rows of a list share a few days. `active_language` is only a part of the cache key."""
    return date_format(day, format_name)


@register.filter("distance")
def format_distance(distance_m: float | None) -> str:
    if distance_m is None:
        return MISSING_VALUE
    if round(distance_m) < 1000:
        return f"{round(distance_m)}{NO_BREAK_SPACE}m"
    return f"{floatformat(distance_m / 1000, '1g')}{NO_BREAK_SPACE}km"


@register.filter("elapsed")
def format_elapsed_time(duration: timedelta | None) -> str:
    if duration is None:
        return MISSING_VALUE
    hours, minutes = divmod(round(duration / timedelta(minutes=1)), 60)
    parts = [_("%(hours)d h") % {"hours": hours}] if hours else []
    if minutes or not hours:
        parts.append(f"{minutes} min")
    return " ".join(parts).replace(" ", NO_BREAK_SPACE)
