"""The E6 around the head of the fjord, the county roads and the ferry."""

import math

from shapely import LineString
from shapely.ops import substring

from dev.nvdb.curves import (
    Point,
    build_curve,
    get_heading_rad,
    get_point_at,
    move_point,
    parse_points,
    snap_point,
)
from dev.nvdb.road import Road

ROUNDABOUT_CENTER = (0, 200)
ROUNDABOUT_RADIUS_M = 16
EAST_ARM, NORTH_ARM, WEST_ARM, SOUTH_ARM = (
    move_point(ROUNDABOUT_CENTER, quarter * math.pi / 2, ROUNDABOUT_RADIUS_M)
    for quarter in range(4)
)

E6_SOUTH = build_curve(*parse_points("2500 -7500, 3300 -6000, 3100 -4600, 3700 -3300, 3950 -2750"))
E6_TOWN = build_curve(
    *parse_points("3950 -2750, 4020 -2100, 3750 -1300, 2900 -520, 1900 -130, 1000 130, 300 200"),
    EAST_ARM,
)
E6_VALLEY = build_curve(NORTH_ARM, *parse_points("-10 450, -40 900, 300 1800, 120 2700, 700 3500"))
E6_MOUNTAIN = build_curve(
    *parse_points("700 3500, 1300 4000, 2300 4900, 2700 5900, 2400 6900, 3000 8000, 4200 8700")
)
NORTH_SHORE = build_curve(
    WEST_ARM,
    *parse_points(
        "-300 195, -900 140, -1700 -100, -2700 -150, -3900 -250, -5400 520, -7400 250, -9500 1200"
    ),
)
SOUTH_SHORE = build_curve(
    snap_point(E6_SOUTH, (3550, -3600)),
    *parse_points("3000 -3450, 2100 -3550, 600 -3250, -1200 -3150, -2800 -3600, -5000 -3500"),
)
NORTH_QUAY = (-1400, -600)
SOUTH_QUAY = (-1200, -2780)


def build_main_roads() -> list[Road]:
    return [
        Road("EV6 S11D1", "Havnesveien", E6_SOUTH),
        Road("EV6 S12D1", "Fjordveien", E6_TOWN, bridge=(220, 820)),
        Road("EV6 S13D1", "Dalsveien", E6_VALLEY, is_stored_reversed=True),
        Road("EV6 S14D1", "Bjørkedalsveien", E6_MOUNTAIN, tunnel=(600, 2100)),
        Road("FV830 S1D1", "Nordstrandveien", NORTH_SHORE),
        Road("FV840 S1D1", "Sørstrandvegen", SOUTH_SHORE),
        *_build_roundabout(),
        *_build_ferry_road(),
        _build_rest_area(),
        _build_cycle_path(),
    ]


def _build_roundabout() -> list[Road]:
    def build_arc(quarter: int) -> list[Point]:
        angles_deg = range(90 * quarter, 90 * quarter + 91, 10)
        return [
            move_point(ROUNDABOUT_CENTER, math.radians(angle), ROUNDABOUT_RADIUS_M)
            for angle in angles_deg
        ]

    return [
        Road(
            f"EV6 S13D1 m0 KD{quarter + 1}",
            "",
            LineString(build_arc(quarter)),
            road_type="Rundkjøring",
            is_one_way=True,
        )
        for quarter in range(4)
    ]


def _build_ferry_road() -> list[Road]:
    north_approach = build_curve(snap_point(NORTH_SHORE, (-1250, 50)), (-1270, -250), NORTH_QUAY)
    crossing = build_curve(NORTH_QUAY, (-1480, -1700), SOUTH_QUAY)
    south_approach = build_curve(
        SOUTH_QUAY, (-1150, -2950), snap_point(SOUTH_SHORE, (-1170, -3150))
    )
    return [
        Road("FV835 S1D1", "Fergeveien", north_approach),
        Road("FV835 S2D1", "", crossing, road_type="Bilferje"),
        Road("FV835 S3D1", "Kaivegen", south_approach),
    ]


def _build_rest_area() -> Road:
    entry_m, exit_m = 2300, 2440
    right_rad = get_heading_rad(E6_VALLEY, (entry_m + exit_m) / 2) - math.pi / 2
    line = build_curve(
        get_point_at(E6_VALLEY, entry_m),
        move_point(get_point_at(E6_VALLEY, entry_m + 35), right_rad, 32),
        move_point(get_point_at(E6_VALLEY, exit_m - 35), right_rad, 32),
        get_point_at(E6_VALLEY, exit_m),
    )
    return Road(f"EV6 S13D1 m{entry_m} SD1", "Storvatnet rasteplass", line)


def _build_cycle_path() -> Road:
    roadside = LineString(substring(E6_TOWN, E6_TOWN.length - 3000, E6_TOWN.length - 20).coords)
    return Road(
        "EV6 S12D100",
        "Fjordveien",
        LineString(roadside.offset_curve(9).coords),
        road_type="Gang- og sykkelveg",
        traffic_group="G",
    )
