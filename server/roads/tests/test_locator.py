import pytest

from roads.references.locator import ReferenceLocator
from roads.references.parsing import parse_label, parse_range
from roads.tests.factories import build_record, get_coordinate, publish_records

STRETCH = parse_label("EV6 S1D1 m0").stretch


@pytest.fixture
def locator(db):
    publish_records(
        [
            build_record("EV6 S1D1 m0-100"),
            build_record("EV6 S1D1 m100-200", medium="U"),
            build_record("EV6 S1D1 m200-300", medium="U"),
            build_record("EV6 S1D1 m300-500", typeVeg="Bilferje"),
            build_record("EV6 S1D1 m500-600"),
            build_record("EV6 S1D1 m50 SD1 m0-40", [(0, 50), (40, 50)]),
        ]
    )
    return ReferenceLocator()


def approximate_line(*metres):
    return [pytest.approx(get_coordinate(0, metre), abs=1e-6) for metre in metres]


def test_locates_a_reference(locator):
    location = locator.find_location(parse_label("EV6 S1D1 m150"))

    assert [(location.lat, location.lon)] == approximate_line(150)


def test_locates_a_part_whose_anchor_has_moved(locator):
    assert (
        locator.find_location(parse_label("EV6 S1D1 m53 SD1 m10")).label == "EV6 S1D1 m50 SD1 m10"
    )


@pytest.mark.parametrize("label", ["EV6 S2D1 m5", "EV6 S1D2 m5", "EV6 S1D1 m50 KD1 m5"])
def test_unknown_stretch_has_no_location(locator, label):
    assert locator.find_location(parse_label(label)) is None


def test_references_in_one_section_share_one_query(locator, django_assert_num_queries):
    with django_assert_num_queries(1):
        for metre in range(300):
            locator.find_location(parse_label(f"EV6 S1D1 m{metre}"))


def test_metre_range_spans_the_stretch(locator):
    assert locator.get_metre_range(STRETCH) == (0, 600)


def test_intervals_leave_out_a_ferry(locator):
    assert locator.get_intervals(STRETCH) == [(0, 300), (500, 600)]


def test_adjacent_tunnel_segments_form_one_interval(locator):
    assert locator.get_tunnel_intervals(STRETCH) == [(100, 300)]


def test_range_lines_are_cut_at_the_range_and_at_gaps(locator):
    lines = locator.build_range_lines(parse_range("EV6 S1D1 m150-550"))

    assert lines == [approximate_line(150, 200, 300), approximate_line(500, 550)]
