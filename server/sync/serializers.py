from typing import Any

from django.utils.text import capfirst
from drf_spectacular.utils import PolymorphicProxySerializer, inline_serializer
from rest_framework import serializers

from sync.handlers import HANDLERS
from sync.models import Operation


class OutboxItemSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="The idempotency key.")
    entity = serializers.ChoiceField(list(HANDLERS))
    entity_id = serializers.UUIDField()
    op = serializers.ChoiceField(Operation.choices)
    # Validated by the entity's handler, and ignored for a delete.
    payload = serializers.DictField(default=None, allow_null=True)


class AcknowledgementSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="The item's `entityId`.")
    updated_at = serializers.DateTimeField()


def build_outbox_item_schema() -> PolymorphicProxySerializer:
    """Describes OutboxItemSerializer as a union that gives each entity its payload type."""
    variants: dict[str, Any] = {
        entity: inline_serializer(
            f"{capfirst(entity)}OutboxItem",
            OutboxItemSerializer().get_fields()
            | {"entity": serializers.CharField(), "payload": handler.payload_serializer()},
        )
        for entity, handler in HANDLERS.items()
    }
    return PolymorphicProxySerializer("OutboxItem", variants, resource_type_field_name="entity")
