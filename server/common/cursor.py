"""The `since` cursor of the pull routes.

Each row holds the id of the transaction that last wrote it, and the cursor holds a PostgreSQL
snapshot. A pull delivers the rows whose transaction was not visible in that snapshot. So a
transaction that commits late is not skipped, and one that stays open delays no other.
"""

from dataclasses import asdict, dataclass
from typing import Any, Self
from uuid import UUID

from django.core import signing
from django.db import connection
from django.db.models import Field, Func, Q, Value
from django.db.models.lookups import GreaterThan

SIGNING_SALT = "common.cursor"


@dataclass(frozen=True)
class Cursor:
    # Identifies the cluster and the user's access rights. The cursor is void when either changes.
    scope: str
    # The client has every change that is visible in this snapshot; None before the first pull ends.
    delivered_snapshot: str | None = None
    # Taken before the first page of an unfinished pull; it then becomes `delivered_snapshot`.
    started_snapshot: str | None = None
    # The transaction id and record id of the last row of an unfinished pull.
    last_key: tuple[int, str] | None = None

    @classmethod
    def decode(cls, text: str, scope: str, current_snapshot: str) -> Self:
        """Starts from the beginning if `text` is empty or void, which never loses a change."""
        try:
            cursor = cls(**signing.Signer(salt=SIGNING_SALT).unsign_object(text))
        except signing.BadSignature:
            return cls(scope)
        # A snapshot from the future means that the database was rolled back to a backup.
        latest_snapshot = cursor.started_snapshot or cursor.delivered_snapshot or current_snapshot
        is_from_future = _get_xmax(latest_snapshot) > _get_xmax(current_snapshot)
        return cls(scope) if cursor.scope != scope or is_from_future else cursor

    def encode(self) -> str:
        return signing.Signer(salt=SIGNING_SALT).sign_object(asdict(self), compress=True)

    def build_filter(self) -> Q:
        """Matches the rows that remain to be delivered."""
        condition = Q()
        if self.delivered_snapshot:
            xmin, xmax, in_progress = self.delivered_snapshot.split(":")
            in_progress_ids = in_progress.split(",") if in_progress else []
            # The bound on xmin is implied, but gives the planner an index range.
            condition &= Q(transaction_id__gte=xmin) & (
                Q(transaction_id__gte=xmax) | Q(transaction_id__in=in_progress_ids)
            )
        if self.last_key:
            transaction_id, record_id = self.last_key
            last_row = _build_row(Value(transaction_id), Value(UUID(record_id)))
            condition &= Q(GreaterThan(_build_row("transaction_id", "id"), last_row))
        return condition


def _get_xmax(snapshot: str) -> int:
    return int(snapshot.split(":")[1])


def _build_row(*expressions: Any) -> Func:
    return Func(*expressions, function="ROW", output_field=Field())


def take_snapshot() -> tuple[int, str]:
    """Returns the id of the cluster, within which transaction ids compare, and its snapshot."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT system_identifier, pg_current_snapshot()::text FROM pg_control_system()"
        )
        cluster_id, snapshot = cursor.fetchone()
    return cluster_id, snapshot
