from dataclasses import replace
from typing import Any
from uuid import UUID

from django.http import JsonResponse
from django.utils.translation import gettext as _

from accounts.models import User
from portal.access import READER_ROLES, PortalRequest, allow_roles
from portal.map.clustering import cluster_records
from portal.map.features import Marker, build_features_response
from portal.map.record_features import (
    build_object_marker,
    build_registration_marker,
    build_track_lines,
)
from portal.map.viewport import find_bounds, find_box_bounds, merge_bounds, parse_viewport
from portal.registrations.presentation import load_category_names
from portal.workorders.detail_tabs import OrderRecords
from portal.workorders.queries import get_order
from registry.models import RegistryObject
from workorders.models import WorkOrder

# The map shows the newest ones; the tabs list all.
MAPPED_FINDING_COUNT = 200
MAPPED_TRACK_COUNT = 50


def build_map_context(order: WorkOrder, records: OrderRecords, user: User) -> dict[str, Any]:
    """Embeds tracks and findings. The objects come from `list_object_features`."""
    tracks = records.tracks.filter(point_count__gt=0)
    category_names = load_category_names(user)
    lines = [line for track in tracks[:MAPPED_TRACK_COUNT] for line in build_track_lines(track)]
    markers = [
        build_registration_marker(finding, category_names)
        for finding in records.findings[:MAPPED_FINDING_COUNT]
    ]
    extents = [
        find_bounds(order.registry_objects.all()),
        find_bounds(records.findings),
        find_box_bounds(tracks),
    ]
    bounds = merge_bounds(filter(None, extents)) if any(extents) else None
    notices = []
    if records.findings[MAPPED_FINDING_COUNT:].exists():
        notices.append(
            _("Showing the newest %(count)s findings.") % {"count": MAPPED_FINDING_COUNT}
        )
    if tracks[MAPPED_TRACK_COUNT:].exists():
        notices.append(_("Showing the newest %(count)s tracks.") % {"count": MAPPED_TRACK_COUNT})
    return {"features": [*lines, *markers], "bounds": bounds, "map_notice": " ".join(notices)}


@allow_roles(*READER_ROLES)
def list_object_features(request: PortalRequest, pk: UUID) -> JsonResponse:
    order = get_order(request.user, pk)
    done_ids = set(order.items.exclude(done_at=None).values_list("registry_object", flat=True))

    def build_marker(registry_object: RegistryObject) -> Marker:
        marker = build_object_marker(registry_object)
        if registry_object.pk in done_ids:
            return replace(marker, icon="mdiCheck", tone="success", detail=_("Work performed"))
        return replace(marker, tone="brand")

    objects = order.registry_objects.filter(deleted=False)
    return build_features_response(cluster_records(objects, parse_viewport(request), build_marker))
