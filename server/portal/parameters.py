"""Query parameters that scripts and export links set."""

from typing import Any

from django import forms
from django.core.exceptions import BadRequest

MAX_ZOOM = 19


class ViewportForm(forms.Form):
    west = forms.FloatField(min_value=-180, max_value=180)
    south = forms.FloatField(min_value=-90, max_value=90)
    east = forms.FloatField(min_value=-180, max_value=180)
    north = forms.FloatField(min_value=-90, max_value=90)
    zoom = forms.IntegerField(min_value=0, max_value=MAX_ZOOM)


class CoordinateForm(forms.Form):
    lat = forms.FloatField(min_value=-90, max_value=90)
    lon = forms.FloatField(min_value=-180, max_value=180)


def clean_parameters(form: forms.Form) -> dict[str, Any]:
    """Raises BadRequest for invalid data, since the response has no form to show errors in."""
    if not form.is_valid():
        raise BadRequest(f"Invalid query parameters: {', '.join(form.errors)}.")
    return form.cleaned_data
