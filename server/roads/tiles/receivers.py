from typing import Any

from django.dispatch import receiver

from roads.models import RoadDataVersion
from roads.signals import version_imported
from roads.tiles.generalisation import generalise_version
from roads.tiles.overview import build_overview


@receiver(version_imported)
def prepare_tiles(version: RoadDataVersion, **kwargs: Any) -> None:
    generalise_version(version)
    build_overview(version)
