"""Searches the road network by reference and by road name."""

from collections import defaultdict
from collections.abc import Mapping

from django.db.models import Q
from django.db.models.functions import Length

from roads.geometry import Coordinate
from roads.models import RoadName, Segment, SegmentQuerySet
from roads.references.labels import MUNICIPAL_CATEGORIES, format_road
from roads.references.names import fold_name
from roads.references.parsing import ReferenceQuery, parse_query
from roads.references.positions import resolve_query
from search.results import MAX_RESULT_COUNT, SearchResult, SearchResultKind, build_distance_order

ROAD_START_ORDER = ("section", "subsection", "from_metre")


def search_references(text: str, origin: Coordinate | None) -> list[SearchResult]:
    """Return one result, or one per municipality where the road number repeats."""
    query = parse_query(text)
    if query is None:
        return []
    segments = Segment.objects.published().on_road(
        query.road_category, query.road_number, query.municipality
    )
    if query.section is None:
        return _find_roads(query, segments, origin)
    return _find_positions(query, segments.filter(section=query.section))


def search_road_names(
    text: str, origin: Coordinate | None, municipality_names: Mapping[int, str]
) -> list[SearchResult]:
    """Each word must be in the road's name or start its municipality's: "storgata bodø"."""
    words = fold_name(text).split()
    if not words:
        return []
    names = RoadName.objects.filter(version__is_active=True, folded_name__contains=words[0])
    folded_names = (
        {number: f" {fold_name(name)}" for number, name in municipality_names.items()}
        if words[1:]
        else {}
    )
    for word in words[1:]:
        numbers = [number for number, name in folded_names.items() if f" {word}" in name]
        names = names.filter(Q(folded_name__contains=word) | Q(municipality__in=numbers))
    names = names.order_by(
        build_distance_order(origin) if origin else Length("name"), "name", "municipality"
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


def _find_roads(
    query: ReferenceQuery, segments: SegmentQuerySet, origin: Coordinate | None
) -> list[SearchResult]:
    """Return each road at the segment that is nearest to `origin`, or else at its start."""
    road_fields = ["road_number"]
    if query.road_category in MUNICIPAL_CATEGORIES:
        road_fields.append("municipality")
    order = [build_distance_order(origin, "min_lat", "min_lon")] if origin else ROAD_START_ORDER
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
                segment.line.project_coordinate(origin)[0] if origin else 0
            )._asdict(),
        )
        # Sorting only the ids keeps the geometries of a long road out of the sort.
        for segment in Segment.objects.filter(id__in=first_segments.values("id"))
    ]


def _find_positions(query: ReferenceQuery, segments: SegmentQuerySet) -> list[SearchResult]:
    sections: defaultdict[int | None, list[Segment]] = defaultdict(list)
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
