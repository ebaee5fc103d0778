import math
import re
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from common.camel_case import to_snake_case

UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")


class UserTextField(serializers.CharField):
    """Text typed on a phone. `max_length` counts code points.

    PostgreSQL cannot store NUL or a lone surrogate. They are replaced rather than refused, because
    the user may have saved the text offline, days before the upload.
    """

    def __init__(self, **kwargs: Any) -> None:
        # JavaScript and Python disagree on what is whitespace, so only the phone trims.
        super().__init__(trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return UNSTORABLE_CHARACTERS.sub(
            "\N{REPLACEMENT CHARACTER}", super().to_internal_value(data)
        )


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


class ChangeTrackedSerializer(serializers.Serializer[Any]):
    """The response fields of a ChangeTrackedModel."""

    id = serializers.UUIDField()
    updated_at = serializers.DateTimeField()
    deleted = serializers.BooleanField()


class AuthoredSerializer(ChangeTrackedSerializer):
    """The response fields of an AuthoredModel. Use it with `select_related("created_by")`."""

    created_by = serializers.UUIDField(source="created_by_id")
    created_by_name = serializers.CharField(source="created_by.display_name")
    created_at = DeviceTimeField()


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
