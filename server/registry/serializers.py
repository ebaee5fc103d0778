from rest_framework import serializers

from common.serializers import ChangeTrackedSerializer
from registry.models import RegistryObject


class RegistryObjectSerializer(ChangeTrackedSerializer):
    org_id = serializers.UUIDField(source="organisation_id")
    kind = serializers.CharField(help_text="The key of a known kind, or else free text.")
    name = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    road_ref = serializers.SerializerMethodField(help_text="A label or a range.")
    external_id = serializers.CharField(help_text="The id in NVDB or the imported file, or empty.")
    attributes = serializers.DictField(child=serializers.CharField())
    last_work_at = serializers.DateTimeField(allow_null=True)

    def get_road_ref(self, registry_object: RegistryObject) -> str | None:
        return registry_object.road_ref or None
