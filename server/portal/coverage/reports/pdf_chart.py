"""Draws the time-distance chart and the legends as vector graphics."""

from collections.abc import Iterable
from typing import Any

from reportlab.graphics.shapes import Drawing, Line, Polygon, PolyLine, Rect, String
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import stringWidth

from portal.coverage.chart import Chart, Point
from portal.coverage.reports.pdf_style import COLORS, CONTENT_WIDTH, REGULAR_FONT, register_fonts

FONT_SIZE = 7
CHART_HEIGHT = 40 * mm
PLOT_LEFT, PLOT_BOTTOM = 11 * mm, 5 * mm
PLOT_WIDTH, PLOT_HEIGHT = CONTENT_WIDTH - PLOT_LEFT, CHART_HEIGHT - PLOT_BOTTOM - 3 * mm


def build_legend(entries: Iterable[tuple[str, str]], note: str = "") -> Drawing:
    """Each of `entries` is a label and the name of a colour."""
    register_fonts()
    drawing = Drawing(CONTENT_WIDTH, 16)
    x = 0.0
    for label, color in entries:
        paint: dict[str, Any] = {"fillColor": COLORS[color], "strokeColor": None}
        drawing.add(Rect(x, 2, 7, 7, 2, 2, **paint))
        drawing.add(_build_label(x + 10, 3, label, "start"))
        x += stringWidth(label, REGULAR_FONT, FONT_SIZE) + 22
    drawing.add(_build_label(CONTENT_WIDTH, 3, note, "end"))
    return drawing


def build_chart_drawing(chart: Chart) -> Drawing:
    drawing = Drawing(CONTENT_WIDTH, CHART_HEIGHT)
    for start, size in chart.event_bands:
        drawing.add(_build_area(_list_corners(start, 0, start + size, 100), "infoContainer", 0))
    _add_axes(drawing, chart)
    for start, size in chart.missed_bands:
        area = _build_area(_list_corners(0, start, 100, start + size), "error", 0.5)
        area.fillOpacity = area.strokeOpacity = 0.3
        drawing.add(area)
    for corners in chart.overrun_areas:
        drawing.add(_build_area(corners, "offline", 2.5))
    stroke: dict[str, Any] = {"strokeColor": COLORS["brandText"], "strokeWidth": 0.8}
    for line in chart.lines:
        for points in line.measured:
            drawing.add(PolyLine(_convert_points(points), **stroke))
        for points in line.inferred:
            drawing.add(PolyLine(_convert_points(points), strokeDashArray=[1, 1.5], **stroke))
    return drawing


def _add_axes(drawing: Drawing, chart: Chart) -> None:
    stroke: dict[str, Any] = {"strokeColor": COLORS["divider"], "strokeWidth": 0.5}
    for offset, label in chart.distance_ticks:
        left, y = _convert_points([(0, offset)])
        drawing.add(Line(left, y, left + PLOT_WIDTH, y, **stroke))
        drawing.add(_build_label(left - 4, y - 2.5, label, "end"))
    for offset, label in chart.time_ticks:
        x, bottom = _convert_points([(offset, 100)])
        drawing.add(Line(x, bottom, x, bottom + PLOT_HEIGHT, **stroke))
        drawing.add(_build_label(x, bottom - 11, label, "middle"))


def _list_corners(left: float, top: float, right: float, bottom: float) -> list[Point]:
    return [(left, top), (right, top), (right, bottom), (left, bottom)]


def _build_area(corners: list[Point], color: str, outline_width: float) -> Polygon:
    """The outline keeps a narrow area visible."""
    return Polygon(
        _convert_points(corners),
        fillColor=COLORS[color],
        strokeColor=COLORS[color],
        strokeWidth=outline_width,
        strokeLineJoin=1,
    )


def _build_label(x: float, y: float, text: str, anchor: Any) -> String:
    color = COLORS["secondaryText"]
    return String(
        x, y, text, fontName=REGULAR_FONT, fontSize=FONT_SIZE, fillColor=color, textAnchor=anchor
    )


def _convert_points(points: list[Point]) -> list[float]:
    """Returns alternating x and y values on the drawing, where y runs upwards."""
    return [
        value
        for x, y in points
        for value in (PLOT_LEFT + PLOT_WIDTH * x / 100, PLOT_BOTTOM + PLOT_HEIGHT * (1 - y / 100))
    ]
