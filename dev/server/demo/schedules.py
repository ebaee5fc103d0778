"""The times of demo records, which are relative to the day on which they are loaded."""

import csv
from datetime import datetime, time, timedelta
from pathlib import Path

from django.utils import timezone

SEEDS_DIRECTORY = Path(__file__).with_name("seeds")


def read_schedule(file_name: str) -> list[dict[str, str]]:
    return list(csv.DictReader((SEEDS_DIRECTORY / file_name).read_text("utf-8").splitlines()))


def get_past_time(days_ago: int, clock_time: str) -> datetime:
    day = timezone.localdate() - timedelta(days=days_ago)
    return timezone.make_aware(datetime.combine(day, time.fromisoformat(clock_time)))
