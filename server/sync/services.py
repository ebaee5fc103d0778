from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.ownership import lock_user
from common.errors import ApiError
from common.models import ChangeTrackedModel, ChangeTrackedQuerySet
from common.serializers import validate_data
from sync.handlers import HANDLERS
from sync.models import Operation, Receipt


@dataclass(frozen=True)
class OutboxItem:
    id: UUID
    entity: str
    entity_id: UUID
    op: str
    payload: dict[str, Any] | None


@transaction.atomic
def process_item(user: User, item: OutboxItem) -> datetime:
    """Applies `item` exactly once and returns the time of its record's latest change."""
    lock_user(user)
    receipt, is_new = Receipt.objects.get_or_create(
        user=user, item_id=item.id, defaults={"entity_id": item.entity_id}
    )
    if receipt.entity_id != item.entity_id:
        detail = "The item's id was already used with another entityId."
        raise ApiError("item_id_reused", detail, status_code=409)
    if is_new:
        _apply_item(user, item)

    records = ChangeTrackedQuerySet[ChangeTrackedModel](HANDLERS[item.entity].model).filter(
        organisation=user.organisation_id, pk=item.entity_id
    )
    # The phone skips pulled rows while it has a pending change, so even a duplicate or an edit that
    # lost to a delete must make the next pull deliver the record.
    records.mark_changed()
    return records.values_list("updated_at", flat=True).first() or receipt.received_at


def _apply_item(user: User, item: OutboxItem) -> None:
    handler = HANDLERS[item.entity]
    if item.op != Operation.DELETE:
        handler.save(user, item.entity_id, validate_data(handler.payload_serializer, item.payload))
    elif handler.delete:
        handler.delete(user, item.entity_id)
    else:
        raise ApiError("operation_not_supported", f"Entity {item.entity} cannot be deleted.")
