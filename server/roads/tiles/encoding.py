from functools import cache
from io import BytesIO

import numpy as np
from PIL import Image

from roads.tiles.style import get_colors

# The colours that meet at anti-aliased edges.
ADJACENT_COLORS = {
    "land": ["water", "shore", "path", "localRoad", "countyRoad", "mainRoad"],
    "water": ["ferry"],
    "localRoadCasing": ["land", "localRoad"],
    "countyRoadCasing": ["land", "countyRoad"],
    "mainRoadCasing": ["land", "water", "mainRoad"],
    "label": ["land", "localRoad", "countyRoad", "mainRoad"],
    "municipalityLabel": ["land"],
    "mainShield": ["mainShieldText"],
}
BLEND_STEP_COUNT = 8
# Pillow looks colours up at 6 bits per channel; a closer blend could replace a token colour.
MIN_CHANNEL_DISTANCE = 6


@cache
def _build_palette(theme: str) -> bytes:
    colors = {name: np.array(color) for name, color in get_colors(theme).items()}
    palette = list(colors.values())
    for name, adjacent_names in ADJACENT_COLORS.items():
        for adjacent_name in adjacent_names:
            for blend in np.linspace(colors[name], colors[adjacent_name], BLEND_STEP_COUNT):
                if np.abs(np.array(palette) - blend).max(axis=1).min() >= MIN_CHANNEL_DISTANCE:
                    palette.append(blend.round())
    return np.array(palette, dtype=np.uint8).tobytes()


def encode_png(image: Image.Image, theme: str) -> bytes:
    """Uses one palette per theme: an adaptive palette would tint each tile differently."""
    palette = Image.new("P", (1, 1))
    palette.putpalette(_build_palette(theme))
    output = BytesIO()
    image.quantize(palette=palette, dither=Image.Dither.NONE).save(output, "PNG")
    return output.getvalue()
