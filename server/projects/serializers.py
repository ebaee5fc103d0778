from typing import Any

from rest_framework import serializers

from common import limits
from common.serializers import (
    AuthoredSerializer,
    DeviceTimeField,
    LatitudeField,
    LongitudeField,
    UserTextField,
)


class ProjectPayloadSerializer(serializers.Serializer[Any]):
    name = UserTextField(max_length=limits.PROJECT_NAME_MAX_LENGTH)
    center_lat = LatitudeField()
    center_lon = LongitudeField()
    radius_m = serializers.IntegerField(
        min_value=limits.PROJECT_RADIUS_MIN_M, max_value=limits.PROJECT_RADIUS_MAX_M
    )
    created_at = DeviceTimeField()


class ProjectSerializer(ProjectPayloadSerializer, AuthoredSerializer):
    org_id = serializers.UUIDField(source="organisation_id")
