"""Searches the road network by reference and by road name."""

from collections import defaultdict
from collections.abc import Mapping
from functools import cache

from django.db.models import Q
from django.db.models.functions import Length

from roads.distances import build_squared_distance
from roads.geometry import Coordinate
from roads.models import RoadName, Segment, SegmentQuerySet
from roads.references.labels import MUNICIPAL_CATEGORIES, format_road
from roads.references.names import fold_name
from roads.references.parsing import ReferenceQuery, parse_query
from roads.references.positions import resolve_query
from search.results import MAX_RESULT_COUNT, SearchResult, SearchResultKind

ROAD_START_ORDER = ("section", "subsection", "from_metre")


def search_references(text: str, origin: Coordinate | None) -> list[SearchResult]:
    """Returns one result, or one per municipality where the road number repeats."""
    query = parse_query(text)
    if query is None:
        return []
    segments = Segment.objects.filter_published().filter_by_road(
        query.road_category, query.road_number, query.municipality
    )
    if query.section is None:
        return _find_roads(query, segments, origin)
    return _find_positions(query, segments.filter(section=query.section))


def search_road_names(
    text: str, origin: Coordinate | None, municipality_names: Mapping[int, str]
) -> list[SearchResult]:
    """Matches each word in the name. Later words may name the municipality: "storgata bodø"."""
    names = RoadName.objects.filter(version__is_active=True)
    for index, word in enumerate(fold_name(text).split()):
        numbers = _find_municipalities(word, municipality_names) if index else []
        names = names.filter(Q(folded_name__contains=word) | Q(municipality__in=numbers))
    names = names.order_by(
        build_squared_distance(origin) if origin else Length("name"), "name", "municipality"
    )
    return [
        SearchResult(
            kind=SearchResultKind.ROAD_NAME,
            label=name.name,
            lat=name.lat,
            lon=name.lon,
            detail=name.road_label,
            municipality=name.municipality,
        )
        for name in names[:MAX_RESULT_COUNT]
    ]


def _find_municipalities(prefix: str, municipality_names: Mapping[int, str]) -> list[int]:
    return [
        number
        for number, name in municipality_names.items()
        if any(word.startswith(prefix) for word in _split_municipality_name(name))
    ]


@cache
def _split_municipality_name(name: str) -> tuple[str, ...]:
    return tuple(fold_name(name).split())


def _find_roads(
    query: ReferenceQuery, segments: SegmentQuerySet, origin: Coordinate | None
) -> list[SearchResult]:
    """Returns each road at the segment that is nearest to `origin`, or else at its start."""
    road_fields = ["road_number"]
    if query.road_category in MUNICIPAL_CATEGORIES:
        road_fields.append("municipality")
    order = [build_squared_distance(origin, "min_lat", "min_lon")] if origin else ROAD_START_ORDER
    first_segments = (
        segments.filter(part_type="")
        .order_by(*road_fields, "-is_routable", *order)
        .distinct(*road_fields)
    )
    return [
        SearchResult(
            kind=SearchResultKind.ROAD,
            label=format_road(segment.road_category, segment.road_number, segment.municipality),
            detail=segment.road_name,
            municipality=segment.municipality,
            **segment.line.interpolate_coordinate(
                segment.line.project_coordinate(origin) if origin else 0
            )._asdict(),
        )
        # Sorting only the ids keeps the geometries of a long road out of the sort.
        for segment in Segment.objects.filter(id__in=first_segments.values("id"))
    ]


def _find_positions(query: ReferenceQuery, segments: SegmentQuerySet) -> list[SearchResult]:
    sections: defaultdict[int | None, list[Segment]] = defaultdict(list)
    segments = segments.filter(part_type=query.part.type if query.part else "")
    if query.subsection is not None:
        segments = segments.filter(subsection=query.subsection)
    for segment in segments:
        sections[segment.stretch.municipality].append(segment)
    locations = (resolve_query(query, section) for section in sections.values())
    return [
        SearchResult(
            kind=SearchResultKind.REFERENCE,
            label=location.label,
            lat=location.lat,
            lon=location.lon,
            detail=location.road_name,
            municipality=location.municipality,
            out_of_range=location.out_of_range,
        )
        for location in locations
        if location
    ]
