"""Starts and confirms a supervisor's imports, which then run in Celery."""

from dataclasses import asdict
from pathlib import PurePath
from uuid import UUID

from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from accounts.models import User
from accounts.permissions import check_supervisor
from common.jobs import enqueue_task
from registry.causes import ImportFailure
from registry.imports import limits
from registry.imports.nvdb import NvdbQuery
from registry.imports.staging import STAGED_PROGRESS_PERCENT
from registry.models import ImportJob, ImportStatus
from registry.tasks import run_import


def start_file_import(
    *, actor: User, file: "File[bytes]", default_kind: str = "", is_dry_run: bool = True
) -> ImportJob:
    job = _build_job(actor, is_dry_run)
    if file.size > limits.MAX_FILE_BYTES:
        raise ValidationError({"file": ImportFailure.FILE_TOO_LARGE.label})
    job.default_kind = default_kind
    job.file_name = PurePath(file.name or "").name
    job.file.save(str(job.pk), file, save=False)
    return _queue_job(job)


def start_nvdb_import(*, actor: User, query: NvdbQuery, is_dry_run: bool = True) -> ImportJob:
    job = _build_job(actor, is_dry_run)
    if not query.type_ids:
        raise ValidationError(_("Choose at least one object type."), code="missing_type")
    if not query.get_area_parameters():
        message = _("Choose a county, a municipality or a contract area.")
        raise ValidationError(message, code="missing_area")
    job.nvdb_query = asdict(query)
    return _queue_job(job)


@transaction.atomic
def confirm_import(*, actor: User, job_id: UUID) -> ImportJob:
    """Applies the rows of a preview. It does nothing in another status, as after a double click."""
    check_supervisor(actor)
    job = get_object_or_404(ImportJob.objects.visible_to(actor).select_for_update(), pk=job_id)
    if job.status != ImportStatus.PREVIEWED:
        return job
    job.is_dry_run, job.finished_at, job.progress_percent = False, None, STAGED_PROGRESS_PERCENT
    return _queue_job(job)


def _build_job(actor: User, is_dry_run: bool) -> ImportJob:
    check_supervisor(actor)
    return ImportJob(organisation_id=actor.organisation_id, created_by=actor, is_dry_run=is_dry_run)


def _queue_job(job: ImportJob) -> ImportJob:
    job.status = ImportStatus.QUEUED
    job.save()
    enqueue_task(run_import, str(job.pk))
    return job
