"""Colours and line widths. The app draws stored roads from the same design tokens."""

import json
from dataclasses import dataclass
from functools import cache

import numpy as np
from django.conf import settings
from django.db import models
from PIL import ImageColor

Color = tuple[int, ...]

# Part of the cache key: increment it when a change alters the tiles.
STYLE_VERSION = 2
THEMES = ("light", "dark")
MIN_ZOOM = 3
MAX_ZOOM = 20
MAX_OVERVIEW_ZOOM = 10
SIMPLIFY_TOLERANCE_DP = 0.2


class RoadClass(models.TextChoices):
    """In drawing order."""

    FERRY = "ferry"
    PATH = "path"
    PRIVATE = "private"
    LOCAL = "local"
    RAMP = "ramp"
    COUNTY = "county"
    MAIN = "main"


@dataclass(frozen=True)
class RoadStyle:
    min_zoom: int
    color: str
    casing_color: str | None
    min_casing_zoom: int
    widths_dp: dict[int, float]

    def get_width_dp(self, zoom: int) -> float:
        return float(np.interp(zoom, list(self.widths_dp), list(self.widths_dp.values())))

    def get_uncased_color(self, theme: str) -> str:
        """Without its casing, a pale fill would be invisible on light land."""
        if self.casing_color and theme == "light":
            return self.casing_color
        return self.color


@cache
def get_road_style(road_class: str) -> RoadStyle:
    styles = json.loads((settings.ASSETS_DIRECTORY / "mapStyle.json").read_bytes())
    style = styles["roads"][road_class]
    return RoadStyle(
        min_zoom=style["minZoom"],
        color=style["color"],
        casing_color=style["casingColor"],
        min_casing_zoom=style["minCasingZoom"],
        widths_dp=dict(style["widthsByZoom"]),
    )


@cache
def get_colors(theme: str) -> dict[str, Color]:
    tokens = json.loads((settings.ASSETS_DIRECTORY / "designTokens.json").read_bytes())
    styles = json.loads((settings.ASSETS_DIRECTORY / "mapStyle.json").read_bytes())
    colors = tokens["mapColors"][theme] | styles["colors"][theme]
    return {name: ImageColor.getrgb(value) for name, value in colors.items()}
