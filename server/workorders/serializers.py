from typing import Any

from rest_framework import serializers

from common import limits
from common.serializers import AuthoredSerializer, DeviceTimeField, UserTextField
from workorders.models import Transition, WorkOrderStatus


class WorkOrderSerializer(AuthoredSerializer):
    org_id = serializers.UUIDField(source="organisation_id")
    title = serializers.CharField()
    description = serializers.CharField()
    due_date = serializers.DateField(allow_null=True)
    status = serializers.ChoiceField(WorkOrderStatus.choices)
    project_id = serializers.UUIDField(allow_null=True)
    assignee_id = serializers.UUIDField()
    assignee_name = serializers.CharField(source="assignee.display_name")
    assigned_at = serializers.DateTimeField()
    object_ids = serializers.ListField(child=serializers.UUIDField())
    started_at = serializers.DateTimeField(allow_null=True)
    completed_at = serializers.DateTimeField(allow_null=True)
    completion_comment = serializers.CharField()
    completion_conflict_at = serializers.DateTimeField(
        allow_null=True, help_text="When added objects kept a completed order in progress."
    )


class WorkOrderTransitionSerializer(serializers.Serializer[Any]):
    transition = serializers.ChoiceField(Transition.choices)
    occurred_at = DeviceTimeField()
    comment = UserTextField(
        max_length=limits.COMMENT_MAX_LENGTH,
        allow_blank=True,
        required=False,
        help_text="For `complete`: why objects are left open.",
    )
    known_object_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=limits.OBJECTS_PER_WORK_ORDER,
        required=False,
        help_text="For `complete`: the order's `objectIds` as the phone knew them.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["transition"] == Transition.COMPLETE and "known_object_ids" not in attrs:
            message = "This field is required when transition is complete."
            raise serializers.ValidationError({"known_object_ids": message})
        return attrs
