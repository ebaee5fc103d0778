"""A map image with lines and points, for the PDFs."""

from collections.abc import Iterable
from io import BytesIO
from typing import NamedTuple

import numpy as np
from PIL import ImageDraw
from reportlab.platypus import Flowable, Image

from portal.coverage.reports.pdf_chart import build_legend
from portal.coverage.reports.pdf_style import CONTENT_WIDTH, HEX_COLORS
from portal.exports import FETCH_SIZE
from roads.geometry import Vertices, decode_polyline
from roads.tiles.static_map import render_static_map
from tracks.models import TrackQuerySet

WIDTH_PX, HEIGHT_PX = 1600, 860
JPEG_QUALITY = 88
POINT_RADIUS_PX = 10
MAP_CREDIT = "© Statens vegvesen (NLOD) · Kartverket (CC BY 4.0)"


class MapLayer(NamedTuple):
    label: str
    color: str
    shapes: list[Vertices]
    # None draws each vertex as a point.
    line_width_px: int | None = None


def build_track_layer(label: str, tracks: TrackQuerySet) -> MapLayer:
    overviews = tracks.values_list("overview_paths", flat=True).iterator(FETCH_SIZE)
    return MapLayer(
        label, "brand", [decode_polyline(path) for paths in overviews for path in paths], 5
    )


def build_point_layer(label: str, color: str, points: Iterable[tuple[float, float]]) -> MapLayer:
    """Each of `points` is a longitude and a latitude."""
    vertices = np.array(list(points))
    return MapLayer(label, color, [vertices] if len(vertices) else [])


def build_map_figure(layers: Iterable[MapLayer]) -> list[Flowable]:
    """Returns the map and its legend, or nothing without shapes. Later layers are on top."""
    filled_layers = [layer for layer in layers if layer.shapes]
    if not filled_layers:
        return []
    vertices = np.vstack([shape for layer in filled_layers for shape in layer.shapes])
    (west, south), (east, north) = vertices.min(axis=0), vertices.max(axis=0)
    static_map = render_static_map(
        bounds=(west, south, east, north), width_px=WIDTH_PX, height_px=HEIGHT_PX
    )
    drawing = ImageDraw.Draw(static_map.image)
    for layer in filled_layers:
        for shape in layer.shapes:
            _draw_shape(drawing, static_map.convert_to_pixels(shape), layer)
    output = BytesIO()
    static_map.image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling=0)
    return [
        Image(output, CONTENT_WIDTH, CONTENT_WIDTH * HEIGHT_PX / WIDTH_PX),
        build_legend([(layer.label, layer.color) for layer in filled_layers], MAP_CREDIT),
    ]


def _draw_shape(drawing: ImageDraw.ImageDraw, pixels: Vertices, layer: MapLayer) -> None:
    color = HEX_COLORS[layer.color]
    if layer.line_width_px:
        drawing.line(pixels.ravel().tolist(), color, layer.line_width_px, joint="curve")
        return
    for center in np.unique(pixels.round(), axis=0).tolist():
        drawing.circle(center, POINT_RADIUS_PX, color, HEX_COLORS["card"], width=3)
