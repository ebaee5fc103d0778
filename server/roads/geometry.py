"""Geometry of road lines, which are short enough to treat as planar."""

import math
from typing import NamedTuple

import numpy as np
import polyline
import shapely
from numpy.typing import NDArray
from pyproj import Geod

KMH_PER_MPS = 3.6
METRES_PER_DEGREE = 111_195.0
POLYLINE_PRECISION = 6
# The mean earth radius, so that distances equal the haversine distances in the app.
_SPHERE = Geod(a=6_371_008.8, f=0)

# One row per vertex: longitude, latitude.
Vertices = NDArray[np.float64]


class Coordinate(NamedTuple):
    lat: float
    lon: float


def get_distance_m(first: Coordinate, second: Coordinate) -> float:
    return float(_SPHERE.inv(first.lon, first.lat, second.lon, second.lat)[2])


def get_metre_scale(lat: float) -> NDArray[np.float64]:
    """Returns the metres per degree of longitude and of latitude at `lat`."""
    return np.array([METRES_PER_DEGREE * math.cos(math.radians(lat)), METRES_PER_DEGREE])


def get_bounds_around(center: Coordinate, radius_m: float) -> tuple[float, float, float, float]:
    """Returns the west, south, east and north edges of the box that contains the circle."""
    lon_radius, lat_radius = (radius_m / get_metre_scale(center.lat)).tolist()
    lat, lon = center
    return lon - lon_radius, lat - lat_radius, lon + lon_radius, lat + lat_radius


def decode_vertices(wkb: bytes | memoryview) -> Vertices:
    vertices: Vertices = shapely.get_coordinates(shapely.from_wkb(bytes(wkb)))
    return vertices


def list_coordinates(vertices: Vertices) -> list[Coordinate]:
    return [Coordinate(lat, lon) for lon, lat in vertices.tolist()]


def encode_polyline(vertices: Vertices) -> str:
    encoded: str = polyline.encode(vertices.tolist(), POLYLINE_PRECISION, geojson=True)
    return encoded


def decode_polyline(path: str) -> Vertices:
    return np.array(polyline.decode(path, POLYLINE_PRECISION, geojson=True))


def simplify_vertices(vertices: Vertices, tolerance_m: float) -> Vertices:
    scale = get_metre_scale(vertices[0, 1])
    line = shapely.LineString(vertices * scale)
    simplified: Vertices = shapely.get_coordinates(
        shapely.simplify(line, tolerance_m, preserve_topology=False)
    )
    return simplified / scale


class MeasuredLine:
    """A line whose positions are addressed by a fraction of its length, from 0 to 1."""

    def __init__(self, vertices: Vertices) -> None:
        self.vertices = vertices
        self._scale = get_metre_scale(vertices[0, 1])
        edges = (vertices[1:] - vertices[:-1]) * self._scale
        self._offsets_m = np.concatenate([[0.0], np.hypot(edges[:, 0], edges[:, 1]).cumsum()])
        self.length_m = float(self._offsets_m[-1])

    def interpolate_coordinate(self, fraction: float) -> Coordinate:
        offset_m = fraction * self.length_m
        return Coordinate(
            lat=float(np.interp(offset_m, self._offsets_m, self.vertices[:, 1])),
            lon=float(np.interp(offset_m, self._offsets_m, self.vertices[:, 0])),
        )

    def project_coordinate(self, coordinate: Coordinate) -> float:
        """Returns the fraction that is nearest to `coordinate`."""
        line = shapely.LineString(self.vertices * self._scale)
        point = shapely.Point(self._scale * (coordinate.lon, coordinate.lat))
        return min(line.project(point) / self.length_m, 1.0) if self.length_m else 0.0

    def slice_vertices(self, start_fraction: float, end_fraction: float) -> Vertices:
        """Returns the part between two fractions, reversed when `end_fraction` is the lower."""
        if end_fraction < start_fraction:
            return self.slice_vertices(end_fraction, start_fraction)[::-1]
        start = self.interpolate_coordinate(start_fraction)
        end = self.interpolate_coordinate(end_fraction)
        is_inside = (self._offsets_m > start_fraction * self.length_m) & (
            self._offsets_m < end_fraction * self.length_m
        )
        return np.vstack([(start.lon, start.lat), self.vertices[is_inside], (end.lon, end.lat)])
