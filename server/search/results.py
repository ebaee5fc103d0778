from dataclasses import dataclass
from uuid import UUID

from django.db import models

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
