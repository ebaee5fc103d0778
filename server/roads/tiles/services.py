from typing import Any

from roads.models import RoadDataVersion
from roads.tiles.generalisation import generalise_version
from roads.tiles.overview import build_overview_pages


def prepare_tiles(*, version: RoadDataVersion, **kwargs: Any) -> None:
    """Receive `version_imported`. The sender saves `version`."""
    generalise_version(version)
    version.tile_size_bytes = build_overview_pages(version)
