from collections.abc import AsyncIterator, Iterable, Iterator
from pathlib import PurePath

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header

CHUNK_SIZE_BYTES = 256 * 1024
CONTENT_TYPES = {
    ".csv": "text/csv; charset=utf-8",
    ".geojson": "application/geo+json",
    ".gpx": "application/gpx+xml",
    ".pdf": "application/pdf",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


class DownloadResponse(StreamingHttpResponse):
    """Streams a synchronous iterator under ASGI, where Django would first read it into a list."""

    async def __aiter__(self) -> AsyncIterator[bytes]:
        parts = iter(self)
        # sync_to_async runs in the view's thread, which owns the database cursor.
        while chunk := await sync_to_async(_read_chunk)(parts):
            yield chunk


def build_download(file_name: str, content: Iterable[bytes]) -> StreamingHttpResponse:
    """The suffix of `file_name` selects the content type."""
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return DownloadResponse(
        content,
        content_type=CONTENT_TYPES[PurePath(file_name).suffix],
        headers={"Content-Disposition": disposition},
    )


def _read_chunk(parts: Iterator[bytes]) -> bytes:
    chunk = bytearray()
    for part in parts:
        chunk += part
        if len(chunk) >= CHUNK_SIZE_BYTES:
            break
    return bytes(chunk)
