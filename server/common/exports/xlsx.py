from collections.abc import Iterable, Iterator
from dataclasses import replace
from datetime import datetime
from itertools import chain, islice
from tempfile import TemporaryFile
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.workbook.child import INVALID_TITLE_REGEX

from common.exports.responses import CHUNK_SIZE_BYTES
from common.exports.tables import (
    CREDIT_TITLE,
    ROAD_DATA_CREDIT,
    Column,
    Sheet,
    Value,
    normalise_value,
    replace_forbidden_characters,
)

MAX_TITLE_LENGTH = 31
# Below the heading row.
MAX_ROW_COUNT = 1_048_575
HEADING_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
HEADING_FILL = PatternFill("solid", fgColor="055083")


def stream_xlsx(sheets: Iterable[Sheet]) -> Iterator[bytes]:
    """Builds the workbook in temporary files, so that memory does not grow with the row count."""
    workbook = Workbook(write_only=True)
    for sheet in chain.from_iterable(map(_split_sheet, sheets)):
        title = INVALID_TITLE_REGEX.sub(" ", replace_forbidden_characters(sheet.title))
        _write_sheet(workbook.create_sheet(title[:MAX_TITLE_LENGTH]), sheet)
    workbook.create_sheet(CREDIT_TITLE).append([ROAD_DATA_CREDIT])
    with TemporaryFile() as file:
        workbook.save(file)
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk


def _split_sheet(sheet: Sheet) -> Iterator[Sheet]:
    """Continues in further sheets what exceeds Excel's row limit."""
    rows = iter(sheet.rows)
    yield replace(sheet, rows=islice(rows, MAX_ROW_COUNT))
    for first_row in rows:
        yield replace(sheet, rows=islice(chain([first_row], rows), MAX_ROW_COUNT))


def _write_sheet(worksheet: Any, sheet: Sheet) -> None:
    worksheet.freeze_panes = "A2"
    for number, column in enumerate(sheet.columns, start=1):
        worksheet.column_dimensions[get_column_letter(number)].width = column.width
    worksheet.append([_build_heading(worksheet, column) for column in sheet.columns])
    row_count = 1
    for row in sheet.rows:
        pairs = zip(row, sheet.columns, strict=True)
        worksheet.append([_build_cell(worksheet, value, column) for value, column in pairs])
        row_count += 1
    worksheet.auto_filter.ref = f"A1:{get_column_letter(len(sheet.columns))}{row_count}"


def _build_heading(worksheet: Any, column: Column) -> Cell:
    cell = _build_text_cell(worksheet, replace_forbidden_characters(str(column.heading)))
    cell.font, cell.fill = HEADING_FONT, HEADING_FILL
    return cell


def _build_cell(worksheet: Any, value: Value, column: Column) -> Cell | Value:
    value = normalise_value(value, column)
    if isinstance(value, datetime):
        return value.replace(tzinfo=None)
    # openpyxl would store "=A1" as a formula and "#N/A" as an error.
    if isinstance(value, str) and value.startswith(("=", "#")):
        return _build_text_cell(worksheet, value)
    return None if value == "" else value


def _build_text_cell(worksheet: Any, text: str) -> Cell:
    cell = WriteOnlyCell(worksheet, text)
    cell.data_type = "s"
    return cell
