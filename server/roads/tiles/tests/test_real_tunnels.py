import gzip
import json
from collections import deque

import numpy as np
import pytest
import shapely

from roads.tests.reference_data import NVDB_DIRECTORY, REFERENCE_DATA_MARKS
from roads.tiles.mercator import PIXELS_PER_DP, Tile
from roads.tiles.models import Level, MapLine
from roads.tiles.tests.factories import get_color_names, publish_map, render_image

pytestmark = REFERENCE_DATA_MARKS

ZOOM = 16


@pytest.mark.parametrize("code", [46, 55])
def test_longest_real_tunnel_is_dashed(code):
    # Only the records at the end of area 55 have the tunnel field.
    with gzip.open(NVDB_DIRECTORY / "segments" / f"{code}.jsonl.gz") as lines:
        publish_map(map(json.loads, deque(lines, maxlen=2500)), code)
    tunnel = shapely.from_wkb(MapLine.objects.filter(level=Level.TUNNEL).latest("length").geometry)
    middle = tunnel.interpolate(0.5, normalized=True)
    tile = Tile(ZOOM, int(middle.x * 2**ZOOM), int(middle.y * 2**ZOOM))
    piece = shapely.clip_by_rect(tunnel, *tile.get_world_bounds(margin_dp=-1))
    points = shapely.get_coordinates(piece.segmentize(1 / tile.world_size_dp))

    image = render_image(tile)

    pixels = [image.getpixel(tuple(point)) for point in tile.convert_to_dp(points) * PIXELS_PER_DP]
    assert 0.2 < np.mean(["land" in get_color_names(pixel) for pixel in pixels]) < 0.5
