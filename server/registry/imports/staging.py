"""Copies a source's rows into PostgreSQL, and merges them into the registry there.

The registry changes in one transaction, and no step holds more than one batch in memory.
"""

import json
from collections.abc import Iterator
from itertools import islice

from django.db import connection

from common.database import analyse_table, copy_rows
from common.limits import OBJECTS_PER_ORGANISATION
from common.live import Topic, publish_change
from registry.causes import ImportFailedError, ImportFailure, RejectionCause, RowError
from registry.imports import limits
from registry.imports.rows import ObjectValues, SourceRow
from registry.models import ImportJob, RejectedRow, StagedRow, build_search_text
from registry.services import lock_object_count

BATCH_SIZE = 2000
REJECTED_VALUE_MAX_LENGTH = 120
# The rest of the progress bar is the merge.
STAGED_PROGRESS_PERCENT = 80

ORIGIN_COLUMNS = ("job_id", "row_index", "sheet", "row_number")
STAGED_COLUMNS = (*ORIGIN_COLUMNS, *ObjectValues._fields, "search_text")
REJECTED_COLUMNS = (*ORIGIN_COLUMNS, "cause", "value")

# Rows without an id are the same object only if their attributes are equal too.
_REJECT_REPEATED_SQL = """
    WITH ranked AS (
        SELECT id, row_number() OVER (
            PARTITION BY import_key, CASE WHEN external_id = '' THEN attributes END
            ORDER BY row_index
        ) AS occurrence
        FROM registry_stagedrow WHERE job_id = %(job_id)s
    ), repeated AS (
        DELETE FROM registry_stagedrow WHERE id IN (SELECT id FROM ranked WHERE occurrence > 1)
        RETURNING *
    )
    INSERT INTO registry_rejectedrow (job_id, row_index, sheet, row_number, cause, value)
    SELECT job_id, row_index, sheet, row_number, %(cause)s, coalesce(nullif(external_id, ''), name)
    FROM repeated
"""
# Gives distinct keys to objects without an id that share a position, such as two signs on a pole.
_NUMBER_EQUAL_KEYS_SQL = """
    UPDATE registry_stagedrow AS staged SET import_key = import_key || '#' || occurrence
    FROM (
        SELECT id, row_number() OVER (PARTITION BY import_key ORDER BY row_index) AS occurrence
        FROM registry_stagedrow WHERE job_id = %(job_id)s AND external_id = ''
    ) AS ranked
    WHERE ranked.id = staged.id AND occurrence > 1
"""
_COUNT_CHANGES_SQL = """
    SELECT count(*), count(*) - count(stored.id), count(stored.id) FILTER (
        WHERE (stored.kind, stored.name, stored.lat, stored.lon, stored.road_ref, stored.attributes)
        <> (staged.kind, staged.name, staged.lat, staged.lon, staged.road_ref, staged.attributes)
    )
    FROM registry_stagedrow AS staged
    LEFT JOIN registry_registryobject AS stored ON stored.organisation_id = %(organisation_id)s
        AND stored.import_key = staged.import_key AND stored.import_key <> ''
    WHERE staged.job_id = %(job_id)s
"""
_UPDATE_OBJECTS_SQL = """
    UPDATE registry_registryobject AS stored
    SET kind = staged.kind, name = staged.name, lat = staged.lat, lon = staged.lon,
        road_ref = staged.road_ref, attributes = staged.attributes,
        search_text = staged.search_text, updated_at = now(), transaction_id = DEFAULT
    FROM registry_stagedrow AS staged
    WHERE staged.job_id = %(job_id)s AND stored.organisation_id = %(organisation_id)s
        AND stored.import_key = staged.import_key AND stored.import_key <> ''
        AND (stored.kind, stored.name, stored.lat, stored.lon, stored.road_ref, stored.attributes)
        <> (staged.kind, staged.name, staged.lat, staged.lon, staged.road_ref, staged.attributes)
"""
_INSERT_OBJECTS_SQL = """
    INSERT INTO registry_registryobject (id, organisation_id, updated_at,
        import_key, external_id, kind, name, lat, lon, road_ref, attributes, search_text)
    SELECT gen_random_uuid(), %(organisation_id)s, now(),
        import_key, external_id, kind, name, lat, lon, road_ref, attributes, search_text
    FROM registry_stagedrow WHERE job_id = %(job_id)s
    ON CONFLICT (organisation_id, import_key) WHERE NOT import_key = '' DO NOTHING
"""


def stage_rows(job: ImportJob, rows: Iterator[SourceRow]) -> None:
    while batch := list(islice(rows, BATCH_SIZE)):
        if job.row_count + len(batch) > limits.MAX_ROW_COUNT:
            raise ImportFailedError(ImportFailure.TOO_MANY_ROWS)
        _copy_batch(job, batch)
        job.row_count += len(batch)
        percent = int(batch[-1].progress * STAGED_PROGRESS_PERCENT)
        job.progress_percent = max(job.progress_percent, percent)
        job.save(update_fields=["row_count", "progress_percent"])
    analyse_table(StagedRow, "job_id", "external_id", "import_key")
    with connection.cursor() as cursor:
        parameters = {"job_id": str(job.pk), "cause": RejectionCause.REPEATED_OBJECT.value}
        cursor.execute(_REJECT_REPEATED_SQL, parameters)
        cursor.execute(_NUMBER_EQUAL_KEYS_SQL, parameters)
    job.rejected_count = job.rejected_rows.count()
    job.is_staged = True


def _copy_batch(job: ImportJob, batch: list[SourceRow]) -> None:
    staged_rows, rejected_rows = [], []
    job_id = str(job.pk)
    for row_index, (sheet, row_number, result, _) in enumerate(batch, start=job.row_count):
        origin = (job_id, row_index, sheet, row_number)
        if isinstance(result, RowError):
            value = result.value[:REJECTED_VALUE_MAX_LENGTH]
            rejected_rows.append((*origin, result.cause.value, value))
        else:
            staged_rows.append((*origin, *_list_staged_values(result)))
    copy_rows(StagedRow, STAGED_COLUMNS, staged_rows)
    copy_rows(RejectedRow, REJECTED_COLUMNS, rejected_rows)


def _list_staged_values(values: ObjectValues) -> list[object]:
    *scalars, attributes = values
    search_text = build_search_text(
        kind=values.kind, name=values.name, road_ref=values.road_ref, external_id=values.external_id
    )
    return [*scalars, json.dumps(attributes), search_text]


def merge_staged_rows(job: ImportJob) -> None:
    """Sets the counts of `job` and, unless it is a dry run, writes. Call it in a transaction."""
    object_count = lock_object_count(job.organisation_id)
    parameters = {"job_id": job.pk, "organisation_id": job.organisation_id}
    with connection.cursor() as cursor:
        cursor.execute(_COUNT_CHANGES_SQL, parameters)
        staged_count, job.created_count, job.updated_count = cursor.fetchone()
        job.unchanged_count = staged_count - job.created_count - job.updated_count
        if object_count + job.created_count > OBJECTS_PER_ORGANISATION:
            raise ImportFailedError(ImportFailure.TOO_MANY_OBJECTS)
        if job.is_dry_run or job.unchanged_count == staged_count:
            return
        if job.updated_count:
            cursor.execute(_UPDATE_OBJECTS_SQL, parameters)
        if job.created_count:
            cursor.execute(_INSERT_OBJECTS_SQL, parameters)
            cursor.execute("ANALYZE (SKIP_LOCKED) registry_registryobject")
    publish_change(job.organisation_id, Topic.OBJECTS)
