from typing import Any
from uuid import UUID

from django.http import HttpResponse, StreamingHttpResponse
from django.shortcuts import get_object_or_404, render
from django.utils.text import slugify

from common.exports.responses import build_download
from common.exports.xlsx import stream_xlsx
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.coverage.filters import PeriodForm, ReportFilterForm
from portal.coverage.reports.order_pdf import render_order_pdf
from portal.coverage.reports.project_pdf import render_project_pdf
from portal.coverage.reports.project_report import ProjectReport
from portal.coverage.reports.sheets import list_sheets
from portal.coverage.views.history import CHANGES_PER_PAGE
from portal.exports import build_file_name
from portal.pagination import get_page
from portal.parameters import clean_parameters
from projects.models import Project
from workorders.models import WorkOrder


@allow_roles(*READER_ROLES)
def show_report(request: PortalRequest) -> HttpResponse:
    form = ReportFilterForm(request.GET, request.user)
    context: dict[str, Any] = {"filter_form": form}
    if form.is_valid():
        report = ProjectReport(
            request.user, form.cleaned_data["project"], form.get_period(), includes_trips=False
        )
        context |= {"report": report, "page": get_page(request, report.changes, CHANGES_PER_PAGE)}
    return render(request, "portal/coverage/report.html", context)


@allow_roles(*READER_ROLES)
def download_project_pdf(request: PortalRequest, pk: UUID) -> StreamingHttpResponse:
    report = _build_report(request, pk)
    return build_download(_get_file_name(report, "pdf"), [render_project_pdf(report)])


@allow_roles(*READER_ROLES)
def download_project_xlsx(request: PortalRequest, pk: UUID) -> StreamingHttpResponse:
    report = _build_report(request, pk)
    return build_download(_get_file_name(report, "xlsx"), stream_xlsx(list_sheets(report)))


@allow_roles(*READER_ROLES)
def download_order_pdf(request: PortalRequest, pk: UUID) -> StreamingHttpResponse:
    order = get_object_or_404(WorkOrder.objects.visible_to(request.user).exclude_deleted(), pk=pk)
    return build_download(
        build_file_name(order.title, "pdf"), [render_order_pdf(request.user, order)]
    )


def _build_report(request: PortalRequest, project_id: UUID) -> ProjectReport:
    project = get_object_or_404(Project.objects.visible_to(request.user), pk=project_id)
    form = PeriodForm(request.GET)
    clean_parameters(form)
    return ProjectReport(request.user, project, form.get_period())


def _get_file_name(report: ProjectReport, suffix: str) -> str:
    title = f"{report.project.name} {report.period.first_day} {report.period.last_day}"
    return f"{slugify(title, allow_unicode=True)}.{suffix}"
