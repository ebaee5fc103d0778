from dataclasses import replace
from typing import Any

from django import forms
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _

from common import limits
from portal.conflicts import ConflictCheckMixin
from portal.objects.attributes import AttributesField
from registry.models import KIND_MAX_LENGTH, NAME_MAX_LENGTH, RegistryObject
from registry.positions import normalise_reference
from registry.services import ObjectFields

# The suggestions are in kind_suggestions.html.
KIND_INPUT = forms.TextInput({"list": "kind-suggestions", "autocomplete": "off"})


class ObjectForm(ConflictCheckMixin, forms.Form):
    name = forms.CharField(label=_("Name"), max_length=NAME_MAX_LENGTH)
    kind = forms.CharField(
        label=_("Object type"),
        max_length=KIND_MAX_LENGTH,
        help_text=_("Choose a type, or enter your own."),
        widget=KIND_INPUT,
    )
    road_ref = forms.CharField(
        label=_("Road reference"),
        required=False,
        max_length=limits.ROAD_REFERENCE_LABEL_MAX_LENGTH,
        help_text=_("Enter a reference such as EV6 S141D1 m4219, or click the map."),
    )
    lat = forms.FloatField(label=_("Latitude"), required=False, min_value=-90, max_value=90)
    lon = forms.FloatField(label=_("Longitude"), required=False, min_value=-180, max_value=180)
    attributes = AttributesField(label=_("Attributes"), required=False)

    def __init__(self, data: QueryDict | None, registry_object: RegistryObject | None) -> None:
        super().__init__(data, initial=_get_initial(registry_object) if registry_object else None)

    def clean(self) -> None:
        for name, other_name in (("lat", "lon"), ("lon", "lat")):
            if self.data.get(other_name) and not self.data.get(name):
                self.add_error(name, _("Enter both coordinates, or neither."))

    def build_fields(self) -> ObjectFields:
        fields = ObjectFields(**self.cleaned_data)
        return replace(fields, lat=None, lon=None) if self._is_moved_by_reference() else fields

    def _is_moved_by_reference(self) -> bool:
        """A reference that replaces another moves the object, unless the coordinates change too."""
        old_reference = self.initial.get("road_ref")
        new_reference = normalise_reference(self.cleaned_data["road_ref"])
        is_replaced = bool(old_reference) and new_reference not in ("", old_reference)
        return is_replaced and {"lat", "lon"}.isdisjoint(self.changed_data)


def _get_initial(registry_object: RegistryObject) -> dict[str, Any]:
    return forms.model_to_dict(registry_object, ["name", "road_ref", "lat", "lon"]) | {
        "kind": registry_object.kind_name,
        "attributes": sorted(registry_object.attributes.items()),
    }
