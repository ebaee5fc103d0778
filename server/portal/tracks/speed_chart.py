"""The geometry of a track's speed chart, for an SVG whose view box is 100 by 100."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import groupby

from roads.geometry import KMH_PER_MPS
from tracks.models import Track
from tracks.speeds import build_speed_profile

SPEED_STEP_KMH = 20
TIME_INTERVAL_COUNT = 4


@dataclass(frozen=True)
class Curve:
    line_points: str
    area_points: str


@dataclass(frozen=True)
class SpeedChart:
    # One for each run between gaps.
    curves: list[Curve]
    # From the top.
    speed_ticks_kmh: list[int]
    time_ticks: list[datetime]


def build_speed_chart(track: Track) -> SpeedChart:
    profile = build_speed_profile(track)
    speeds_kmh = {
        index: speed * KMH_PER_MPS for index, speed in enumerate(profile) if speed is not None
    }
    top_kmh = math.ceil(max([1, *speeds_kmh.values()]) / SPEED_STEP_KMH) * SPEED_STEP_KMH
    curves = [
        _build_curve({index: speeds_kmh[index] / top_kmh for index in indexes}, len(profile))
        for has_speed, indexes in groupby(range(len(profile)), lambda index: index in speeds_kmh)
        if has_speed
    ]
    time_ticks = [
        track.started_at.astimezone(UTC) + track.duration * index / TIME_INTERVAL_COUNT
        for index in range(TIME_INTERVAL_COUNT + 1)
    ]
    return SpeedChart(curves, [top_kmh, top_kmh // 2, 0], time_ticks)


def _build_curve(fractions_by_index: dict[int, float], interval_count: int) -> Curve:
    """Puts each value at the middle of its interval, and extends the ends to the edges."""
    width = 100 / interval_count
    left, right = min(fractions_by_index) * width, (max(fractions_by_index) + 1) * width
    vertices = [
        ((index + 0.5) * width, 100 * (1 - fraction))
        for index, fraction in fractions_by_index.items()
    ]
    vertices = [(left, vertices[0][1]), *vertices, (right, vertices[-1][1])]
    line_points = " ".join(f"{x:.2f},{y:.1f}" for x, y in vertices)
    return Curve(line_points, f"{left:.2f},100 {line_points} {right:.2f},100")
