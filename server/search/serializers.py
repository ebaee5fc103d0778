from typing import Any

from rest_framework import serializers

from common.serializers import LatitudeField, LongitudeField
from search.results import SearchResultKind

MAX_QUERY_LENGTH = 200


class SearchParametersSerializer(serializers.Serializer[Any]):
    q = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True)
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lon" in attrs):
            raise serializers.ValidationError("Pass both lat and lon, or neither.")
        return attrs


class OutOfRangeSerializer(serializers.Serializer[Any]):
    requested_metre = serializers.IntegerField()
    from_metre = serializers.IntegerField()
    to_metre = serializers.IntegerField()


class SearchResultSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(SearchResultKind.choices)
    # The metaclass moves declared fields away, so this does not replace Field.label.
    label = serializers.CharField()  # type: ignore[assignment]
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    id = serializers.UUIDField(allow_null=True, help_text="Set for an object or a project.")
    detail = serializers.CharField(allow_blank=True)
    municipality = serializers.IntegerField(allow_null=True)
    municipality_name = serializers.CharField(allow_blank=True)
    distance_m = serializers.IntegerField(allow_null=True)
    out_of_range = OutOfRangeSerializer(
        allow_null=True, help_text="When set, the label and position are the nearest valid metre's."
    )


class SearchResponseSerializer(serializers.Serializer[Any]):
    results = SearchResultSerializer(many=True)
