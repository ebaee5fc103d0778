from uuid import UUID

from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user
from accounts.viewsets import FieldDataViewSet
from common.serializers import validate_parameters
from registrations.models import (
    Category,
    Photo,
    Registration,
)
from registrations.photos import PhotoUpload, store_photo
from registrations.serializers import (
    CategorySerializer,
    PhotoSerializer,
    PhotoUploadSerializer,
    RegistrationSerializer,
)

JPEG_RESPONSE = {(200, "image/jpeg"): OpenApiTypes.BINARY}


@extend_schema_view(list=extend_schema(operation_id="pullCategories"))
class CategoryViewSet(FieldDataViewSet):
    queryset = Category.objects.all()
    serializer_class = CategorySerializer


@extend_schema_view(list=extend_schema(operation_id="pullRegistrations"))
class RegistrationViewSet(FieldDataViewSet):
    queryset = Registration.objects.select_related("created_by", "follow_up_order")
    serializer_class = RegistrationSerializer


@extend_schema_view(list=extend_schema(operation_id="pullPhotos"))
class PhotoViewSet(FieldDataViewSet):
    queryset = Photo.objects.select_related("created_by")
    parser_classes = [MultiPartParser]
    serializer_class = PhotoSerializer

    @extend_schema(
        operation_id="uploadPhoto",
        request=PhotoUploadSerializer,
        responses={200: PhotoSerializer, 201: PhotoSerializer},
    )
    def create(self, request: Request) -> Response:
        """Stores a photo. A repeated `id` answers 200 with the stored photo."""
        # A multipart form has no null, so an empty field is an absent one.
        fields = {name: value for name, value in request.data.items() if value != ""}
        upload = PhotoUpload(**validate_parameters(PhotoUploadSerializer, fields))
        photo, is_new = store_photo(get_user(request), upload)
        return Response(PhotoSerializer(photo).data, status=201 if is_new else 200)

    @extend_schema(operation_id="getPhotoImage", responses=JPEG_RESPONSE)
    def retrieve_image(self, request: Request, pk: UUID) -> HttpResponse:
        return build_image_response(self.get_object().image)

    @extend_schema(operation_id="getPhotoThumbnail", responses=JPEG_RESPONSE)
    def retrieve_thumbnail(self, request: Request, pk: UUID) -> HttpResponse:
        return build_image_response(self.get_object().thumbnail)


def build_image_response(file: FieldFile) -> HttpResponse:
    """Serves a photo's image or thumbnail. The caller has authorised the request."""
    headers = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization, Cookie"}
    with file.open("rb"):
        return HttpResponse(file.read(), content_type="image/jpeg", headers=headers)
