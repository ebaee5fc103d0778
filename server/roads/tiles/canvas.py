"""Anti-aliased shapes. Pillow has none, so they are drawn enlarged and then reduced."""

import math
from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageDraw
from shapely import LineString, Polygon

from roads.tiles.mercator import PIXELS_PER_DP, TILE_SIZE_DP, Points
from roads.tiles.style import get_colors

SUPERSAMPLING = 3
SCALE = PIXELS_PER_DP * SUPERSAMPLING
# More than half of the widest line, so that a clipped end stays outside the tile.
MARGIN_DP = 24
CLIP_BOUNDS = (-MARGIN_DP, -MARGIN_DP, TILE_SIZE_DP + MARGIN_DP, TILE_SIZE_DP + MARGIN_DP)
MIN_ROUNDED_WIDTH_DP = 1.3
DASH_FRACTION = 0.6


def _scale_points(points: Points) -> list[list[int]]:
    scaled: list[list[int]] = np.rint(points * SCALE).astype(int).tolist()
    return scaled


def _list_canvas_points(lines: NDArray[np.object_]) -> list[list[list[int]]]:
    """Returns the canvas points of each of `lines`, converted in bulk."""
    points = _scale_points(shapely.get_coordinates(lines))
    ends = np.cumsum(shapely.get_num_coordinates(lines)).tolist()
    return [points[start:end] for start, end in zip([0, *ends], ends, strict=False)]


def _build_dashes(lines: Sequence[LineString], period_dp: float) -> Points:
    """Returns one row for each visible dash: the x and y of its start, and of its end."""
    pieces, indexes = shapely.get_parts(
        shapely.clip_by_rect(lines, *CLIP_BOUNDS), return_index=True
    )
    # The phase counts from the unclipped start, so that adjacent tiles agree.
    offsets = shapely.line_locate_point(np.array(lines)[indexes], shapely.get_point(pieces, 0))
    phases = offsets % period_dp
    counts = np.ceil((shapely.length(pieces) + phases) / period_dp).astype(int)
    dash_indexes = np.arange(counts.sum()) - np.repeat(counts.cumsum() - counts, counts)
    starts = dash_indexes * period_dp - np.repeat(phases, counts)
    distances = starts[:, None] + np.array([0, DASH_FRACTION]) * period_dp
    ends = shapely.line_interpolate_point(np.repeat(pieces, counts)[:, None], distances.clip(0))
    return shapely.get_coordinates(ends).reshape(-1, 4)


class Canvas:
    """One tile. Coordinates are in dp and colours are design token names."""

    def __init__(self, theme: str, background_color: str) -> None:
        self.theme = theme
        colors = get_colors(theme)
        self._indexes = {name: index for index, name in enumerate(colors)}
        size = TILE_SIZE_DP * SCALE
        self._image = Image.new("P", (size, size), self._indexes[background_color])
        self._image.putpalette([channel for color in colors.values() for channel in color])
        self._draw = ImageDraw.Draw(self._image)

    def fill_polygons(self, polygons: Sequence[Polygon], color: str, hole_color: str) -> None:
        # A polygon inside a hole is narrower than the polygon around it, and is drawn later.
        bounds = shapely.bounds(polygons)
        order = np.argsort(bounds[:, 0] - bounds[:, 2], kind="stable")
        rings, indexes = shapely.get_rings(np.array(polygons, object)[order], return_index=True)
        hole_flags = np.diff(indexes, prepend=-1) == 0
        for points, is_hole in zip(_list_canvas_points(rings), hole_flags, strict=True):
            self._draw.polygon(points, self._indexes[hole_color if is_hole else color])

    def draw_lines(self, lines: Sequence[LineString], color: str, width_dp: float) -> None:
        fill = self._indexes[color]
        radius = round(width_dp * SCALE) // 2
        pieces = _list_canvas_points(shapely.get_parts(shapely.clip_by_rect(lines, *CLIP_BOUNDS)))
        for points in pieces:
            self._draw.line(points, fill, 2 * radius + 1)
        if width_dp >= MIN_ROUNDED_WIDTH_DP:
            for point in {(x, y) for points in pieces for x, y in points}:
                self._draw.circle(point, radius, fill)

    def draw_dashes(self, lines: Sequence[LineString], color: str, width_dp: float) -> None:
        for dash in _scale_points(_build_dashes(lines, period_dp=3 + 3 * width_dp)):
            self._draw.line(dash, self._indexes[color], math.ceil(width_dp * SCALE))

    def get_image(self) -> Image.Image:
        return self._image.convert("RGB").reduce(SUPERSAMPLING)
