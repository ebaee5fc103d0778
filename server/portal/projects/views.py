from uuid import UUID

from django.contrib import messages
from django.db import transaction
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import reverse
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import Role
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.map.features import Marker
from portal.map.record_features import build_project_circle, build_registration_marker
from portal.pagination import get_page
from portal.projects.forms import DEFAULT_RADIUS_M, ProjectForm, ProjectSearchForm
from portal.projects.queries import list_projects_with_activity
from portal.registrations.presentation import load_category_names
from portal.workorders.queries import list_orders_by_urgency
from projects.models import Project
from registrations.models import Photo, Registration

MAPPED_REGISTRATION_COUNT = 100
LISTED_RECORD_COUNT = 5
PHOTO_PAGE_SIZE = 12


@allow_roles(*READER_ROLES)
def list_projects(request: PortalRequest) -> HttpResponse:
    filter_form = ProjectSearchForm(request.GET)
    projects = list_projects_with_activity(request.user).prefetch_related("clients")
    matches = projects.none()
    if filter_form.is_valid():
        matches = projects.filter(name__icontains=filter_form.cleaned_data["search"])
    page = get_page(request, matches)
    context = {
        "filter_form": filter_form,
        "has_projects": projects.exists(),
        "page": page,
        "features": [*map(build_project_circle, page.rows), *map(_build_marker, page.rows)],
    }
    return render(request, "portal/projects/index.html", context)


@allow_roles(*READER_ROLES)
def show_project(request: PortalRequest, pk: UUID) -> HttpResponse:
    user = request.user
    project = get_object_or_404(list_projects_with_activity(user), pk=pk)
    registrations = Registration.objects.visible_to(user).exclude_deleted().filter_by_project(pk)
    newest = list(registrations.order_by("-created_at", "-pk")[:MAPPED_REGISTRATION_COUNT])
    category_names = load_category_names(user)
    markers = [build_registration_marker(registration, category_names) for registration in newest]
    photos = Photo.objects.visible_to(user).exclude_deleted().filter(project=pk, registration=None)
    map_notice = ""
    if registrations[MAPPED_REGISTRATION_COUNT:].exists():
        map_notice = _("Showing the newest %(count)s registrations.") % {"count": len(newest)}
    context = {
        "project": project,
        "map_notice": map_notice,
        "features": [build_project_circle(project), *markers],
        "registrations": newest[:LISTED_RECORD_COUNT],
        "category_names": category_names,
        "orders": list_orders_by_urgency(user).filter(project=pk)[:LISTED_RECORD_COUNT],
        "page": get_page(request, photos.order_by("-created_at", "pk"), PHOTO_PAGE_SIZE),
    }
    return render(request, "portal/projects/detail.html", context)


@allow_roles(Role.SUPERVISOR)
def create_project(request: PortalRequest) -> HttpResponse:
    project = Project(
        organisation_id=request.user.organisation_id,
        created_by=request.user,
        radius_m=DEFAULT_RADIUS_M,
    )
    return _handle_form(request, project)


@allow_roles(Role.SUPERVISOR)
@transaction.atomic
def edit_project(request: PortalRequest, pk: UUID) -> HttpResponse:
    return _handle_form(request, _lock_project(request, pk))


@allow_roles(Role.SUPERVISOR)
@require_POST
@transaction.atomic
def delete_project(request: PortalRequest, pk: UUID) -> HttpResponse:
    _lock_project(request, pk).soft_delete()
    messages.success(request, _("The project is deleted."))
    return redirect("portal:projects:index")


def _build_marker(project: Project) -> Marker:
    return Marker(
        id=str(project.pk),
        lat=project.center_lat,
        lon=project.center_lon,
        label=project.name,
        icon="mdiFolderMarker",
        tone="info",
        href=reverse("portal:projects:detail", args=[project.pk]),
    )


def _lock_project(request: PortalRequest, pk: UUID) -> Project:
    """The lock keeps a save from undoing a deletion that arrives from a phone meanwhile."""
    projects = Project.objects.visible_to(request.user).exclude_deleted()
    return get_object_or_404(projects.select_for_update(no_key=True), pk=pk)


@transaction.atomic
def _handle_form(request: PortalRequest, project: Project) -> HttpResponse:
    form = ProjectForm(request.POST or None, project)
    if form.is_valid():
        form.save()
        messages.success(request, _("The project is saved."))
        return redirect("portal:projects:detail", project.pk)
    return render(request, "portal/projects/form.html", {"form": form})
