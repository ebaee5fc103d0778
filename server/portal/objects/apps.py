from django.apps import AppConfig


class ObjectsConfig(AppConfig):
    name = "portal.objects"
    label = "portal_objects"
