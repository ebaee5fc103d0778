from django.apps import AppConfig


class TilesConfig(AppConfig):
    name = "roads.tiles"

    def ready(self) -> None:
        from roads.signals import version_imported
        from roads.tiles.services import prepare_tiles

        version_imported.connect(prepare_tiles)
