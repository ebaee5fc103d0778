from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.serializers import LatitudeField, LongitudeField
from roads.models import Municipality, PartType, RoadCategory, RoadDataVersion, TrafficGroup

POLYLINE_HELP_TEXT = "Encoded polyline with precision 6."


class BoundsSerializer(serializers.Serializer[Any]):
    min_lat = serializers.FloatField()
    min_lon = serializers.FloatField()
    max_lat = serializers.FloatField()
    max_lon = serializers.FloatField()


class MunicipalitySerializer(serializers.Serializer[Any]):
    number = serializers.IntegerField()
    name = serializers.CharField()


class RoadAreaSerializer(serializers.Serializer[Any]):
    area_code = serializers.CharField(source="area_id")
    name = serializers.CharField(source="area.name")
    version = serializers.CharField(source="content_hash")
    published_at = serializers.DateTimeField()
    size_bytes = serializers.IntegerField(help_text="Gzipped segment pages and overview tiles.")
    tile_size_bytes = serializers.IntegerField()
    segment_count = serializers.IntegerField()
    page_count = serializers.IntegerField()
    bounds = BoundsSerializer(source="*")
    coverage = serializers.ListField(
        child=serializers.CharField(help_text=POLYLINE_HELP_TEXT),
        help_text="Closed rings that together contain the county's roads.",
    )
    municipalities = serializers.SerializerMethodField()

    @extend_schema_field(MunicipalitySerializer(many=True))
    def get_municipalities(self, version: RoadDataVersion) -> Any:
        municipalities = Municipality.objects.filter(number__in=version.municipality_numbers)
        return MunicipalitySerializer(municipalities.order_by("number"), many=True).data


class RoadPartSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(PartType.choices)
    number = serializers.IntegerField()
    anchor_metre = serializers.IntegerField()


class RoadSegmentSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    road_category = serializers.ChoiceField(RoadCategory.choices)
    road_number = serializers.IntegerField()
    section = serializers.IntegerField()
    subsection = serializers.IntegerField()
    part = RoadPartSerializer(allow_null=True)
    from_metre = serializers.FloatField(help_text="The metre at the first vertex.")
    to_metre = serializers.FloatField()
    municipality = serializers.IntegerField()
    road_name = serializers.CharField(allow_blank=True)
    traffic_group = serializers.ChoiceField(TrafficGroup.choices)
    is_tunnel = serializers.BooleanField()
    geometry = serializers.CharField(help_text=POLYLINE_HELP_TEXT)


class SegmentPageSerializer(serializers.Serializer[Any]):
    area_code = serializers.CharField()
    version = serializers.CharField()
    page = serializers.IntegerField()
    page_count = serializers.IntegerField()
    segments = RoadSegmentSerializer(many=True)


class SegmentPageParametersSerializer(serializers.Serializer[Any]):
    version = serializers.CharField(required=False, help_text="Defaults to the active version.")
    page = serializers.IntegerField(min_value=1, default=1)


class RouteParametersSerializer(serializers.Serializer[Any]):
    from_lat = LatitudeField()
    from_lon = LongitudeField()
    to_lat = LatitudeField()
    to_lon = LongitudeField()


class RouteSerializer(serializers.Serializer[Any]):
    distance_m = serializers.IntegerField()
    duration_s = serializers.IntegerField(help_text="Estimated from the road categories.")
    has_ferry = serializers.BooleanField()
    geometry = serializers.CharField(help_text=POLYLINE_HELP_TEXT)
