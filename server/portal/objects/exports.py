from operator import attrgetter

from django.http import StreamingHttpResponse
from django.utils.translation import gettext as _

from common.exports.geojson import build_point
from common.exports.tables import Column
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.exports import ExportField, export_records
from portal.objects.filters import ObjectFilterForm
from portal.parameters import clean_parameters
from registry.models import RegistryObject


@allow_roles(*READER_ROLES)
def export_objects(request: PortalRequest, file_format: str) -> StreamingHttpResponse:
    form = ObjectFilterForm(request.GET, request.user)
    clean_parameters(form)
    return export_records(
        file_format,
        _("Objects"),
        _list_fields(),
        form.filter_objects(),
        lambda record: build_point(record.lat, record.lon),
    )


def _list_fields() -> list[ExportField[RegistryObject]]:
    return [
        ExportField(Column(_("Object id"), 14), attrgetter("external_id")),
        ExportField(Column(_("Object type"), 20), attrgetter("kind_name")),
        ExportField(Column(_("Name"), 32), attrgetter("name")),
        ExportField(Column(_("Road reference"), 28), attrgetter("road_ref")),
        ExportField(Column(_("Latitude"), decimal_places=7), attrgetter("lat")),
        ExportField(Column(_("Longitude"), decimal_places=7), attrgetter("lon")),
        ExportField(Column(_("Last work"), 18), attrgetter("last_work_at")),
        ExportField(Column(_("Attributes"), 80), _format_attributes),
    ]


def _format_attributes(registry_object: RegistryObject) -> str:
    attributes = sorted(registry_object.attributes.items())
    return "; ".join(f"{name}: {value}" for name, value in attributes)
