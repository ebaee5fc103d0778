"""Inputs for the calculation, without a database."""

from dataclasses import dataclass, field
from uuid import UUID

from roads.references.labels import format_stretch
from roads.references.parsing import parse_query, parse_range
from route_coverage.calculation.passages import is_junction_part
from route_coverage.calculation.route import RouteRange
from route_coverage.calculation.spans import Span, TimedPassage, project_passages

HOUR_S = 3600
SPEED_MPS = 10


@dataclass
class FakeNetwork:
    range_labels: list
    tunnel_labels: list = field(default_factory=list)

    def get_metre_range(self, stretch):
        metres = [metre for ends in _list_intervals(self.range_labels, stretch) for metre in ends]
        return (min(metres), max(metres)) if metres else None

    def get_tunnel_intervals(self, stretch):
        return _list_intervals(self.tunnel_labels, stretch)


def _list_intervals(labels, stretch):
    ranges = map(parse_range, labels)
    return [(part.from_metre, part.to_metre) for part in ranges if part.stretch == stretch]


def split_label(label):
    """Returns the stretch and the two metres of a range, in the order written."""
    query = parse_query(label)
    return parse_range(label).stretch, int(query.metre), int(query.to_metre)


def build_route(*labels):
    route = []
    for stretch, *metres in map(split_label, labels):
        start_m = route[-1].interval[1] if route else 0
        is_junction = is_junction_part(stretch)
        route.append(RouteRange(format_stretch(stretch), *metres, start_m, is_junction=is_junction))
    return route


def build_span(entry_m, exit_m, entry_time, track_number=0):
    exit_time = entry_time + abs(exit_m - entry_m) / SPEED_MPS
    return Span(entry_m, exit_m, entry_time, exit_time, UUID(int=track_number))


def project_track(route, passages):
    timed_passages = [
        TimedPassage(
            passage.stretch_label,
            passage.from_metre,
            passage.to_metre,
            passage.started_at.timestamp(),
            passage.ended_at.timestamp(),
            passage.is_inferred,
        )
        for passage in passages
    ]
    return project_passages(route, {UUID(int=0): timed_passages})
