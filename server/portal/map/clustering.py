"""Groups records on a grid in SQL, so that a response holds a few hundred features at most."""

import math
from collections.abc import Callable
from dataclasses import replace
from typing import TypeVar

from django.db.models import Avg, Count, F, Max, Min, Model, QuerySet
from django.db.models.functions import Floor

from portal.map.features import Cluster, Feature, Marker
from portal.map.viewport import Bounds, Viewport, merge_bounds

Record = TypeVar("Record", bound=Model)

CELL_SIZE_PX = 72
MAX_CELLS_PER_AXIS = 24
MIN_SPACING_PX = 48
MAX_MARKER_COUNT = 60
# From this zoom a cluster could not be opened by zooming further, so more markers are sent.
CLOSE_ZOOM = 18
MAX_CLOSE_MARKER_COUNT = 200


def cluster_records(
    queryset: QuerySet[Record],
    viewport: Viewport,
    build_marker: Callable[[Record], Marker],
    tone: str = "brand",
) -> list[Feature]:
    """Returns markers and clusters for the records in `viewport`, which have `lat` and `lon`."""
    records = queryset.filter(viewport.bounds.build_filter()).order_by()
    cells = _aggregate_cells(records, viewport, tone)
    marker_limit = MAX_CLOSE_MARKER_COUNT if viewport.zoom >= CLOSE_ZOOM else MAX_MARKER_COUNT
    if sum(cell.count for cell in cells) <= marker_limit:
        return [build_marker(record) for record in records]

    groups = _merge_neighbours(cells, viewport)
    # PostgreSQL has no MIN for UUIDs, so a record that is alone is found by its position.
    positions = {(group.lat, group.lon) for group in groups if group.count == 1}
    markers = map(build_marker, records.filter(lat__in=[lat for lat, _ in positions]))
    return [
        *(group for group in groups if group.count > 1),
        *(marker for marker in markers if (marker.lat, marker.lon) in positions),
    ]


def _aggregate_cells(records: QuerySet[Record], viewport: Viewport, tone: str) -> list[Cluster]:
    west, south, east, north = viewport.bounds
    width = max(CELL_SIZE_PX * viewport.lon_degrees_per_px, (east - west) / MAX_CELLS_PER_AXIS)
    height = max(CELL_SIZE_PX * viewport.lat_degrees_per_px, (north - south) / MAX_CELLS_PER_AXIS)
    cells = records.values(column=Floor(F("lon") / width), row=Floor(F("lat") / height)).annotate(
        record_count=Count("*"),
        center_lat=Avg("lat"),
        center_lon=Avg("lon"),
        west=Min("lon"),
        south=Min("lat"),
        east=Max("lon"),
        north=Max("lat"),
    )
    return [
        Cluster(
            lat=cell["center_lat"],
            lon=cell["center_lon"],
            count=cell["record_count"],
            bounds=Bounds(cell["west"], cell["south"], cell["east"], cell["north"]),
            tone=tone,
        )
        for cell in cells
    ]


def _merge_neighbours(cells: list[Cluster], viewport: Viewport) -> list[Cluster]:
    """Adds each cell to a larger one that its marker would overlap."""
    lon_scale, lat_scale = viewport.lon_degrees_per_px, viewport.lat_degrees_per_px
    groups: dict[tuple[float, float], Cluster] = {}
    for cell in sorted(cells, key=lambda cell: (-cell.count, cell.bounds)):
        pixel = (cell.lon / lon_scale, cell.lat / lat_scale)
        neighbour = next((key for key in groups if math.dist(key, pixel) < MIN_SPACING_PX), None)
        if neighbour is None:
            groups[pixel] = cell
        else:
            group = groups[neighbour]
            bounds = merge_bounds([group.bounds, cell.bounds])
            groups[neighbour] = replace(group, count=group.count + cell.count, bounds=bounds)
    return list(groups.values())
