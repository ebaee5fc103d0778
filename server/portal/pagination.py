"""Pagination whose cost does not grow with the table: Django's Paginator counts every row."""

from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from django import forms
from django.db.models import QuerySet
from django.http import HttpRequest

Row = TypeVar("Row")

PAGE_SIZE = 50
COUNT_LOOKAHEAD = 1000
MAX_PAGE_NUMBER = 1_000_000


@dataclass(frozen=True)
class Page(Generic[Row]):
    rows: list[Row]
    number: int
    offset: int
    # A lower bound if is_count_capped is set.
    row_count: int
    is_count_capped: bool

    @property
    def start_index(self) -> int:
        return self.offset + 1

    @property
    def end_index(self) -> int:
        return self.offset + len(self.rows)

    @property
    def has_next(self) -> bool:
        return self.end_index < self.row_count


def get_page(
    request: HttpRequest, queryset: QuerySet[Any, Row], page_size: int = PAGE_SIZE
) -> Page[Row]:
    """Returns the page in `?page=`, or the nearest one. `queryset` needs a total ordering."""
    requested_number = _parse_page_number(request.GET.get("page"))
    count_limit = (requested_number * page_size // COUNT_LOOKAHEAD + 1) * COUNT_LOOKAHEAD
    row_count = queryset.order_by()[: count_limit + 1].count()
    return _slice_page(queryset, requested_number, page_size, row_count, count_limit)


def get_list_page(request: HttpRequest, rows: list[Row], page_size: int) -> Page[Row]:
    requested_number = _parse_page_number(request.GET.get("page"))
    return _slice_page(rows, requested_number, page_size, len(rows), len(rows))


def _slice_page(
    all_rows: QuerySet[Any, Row] | list[Row],
    requested_number: int,
    page_size: int,
    row_count: int,
    count_limit: int,
) -> Page[Row]:
    number = min(requested_number, max(row_count - 1, 0) // page_size + 1)
    offset = (number - 1) * page_size
    rows = list(all_rows[offset : offset + page_size])
    return Page(rows, number, offset, min(row_count, count_limit), row_count > count_limit)


def _parse_page_number(value: str | None) -> int:
    try:
        return int(forms.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER).clean(value))
    except forms.ValidationError:
        return 1
