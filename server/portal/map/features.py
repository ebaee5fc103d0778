"""What a portal map draws. frontend/map/features.ts declares the same types."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.http import JsonResponse
from django_stubs_ext import StrOrPromise

from common.camel_case import to_camel_case
from portal.map.viewport import Bounds


@dataclass(frozen=True, kw_only=True)
class Feature:
    # Features with the same id, such as the parts of a track, are selected together.
    id: str = ""
    label: StrOrPromise = ""
    # The second line of the tooltip.
    detail: str = ""
    tone: str = "brand"
    # The page that a click opens.
    href: str = ""
    # A background marker is small, lies under the others and joins none of their clusters.
    is_background: bool = False


@dataclass(frozen=True, kw_only=True)
class Marker(Feature):
    lat: float
    lon: float
    icon: str = "mdiMapMarker"
    # Always visible beside the marker, followed by the age of `observed_at`.
    caption: StrOrPromise = ""
    observed_at: datetime | None = None


@dataclass(frozen=True, kw_only=True)
class Cluster(Feature):
    lat: float
    lon: float
    count: int
    bounds: Bounds


@dataclass(frozen=True, kw_only=True)
class Line(Feature):
    # An encoded polyline.
    path: str
    is_dashed: bool = False


@dataclass(frozen=True, kw_only=True)
class Circle(Feature):
    lat: float
    lon: float
    radius_m: float


def serialise_features(features: Iterable[Feature]) -> list[dict[str, Any]]:
    return [
        {"type": type(feature).__name__.lower()}
        | {to_camel_case(name): value for name, value in vars(feature).items()}
        for feature in features
    ]


def build_features_response(features: Iterable[Feature], notice: str = "") -> JsonResponse:
    """The map shows `notice`, which says what the response leaves out."""
    return JsonResponse({"features": serialise_features(features), "notice": notice})
