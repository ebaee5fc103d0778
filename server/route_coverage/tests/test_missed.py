from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from roads.tests.cases import read_cases
from route_coverage.calculation.intervals import subtract_intervals
from route_coverage.calculation.missed import find_missed_stretches, get_covered_share
from route_coverage.calculation.passages import build_passages
from route_coverage.tests.values import (
    FakeNetwork,
    build_route,
    build_span,
    project_track,
    split_label,
)
from tracks.ranges import DrivenRange
from tracks.tests.factories import START_TIME

ROUTE = build_route("EV6 S1D1 m0-60", "EV6 S2D1 m40-0")

position_pairs = st.lists(st.integers(0, 100), min_size=2, max_size=2, unique=True)
intervals = position_pairs.map(sorted).map(tuple)
spans = position_pairs.map(lambda ends: build_span(*ends, 0))


def build_driven_ranges(entries):
    """Each range has one point per second."""
    ranges = []
    for entry in entries:
        start_s, end_s = entry["seconds"]
        times = [START_TIME + timedelta(seconds=seconds) for seconds in (start_s, end_s)]
        first_seq = ranges[-1].last_seq + 1 if ranges else 0
        seqs = first_seq, first_seq + end_s - start_s
        ranges.append(
            DrivenRange(*split_label(entry["label"]), *times, *seqs, entry["is_connected"])
        )
    return ranges


def list_metres(intervals):
    return {metre for start, end in intervals for metre in range(start, end)}


@pytest.mark.parametrize("case", read_cases("routeProgress.json"), ids=lambda case: case["name"])
def test_shared_case(case):
    route = build_route(*case["route"])
    network = FakeNetwork(case["route"], case["tunnels"])

    passages = build_passages(build_driven_ranges(case["driven"]), network)
    route_spans = project_track(route, passages)
    missed = find_missed_stretches(
        route, route_spans, is_each_direction=case["direction_rule"] == "each"
    )

    actual = [{"label": part.label, "direction": direction} for part, direction in missed]
    assert actual == case["expected"]


@given(intervals, st.lists(intervals))
def test_subtraction_equals_the_difference_of_the_metres(whole, removed):
    remainder = subtract_intervals([whole], removed)

    assert list_metres(remainder) == list_metres([whole]) - list_metres(removed)


@given(st.lists(spans))
def test_covered_share_is_that_of_the_distinct_metres_driven(route_spans):
    missed = find_missed_stretches(ROUTE, route_spans, is_each_direction=False)

    share = get_covered_share(ROUTE, missed, is_each_direction=False)

    assert share == pytest.approx(len(list_metres(span.interval for span in route_spans)) / 100)


@given(st.lists(spans))
def test_each_direction_never_gives_a_higher_share_than_either(route_spans):
    either_share, each_share = (
        get_covered_share(ROUTE, find_missed_stretches(ROUTE, route_spans, **rule), **rule)
        for rule in ({"is_each_direction": False}, {"is_each_direction": True})
    )

    assert 0 <= each_share <= either_share <= 1
