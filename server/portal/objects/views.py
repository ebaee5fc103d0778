from dataclasses import replace
from uuid import UUID

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import Role
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.map.record_features import build_object_marker
from portal.objects.filters import ObjectFilterForm
from portal.objects.forms import ObjectForm
from portal.objects.timeline import build_timeline_context
from portal.pagination import get_page
from portal.workorders.queries import list_orders_by_urgency
from registrations.models import Registration
from registry.kinds import KINDS
from registry.models import RegistryObject
from registry.services import ObjectFields, create_object, update_object
from workorders import services as order_services

LISTED_ORDER_COUNT = 10
# Sorting reads every match, while a scan in the order of the random ids soon fills a page.
MAX_SORTED_COUNT = 5000


@allow_roles(*READER_ROLES)
def list_objects(request: PortalRequest) -> HttpResponse:
    filter_form = ObjectFilterForm(request.GET, request.user)
    objects = filter_form.filter_objects()
    is_unsorted = filter_form.needs_sorting and objects.order_by()[MAX_SORTED_COUNT:].exists()
    context = {
        "filter_form": filter_form,
        "page": get_page(request, objects.order_by("pk") if is_unsorted else objects),
        "is_unsorted": is_unsorted,
        "max_sorted_count": MAX_SORTED_COUNT,
    }
    return render(request, "portal/objects/index.html", context)


@allow_roles(*READER_ROLES)
def show_object(request: PortalRequest, pk: UUID) -> HttpResponse:
    registry_object = _get_object(request, pk)
    registrations = Registration.objects.visible_to(request.user).exclude_deleted()
    orders = list_orders_by_urgency(request.user).filter(items__registry_object=pk)
    context = {
        "registry_object": registry_object,
        "attributes": sorted(registry_object.attributes.items()),
        "features": [replace(build_object_marker(registry_object), tone="brand")],
        "orders": orders[:LISTED_ORDER_COUNT],
        "order_count": orders.count(),
        **build_timeline_context(request, registrations.filter(registry_object=pk)),
    }
    return render(request, "portal/objects/detail.html", context)


@allow_roles(Role.SUPERVISOR)
def edit_object(request: PortalRequest, pk: UUID | None = None) -> HttpResponse:
    """Creates an object if `pk` is None."""
    registry_object = _get_object(request, pk) if pk else None
    form = ObjectForm(request.POST or None, registry_object)
    if form.is_valid():
        try:
            saved_object = _save_object(request, pk, form.build_fields())
        except ValidationError as error:
            form.add_error(None, error)
        else:
            messages.success(request, _("The object is saved."))
            return redirect("portal:objects:detail", saved_object.pk)
    context = {"form": form, "registry_object": registry_object, "kinds": KINDS}
    return render(request, "portal/objects/form.html", context)


@allow_roles(Role.SUPERVISOR)
@require_POST
def delete_object(request: PortalRequest, pk: UUID) -> HttpResponse:
    order_services.delete_object(actor=request.user, object_id=pk)
    messages.success(request, _("The object is deleted."))
    return redirect("portal:objects:index")


def _get_object(request: PortalRequest, pk: UUID) -> RegistryObject:
    objects = RegistryObject.objects.visible_to(request.user).exclude_deleted()
    return get_object_or_404(objects, pk=pk)


def _save_object(request: PortalRequest, pk: UUID | None, fields: ObjectFields) -> RegistryObject:
    if pk is None:
        return create_object(actor=request.user, fields=fields)
    return update_object(actor=request.user, object_id=pk, fields=fields)
