"""Loads land polygons and municipality names from GeoJSON."""

import hashlib
import json
from collections.abc import Sequence
from pathlib import Path
from typing import Any

import shapely
from django.db import transaction
from shapely.errors import ShapelyError
from shapely.geometry import shape

from roads.models import Municipality, RoadDataVersion
from roads.tiles.mercator import project_points
from roads.tiles.models import Basemap, LandArea
from roads.tiles.overview import build_overview

MAX_FILE_SIZE_BYTES = 200_000_000
MERCATOR_EXTENT = shapely.box(-180, -85, 180, 85)


class BasemapError(Exception):
    pass


def _parse_municipality(properties: dict[str, Any]) -> Municipality | None:
    number, name = properties.get("kommunenummer"), properties.get("kommunenavn")
    if not (number and name):
        return None
    return Municipality(number=int(number), name=name.strip())


def _parse_feature(feature: dict[str, Any]) -> LandArea:
    geometry = shapely.force_2d(shape(feature["geometry"]))
    if geometry.geom_type not in ("Polygon", "MultiPolygon"):
        raise ValueError(f"a feature is a {geometry.geom_type}")
    if not MERCATOR_EXTENT.covers(geometry.envelope):
        raise ValueError("the coordinates are not longitude and latitude (EPSG:4326)")
    world_geometry = shapely.transform(geometry, project_points)
    return LandArea(
        municipality=_parse_municipality(feature.get("properties") or {}),
        geometry=shapely.make_valid(world_geometry, method="structure", keep_collapsed=False).wkb,
    )


def _read_land_areas(path: Path) -> list[LandArea]:
    try:
        if path.stat().st_size > MAX_FILE_SIZE_BYTES:
            raise BasemapError(f"{path} is larger than {MAX_FILE_SIZE_BYTES // 10**6} MB.")
        areas = [_parse_feature(feature) for feature in json.loads(path.read_bytes())["features"]]
    except OSError as error:
        raise BasemapError(f"{path} cannot be read: {error.strerror}.") from error
    except KeyError as error:
        raise BasemapError(f"{path} has no GeoJSON member {error}.") from error
    except (ValueError, TypeError, AttributeError, ShapelyError) as error:
        raise BasemapError(f"{path} is not a GeoJSON collection of polygons: {error}.") from error
    if not areas:
        raise BasemapError(f"{path} has no features.")
    return areas


@transaction.atomic
def _replace_land_areas(areas: list[LandArea], content_hash: str) -> None:
    municipalities = {area.municipality for area in areas if area.municipality}
    Municipality.objects.bulk_create(
        municipalities, update_conflicts=True, update_fields=["name"], unique_fields=["number"]
    )
    Basemap.objects.all().delete()
    basemap = Basemap.objects.create(content_hash=content_hash)
    for area in areas:
        area.basemap = basemap
    LandArea.objects.bulk_create(areas)


def load_basemap(paths: Sequence[Path]) -> int:
    """Replaces the basemap and the counties' overview tiles. Returns the feature count."""
    areas = [area for path in paths for area in _read_land_areas(path)]
    content_hash = hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()
    _replace_land_areas(areas, content_hash)
    for version in RoadDataVersion.objects.filter_active():
        build_overview(version)
    return len(areas)
