"""Searches the projects and registry objects that a user may see."""

from accounts.models import User
from projects.models import Project
from registry.models import RegistryObject, RegistryObjectQuerySet
from roads.distances import build_squared_distance
from roads.geometry import Coordinate, get_bounds_around
from roads.references.names import fold_name
from search.results import MAX_RESULT_COUNT, SearchResult, SearchResultKind

# A common word matches most of a registry, and then the matches nearby fill the results.
NEARBY_RADII_M = (1000, 5000, 25_000)


def search_projects(text: str, user: User) -> list[SearchResult]:
    words = fold_name(text).split()
    projects = Project.objects.visible_to(user).exclude_deleted()
    return [
        SearchResult(kind=SearchResultKind.PROJECT, id=project_id, label=name, lat=lat, lon=lon)
        for project_id, name, lat, lon in projects.values_list(
            "id", "name", "center_lat", "center_lon"
        )
        if all(word in fold_name(name) for word in words)
    ]


def search_objects(text: str, user: User, origin: Coordinate | None) -> list[SearchResult]:
    matches = RegistryObject.objects.visible_to(user).exclude_deleted().filter_by_text(text)
    # One row more than the limit shows whether the matches need to be ranked at all.
    objects = list(matches[: MAX_RESULT_COUNT + 1])
    if origin and len(objects) > MAX_RESULT_COUNT:
        objects = _find_nearest_objects(matches, origin)
    return [
        SearchResult(
            kind=SearchResultKind.OBJECT,
            id=registry_object.id,
            label=registry_object.name,
            lat=registry_object.lat,
            lon=registry_object.lon,
            detail=registry_object.road_ref or registry_object.kind_name,
        )
        for registry_object in objects
    ]


def _find_nearest_objects(
    matches: RegistryObjectQuerySet, origin: Coordinate
) -> list[RegistryObject]:
    ranked = matches.alias(squared_distance=build_squared_distance(origin)).order_by(
        "squared_distance"
    )
    for radius_m in NEARBY_RADII_M:
        west, south, east, north = get_bounds_around(origin, radius_m)
        nearby = ranked.filter(
            lat__range=(south, north), lon__range=(west, east), squared_distance__lte=radius_m**2
        )
        if len(objects := list(nearby[:MAX_RESULT_COUNT])) == MAX_RESULT_COUNT:
            return objects
    return list(ranked[:MAX_RESULT_COUNT])
