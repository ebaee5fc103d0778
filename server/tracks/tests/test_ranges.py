from datetime import timedelta

import pytest

from roads.tests.cases import read_cases
from roads.tests.nvdb_records import get_coordinate
from tracks.points import Point
from tracks.ranges import build_ranges
from tracks.tests.factories import START_TIME


def build_point(seq, values):
    recorded_at = START_TIME + timedelta(seconds=values["time_s"])
    return Point(seq, *get_coordinate(0, values["north_m"]), recorded_at, values["road_ref"] or "")


def describe_range(value):
    times = (value.started_at, value.ended_at)
    return {
        "label": value.label,
        "times_s": [(time - START_TIME).total_seconds() for time in times],
        "seqs": [value.first_seq, value.last_seq],
        "is_connected": value.is_connected,
    }


@pytest.mark.parametrize("case", read_cases("drivenRanges.json"), ids=lambda case: case["name"])
def test_points_reduce_to_the_shared_ranges(case):
    points = [build_point(seq, values) for seq, values in enumerate(case["points"])]

    assert [describe_range(value) for value in build_ranges(points)] == case["expected"]
