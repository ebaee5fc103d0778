from django.apps import AppConfig


class TilesConfig(AppConfig):
    name = "roads.tiles"

    def ready(self) -> None:
        from roads.tiles import receivers  # noqa: F401
