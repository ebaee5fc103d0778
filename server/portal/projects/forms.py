from django import forms
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User
from common import limits
from portal.conflicts import ConflictCheckMixin
from portal.forms import SearchField
from projects.models import Project
from registry.positions import COORDINATE_DECIMALS

DEFAULT_RADIUS_M = 500


class ProjectSearchForm(forms.Form):
    search = SearchField(_("Name"))


class ProjectForm(ConflictCheckMixin, forms.ModelForm[Project]):
    radius_m = forms.IntegerField(
        label=_("Radius in metres"),
        min_value=limits.PROJECT_RADIUS_MIN_M,
        max_value=limits.PROJECT_RADIUS_MAX_M,
        help_text=_("The app suggests the project for registrations inside the circle."),
    )

    class Meta:
        model = Project
        fields = ["name", "center_lat", "center_lon", "radius_m", "clients"]
        labels = {"name": _("Name"), "center_lat": _("Latitude"), "center_lon": _("Longitude")}
        help_texts = {"center_lat": _("Or click the centre on the map.")}

    def __init__(self, data: QueryDict | None, project: Project) -> None:
        super().__init__(data, instance=project)
        for name in ("center_lat", "center_lon"):
            if self.initial[name] is not None:
                self.initial[name] = round(self.initial[name], COORDINATE_DECIMALS)
        self.fields["clients"] = forms.ModelMultipleChoiceField(
            User.objects.filter(organisation=project.organisation_id, role=Role.CLIENT),
            label=_("Clients with access"),
            required=False,
            help_text=_("They can read the project’s registrations, tracks and work orders."),
            widget=forms.CheckboxSelectMultiple,
        )
