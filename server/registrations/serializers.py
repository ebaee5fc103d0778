from functools import cached_property
from typing import Any
from uuid import UUID

from rest_framework import serializers

from accounts.models import Role
from common import limits
from common.serializers import (
    AuthoredSerializer,
    ChangeTrackedSerializer,
    DeviceTimeField,
    FiniteFloatField,
    LatitudeField,
    LongitudeField,
    UserTextField,
)
from registrations.models import Photo, Registration, RegistrationType
from roads.models import RoadCategory
from roads.serializers import RoadPartSerializer


class CategorySerializer(ChangeTrackedSerializer):
    key = serializers.CharField()
    type = serializers.ChoiceField(RegistrationType.choices)
    name_en = serializers.CharField()
    name_nb = serializers.CharField()
    sort_order = serializers.IntegerField()


class RoadReferenceSerializer(serializers.Serializer[Any]):
    # DRF's metaclass removes declared fields from the class, so this does not shadow Field.label.
    label = UserTextField(max_length=limits.ROAD_REFERENCE_LABEL_MAX_LENGTH)  # type: ignore[assignment]
    municipality = serializers.IntegerField(min_value=0, allow_null=True)
    road_category = serializers.ChoiceField(RoadCategory.choices)
    road_number = serializers.IntegerField(min_value=0)
    section = serializers.IntegerField(min_value=0)
    subsection = serializers.IntegerField(min_value=0)
    part = RoadPartSerializer(allow_null=True)
    metre = serializers.IntegerField()
    road_name = UserTextField(max_length=200, allow_blank=True)
    distance_m = FiniteFloatField(min_value=0)
    data_version = UserTextField(max_length=64, allow_blank=True)

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        # The stored value is this serializer's validated data, which is already plain JSON.
        return instance


class RegistrationPayloadSerializer(serializers.Serializer[Any]):
    project_id = serializers.UUIDField(allow_null=True)
    object_id = serializers.UUIDField(source="registry_object_id", allow_null=True)
    work_order_id = serializers.UUIDField(allow_null=True)
    type = serializers.ChoiceField(RegistrationType.choices)
    category = UserTextField(
        max_length=limits.CATEGORY_MAX_LENGTH, allow_blank=True, help_text="A category's `key`."
    )
    comment = UserTextField(max_length=limits.COMMENT_MAX_LENGTH, allow_blank=True)
    lat = LatitudeField()
    lon = LongitudeField()
    accuracy_m = FiniteFloatField(min_value=0, allow_null=True)
    road_ref = RoadReferenceSerializer(allow_null=True)
    created_at = DeviceTimeField()


class FollowUpSerializer(serializers.Serializer[Registration]):
    work_order_id = serializers.UUIDField(source="follow_up_order_id")
    title = serializers.CharField(source="follow_up_order.title")
    resolved_at = serializers.DateTimeField(allow_null=True)

    def get_attribute(self, instance: Registration) -> Registration | None:
        order = instance.follow_up_order
        if order is None:
            return None
        is_client = self.context["request"].user.role == Role.CLIENT
        return None if is_client and order.project_id not in self.granted_project_ids else instance

    @cached_property
    def granted_project_ids(self) -> set[UUID]:
        return set(self.context["request"].user.granted_projects.values_list("pk", flat=True))


class RegistrationSerializer(RegistrationPayloadSerializer, AuthoredSerializer):
    follow_up = FollowUpSerializer(allow_null=True)


class PhotoPayloadSerializer(serializers.Serializer[Any]):
    """The only fields of a photo that can change after its upload."""

    registration_id = serializers.UUIDField(allow_null=True)
    project_id = serializers.UUIDField(allow_null=True)


class PhotoUploadSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    file = serializers.FileField()
    registration_id = serializers.UUIDField(required=False)
    project_id = serializers.UUIDField(required=False)
    stamp_text = UserTextField(max_length=limits.STAMP_TEXT_MAX_LENGTH, required=False)
    taken_at = DeviceTimeField()
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)


class PhotoSerializer(AuthoredSerializer):
    registration_id = serializers.UUIDField(allow_null=True)
    project_id = serializers.UUIDField(allow_null=True)
    remote_key = serializers.CharField(source="image.name")
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    stamp_text = serializers.CharField()
    taken_at = serializers.DateTimeField(source="created_at")
    lat = LatitudeField(allow_null=True)
    lon = LongitudeField(allow_null=True)

    def to_representation(self, instance: Photo) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.is_overflow and instance.registration:
            data["registration_id"] = None
            data["project_id"] = instance.registration.project_id or instance.project_id
        return data
