from typing import Any

from rest_framework import serializers

from roads.tiles.style import THEMES


class OverviewTileSerializer(serializers.Serializer[Any]):
    theme = serializers.ChoiceField(THEMES)
    zoom = serializers.IntegerField()
    x = serializers.IntegerField()
    y = serializers.IntegerField()
    png = serializers.CharField(help_text="Base64.")


class OverviewPageSerializer(serializers.Serializer[Any]):
    page = serializers.IntegerField()
    page_count = serializers.IntegerField()
    tiles = OverviewTileSerializer(many=True)
