from dataclasses import replace
from datetime import timedelta
from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from route_coverage.calculation.overruns import build_windows, find_overruns
from route_coverage.tests.values import HOUR_S, SPEED_MPS, build_route, build_span

ROUTE = build_route("EV6 S1D1 m0-3000")
MAX_INTERVAL_S = 2 * HOUR_S

random_spans = st.builds(
    lambda ends, minute: build_span(100 * ends[0], 100 * ends[1], 60 * minute + 1),
    st.lists(st.integers(0, 30), min_size=2, max_size=2, unique=True),
    st.integers(0, 600),
)


def list_overruns(spans, end_hour, route=ROUTE, *, is_each_direction=False):
    return find_overruns(
        route,
        sorted(spans, key=lambda span: span.entry_time),
        [(0, end_hour * HOUR_S)],
        max_interval_s=MAX_INTERVAL_S,
        is_each_direction=is_each_direction,
    )


def build_trips(*hours, ends=(0, 3000)):
    return [build_span(*ends, hour * HOUR_S, number) for number, hour in enumerate(hours, 1)]


def summarise_overruns(overruns):
    return [(overrun.length_m, overrun.duration / timedelta(minutes=1)) for overrun in overruns]


def test_passages_exactly_one_interval_apart_give_no_overrun():
    assert list_overruns(build_trips(0, 2, 4), end_hour=6) == []


def test_late_passage_names_the_tracks_before_and_after_it():
    [overrun] = list_overruns(build_trips(0, 1, 3.5), end_hour=5)

    assert [track_id.int for track_id in overrun.track_ids] == [2, 3]


def test_route_without_passages_is_overdue_after_one_interval():
    assert summarise_overruns(list_overruns([], end_hour=3)) == [(3000, 60)]


def test_late_passage_over_a_long_route_is_one_overrun():
    route = build_route("EV6 S1D1 m0-40000", "EV6 S1D1 m40000 KD1 m0-50", "EV6 S2D1 m0-20000")
    spans = build_trips(0, 2.5, ends=(0, 60_050))

    assert summarise_overruns(list_overruns(spans, 4.4, route)) == [(60_000, 30)]


def test_stop_during_a_late_passage_does_not_split_its_overrun():
    late_trip = [build_span(0, 1500, 2.5 * HOUR_S), build_span(1500, 3000, 2.75 * HOUR_S + 150)]

    overruns = list_overruns([*build_trips(0), *late_trip], end_hour=4)

    assert summarise_overruns(overruns) == [(3000, 45)]


def test_stretch_skipped_in_one_cycle_is_an_overrun_of_that_stretch():
    partial_trip = [build_span(0, 1000, 1.5 * HOUR_S), build_span(1300, 3000, 1.5 * HOUR_S + 130)]

    [overrun] = list_overruns([*build_trips(0, 3), *partial_trip], end_hour=4)

    assert [part.label for part in overrun.ranges] == ["EV6 S1D1 m1000–1300"]
    assert overrun.duration == timedelta(hours=1)


def test_stretch_that_is_never_passed_stays_apart_from_other_overruns():
    overruns = list_overruns(build_trips(0, 2.5, 5, ends=(0, 2700)), end_hour=6)

    assert summarise_overruns(overruns) == [(300, 240), (2700, 30), (2700, 30)]


def test_return_trip_does_not_reset_the_time_of_the_other_lane():
    spans = [*build_trips(0, 2.5), *build_trips(1.5, ends=(3000, 0))]

    [overrun] = list_overruns(spans, end_hour=3, is_each_direction=True)

    assert (overrun.direction, overrun.duration) == (1, timedelta(minutes=30))


def test_one_way_road_needs_no_return_trip():
    route = [replace(ROUTE[0], is_one_way=True)]

    assert list_overruns(build_trips(0, 2), 3, route, is_each_direction=True) == []


def test_overlapping_requirements_are_one_window():
    assert build_windows([(10, 30), (20, 50)], (0, 100), 5) == [(10, 50)]


def test_window_starts_one_interval_before_the_period():
    assert build_windows([(0, 500), (600, 700)], (100, 200), 5) == [(95, 200)]


@given(st.lists(random_spans, max_size=12), st.integers(0, 29))
def test_overruns_contain_every_long_delay_at_any_position(spans, hectometre):
    position_m = 100 * hectometre + 37.5
    passing_spans = [span for span in spans if span.interval[0] < position_m < span.interval[1]]
    times = [span.entry_time + abs(position_m - span.entry_m) / SPEED_MPS for span in passing_spans]
    waits_s = [after - before for before, after in pairwise([0, *sorted(times), 11 * HOUR_S])]

    overruns = list_overruns(spans, end_hour=11)

    extents = [overrun.ranges[0].interval for overrun in overruns]
    overrun_count = sum(start < position_m < end for start, end in extents)
    assert overrun_count >= sum(wait_s > MAX_INTERVAL_S + 30 for wait_s in waits_s)
    assert overrun_count <= sum(wait_s > MAX_INTERVAL_S for wait_s in waits_s)
