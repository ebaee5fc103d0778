from django.http import HttpResponse
from django.shortcuts import render

from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.coverage.filters import HistoryFilterForm
from portal.pagination import get_page

CHANGES_PER_PAGE = 20


@allow_roles(*READER_ROLES)
def list_changes(request: PortalRequest) -> HttpResponse:
    form = HistoryFilterForm(request.GET, request.user)
    page = get_page(request, form.filter_changes(), CHANGES_PER_PAGE)
    return render(request, "portal/coverage/history.html", {"filter_form": form, "page": page})
