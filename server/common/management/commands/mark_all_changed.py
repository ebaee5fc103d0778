from typing import Any

from django.apps import apps
from django.core.management.base import BaseCommand

from common.models import ChangeTrackedModel, ChangeTrackedQuerySet


class Command(BaseCommand):
    help = (
        "Makes every phone pull every record again. Run it after restoring a backup, "
        "whose transaction ids do not continue those in the phones' cursors."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        record_count = sum(
            ChangeTrackedQuerySet(model).mark_changed()
            for model in apps.get_models()
            if issubclass(model, ChangeTrackedModel)
        )
        self.stdout.write(f"Marked {record_count} records as changed.")
