"""Recognises a header row, in Norwegian or English."""

import re
from collections import Counter
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import lru_cache

from roads.references.names import fold_name


class Column(StrEnum):
    ID = auto()
    KIND = auto()
    NAME = auto()
    LAT = auto()
    LON = auto()
    EAST = auto()
    NORTH = auto()
    ZONE = auto()
    REFERENCE = auto()
    MUNICIPALITY = auto()
    CATEGORY = auto()
    PHASE = auto()
    ROAD = auto()
    SECTION = auto()
    SUBSECTION = auto()
    FROM_METRE = auto()
    TO_METRE = auto()
    PART_TYPE = auto()
    PART_NUMBER = auto()
    PART_FROM_METRE = auto()
    PART_TO_METRE = auto()


# The most specific name comes first. NVDB's reports repeat the metre names for a junction part.
HEADER_NAMES = {
    Column.ID: [
        "NVDB id",
        "vegobjekt id",
        "objekt id",
        "object id",
        "ekstern id",
        "external id",
        "id",
    ],
    Column.KIND: ["objekttype", "vegobjekttype", "object type", "object kind", "kind"],
    Column.NAME: ["objektnavn", "object name", "navn", "namn", "name", "betegnelse"],
    Column.LAT: ["breddegrad", "breiddegrad", "latitude", "lat"],
    Column.LON: ["lengdegrad", "longitude", "lon", "lng", "long"],
    Column.EAST: ["øst", "aust", "østing", "east", "easting", "x", "e", "ø"],
    Column.NORTH: ["nord", "nording", "north", "northing", "y", "n"],
    Column.ZONE: ["UTM-sone", "UTM zone"],
    Column.REFERENCE: [
        "vegsystemreferanse",
        "vegreferanse",
        "road reference",
        "vegref",
        "road ref",
        "referanse",
        "reference",
    ],
    Column.MUNICIPALITY: [
        "kommunenummer",
        "kommunenr",
        "municipality number",
        "kommune",
        "municipality",
    ],
    Column.CATEGORY: ["vegkategori", "road category"],
    Column.PHASE: ["vegfase", "fase", "phase"],
    Column.ROAD: ["vegnummer", "vegnr", "road number", "veg", "road"],
    Column.SECTION: ["strekningsnummer", "strekning", "section"],
    Column.SUBSECTION: ["delstrekningsnummer", "delstrekning", "subsection"],
    Column.FROM_METRE: ["fra meter", "from metre", "from meter", "meter", "metre"],
    Column.TO_METRE: ["til meter", "to metre", "to meter"],
    Column.PART_TYPE: ["KD/SD"],
    Column.PART_NUMBER: ["delnummer", "part number"],
    Column.PART_FROM_METRE: ["fra meter", "from metre", "from meter"],
    Column.PART_TO_METRE: ["til meter", "to metre", "to meter"],
}
# On a sheet that is named after a kind, these hold a subtype and stay attributes.
AMBIGUOUS_KIND_NAMES = ["type", "kategori", "category"]
# What precedes each column in a label such as `EV10 S14D1 m2460 KD1 m7-20`.
REFERENCE_PREFIXES = {
    Column.CATEGORY: "",
    Column.PHASE: "",
    Column.ROAD: "",
    Column.SECTION: " S",
    Column.SUBSECTION: "D",
    Column.FROM_METRE: " m",
    Column.TO_METRE: "-",
    Column.PART_TYPE: " ",
    Column.PART_NUMBER: "",
    Column.PART_FROM_METRE: " m",
    Column.PART_TO_METRE: "-",
}
# Each form of a position: its required columns and its optional ones.
POSITION_FORMS: list[tuple[set[Column], set[Column]]] = [
    ({Column.LAT, Column.LON}, set()),
    ({Column.EAST, Column.NORTH}, {Column.ZONE}),
    ({Column.REFERENCE}, set()),
    ({Column.ROAD, Column.SECTION, Column.FROM_METRE}, set(REFERENCE_PREFIXES)),
]
# These patterns apply to folded text.
_QUALIFIER_PATTERN = re.compile(
    r"euref ?89|etrs ?89|wgs ?84|utm(?: ?(?:[sz]one ?)?\d\d(?:n(?= ))?)?|koordinat|coordinate"
)
_GEOMETRY_PATTERN = re.compile(r"wkt|geometr[iy]( .*)?")
_REPORT_INTERNAL_PATTERN = re.compile(
    r"[sdm]?|ks sa|krysssystem .*|filtr?eringshjelp|assosierte .*|modreobjekter|sideposisjon lenke"
)


@dataclass(frozen=True)
class Header:
    cells: list[str]
    indexes: dict[Column, int]
    attribute_names: dict[int, str]


def parse_header(cells: list[str], *, has_sheet_kind: bool = False) -> Header | None:
    """Returns None unless `cells` name the columns of a position."""
    indexes = _match_columns(cells, has_sheet_kind)
    if not any(required <= indexes.keys() for required, _ in POSITION_FORMS):
        return None
    for required, optional in POSITION_FORMS:
        if not required <= indexes.keys():
            for column in required | optional:
                indexes.pop(column, None)
    return Header(cells, indexes, _get_attribute_names(cells, indexes))


def _match_columns(cells: list[str], has_sheet_kind: bool) -> dict[Column, int]:
    unmatched_keys = [_get_header_key(cell) for cell in cells]
    indexes = {}
    for column, names in HEADER_NAMES.items():
        accepts_ambiguous = column == Column.KIND and not has_sheet_kind
        keys = map(_get_header_key, names + AMBIGUOUS_KIND_NAMES if accepts_ambiguous else names)
        if key := next((key for key in keys if key in unmatched_keys), None):
            indexes[column] = unmatched_keys.index(key)
            unmatched_keys[indexes[column]] = ""
    return indexes


@lru_cache(maxsize=4096)
def _get_header_key(cell: str) -> str:
    """Drops case, punctuation, a unit in brackets and the name of a coordinate system."""
    name = re.split(r"[(\[]", cell, maxsplit=1)[0]
    return _QUALIFIER_PATTERN.sub("", fold_name(name)).replace(" ", "")


def _get_attribute_names(cells: list[str], indexes: dict[Column, int]) -> dict[int, str]:
    used_indexes = {index for column, index in indexes.items() if column != Column.MUNICIPALITY}
    is_report = Column.SECTION in indexes
    name_counts: Counter[str] = Counter()
    names = {}
    for index, cell in enumerate(cells):
        name, folded_name = " ".join(cell.split()), fold_name(cell)
        is_internal = is_report and _REPORT_INTERNAL_PATTERN.fullmatch(folded_name)
        if (
            not name
            or index in used_indexes
            or is_internal
            or _GEOMETRY_PATTERN.fullmatch(folded_name)
        ):
            continue
        name_counts[name] += 1
        names[index] = name if name_counts[name] == 1 else f"{name} ({name_counts[name]})"
    return names
