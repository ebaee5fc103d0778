from dataclasses import asdict

import polyline
import pytest

from roads.references.labels import Part, Stretch, format_stretch
from roads.tests.cases import read_cases
from roads.tests.factories import build_record, get_coordinate, publish_records
from search.road_search import search_references

pytestmark = pytest.mark.django_db

POSITION_CASES = read_cases("referencePositions.json")
STRETCH_FIELDS = ["municipality", "road_category", "road_number", "section", "subsection"]


def convert_to_record(segment):
    part = segment["part"] and Part(**segment["part"])
    stretch = Stretch(*(segment[field] for field in STRETCH_FIELDS), part)
    return build_record(
        f"{format_stretch(stretch)} m{segment['from_metre']}-{segment['to_metre']}",
        coordinates=polyline.decode(segment["geometry"], 6),
    )


@pytest.mark.parametrize("case", POSITION_CASES["cases"], ids=lambda case: case["name"])
def test_resolves_shared_case(case):
    publish_records(map(convert_to_record, POSITION_CASES["segments"]))

    results = search_references(case["text"], origin=None)

    assert [
        {
            "label": result.label,
            "lat": pytest.approx(result.lat, abs=1e-6),
            "lon": pytest.approx(result.lon, abs=1e-6),
            "out_of_range": asdict(result)["out_of_range"],
        }
        for result in sorted(results, key=lambda result: result.label)
    ] == case["expected"]


@pytest.mark.parametrize(
    ("origin", "expected_north_m"), [(None, 0), (get_coordinate(300, 1400), 1400)]
)
def test_road_number_gives_the_nearest_point_or_else_the_start(origin, expected_north_m):
    publish_records([build_record("FV17 S2D1 m1000-2000"), build_record("FV17 S1D1 m0-1000")])

    [result] = search_references("Fv 17", origin)

    assert result.label == "FV17"
    assert (result.lat, result.lon) == pytest.approx(get_coordinate(0, expected_north_m), abs=1e-6)
