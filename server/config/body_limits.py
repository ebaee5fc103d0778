"""Refuses an oversized request before Django, which would first buffer all of it to disk."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from django.core.handlers.asgi import ASGIHandler, ASGIRequest
from django.http import HttpRequest, HttpResponse
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import translation
from django_stubs_ext import StrOrPromise

from common.error_views import build_error_response, is_page_request
from common.errors import RequestTooLargeError
from common.limits import JSON_REQUEST_MAX_BYTES, PHOTO_MAX_BYTES
from registrations.images import PhotoTooLargeError
from registry.causes import ImportFailure
from registry.imports.limits import MAX_FILE_BYTES

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

# For the other fields of an upload. Its view checks the exact size of the file.
MULTIPART_OVERHEAD_BYTES = 10**6


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    code: str
    detail: StrOrPromise


DEFAULT_LIMIT = BodyLimit(
    JSON_REQUEST_MAX_BYTES, RequestTooLargeError().code, str(RequestTooLargeError())
)
LIMITS_BY_URL_NAME = {
    "photos": BodyLimit(
        PHOTO_MAX_BYTES + MULTIPART_OVERHEAD_BYTES,
        PhotoTooLargeError().code,
        str(PhotoTooLargeError()),
    ),
    "portal:objects:import-file": BodyLimit(
        MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
        ImportFailure.FILE_TOO_LARGE.value,
        ImportFailure.FILE_TOO_LARGE.label,
    ),
}


class BodyTooLargeError(Exception):
    pass


class BodyLimitMiddleware:
    def __init__(self, application: ASGIHandler) -> None:
        self.application = application
        self.limits_by_path = {reverse(name): limit for name, limit in LIMITS_BY_URL_NAME.items()}

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        limit = self.limits_by_path.get(scope["path"], DEFAULT_LIMIT)
        # uvicorn has validated the header. A chunked body has none, and is counted instead.
        declared_bytes = int(dict(scope["headers"]).get(b"content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > limit.max_bytes:
                raise BodyTooLargeError
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit.max_bytes:
                raise BodyTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            await _send_response(_build_refusal(ASGIRequest(scope, BytesIO()), limit), send)


def _build_refusal(request: HttpRequest, limit: BodyLimit) -> HttpResponse:
    if not is_page_request(request):
        return build_error_response(limit.code, str(limit.detail), 413)
    # The default detail is about JSON, so a form gets the page's own text.
    context = {"detail": None if limit is DEFAULT_LIMIT else limit.detail}
    with translation.override(translation.get_language_from_request(request)):
        return HttpResponse(render_to_string("413.html", context), status=413)


async def _send_response(response: HttpResponse, send: Send) -> None:
    headers = [(b"content-type", response["Content-Type"].encode())]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
