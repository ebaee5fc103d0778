import json

import pytest
from django.core.cache import cache

from roads.tiles.basemap import load_basemap


@pytest.fixture(autouse=True)
def isolate_caches(db, settings, tmp_path):
    settings.TILE_CACHE_DIRECTORY = tmp_path / "tiles"
    cache.clear()


@pytest.fixture
def load_features(tmp_path):
    def load_collection(*features):
        path = tmp_path / "basemap.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))
        load_basemap([path])

    return load_collection
