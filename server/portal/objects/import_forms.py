from django import forms
from django.utils.translation import gettext_lazy as _

from accounts.models import User
from portal.objects.forms import KIND_INPUT
from registry.imports.jobs import start_file_import, start_nvdb_import
from registry.imports.nvdb import NvdbQuery
from registry.kinds import KINDS
from registry.models import KIND_MAX_LENGTH, ImportJob
from roads.models import Municipality, RoadArea

FILE_NAME_MAX_LENGTH = 255
CONTRACT_AREA_MAX_LENGTH = 200


class FileImportForm(forms.Form):
    file = forms.FileField(
        label=_("File"),
        max_length=FILE_NAME_MAX_LENGTH,
        help_text=_("XLSX or CSV, up to 50 MB and 500,000 rows."),
        widget=forms.FileInput({"accept": ".xlsx,.csv,.tsv,.txt"}),
    )
    default_kind = forms.CharField(
        label=_("Object type"),
        required=False,
        max_length=KIND_MAX_LENGTH,
        help_text=_("Used for rows that name no type."),
        widget=KIND_INPUT,
    )

    def start_preview(self, actor: User) -> ImportJob:
        return start_file_import(actor=actor, **self.cleaned_data)


def _list_type_choices() -> list[tuple[int, str]]:
    return [(kind.nvdb_type_id, kind.name) for kind in sorted(KINDS, key=lambda kind: kind.name)]


class MunicipalityField(forms.ModelChoiceField[Municipality]):
    def label_from_instance(self, obj: Municipality) -> str:
        # Herøy and Våler are each the name of two municipalities.
        return f"{obj.name} ({obj.number:04})"


class NvdbImportForm(forms.Form):
    type_ids = forms.TypedMultipleChoiceField(
        label=_("Object types"),
        choices=_list_type_choices,
        coerce=int,
        widget=forms.CheckboxSelectMultiple,
        error_messages={"required": _("Choose at least one object type.")},
    )
    county = forms.ModelChoiceField(
        RoadArea.objects.order_by("name"),
        label=_("County"),
        required=False,
        empty_label=_("Not selected"),
    )
    municipality = MunicipalityField(
        Municipality.objects.order_by("name"),
        label=_("Municipality"),
        required=False,
        empty_label=_("Not selected"),
    )
    contract_area = forms.CharField(
        label=_("Contract area"),
        required=False,
        max_length=CONTRACT_AREA_MAX_LENGTH,
        help_text=_("Its full name in NVDB, such as “9305 Sunnfjord 2021-2026”."),
    )

    def start_preview(self, actor: User) -> ImportJob:
        county, municipality = self.cleaned_data["county"], self.cleaned_data["municipality"]
        query = NvdbQuery(
            type_ids=self.cleaned_data["type_ids"],
            county=county and county.pk,
            municipality=municipality and municipality.pk,
            contract_area=self.cleaned_data["contract_area"],
        )
        return start_nvdb_import(actor=actor, query=query)
