import json
from typing import Any

from django.conf import settings
from django.db.models.signals import post_save
from django.dispatch import receiver

from accounts.models import Organisation
from common.camel_case import convert_keys, to_snake_case
from registrations.models import Category

DEFAULT_CATEGORIES_PATH = settings.ASSETS_DIRECTORY / "defaultCategories.json"


@receiver(post_save, sender=Organisation)
def create_default_categories(
    instance: Organisation, created: bool, raw: bool, **kwargs: Any
) -> None:
    if created and not raw:
        defaults = convert_keys(json.loads(DEFAULT_CATEGORIES_PATH.read_bytes()), to_snake_case)
        Category.objects.bulk_create(
            Category(organisation=instance, sort_order=index, **fields)
            for index, fields in enumerate(defaults)
        )
