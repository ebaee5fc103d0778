"""Declares which roles may use a view. PortalMiddleware refuses a view that declares none."""

from collections.abc import Callable
from typing import Any, TypeVar

from django.http import HttpRequest
from django_htmx.middleware import HtmxDetails

from accounts.models import Role, User
from registrations.models import PhotoQuerySet, RegistrationQuerySet
from tracks.models import TrackQuerySet

View = TypeVar("View", bound=Callable[..., Any])
Records = TypeVar("Records", PhotoQuerySet, RegistrationQuerySet, TrackQuerySet)

READER_ROLES = (Role.SUPERVISOR, Role.CLIENT)
ACCOUNT_MANAGER_ROLES = (Role.SUPERVISOR, Role.LICENCE_ADMIN)


class PortalRequest(HttpRequest):
    """The request of a view that is decorated with `allow_roles`."""

    user: User
    htmx: HtmxDetails


def allow_roles(*roles: Role) -> Callable[[View], View]:
    """Opens a view to `roles`. A public view uses Django's `login_not_required` instead."""

    def mark_view(view: View) -> View:
        vars(view)["allowed_roles"] = roles
        return view

    return mark_view


def filter_viewable(records: Records, user: User) -> Records:
    """Only a supervisor can open evidence that its author has deleted."""
    visible_records = records.visible_to(user)
    return visible_records if user.role == Role.SUPERVISOR else visible_records.exclude_deleted()
