"""Reads CSV and XLSX files as sheets of trimmed text, without their empty rows."""

import codecs
import csv
import fnmatch
import io
import re
import unicodedata
import warnings
import zipfile
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import datetime, time
from functools import partial
from itertools import islice
from typing import IO, Any, NamedTuple

import openpyxl
from openpyxl.utils.escape import unescape
from openpyxl.xml.constants import MAX_ROW

from common.serializers import UNSTORABLE_CHARACTERS
from registry.causes import ImportFailedError, ImportFailure
from registry.imports import limits
from registry.imports.columns import parse_header

# Norwegian Excel's "CSV", "CSV (Macintosh)" and "CSV (MS-DOS)". The first wins a tie.
CODE_PAGES = ["cp1252", "mac_roman", "cp850"]
CSV_DELIMITERS = ";\t,|"
ZIP_SIGNATURE = b"PK\x03\x04"
SCAN_CHUNK_BYTES = 2**20
# The end of a row whose last cell has a value. Rows that are only formatted do not match.
_FILLED_ROW_END_PATTERN = re.compile(
    rb"</c></row>(?:(?<=[^>]</v></c></row>)|(?<=[^>]</t></is></c></row>))"
)
_NORWEGIAN_NUMBER_PATTERN = re.compile(r"-?\d+(\xa0\d{3})*(,\d+)?")

Row = tuple[int, list[str]]


class Sheet(NamedTuple):
    name: str
    # Each row with the number that a spreadsheet program shows for it.
    rows: Iterator[Row]


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def convert_to_utf8(content: bytes) -> bytes:
    try:
        text = _decode_text(content)
    except UnicodeDecodeError as error:
        raise ImportFailedError(ImportFailure.UNREADABLE_FILE) from error
    if "\0" in text:
        raise ImportFailedError(ImportFailure.UNREADABLE_FILE)
    return unicodedata.normalize("NFC", text).encode()


def _decode_text(content: bytes) -> str:
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return content.decode("utf-16")
    if content.startswith(codecs.BOM_UTF8):
        return content.decode("utf-8-sig")
    try:
        return content.decode()
    except UnicodeDecodeError:
        return content.decode(max(CODE_PAGES, key=partial(_count_norwegian_letters, content)))


def _count_norwegian_letters(content: bytes, code_page: str) -> int:
    # The MS-DOS codes of æ and Æ are left out, because they are quotation marks in Windows-1252.
    return sum(map(content.count, "øåØÅ".encode(code_page)))


def read_csv_sheets(stream: IO[bytes]) -> Iterator[Sheet]:
    with io.TextIOWrapper(stream, encoding="utf-8") as lines:
        top_lines = list(islice(filter(str.strip, lines), limits.HEADER_SEARCH_ROW_COUNT))
        delimiter = max(CSV_DELIMITERS, key=lambda value: _count_known_columns(top_lines, value))
        lines.seek(0)
        yield Sheet("", _iterate_csv_rows(lines, delimiter))


def _count_known_columns(lines: list[str], delimiter: str) -> int:
    """Title rows and decimal commas mislead csv.Sniffer, so the header decides the delimiter."""
    headers = (parse_header(line.split(delimiter)) for line in lines)
    return max((len(header.indexes) for header in headers if header), default=0)


def _iterate_csv_rows(lines: IO[str], delimiter: str) -> Iterator[Row]:
    # Without strict, an unclosed quote would silently merge all following rows into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = list(map(str.strip, raw_cells))
            if any(cells):
                yield row_number, cells if delimiter == "," else _convert_norwegian_numbers(cells)
    except csv.Error as error:
        raise ImportFailedError(ImportFailure.MALFORMED_CSV, row_number + 1) from error


def _convert_norwegian_numbers(cells: list[str]) -> list[str]:
    """Norwegian Excel writes a decimal comma, and groups thousands with a no-break space."""
    return [
        cell.replace(",", ".").replace("\xa0", "")
        if _NORWEGIAN_NUMBER_PATTERN.fullmatch(cell)
        else cell
        for cell in cells
    ]


def read_workbook_sheets(stream: IO[bytes]) -> Iterator[Sheet]:
    with _convert_workbook_errors(), warnings.catch_warnings(action="ignore", category=UserWarning):
        with zipfile.ZipFile(stream) as archive:
            # zipfile never reads past an entry's declared size.
            if sum(entry.file_size for entry in archive.infolist()) > limits.MAX_UNPACKED_BYTES:
                raise ImportFailedError(ImportFailure.UNPACKED_TOO_LARGE)
            if _estimate_data_row_count(archive) > limits.MAX_ROW_COUNT:
                raise ImportFailedError(ImportFailure.TOO_MANY_ROWS)
        workbook = openpyxl.load_workbook(stream, read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        for worksheet in workbook.worksheets:
            yield Sheet(worksheet.title, _iterate_worksheet_rows(worksheet))


def _estimate_data_row_count(archive: zipfile.ZipFile) -> int:
    """Returns a lower bound, in a small fraction of the time that parsing the XML takes."""
    total_count = 0
    for name in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
        with archive.open(name) as sheet:
            chunks = iter(partial(sheet.read, SCAN_CHUNK_BYTES), b"")
            row_count = sum(len(_FILLED_ROW_END_PATTERN.findall(chunk)) for chunk in chunks)
        total_count += max(row_count - limits.HEADER_SEARCH_ROW_COUNT, 0)
    return total_count


def _iterate_worksheet_rows(worksheet: Any) -> Iterator[Row]:
    # NVDB's reports declare wrong dimensions, which would cut rows and columns off.
    worksheet.reset_dimensions()
    with _convert_workbook_errors():
        for row_number, values in enumerate(worksheet.iter_rows(values_only=True), start=1):
            if row_number > MAX_ROW:
                raise ImportFailedError(ImportFailure.TOO_MANY_ROWS)
            cells = ["" if value is None else format_value(value) for value in values]
            if any(cells):
                yield row_number, cells


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    except ImportFailedError:
        raise
    except Exception as error:
        # openpyxl passes on whatever zipfile, zlib, the XML parser or its own lookups raise.
        raise ImportFailedError(ImportFailure.UNREADABLE_FILE) from error


def format_value(value: object) -> str:
    """Returns a typed value as a clean CSV file would spell it."""
    if isinstance(value, float):
        return f"{value:.15g}"
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date().isoformat()
    text = UNSTORABLE_CHARACTERS.sub("", unescape(str(value))).replace("\r\n", "\n")
    return unicodedata.normalize("NFC", text).strip()
