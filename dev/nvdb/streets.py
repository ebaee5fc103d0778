"""The municipal streets of the town of Solvik and of two villages."""

import math

from shapely import LineString

from dev.nvdb.curves import Point, build_curve, parse_points, snap_point
from dev.nvdb.main_roads import E6_MOUNTAIN, E6_TOWN, E6_VALLEY, NORTH_SHORE, SOUTH_ARM, SOUTH_SHORE
from dev.nvdb.road import Road

# Streets along the shore: name, grid y, and the grid x of both ends.
GRID_ROWS = [
    ("Sjøgata", -300, -750, 900),
    ("Storgata", -175, -900, 1050),
    ("Kirkegata", -55, -750, 750),
    ("Rådhusgata", 65, -450, 450),
    ("Skolegata", 340, -750, 900),
    ("Parkveien", 470, -750, 750),
    ("Åsveien", 610, -450, 600),
]
# Streets up from the shore: name, grid x, and the grid y of both ends.
GRID_COLUMNS = [
    ("Slippveien", -750, -300, 470),
    ("Notveien", -600, -300, -55),
    ("Furuveien", -600, 340, 470),
    ("Tollbugata", -450, -300, 610),
    ("Bakergata", -300, -300, 65),
    ("Rognveien", -270, 340, 610),
    ("Torggata", -150, -300, 65),
    ("Apotekergata", 150, -175, 65),
    ("Idrettsveien", 190, 340, 610),
    ("Fiskergata", 300, -300, 65),
    ("Sykehusveien", 450, -300, 610),
    ("Smedgata", 600, -300, -55),
    ("Heggveien", 600, 340, 610),
    ("Møllerveien", 750, -175, 470),
    ("Verftsgata", 900, -300, 340),
]
ONE_WAY_STREET_NAME = "Torggata"
# Municipality, name, the roads that it leaves and joins (None: a dead end), and its course.
BRANCHES = [
    (9101, "Utsikten", NORTH_SHORE, E6_VALLEY, "-1050 100, -1080 420, -850 750, -420 880, -30 960"),
    (9101, "Høgåsveien", E6_VALLEY, E6_TOWN, "-40 820, 350 860, 850 760, 1200 450, 1250 70"),
    (
        9101,
        "Industriveien",
        E6_TOWN,
        E6_TOWN,
        "1350 40, 1330 -230, 1650 -380, 1980 -370, 2080 -190",
    ),
    (9101, "Solbakken", E6_TOWN, None, "1650 -50, 1720 200, 2000 330, 2300 220"),
    (9101, "Bærlia", NORTH_SHORE, None, "-1600 -70, -1640 200, -1900 380, -2250 330"),
    (9102, "Sæterveien", E6_MOUNTAIN, None, "2450 6600, 2100 6550, 1700 6850, 1100 6900"),
    (9102, "Kirkeveien", E6_MOUNTAIN, E6_MOUNTAIN, "2400 7000, 2180 7200, 2280 7600, 2620 7600"),
    (
        9201,
        "Storgata",
        SOUTH_SHORE,
        SOUTH_SHORE,
        "-500 -3130, -620 -3380, -1200 -3450, -1600 -3240",
    ),
    (9201, "Naustvegen", SOUTH_SHORE, None, "-850 -3120, -780 -2950, -400 -2900, -50 -2950"),
]


def build_streets() -> list[Road]:
    lines: dict[int, dict[str, LineString]] = {9101: _build_grid()}
    for municipality, name, start_road, end_road, course in BRANCHES:
        lines.setdefault(municipality, {})[name] = _build_branch(start_road, end_road, course)
    # Every municipality numbers its streets from 1010, so the numbers repeat as real ones do.
    return [
        Road(
            f"{municipality} KV{1010 + 10 * index} S1D1",
            name,
            line,
            is_one_way=name == ONE_WAY_STREET_NAME,
        )
        for municipality, streets in lines.items()
        for index, (name, line) in enumerate(streets.items())
    ]


def _build_grid() -> dict[str, LineString]:
    rows = {name: _build_grid_line((west, y), (east, y)) for name, y, west, east in GRID_ROWS}
    columns = {
        name: _build_grid_line((x, south), (x, north)) for name, x, south, north in GRID_COLUMNS
    }
    harbour_street = build_curve(SOUTH_ARM, *(_warp_point(0, y) for y in (65, -55, -175, -300)))
    return rows | columns | {"Havnegata": harbour_street}


def _build_grid_line(start: Point, end: Point) -> LineString:
    return LineString(
        [_warp_point(x, y) for x, y in LineString([start, end]).segmentize(10).coords]
    )


def _warp_point(x: float, y: float) -> Point:
    """Bend the grid so that it follows the shore and the slope."""
    return (
        x + 24 * math.sin(y / 230 + x / 420) + x * y / 9000,
        y + 20 * math.sin(x / 260 + y / 350) - (x / 125) ** 2,
    )


def _build_branch(start_road: LineString, end_road: LineString | None, course: str) -> LineString:
    start, *bends, end = parse_points(course)
    return build_curve(
        snap_point(start_road, start), *bends, snap_point(end_road, end) if end_road else end
    )
