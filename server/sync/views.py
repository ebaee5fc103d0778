from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.permissions import UPLOAD_PERMISSIONS
from common.serializers import validate_data
from sync.serializers import (
    AcknowledgementSerializer,
    OutboxItemSerializer,
    build_outbox_item_schema,
)
from sync.services import OutboxItem, process_item


class OutboxView(APIView):
    permission_classes = UPLOAD_PERMISSIONS

    @extend_schema(
        operation_id="sendOutboxItem",
        request=build_outbox_item_schema(),
        responses=AcknowledgementSerializer,
    )
    def post(self, request: Request) -> Response:
        """Applies one change. `create` and `update` are both upserts, and a repeat is harmless."""
        item = OutboxItem(**validate_data(OutboxItemSerializer, request.data))
        updated_at = process_item(get_user(request), item)
        return Response({"id": item.entity_id, "updated_at": updated_at})
