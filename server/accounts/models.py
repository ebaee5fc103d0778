import hashlib
import secrets
import uuid
from datetime import timedelta
from typing import Any, ClassVar, Self

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models, transaction
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from common.models import AppendOnlyModel, ChangeTrackedModel

LAST_USE_RESOLUTION = timedelta(minutes=5)


class Role(models.TextChoices):
    FIELD_WORKER = "field_worker", _("Field worker")
    SUPERVISOR = "supervisor", _("Supervisor")
    CLIENT = "client", _("Client")
    LICENCE_ADMIN = "licence_admin", _("Licence administrator")


class LicenceStatus(models.TextChoices):
    ACTIVE = "active", _("Active")
    EXPIRED = "expired", _("Expired")
    REVOKED = "revoked", _("Revoked")
    MISSING = "missing", _("No licence")


class AuditAction(models.TextChoices):
    ISSUED = "issued", _("Licence issued")
    RENEWED = "renewed", _("Licence renewed")
    REVOKED = "revoked", _("Licence revoked")
    INVITED = "invited", _("Invited")
    ROLE_CHANGED = "role_changed", _("Role changed")
    EMAIL_CHANGED = "email_changed", _("Address changed")
    DEACTIVATED = "deactivated", _("Deactivated")
    REACTIVATED = "reactivated", _("Reactivated")


class Organisation(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=120, unique=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name


def normalise_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalise_email(username or ""))

    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        """Without `password`, the user cannot sign in before following an invitation link."""
        user = self.model(email=email, **fields)
        user.set_password(password)
        user.save()
        return user

    def visible_to(self, user: "User") -> models.QuerySet["User"]:
        """Returns the accounts that `user` manages, or only their own."""
        if user.role == Role.LICENCE_ADMIN:
            return self.all()
        if user.role == Role.SUPERVISOR:
            return self.filter(organisation=user.organisation_id).exclude(role=Role.LICENCE_ADMIN)
        return self.filter(pk=user.pk)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    organisation = models.ForeignKey(Organisation, on_delete=models.PROTECT, related_name="users")
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=80)
    role = models.CharField(max_length=20, choices=Role, default=Role.FIELD_WORKER)
    language = models.CharField(max_length=2, choices=settings.LANGUAGES, default="nb")
    # Incremented when project grants change, which makes the user's phones pull everything again.
    access_version = models.PositiveIntegerField(default=0, editable=False)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False, help_text="Allows sign-in to Django admin.")
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    # Set by set_password() until the next save, but not when only the hash is upgraded.
    _password: str | None

    class Meta:
        ordering = ["display_name"]

    def __str__(self) -> str:
        return self.display_name

    @transaction.atomic
    def save(self, **kwargs: Any) -> None:
        self.email = normalise_email(self.email)
        # A phone learns the role only at sign-in.
        has_new_role = User.objects.filter(pk=self.pk).exclude(role=self.role).exists()
        if self._password is not None or not self.is_active or has_new_role:
            self.tokens.all().delete()
        super().save(**kwargs)

    def clean(self) -> None:
        self.email = normalise_email(self.email)

    def has_restricted_access(self, model: type[ChangeTrackedModel]) -> bool:
        """Returns whether the role hides some of the organisation's records of `model`."""
        return model.is_private if self.role == Role.FIELD_WORKER else self.role != Role.SUPERVISOR

    @property
    def licence_status(self) -> LicenceStatus:
        return self.licence.status if hasattr(self, "licence") else LicenceStatus.MISSING


class LicenceQuerySet(models.QuerySet["Licence"]):
    def filter_active(self) -> Self:
        return self.filter(revoked_at=None, valid_until__gt=timezone.now())

    def filter_expiring(self, within: timedelta) -> Self:
        return self.filter_active().filter(valid_until__lte=timezone.now() + within)


class Licence(models.Model):
    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    valid_until = models.DateTimeField()
    revoked_at = models.DateTimeField(null=True, blank=True)
    # Why the licence was revoked; the app shows it to the user.
    reason = models.CharField(max_length=200, blank=True)
    last_checked_at = models.DateTimeField(null=True, blank=True)

    objects = LicenceQuerySet.as_manager()

    def __str__(self) -> str:
        return f"Licence of {self.user}"

    @property
    def status(self) -> LicenceStatus:
        if self.revoked_at is not None:
            return LicenceStatus.REVOKED
        return LicenceStatus.ACTIVE if self.valid_until > timezone.now() else LicenceStatus.EXPIRED


class AuditEvent(AppendOnlyModel):
    """An entry in the audit log of accounts and licences."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="audit_events")
    actor = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    action = models.CharField(max_length=20, choices=AuditAction)

    # Set for a licence change.
    valid_until = models.DateTimeField(null=True)
    reason = models.CharField(max_length=200, blank=True)

    # Set for an account change. `email` and `role` are the values after it.
    email = models.EmailField(blank=True)
    role = models.CharField(max_length=20, choices=Role, blank=True)
    previous_role = models.CharField(max_length=20, choices=Role, blank=True)

    class Meta:
        ordering = ["-id"]

    def __str__(self) -> str:
        return f"{self.get_action_display()}: {self.user}"


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode(errors="replace")).hexdigest()


class AccessTokenManager(models.Manager["AccessToken"]):
    def issue_key(self, user: User, device_name: str = "") -> str:
        """Creates a token and returns its key, of which only the hash is stored."""
        key = secrets.token_urlsafe(32)
        self.create(user=user, key_hash=hash_secret(key), device_name=device_name)
        return key

    def find_by_key(self, key: str) -> "AccessToken | None":
        tokens = self.select_related("user__licence", "user__organisation")
        return tokens.filter(key_hash=hash_secret(key), user__is_active=True).first()


class AccessToken(models.Model):
    """One sign-in on one device. Deleting it signs the device out."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="tokens")
    key_hash = models.CharField(max_length=64, unique=True, editable=False)
    device_name = models.CharField(max_length=120, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    last_used_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[AccessTokenManager] = AccessTokenManager()

    class Meta:
        ordering = ["-last_used_at"]

    def __str__(self) -> str:
        return self.device_name

    def record_use(self) -> None:
        now = timezone.now()
        if now - self.last_used_at >= LAST_USE_RESOLUTION:
            AccessToken.objects.filter(pk=self.pk).update(last_used_at=now)


class SignInAttempt(models.Model):
    """A failed or running sign-in. It is stored in PostgreSQL so that throttling needs no Redis."""

    # Hashed, because users sometimes type their password into the e-mail field.
    email_hash = models.CharField(max_length=64, db_index=True)
    ip_address = models.TextField(db_index=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Sign-in attempt at {self.created_at}"
