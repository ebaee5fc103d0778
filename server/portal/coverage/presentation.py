"""How coverage is worded, on the pages and in the reports."""

from datetime import datetime, timedelta
from typing import NamedTuple
from urllib.parse import urlencode

from django.template.defaultfilters import floatformat
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from portal.templatetags.portal_formats import format_elapsed_time
from route_coverage.calculation.missed import MissedStretch
from route_coverage.calculation.overruns import Overrun
from route_coverage.coverage import Coverage
from route_coverage.models import MaintenanceRoute
from route_coverage.period import Period


class Status(NamedTuple):
    label: str
    tone: str
    icon: str


def get_status(coverage: Coverage) -> Status:
    if not coverage.windows:
        is_weather_route = coverage.route.is_weather_dependent
        label = _("No weather event") if is_weather_route else _("Not yet required")
        return Status(label, "neutral", "mdiMinusCircleOutline")
    if any(coverage.is_ongoing(overrun) for overrun in coverage.overruns):
        return Status(_("Overdue now"), "error", "mdiClockAlertOutline")
    if coverage.missed and coverage.is_passage_required:
        return Status(_("Not fully covered"), "error", "mdiAlertCircle")
    if coverage.overruns:
        return Status(_("Cycle time exceeded"), "warning", "mdiClockAlertOutline")
    label = _("On time so far") if coverage.is_open else _("Requirement met")
    return Status(label, "success", "mdiCheckCircle")


def get_gap_status(coverage: Coverage) -> Status:
    """A stretch without a passage is missed only if a passage fell due in the period."""
    if coverage.is_passage_required:
        return Status(_("Missed"), "error", "mdiAlert")
    return Status(_("Not driven"), "neutral", "mdiMinus")


def format_percent(percent: float) -> str:
    return _("%(value)s%%") % {"value": floatformat(percent, -1)}


def format_interval(interval: timedelta) -> str:
    if interval.days and not interval.seconds:
        return ngettext("%(count)d day", "%(count)d days", interval.days) % {"count": interval.days}
    return format_elapsed_time(interval)


def format_requirement(route: MaintenanceRoute) -> str:
    if route.is_weather_dependent:
        text = _("%(activity)s every %(interval)s during weather events")
    else:
        text = _("%(activity)s every %(interval)s")
    values = {
        "activity": route.get_activity_display(),
        "interval": format_interval(route.max_interval),
    }
    return f"{text % values} · {route.get_direction_rule_display()}"


def format_period(period: Period) -> str:
    days = dict.fromkeys([period.first_day, period.last_day])
    return " – ".join(date_format(day) for day in days)


def format_period_query(period: Period) -> str:
    return urlencode({"start": period.first_day, "end": period.last_day})


def format_direction(metre_direction: int) -> str:
    if not metre_direction:
        return _("Both directions")
    return _("With the metres") if metre_direction > 0 else _("Against the metres")


def format_missed_direction(stretch: MissedStretch) -> str:
    if not stretch.range.is_two_way:
        return _("One-way")
    return format_direction(stretch.direction * stretch.range.orientation)


def format_overrun_direction(overrun: Overrun) -> str:
    entry_range = overrun.ranges[-1 if overrun.direction < 0 else 0]
    return format_missed_direction(MissedStretch(entry_range, overrun.direction))


def format_overrun_extent(overrun: Overrun) -> str:
    """Names both ends, in the direction of travel."""
    first, last = overrun.ranges[0], overrun.ranges[-1]
    if first == last:
        return first.label
    ends = [f"{first.stretch_label} m{first.from_metre}", f"{last.stretch_label} m{last.to_metre}"]
    return " – ".join(ends[:: overrun.direction or 1])


def get_declaration() -> str:
    return _(
        "Positions and times come from the phone’s GPS. The activity is declared by the driver."
    )


def format_full_time(time: datetime) -> str:
    return date_format(timezone.localtime(time), "DATETIME_FORMAT")
