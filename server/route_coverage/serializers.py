from typing import Any

from rest_framework import serializers

from common.serializers import ChangeTrackedSerializer
from route_coverage.models import DirectionRule
from tracks.models import Activity


class RouteRangeSerializer(serializers.Serializer[Any]):
    stretch_label = serializers.CharField()
    from_metre = serializers.IntegerField()
    to_metre = serializers.IntegerField(help_text="Lower than fromMetre against the metres.")
    start_m = serializers.IntegerField(help_text="The distance from the start of the route.")
    is_one_way = serializers.BooleanField()
    is_junction = serializers.BooleanField()
    path = serializers.CharField(help_text="An encoded polyline from fromMetre to toMetre.")


class RouteTunnelSerializer(serializers.Serializer[Any]):
    start_m = serializers.IntegerField()
    end_m = serializers.IntegerField()


class MaintenanceRouteSerializer(ChangeTrackedSerializer):
    project_id = serializers.UUIDField()
    name = serializers.CharField()
    activity = serializers.ChoiceField(Activity.choices)
    direction_rule = serializers.ChoiceField(DirectionRule.choices)
    ranges = RouteRangeSerializer(many=True)
    tunnels = RouteTunnelSerializer(many=True)
