from datetime import date
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator
from django.forms.renderers import TemplatesSetting
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from accounts.models import User
from projects.models import Project

SEARCH_MAX_LENGTH = 200
DATE_VALIDATORS = [MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 31))]


class PortalFormRenderer(TemplatesSetting):
    form_template_name = "portal/forms/form.html"
    field_template_name = "portal/forms/field.html"


class DateInput(forms.DateInput):
    """The browser's date picker, which takes ISO 8601 in every language."""

    input_type = "date"

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        super().__init__(attrs, format="%Y-%m-%d")


class DateTimeInput(forms.DateTimeInput):
    input_type = "datetime-local"

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        super().__init__(attrs, format="%Y-%m-%dT%H:%M")


class DateField(forms.DateField):
    """Refuses a mistyped year, such as the 0027 that a browser makes of "27"."""

    widget = DateInput
    default_validators = [*DATE_VALIDATORS]


class SearchField(forms.CharField):
    def __init__(self, placeholder: StrOrPromise) -> None:
        super().__init__(
            label=_("Search"),
            required=False,
            max_length=SEARCH_MAX_LENGTH,
            widget=forms.SearchInput({"placeholder": placeholder}),
        )


class ProjectField(forms.ModelChoiceField[Project]):
    """Offers the projects that `user` may see."""

    def __init__(self, user: User, **options: Any) -> None:
        projects = Project.objects.visible_to(user).exclude_deleted()
        super().__init__(projects, label=_("Project"), **options)
