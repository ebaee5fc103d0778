"""Turns the cells of a data row into an object's values."""

import re
from dataclasses import dataclass

from registry.causes import RejectionCause, RowError
from registry.imports.columns import REFERENCE_PREFIXES, Column, Header
from registry.imports.rows import ObjectValues, build_object_values
from registry.positions import UTM_ZONES, add_municipality, build_coordinate, convert_utm
from roads.geometry import Coordinate
from roads.references.locator import ReferenceLocator

MAX_LATITUDE = 90
_NUMBER_SPELLINGS = str.maketrans(
    ",\N{MINUS SIGN}", ".-", " \N{NO-BREAK SPACE}\N{NARROW NO-BREAK SPACE}°"
)
_NORWEGIAN_DATE_PATTERN = re.compile(r"([0-3]\d)\.([01]\d)\.((?:19|20)\d\d)( [\d:]{5,8})?")
_SCIENTIFIC_PATTERN = re.compile(r"-?\d[.,]?(?P<decimals>\d*)E\+(?P<exponent>\d\d)")
_ZONE_PATTERN = re.compile(r"\D*(\d\d)\D*")

Values = dict[Column, str]


@dataclass(frozen=True, kw_only=True)
class RowParser:
    header: Header
    default_kind: str
    default_zone: str
    locator: ReferenceLocator
    # In CSV, a cell beyond the header means that an unquoted delimiter has shifted the row.
    rejects_extra_cells: bool

    def parse_cells(self, cells: list[str]) -> ObjectValues:
        column_count = len(self.header.cells)
        if self.rejects_extra_cells and any(extra_cells := cells[column_count:]):
            raise RowError(RejectionCause.TOO_MANY_CELLS, " ".join(extra_cells))
        cells = cells + [""] * (column_count - len(cells))
        values = {
            column: cells[index] for column, index in self.header.indexes.items() if cells[index]
        }
        for column in (Column.ID, Column.EAST, Column.NORTH):
            _check_precision(values.get(column, ""))
        return build_object_values(
            external_id=_normalise_integer(values.get(Column.ID, "")),
            kind=values.get(Column.KIND, self.default_kind),
            name=" ".join(values.get(Column.NAME, "").split()),
            coordinate=self._read_coordinate(values),
            reference=_read_reference(values),
            attributes={
                name: _normalise_date(cells[index])
                for index, name in self.header.attribute_names.items()
                if cells[index]
            },
            locator=self.locator,
        )

    def _read_coordinate(self, values: Values) -> Coordinate | None:
        if any(texts := (values.get(Column.LAT, ""), values.get(Column.LON, ""))):
            coordinate = build_coordinate(*_parse_numbers(texts))
        elif any(texts := (values.get(Column.EAST, ""), values.get(Column.NORTH, ""))):
            # X is north for surveyors and east in GIS. In Norway, north is always the larger value.
            east, north = sorted(_parse_numbers(texts))
            if north <= MAX_LATITUDE:
                coordinate = build_coordinate(north, east)
            else:
                zone = _parse_zone(values.get(Column.ZONE, self.default_zone))
                coordinate = convert_utm(east, north, zone)
        else:
            return None
        if coordinate is None:
            raise RowError(RejectionCause.OUTSIDE_NORWAY, "; ".join(texts))
        return coordinate


def _check_precision(text: str) -> None:
    """Excel saves a number to CSV as it displays it, so 7460400 can become 7,46E+06."""
    match = _SCIENTIFIC_PATTERN.fullmatch(text)
    if match and len(match["decimals"]) < int(match["exponent"]):
        raise RowError(RejectionCause.ROUNDED_NUMBER, text)


def _parse_numbers(texts: tuple[str, str]) -> list[float]:
    try:
        return [float(text.translate(_NUMBER_SPELLINGS)) for text in texts]
    except ValueError:
        raise RowError(RejectionCause.INVALID_COORDINATES, "; ".join(texts)) from None


def _parse_zone(text: str) -> int:
    match = _ZONE_PATTERN.fullmatch(text)
    if match is None or int(match[1]) not in UTM_ZONES:
        raise RowError(RejectionCause.UNSUPPORTED_ZONE, text)
    return int(match[1])


def _read_reference(values: Values) -> str:
    reference = values.get(Column.REFERENCE) or _join_reference(values)
    return add_municipality(reference, values.get(Column.MUNICIPALITY, ""))


def _join_reference(values: Values) -> str:
    """Builds a label from a reference that is split over several columns."""
    if Column.ROAD not in values:
        return ""
    return "".join(
        prefix + _normalise_integer(values[column])
        for column, prefix in REFERENCE_PREFIXES.items()
        if column in values
    )


def _normalise_integer(text: str) -> str:
    """GIS and dataframe exports write 12 as 12.0."""
    integer = text.removesuffix(".0")
    return integer if integer.isdecimal() else text


def _normalise_date(text: str) -> str:
    """Norwegian Excel saves 2027-01-15 as 15.01.2027."""
    match = _NORWEGIAN_DATE_PATTERN.fullmatch(text)
    return match.expand(r"\3-\2-\1\4") if match else text
