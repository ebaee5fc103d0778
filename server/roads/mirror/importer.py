"""Stores a snapshot as a version that is not active yet."""

from itertools import islice

import numpy as np
import shapely
from django.db.models import F, Max, Min
from django.db.models.functions import Floor

from common.database import analyse_table, copy_rows
from roads.geometry import encode_polyline
from roads.mirror.pages import store_pages
from roads.mirror.snapshot import Snapshot
from roads.models import RoadArea, RoadDataVersion, RoadName, Segment, SegmentQuerySet
from roads.references.labels import format_road
from roads.references.names import fold_name
from roads.signals import version_imported

BATCH_SIZE = 5000
# Degrees of longitude and latitude: about 2 km each in Norway.
COVERAGE_CELL_SIZE = (0.05, 0.02)
# In cells. Roadless gaps narrower than twice this value count as covered.
COVERAGE_CLOSING_RADIUS = 4


def import_snapshot(area: RoadArea, snapshot: Snapshot) -> RoadDataVersion:
    # The version exists already if NVDB has returned to an earlier state.
    version, _ = area.versions.get_or_create(content_hash=snapshot.content_hash)
    version.segment_count = snapshot.matchable_count
    _copy_segments(version, snapshot)
    store_pages(version)
    segments = Segment.objects.filter(version=version).filter_matchable()
    _store_road_names(version, segments)
    _set_extent(version, segments)
    version.save()
    version_imported.send(sender=RoadDataVersion, version=version)
    return version


def _copy_segments(version: RoadDataVersion, snapshot: Snapshot) -> None:
    segments = snapshot.iterate_segments()
    while batch := list(islice(segments, BATCH_SIZE)):
        rows = ([version.pk, *values.values()] for values in batch)
        copy_rows(Segment, ["version_id", *batch[0]], rows)
    analyse_table(Segment)


def _store_road_names(version: RoadDataVersion, segments: SegmentQuerySet) -> None:
    """Stores each name at the middle of its longest segment, preferring roads to cycle paths."""
    longest_segments = (
        segments.exclude(road_name="")
        .order_by("municipality", "road_name", "-is_routable", "-length_m", "source_id")
        .distinct("municipality", "road_name")
    )
    names = (
        RoadName(
            version=version,
            name=segment.road_name,
            folded_name=fold_name(segment.road_name),
            road_label=format_road(segment.road_category, segment.road_number, None),
            municipality=segment.municipality,
            **segment.line.interpolate_coordinate(0.5)._asdict(),
        )
        for segment in longest_segments.iterator()
    )
    RoadName.objects.bulk_create(names, batch_size=BATCH_SIZE)


def _set_extent(version: RoadDataVersion, segments: SegmentQuerySet) -> None:
    bounds = segments.aggregate(Min("min_lon"), Min("min_lat"), Max("max_lon"), Max("max_lat"))
    version.min_lon, version.min_lat, version.max_lon, version.max_lat = bounds.values()
    version.municipality_numbers = sorted(
        segments.values_list("municipality", flat=True).distinct()
    )
    version.coverage = _build_coverage(segments)


def _build_coverage(segments: SegmentQuerySet) -> list[str]:
    """Returns rings around the grid cells that hold a road.

    A county's bounding box is no substitute: it contains towns of the neighbouring counties.
    """
    cell_width, cell_height = COVERAGE_CELL_SIZE
    cell_boxes = segments.values_list(
        Floor(F("min_lon") / cell_width),
        Floor(F("min_lat") / cell_height),
        Floor(F("max_lon") / cell_width) + 1,
        Floor(F("max_lat") / cell_height) + 1,
    ).distinct()
    cells = shapely.union_all(shapely.box(*np.array(list(cell_boxes)).T))
    # The remaining half cell of margin is more than the simplification removes.
    shape = (
        cells.buffer(COVERAGE_CLOSING_RADIUS).buffer(0.5 - COVERAGE_CLOSING_RADIUS).simplify(0.4)
    )
    return [
        encode_polyline(shapely.get_coordinates(polygon.exterior) * COVERAGE_CELL_SIZE)
        for polygon in shapely.get_parts(shape)
    ]
