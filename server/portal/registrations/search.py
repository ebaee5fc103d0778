"""Finds registrations by road reference, category name or comment."""

from collections.abc import Mapping

from django.contrib.postgres.search import SearchQuery
from django.db.models import Q

from registrations.models import SEARCH_VECTOR, RegistrationQuerySet
from roads.references.labels import format_road
from roads.references.names import fold_name
from roads.references.parsing import ReferenceQuery, parse_query

METRE_TOLERANCE = 50


def search_registrations(
    registrations: RegistrationQuerySet, text: str, category_names: Mapping[str, str]
) -> RegistrationQuerySet:
    reference = parse_query(text)
    condition = _match_reference(reference) if reference else _match_words(text, category_names)
    return registrations.alias(vector=SEARCH_VECTOR).filter(condition)


def _match_words(text: str, category_names: Mapping[str, str]) -> Q:
    folded_names = {key: fold_name(name) for key, name in category_names.items()}
    condition = Q()
    for word in text.split():
        folded_word = fold_name(word)
        keys = [key for key, name in folded_names.items() if folded_word and folded_word in name]
        # Inside quotes, no character is a tsquery operator.
        lexeme = word.replace("\\", "\\\\").replace("'", "''")
        prefix = SearchQuery(f"'{lexeme}':*", config="simple", search_type="raw")
        condition &= Q(vector=prefix) | Q(category__in=keys)
    return condition


def _match_reference(reference: ReferenceQuery) -> Q:
    road = format_road(reference.road_category, reference.road_number, reference.municipality)
    lexemes = road.split()
    if reference.section is not None:
        lexemes.append(f"S{reference.section}D{reference.subsection or ':*'}")
    if reference.part:
        lexemes.append(f"{reference.part.type}{reference.part.number}")
    condition = Q(vector=SearchQuery(" & ".join(lexemes), config="simple", search_type="raw"))
    if reference.part:
        return condition & _match_metres(reference.part.anchor_metre, None)
    if reference.metre is not None:
        return condition & _match_metres(reference.metre, reference.to_metre)
    return condition


def _match_metres(metre: float, to_metre: float | None) -> Q:
    """A junction or side facility counts at its anchor on the main road."""
    if to_metre is None:
        lowest, highest = metre - METRE_TOLERANCE, metre + METRE_TOLERANCE
    else:
        lowest, highest = sorted((metre, to_metre))
    return Q(road_ref__part=None, road_ref__metre__gte=lowest, road_ref__metre__lte=highest) | Q(
        road_ref__part__anchor_metre__gte=lowest, road_ref__part__anchor_metre__lte=highest
    )
