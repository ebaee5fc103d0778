"""Exports a filtered list in the format that its URL names."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any, Generic, TypeVar

from django.db.models import QuerySet
from django.http import Http404, StreamingHttpResponse
from django.utils import timezone
from django.utils.text import slugify

from common.exports.csv import stream_csv
from common.exports.geojson import Geometry, stream_geojson
from common.exports.responses import build_download
from common.exports.tables import Column, Sheet, Value, normalise_value
from common.exports.xlsx import stream_xlsx

Record = TypeVar("Record")

FETCH_SIZE = 500
LINK_COLUMN_WIDTH = 100


@dataclass(frozen=True)
class ExportField(Generic[Record]):
    column: Column
    get_value: Callable[[Record], Value]


def build_file_name(title: str, file_format: str, day: date | None = None) -> str:
    stem = slugify(f"{title} {day or timezone.localdate()}", allow_unicode=True)
    return f"{stem}.{file_format}"


def export_records(
    file_format: str,
    title: str,
    fields: Sequence[ExportField[Record]],
    queryset: QuerySet[Any, Record],
    get_geometry: Callable[[Record], Geometry],
) -> StreamingHttpResponse:
    """Raises Http404 unless `file_format` is xlsx, csv or geojson."""
    records = queryset.iterator(FETCH_SIZE)
    rows = ([field.get_value(record) for field in fields] for record in records)
    sheet = Sheet(title, [field.column for field in fields], rows)
    match file_format:
        case "xlsx":
            content = stream_xlsx([sheet])
        case "csv":
            content = stream_csv(sheet)
        case "geojson":
            content = stream_geojson(
                (get_geometry(record), _build_properties(record, fields)) for record in records
            )
        case _:
            raise Http404
    return build_download(build_file_name(title, file_format), content)


def _build_properties(record: Record, fields: Sequence[ExportField[Record]]) -> dict[str, Value]:
    return {
        field.column.heading: normalise_value(field.get_value(record), field.column)
        for field in fields
    }
