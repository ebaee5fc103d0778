import math
from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from roads.tiles.cache import get_tile_png
from roads.tiles.mercator import (
    TILE_SIZE_PX,
    Bounds,
    Points,
    iterate_tiles,
    project_bounds,
    project_points,
)
from roads.tiles.source import build_published_source

MARGIN_FRACTION = 0.06
# The zoom for bounds that are a single point.
MAX_ZOOM = 16


@dataclass(frozen=True)
class StaticMap:
    image: Image.Image
    world_bounds: Bounds

    @property
    def world_size_px(self) -> float:
        west, _, east, _ = self.world_bounds
        return self.image.width / (east - west)

    def convert_to_pixels(self, lon_lat: Points) -> Points:
        return (project_points(lon_lat) - self.world_bounds[:2]) * self.world_size_px


def _join_tiles(world_bounds: Bounds, zoom: int, size: tuple[int, int], theme: str) -> Image.Image:
    source = build_published_source()
    tiles = list(iterate_tiles(world_bounds, zoom))
    world_size_px = TILE_SIZE_PX << zoom
    west, north, east, south = (edge * world_size_px for edge in world_bounds)
    left, top = math.floor(west), math.floor(north)
    mosaic = Image.new("RGB", (math.ceil(east) - left, math.ceil(south) - top))
    for tile in tiles:
        image = Image.open(BytesIO(get_tile_png(source, tile, theme)))
        mosaic.paste(image, (tile.x * TILE_SIZE_PX - left, tile.y * TILE_SIZE_PX - top))
    box = (west - left, north - top, east - left, south - top)
    return mosaic.resize(size, Image.Resampling.LANCZOS, box)


def render_static_map(
    *, bounds: Bounds, width_px: int, height_px: int, theme: str = "light"
) -> StaticMap:
    """Returns a map that contains `bounds` (min_lon, min_lat, max_lon, max_lat) with a margin."""
    west, north, east, south = project_bounds(bounds)
    pixel_size = max(
        max((east - west) / width_px, (south - north) / height_px) / (1 - 2 * MARGIN_FRACTION),
        1 / (TILE_SIZE_PX << MAX_ZOOM),
    )
    x, y = (west + east) / 2, (north + south) / 2
    half_width, half_height = pixel_size * width_px / 2, pixel_size * height_px / 2
    world_bounds = (x - half_width, y - half_height, x + half_width, y + half_height)
    zoom = max(round(-math.log2(pixel_size * TILE_SIZE_PX)), 0)
    return StaticMap(_join_tiles(world_bounds, zoom, (width_px, height_px), theme), world_bounds)
