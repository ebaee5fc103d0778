from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from common.camel_case import convert_keys, to_snake_case
from common.errors import ApiError
from common.limits import JSON_REQUEST_MAX_BYTES


class CamelCaseJSONParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(JSON_REQUEST_MAX_BYTES + 1)
        if len(body) > JSON_REQUEST_MAX_BYTES:
            raise ApiError(
                "request_too_large",
                f"A JSON request can be at most {JSON_REQUEST_MAX_BYTES // 10**6} MB.",
                status_code=413,
            )
        try:
            data = super().parse(BytesIO(body), media_type, parser_context)
            return convert_keys(data, to_snake_case)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
