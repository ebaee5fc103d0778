from uuid import UUID

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpResponse
from django.shortcuts import redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import Role
from portal.access import PortalRequest, allow_roles
from portal.map.record_features import build_registration_marker
from portal.registrations.presentation import load_category_names
from portal.workorders.forms import OrderForm, ReassignmentForm, parse_ids
from portal.workorders.picker_views import build_picker_context
from portal.workorders.prefill import get_stored_values, list_findings, suggest_values
from portal.workorders.queries import get_order
from workorders import services


@allow_roles(Role.SUPERVISOR)
def create_order(request: PortalRequest) -> HttpResponse:
    # The registrations table posts its selected findings here, which only fills in the form.
    data = request.POST if "title" in request.POST else None
    initial = suggest_values(request.user, request.POST or request.GET)
    return _handle_form(request, OrderForm(data, supervisor=request.user, initial=initial))


@allow_roles(Role.SUPERVISOR)
def edit_order(request: PortalRequest, pk: UUID) -> HttpResponse:
    order = get_order(request.user, pk)
    form = OrderForm(
        request.POST or None, supervisor=request.user, initial=get_stored_values(order), order=order
    )
    return _handle_form(request, form)


@allow_roles(Role.SUPERVISOR)
@require_POST
def reassign_order(request: PortalRequest, pk: UUID) -> HttpResponse:
    form = ReassignmentForm(request.POST, request.user, get_order(request.user, pk))
    if form.is_valid():
        assignee = form.cleaned_data["assignee"]
        services.reassign_order(actor=request.user, order_id=pk, assignee=assignee)
        messages.success(request, _("The order is assigned to %(name)s.") % {"name": assignee})
    else:
        messages.error(request, _("Choose an active field worker."))
    return redirect("portal:workorders:detail", pk)


@allow_roles(Role.SUPERVISOR)
@require_POST
def reopen_order(request: PortalRequest, pk: UUID) -> HttpResponse:
    services.reopen_completed_order(actor=request.user, order_id=pk)
    messages.success(request, _("The order is open again."))
    return redirect("portal:workorders:detail", pk)


@allow_roles(Role.SUPERVISOR)
@require_POST
def delete_order(request: PortalRequest, pk: UUID) -> HttpResponse:
    services.delete_order(actor=request.user, order_id=pk)
    messages.success(request, _("The order is deleted."))
    return redirect("portal:workorders:index")


def _handle_form(request: PortalRequest, form: OrderForm) -> HttpResponse:
    if form.is_valid():
        try:
            order = form.save_order()
        except ValidationError as error:
            form.add_error(None, error)
        else:
            messages.success(request, _("The order is saved."))
            return redirect("portal:workorders:detail", order.pk)
    findings = list_findings(request.user, parse_ids(form["findings"].value()))
    category_names = load_category_names(request.user)
    context = {
        "form": form,
        "order": form.order,
        "findings": findings,
        "finding_ids": [finding.pk for finding in findings],
        "category_names": category_names,
        "features": [build_registration_marker(finding, category_names) for finding in findings],
        **build_picker_context(request, parse_ids(form["registry_objects"].value())),
    }
    return render(request, "portal/workorders/form.html", context)
