from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from datetime import date, datetime, timedelta
from itertools import chain, islice
from pathlib import Path
from tempfile import TemporaryDirectory
from textwrap import wrap
from typing import Any

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from common.exports.responses import CHUNK_SIZE_BYTES
from common.exports.tables import (
    CREDIT_TITLE,
    ROAD_DATA_CREDIT,
    Column,
    Sheet,
    Value,
    normalise_value,
)

# Below the heading row.
MAX_ROW_COUNT = 1_048_575
# XlsxWriter silently truncates a longer text.
MAX_CELL_LENGTH = 32_767
# XlsxWriter holds each row height in memory, so later rows are left for the program to fit.
MAX_FITTED_ROW_COUNT = 5000
LINE_HEIGHT_PT = 15
MAX_ROW_HEIGHT_PT = 409
A4_PAPER_INDEX = 9
# In characters.
FILTER_BUTTON_WIDTH = 4
WORKBOOK_OPTIONS = {"constant_memory": True, "remove_timezone": True, "use_zip64": True}
HEADING_STYLE = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#055083"}
TEXT_STYLE = {"align": "left", "valign": "top", "text_wrap": True}
# The indent keeps a heading clear of its filter button.
NUMBER_STYLE = {"align": "right", "valign": "top", "indent": 2}
TIME_PATTERNS = {datetime: "yyyy-mm-dd hh:mm", date: "yyyy-mm-dd", timedelta: "[h]:mm:ss"}


def stream_xlsx(sheets: Iterable[Sheet]) -> Iterator[bytes]:
    """Builds the workbook in temporary files, so that memory does not grow with the row count."""
    with TemporaryDirectory() as directory:
        path = Path(directory, "workbook.xlsx")
        with Workbook(path, {**WORKBOOK_OPTIONS, "tmpdir": directory}) as workbook:
            for sheet in chain.from_iterable(map(_split_sheet, sheets)):
                _write_sheet(workbook, sheet)
            credit_sheet = workbook.add_worksheet(CREDIT_TITLE)
            credit_sheet.set_column(0, 0, 80, workbook.add_format(TEXT_STYLE))
            credit_sheet.write_string(0, 0, ROAD_DATA_CREDIT)
        with path.open("rb") as file:
            while chunk := file.read(CHUNK_SIZE_BYTES):
                yield chunk


def _split_sheet(sheet: Sheet) -> Iterator[Sheet]:
    """Continues in further sheets what exceeds Excel's row limit."""
    rows = iter(sheet.rows)
    yield replace(sheet, rows=islice(rows, MAX_ROW_COUNT))
    for number, first_row in enumerate(rows, start=2):
        further_rows = islice(chain([first_row], rows), MAX_ROW_COUNT)
        yield Sheet(f"{sheet.title} {number}", sheet.columns, further_rows)


def _write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    worksheet = _add_worksheet(workbook, sheet)
    time_formats = {
        value_type: workbook.add_format({**TEXT_STYLE, "num_format": pattern})
        for value_type, pattern in TIME_PATTERNS.items()
    }
    row_index = 0
    for row_index, row in enumerate(sheet.rows, start=1):
        if row_index <= MAX_FITTED_ROW_COUNT:
            worksheet.set_row(row_index, _estimate_height_pt(row, sheet.columns))
        is_total = row_index - 1 == sheet.total_index
        for index, value in enumerate(map(normalise_value, row, sheet.columns)):
            if is_total:
                cell_format = workbook.add_format(
                    {**_get_style(sheet.columns[index]), "bold": True}
                )
            else:
                cell_format = time_formats.get(type(value))
            _write_cell(worksheet, row_index, index, value, cell_format)
    worksheet.autofilter(0, 0, row_index, len(sheet.columns) - 1)


def _add_worksheet(workbook: Workbook, sheet: Sheet) -> Worksheet:
    """Adds the headings, the column formats and the print layout."""
    worksheet = workbook.add_worksheet(sheet.title)
    for index, column in enumerate(sheet.columns):
        style = _get_style(column)
        width = max(column.width, len(column.heading) + FILTER_BUTTON_WIDTH)
        worksheet.set_column(index, index, width, workbook.add_format(style))
        worksheet.write_string(0, index, column.heading, workbook.add_format(style | HEADING_STYLE))
    worksheet.freeze_panes(1, 0)
    worksheet.repeat_rows(0)
    worksheet.set_paper(A4_PAPER_INDEX)
    worksheet.set_landscape()
    worksheet.fit_to_pages(1, 0)
    # The sheet's name at the left, and "page / pages" at the right.
    worksheet.set_header("&L&A&R&P / &N")
    return worksheet


def _estimate_height_pt(row: Sequence[Value], columns: Sequence[Column]) -> int:
    """Unlike Excel, LibreOffice does not fit a row to its wrapped text when it opens a file."""
    line_counts = (
        sum(len(wrap(line, column.width)) or 1 for line in value.splitlines())
        for value, column in zip(row, columns, strict=True)
        if isinstance(value, str) and (len(value) > column.width or "\n" in value)
    )
    return min(max(line_counts, default=1) * LINE_HEIGHT_PT, MAX_ROW_HEIGHT_PT)


def _get_style(column: Column) -> dict[str, Any]:
    if column.decimal_places is None:
        return TEXT_STYLE
    return {**NUMBER_STYLE, "num_format": f"{0:.{column.decimal_places}f}"}


def _write_cell(
    worksheet: Worksheet, row_index: int, index: int, value: Value, cell_format: Format | None
) -> None:
    """Without `cell_format`, the cell has the format of its column."""
    if isinstance(value, str):
        # `write` would store "=A1" and "{=A1}" as formulas.
        if value:
            worksheet.write_string(row_index, index, value, cell_format)
    elif value is not None:
        worksheet.write(row_index, index, value, cell_format)
