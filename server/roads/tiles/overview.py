"""The low-zoom tiles that a phone stores with a county."""

import base64
import gzip
import json
import math

from django.db import transaction

from roads.models import RoadDataVersion
from roads.tiles.mercator import Tile, iterate_tiles, project_bounds
from roads.tiles.models import BOUNDS_FIELDS, MapLine, OverviewPage
from roads.tiles.rendering import render_tile_png
from roads.tiles.source import MapSource, build_source
from roads.tiles.style import MAX_OVERVIEW_ZOOM, THEMES

MIN_OVERVIEW_ZOOM = 4
# The neighbours are included up to this zoom. The phone enlarges them where there is no road.
MAX_NEIGHBOUR_ZOOM = 7
TILES_PER_PAGE = 40


def list_overview_tiles(version: RoadDataVersion) -> list[Tile]:
    lines = MapLine.objects.filter(version=version).visible_at(MAX_OVERVIEW_ZOOM)
    road_tiles = {
        tile
        for bounds in lines.values_list(*BOUNDS_FIELDS)
        for tile in iterate_tiles(project_bounds(bounds), MAX_OVERVIEW_ZOOM)
    }
    tiles = {
        Tile(tile.zoom - shift, tile.x >> shift, tile.y >> shift)
        for tile in road_tiles
        for shift in range(MAX_OVERVIEW_ZOOM - MIN_OVERVIEW_ZOOM + 1)
    }
    neighbours = {
        neighbour
        for tile in tiles
        if tile.zoom <= MAX_NEIGHBOUR_ZOOM
        for neighbour in iterate_tiles(tile.get_world_bounds(margin_dp=1), tile.zoom)
    }
    return sorted(tiles | neighbours)


def build_entry(source: MapSource, tile: Tile, theme: str) -> dict[str, str | int]:
    png = base64.b64encode(render_tile_png(source, tile, theme)).decode()
    return {"theme": theme, "zoom": tile.zoom, "x": tile.x, "y": tile.y, "png": png}


def build_overview_pages(version: RoadDataVersion) -> int:
    """Replace the overview pages of `version` and return their size in bytes."""
    source = build_source([version, *RoadDataVersion.objects.active().exclude(area=version.area)])
    tiles = list_overview_tiles(version)
    page_count = max(math.ceil(len(tiles) / TILES_PER_PAGE), 1)
    pages = []
    for number in range(1, page_count + 1):
        page_tiles = tiles[(number - 1) * TILES_PER_PAGE : number * TILES_PER_PAGE]
        entries = [build_entry(source, tile, theme) for tile in page_tiles for theme in THEMES]
        body = json.dumps({"page": number, "pageCount": page_count, "tiles": entries})
        gzipped_body = gzip.compress(body.encode(), mtime=0)
        pages.append(OverviewPage(version=version, number=number, gzipped_body=gzipped_body))
    with transaction.atomic():
        OverviewPage.objects.filter(version=version).delete()
        OverviewPage.objects.bulk_create(pages)
    return sum(len(page.gzipped_body) for page in pages)
