"""The three ways to describe a route. Each gives reference ranges in driving order."""

import re
from collections import defaultdict
from dataclasses import replace

from django.core.exceptions import ValidationError
from django.utils.text import Truncator
from django.utils.translation import gettext as _

from roads.geometry import Coordinate
from roads.references.labels import MUNICIPAL_CATEGORIES, ReferenceRange, Stretch, round_metre
from roads.references.locator import ReferenceLocator
from roads.references.parsing import parse_query, parse_range, parse_stretch
from roads.references.positions import Interval
from roads.routing.planner import RouteError, find_route
from route_coverage.calculation.intervals import sort_ends, subtract_intervals
from route_coverage.calculation.passages import MIN_VISIT_M, is_junction_part
from route_coverage.calculation.spans import END_MARGIN_M, MAX_LINK_M
from route_coverage.layout import check_route_limits
from route_coverage.services import build_track_passages
from tracks.models import Track

MAX_REPORTED_ERROR_COUNT = 5
MAX_QUOTED_LENGTH = 60


def parse_ranges(text: str, locator: ReferenceLocator) -> list[ReferenceRange]:
    """Reads one range per line. A line without metres means the whole subsection."""
    lines = [line.strip() for line in re.split(r"[\r\n;]", text) if line.strip()]
    check_route_limits(len(lines))
    ranges, errors = [], []
    for line in lines:
        try:
            ranges.append(_parse_line(line, locator))
        except ValidationError as error:
            errors.append(f"{Truncator(line).chars(MAX_QUOTED_LENGTH)}: {error.messages[0]}")
    if errors:
        raise ValidationError(errors[:MAX_REPORTED_ERROR_COUNT])
    return ranges


def find_ranges_between(origin: Coordinate, destination: Coordinate) -> list[ReferenceRange]:
    try:
        legs = find_route(origin, destination).legs
    except RouteError as error:
        raise ValidationError(
            _("No road connects these points. Pick two points on a road.")
        ) from error
    ranges = [
        ReferenceRange(
            leg.segment.stretch,
            leg.segment.get_metre(leg.start_fraction),
            leg.segment.get_metre(leg.end_fraction),
        )
        for leg in legs
        if leg.segment.is_matchable and leg.distance_m > 0
    ]
    return _trim_ends(_join_ranges(ranges))


def list_track_ranges(track: Track, locator: ReferenceLocator) -> list[ReferenceRange]:
    """Returns each road of `track` once, as it was first driven."""
    driven = [
        ReferenceRange(stretch, passage.from_metre, passage.to_metre)
        for passage in build_track_passages(track, locator)
        if (stretch := parse_stretch(passage.stretch_label))
    ]
    return _trim_ends(_drop_repeats(_join_ranges(driven)))


def check_municipality(text: str) -> None:
    query = parse_query(text)
    if query and query.road_category in MUNICIPAL_CATEGORIES and not query.municipality:
        raise ValidationError(_("Start with the municipality number, as in 1804 KV1200."))


def get_valid_metres(stretch: Stretch, metre: float, locator: ReferenceLocator) -> Interval:
    """Returns the metres that `stretch` has, after checking that they reach `metre`."""
    metre_range = locator.get_metre_range(stretch)
    if metre_range is None:
        raise ValidationError(_("This section is not in the road data."))
    first, last = map(round_metre, metre_range)
    if metre > last:
        message = _("This section runs from m%(first)d to m%(last)d.")
        raise ValidationError(message % {"first": first, "last": last})
    return metre_range


def _parse_line(line: str, locator: ReferenceLocator) -> ReferenceRange:
    check_municipality(line)
    query, ascending = parse_query(line), parse_range(line)
    if query and ascending and ascending.length_m > 0:
        get_valid_metres(ascending.stretch, ascending.to_metre, locator)
        descending = ReferenceRange(ascending.stretch, ascending.to_metre, ascending.from_metre)
        return ascending if query.metre == ascending.from_metre else descending
    if stretch := parse_stretch(line):
        return ReferenceRange(stretch, *get_valid_metres(stretch, 0, locator))
    raise ValidationError(_("Write a range such as EV6 S12D1 m0–2500."))


def _join_ranges(ranges: list[ReferenceRange]) -> list[ReferenceRange]:
    joined = ranges[:1]
    for part in ranges[1:]:
        last = joined[-1]
        extended = replace(last, to_metre=part.to_metre)
        is_continuation = (
            part.stretch == last.stretch
            and abs(part.from_metre - last.to_metre) <= MIN_VISIT_M
            and extended.length_m >= max(last.length_m, part.length_m)
        )
        joined[-1:] = [extended] if is_continuation else [last, part]
    return joined


def _drop_repeats(ranges: list[ReferenceRange]) -> list[ReferenceRange]:
    """Also drops the other side of each roundabout, which a single trip could never cover."""
    used: defaultdict[Stretch, list[Interval]] = defaultdict(list)
    unique_ranges = []
    is_on_new_road = False
    for part in ranges:
        metres = sort_ends(part.from_metre, part.to_metre)
        unused = subtract_intervals([metres], used[part.stretch])
        if not is_junction_part(part.stretch):
            unused = [
                (low, high)
                for low, high in unused
                if (low, high) == metres or high - low > MAX_LINK_M
            ]
            is_on_new_road = bool(unused)
        if is_on_new_road:
            used[part.stretch] += unused
            step = 1 if part.to_metre > part.from_metre else -1
            unique_ranges += [
                ReferenceRange(part.stretch, *ends[::step]) for ends in unused[::step]
            ]
    return unique_ranges


def _trim_ends(ranges: list[ReferenceRange]) -> list[ReferenceRange]:
    """Drops what is too short to give a passage at either end, where no link can cover it."""
    indexes = [
        index
        for index, part in enumerate(ranges)
        if part.length_m >= MIN_VISIT_M + 2 * END_MARGIN_M
    ]
    return ranges[indexes[0] : indexes[-1] + 1] if indexes else []
