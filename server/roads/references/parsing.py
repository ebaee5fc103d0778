"""Reads road references as people type them."""

import re
from dataclasses import dataclass

from roads.references.labels import (
    MUNICIPAL_CATEGORIES,
    Part,
    Reference,
    ReferenceRange,
    Stretch,
    round_metre,
)

DEFAULT_SUBSECTION = 1

_SEPARATOR = r"[\s,.]*"
_DECIMAL = r"[0-9]{1,6}(?:[.,][0-9]{1,3})?"
_SECTION_PREFIX = rf"(?:{_SEPARATOR}(?:s|str|strekning|section){_SEPARATOR}|[\s,]+)"
_SUBSECTION_PREFIX = rf"{_SEPARATOR}(?:d|delstrekning|subsection){_SEPARATOR}"
_METRE_PREFIX = rf"(?:{_SEPARATOR}(?:m|meter|metre){_SEPARATOR}|[\s,]+)"
_QUERY_PATTERN = re.compile(
    rf"""
    (?:(?P<municipality>[0-9]{{3,4}}){_SEPARATOR})?
    (?P<category>[erfkps]v?|(?:europa|riks|fylkes)ve[gi])[\s.-]*(?P<number>[0-9]{{1,6}})
    (?:{_SECTION_PREFIX}(?P<section>[0-9]{{1,4}})
        (?:{_SUBSECTION_PREFIX}(?P<subsection>[0-9]{{1,4}}))?
        (?:{_METRE_PREFIX}(?P<metre>{_DECIMAL})
            (?:{_SEPARATOR}(?P<part_type>kd|sd){_SEPARATOR}(?P<part_number>[0-9]{{1,4}})
                (?:{_METRE_PREFIX}(?P<part_metre>{_DECIMAL}))?
            )?
            (?:\s*[-\u2013]\s*m?(?P<to_metre>{_DECIMAL}))?
        )?
    )?
    {_SEPARATOR}(?:[sdmk]|kd|sd)?  # A trailing unit, or a prefix whose number is not typed yet.
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class ReferenceQuery:
    """A reference that may be partial. With `part`, `metre` and `to_metre` are the part's."""

    municipality: int | None
    road_category: str
    road_number: int
    section: int | None
    subsection: int | None
    part: Part | None
    metre: float | None
    to_metre: float | None


def parse_query(text: str) -> ReferenceQuery | None:
    match = _QUERY_PATTERN.fullmatch(text.strip().lower())
    if match is None:
        return None
    road_category = match["category"][0].upper()
    is_municipal = road_category in MUNICIPAL_CATEGORIES
    metre = _parse_decimal(match["metre"])
    part = None
    if metre is not None and match["part_type"]:
        part = Part(match["part_type"].upper(), int(match["part_number"]), round_metre(metre))
        metre = _parse_decimal(match["part_metre"])
    return ReferenceQuery(
        municipality=_parse_integer(match["municipality"]) if is_municipal else None,
        road_category=road_category,
        road_number=int(match["number"]),
        section=_parse_integer(match["section"]),
        subsection=_parse_integer(match["subsection"]),
        part=part,
        metre=metre,
        to_metre=_parse_decimal(match["to_metre"]),
    )


def parse_label(text: str) -> Reference | None:
    """Returns the reference if `text` identifies exactly one point."""
    query = parse_query(text)
    if query is None or query.metre is None or query.to_metre is not None:
        return None
    stretch = _build_stretch(query)
    return Reference(stretch, query.metre) if stretch else None


def parse_stretch(text: str) -> Stretch | None:
    """Returns the stretch if `text` is a label without its metre."""
    reference = parse_label(f"{text} m0")
    return reference.stretch if reference else None


def parse_range(text: str) -> ReferenceRange | None:
    """Returns the range, lowest metre first, if `text` identifies exactly one."""
    query = parse_query(text)
    if query is None or query.metre is None or query.to_metre is None:
        return None
    stretch = _build_stretch(query)
    return ReferenceRange(stretch, *sorted([query.metre, query.to_metre])) if stretch else None


def _build_stretch(query: ReferenceQuery) -> Stretch | None:
    lacks_municipality = query.road_category in MUNICIPAL_CATEGORIES and not query.municipality
    if query.section is None or lacks_municipality:
        return None
    return Stretch(
        municipality=query.municipality,
        road_category=query.road_category,
        road_number=query.road_number,
        section=query.section,
        subsection=DEFAULT_SUBSECTION if query.subsection is None else query.subsection,
        part=query.part,
    )


def _parse_integer(text: str | None) -> int | None:
    return None if text is None else int(text)


def _parse_decimal(text: str | None) -> float | None:
    return None if text is None else float(text.replace(",", "."))
