from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common import limits
from common.serializers import (
    AuthoredSerializer,
    DeviceTimeField,
    FiniteFloatField,
    LatitudeField,
    LongitudeField,
    UserTextField,
)
from tracks.models import Activity, Track, TrackState
from tracks.points import Point
from tracks.speeds import build_speed_profile

MAX_SPEED_MPS = 1000
TRACK_LIMIT_MESSAGE = f"A track can have at most {limits.POINTS_PER_TRACK} points."


class TrackPointSerializer(serializers.Serializer[Any]):
    seq = serializers.IntegerField(
        min_value=0,
        max_value=limits.POINTS_PER_TRACK - 1,
        error_messages={"max_value": TRACK_LIMIT_MESSAGE},
    )
    lat = LatitudeField()
    lon = LongitudeField()
    accuracy_m = FiniteFloatField(min_value=0)
    speed_mps = FiniteFloatField(min_value=0, max_value=MAX_SPEED_MPS, allow_null=True)
    recorded_at = DeviceTimeField()
    road_ref = serializers.CharField(
        max_length=limits.ROAD_REFERENCE_LABEL_MAX_LENGTH, allow_null=True
    )

    def validate(self, attrs: dict[str, Any]) -> Point:
        return Point(**attrs)._replace(road_ref=attrs["road_ref"] or "")


class TrackPayloadSerializer(serializers.Serializer[Any]):
    """The only field of a track that can change after its first batch."""

    project_id = serializers.UUIDField(allow_null=True)


class TrackDescriptionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = UserTextField(max_length=limits.TRACK_NAME_MAX_LENGTH)
    activity = serializers.ChoiceField(Activity.choices)
    vehicle_name = UserTextField(max_length=limits.TRACK_NAME_MAX_LENGTH, allow_blank=True)
    project_id = serializers.UUIDField(allow_null=True)
    work_order_id = serializers.UUIDField(allow_null=True)
    maintenance_route_id = serializers.UUIDField(allow_null=True)
    started_at = DeviceTimeField()
    stopped_at = DeviceTimeField(allow_null=True)


class TrackBatchSerializer(TrackDescriptionSerializer):
    final_point_count = serializers.IntegerField(
        min_value=0,
        max_value=limits.POINTS_PER_TRACK,
        allow_null=True,
        error_messages={"max_value": TRACK_LIMIT_MESSAGE},
        help_text="The number of points in the stopped track. Null while it records.",
    )
    road_data_versions = serializers.ListField(
        child=serializers.CharField(max_length=64), max_length=1000
    )
    points = serializers.ListSerializer[Any](
        child=TrackPointSerializer(), max_length=limits.POINTS_PER_UPLOAD
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["stopped_at"] is None) != (attrs["final_point_count"] is None):
            raise serializers.ValidationError("stoppedAt and finalPointCount require each other.")
        if attrs["stopped_at"] and attrs["stopped_at"] < attrs["started_at"]:
            raise serializers.ValidationError({"stopped_at": "Must not precede startedAt."})
        return attrs


class TrackSerializer(TrackDescriptionSerializer, AuthoredSerializer):
    state = serializers.ChoiceField(TrackState.choices)
    point_count = serializers.IntegerField(help_text="Also the lowest `seq` that is missing.")
    distance_m = serializers.FloatField(help_text="Includes `gapDistanceM`.")
    gap_count = serializers.IntegerField()
    gap_distance_m = serializers.FloatField()
    max_speed_mps = serializers.FloatField()
    last_point_at = serializers.DateTimeField(allow_null=True)


class TrackLegSerializer(serializers.Serializer[Any]):
    first_seq = serializers.IntegerField()
    is_gap = serializers.BooleanField()
    started_at = serializers.DateTimeField()
    ended_at = serializers.DateTimeField()
    distance_m = serializers.FloatField()
    path = serializers.CharField(help_text="An encoded polyline of precision 6.")


class TrackRangeSerializer(serializers.Serializer[Any]):
    first_seq = serializers.IntegerField()
    last_seq = serializers.IntegerField()
    stretch_label = serializers.CharField(help_text="A label without its metre.")
    from_metre = serializers.IntegerField()
    to_metre = serializers.IntegerField()
    started_at = serializers.DateTimeField()
    ended_at = serializers.DateTimeField()
    is_connected = serializers.BooleanField()


class TrackDetailSerializer(serializers.Serializer[Track]):
    id = serializers.UUIDField()
    legs = TrackLegSerializer(many=True)
    ranges = TrackRangeSerializer(many=True, source="ranges.filter_listed")
    speeds_mps = serializers.SerializerMethodField(
        help_text="The mean speed per equal interval of the duration; null without points."
    )

    @extend_schema_field(serializers.ListField(child=serializers.FloatField(allow_null=True)))
    def get_speeds_mps(self, track: Track) -> list[float | None]:
        return build_speed_profile(track)
