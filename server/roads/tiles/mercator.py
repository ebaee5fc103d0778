"""Web Mercator. World coordinates run from 0 at the north-west corner to 1."""

import math
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Points = NDArray[np.float64]
Bounds = tuple[float, float, float, float]

TILE_SIZE_DP = 256
PIXELS_PER_DP = 2
TILE_SIZE_PX = TILE_SIZE_DP * PIXELS_PER_DP
EQUATOR_LENGTH_M = 40_075_016.686


def project_points(lon_lat: Points) -> Points:
    mercator_y = np.arcsinh(np.tan(np.radians(lon_lat[:, 1])))
    return np.column_stack([lon_lat[:, 0] / 360 + 0.5, 0.5 - mercator_y / math.tau])


def project_bounds(lon_lat_bounds: Bounds) -> Bounds:
    (west, south), (east, north) = project_points(np.reshape(lon_lat_bounds, (2, 2))).tolist()
    return west, north, east, south


def _get_latitude(world_y: float) -> float:
    return math.degrees(math.atan(math.sinh((0.5 - world_y) * math.tau)))


def unproject_bounds(world_bounds: Bounds) -> Bounds:
    west, north, east, south = world_bounds
    return (west - 0.5) * 360, _get_latitude(south), (east - 0.5) * 360, _get_latitude(north)


def _get_world_size_m(world_y: float) -> float:
    return EQUATOR_LENGTH_M * math.cos(math.radians(_get_latitude(world_y)))


@dataclass(frozen=True, order=True)
class Tile:
    zoom: int
    x: int
    y: int

    @property
    def world_size_dp(self) -> int:
        return TILE_SIZE_DP << self.zoom

    @property
    def origin_dp(self) -> Points:
        return np.array([self.x, self.y], dtype=np.float64) * TILE_SIZE_DP

    @property
    def dp_per_metre(self) -> float:
        return self.world_size_dp / _get_world_size_m((self.y + 0.5) / (1 << self.zoom))

    def get_world_bounds(self, margin_dp: float = 0, size_dp: float = TILE_SIZE_DP) -> Bounds:
        west, north = ((self.origin_dp - margin_dp) / self.world_size_dp).tolist()
        east, south = ((self.origin_dp + size_dp + margin_dp) / self.world_size_dp).tolist()
        return west, north, east, south

    def convert_to_dp(self, world_points: Points) -> Points:
        """Returns the points relative to the north-west corner of the tile."""
        return world_points * self.world_size_dp - self.origin_dp


def iterate_tiles(world_bounds: Bounds, zoom: int) -> Iterator[Tile]:
    tile_count = 1 << zoom
    west, north, east, south = (
        min(max(int(value * tile_count), 0), tile_count - 1) for value in world_bounds
    )
    for x in range(west, east + 1):
        for y in range(north, south + 1):
            yield Tile(zoom, x, y)
