"""CSV as Norwegian Excel reads it: a byte order mark, semicolons and decimal commas."""

import codecs
import csv
from collections.abc import Iterable, Iterator
from datetime import datetime, timedelta
from io import StringIO

from common.exports.tables import CREDIT_TITLE, ROAD_DATA_CREDIT, Sheet, Value, normalise_value

FORMULA_PREFIXES = ("=", "+", "-", "@")


def stream_csv(sheet: Sheet) -> Iterator[bytes]:
    """Puts the credit in an extra column of the first row, so that the file stays one table."""
    yield codecs.BOM_UTF8
    yield _encode_row([*(column.heading for column in sheet.columns), CREDIT_TITLE])
    for index, row in enumerate(sheet.rows):
        credit = ROAD_DATA_CREDIT if index == 0 else ""
        yield _encode_row([*map(normalise_value, row, sheet.columns), credit])


def _encode_row(values: Iterable[Value]) -> bytes:
    line = StringIO()
    csv.writer(line, delimiter=";").writerow(map(_format_value, values))
    return line.getvalue().encode()


def _format_value(value: Value) -> str:
    match value:
        case None:
            return ""
        case str():
            return f"'{value}" if value.lstrip().startswith(FORMULA_PREFIXES) else value
        case float():
            return str(value).replace(".", ",")
        case datetime():
            return f"{value.date()} {value.time()}"
        case timedelta():
            minutes, seconds = divmod(round(value.total_seconds()), 60)
            return f"{minutes // 60}:{minutes % 60:02}:{seconds:02}"
        case _:
            return str(value)
