"""GPX 1.1, written as a stream. The GPX libraries hold the whole document in memory."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from xml.sax.saxutils import escape

from common.exports.tables import ROAD_DATA_CREDIT, replace_forbidden_characters

# Latitude, longitude and a naive time in UTC.
GpxPoint = tuple[float, float, datetime]

POINTS_PER_CHUNK = 1000


@dataclass(frozen=True)
class GpxTrack:
    name: str
    description: str
    type: str
    segments: Iterable[Iterable[GpxPoint]]


def stream_gpx(tracks: Iterable[GpxTrack]) -> Iterator[bytes]:
    yield b'<?xml version="1.0" encoding="UTF-8"?>\n'
    yield b'<gpx version="1.1" creator="Vegmeter" xmlns="http://www.topografix.com/GPX/1/1">\n'
    yield f"<metadata>{_format_element('desc', ROAD_DATA_CREDIT)}</metadata>\n".encode()
    for track in tracks:
        yield from map(str.encode, _format_track(track))
    yield b"</gpx>\n"


def _format_track(track: GpxTrack) -> Iterator[str]:
    yield "<trk>"
    yield _format_element("name", track.name)
    yield _format_element("desc", track.description)
    yield _format_element("type", track.type)
    for segment in track.segments:
        yield "<trkseg>\n"
        lines = (
            f'<trkpt lat="{lat:.6f}" lon="{lon:.6f}"><time>{time.isoformat()}Z</time></trkpt>\n'
            for lat, lon, time in segment
        )
        while chunk := "".join(islice(lines, POINTS_PER_CHUNK)):
            yield chunk
        yield "</trkseg>"
    yield "</trk>\n"


def _format_element(tag: str, text: str) -> str:
    return f"<{tag}>{escape(replace_forbidden_characters(text))}</{tag}>"
