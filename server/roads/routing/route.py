from dataclasses import dataclass

import numpy as np

from roads.geometry import (
    Coordinate,
    Vertices,
    decode_vertices,
    encode_polyline,
    list_coordinates,
    simplify_vertices,
)
from roads.models import Segment, TravelDirection
from roads.routing.graph import estimate_duration_s

DISPLAY_TOLERANCE_M = 2.0


@dataclass(frozen=True)
class Leg:
    """The part of a segment between two fractions of its length, in the order driven."""

    segment: Segment
    start_fraction: float
    end_fraction: float

    @property
    def is_permitted(self) -> bool:
        direction = self.segment.travel_direction
        return (
            direction == TravelDirection.BOTH
            or direction * (self.end_fraction - self.start_fraction) >= 0
        )

    @property
    def distance_m(self) -> float:
        return self.segment.length_m * abs(self.end_fraction - self.start_fraction)

    @property
    def duration_s(self) -> float:
        return estimate_duration_s(
            self.distance_m, self.segment.road_category, is_ferry=self.segment.is_ferry
        )

    def build_vertices(self) -> Vertices:
        span = self.end_fraction - self.start_fraction
        # All legs but the first and the last are whole segments, which need no measuring.
        if abs(span) == 1:
            return decode_vertices(self.segment.geometry)[:: int(span)]
        return self.segment.line.slice_vertices(self.start_fraction, self.end_fraction)


@dataclass(frozen=True)
class Route:
    legs: list[Leg]

    @property
    def distance_m(self) -> int:
        return round(sum(leg.distance_m for leg in self.legs))

    @property
    def duration_s(self) -> int:
        return round(sum(leg.duration_s for leg in self.legs))

    @property
    def has_ferry(self) -> bool:
        return any(leg.segment.is_ferry and leg.distance_m > 0 for leg in self.legs)

    @property
    def points(self) -> list[Coordinate]:
        return list_coordinates(self._build_vertices())

    @property
    def geometry(self) -> str:
        return encode_polyline(self._build_vertices())

    def _build_vertices(self) -> Vertices:
        vertices = np.concatenate([leg.build_vertices() for leg in self.legs])
        return simplify_vertices(vertices, DISPLAY_TOLERANCE_M)
