from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from common.camel_case import convert_keys, to_snake_case


class CamelCaseJSONParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            data = super().parse(stream, media_type, parser_context)
            return convert_keys(data, to_snake_case)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
