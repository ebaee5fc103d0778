from uuid import UUID

from django.contrib import messages
from django.db import transaction
from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from accounts.models import Role
from portal.access import PortalRequest, allow_roles
from portal.projects.category_forms import CategoryForm, list_categories_of_type
from portal.registrations.presentation import APPEARANCE_BY_TYPE
from registrations.models import Category, RegistrationType


@allow_roles(Role.SUPERVISOR)
def list_categories(request: PortalRequest) -> HttpResponse:
    categories = Category.objects.visible_to(request.user).exclude_deleted()
    groups = [
        {
            "type": registration_type,
            "appearance": APPEARANCE_BY_TYPE[registration_type],
            "categories": [
                category for category in categories if category.type == registration_type
            ],
        }
        for registration_type in RegistrationType
    ]
    return render(request, "portal/projects/categories.html", {"groups": groups})


@allow_roles(Role.SUPERVISOR)
def create_category(request: PortalRequest, registration_type: str) -> HttpResponse:
    if registration_type not in RegistrationType.values:
        raise Http404
    category = Category(organisation_id=request.user.organisation_id, type=registration_type)
    if last_category := list_categories_of_type(category).last():
        category.sort_order = last_category.sort_order + 1
    return _handle_form(request, category)


@allow_roles(Role.SUPERVISOR)
def edit_category(request: PortalRequest, pk: UUID) -> HttpResponse:
    return _handle_form(request, _get_category(request, pk))


@allow_roles(Role.SUPERVISOR)
@require_POST
@transaction.atomic
def move_category(request: PortalRequest, pk: UUID, offset: int) -> HttpResponse:
    moved_category = _get_category(request, pk)
    categories = list(list_categories_of_type(moved_category))
    index = categories.index(moved_category)
    categories.insert(max(index + offset, 0), categories.pop(index))
    for sort_order, category in enumerate(categories):
        if category.sort_order != sort_order:
            category.sort_order = sort_order
            category.save(update_fields=["sort_order"])
    return redirect("portal:projects:categories")


@allow_roles(Role.SUPERVISOR)
@require_POST
def delete_category(request: PortalRequest, pk: UUID) -> HttpResponse:
    _get_category(request, pk).soft_delete()
    messages.success(request, _("The category is deleted."))
    return redirect("portal:projects:categories")


def _get_category(request: PortalRequest, pk: UUID) -> Category:
    return get_object_or_404(Category.objects.visible_to(request.user).exclude_deleted(), pk=pk)


def _handle_form(request: PortalRequest, category: Category) -> HttpResponse:
    form = CategoryForm(request.POST or None, instance=category)
    if form.is_valid():
        form.save()
        messages.success(request, _("The category is saved."))
        return redirect("portal:projects:categories")
    return render(request, "portal/projects/category_form.html", {"form": form})
