from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from typing import Any

from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request
from rest_framework.utils.encoders import JSONEncoder

from common.camel_case import convert_keys, to_camel_case


class UtcJSONEncoder(JSONEncoder):
    def default(self, obj: Any) -> Any:
        return super().default(obj.astimezone(UTC) if isinstance(obj, datetime) else obj)


class CamelCaseJSONRenderer(JSONRenderer):
    """A view bypasses this renderer by returning precomputed bytes in an HttpResponse."""

    encoder_class = UtcJSONEncoder

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        converted_data = convert_keys(data, to_camel_case)
        return bytes(super().render(converted_data, accepted_media_type, renderer_context))


class FirstRendererNegotiation(DefaultContentNegotiation):
    """Ignores the Accept header, so that an image loader's `image/*` does not get a 406."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
