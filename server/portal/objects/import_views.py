from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.http import HttpResponse, StreamingHttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST
from django_htmx.http import HttpResponseClientRefresh

from accounts.models import Role
from common.exports.responses import build_download
from common.exports.tables import Column, Sheet
from common.exports.xlsx import stream_xlsx
from portal.access import PortalRequest, allow_roles
from portal.exports import FETCH_SIZE, build_file_name
from portal.objects.import_forms import FileImportForm, NvdbImportForm
from portal.pagination import get_page
from registry.causes import RejectionCause
from registry.imports import jobs
from registry.imports.nvdb import NvdbQuery
from registry.kinds import KINDS
from registry.models import ImportJob
from roads.models import Municipality, RoadArea

LISTED_JOB_COUNT = 10
PREVIEW_ROW_COUNT = 10
REJECTED_PAGE_SIZE = 10


@allow_roles(Role.SUPERVISOR)
def import_file(request: PortalRequest) -> HttpResponse:
    form = FileImportForm(request.POST or None, request.FILES or None)
    return _handle_form(request, form, "portal/objects/import_file.html")


@allow_roles(Role.SUPERVISOR)
def import_from_nvdb(request: PortalRequest) -> HttpResponse:
    form = NvdbImportForm(request.POST or None)
    return _handle_form(request, form, "portal/objects/import_nvdb.html")


@allow_roles(Role.SUPERVISOR)
def show_import(request: PortalRequest, pk: UUID) -> HttpResponse:
    job = _get_job(request, pk)
    context = {
        "job": job,
        "source": _describe_query(NvdbQuery(**job.nvdb_query)) if job.nvdb_query else job.file_name,
        "preview_rows": job.staged_rows.all()[:PREVIEW_ROW_COUNT],
        **_build_rejection_context(request, job),
    }
    return render(request, "portal/objects/import_detail.html", context)


@allow_roles(Role.SUPERVISOR)
def show_progress(request: PortalRequest, pk: UUID) -> HttpResponse:
    job = _get_job(request, pk)
    if not job.is_active:
        return HttpResponseClientRefresh()
    return render(request, "portal/objects/import_progress.html", {"job": job})


@allow_roles(Role.SUPERVISOR)
@require_POST
def confirm_import(request: PortalRequest, pk: UUID) -> HttpResponse:
    jobs.confirm_import(actor=request.user, job_id=pk)
    return redirect("portal:objects:import", pk)


@allow_roles(Role.SUPERVISOR)
def export_rejected_rows(request: PortalRequest, pk: UUID) -> StreamingHttpResponse:
    rejected_rows = _get_job(request, pk).rejected_rows.iterator(FETCH_SIZE)
    labels = {cause.value: str(cause.label) for cause in RejectionCause}
    sheet = Sheet(
        _("Rejected rows"),
        [
            Column(_("Sheet"), 24),
            Column(_("Row"), 12, 0),
            Column(_("Cause"), 64),
            Column(_("Value"), 40),
        ],
        ([row.sheet, row.row_number, labels[row.cause], row.value] for row in rejected_rows),
    )
    return build_download(build_file_name(sheet.title, "xlsx"), stream_xlsx([sheet]))


def _get_job(request: PortalRequest, pk: UUID) -> ImportJob:
    return get_object_or_404(ImportJob.objects.visible_to(request.user), pk=pk)


def _handle_form(
    request: PortalRequest, form: FileImportForm | NvdbImportForm, template_name: str
) -> HttpResponse:
    if form.is_valid():
        try:
            return redirect("portal:objects:import", form.start_preview(request.user).pk)
        except ValidationError as error:
            form.add_error(None, error)
    recent_jobs = ImportJob.objects.visible_to(request.user).select_related("created_by")
    context = {"form": form, "jobs": recent_jobs[:LISTED_JOB_COUNT], "kinds": KINDS}
    return render(request, template_name, context)


def _describe_query(query: NvdbQuery) -> str:
    parts = [
        "NVDB",
        query.county and RoadArea.objects.filter(pk=query.county).first(),
        query.municipality and Municipality.objects.filter(pk=query.municipality).first(),
        query.contract_area,
        ", ".join(kind.name for kind in KINDS if kind.nvdb_type_id in query.type_ids),
    ]
    return " · ".join(str(part) for part in parts if part)


def _build_rejection_context(request: PortalRequest, job: ImportJob) -> dict[str, Any]:
    """Pages the rows of the cause in `?cause=`, or else those of the most frequent one."""
    counts = {} if job.is_active else job.count_rejections()
    if not counts:
        return {}
    requested_cause = request.GET.get("cause", "")
    current_cause = requested_cause if requested_cause in counts else next(iter(counts))
    rows = job.rejected_rows.filter(cause=current_cause)
    return {
        "rejection_counts": counts,
        "current_cause": current_cause,
        "page": get_page(request, rows, REJECTED_PAGE_SIZE),
    }
