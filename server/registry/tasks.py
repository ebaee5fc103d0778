from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from registry.imports.runner import run_queued_job
from registry.models import ImportJob, ImportStatus

PREVIEW_RETENTION = timedelta(days=1)
JOB_RETENTION = timedelta(days=90)


@shared_task
def run_import(job_id: str) -> None:
    run_queued_job(UUID(job_id))


@shared_task
def resume_imports() -> None:
    """Picks up the jobs whose message was lost or whose worker died, and deletes expired ones."""
    jobs, now = ImportJob.objects, timezone.now()
    jobs.filter(status=ImportStatus.PREVIEWED, finished_at__lt=now - PREVIEW_RETENTION).delete()
    jobs.filter(finished_at__lt=now - JOB_RETENTION).delete()
    for job_id in jobs.filter(finished_at=None).values_list("pk", flat=True):
        run_import.delay(str(job_id))
