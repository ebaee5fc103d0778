"""Reduces the ranges that a track drove to passages."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import datetime
from typing import NamedTuple, Protocol

from roads.geometry import KMH_PER_MPS
from roads.references.labels import ReferenceRange, Stretch, format_stretch, round_metre
from roads.references.positions import Interval
from route_coverage.calculation.intervals import sort_ends, subtract_intervals, sum_lengths
from tracks.ranges import DrivenRange

# A shorter visit to a stretch is a crossing, or a few fixes matched to a parallel road.
MIN_VISIT_M = 30
MIN_TUNNEL_SPEED_MPS = 10 / KMH_PER_MPS
MAX_SPEED_MPS = 130 / KMH_PER_MPS
# A receiver needs some seconds to regain its position after a tunnel.
MAX_OPEN_AIR_M = 300
MIN_TUNNEL_SHARE = 0.5
# The longest tunnels span several sections.
MAX_SECTION_DIFFERENCE = 4
MIN_POINT_SPACING_M = 10


class RoadNetwork(Protocol):
    def get_metre_range(self, stretch: Stretch) -> Interval | None: ...

    def get_tunnel_intervals(self, stretch: Stretch) -> list[Interval]: ...


class DrivenPassage(NamedTuple):
    """Travel along one stretch. `to_metre` is the lower when it runs against the metres."""

    stretch_label: str
    from_metre: int
    to_metre: int
    started_at: datetime
    ended_at: datetime
    first_seq: int = 0
    last_seq: int = 0
    is_inferred: bool = False


def build_passages(ranges: Sequence[DrivenRange], network: RoadNetwork) -> list[DrivenPassage]:
    passages: list[DrivenPassage] = []
    previous = None
    for current in _drop_crossings(ranges):
        passage = _convert_range(current)
        if previous and (skipped := _list_skipped_ranges(previous, current, network)):
            links = _interpolate_passages(previous, current, skipped)
            if _is_tunnel_transit(previous, current, skipped, network):
                passages += [link for link in links if link.from_metre != link.to_metre]
            elif _is_section_change(previous, current, skipped):
                before, after = links
                passages[-1] = passages[-1]._replace(
                    to_metre=before.to_metre, ended_at=before.ended_at
                )
                passage = passage._replace(from_metre=after.from_metre, started_at=after.started_at)
        passages.append(passage)
        previous = current
    return passages


def is_junction_part(stretch: Stretch) -> bool:
    return stretch.part is not None and stretch.part.type == "KD"


def _convert_range(driven: DrivenRange) -> DrivenPassage:
    return DrivenPassage(
        format_stretch(driven.stretch),
        driven.from_metre,
        driven.to_metre,
        driven.started_at,
        driven.ended_at,
        driven.first_seq,
        driven.last_seq,
    )


def _drop_crossings(ranges: Sequence[DrivenRange]) -> Iterator[DrivenRange]:
    visits: list[list[DrivenRange]] = []
    for driven in ranges:
        if visits and driven.is_connected and driven.stretch == visits[-1][0].stretch:
            visits[-1].append(driven)
        else:
            visits.append([driven])
    for visit in visits:
        if is_junction_part(visit[0].stretch):
            yield from visit
        elif sum(driven.length_m for driven in visit) >= MIN_VISIT_M:
            yield from (driven for driven in visit if driven.length_m)


def _list_skipped_ranges(
    before: DrivenRange, after: DrivenRange, network: RoadNetwork
) -> list[ReferenceRange]:
    """Returns the road from `before` to `after` in driving order, if it is a single road."""
    first, last = before.stretch, after.stretch
    is_same_road = first.part is None and replace(first, section=last.section) == last
    if not is_same_road or abs(last.section - first.section) > MAX_SECTION_DIFFERENCE:
        return []
    if first == last:
        skipped = [ReferenceRange(first, before.to_metre, after.from_metre)]
    else:
        skipped = _list_sections(first, last, network)
        if skipped:
            skipped[0] = replace(skipped[0], from_metre=before.to_metre)
            skipped[-1] = replace(skipped[-1], to_metre=after.from_metre)
    max_length_m = MAX_SPEED_MPS * _get_elapsed_s(before, after)
    return skipped if 0 < _get_length_m(skipped) <= max_length_m else []


def _list_sections(first: Stretch, last: Stretch, network: RoadNetwork) -> list[ReferenceRange]:
    step = 1 if last.section > first.section else -1
    sections = []
    for section in range(first.section, last.section + step, step):
        stretch = replace(first, section=section)
        metres = network.get_metre_range(stretch)
        if metres is None:
            return []
        sections.append(ReferenceRange(stretch, *metres[::step]))
    return sections


def _is_tunnel_transit(
    before: DrivenRange, after: DrivenRange, skipped: list[ReferenceRange], network: RoadNetwork
) -> bool:
    length_m = _get_length_m(skipped)
    open_air = [
        interval
        for part in skipped
        for interval in subtract_intervals(
            [sort_ends(part.from_metre, part.to_metre)], network.get_tunnel_intervals(part.stretch)
        )
    ]
    # Points without a reference show that the vehicle went around the tunnel.
    recorded_m = (after.first_seq - before.last_seq - 1) * MIN_POINT_SPACING_M
    return (
        length_m >= MIN_TUNNEL_SPEED_MPS * _get_elapsed_s(before, after)
        and max(sum_lengths(open_air), recorded_m) <= length_m * (1 - MIN_TUNNEL_SHARE)
        and all(end - start <= MAX_OPEN_AIR_M for start, end in open_air)
    )


def _is_section_change(
    before: DrivenRange, after: DrivenRange, skipped: list[ReferenceRange]
) -> bool:
    return len(skipped) == 2 and after.is_connected and after.first_seq == before.last_seq + 1


def _interpolate_passages(
    before: DrivenRange, after: DrivenRange, skipped: list[ReferenceRange]
) -> list[DrivenPassage]:
    elapsed = after.started_at - before.ended_at
    passages = []
    started_at = before.ended_at
    for part in skipped:
        ended_at = started_at + elapsed * (part.length_m / _get_length_m(skipped))
        metres = round_metre(part.from_metre), round_metre(part.to_metre)
        seqs = before.last_seq, after.first_seq
        label = format_stretch(part.stretch)
        passages.append(
            DrivenPassage(label, *metres, started_at, ended_at, *seqs, is_inferred=True)
        )
        started_at = ended_at
    return passages


def _get_length_m(ranges: list[ReferenceRange]) -> float:
    return sum(part.length_m for part in ranges)


def _get_elapsed_s(before: DrivenRange, after: DrivenRange) -> float:
    return (after.started_at - before.ended_at).total_seconds()
