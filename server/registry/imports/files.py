"""The rows of a CSV or XLSX file as objects."""

import re
from collections.abc import Iterator
from io import BytesIO
from itertools import chain, islice
from typing import IO

from registry.causes import ImportFailedError, ImportFailure, RowError
from registry.imports import limits
from registry.imports.columns import Header, parse_header
from registry.imports.readers import (
    Row,
    Sheet,
    convert_to_utf8,
    is_workbook,
    read_csv_sheets,
    read_workbook_sheets,
)
from registry.imports.row_parser import RowParser
from registry.imports.rows import ObjectValues, SourceRow
from registry.kinds import KINDS_BY_KEY, normalise_kind
from registry.positions import DEFAULT_UTM_ZONE
from roads.references.locator import ReferenceLocator
from roads.references.names import fold_name

# NVDB's reports name each sheet after its object type, such as "79 - Stikkrenne_Kulvert".
_REPORT_SHEET_PATTERN = re.compile(r"(\d+) - (.+)")
_ZONE_PATTERN = re.compile(r"(?:utm ?(?:[sz]one ?)?|epsg ?258)(\d\d)")


class FileSource:
    """Holds the file's bytes in memory, but only one parsed row at a time."""

    def __init__(self, file: IO[bytes], default_kind: str = "") -> None:
        content = file.read(limits.MAX_FILE_BYTES + 1)
        if len(content) > limits.MAX_FILE_BYTES:
            raise ImportFailedError(ImportFailure.FILE_TOO_LARGE)
        self._is_workbook = is_workbook(content)
        self._content = content if self._is_workbook else convert_to_utf8(content)
        self._default_kind = default_kind
        self._locator = ReferenceLocator()
        self.skipped_sheets: list[str] = []

    def iterate_rows(self) -> Iterator[SourceRow]:
        if not self._is_workbook:
            self._check_csv_row_count()
        stream = BytesIO(self._content)
        for sheet, parser in self._iterate_tables(stream):
            for row_number, cells in sheet.rows:
                result: ObjectValues | RowError
                try:
                    result = parser.parse_cells(cells)
                except RowError as error:
                    result = error
                yield SourceRow(sheet.name, row_number, result, stream.tell() / len(self._content))

    def _check_csv_row_count(self) -> None:
        """Counting is many times faster than importing, so the refusal comes early."""
        if self._content.count(b"\n") <= limits.MAX_ROW_COUNT:
            return
        for sheet, _ in self._iterate_tables(BytesIO(self._content)):
            if any(islice(sheet.rows, limits.MAX_ROW_COUNT, None)):
                raise ImportFailedError(ImportFailure.TOO_MANY_ROWS)

    def _iterate_tables(self, stream: IO[bytes]) -> Iterator[tuple[Sheet, RowParser]]:
        """Yields the data rows of each sheet that has a header, with their parser."""
        has_table = False
        for sheet in read_workbook_sheets(stream) if self._is_workbook else read_csv_sheets(stream):
            top_rows = list(islice(sheet.rows, limits.HEADER_SEARCH_ROW_COUNT))
            sheet_kind = _get_sheet_kind(sheet.name)
            if match := _find_header(top_rows, has_sheet_kind=bool(sheet_kind)):
                has_table = True
                header, data_index = match
                rows = _drop_repeated_headers(chain(top_rows[data_index:], sheet.rows), header)
                parser = RowParser(
                    header=header,
                    default_kind=sheet_kind or self._default_kind,
                    default_zone=_find_zone(top_rows[:data_index]),
                    locator=self._locator,
                    rejects_extra_cells=not self._is_workbook,
                )
                yield Sheet(sheet.name, rows), parser
            elif top_rows:
                self.skipped_sheets.append(sheet.name)
        if not has_table:
            raise ImportFailedError(ImportFailure.MISSING_HEADER)


def _get_sheet_kind(sheet_name: str) -> str:
    if match := _REPORT_SHEET_PATTERN.fullmatch(sheet_name):
        return match[2].replace("_", "/")
    return sheet_name if normalise_kind(sheet_name) in KINDS_BY_KEY else ""


def _find_header(rows: list[Row], *, has_sheet_kind: bool) -> tuple[Header, int] | None:
    """Returns the row with the most known columns, and the index of the row after it."""
    candidates = [
        (header, index + 1)
        for index, (_, cells) in enumerate(rows)
        if (header := parse_header(cells, has_sheet_kind=has_sheet_kind))
    ]
    return max(candidates, key=lambda candidate: len(candidate[0].indexes), default=None)


def _drop_repeated_headers(rows: Iterator[Row], header: Header) -> Iterator[Row]:
    return (row for row in rows if row[1] != header.cells)


def _find_zone(title_and_header_rows: list[Row]) -> str:
    """Returns the UTM zone that the header names, else the one that a title names, else 33."""
    for _, cells in reversed(title_and_header_rows):
        if match := _ZONE_PATTERN.search(fold_name(" ".join(cells))):
            return match[1]
    return str(DEFAULT_UTM_ZONE)
