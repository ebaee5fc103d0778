from collections.abc import Iterable
from functools import lru_cache

from roads.geometry import Coordinate
from roads.models import Segment, TravelDirection
from roads.references.labels import Reference, ReferenceRange, Stretch
from roads.references.positions import (
    Interval,
    Location,
    StretchGeometry,
    group_by_stretch,
    merge_intervals,
    select_stretch,
)

MAX_CACHED_SECTION_COUNT = 20_000


class ReferenceLocator:
    """Looks references up in the published network, with one query per section.

    An instance does not notice a new data version: create one per request or job.
    """

    def __init__(self) -> None:
        self._load_section = lru_cache(MAX_CACHED_SECTION_COUNT)(_load_section)

    def find_location(self, reference: Reference) -> Location | None:
        geometry = self._find_geometry(reference.stretch)
        return geometry.locate_metre(reference.metre) if geometry else None

    def get_metre_range(self, stretch: Stretch) -> Interval | None:
        geometry = self._find_geometry(stretch)
        return (geometry.from_metre, geometry.to_metre) if geometry else None

    def get_intervals(self, stretch: Stretch) -> list[Interval]:
        """Returns the metres that exist; a ferry or a county that is not mirrored leaves a gap."""
        return _merge_metres(self._list_segments(stretch))

    def get_tunnel_intervals(self, stretch: Stretch) -> list[Interval]:
        return _merge_metres(
            segment for segment in self._list_segments(stretch) if segment.is_tunnel
        )

    def get_drivable_intervals(
        self, stretch: Stretch, direction: TravelDirection
    ) -> list[Interval]:
        """Returns the metres that have a carriageway in `direction`."""
        return _merge_metres(
            segment
            for segment in self._list_segments(stretch)
            if segment.travel_direction in (TravelDirection.BOTH, direction)
        )

    def build_range_lines(self, reference_range: ReferenceRange) -> list[list[Coordinate]]:
        geometry = self._find_geometry(reference_range.stretch)
        if geometry is None:
            return []
        return geometry.build_lines(reference_range.from_metre, reference_range.to_metre)

    def _list_segments(self, stretch: Stretch) -> list[Segment]:
        geometry = self._find_geometry(stretch)
        return geometry.segments if geometry else []

    def _find_geometry(self, stretch: Stretch) -> StretchGeometry | None:
        geometries = self._load_section(
            stretch.road_category, stretch.road_number, stretch.municipality, stretch.section
        )
        if stretch in geometries:
            return geometries[stretch]
        nearest_stretch = select_stretch(geometries, stretch.subsection, stretch.part)
        return geometries[nearest_stretch] if nearest_stretch else None


def _merge_metres(segments: Iterable[Segment]) -> list[Interval]:
    return merge_intervals((segment.from_metre, segment.to_metre) for segment in segments)


def _load_section(
    road_category: str, road_number: int, municipality: int | None, section: int
) -> dict[Stretch, StretchGeometry]:
    road_segments = Segment.objects.filter_published().filter_by_road(
        road_category, road_number, municipality
    )
    return group_by_stretch(road_segments.filter(section=section))
