from django.apps import AppConfig


class CoverageConfig(AppConfig):
    name = "portal.coverage"
    label = "portal_coverage"
