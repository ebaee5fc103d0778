import math
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, NamedTuple

from django.db.models import Max, Min, Q, QuerySet
from django.http import HttpRequest

from portal.parameters import ViewportForm, clean_parameters
from roads.tiles.mercator import TILE_SIZE_DP


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def build_filter(self) -> Q:
        """Matches the rows whose `lat` and `lon` are inside."""
        return Q(lat__range=(self.south, self.north), lon__range=(self.west, self.east))


@dataclass(frozen=True)
class Viewport:
    bounds: Bounds
    zoom: int

    @property
    def lon_degrees_per_px(self) -> float:
        return 360 / (TILE_SIZE_DP << self.zoom)

    @property
    def lat_degrees_per_px(self) -> float:
        # A whole latitude keeps the cluster grid still while the user pans.
        lat = round((self.bounds.south + self.bounds.north) / 2)
        return self.lon_degrees_per_px * math.cos(math.radians(lat))


def parse_viewport(request: HttpRequest) -> Viewport:
    """Reads `?bbox=west,south,east,north&zoom=`."""
    edges = dict(zip(Bounds._fields, request.GET.get("bbox", "").split(","), strict=False))
    values = clean_parameters(ViewportForm({**edges, "zoom": request.GET.get("zoom")}))
    zoom = values.pop("zoom")
    return Viewport(Bounds(**values), zoom)


def find_bounds(
    queryset: QuerySet[Any], fields: tuple[str, str, str, str] = ("lon", "lat", "lon", "lat")
) -> Bounds | None:
    """`fields` name the west, south, east and north edge of a row."""
    west, south, east, north = fields
    edges = queryset.aggregate(west=Min(west), south=Min(south), east=Max(east), north=Max(north))
    return None if edges["west"] is None else Bounds(**edges)


def find_box_bounds(queryset: QuerySet[Any]) -> Bounds | None:
    """`queryset` is of a BoundedModel."""
    return find_bounds(queryset, ("min_lon", "min_lat", "max_lon", "max_lat"))


def merge_bounds(boxes: Iterable[Bounds]) -> Bounds:
    wests, souths, easts, norths = zip(*boxes, strict=True)
    return Bounds(min(wests), min(souths), max(easts), max(norths))
