from uuid import UUID

from django.contrib import messages
from django.db.models import Count
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import reverse
from django.utils.translation import gettext as _

from accounts.models import Organisation, Role, User
from portal.access import PortalRequest, allow_roles
from portal.licences.filters import IS_LICENSABLE, build_status_counts
from portal.licences.forms import OrganisationForm
from portal.pagination import get_page

FORM_TEMPLATE = "portal/licences/organisation_form.html"


@allow_roles(Role.LICENCE_ADMIN)
def list_organisations(request: PortalRequest) -> HttpResponse:
    page = get_page(
        request, Organisation.objects.annotate(user_count=Count("users")).order_by("name")
    )
    users = User.objects.filter(IS_LICENSABLE, organisation__in=page.rows)
    counts = users.values("organisation").annotate(**build_status_counts())
    counts_by_id = {row["organisation"]: row for row in counts}
    rows = [(organisation, counts_by_id.get(organisation.pk)) for organisation in page.rows]
    return render(request, "portal/licences/organisations.html", {"page": page, "rows": rows})


@allow_roles(Role.LICENCE_ADMIN)
def create_organisation(request: PortalRequest) -> HttpResponse:
    form = OrganisationForm(request.POST or None)
    if form.is_valid():
        query = {"organisation": str(form.save().pk), "role": Role.SUPERVISOR.value}
        messages.success(
            request, _("The organisation is created. Now invite its first supervisor.")
        )
        return redirect(reverse("portal:people:invite", query=query))
    return render(request, FORM_TEMPLATE, {"form": form, "title": _("New organisation")})


@allow_roles(Role.LICENCE_ADMIN)
def rename_organisation(request: PortalRequest, pk: UUID) -> HttpResponse:
    form = OrganisationForm(request.POST or None, instance=get_object_or_404(Organisation, pk=pk))
    if form.is_valid():
        form.save()
        messages.success(request, _("The organisation is renamed."))
        return redirect("portal:licences:organisations")
    return render(request, FORM_TEMPLATE, {"form": form, "title": _("Rename organisation")})
