"""Django admin is for operators. Licences are changed in the portal, which keeps the audit log."""

from typing import Any

from django.contrib import admin
from django.contrib.auth.admin import UserAdmin as BaseUserAdmin
from django.contrib.auth.models import Group
from django.http import HttpRequest

from accounts.models import Organisation, User

PROFILE_FIELDS = ("email", "display_name", "organisation", "role")

admin.site.site_header = "Vegmeter operations"
admin.site.unregister(Group)
admin.site.register(Organisation)


@admin.register(User)
class UserAdmin(BaseUserAdmin[Any]):
    fieldsets = [
        (None, {"fields": (*PROFILE_FIELDS, "language", "password")}),
        ("Access", {"fields": ("is_active", "is_staff", "is_superuser")}),
    ]
    add_fieldsets = [(None, {"fields": (*PROFILE_FIELDS, "password1", "password2")})]
    list_display = (*PROFILE_FIELDS, "is_active")
    list_filter = ("role", "is_active")
    ordering = ("email",)
    search_fields = ("email", "display_name")

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        # A moved user's phones would upload the old organisation's records to the new one.
        return ["organisation"] if obj else []
