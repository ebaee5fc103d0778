from typing import Any

from roads.models import RoadDataVersion
from roads.tiles.generalisation import generalise_version
from roads.tiles.overview import build_overview


def prepare_tiles(*, version: RoadDataVersion, **kwargs: Any) -> None:
    """Receive `version_imported`."""
    generalise_version(version)
    build_overview(version)
