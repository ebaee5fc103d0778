from datetime import timedelta
from functools import cached_property
from typing import cast

from django import forms
from django.db.models import Q
from django.http import QueryDict
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User
from portal.forms import SearchField
from registry.kinds import KINDS_BY_KEY, get_kind_name
from registry.models import (
    RegistryObject,
    RegistryObjectQuerySet,
    list_used_kinds,
)


class ObjectFilterForm(forms.Form):
    search = SearchField(_("Name, reference or id"))
    kind = forms.ChoiceField(label=_("Object type"), required=False)
    last_work = forms.ChoiceField(
        label=_("Last work"),
        required=False,
        choices=[
            ("", _("Any time")),
            ("recent", _("In the last 30 days")),
            ("stale", _("Not in the last year")),
            ("never", _("No work yet")),
        ],
    )

    def __init__(self, data: QueryDict, user: User) -> None:
        super().__init__(data)
        self.visible_objects = RegistryObject.objects.visible_to(user).exclude_deleted()
        choices = [("", _("All types")), *_list_kind_choices(user)]
        cast(forms.ChoiceField, self.fields["kind"]).choices = choices

    @cached_property
    def has_objects(self) -> bool:
        return self.visible_objects.exists()

    @property
    def needs_sorting(self) -> bool:
        """Whether no index gives the order of `filter_objects`."""
        return self.is_valid() and any(self.cleaned_data[name] for name in ("search", "last_work"))

    def filter_objects(self) -> RegistryObjectQuerySet:
        if not self.is_valid():
            return self.visible_objects.none()
        search_text, last_work = self.cleaned_data["search"], self.cleaned_data["last_work"]
        objects = self.visible_objects.filter_by_text(search_text).filter(
            _build_work_filter(last_work)
        )
        if kind := self.cleaned_data["kind"]:
            objects = objects.filter(kind=kind)
        if self.needs_sorting:
            # In index order, PostgreSQL would read every kind that precedes the first match.
            return objects.order_by("name", "pk")
        return objects.order_by("kind", "name", "pk")


def _list_kind_choices(user: User) -> list[tuple[str, str]]:
    # A client gets the standard kinds, since a free-text kind may belong to a hidden object.
    kinds = KINDS_BY_KEY if user.role == Role.CLIENT else list_used_kinds(user.organisation_id)
    return [(kind, get_kind_name(kind)) for kind in sorted(kinds, key=get_kind_name)]


def _build_work_filter(last_work: str) -> Q:
    match last_work:
        case "recent":
            return Q(last_work_at__gte=timezone.now() - timedelta(days=30))
        case "stale":
            return ~Q(last_work_at__gte=timezone.now() - timedelta(days=365))
        case "never":
            return Q(last_work_at=None)
        case _:
            return Q()
