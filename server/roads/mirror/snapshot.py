import hashlib
import pickle
from collections.abc import Iterator
from typing import IO

from roads.mirror.errors import SnapshotRejectedError
from roads.models import MirrorErrorCode
from roads.nvdb.normaliser import SegmentValues

MAX_SEGMENT_COUNT = 1_000_000
HASH_SIZE_BYTES = 8


def check_segment_limit(segment_count: int) -> None:
    if segment_count > MAX_SEGMENT_COUNT:
        raise SnapshotRejectedError(
            MirrorErrorCode.TOO_MANY_SEGMENTS,
            f"The county exceeds the limit of {MAX_SEGMENT_COUNT:,} segments",
        )


class Snapshot:
    """A county's normalised segments, kept in a temporary file until they prove worth storing."""

    def __init__(self, spool_file: IO[bytes]) -> None:
        self._spool_file = spool_file
        self._source_ids: set[str] = set()
        self._hash = 0
        self.matchable_count = 0

    @property
    def content_hash(self) -> str:
        return self._hash.to_bytes(HASH_SIZE_BYTES).hex()

    def add_segment(self, values: SegmentValues) -> None:
        # NVDB is edited while it is paged, so a segment can appear on two pages.
        if values["source_id"] in self._source_ids:
            return
        check_segment_limit(len(self._source_ids) + 1)
        self._source_ids.add(values["source_id"])
        self.matchable_count += values["is_matchable"]
        # XOR makes the hash independent of the order in which NVDB returns the segments.
        digest = hashlib.blake2b(repr(values).encode(), digest_size=HASH_SIZE_BYTES).digest()
        self._hash ^= int.from_bytes(digest)
        pickle.dump(values, self._spool_file)

    def iterate_segments(self) -> Iterator[SegmentValues]:
        self._spool_file.seek(0)
        for _ in self._source_ids:
            yield pickle.load(self._spool_file)  # noqa: S301 (written by add_segment)
