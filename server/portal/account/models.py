from django.db import models

from accounts.models import User


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class PasswordMail(models.Model):
    """An invitation or a password reset. Its link is made on delivery and never stored."""

    recipient = models.ForeignKey(User, on_delete=models.CASCADE, related_name="password_mails")
    status = models.TextField(choices=DeliveryStatus, default=DeliveryStatus.PENDING, db_index=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"Password mail to {self.recipient}"
