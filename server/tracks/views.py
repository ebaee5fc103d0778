from collections.abc import Sequence

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import RetrieveAPIView
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user
from accounts.permissions import READ_PERMISSIONS, UPLOAD_PERMISSIONS
from common.pull import PullView
from common.serializers import validate_data
from tracks.models import Track, TrackQuerySet
from tracks.serializers import TrackBatchSerializer, TrackDetailSerializer, TrackSerializer
from tracks.services import TrackBatch, store_batch


@extend_schema_view(get=extend_schema(operation_id="pullTracks"))
class TrackListView(PullView):
    serializer_class = TrackSerializer

    def get_permissions(self) -> Sequence[BasePermission]:
        classes = UPLOAD_PERMISSIONS if self.request.method == "POST" else READ_PERMISSIONS
        return [permission_class() for permission_class in classes]

    def get_queryset(self) -> TrackQuerySet:
        tracks = Track.objects.visible_to(get_user(self.request))
        return tracks.select_related("created_by").defer("overview_paths")

    @extend_schema(
        operation_id="uploadTrackBatch",
        request=TrackBatchSerializer,
        responses={200: TrackSerializer},
    )
    def post(self, request: Request) -> Response:
        """Stores a track and a batch of its points. Batches can repeat and arrive in any order."""
        batch = TrackBatch(**validate_data(TrackBatchSerializer, request.data))
        return Response(TrackSerializer(store_batch(get_user(request), batch)).data)


@method_decorator(gzip_page, name="dispatch")
@extend_schema_view(get=extend_schema(operation_id="getTrackDetail"))
class TrackDetailView(RetrieveAPIView[Track]):
    permission_classes = READ_PERMISSIONS
    serializer_class = TrackDetailSerializer

    def get_queryset(self) -> TrackQuerySet:
        return Track.objects.visible_to(get_user(self.request)).exclude_deleted()
