from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.serializers import Serializer

from accounts.models import User
from common.models import ChangeTrackedModel


@dataclass(frozen=True)
class Handler:
    """Applies the outbox items of one entity.

    `save` and `delete` run at most once per item, in a transaction that holds the user's lock.
    """

    model: type[ChangeTrackedModel]
    payload_serializer: type[Serializer[Any]]
    # Takes the user, the record's id and the validated payload, for both create and update.
    save: Callable[[User, UUID, dict[str, Any]], object]
    # None if a phone cannot delete this entity.
    delete: Callable[[User, UUID], object] | None = None
