from collections.abc import Sequence
from uuid import UUID

from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.permissions import READ_PERMISSIONS, UPLOAD_PERMISSIONS
from common.pull import PullView
from common.serializers import validate_parameters
from registrations.models import (
    Category,
    CategoryQuerySet,
    Photo,
    PhotoQuerySet,
    Registration,
    RegistrationQuerySet,
)
from registrations.photos import PhotoUpload, store_photo
from registrations.serializers import (
    CategorySerializer,
    PhotoSerializer,
    PhotoUploadSerializer,
    RegistrationSerializer,
)

JPEG_RESPONSE = {(200, "image/jpeg"): OpenApiTypes.BINARY}


@extend_schema_view(get=extend_schema(operation_id="pullCategories"))
class CategoryListView(PullView):
    permission_classes = READ_PERMISSIONS
    serializer_class = CategorySerializer

    def get_queryset(self) -> CategoryQuerySet:
        return Category.objects.visible_to(get_user(self.request))


@extend_schema_view(get=extend_schema(operation_id="pullRegistrations"))
class RegistrationListView(PullView):
    permission_classes = READ_PERMISSIONS
    serializer_class = RegistrationSerializer

    def get_queryset(self) -> RegistrationQuerySet:
        registrations = Registration.objects.visible_to(get_user(self.request))
        return registrations.select_related("created_by", "follow_up_order")


@extend_schema_view(get=extend_schema(operation_id="pullPhotos"))
class PhotoListView(PullView):
    parser_classes = [MultiPartParser]
    serializer_class = PhotoSerializer

    def get_permissions(self) -> Sequence[BasePermission]:
        classes = UPLOAD_PERMISSIONS if self.request.method == "POST" else READ_PERMISSIONS
        return [permission_class() for permission_class in classes]

    def get_queryset(self) -> PhotoQuerySet:
        return Photo.objects.visible_to(get_user(self.request)).select_related("created_by")

    @extend_schema(
        operation_id="uploadPhoto",
        request=PhotoUploadSerializer,
        responses={200: PhotoSerializer, 201: PhotoSerializer},
    )
    def post(self, request: Request) -> Response:
        """Stores a photo. A repeated `id` answers 200 with the stored photo."""
        # A multipart form has no null, so an empty field is an absent one.
        fields = {name: value for name, value in request.data.items() if value != ""}
        upload = PhotoUpload(**validate_parameters(PhotoUploadSerializer, fields))
        photo, is_new = store_photo(get_user(request), upload)
        return Response(PhotoSerializer(photo).data, status=201 if is_new else 200)


class PhotoImageView(APIView):
    permission_classes = READ_PERMISSIONS

    @extend_schema(operation_id="getPhotoImage", responses=JPEG_RESPONSE)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        return build_image_response(_get_photo(request, pk).image)


class PhotoThumbnailView(APIView):
    permission_classes = READ_PERMISSIONS

    @extend_schema(operation_id="getPhotoThumbnail", responses=JPEG_RESPONSE)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        return build_image_response(_get_photo(request, pk).thumbnail)


def _get_photo(request: Request, photo_id: UUID) -> Photo:
    photos = Photo.objects.visible_to(get_user(request)).exclude_deleted()
    return get_object_or_404(photos, pk=photo_id)


def build_image_response(file: FieldFile) -> HttpResponse:
    """Serves a photo's image or thumbnail. The caller has authorised the request."""
    headers = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization, Cookie"}
    with file.open("rb"):
        return HttpResponse(file.read(), content_type="image/jpeg", headers=headers)
