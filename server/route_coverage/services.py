"""Keeps the stored passages equal to those of each track's ranges."""

from uuid import UUID

from django.db import transaction

from roads.references.locator import ReferenceLocator
from route_coverage.calculation.passages import DrivenPassage, build_passages
from route_coverage.models import Passage, PendingTrack
from tracks.models import Track


def build_track_passages(track: Track, locator: ReferenceLocator) -> list[DrivenPassage]:
    return build_passages([row.to_value() for row in track.ranges.all()], locator)


@transaction.atomic
def update_passages(track_id: UUID, locator: ReferenceLocator | None = None) -> None:
    """Has no effect unless the track is pending. The track's lock excludes a concurrent upload."""
    track = Track.objects.select_for_update(no_key=True).filter(pk=track_id).first()
    pending_count, _ = PendingTrack.objects.filter(track=track_id).delete()
    if track is None or not pending_count:
        return
    current = build_track_passages(track, locator or ReferenceLocator())
    rows = track.passages.values_list("pk", *DrivenPassage._fields)
    stored_ids = {DrivenPassage(*values): pk for pk, *values in rows}
    outdated_ids = [stored_ids[passage] for passage in stored_ids.keys() - current]
    Passage.objects.filter(pk__in=outdated_ids).delete()
    Passage.objects.bulk_create(
        Passage(
            track=track,
            organisation_id=track.organisation_id,
            activity=track.activity,
            **passage._asdict(),
        )
        for passage in current
        if passage not in stored_ids
    )


def update_pending_passages(organisation_id: UUID) -> None:
    """Call it before reading passages, so that a delayed job cannot show work as missed."""
    pending = PendingTrack.objects.filter(track__organisation=organisation_id)
    locator = ReferenceLocator()
    for track_id in pending.values_list("track", flat=True):
        update_passages(track_id, locator)
