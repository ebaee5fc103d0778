from django import template
from django.utils import timezone

from accounts.models import Licence
from portal.licences.filters import EXPIRY_WARNING_PERIOD

register = template.Library()


@register.filter
def is_expiring(licence: Licence) -> bool:
    return licence.valid_until <= timezone.now() + EXPIRY_WARNING_PERIOD
