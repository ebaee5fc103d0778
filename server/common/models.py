import uuid
from collections.abc import Collection, Iterable
from typing import Any, ClassVar, NoReturn, Self, TypeVar

from django.apps import apps
from django.conf import settings
from django.db import connection, models
from django.http import Http404
from django.utils import timezone

from common.live import Topic, publish_change

CHANGE_FIELDS = ("transaction_id", "updated_at")


class CurrentTransactionId(models.Func):
    template = "pg_current_xact_id()::text::bigint"
    output_field = models.BigIntegerField()


class TransactionIdField(models.BigIntegerField[int, int]):
    """Holds the id of the transaction that last wrote the row."""

    def pre_save(self, model_instance: models.Model, add: bool) -> CurrentTransactionId:
        return CurrentTransactionId()


class OrganisationOwnedModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(
        "accounts.Organisation", on_delete=models.PROTECT, related_name="+"
    )

    class Meta:
        abstract = True


ModelT = TypeVar("ModelT", bound="ChangeTrackedModel", covariant=True)


class ChangeTrackedQuerySet(models.QuerySet[ModelT]):
    """Stamps bulk writes for the pull routes. Their callers also call `publish_change`."""

    def exclude_deleted(self) -> Self:
        return self.filter(deleted=False)

    def find_owned(self, organisation_id: uuid.UUID, record_id: uuid.UUID) -> ModelT | None:
        """Returns None for an unused `record_id`; raises Http404 for another organisation's."""
        record = self.filter(pk=record_id).first()
        if record is not None and record.organisation_id != organisation_id:
            raise Http404
        return record

    def mark_changed(self) -> int:
        """Makes the next pull deliver these rows again, without altering `updated_at`."""
        return super().update(transaction_id=CurrentTransactionId())

    def update(self, **kwargs: Any) -> int:
        stamp = {"transaction_id": CurrentTransactionId(), "updated_at": timezone.now()}
        return super().update(**stamp | kwargs)

    def bulk_create(self, objs: Iterable[Any], *args: Any, **kwargs: Any) -> list[ModelT]:
        return super().bulk_create(objs, *args, **_add_change_fields(kwargs))


class ChangeTrackedModel(OrganisationOwnedModel):
    """A record that phones pull. It is deleted by setting `deleted`, so that they see it."""

    live_topic: ClassVar[Topic]
    # True if `visible_to` gives a field worker only their own records.
    is_private: ClassVar[bool] = False

    deleted = models.BooleanField(default=False, db_default=False)
    updated_at = models.DateTimeField(auto_now=True)
    transaction_id = TransactionIdField(db_default=CurrentTransactionId(), editable=False)

    class Meta:
        abstract = True
        indexes = [
            models.Index(fields=["organisation", "transaction_id", "id"], name="%(class)s_pull")
        ]

    def save(self, **kwargs: Any) -> None:
        super().save(**_add_change_fields(kwargs))
        publish_change(self.organisation_id, self.live_topic, self.get_private_owner_id())

    def get_private_owner_id(self) -> uuid.UUID | None:
        """Returns the only field worker who may see the record, or None if all may."""
        return None

    def soft_delete(self) -> None:
        self.deleted = True
        self.save(update_fields=["deleted"])


def list_change_tracked_models() -> list[type[ChangeTrackedModel]]:
    return [model for model in apps.get_models() if issubclass(model, ChangeTrackedModel)]


def _add_change_fields(options: dict[str, Any]) -> dict[str, Any]:
    if not options.get("update_fields"):
        return options
    return options | {"update_fields": {*options["update_fields"], *CHANGE_FIELDS}}


class AuthoredModel(ChangeTrackedModel):
    """A record that a phone creates under its own id, and that only its author changes there."""

    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+"
    )
    # By the device's clock, which can be wrong. `received_at` is by the server's.
    created_at = models.DateTimeField(default=timezone.now)
    received_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta(ChangeTrackedModel.Meta):
        abstract = True


class Tombstone(models.Model):
    """A deletion that arrived before its record. The record is stored as deleted if it follows."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    record_id = models.UUIDField()

    class Meta:
        constraints = [models.UniqueConstraint("user", "record_id", name="tombstone_unique")]

    def __str__(self) -> str:
        return str(self.record_id)


class DeliveryManager(models.Manager["Delivery"]):
    def add_records(self, user_id: uuid.UUID, record_ids: Collection[uuid.UUID]) -> None:
        if not record_ids:
            return
        # A role change can pass 500,000 ids. They are sorted so that two pulls cannot deadlock.
        with connection.cursor() as cursor:
            cursor.execute(
                "INSERT INTO common_delivery (user_id, record_id) "
                "SELECT %s, unnest(%s::uuid[]) AS id ORDER BY id ON CONFLICT DO NOTHING",
                [user_id, list(record_ids)],
            )


class Delivery(models.Model):
    """A record that the phones of a user with restricted access may hold.

    A pull reports the removal of only these, so it reveals nothing about the other records.
    """

    pk = models.CompositePrimaryKey("user", "record_id")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    record_id = models.UUIDField()

    objects: ClassVar[DeliveryManager] = DeliveryManager()

    def __str__(self) -> str:
        return str(self.record_id)


class AppendOnlyModel(models.Model):
    """A log entry, which cannot be saved a second time or deleted."""

    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True

    def save(self, **kwargs: Any) -> None:
        if not self._state.adding:
            raise TypeError(f"{type(self).__name__} is append-only and cannot be updated.")
        super().save(**kwargs)

    def delete(self, *args: Any, **kwargs: Any) -> NoReturn:
        raise TypeError(f"{type(self).__name__} is append-only and cannot be deleted.")
