from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404, render

from portal.access import READER_ROLES, PortalRequest, allow_roles, filter_viewable
from portal.pagination import get_page
from portal.registrations.filters import PhotoFilterForm
from registrations.models import Photo
from registrations.views import build_image_response

PHOTO_PAGE_SIZE = 60


@allow_roles(*READER_ROLES)
def list_photos(request: PortalRequest) -> HttpResponse:
    form = PhotoFilterForm(request.GET, request.user)
    photos = form.filter_photos().select_related("created_by")
    context = {"form": form, "page": get_page(request, photos, PHOTO_PAGE_SIZE)}
    return render(request, "portal/registrations/photos.html", context)


@allow_roles(*READER_ROLES)
def show_photo(request: PortalRequest, pk: UUID) -> HttpResponse:
    return build_image_response(_get_photo(request, pk).image)


@allow_roles(*READER_ROLES)
def show_thumbnail(request: PortalRequest, pk: UUID) -> HttpResponse:
    return build_image_response(_get_photo(request, pk).thumbnail)


def _get_photo(request: PortalRequest, pk: UUID) -> Photo:
    return get_object_or_404(filter_viewable(Photo.objects.all(), request.user), pk=pk)
