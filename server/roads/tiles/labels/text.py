"""Glyph metrics, and glyphs drawn at any angle and sub-pixel position."""

import math
from dataclasses import dataclass
from functools import cache, lru_cache

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from common.fonts import find_font_name, list_font_names, open_font
from roads.tiles.mercator import PIXELS_PER_DP, Points
from roads.tiles.style import Color

GLYPH_SUPERSAMPLING = 2
GLYPH_SCALE = PIXELS_PER_DP * GLYPH_SUPERSAMPLING


@dataclass(frozen=True)
class Font:
    weight: str
    size_dp: float
    letter_spacing_dp: float = 0


@dataclass(frozen=True)
class Glyph:
    character: str
    x_dp: float
    y_dp: float
    angle_rad: float


@cache
def _load_face(name: str, size_dp: float) -> ImageFont.FreeTypeFont:
    size = size_dp * GLYPH_SCALE
    return ImageFont.truetype(open_font(name), size, layout_engine=ImageFont.Layout.BASIC)


def _select_face(character: str, font: Font) -> ImageFont.FreeTypeFont:
    name = find_font_name(character, font.weight) or list_font_names(font.weight)[0]
    return _load_face(name, font.size_dp)


@lru_cache(maxsize=4096)
def _measure_advance(character: str, font: Font) -> float:
    return _select_face(character, font).getlength(character) / GLYPH_SCALE + font.letter_spacing_dp


@lru_cache(maxsize=16_384)
def measure_text(text: str, font: Font) -> tuple[float, Points]:
    """Returns the width of `text` and each glyph centre's offset from its middle, in dp."""
    advances = np.array([_measure_advance(character, font) for character in text])
    width = float(advances.sum())
    return width, advances.cumsum() - advances / 2 - width / 2


@lru_cache(maxsize=4096)
def _render_glyph_mask(character: str, font: Font, halo_dp: float) -> Image.Image:
    half_size = math.ceil((font.size_dp * 0.7 + halo_dp) * GLYPH_SCALE)
    mask = Image.new("L", (2 * half_size, 2 * half_size))
    ImageDraw.Draw(mask).text(
        (half_size, half_size),
        character,
        fill=255,
        font=_select_face(character, font),
        anchor="mm",
        stroke_width=halo_dp * GLYPH_SCALE,
    )
    return mask


def draw_glyph(
    image: Image.Image, glyph: Glyph, font: Font, color: Color, halo_dp: float = 0
) -> None:
    mask = _render_glyph_mask(glyph.character, font, halo_dp)
    size = mask.width // GLYPH_SUPERSAMPLING
    x, y = glyph.x_dp * PIXELS_PER_DP, glyph.y_dp * PIXELS_PER_DP
    left, top = math.floor(x - size / 2), math.floor(y - size / 2)
    if not (-size < left < image.width and -size < top < image.height):
        return
    cos = math.cos(glyph.angle_rad) * GLYPH_SUPERSAMPLING
    sin = math.sin(glyph.angle_rad) * GLYPH_SUPERSAMPLING
    mask_x = mask.width / 2 + cos * (left - x) + sin * (top - y)
    mask_y = mask.height / 2 - sin * (left - x) + cos * (top - y)
    rotated_mask = mask.transform(
        (size, size),
        Image.Transform.AFFINE,
        (cos, sin, mask_x, -sin, cos, mask_y),
        Image.Resampling.BILINEAR,
    )
    image.paste(color, (left, top), rotated_mask)
