import pytest

from roads.models import Segment
from roads.tests.cases import read_cases
from roads.tests.factories import build_record
from roads.tiles.generalisation import get_road_class
from roads.tiles.models import Level, MapLine
from roads.tiles.tests.factories import publish_map


@pytest.mark.parametrize("case", read_cases("mapRoadClasses.json"))
def test_road_class_agrees_with_the_app(case):
    segment = Segment(
        road_category=case["road_category"],
        part_type=case["part_type"] or "",
        traffic_group=case["traffic_group"],
    )

    assert get_road_class(segment) == case["expected"]


def test_consecutive_segments_become_one_line():
    publish_map([build_record(f"EV6 S1D1 m{start}-{start + 100}") for start in (200, 0, 100)])

    assert MapLine.objects.count() == 1


def test_tunnel_is_a_line_of_its_own():
    publish_map([build_record("EV6 S1D1 m0-100"), build_record("EV6 S1D1 m100-200", medium="U")])

    assert {line.level for line in MapLine.objects.all()} == {Level.GROUND, Level.TUNNEL}
