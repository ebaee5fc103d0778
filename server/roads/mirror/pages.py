"""Precomputes the pages of a county download. `SegmentPageSerializer` documents their form."""

import gzip
import json
import math
from itertools import islice

from roads.geometry import decode_vertices, encode_polyline
from roads.models import RoadDataVersion, Segment

PAGE_SIZE = 2000
# Neighbouring rows then repeat most values, which gzip removes.
PAGE_ORDER = [
    "road_category",
    "municipality",
    "road_number",
    "section",
    "subsection",
    "anchor_metre",
    "part_number",
    "from_metre",
    "source_id",
]


def store_pages(version: RoadDataVersion) -> None:
    """Stores the pages, and sets `page_count` and `page_size_bytes` on `version`."""
    segments = Segment.objects.filter(version=version).filter_matchable().order_by(*PAGE_ORDER)
    payloads = map(serialise_segment, segments.iterator(PAGE_SIZE))
    version.page_count = math.ceil(version.segment_count / PAGE_SIZE)
    version.page_size_bytes = 0
    batches = iter(lambda: list(islice(payloads, PAGE_SIZE)), [])
    for page_number, batch in enumerate(batches, start=1):
        page = {
            "areaCode": str(version.area_id),
            "version": version.content_hash,
            "page": page_number,
            "pageCount": version.page_count,
            "segments": batch,
        }
        body = json.dumps(page, ensure_ascii=False, separators=(",", ":")).encode()
        gzipped_body = gzip.compress(body, mtime=0)
        version.pages.update_or_create(number=page_number, defaults={"gzipped_body": gzipped_body})
        version.page_size_bytes += len(gzipped_body)


def serialise_segment(segment: Segment) -> dict[str, object]:
    part = {
        "type": segment.part_type,
        "number": segment.part_number,
        "anchorMetre": segment.anchor_metre,
    }
    # Values that repeat between rows come first, so that they compress as one run.
    return {
        "roadCategory": segment.road_category,
        "municipality": segment.municipality,
        "trafficGroup": segment.traffic_group,
        "isTunnel": segment.is_tunnel,
        "part": part if segment.part_type else None,
        "section": segment.section,
        "subsection": segment.subsection,
        "roadNumber": segment.road_number,
        "roadName": segment.road_name,
        "id": segment.source_id,
        "fromMetre": segment.from_metre,
        "toMetre": segment.to_metre,
        "geometry": encode_polyline(decode_vertices(segment.geometry)),
    }
