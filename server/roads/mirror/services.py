"""Mirrors a county from NVDB. Readers see the previous version until the new one is complete."""

import tempfile
from collections.abc import Callable, Iterable, Iterator
from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from roads.mirror.errors import SnapshotRejectedError, UnknownCountyError
from roads.mirror.importer import import_snapshot
from roads.mirror.run_state import lock_county, record_run
from roads.mirror.snapshot import Snapshot, check_segment_limit
from roads.models import MirrorErrorCode, RoadArea, RoadDataVersion, RoadName, Segment
from roads.nvdb.client import NvdbClient, Record
from roads.nvdb.normaliser import normalise_record

MAX_SHRINK_PERCENT = 10
PROGRESS_INTERVAL = 5000
# A phone that started to download a version can finish it for this long after it is replaced.
RETIRED_VERSION_RETENTION = timedelta(days=7)

ProgressCallback = Callable[[int], None]


def mirror_county(
    county_code: int, *, allow_shrink: bool = False, on_progress: ProgressCallback | None = None
) -> RoadDataVersion:
    """Returns the active version after the run. `on_progress` receives the record count."""
    client = NvdbClient()
    county_names = client.fetch_county_names()
    if county_code not in county_names:
        raise UnknownCountyError(
            f"NVDB has no county {county_code}; valid codes are {sorted(county_names)}"
        )
    with lock_county(county_code):
        area, _ = RoadArea.objects.update_or_create(
            code=county_code, defaults={"name": county_names[county_code]}
        )
        with record_run(area):
            check_segment_limit(client.fetch_segment_count(county_code))
            records = _report_progress(area, client.iterate_segments(county_code), on_progress)
            return publish_network(area, records, allow_shrink=allow_shrink)


def publish_network(
    area: RoadArea, records: Iterable[Record], *, allow_shrink: bool = False
) -> RoadDataVersion:
    """Makes `records` the active version of `area`, unless it has the same content already."""
    _prune_versions(area)
    active_version = area.versions.filter(is_active=True).first()
    with tempfile.TemporaryFile() as spool_file:
        snapshot = Snapshot(spool_file)
        for values in filter(None, map(normalise_record, records)):
            snapshot.add_segment(values)
        if active_version and active_version.content_hash == snapshot.content_hash:
            return active_version
        previous_count = active_version.segment_count if active_version and not allow_shrink else 0
        _check_segment_count(snapshot.matchable_count, previous_count)
        version = import_snapshot(area, snapshot)
    _activate_version(version)
    _prune_versions(area)
    return version


def _report_progress(
    area: RoadArea, records: Iterable[Record], on_progress: ProgressCallback | None
) -> Iterator[Record]:
    area_row = RoadArea.objects.filter(pk=area.pk)
    record_count = 0
    for record_count, record in enumerate(records, start=1):
        yield record
        if record_count % PROGRESS_INTERVAL == 0:
            area_row.update(mirror_record_count=record_count)
            if on_progress:
                on_progress(record_count)
    area_row.update(mirror_record_count=record_count)


def _check_segment_count(segment_count: int, previous_count: int) -> None:
    if segment_count == 0:
        raise SnapshotRejectedError(
            MirrorErrorCode.NO_SEGMENTS, "NVDB returned no segments with a road reference"
        )
    if (previous_count - segment_count) * 100 > previous_count * MAX_SHRINK_PERCENT:
        raise SnapshotRejectedError(
            MirrorErrorCode.SEGMENT_COUNT_DROPPED,
            f"The segment count dropped from {previous_count} to {segment_count}, which is more "
            f"than {MAX_SHRINK_PERCENT}%; run mirror_road_data with --allow-shrink to publish it",
        )


@transaction.atomic
def _activate_version(version: RoadDataVersion) -> None:
    now = timezone.now()
    version.area.versions.filter(is_active=True).update(is_active=False, retired_at=now)
    version.is_active = True
    version.published_at = now
    version.retired_at = None
    version.save(update_fields=["is_active", "published_at", "retired_at"])


def _prune_versions(area: RoadArea) -> None:
    """Deletes what interrupted runs left, and all but the downloads of replaced versions."""
    inactive_versions = area.versions.filter(is_active=False)
    Segment.objects.filter(version__in=inactive_versions).delete()
    RoadName.objects.filter(version__in=inactive_versions).delete()
    is_expired = Q(retired_at__lt=timezone.now() - RETIRED_VERSION_RETENTION)
    inactive_versions.filter(is_expired | Q(published_at=None)).delete()
