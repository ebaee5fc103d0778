from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.models import SignInAttempt
from accounts.throttling import THROTTLE_WINDOW


@shared_task
def delete_expired_sign_in_data() -> None:
    SignInAttempt.objects.filter(created_at__lt=timezone.now() - THROTTLE_WINDOW).delete()
    call_command("clearsessions")
