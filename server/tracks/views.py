from uuid import UUID

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user
from accounts.viewsets import FieldDataViewSet
from common.serializers import validate_data
from tracks.models import Track
from tracks.serializers import TrackBatchSerializer, TrackDetailSerializer, TrackSerializer
from tracks.services import TrackBatch, store_batch


@extend_schema_view(list=extend_schema(operation_id="pullTracks"))
class TrackViewSet(FieldDataViewSet):
    queryset = Track.objects.select_related("created_by").defer("overview_paths")
    serializer_class = TrackSerializer

    @extend_schema(
        operation_id="uploadTrackBatch",
        request=TrackBatchSerializer,
        responses={200: TrackSerializer},
    )
    def create(self, request: Request) -> Response:
        """Stores a track and a batch of its points. Batches can repeat and arrive in any order."""
        batch = TrackBatch(**validate_data(TrackBatchSerializer, request.data))
        return Response(TrackSerializer(store_batch(get_user(request), batch)).data)

    @extend_schema(operation_id="getTrackDetail", responses=TrackDetailSerializer)
    @method_decorator(gzip_page)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(TrackDetailSerializer(self.get_object()).data)
