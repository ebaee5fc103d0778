"""A track point as a plain value, for the calculations that need no database."""

from datetime import datetime, timedelta
from typing import NamedTuple

from roads.geometry import Coordinate, get_distance_m

MAX_POINT_INTERVAL = timedelta(seconds=60)


class Point(NamedTuple):
    seq: int
    lat: float
    lon: float
    recorded_at: datetime
    # The label at capture, or "" off the road network.
    road_ref: str = ""
    speed_mps: float | None = None
    accuracy_m: float = 0

    @property
    def coordinate(self) -> Coordinate:
        return Coordinate(self.lat, self.lon)


def is_gap(previous: Point, point: Point) -> bool:
    return point.recorded_at - previous.recorded_at > MAX_POINT_INTERVAL


def get_step_m(previous: Point, point: Point) -> float:
    return get_distance_m(previous.coordinate, point.coordinate)
