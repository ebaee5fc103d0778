"""The data that tiles are drawn from."""

import hashlib
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from typing import NamedTuple

import numpy as np
import shapely
from django.db.models import QuerySet
from shapely import LineString, Polygon

from roads.models import RoadDataVersion
from roads.tiles.coast import extract_polygons
from roads.tiles.mercator import TILE_SIZE_DP, Points, Tile, unproject_bounds
from roads.tiles.models import Basemap, LandArea, MapLine, MunicipalityCenter
from roads.tiles.style import MAX_OVERVIEW_ZOOM, SIMPLIFY_TOLERANCE_DP, STYLE_VERSION


@dataclass(frozen=True)
class MapSource:
    version_ids: tuple[int, ...]
    has_basemap: bool
    # Changes with the roads, the basemap and the style.
    content_hash: str


class Road(NamedTuple):
    line: LineString
    road_class: str
    level: int
    name: str
    shield: str


@dataclass(frozen=True)
class BasemapIndex:
    land: shapely.STRtree
    # The municipality with the densest street network is first.
    names: list[str]
    name_points: Points

    def find_land(self, tile: Tile, margin_dp: float) -> list[Polygon]:
        bounds = tile.get_world_bounds(margin_dp)
        polygons = self.land.geometries[np.sort(self.land.query(shapely.box(*bounds)))]
        clipped = shapely.clip_by_rect(polygons, *bounds)
        return extract_polygons(shapely.transform(clipped, tile.convert_to_dp).tolist())


def build_source(versions: Iterable[RoadDataVersion]) -> MapSource:
    hashes = {version.pk: version.content_hash for version in versions}
    basemap_hash = Basemap.objects.values_list("content_hash", flat=True).first()
    content = repr((STYLE_VERSION, basemap_hash, sorted(hashes.values())))
    return MapSource(
        version_ids=tuple(sorted(hashes)),
        has_basemap=basemap_hash is not None,
        content_hash=hashlib.sha256(content.encode()).hexdigest()[:16],
    )


def build_published_source() -> MapSource:
    return build_source(RoadDataVersion.objects.filter_active().only("content_hash"))


@lru_cache(maxsize=2)
def load_basemap_index(source: MapSource) -> BasemapIndex:
    areas = list(LandArea.objects.select_related("municipality").order_by("pk"))
    geometries = [shapely.from_wkb(bytes(area.geometry)) for area in areas]
    version_centers = MunicipalityCenter.objects.filter(version__in=source.version_ids)
    centers = {center.municipality: center for center in version_centers.order_by("segment_count")}

    labels: list[tuple[int, str, tuple[float, float]]] = []
    for area, geometry in zip(areas, geometries, strict=True):
        if area.municipality is None:
            continue
        if center := centers.get(area.municipality.number):
            labels.append(
                (center.segment_count, area.municipality.primary_name, (center.x, center.y))
            )
        else:
            point = geometry.representative_point()
            labels.append((0, area.municipality.primary_name, (point.x, point.y)))
    labels.sort(reverse=True)
    return BasemapIndex(
        land=shapely.STRtree(extract_polygons(geometries)),
        names=[name for _, name, _ in labels],
        name_points=np.reshape([point for _, _, point in labels], (-1, 2)),
    )


def filter_lines(
    source: MapSource, tile: Tile, margin_dp: float, size_dp: int
) -> QuerySet[MapLine]:
    bounds = unproject_bounds(tile.get_world_bounds(margin_dp, size_dp))
    lines = MapLine.objects.filter(version__in=source.version_ids).filter_by_zoom(tile.zoom)
    return lines.filter_intersecting(*bounds)


def load_roads(lines: QuerySet[MapLine], tile: Tile) -> list[Road]:
    """Returns `lines` in dp from the corner of `tile`."""
    column = "overview_geometry" if tile.zoom <= MAX_OVERVIEW_ZOOM else "geometry"
    rows = list(lines.order_by("pk").values_list(column, "road_class", "level", "name", "shield"))
    world_lines = shapely.from_wkb([row[0] for row in rows])
    # Whole lines are simplified before they are clipped, so that adjacent tiles agree.
    simplified_lines = shapely.simplify(
        shapely.transform(world_lines, tile.convert_to_dp),
        SIMPLIFY_TOLERANCE_DP,
        preserve_topology=False,
    )
    return [Road(line, *row[1:]) for line, row in zip(simplified_lines, rows, strict=True)]


def find_roads(source: MapSource, tile: Tile, margin_dp: float) -> list[Road]:
    return load_roads(filter_lines(source, tile, margin_dp, TILE_SIZE_DP), tile)
