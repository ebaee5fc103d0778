"""The fjord, its islands and the municipalities, in metres from the district's origin."""

from dataclasses import dataclass
from functools import cache

import numpy as np
import shapely
from shapely import Polygon
from shapely.geometry.base import BaseGeometry

from dev.nvdb.curves import build_curve, parse_points

COUNTY_NAMES = {91: "Nordfjell", 92: "Sørfjell"}

MAINLAND = (
    "-21000 0, -24000 22000, -12000 48000, 25000 70000, 70000 45000, 85000 0, 65000 -50000, "
    "15000 -70000, -20000 -50000, -26000 -22000, -21000 0"
)
FJORD = (
    "-32000 11000, -16000 2600, -10000 700, -7500 -250, -5600 100, -4000 -650, -2500 -520, "
    "-1400 -610, -600 -420, 200 -400, 1100 -520, 2000 -620, 2900 -1050, 3600 -1750, 4300 -2150, "
    "4350 -2330, 3400 -2650, 2200 -3100, 600 -2900, -1200 -2770, -2800 -3200, -5000 -3100, "
    "-8000 -4200, -14000 -6000, -32000 -16000"
)
ISLANDS = [
    "-3900 -1700, -3300 -1450, -2800 -1750, -3300 -2050, -3900 -1700",
    "-9800 -1900, -8200 -1200, -6700 -1900, -8000 -2700, -9800 -1900",
    "-19000 -2500, -16000 300, -12800 -1500, -15500 -3900, -19000 -2500",
    "500 -1150, 750 -1030, 980 -1180, 720 -1300, 500 -1150",
]
LAKES = [
    "1900 1750, 1500 2350, 1550 2900, 950 2800, 450 2700, 560 2250, 1150 2100, 1900 1750",
    "3200 6200, 3600 6900, 4700 7300, 5600 8300, 4200 8050, 2950 7200, 3200 6200",
]
# Pairs of wavelength and amplitude, which give a shore its bays and points.
SHORE_WAVES_M = [(1130, 26), (470, 15), (190, 7), (70, 2)]
SOUTH_OF_FJORD = (
    "-90000 -6000, -6000 -2800, 4000 -2250, 12000 -4500, 90000 0, 90000 -90000, -90000 -90000"
)
NORTH_OF_RIDGE = (
    "-90000 30000, -6000 7500, 1800 4450, 9000 2500, 90000 12000, 90000 90000, -90000 90000"
)


@dataclass(frozen=True)
class Municipality:
    number: int
    name: str
    land: BaseGeometry

    @property
    def county_code(self) -> int:
        return self.number // 100


@cache
def build_land() -> BaseGeometry:
    water = shapely.union_all([_build_shore(outline) for outline in [FJORD, *LAKES]])
    mainland = _build_shore(MAINLAND).difference(water)
    return shapely.union_all([mainland, *map(_build_shore, ISLANDS)])


@cache
def build_municipalities() -> list[Municipality]:
    land = build_land()
    south, north = Polygon(parse_points(SOUTH_OF_FJORD)), Polygon(parse_points(NORTH_OF_RIDGE))
    return [
        Municipality(9101, "Solvik", land - south - north),
        Municipality(9102, "Bjørkedal", land & north),
        Municipality(9201, "Havnes", land & south),
    ]


def find_municipality(point: shapely.Point) -> Municipality:
    return min(build_municipalities(), key=lambda municipality: municipality.land.distance(point))


def _build_shore(outline: str) -> BaseGeometry:
    curve = build_curve(*parse_points(outline))
    vertices = shapely.get_coordinates(curve)
    offsets_m = np.linspace(0, curve.length, len(vertices))
    for wavelength_m, amplitude_m in SHORE_WAVES_M:
        phases = 2 * np.pi * offsets_m / wavelength_m
        vertices += amplitude_m * np.column_stack([np.sin(phases * 0.77), np.sin(phases)])
    return Polygon(vertices).buffer(0).simplify(2)
