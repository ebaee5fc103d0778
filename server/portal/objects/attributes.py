"""A form field that edits an object's attributes as rows of name and value."""

from typing import Any

from django import forms
from django.utils.text import normalize_newlines
from django.utils.translation import gettext as _

Rows = list[tuple[str, str]]


class AttributesWidget(forms.Widget):
    template_name = "portal/objects/attributes_widget.html"
    use_fieldset = True

    def format_value(self, value: Any) -> Any:
        return value or [("", "")]

    def value_from_datadict(self, data: Any, files: Any, name: str) -> Rows:
        return list(zip(data.getlist(f"{name}_name"), data.getlist(f"{name}_value"), strict=False))


class AttributesField(forms.Field):
    widget = AttributesWidget

    def to_python(self, value: Rows | None) -> dict[str, str]:
        text_field = forms.CharField(required=False)
        attributes: dict[str, str] = {}
        for row in value or []:
            name, text = map(text_field.clean, row)
            if name in attributes:
                message = _("Two attributes are named “%(name)s”.")
                raise forms.ValidationError(message, params={"name": name})
            if name:
                attributes[name] = normalize_newlines(text)
            elif text:
                raise forms.ValidationError(_("Give each attribute a name."))
        return attributes
