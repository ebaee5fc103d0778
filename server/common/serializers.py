import math
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from common.camel_case import to_snake_case


class FiniteFloatField(serializers.FloatField):
    """Rejects "NaN" and "Infinity", which FloatField parses and its range checks can miss."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class DeviceTimeField(serializers.DateTimeField):
    """Accepts a wrong device clock, but no year that overflows in a time zone conversion."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)

    def to_internal_value(self, value: Any) -> datetime:
        time = super().to_internal_value(value)
        if not 1900 <= time.year < 3000:
            self.fail("overflow")
        return time


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `fields` would shadow Serializer.fields.
        messages = serializers.ListField(child=serializers.CharField())
        return super().get_fields() | {
            "fields": serializers.DictField(child=messages, required=False)
        }


def validate_parameters(
    serializer_class: type[serializers.Serializer[Any]], parameters: Mapping[str, Any]
) -> dict[str, Any]:
    """Validates camelCase query or multipart `parameters` and returns them in snake_case."""
    data = {to_snake_case(name): value for name, value in parameters.items()}
    return validate_data(serializer_class, data)


def validate_data(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Returns the validated form of `data`, or raises ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
