from contextlib import suppress

from celery import shared_task

from roads.mirror.errors import MirrorAlreadyRunningError
from roads.mirror.services import mirror_county
from roads.models import RoadArea
from roads.nvdb.client import NvdbError

RETRY_DELAY_S = 15 * 60


@shared_task
def schedule_mirrors() -> None:
    """Queues a run for each county that an operator has mirrored before."""
    for county_code in RoadArea.objects.values_list("code", flat=True):
        run_mirror.delay(county_code)


@shared_task(autoretry_for=(NvdbError,), max_retries=3, default_retry_delay=RETRY_DELAY_S)
def run_mirror(county_code: int) -> None:
    with suppress(MirrorAlreadyRunningError):
        mirror_county(county_code)
