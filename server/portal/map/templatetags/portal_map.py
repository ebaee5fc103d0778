from collections.abc import Iterable
from typing import Any

from django import template
from django.templatetags.static import static
from django.urls import reverse
from django.utils.translation import gettext as _

from accounts.models import User
from portal.map.features import Feature, serialise_features
from portal.map.viewport import Bounds, find_box_bounds, merge_bounds
from projects.models import Project
from roads.geometry import Coordinate, get_bounds_around
from roads.models import RoadDataVersion

register = template.Library()


@register.inclusion_tag("portal/map/map.html", takes_context=True, name="map")
def render_map(
    context: template.Context,
    label: str,
    *,
    features: Iterable[Feature] = (),
    features_url: str = "",
    bounds: Bounds | None = None,
    notice: str = "",
    lat_input: str = "",
    lon_input: str = "",
    radius_input: str = "",
    reference_input: str = "",
    css_class: str = "",
) -> dict[str, Any]:
    """A Leaflet map that opens on `bounds`, or else on `features`.

    `features_url` is requested for each viewport. The `_input` arguments are the ids of form fields
    that a pin on the map is bound to. `notice` says what a limit left out of `features`.
    """
    serialised_features = serialise_features(features)
    if not bounds and not serialised_features:
        bounds = _find_home_bounds(context["user"])
        if bounds is None:
            notice = _("There is no road data yet. Ask the server’s operator to fetch your county.")
    configuration = {
        "features": serialised_features,
        "featuresUrl": features_url,
        "bounds": bounds or None,
        "notice": notice,
        "inputIds": {
            "lat": lat_input,
            "lon": lon_input,
            "radius": radius_input,
            "reference": reference_input,
        },
        "iconsUrl": static("portal/icons.svg"),
        "segmentsUrl": reverse("portal:map:segments"),
        "texts": {
            "zoomIn": _("Zoom in"),
            "zoomOut": _("Zoom out"),
            "cluster": _("{count} here. Zoom in to see them."),
            "offNetwork": _("Not on road network"),
            "copy": _("Copy"),
            "copied": _("Copied"),
            "passages": _("Who passed here?"),
        },
    }
    return {"label": label, "css_class": css_class, "configuration": configuration}


def _find_home_bounds(user: User) -> Bounds | None:
    """Returns the area of the user's projects, or else that of the mirrored road network."""
    projects = Project.objects.visible_to(user).exclude_deleted()
    boxes = [
        Bounds(*get_bounds_around(Coordinate(lat, lon), radius_m))
        for lat, lon, radius_m in projects.values_list("center_lat", "center_lon", "radius_m")
    ]
    return (
        merge_bounds(boxes) if boxes else find_box_bounds(RoadDataVersion.objects.filter_active())
    )
