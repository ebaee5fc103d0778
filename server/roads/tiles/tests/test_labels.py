import math
from itertools import combinations

import numpy as np
import pytest
from PIL import Image, ImageChops
from scipy.spatial.distance import cdist

from roads.tests.factories import build_record
from roads.tiles.labels.candidates import iterate_street_labels
from roads.tiles.labels.label import draw_label
from roads.tiles.labels.placement import BLOCK_SIZE_DP, get_block_corner, place_labels
from roads.tiles.labels.text import Font, Glyph, draw_glyph
from roads.tiles.paths import MeasuredPath
from roads.tiles.source import build_published_source
from roads.tiles.style import get_colors
from roads.tiles.tests.factories import build_land_feature, get_tile, get_world_point, publish_map


def list_labels(zoom):
    return place_labels(build_published_source(), get_block_corner(get_tile((0, 100), zoom)))


def list_street_candidates(points_dp):
    path = MeasuredPath(np.array(points_dp, dtype=float))
    return list(iterate_street_labels("Sjøgata", "local", path, 16))


def render_character(character):
    image = Image.new("RGB", (80, 80))
    draw_glyph(image, Glyph(character, 20, 20, 0), Font("SemiBold", 13), (255, 255, 255))
    return image.tobytes()


def publish_street_grid():
    lines = [[(offset, -1500), (offset, 1500)] for offset in range(-1500, 1500, 30)]
    lines += [[(north, east) for east, north in line] for line in lines]
    publish_map(
        build_record(f"1841 KV{number} S1D1 m0-3000", line, name=f"Gate {number}")
        for number, line in enumerate(lines, start=1)
    )


def test_street_names_do_not_collide():
    publish_street_grid()

    labels = list_labels(15)

    assert len(labels) > 50
    for first, second in combinations(labels, 2):
        assert cdist(first.points, second.points).min() > first.font.size_dp


def test_no_label_crosses_the_edge_of_its_block():
    publish_street_grid()

    points = np.concatenate([label.points for label in list_labels(15)])

    assert 8 < points.min() < points.max() < BLOCK_SIZE_DP - 8


def test_label_continues_across_a_tile_edge():
    label = list_street_candidates([(206, 80), (306, 120)])[0]
    expected = Image.new("RGB", (1024, 512))
    draw_label(expected, label, np.array([0, 0]), get_colors("light"))
    east_origin, east_tile = np.array([256, 0]), Image.new("RGB", (512, 512))

    draw_label(east_tile, label, east_origin, get_colors("light"))

    difference = ImageChops.difference(east_tile, expected.crop((512, 0, 1024, 512)))
    assert label.is_on_tile(east_origin)
    assert east_tile.getbbox()[0] == 0
    assert np.array(difference).max() <= 2


@pytest.mark.parametrize("end_dp", [(200, 0), (-200, 0), (-150, 150), (-150, -150), (0, -200)])
def test_street_name_is_never_upside_down(end_dp):
    label = list_street_candidates([(0, 0), end_dp])[0]

    assert np.abs(label.angles).max() <= math.pi / 2


@pytest.mark.parametrize("points_dp", [[(0, 0), (30, 0)], [(0, 0), (28, 0), (0, 6)]])
def test_short_street_or_hairpin_gets_no_name(points_dp):
    assert list_street_candidates(points_dp) == []


@pytest.mark.parametrize(
    ("road", "zoom", "expected"),
    [
        ("EV6", 6, ["E6"]),
        ("RV80", 6, ["80"]),
        ("FV17", 8, []),
        ("FV17", 9, ["17"]),
        ("FV7628", 11, []),
        ("FV7628", 12, ["7628"]),
        ("1841 KV1010", 14, []),
    ],
)
def test_shield_appears_from_the_zoom_of_its_road(road, zoom, expected):
    publish_map([build_record(f"{road} S1D1 m0-1000")])

    assert [label.text for label in list_labels(zoom)] == expected


def test_municipality_name_is_placed_at_its_town(load_features):
    load_features(build_land_feature((-2000, -2000), (20_000, 20_000)))
    publish_map([build_record("1841 KV1 S1D1 m0-100")])

    [label] = list_labels(10)

    town_dp = get_block_corner(get_tile((0, 0), 10)).convert_to_dp(get_world_point((0, 0)))
    assert label.text == "Fauske"
    assert math.dist(label.center, town_dp) < 40


def test_every_sami_letter_has_a_glyph():
    missing_glyph = render_character("\U0010fffd")
    letters = "áâčđǥǧïǩŋõšŧžʒǯ"

    assert missing_glyph not in map(render_character, letters + letters.upper())
