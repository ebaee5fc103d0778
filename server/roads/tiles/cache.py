from functools import cache
from pathlib import Path

import diskcache
from django.conf import settings

from roads.tiles.mercator import Tile
from roads.tiles.rendering import render_tile_png
from roads.tiles.source import MapSource


@cache
def _open_cache(directory: Path, max_size_bytes: int) -> diskcache.FanoutCache:
    """Past `max_size_bytes` the oldest tiles are evicted, which are those of old data versions."""
    return diskcache.FanoutCache(directory, shards=1, timeout=1, size_limit=max_size_bytes)


def get_tile_cache() -> diskcache.FanoutCache:
    return _open_cache(settings.TILE_CACHE_DIRECTORY, settings.TILE_CACHE_MAX_BYTES)


def get_tile_png(source: MapSource, tile: Tile, theme: str) -> bytes:
    tile_cache = get_tile_cache()
    key = f"{source.content_hash}/{theme}/{tile.zoom}/{tile.x}/{tile.y}"
    png: bytes | None = tile_cache.get(key)
    if png is None:
        png = render_tile_png(source, tile, theme)
        tile_cache.set(key, png)
    return png
