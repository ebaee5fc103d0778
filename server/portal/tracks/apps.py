from django.apps import AppConfig


class TracksConfig(AppConfig):
    name = "portal.tracks"
    label = "portal_tracks"
