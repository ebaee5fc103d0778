from typing import Any

from django.db.models.signals import pre_save
from django.dispatch import receiver

from accounts.models import User
from common.models import Delivery, list_change_tracked_models


@receiver(pre_save, sender=User)
def add_deliveries_of_previous_role(instance: User, **kwargs: Any) -> None:
    """Makes the user's phones drop the records that only the previous role could see."""
    previous = User.objects.filter(pk=instance.pk).exclude(role=instance.role).first()
    if previous is None:
        return
    for model in filter(instance.has_restricted_access, list_change_tracked_models()):
        records: Any = model._default_manager
        record_ids = records.visible_to(previous).values_list("pk", flat=True)
        Delivery.objects.add_records(instance.pk, record_ids)
