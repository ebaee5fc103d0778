"""Access to records by the ids that a phone sends. Call these functions in a transaction."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from django.http import Http404

from accounts.models import User
from common.errors import ApiError
from common.models import AuthoredModel, ChangeTrackedModel, ChangeTrackedQuerySet, Tombstone

AuthoredT = TypeVar("AuthoredT", bound=AuthoredModel)
TrackedT = TypeVar("TrackedT", bound=ChangeTrackedModel)


def lock_user(user: User) -> None:
    """Serialises the writes of `user`, including those to records that have no row to lock yet."""
    User.objects.select_for_update(no_key=True).values("pk").get(pk=user.pk)


def find_own_record(model: type[AuthoredT], user: User, record_id: UUID) -> AuthoredT | None:
    """Locks and returns the record. Another organisation's gives 404, and a colleague's 403."""
    records: ChangeTrackedQuerySet[AuthoredT] = ChangeTrackedQuerySet(model)
    record = records.select_for_update(no_key=True).find_owned(user.organisation_id, record_id)
    if record is not None:
        check_author(record, user)
    return record


def check_author(record: AuthoredModel, user: User) -> None:
    if record.created_by_id != user.pk:
        raise ApiError("not_owner", "Only its author can change this record.", status_code=403)


def build_own_record(
    model: type[AuthoredT], user: User, record_id: UUID, created_at: datetime
) -> AuthoredT:
    """Returns an unsaved record, which is already deleted if its deletion arrived first."""
    return model(
        id=record_id,
        organisation_id=user.organisation_id,
        created_by=user,
        created_at=created_at,
        deleted=_has_tombstone(user, record_id),
    )


def find_record_to_delete(model: type[AuthoredT], user: User, record_id: UUID) -> AuthoredT | None:
    """Returns None for a deleted or unknown record, and leaves a tombstone for an unknown one."""
    record = find_own_record(model, user, record_id)
    if record is None:
        Tombstone.objects.get_or_create(user=user, record_id=record_id)
    return None if record is None or record.deleted else record


def resolve_reference(model: type[TrackedT], user: User, record_id: UUID | None) -> TrackedT | None:
    """Returns the target of a foreign key, deleted or not. An unknown or foreign id gives 404."""
    if record_id is None:
        return None
    records: ChangeTrackedQuerySet[TrackedT] = ChangeTrackedQuerySet(model)
    record = records.find_owned(user.organisation_id, record_id)
    if record is None and not _has_tombstone(user, record_id):
        raise Http404
    return record


def _has_tombstone(user: User, record_id: UUID) -> bool:
    return Tombstone.objects.filter(user=user, record_id=record_id).exists()
