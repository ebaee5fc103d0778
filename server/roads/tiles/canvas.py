"""Anti-aliased shapes. Pillow has none, so they are drawn enlarged and then reduced."""

import math
from collections.abc import Sequence

import numpy as np
import shapely
from PIL import Image, ImageDraw
from shapely import LineString, Point, Polygon

from roads.tiles.mercator import PIXELS_PER_DP, TILE_SIZE_DP, Points
from roads.tiles.paths import MeasuredPath
from roads.tiles.style import get_colors

SUPERSAMPLING = 3
SCALE = PIXELS_PER_DP * SUPERSAMPLING
# More than half of the widest line, so that a clipped end stays outside the tile.
MARGIN_DP = 24
CLIP_BOUNDS = (-MARGIN_DP, -MARGIN_DP, TILE_SIZE_DP + MARGIN_DP, TILE_SIZE_DP + MARGIN_DP)
MIN_ROUNDED_WIDTH_DP = 1.3
DASH_FRACTION = 0.6


def scale_points(points: Points) -> list[list[int]]:
    scaled: list[list[int]] = np.rint(points * SCALE).astype(int).tolist()
    return scaled


def clip_lines(lines: Sequence[LineString]) -> list[list[list[int]]]:
    """Return the canvas points of each visible piece of `lines`."""
    pieces = shapely.get_parts(shapely.clip_by_rect(lines, *CLIP_BOUNDS))
    points = scale_points(shapely.get_coordinates(pieces))
    ends = np.cumsum(shapely.get_num_coordinates(pieces)).tolist()
    return [points[start:end] for start, end in zip([0, *ends], ends, strict=False)]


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
        for polygon in sorted(polygons, key=lambda item: item.bounds[0] - item.bounds[2]):
            for index, ring in enumerate(shapely.get_rings(polygon)):
                fill = self._indexes[hole_color if index else color]
                self._draw.polygon(scale_points(shapely.get_coordinates(ring)), fill)

    def draw_lines(self, lines: Sequence[LineString], color: str, width_dp: float) -> None:
        fill = self._indexes[color]
        radius = round(width_dp * SCALE) // 2
        for points in clip_lines(lines):
            self._draw.line(points, fill, 2 * radius + 1)
            if width_dp >= MIN_ROUNDED_WIDTH_DP:
                for point in points:
                    self._draw.circle(point, radius, fill)

    def draw_dashes(self, lines: Sequence[LineString], color: str, width_dp: float) -> None:
        period_dp = 3 + 3 * width_dp
        for line in lines:
            for piece in shapely.get_parts(shapely.clip_by_rect(line, *CLIP_BOUNDS)):
                points = shapely.get_coordinates(piece)
                path = MeasuredPath(points)
                # The phase counts from the unclipped start, so that adjacent tiles agree.
                phase = line.project(Point(points[0])) % period_dp
                starts = np.arange(-phase, path.length, period_dp)
                distances = starts[:, None] + np.array([0, DASH_FRACTION]) * period_dp
                for dash in scale_points(path.interpolate_points(distances).reshape(-1, 4)):
                    self._draw.line(dash, self._indexes[color], math.ceil(width_dp * SCALE))

    def get_image(self) -> Image.Image:
        return self._image.convert("RGB").reduce(SUPERSAMPLING)
