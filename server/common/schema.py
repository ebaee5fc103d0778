"""drf-spectacular extensions that make the OpenAPI document match the wire format."""

from typing import Any

from drf_spectacular.openapi import AutoSchema

from common.camel_case import to_camel_case
from common.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error = self.resolve_serializer(ErrorSerializer(), "response")
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": error.ref}},
            }
        return operation


def convert_schema_to_camel_case(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    _convert_names(result)
    return result


def _convert_names(node: Any) -> None:
    if isinstance(node, list):
        for child in node:
            _convert_names(child)
    elif isinstance(node, dict):
        if node.get("in") == "query":
            node["name"] = to_camel_case(node["name"])
        if node.get("type") == "object" and "properties" in node:
            node["properties"] = {
                to_camel_case(name): schema for name, schema in node["properties"].items()
            }
        if isinstance(node.get("required"), list):
            node["required"] = [to_camel_case(name) for name in node["required"]]
        _convert_names(list(node.values()))
