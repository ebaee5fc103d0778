"""PostgreSQL features that the ORM lacks."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager

from django.db import connection
from django.db.models import Model


def copy_rows(model: type[Model], columns: Iterable[str], rows: Iterable[Sequence[object]]) -> None:
    """Inserts `rows` with COPY, which is many times faster than `bulk_create`."""
    statement = f"COPY {model._meta.db_table} ({', '.join(columns)}) FROM STDIN"
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def analyse_table(model: type[Model], *columns: str) -> None:
    """Call it after a bulk insert, whose rows the planner would otherwise take to be absent."""
    column_list = f"({', '.join(columns)})" if columns else ""
    with connection.cursor() as cursor:
        cursor.execute(f"ANALYZE {model._meta.db_table} {column_list}")


@contextmanager
def try_advisory_lock(*keys: int) -> Iterator[bool]:
    """Yields whether this session got the lock. PostgreSQL releases it if the process dies.

    `keys` are one 64-bit integer or two 32-bit integers.
    """
    placeholders = ", ".join(["%s"] * len(keys))
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT pg_try_advisory_lock({placeholders})", keys)
        (is_locked,) = cursor.fetchone()
        try:
            yield is_locked
        finally:
            if is_locked:
                cursor.execute(f"SELECT pg_advisory_unlock({placeholders})", keys)
