from typing import Any, cast

from django import forms
from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db.models import Q, QuerySet
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from accounts.models import Organisation, Role, User
from portal.forms import SearchField
from portal.people.roles import list_assignable_roles

IS_INVITED = Q(password__startswith=UNUSABLE_PASSWORD_PREFIX)
CONDITIONS_BY_STATUS = {
    "active": Q(is_active=True) & ~IS_INVITED,
    "invited": Q(is_active=True) & IS_INVITED,
    "deactivated": Q(is_active=False),
}


class AccountFilterForm(forms.Form):
    """Filters the accounts that `manager` manages."""

    search = SearchField(_("Name or e-mail"))
    organisation = forms.ModelChoiceField(
        Organisation.objects.all(),
        label=_("Organisation"),
        required=False,
        empty_label=_("All organisations"),
    )

    def __init__(self, data: QueryDict, manager: User) -> None:
        super().__init__(data)
        self.manager = manager
        if manager.role != Role.LICENCE_ADMIN:
            del self.fields["organisation"]

    def get_value(self, name: str) -> Any:
        """Returns None for an invalid field, whose error the filter bar shows."""
        return None if name in self.errors else self.cleaned_data.get(name)

    def search_users(self) -> QuerySet[User]:
        users = User.objects.visible_to(self.manager)
        if not self.is_valid():
            return users.none()
        for word in self.get_value("search").split():
            users = users.filter(Q(display_name__icontains=word) | Q(email__icontains=word))
        if organisation := self.get_value("organisation"):
            users = users.filter(organisation=organisation)
        return users.select_related("organisation", "licence")


class PeopleFilterForm(AccountFilterForm):
    role = forms.ChoiceField(label=_("Role"), required=False)
    status = forms.ChoiceField(
        label=_("Account"),
        required=False,
        choices=[
            ("", _("All accounts")),
            ("active", pgettext_lazy("account", "In use")),
            ("invited", _("Invited")),
            ("deactivated", _("Deactivated")),
        ],
    )

    def __init__(self, data: QueryDict, manager: User) -> None:
        super().__init__(data, manager)
        roles = [(role.value, role.label) for role in list_assignable_roles(manager)]
        cast(forms.ChoiceField, self.fields["role"]).choices = [("", _("All roles")), *roles]

    def filter_users(self) -> QuerySet[User]:
        users = self.search_users().filter(CONDITIONS_BY_STATUS.get(self.get_value("status"), Q()))
        if role := self.get_value("role"):
            users = users.filter(role=role)
        return users.order_by("-is_active", "display_name", "pk")
