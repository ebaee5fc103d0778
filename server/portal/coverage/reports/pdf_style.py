"""The app's colours and typeface, for ReportLab."""

import json
from functools import cache
from html import escape

from django.conf import settings
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Flowable, Paragraph

from common.exports.tables import replace_forbidden_characters

HEX_COLORS: dict[str, str] = json.loads(
    (settings.ASSETS_DIRECTORY / "designTokens.json").read_text()
)["colors"]["light"]
COLORS = {name: HexColor(value) for name, value in HEX_COLORS.items()}

REGULAR_FONT, SEMI_BOLD_FONT, BOLD_FONT = "Figtree-Regular", "Figtree-SemiBold", "Figtree-Bold"
PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 16 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=8.5, leading=11.5, textColor=COLORS["text"]
)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
SECONDARY = ParagraphStyle("secondary", BODY, textColor=COLORS["secondaryText"])
WARNING = ParagraphStyle("warning", STRONG, textColor=COLORS["warning"], spaceAfter=6)
NOTE = ParagraphStyle("note", SECONDARY, fontSize=7.5, leading=10, spaceBefore=2)
COLUMN_HEADING = ParagraphStyle(
    "column", SECONDARY, fontName=SEMI_BOLD_FONT, fontSize=7.5, leading=10
)
HEADING = ParagraphStyle("heading", STRONG, fontSize=13, leading=16, spaceBefore=16, spaceAfter=6)
SUBHEADING = ParagraphStyle("subheading", STRONG, fontSize=10, leading=13)
FIGURE = ParagraphStyle("figure", STRONG, fontSize=14, leading=17)
TITLE = ParagraphStyle("title", STRONG, fontSize=20, leading=24, textColor=COLORS["onBrand"])
SUBTITLE = ParagraphStyle("subtitle", BODY, fontSize=10.5, leading=15, textColor=COLORS["onBrand"])


@cache
def register_fonts() -> None:
    for name in (REGULAR_FONT, SEMI_BOLD_FONT, BOLD_FONT):
        registerFont(TTFont(name, settings.ASSETS_DIRECTORY / "fonts" / f"{name}.ttf"))


@cache
def build_right_aligned_style(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name}-right", style, alignment=TA_RIGHT)


def build_text(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """`text` is shown as it is: ReportLab would otherwise read it as markup."""
    register_fonts()
    return Paragraph(escape(replace_forbidden_characters(text)), style)


def build_paragraphs(text: str) -> list[Flowable]:
    return [build_text(line) for line in text.splitlines()]
