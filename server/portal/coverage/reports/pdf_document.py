"""The page layout and the tables that the PDFs share."""

from collections.abc import Sequence
from datetime import datetime
from io import BytesIO
from itertools import islice
from typing import Any

from django.contrib.humanize.templatetags.humanize import intcomma
from django.template.defaultfilters import floatformat
from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import get_language
from django.utils.translation import gettext as _
from reportlab import rl_config
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    KeepInFrame,
    LongTable,
    PageTemplate,
    Paragraph,
    Spacer,
    Table,
)

from common.exports.tables import ROAD_DATA_CREDIT, Column, Sheet, Value
from portal.coverage.presentation import format_full_time
from portal.coverage.reports import pdf_style as style
from portal.coverage.reports.pdf_style import (
    COLORS,
    CONTENT_WIDTH,
    MARGIN,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    build_text,
)
from portal.templatetags.portal_formats import MISSING_VALUE

# ASCII85 would make each photo a quarter larger, and is slow.
rl_config.useA85 = 0

# ReportLab holds a whole document in memory.
MAX_TABLE_ROW_COUNT = 5000
MASTHEAD_HEIGHT = 22 * mm
BANNER_PADDING = 7 * mm
MAX_TITLE_HEIGHT = 80 * mm
FOOTER_HEIGHT = 20 * mm
MAX_FOOTER_TITLE_LENGTH = 60
# The shapes of assets/logo.svg, on its grid of 96 units.
LOGO_ROAD = [(39, 18), (57, 18), (78, 78), (18, 78)]
LOGO_DASHES = [(24, 10), (42, 11), (61, 13)]


class NumberedCanvas(Canvas):
    """Draws the footers' page numbers last, when the page count is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for number in range(1, page_count + 1):
            text = _("Page %(number)d of %(count)d") % {"number": number, "count": page_count}
            self.beginForm(f"page{number}")
            self.setFont(style.REGULAR_FONT, 7)
            self.drawRightString(PAGE_WIDTH - MARGIN, 12 * mm, text)
            self.endForm()
        super().save()


def render_document(kind: str, title: str, subtitle: str, story: list[Flowable]) -> bytes:
    titles: list[Flowable] = [build_text(title, style.TITLE), build_text(subtitle, style.SUBTITLE)]
    heading = Table(
        [[KeepInFrame(0, MAX_TITLE_HEIGHT, titles)]],
        [CONTENT_WIDTH],
        style=[("LEFTPADDING", (0, 0), (0, 0), 0)],
    )
    banner_height = MASTHEAD_HEIGHT + heading.wrap(CONTENT_WIDTH, PAGE_HEIGHT)[1] + BANNER_PADDING
    created = _("Created %(time)s") % {"time": format_full_time(timezone.now())}
    footer_title = Truncator(style.replace_missing_characters(title)).chars(MAX_FOOTER_TITLE_LENGTH)

    def decorate_page(canvas: Canvas, document: BaseDocTemplate) -> None:
        if canvas.getPageNumber() == 1:
            _draw_banner(canvas, kind, banner_height)
            heading.drawOn(canvas, MARGIN, PAGE_HEIGHT - banner_height + BANNER_PADDING)
        _draw_footer(canvas, f"{footer_title} · {created}")

    output = BytesIO()
    height = PAGE_HEIGHT - MARGIN - FOOTER_HEIGHT
    frame = Frame(MARGIN, FOOTER_HEIGHT, CONTENT_WIDTH, height, 0, 0, 0, 0)
    document = BaseDocTemplate(
        output,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame], onPage=decorate_page)],
        title=f"{kind}: {title}",
        author="Vegmeter",
        lang=get_language(),
        initialFontName=style.REGULAR_FONT,
    )
    document.build(
        [Spacer(0, banner_height - MARGIN + BANNER_PADDING), *story], canvasmaker=NumberedCanvas
    )
    return output.getvalue()


def build_heading(title: str, min_content_height: float = 20 * mm) -> list[Flowable]:
    return [CondPageBreak(min_content_height + 14 * mm), build_text(title, style.HEADING)]


def build_figure_row(figures: Sequence[tuple[str, str, str]]) -> Table:
    """Each of `figures` is a value, a label and the name of the value's colour."""
    cells = [
        [
            build_text(value, style.FIGURE.clone(color, textColor=COLORS[color])),
            build_text(label, style.NOTE),
        ]
        for value, label, color in figures
    ]
    commands: list[Any] = [
        ("BACKGROUND", (0, 0), (-1, -1), COLORS["page"]),
        ("LINEAFTER", (0, 0), (-2, -1), 3, COLORS["card"]),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("RIGHTPADDING", (0, 0), (-1, -1), 2),
        *((f"{side}PADDING", (0, 0), (-1, -1), 8) for side in ("TOP", "BOTTOM", "LEFT")),
    ]
    return Table(
        [cells], CONTENT_WIDTH / len(cells), style=commands, cornerRadii=[6] * 4, spaceAfter=12
    )


