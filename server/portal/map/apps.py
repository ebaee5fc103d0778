from django.apps import AppConfig


class MapConfig(AppConfig):
    name = "portal.map"
    label = "portal_map"
