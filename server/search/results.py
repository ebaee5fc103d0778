from dataclasses import dataclass
from uuid import UUID

from django.db import models
from django.db.models import F
from django.db.models.expressions import CombinedExpression

from roads.geometry import Coordinate, get_metre_scale
from roads.references.positions import OutOfRange

MAX_RESULT_COUNT = 20


class SearchResultKind(models.TextChoices):
    REFERENCE = "reference"
    ROAD = "road"
    ROAD_NAME = "roadName"
    OBJECT = "object"
    PROJECT = "project"


@dataclass(frozen=True, kw_only=True)
class SearchResult:
    kind: SearchResultKind
    label: str
    lat: float
    lon: float
    id: UUID | None = None
    detail: str = ""
    municipality: int | None = None
    municipality_name: str = ""
    distance_m: int | None = None
    out_of_range: OutOfRange | None = None


def build_squared_distance(
    origin: Coordinate, lat_field: str = "lat", lon_field: str = "lon"
) -> CombinedExpression:
    """Return the squared planar distance from `origin`, in square metres."""
    lon_scale, lat_scale = get_metre_scale(origin.lat).tolist()
    east_m = (F(lon_field) - origin.lon) * lon_scale
    north_m = (F(lat_field) - origin.lat) * lat_scale
    squared_distance: CombinedExpression = east_m * east_m + north_m * north_m
    return squared_distance
