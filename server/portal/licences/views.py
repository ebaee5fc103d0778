from django.contrib import messages
from django.http import HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from accounts.models import Role
from portal.access import PortalRequest, allow_roles
from portal.licences.filters import EventFilterForm, LicenceFilterForm
from portal.licences.forms import (
    MAX_SELECTION_COUNT,
    LicenceChangeForm,
    SelectionForm,
    suggest_last_day,
)
from portal.pagination import get_page
from portal.redirects import get_return_url


@allow_roles(Role.LICENCE_ADMIN)
def list_licences(request: PortalRequest) -> HttpResponse:
    filter_form = LicenceFilterForm(request.GET, request.user)
    context = {
        "filter_form": filter_form,
        "page": get_page(request, filter_form.filter_users()),
        **filter_form.count_statuses(),
    }
    return render(request, "portal/licences/index.html", context)


@allow_roles(Role.LICENCE_ADMIN)
def change_licences(request: PortalRequest, form_class: type[LicenceChangeForm]) -> HttpResponse:
    """Lists the selection in the query string, and changes the licences that the user confirms."""
    return_url = get_return_url(request, reverse("portal:licences:index"))
    form = form_class(request.POST or None)
    if form.is_valid():
        _report_changes(request, form, form.change_licences(request.user))
        return redirect(return_url)

    users = list(SelectionForm(request.GET, request.user).select_users()[: MAX_SELECTION_COUNT + 1])
    if len(users) > MAX_SELECTION_COUNT:
        message = _("You can change %(count)d licences at a time. Narrow the filters.")
        messages.error(request, message % {"count": MAX_SELECTION_COUNT})
        return redirect(return_url)
    people = [user for user in users if user.licence_status in form.applicable_statuses]
    form.initial = {
        "users": [str(user.pk) for user in people],
        "valid_until": suggest_last_day(people),
    }
    context = {
        "form": form,
        "people": people,
        "skipped_people": [user for user in users if user not in people],
        "return_url": return_url,
    }
    return render(request, "portal/licences/change.html", context)


def _report_changes(request: PortalRequest, form: LicenceChangeForm, changed_count: int) -> None:
    if changed_count:
        messages.success(request, form.success_message % changed_count)
    if skipped_count := len(form.cleaned_data["users"]) - changed_count:
        message = ngettext("%d licence is unchanged.", "%d licences are unchanged.", skipped_count)
        messages.warning(request, message % skipped_count)


@allow_roles(Role.LICENCE_ADMIN)
def list_events(request: PortalRequest) -> HttpResponse:
    filter_form = EventFilterForm(request.GET, request.user)
    context = {"filter_form": filter_form, "page": get_page(request, filter_form.filter_events())}
    return render(request, "portal/licences/events.html", context)
