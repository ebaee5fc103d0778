from collections.abc import Mapping
from operator import attrgetter
from typing import Any

from django.conf import settings
from django.urls import reverse
from django.utils.translation import gettext as _

from common.exports.tables import Column
from portal.exports import ExportField
from registrations.models import RegistrationType


def list_export_fields(category_names: Mapping[str, str]) -> list[ExportField[Any]]:
    """The fields read a registration that has passed through `annotate_details`."""
    type_names = {value: str(label) for value, label in RegistrationType.choices}
    list_url = settings.PUBLIC_URL + reverse("portal:registrations:index")
    return [
        ExportField(Column(_("Registered"), 20), attrgetter("created_at")),
        ExportField(Column(_("Type")), lambda row: type_names[row.type]),
        ExportField(Column(_("Category"), 24), lambda row: category_names.get(row.category)),
        ExportField(Column(_("Road reference"), 26), attrgetter("road_ref_label")),
        ExportField(Column(_("Comment"), 50), attrgetter("comment")),
        ExportField(Column(_("Project"), 28), attrgetter("project_name")),
        ExportField(Column(_("Object"), 22), attrgetter("object_name")),
        ExportField(
            Column(_("Work order"), 28), lambda row: row.follow_up_title or row.work_order_title
        ),
        ExportField(
            Column(_("Resolved"), 20), lambda row: row.resolved_at if row.follow_up_title else None
        ),
        ExportField(Column(_("Person"), 20), attrgetter("created_by.display_name")),
        ExportField(Column(_("Photos"), 10), lambda row: row.photo_count or 0),
        ExportField(Column(_("Latitude"), 14, decimal_places=6), attrgetter("lat")),
        ExportField(Column(_("Longitude"), 14, decimal_places=6), attrgetter("lon")),
        ExportField(
            Column(_("GPS accuracy") + " (m)", 22, decimal_places=1), attrgetter("accuracy_m")
        ),
        ExportField(Column(_("Received"), 20), attrgetter("received_at")),
        ExportField(Column(_("Edited"), 20), attrgetter("edited_at")),
        ExportField(Column(_("Link"), 40), lambda row: f"{list_url}/{row.pk}"),
    ]
