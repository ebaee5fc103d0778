from django.db import models

from accounts.models import AuditEvent, User


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class QueuedMail(models.Model):
    """A mail that stays pending through an outage of Redis or the mail server."""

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


class NewSupervisorMail(QueuedMail):
    """Tells a supervisor that a licence administrator has added another one."""

    event = models.ForeignKey(AuditEvent, on_delete=models.PROTECT)

    class Meta(QueuedMail.Meta):
        default_related_name = "new_supervisor_mails"

    def __str__(self) -> str:
        return f"New supervisor mail to {self.recipient}"
