"""The low-zoom tiles that a phone stores with a county."""

import base64
import gzip
import json
from operator import itemgetter

from django.core.paginator import Paginator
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
ENTRIES_PER_PAGE = 80

Entry = dict[str, str | int]
get_entry_key = itemgetter("theme", "zoom", "x", "y")


def _list_overview_tiles(version: RoadDataVersion) -> list[Tile]:
    lines = MapLine.objects.filter(version=version).filter_by_zoom(MAX_OVERVIEW_ZOOM)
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


def _build_entry(source: MapSource, tile: Tile, theme: str) -> Entry:
    png = base64.b64encode(render_tile_png(source, tile, theme)).decode()
    return {"theme": theme, "zoom": tile.zoom, "x": tile.x, "y": tile.y, "png": png}


@transaction.atomic
def _store_entries(version: RoadDataVersion, entries: list[Entry]) -> None:
    paginator = Paginator(entries, ENTRIES_PER_PAGE)
    OverviewPage.objects.filter(version=version).delete()
    version.tile_size_bytes = 0
    for page in paginator:
        body = {"page": page.number, "pageCount": paginator.num_pages, "tiles": list(page)}
        gzipped_body = gzip.compress(json.dumps(body).encode(), mtime=0)
        OverviewPage.objects.create(version=version, number=page.number, gzipped_body=gzipped_body)
        version.tile_size_bytes += len(gzipped_body)
    version.save(update_fields=["tile_size_bytes"])


@transaction.atomic
def _replace_shared_entries(version_id: int, new_entries: list[Entry]) -> None:
    # The lock orders concurrent mirror runs that share a neighbour.
    for version in RoadDataVersion.objects.select_for_update(no_key=True).filter(pk=version_id):
        pages = OverviewPage.objects.filter(version=version).order_by("number")
        bodies = (json.loads(gzip.decompress(page.gzipped_body)) for page in pages)
        old_entries = [entry for body in bodies for entry in body["tiles"]]
        entries_by_key = {get_entry_key(entry): entry for entry in new_entries}
        entries = [entries_by_key.get(get_entry_key(entry), entry) for entry in old_entries]
        if entries != old_entries:
            _store_entries(version, entries)


def build_overview(version: RoadDataVersion) -> None:
    """Replaces the overview pages of `version` and sets its `tile_size_bytes`."""
    other_versions = RoadDataVersion.objects.filter_active().exclude(area=version.area)
    source = build_source([version, *other_versions])
    tiles = _list_overview_tiles(version)
    entries = [_build_entry(source, tile, theme) for tile in tiles for theme in THEMES]
    _store_entries(version, entries)
    # A phone keeps one copy of a tile, so a neighbour's copy must show these roads too.
    for other_version in other_versions:
        _replace_shared_entries(other_version.pk, entries)
