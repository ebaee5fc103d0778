from dataclasses import dataclass

from PIL import Image, ImageDraw

from roads.tiles.labels.text import Font, Glyph, draw_glyph, measure_text
from roads.tiles.mercator import PIXELS_PER_DP, TILE_SIZE_DP, Points
from roads.tiles.style import Color

HALO_DP = 1.5
SHIELD_HEIGHT_DP = 17
SHIELD_PADDING_DP = 5
SHIELD_RADIUS_DP = 4
SHIELD_SUPERSAMPLING = 4


@dataclass(frozen=True, eq=False)
class Label:
    """`points` (dp) and `angles` (radians) have one entry per character of `text`."""

    text: str
    font: Font
    points: Points
    angles: Points
    color: str
    background_color: str = "land"
    is_shield: bool = False

    @property
    def center(self) -> Points:
        center: Points = (self.points[0] + self.points[-1]) / 2
        return center

    def is_on_tile(self, origin: Points) -> bool:
        margin = 2 * self.font.size_dp
        points = self.points - origin
        return bool(((points > -margin) & (points < TILE_SIZE_DP + margin)).all(axis=1).any())


def _fill_plate(
    image: Image.Image, center: Points, width_dp: float, inset_dp: int, color: Color
) -> None:
    width = (round(width_dp) - 2 * inset_dp) * PIXELS_PER_DP
    height = (SHIELD_HEIGHT_DP - 2 * inset_dp) * PIXELS_PER_DP
    radius = (SHIELD_RADIUS_DP - inset_dp) * PIXELS_PER_DP * SHIELD_SUPERSAMPLING
    mask = Image.new("L", (width * SHIELD_SUPERSAMPLING, height * SHIELD_SUPERSAMPLING))
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, mask.width - 1, mask.height - 1), radius, 255)
    x, y = (round(value * PIXELS_PER_DP) for value in center.tolist())
    image.paste(color, (x - width // 2, y - height // 2), mask.reduce(SHIELD_SUPERSAMPLING))


def draw_label(image: Image.Image, label: Label, origin: Points, colors: dict[str, Color]) -> None:
    """Draws the part of `label` on the tile `image`, whose corner is at `origin`."""
    points = label.points - origin
    glyphs = [
        Glyph(character, x, y, angle)
        for character, (x, y), angle in zip(label.text, points.tolist(), label.angles, strict=True)
    ]
    if label.is_shield:
        text_width, offsets = measure_text(label.text, label.font)
        center = points[0] - (offsets[0], 0)
        width_dp = text_width + 2 * SHIELD_PADDING_DP
        _fill_plate(image, center, width_dp, 0, colors[label.color])
        _fill_plate(image, center, width_dp, 1, colors[label.background_color])
    else:
        for glyph in glyphs:
            draw_glyph(image, glyph, label.font, colors[label.background_color], HALO_DP)
    for glyph in glyphs:
        draw_glyph(image, glyph, label.font, colors[label.color])
