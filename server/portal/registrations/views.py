from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render

from accounts.models import Role
from portal.access import READER_ROLES, PortalRequest, allow_roles, filter_viewable
from portal.map.record_features import build_registration_marker
from portal.pagination import get_page
from portal.registrations.filters import RegistrationFilterForm
from portal.registrations.history import build_history
from portal.registrations.presentation import load_category_names
from portal.registrations.queries import annotate_details, list_photos
from registrations.models import Registration


@allow_roles(*READER_ROLES)
def list_registrations(request: PortalRequest) -> HttpResponse:
    form = RegistrationFilterForm(request.GET, request.user)
    context = {
        "form": form,
        "page": get_page(request, annotate_details(form.filter_registrations(), request.user)),
        "category_names": load_category_names(request.user),
        "can_order": request.user.role == Role.SUPERVISOR and not form.shows_deleted,
    }
    return render(request, "portal/registrations/index.html", context)


@allow_roles(*READER_ROLES)
def show_registration(request: PortalRequest, pk: UUID) -> HttpResponse:
    registrations = filter_viewable(Registration.objects.all(), request.user)
    registration = get_object_or_404(annotate_details(registrations, request.user), pk=pk)
    category_names = load_category_names(request.user)
    marker = build_registration_marker(registration, category_names)
    context = {
        "registration": registration,
        "marker": marker,
        "features": [marker],
        "photos": list_photos(registration),
        "history": build_history(registration, request.user, category_names),
    }
    return render(request, "portal/registrations/detail.html", context)
