"""Runs an import job, in a Celery worker or in a management command."""

import logging
from typing import IO
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from common.database import try_advisory_lock
from registry.causes import ImportFailedError, ImportFailure
from registry.imports.files import FileSource
from registry.imports.nvdb import NvdbQuery, iterate_nvdb_rows
from registry.imports.staging import merge_staged_rows, stage_rows
from registry.models import ImportJob, ImportStatus
from roads.nvdb.client import NvdbError

logger = logging.getLogger(__name__)


def run_queued_job(job_id: UUID) -> None:
    """Runs the job unless another process does or did, so a repeated message is harmless."""
    with try_advisory_lock(get_lock_key(job_id)) as is_locked:
        job = ImportJob.objects.filter(pk=job_id).first()
        if job is None or not is_locked:
            return
        if job.status == ImportStatus.QUEUED:
            _run_job(job, file=None)
        elif job.status == ImportStatus.RUNNING:
            # Its process has died. A retry could end the same way forever.
            _fail_job(job, ImportFailure.INTERRUPTED)


def run_new_job(job: ImportJob, file: IO[bytes] | None = None) -> None:
    """Saves `job` and runs it in this process."""
    with try_advisory_lock(get_lock_key(job.pk)):
        _run_job(job, file)


def get_lock_key(job_id: UUID) -> int:
    return int.from_bytes(job_id.bytes[:8], signed=True)


def _run_job(job: ImportJob, file: IO[bytes] | None) -> None:
    job.status = ImportStatus.RUNNING
    job.save()
    try:
        if not job.is_staged:
            _stage_source(job, file)
        with transaction.atomic():
            merge_staged_rows(job)
            _finish_job(job, ImportStatus.PREVIEWED if job.is_dry_run else ImportStatus.SUCCEEDED)
    except ImportFailedError as error:
        _fail_job(job, error.failure, error.row_number)
    except NvdbError as error:
        logger.warning("Import %s failed: %s", job.pk, error)
        _fail_job(job, ImportFailure.NVDB_UNAVAILABLE)
    except Exception:
        _fail_job(job, ImportFailure.INTERRUPTED)
        raise


def _stage_source(job: ImportJob, file: IO[bytes] | None) -> None:
    if job.nvdb_query:
        stage_rows(job, iterate_nvdb_rows(NvdbQuery(**job.nvdb_query)))
        return
    with file or job.file.open("rb") as stream:
        source = FileSource(stream, job.default_kind)
    stage_rows(job, source.iterate_rows())
    job.skipped_sheets = source.skipped_sheets


def _fail_job(job: ImportJob, failure: ImportFailure, row_number: int | None = None) -> None:
    job.failure, job.failure_row_number = failure, row_number
    job.created_count = job.updated_count = job.unchanged_count = job.rejected_count = 0
    job.rejected_rows.all().delete()
    _finish_job(job, ImportStatus.FAILED)


def _finish_job(job: ImportJob, status: ImportStatus) -> None:
    if status != ImportStatus.PREVIEWED:
        job.staged_rows.all().delete()
    job.file.delete(save=False)
    job.status, job.finished_at, job.progress_percent = status, timezone.now(), 100
    job.save()
