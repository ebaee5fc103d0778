"""__tests__/reference/coverage.test.ts repeats this with the labels of the phone's matcher."""

import csv
from datetime import timedelta

import pytest

from roads.references.labels import MUNICIPAL_CATEGORIES
from roads.tests.reference_data import NVDB_DIRECTORY, REFERENCE_DATA_MARKS
from route_coverage.calculation.missed import find_missed_stretches, get_covered_share
from route_coverage.calculation.passages import build_passages
from route_coverage.tests.values import FakeNetwork, build_route, project_track
from tracks.points import Point
from tracks.ranges import build_ranges
from tracks.tests.factories import START_TIME

pytestmark = REFERENCE_DATA_MARKS


def read_points(path):
    """The labels lack their municipality. Each drive stays in one, so any number will do."""
    points = []
    for seq, row in enumerate(csv.DictReader(path.read_text().splitlines())):
        label = row["expected_label"]
        road_ref = f"1800 {label}" if label[0] in MUNICIPAL_CATEGORIES else label
        recorded_at = START_TIME + timedelta(seconds=float(row["time_s"]))
        points.append(Point(seq, float(row["lat"]), float(row["lon"]), recorded_at, road_ref))
    return points


@pytest.mark.parametrize(
    "path", sorted(NVDB_DIRECTORY.glob("drives/*.csv")), ids=lambda path: path.stem
)
def test_drive_covers_99_percent_of_the_route_of_its_labels(path):
    driven_ranges = build_ranges(read_points(path))
    labels = [driven.label for driven in driven_ranges if driven.length_m]
    route = build_route(*labels)

    passages = build_passages(driven_ranges, FakeNetwork(labels))
    spans = project_track(route, passages)
    missed = find_missed_stretches(route, spans, is_each_direction=False)

    assert get_covered_share(route, missed, is_each_direction=False) >= 0.99, missed
