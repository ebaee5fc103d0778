from typing import Any

from django.db.models import Prefetch

from portal.access import PortalRequest
from portal.pagination import get_page
from portal.registrations.presentation import load_category_names
from registrations.models import Photo, RegistrationQuerySet
from registry.models import RegistryObject

TIMELINE_PAGE_SIZE = 20


def build_timeline_context(
    request: PortalRequest, registrations: RegistrationQuerySet
) -> dict[str, Any]:
    """Returns the context of timeline.html: a page of `registrations`, newest first."""
    photos = Photo.objects.exclude_deleted().order_by("created_at")
    entries = (
        registrations.select_related("created_by")
        .prefetch_related(
            Prefetch("registry_object", RegistryObject.objects.visible_to(request.user)),
            Prefetch("photos", photos, to_attr="current_photos"),
        )
        .order_by("-created_at", "-pk")
    )
    return {
        "page": get_page(request, entries, TIMELINE_PAGE_SIZE),
        "category_names": load_category_names(request.user),
    }
