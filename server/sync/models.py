from django.db import models

from accounts.models import User


class Operation(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"


class Receipt(models.Model):
    """The idempotency key of an applied outbox item, stored in the transaction of its change."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    item_id = models.UUIDField()
    entity_id = models.UUIDField()
    received_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [models.UniqueConstraint("user", "item_id", name="receipt_unique_item")]

    def __str__(self) -> str:
        return str(self.item_id)
