"""The positions that a label can take, best first. Coordinates are in dp."""

from collections.abc import Iterator

import numpy as np

from roads.tiles.labels.label import Label
from roads.tiles.labels.text import Font, measure_text
from roads.tiles.mercator import Points
from roads.tiles.paths import MeasuredPath
from roads.tiles.style import RoadClass, get_road_style

SHIELD_FONT = Font("Bold", 11, 0.2)
CANDIDATE_STEP_DP = 24
MUNICIPALITY_OFFSETS_DP = [(0, -14), (0, 14), (-36, 0), (36, 0), (-56, -20), (56, 20)]
# A glyph follows the chord over this distance on each side, which smooths corners.
TANGENT_RANGE_DP = 7
MAX_GLYPH_TURN_RAD = 0.26
MAX_TOTAL_TURN_RAD = 1.0


def _get_horizontal_points(text: str, font: Font, center: Points) -> Points:
    _, offsets = measure_text(text, font)
    return center + np.outer(offsets, [1, 0])


def _get_candidate_distances(path: MeasuredPath, label_width: float) -> Points:
    """Returns the distances at which the label fits, from the middle outwards."""
    step_count = (path.length - label_width) / 2 // CANDIDATE_STEP_DP
    steps = np.arange(-step_count, step_count + 1)
    return path.length / 2 + steps[np.argsort(np.abs(steps), kind="stable")] * CANDIDATE_STEP_DP


def iterate_municipality_labels(name: str, center: Points, zoom: int) -> Iterator[Label]:
    font = Font("Bold", min(9 + zoom / 2, 15), 0.2)
    for offset in MUNICIPALITY_OFFSETS_DP:
        points = _get_horizontal_points(name, font, center + offset)
        yield Label(name, font, points, np.zeros(len(name)), "municipalityLabel")


def iterate_shields(text: str, road_class: str, path: MeasuredPath) -> Iterator[Label]:
    color = "mainShield" if road_class == RoadClass.MAIN else "countyShield"
    angles = np.zeros(len(text))
    for center in path.interpolate_points(_get_candidate_distances(path, 0)):
        points = _get_horizontal_points(text, SHIELD_FONT, center)
        yield Label(text, SHIELD_FONT, points, angles, f"{color}Text", color, is_shield=True)


def _get_street_font(zoom: int) -> Font:
    return Font("SemiBold", min(3 + zoom / 2, 13), 0.15)


def iterate_street_labels(
    name: str, road_class: str, path: MeasuredPath, zoom: int
) -> Iterator[Label]:
    font = _get_street_font(zoom)
    width, offsets = measure_text(name, font)
    middles = _get_candidate_distances(path, width)[:, None]
    if len(middles) == 0:
        return
    ends = path.interpolate_points(middles + offsets[[0, -1]])
    # Text runs against a westward path, so that it is never upside down.
    directions = np.where(ends[:, 1, :1] >= ends[:, 0, :1], 1, -1)
    behind, points, ahead = (
        path.interpolate_points(middles + directions * (offsets + shift))
        for shift in (-TANGENT_RANGE_DP, 0, TANGENT_RANGE_DP)
    )
    tangents = ahead - behind
    angles = np.arctan2(tangents[..., 1], tangents[..., 0])
    turns = np.abs(np.diff(angles))
    total_turns = turns.sum(axis=1)
    is_legible = (turns <= MAX_GLYPH_TURN_RAD).all(axis=1) & (total_turns <= MAX_TOTAL_TURN_RAD)

    style = get_road_style(road_class)
    halo_color = style.color if style.get_width_dp(zoom) >= font.size_dp else "land"
    color = "municipalityLabel" if halo_color in ("mainRoad", "countyRoad") else "label"
    for index in np.argsort(total_turns // MAX_GLYPH_TURN_RAD, kind="stable"):
        if is_legible[index]:
            smoothed_points = (behind[index] + points[index] + ahead[index]) / 3
            yield Label(name, font, smoothed_points, angles[index], color, halo_color)
