from typing import Any

from django.contrib.auth import get_user_model
from django.core.management.base import BaseCommand
from django.db.models import F

from common.models import ChangeTrackedQuerySet, list_change_tracked_models


class Command(BaseCommand):
    help = (
        "Makes every phone pull every record again. Run it after restoring a backup, "
        "whose transaction ids do not continue those in the phones' cursors."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        record_count = sum(
            ChangeTrackedQuerySet(model).mark_changed() for model in list_change_tracked_models()
        )
        # Voids the cursors, whose snapshots may cover transaction ids that are now used again.
        get_user_model().objects.update(access_version=F("access_version") + 1)
        self.stdout.write(f"Marked {record_count} records as changed.")
