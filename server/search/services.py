from collections.abc import Mapping
from dataclasses import replace

from accounts.models import User
from roads.geometry import Coordinate, get_distance_m
from roads.models import Municipality
from roads.references.names import fold_name
from search.record_search import search_objects, search_projects
from search.results import MAX_RESULT_COUNT, SearchResult
from search.road_search import search_references, search_road_names


def search_all(*, text: str, user: User, origin: tuple[float, float] | None) -> list[SearchResult]:
    """Returns what `user` may see for `text`: references first, then nearest to `origin` first."""
    if not fold_name(text):
        return []
    position = Coordinate(*origin) if origin else None
    municipality_names = dict(Municipality.objects.values_list("number", "name"))
    references = search_references(text, position)
    name_matches = [
        *search_road_names(text, position, municipality_names),
        *search_projects(text, user),
        *search_objects(text, user, position),
    ]
    return [
        *_rank_results(references, position, municipality_names),
        *_rank_results(name_matches, position, municipality_names),
    ][:MAX_RESULT_COUNT]


def _rank_results(
    results: list[SearchResult], origin: Coordinate | None, municipality_names: Mapping[int, str]
) -> list[SearchResult]:
    completed_results = [
        replace(
            result,
            municipality_name=municipality_names.get(result.municipality or 0, ""),
            distance_m=_measure_distance_m(origin, result),
        )
        for result in results
    ]
    return sorted(completed_results, key=_get_sort_key)


def _measure_distance_m(origin: Coordinate | None, result: SearchResult) -> int | None:
    return round(get_distance_m(origin, Coordinate(result.lat, result.lon))) if origin else None


def _get_sort_key(result: SearchResult) -> tuple[bool, int, int, str]:
    # Without a distance, the shortest label is the closest match to the typed text.
    return result.out_of_range is not None, result.distance_m or 0, len(result.label), result.label
