"""The three forms of an object's position: degrees, UTM and a road reference."""

from functools import cache, lru_cache

from pyproj import Transformer

from registry.causes import RejectionCause, RowError
from roads.geometry import Coordinate
from roads.references.labels import (
    MUNICIPAL_CATEGORIES,
    Reference,
    ReferenceRange,
    format_label,
    format_range,
    round_metre,
)
from roads.references.locator import ReferenceLocator
from roads.references.parsing import parse_label, parse_query, parse_range

# Includes Svalbard and Jan Mayen.
NORWAY_LAT_RANGE = (57, 81)
NORWAY_LON_RANGE = (-10, 35)
DEFAULT_UTM_ZONE = 33
UTM_ZONES = range(32, 37)
EUREF89_UTM_EPSG_BASE = 25800
# About 1 cm.
COORDINATE_DECIMALS = 7


def build_coordinate(lat: float, lon: float) -> Coordinate | None:
    """Returns None outside Norway, which also catches swapped axes and mixed-up systems."""
    (min_lat, max_lat), (min_lon, max_lon) = NORWAY_LAT_RANGE, NORWAY_LON_RANGE
    if not (min_lat <= lat <= max_lat and min_lon <= lon <= max_lon):
        return None
    return Coordinate(round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS))


def convert_utm(east: float, north: float, zone: int) -> Coordinate | None:
    lon, lat = _get_transformer(zone).transform(east, north)
    return build_coordinate(lat, lon)


@cache
def _get_transformer(zone: int) -> Transformer:
    return Transformer.from_crs(EUREF89_UTM_EPSG_BASE + zone, 4326, always_xy=True)


def add_municipality(reference: str, municipality: str) -> str:
    """Prefixes a K, P or S `reference` that lacks it with the leading number of `municipality`."""
    number = municipality.partition(" ")[0]
    if number.isdecimal() and reference[:1].upper() in MUNICIPAL_CATEGORIES:
        return f"{number} {reference}"
    return reference


def normalise_reference(text: str) -> str:
    """Returns the standard spelling of a reference or range. Other text is only trimmed."""
    extent = _parse_extent(text)
    if extent is None:
        return text.strip()
    if round_metre(extent.from_metre) == round_metre(extent.to_metre):
        return format_label(extent.stretch, extent.from_metre)
    return format_range(extent.stretch, extent.from_metre, extent.to_metre)


def locate_reference(text: str, locator: ReferenceLocator) -> Coordinate:
    """Returns the position of a reference or the middle of a range, or raises RowError."""
    extent = _parse_extent(text)
    if extent is None:
        raise RowError(_get_parse_failure(text), text)
    middle = Reference(extent.stretch, (extent.from_metre + extent.to_metre) / 2)
    location = locator.find_location(middle)
    if location is None:
        raise RowError(RejectionCause.UNKNOWN_ROAD, text)
    if location.out_of_range:
        raise RowError(RejectionCause.METRE_OUT_OF_RANGE, text)
    return Coordinate(
        round(location.lat, COORDINATE_DECIMALS), round(location.lon, COORDINATE_DECIMALS)
    )


# An import first locates and then normalises the same text.
@lru_cache(maxsize=1)
def _parse_extent(text: str) -> ReferenceRange | None:
    if reference := parse_label(text):
        return ReferenceRange(reference.stretch, reference.metre, reference.metre)
    return parse_range(text)


def _get_parse_failure(text: str) -> RejectionCause:
    if not text.strip():
        return RejectionCause.MISSING_POSITION
    query = parse_query(text)
    # A query with a metre has a section too, so only the municipality can be lacking.
    if query is not None and query.metre is not None:
        return RejectionCause.MISSING_MUNICIPALITY
    return RejectionCause.INVALID_REFERENCE
