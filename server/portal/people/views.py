from copy import copy
from uuid import UUID

from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.db.models import OuterRef, Subquery
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import reverse
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import AccessToken, Role, User
from portal.access import ACCOUNT_MANAGER_ROLES, PortalRequest, allow_roles
from portal.account.models import PasswordMail
from portal.account.services import queue_password_mail, save_account
from portal.pagination import get_page
from portal.people.filters import PeopleFilterForm
from portal.people.forms import InvitationForm, PersonForm
from portal.redirects import get_return_url
from workorders.models import IS_OPEN, WorkOrder


@allow_roles(*ACCOUNT_MANAGER_ROLES)
def list_people(request: PortalRequest) -> HttpResponse:
    filter_form = PeopleFilterForm(request.GET, request.user)
    use_times = AccessToken.objects.filter(user=OuterRef("pk")).values("last_used_at")
    people = filter_form.filter_users().annotate(last_online_at=Subquery(use_times[:1]))
    context = {"filter_form": filter_form, "page": get_page(request, people)}
    return render(request, "portal/people/index.html", context)


@allow_roles(*ACCOUNT_MANAGER_ROLES)
def invite_person(request: PortalRequest) -> HttpResponse:
    initial = {name: request.GET[name] for name in ("organisation", "role") if name in request.GET}
    form = InvitationForm(request.POST or None, manager=request.user, initial=initial)
    if form.is_valid():
        return _send_link(request, form.save_person())
    return render(request, "portal/people/invite.html", {"form": form})


@allow_roles(*ACCOUNT_MANAGER_ROLES)
def edit_person(request: PortalRequest, pk: UUID) -> HttpResponse:
    person = _get_person(request, pk)
    # Validation writes to the form's instance, and the rest of the page shows the stored values.
    form = PersonForm(request.POST or None, manager=request.user, instance=copy(person))
    if form.is_valid():
        if form.save_person().email != person.email:
            return _send_link(request, form.instance)
        messages.success(request, _("The account is saved."))
        return redirect("portal:people:detail", pk)
    orders = WorkOrder.objects.visible_to(request.user).exclude_deleted().filter(assignee=person)
    context = {
        "form": form,
        "person": person,
        "latest_mail": PasswordMail.objects.filter(recipient=person).last(),
        "open_order_count": orders.filter(IS_OPEN).count(),
    }
    return render(request, "portal/people/detail.html", context)


@allow_roles(*ACCOUNT_MANAGER_ROLES)
@require_POST
def send_password_link(request: PortalRequest, pk: UUID) -> HttpResponse:
    return _send_link(request, _get_person(request, pk))


@allow_roles(*ACCOUNT_MANAGER_ROLES)
@require_POST
def set_activation(request: PortalRequest, pk: UUID, is_active: bool) -> HttpResponse:
    person = _get_person(request, pk)
    if person == request.user:
        raise PermissionDenied
    person.is_active = is_active
    save_account(person, actor=request.user, update_fields=["is_active"])
    message = _("%(name)s can sign in again.") if is_active else _("%(name)s is deactivated.")
    messages.success(request, message % {"name": person.display_name})
    return redirect("portal:people:detail", pk)


@allow_roles(*Role)
@require_POST
def sign_out_phone(request: PortalRequest, pk: UUID) -> HttpResponse:
    get_object_or_404(AccessToken, pk=pk, user__in=User.objects.visible_to(request.user)).delete()
    messages.success(request, _("The phone is signed out."))
    return redirect(get_return_url(request, reverse("portal:account:index")))


def _get_person(request: PortalRequest, pk: UUID) -> User:
    people = User.objects.visible_to(request.user).select_related("organisation", "licence")
    return get_object_or_404(people, pk=pk)


def _send_link(request: PortalRequest, person: User) -> HttpResponse:
    if queue_password_mail(person):
        messages.success(request, _("A link is on its way to %(email)s.") % {"email": person.email})
    else:
        messages.error(request, _("Several links have just been sent. Try again in an hour."))
    return redirect("portal:people:detail", person.pk)
