from django.db import models
from django.db.models import Q

from accounts.models import AuditEvent, Role, User


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class QueuedMail(models.Model):
    """A mail that stays pending through an outage of Redis or the mail server."""

    IS_DUE = Q(status=DeliveryStatus.PENDING)

    recipient = models.ForeignKey(User, on_delete=models.CASCADE)
    status = models.TextField(choices=DeliveryStatus, default=DeliveryStatus.PENDING, db_index=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        abstract = True
        ordering = ["id"]


class PasswordMail(QueuedMail):
    """An invitation or a password reset. Its link is made on delivery and never stored."""

    class Meta(QueuedMail.Meta):
        default_related_name = "password_mails"

    def __str__(self) -> str:
        return f"Password mail to {self.recipient}"


class AccessNotice(QueuedMail):
    """Tells a supervisor that a licence administrator has given someone access to field data."""

    # The notice to a former supervisor stays pending until they are one again.
    IS_DUE = QueuedMail.IS_DUE & Q(recipient__role=Role.SUPERVISOR, recipient__is_active=True)

    event = models.ForeignKey(AuditEvent, on_delete=models.PROTECT)

    class Meta(QueuedMail.Meta):
        default_related_name = "access_notices"

    def __str__(self) -> str:
        return f"Access notice to {self.recipient}"
