from collections.abc import Mapping
from operator import attrgetter
from typing import Any

from django.conf import settings
from django.http import StreamingHttpResponse
from django.urls import reverse
from django.utils.translation import gettext as _

from common.exports.geojson import build_point
from common.exports.tables import Column
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.exports import LINK_COLUMN_WIDTH, ExportField, export_records
from portal.parameters import clean_parameters
from portal.registrations.filters import RegistrationFilterForm
from portal.registrations.presentation import load_category_names
from portal.registrations.queries import select_export_rows
from registrations.models import RegistrationType


@allow_roles(*READER_ROLES)
def export_registrations(request: PortalRequest, file_format: str) -> StreamingHttpResponse:
    form = RegistrationFilterForm(request.GET, request.user)
    clean_parameters(form)
    return export_records(
        file_format,
        _("Deleted registrations") if form.shows_deleted else _("Registrations"),
        _list_fields(load_category_names(request.user)),
        select_export_rows(form.filter_registrations(), request.user),
        lambda row: build_point(row.lat, row.lon),
    )


def _list_fields(category_names: Mapping[str, str]) -> list[ExportField[Any]]:
    type_names = {value: str(label) for value, label in RegistrationType.choices}
    list_url = settings.PUBLIC_URL + reverse("portal:registrations:index")
    return [
        ExportField(Column(_("Registered"), 20), attrgetter("created_at")),
        ExportField(Column(_("Type")), lambda row: type_names[row.type]),
        ExportField(Column(_("Category"), 24), lambda row: category_names.get(row.category)),
        ExportField(Column(_("Road reference"), 26), attrgetter("reference")),
        ExportField(Column(_("Comment"), 50), attrgetter("comment")),
        ExportField(Column(_("Project"), 28), attrgetter("project_name")),
        ExportField(Column(_("Object"), 22), attrgetter("object_name")),
        ExportField(
            Column(_("Work order"), 28), lambda row: row.follow_up_title or row.work_order_title
        ),
        ExportField(
            Column(_("Resolved"), 20), lambda row: row.resolved_at if row.follow_up_title else None
        ),
        ExportField(Column(_("Person"), 20), attrgetter("author_name")),
        ExportField(Column(_("Photos"), 10, decimal_places=0), lambda row: row.photo_count or 0),
        ExportField(Column(_("Latitude"), 14, decimal_places=6), attrgetter("lat")),
        ExportField(Column(_("Longitude"), 14, decimal_places=6), attrgetter("lon")),
        ExportField(
            Column(_("GPS accuracy") + " (m)", 22, decimal_places=1), attrgetter("accuracy_m")
        ),
        ExportField(Column(_("Received"), 20), attrgetter("received_at")),
        ExportField(Column(_("Edited"), 20), attrgetter("edited_at")),
        ExportField(Column(_("Link"), LINK_COLUMN_WIDTH), lambda row: f"{list_url}/{row.pk}"),
    ]
