from django.apps import AppConfig


class RouteCoverageConfig(AppConfig):
    name = "route_coverage"

    def ready(self) -> None:
        from route_coverage import receivers  # noqa: F401
