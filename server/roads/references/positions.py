"""Turns references into positions, given the segments of a section."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np

from roads.geometry import Coordinate, list_coordinates
from roads.models import Segment
from roads.references.labels import Part, Stretch, format_label, round_metre
from roads.references.parsing import ReferenceQuery

# Labels are rounded, so a valid label can lie this far outside the stored metres.
ROUNDING_TOLERANCE_M = 0.5
# Anchors move a little between data versions; a part that is further away is another junction.
MAX_ANCHOR_OFFSET_M = 50

Interval = tuple[float, float]


@dataclass(frozen=True)
class OutOfRange:
    requested_metre: int
    from_metre: int
    to_metre: int


@dataclass(frozen=True)
class Location:
    """A point on the network. With `out_of_range`, it is the nearest metre that exists."""

    stretch: Stretch
    metre: float
    lat: float
    lon: float
    road_name: str
    municipality: int
    out_of_range: OutOfRange | None

    @property
    def label(self) -> str:
        return format_label(self.stretch, self.metre)


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for start, end in sorted(intervals):
        if merged and start - merged[-1][1] <= ROUNDING_TOLERANCE_M:
            merged[-1] = (merged[-1][0], max(merged[-1][1], end))
        else:
            merged.append((start, end))
    return merged


class StretchGeometry:
    """The segments of one stretch, ordered by metre."""

    def __init__(self, stretch: Stretch, segments: list[Segment]) -> None:
        self.stretch = stretch
        self.segments = sorted(segments, key=lambda row: (row.from_metre, row.source_id))
        self._from_metres = np.array([segment.from_metre for segment in self.segments])
        self._to_metres = np.array([segment.to_metre for segment in self.segments])
        self.from_metre = float(self._from_metres.min())
        self.to_metre = float(self._to_metres.max())

    def locate_metre(self, requested_metre: float) -> Location:
        offsets = np.maximum(self._from_metres - requested_metre, requested_metre - self._to_metres)
        segment = self.segments[np.maximum(offsets, 0).argmin()]
        metre = min(max(requested_metre, segment.from_metre), segment.to_metre)
        lat, lon = segment.line.interpolate_coordinate(segment.get_fraction(metre))
        return Location(
            stretch=self.stretch,
            metre=metre,
            lat=lat,
            lon=lon,
            road_name=segment.road_name,
            municipality=segment.municipality,
            out_of_range=self._check_range(requested_metre, metre),
        )

    def build_lines(self, from_metre: float, to_metre: float) -> list[list[Coordinate]]:
        """Returns one line per unbroken run of metres between `from_metre` and `to_metre`."""
        lines: list[list[Coordinate]] = []
        reached_metre = from_metre
        for segment in self.segments:
            start, end = max(segment.from_metre, reached_metre), min(segment.to_metre, to_metre)
            if start >= end:
                continue
            coordinates = list_coordinates(
                segment.line.slice_vertices(segment.get_fraction(start), segment.get_fraction(end))
            )
            if lines and start - reached_metre <= ROUNDING_TOLERANCE_M:
                lines[-1].extend(coordinates[1:])
            else:
                lines.append(coordinates)
            reached_metre = end
        return lines

    def _check_range(self, requested_metre: float, nearest_metre: float) -> OutOfRange | None:
        if abs(requested_metre - nearest_metre) <= ROUNDING_TOLERANCE_M:
            return None
        is_past_end = requested_metre > nearest_metre
        return OutOfRange(
            requested_metre=round_metre(requested_metre),
            from_metre=round_metre(self.from_metre if is_past_end else nearest_metre),
            to_metre=round_metre(nearest_metre if is_past_end else self.to_metre),
        )


def group_by_stretch(segments: Iterable[Segment]) -> dict[Stretch, StretchGeometry]:
    groups: defaultdict[Stretch, list[Segment]] = defaultdict(list)
    for segment in segments:
        groups[segment.stretch].append(segment)
    return {stretch: StretchGeometry(stretch, group) for stretch, group in groups.items()}


def select_stretch(
    stretches: Iterable[Stretch], subsection: int | None, part: Part | None
) -> Stretch | None:
    """Chooses among one section's stretches: the nearest anchor, then the lowest subsection."""
    candidates = [
        stretch
        for stretch in stretches
        if subsection in (None, stretch.subsection)
        and _get_anchor_offset(stretch.part, part) <= MAX_ANCHOR_OFFSET_M
    ]
    return min(
        candidates,
        key=lambda stretch: (_get_anchor_offset(stretch.part, part), stretch.subsection),
        default=None,
    )


def resolve_query(query: ReferenceQuery, section_segments: Iterable[Segment]) -> Location | None:
    """Returns the position of `query` within one section of one road."""
    geometries = group_by_stretch(section_segments)
    stretch = select_stretch(geometries, query.subsection, query.part)
    if stretch is None:
        return None
    geometry = geometries[stretch]
    return geometry.locate_metre(geometry.from_metre if query.metre is None else query.metre)


def _get_anchor_offset(stored: Part | None, requested: Part | None) -> float:
    if stored and requested and (stored.type, stored.number) == (requested.type, requested.number):
        return abs(stored.anchor_metre - requested.anchor_metre)
    return 0 if stored == requested else float("inf")