def build_table_section(sheet: Sheet) -> list[Flowable]:
    """Returns nothing for a sheet without rows."""
    rows = list(islice(sheet.rows, MAX_TABLE_ROW_COUNT + 1))
    if not rows:
        return []
    columns = sheet.columns
    cells = [_build_row([column.heading for column in columns], columns, style.COLUMN_HEADING)]
    cells += [
        _build_row(row, columns, style.STRONG if index == sheet.total_index else style.BODY)
        for index, row in enumerate(rows[:MAX_TABLE_ROW_COUNT])
    ]
    scale = CONTENT_WIDTH / sum(column.width for column in columns)
    commands: list[Any] = [
        ("BACKGROUND", (0, 0), (-1, 0), COLORS["page"]),
        ("LINEBELOW", (0, 1), (-1, -1), 0.5, COLORS["divider"]),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        *((f"{side}PADDING", (0, 0), (-1, -1), 4) for side in ("TOP", "BOTTOM", "LEFT", "RIGHT")),
    ]
    widths = [column.width * scale for column in columns]
    section = [
        *build_heading(sheet.title),
        LongTable(cells, widths, style=commands, repeatRows=1, splitInRow=60),
    ]
    if len(rows) > MAX_TABLE_ROW_COUNT:
        note = _("Only the first %(count)s rows are printed. The portal has all of them.")
        section.insert(
            -1, build_text(note % {"count": intcomma(MAX_TABLE_ROW_COUNT)}, style.WARNING)
        )
    return section


def _build_row(
    values: Sequence[Value], columns: Sequence[Column], text_style: Any
) -> list[Paragraph]:
    return [
        build_text(
            _format_value(value, column),
            text_style
            if column.decimal_places is None
            else style.build_right_aligned_style(text_style),
        )
        for value, column in zip(values, columns, strict=True)
    ]


def _format_value(value: Value, column: Column) -> str:
    match value:
        case None:
            return MISSING_VALUE
        case datetime():
            return format_full_time(value)
        case int() | float():
            return floatformat(value, f"{column.decimal_places or 0}g")
    return str(value)


def _draw_banner(canvas: Canvas, kind: str, height: float) -> None:
    canvas.saveState()
    outline = canvas.beginPath()
    outline.rect(0, PAGE_HEIGHT - height, PAGE_WIDTH, height)
    canvas.clipPath(outline, stroke=0)
    canvas.linearGradient(
        0, PAGE_HEIGHT, PAGE_WIDTH, PAGE_HEIGHT - height, [COLORS["brand"], COLORS["brandDeep"]]
    )
    baseline = PAGE_HEIGHT - 15 * mm
    canvas.setFillColor(COLORS["onBrand"])
    canvas.setFont(style.BOLD_FONT, 13)
    canvas.drawString(MARGIN + 26, baseline, "Vegmeter")
    canvas.setFont(style.SEMI_BOLD_FONT, 10.5)
    canvas.drawRightString(PAGE_WIDTH - MARGIN, baseline, kind)
    canvas.translate(MARGIN, baseline + 14.5)
    canvas.scale(20 / 96, -20 / 96)
    _draw_logo(canvas)
    canvas.restoreState()


def _draw_logo(canvas: Canvas) -> None:
    canvas.roundRect(0, 0, 96, 96, 22, stroke=0, fill=1)
    road = canvas.beginPath()
    road.moveTo(*LOGO_ROAD[-1])
    for corner in LOGO_ROAD:
        road.lineTo(*corner)
    canvas.setFillColor(COLORS["text"])
    canvas.drawPath(road, stroke=0, fill=1)
    canvas.setFillColor(COLORS["offline"])
    for top, height in LOGO_DASHES:
        canvas.rect(45.5, top, 5, height, stroke=0, fill=1)


def _draw_footer(canvas: Canvas, text: str) -> None:
    canvas.saveState()
    canvas.setStrokeColor(COLORS["divider"])
    canvas.line(MARGIN, 16 * mm, PAGE_WIDTH - MARGIN, 16 * mm)
    canvas.setFillColor(COLORS["secondaryText"])
    canvas.setFont(style.REGULAR_FONT, 7)
    line = build_text(text, style.FOOTER)
    line.drawOn(canvas, MARGIN, 14.5 * mm - line.wrap(CONTENT_WIDTH, FOOTER_HEIGHT)[1])
    canvas.doForm(f"page{canvas.getPageNumber()}")
    canvas.drawString(MARGIN, 8.5 * mm, ROAD_DATA_CREDIT)
    canvas.restoreState()
