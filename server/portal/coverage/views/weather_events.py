from typing import Any
from uuid import UUID

from django.contrib import messages
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils import timezone
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import Role
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.coverage.event_forms import WeatherEventForm
from portal.pagination import get_page
from route_coverage.history import save_with_history
from route_coverage.models import ChangeAction, WeatherEvent


@allow_roles(*READER_ROLES)
def list_events(request: PortalRequest) -> HttpResponse:
    events = WeatherEvent.objects.visible_to(request.user).select_related("project", "updated_by")
    return render(request, "portal/coverage/events.html", {"page": get_page(request, events)})


@allow_roles(Role.SUPERVISOR)
def create_event(request: PortalRequest) -> HttpResponse:
    latest_event = WeatherEvent.objects.visible_to(request.user).first()
    project_id = request.GET.get("project") or (latest_event and latest_event.project_id)
    event = WeatherEvent(organisation_id=request.user.organisation_id, started_at=timezone.now())
    return _handle_form(request, event, {"project": project_id})


@allow_roles(Role.SUPERVISOR)
def edit_event(request: PortalRequest, pk: UUID) -> HttpResponse:
    return _handle_form(request, _get_event(request, pk), {})


@allow_roles(Role.SUPERVISOR)
@require_POST
def end_event(request: PortalRequest, pk: UUID) -> HttpResponse:
    event = _get_event(request, pk)
    if event.is_ongoing:
        event.ended_at, event.updated_by = timezone.now(), request.user
        save_with_history(event, actor=request.user, edit_action=ChangeAction.ENDED)
        messages.success(request, _("The weather event has ended."))
    return redirect("portal:coverage:events")


@allow_roles(Role.SUPERVISOR)
@require_POST
def delete_event(request: PortalRequest, pk: UUID) -> HttpResponse:
    event = _get_event(request, pk)
    event.deleted, event.updated_by = True, request.user
    save_with_history(event, actor=request.user)
    messages.success(request, _("The weather event is deleted."))
    return redirect("portal:coverage:events")


def _get_event(request: PortalRequest, pk: UUID) -> WeatherEvent:
    return get_object_or_404(WeatherEvent.objects.visible_to(request.user).exclude_deleted(), pk=pk)


def _handle_form(
    request: PortalRequest, event: WeatherEvent, initial: dict[str, Any]
) -> HttpResponse:
    stored_name = event.name
    form = WeatherEventForm(request.POST or None, request.user, instance=event, initial=initial)
    if form.is_valid():
        save_with_history(event, actor=request.user)
        messages.success(request, _("The weather event is saved."))
        return redirect("portal:coverage:events")
    context = {"form": form, "event": event, "stored_name": stored_name}
    return render(request, "portal/coverage/event_form.html", context)
