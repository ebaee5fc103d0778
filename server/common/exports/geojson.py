"""GeoJSON as in RFC 7946: WGS 84, with the longitude first."""

import json
from collections.abc import Iterable, Iterator, Mapping
from typing import Any

from django.core.serializers.json import DjangoJSONEncoder

from common.exports.tables import ROAD_DATA_CREDIT, Value

# None for a record without a position.
Geometry = dict[str, Any] | None


def build_point(lat: float, lon: float) -> Geometry:
    return {"type": "Point", "coordinates": [lon, lat]}


def stream_geojson(features: Iterable[tuple[Geometry, Mapping[str, Value]]]) -> Iterator[bytes]:
    """Each item of `features` is a geometry and its properties."""
    encoder = DjangoJSONEncoder(ensure_ascii=False, separators=(",", ":"))
    attribution = json.dumps(ROAD_DATA_CREDIT)
    yield f'{{"type":"FeatureCollection","attribution":{attribution},"features":['.encode()
    for index, (geometry, properties) in enumerate(features):
        feature = {"type": "Feature", "geometry": geometry, "properties": properties}
        separator = "," if index else ""
        yield f"{separator}\n{encoder.encode(feature)}".encode()
    yield b"\n]}\n"
