"""The lock of a county's mirror run, and the state that the portal shows."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.db.models import QuerySet
from django.db.models.expressions import RawSQL
from django.utils import timezone

from common.database import try_advisory_lock
from roads.mirror.errors import MirrorAlreadyRunningError, SnapshotRejectedError
from roads.models import MirrorErrorCode, MirrorStatus, RoadArea
from roads.nvdb.client import NvdbError

# The first key of the advisory locks; the second is the county code.
LOCK_NAMESPACE = int.from_bytes(b"NVDB")
_LOCKED_CODES_SQL = """
    SELECT objid::integer FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE locktype = 'advisory' AND classid = %s AND datname = current_database()
"""


@contextmanager
def lock_county(county_code: int) -> Iterator[None]:
    with try_advisory_lock(LOCK_NAMESPACE, county_code) as is_locked:
        if not is_locked:
            raise MirrorAlreadyRunningError(f"County {county_code} is already being mirrored")
        yield


@contextmanager
def record_run(area: RoadArea) -> Iterator[None]:
    area_row = RoadArea.objects.filter(pk=area.pk)
    area_row.update(
        mirror_status=MirrorStatus.RUNNING,
        mirror_started_at=timezone.now(),
        mirror_finished_at=None,
        mirror_record_count=0,
        mirror_error_code="",
        mirror_error_detail="",
    )
    try:
        yield
    except Exception as error:
        area_row.update(
            mirror_status=MirrorStatus.FAILED,
            mirror_finished_at=timezone.now(),
            mirror_error_code=_get_error_code(error),
            mirror_error_detail=str(error),
        )
        raise
    area_row.update(mirror_status=MirrorStatus.SUCCEEDED, mirror_finished_at=timezone.now())


def list_mirror_states() -> QuerySet[RoadArea]:
    """Returns the counties, after marking as failed each run whose process has died."""
    RoadArea.objects.filter(mirror_status=MirrorStatus.RUNNING).exclude(
        code__in=RawSQL(_LOCKED_CODES_SQL, [LOCK_NAMESPACE])  # noqa: S611 (constant SQL)
    ).update(mirror_status=MirrorStatus.FAILED, mirror_error_code=MirrorErrorCode.INTERRUPTED)
    return RoadArea.objects.order_by("name")


def _get_error_code(error: Exception) -> MirrorErrorCode:
    if isinstance(error, SnapshotRejectedError):
        return error.code
    if isinstance(error, NvdbError):
        return MirrorErrorCode.SOURCE_FAILED
    return MirrorErrorCode.INTERNAL_ERROR
