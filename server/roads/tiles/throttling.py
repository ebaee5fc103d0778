from time import time

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from roads.tiles.cache import get_tile_cache

WINDOW_S = 60
MAX_REQUESTS_PER_WINDOW = 3000


class TileThrottle(BaseThrottle):
    """Counts in the tile cache, which the processes of a host share and which needs no Redis."""

    def allow_request(self, request: Request, view: APIView) -> bool:
        tile_cache = get_tile_cache()
        key = f"requests/{self.get_ident(request)}/{time() // WINDOW_S}"
        tile_cache.add(key, 0, expire=2 * WINDOW_S)
        # `incr` returns None if the cache stays locked for its timeout.
        return (tile_cache.incr(key) or 0) <= MAX_REQUESTS_PER_WINDOW

    def wait(self) -> float:
        return WINDOW_S - time() % WINDOW_S
