"""Limits failed sign-ins, for the API, the portal and Django admin alike."""

import math
from datetime import timedelta

from django.contrib.auth.backends import ModelBackend
from django.core.exceptions import ValidationError
from django.db.models import Q
from django.http import HttpRequest
from django.utils.translation import gettext as _
from django.views.decorators.debug import sensitive_variables

from accounts.models import SignInAttempt, User, hash_secret, normalise_email

THROTTLE_WINDOW = timedelta(minutes=15)
# The lowest limit is per IP address, so that a single address cannot lock an account.
MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10
MAX_FAILURES_PER_EMAIL = 50
MAX_FAILURES_PER_ADDRESS = 100


class SignInThrottledError(ValidationError):
    """A ValidationError, so that Django's AuthenticationForm shows it as a form error."""

    def __init__(self, retry_after: timedelta) -> None:
        super().__init__(_("Too many failed sign-ins. Try again in 15 minutes."), "throttled")
        self.retry_after_seconds = math.ceil(retry_after.total_seconds())


class ThrottledModelBackend(ModelBackend):
    @sensitive_variables("password")
    def authenticate(
        self,
        request: HttpRequest | None,
        username: str | None = None,
        password: str | None = None,
        **kwargs: str,
    ) -> User | None:
        email = normalise_email(username or kwargs.get("email", ""))
        # Stored before the slow password check, so that concurrent attempts count each other.
        attempt = SignInAttempt.objects.create(
            email_hash=hash_secret(email),
            ip_address=request.META.get("REMOTE_ADDR", "") if request else "",
        )
        if retry_after := _get_retry_delay(attempt):
            attempt.delete()
            raise SignInThrottledError(retry_after)
        user = super().authenticate(request, email, password)
        if user is not None:
            SignInAttempt.objects.filter(
                email_hash=attempt.email_hash, ip_address=attempt.ip_address
            ).delete()
        return user


def _get_retry_delay(attempt: SignInAttempt) -> timedelta:
    """Returns the time until `attempt` is within every limit, which is zero if it is now."""
    same_email = Q(email_hash=attempt.email_hash)
    same_address = Q(ip_address=attempt.ip_address)
    limits = [
        (same_email & same_address, MAX_FAILURES_PER_EMAIL_AND_ADDRESS),
        (same_email, MAX_FAILURES_PER_EMAIL),
        (same_address, MAX_FAILURES_PER_ADDRESS),
    ]
    window_start = attempt.created_at - THROTTLE_WINDOW
    failures = SignInAttempt.objects.filter(created_at__gt=window_start).exclude(pk=attempt.pk)
    delays = [
        failure.created_at - window_start
        for condition, limit in limits
        for failure in failures.filter(condition).order_by("-created_at")[limit - 1 : limit]
    ]
    return max(delays, default=timedelta())
