"""The app's colours and typeface, for ReportLab."""

import json
import unicodedata
from functools import cache
from html import escape
from itertools import groupby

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
from common.fonts import find_font_name, list_font_names, open_font

HEX_COLORS: dict[str, str] = json.loads(
    (settings.ASSETS_DIRECTORY / "designTokens.json").read_text()
)["colors"]["light"]
COLORS = {name: HexColor(value) for name, value in HEX_COLORS.items()}

REGULAR_FONT, SEMI_BOLD_FONT, BOLD_FONT = "Figtree-Regular", "Figtree-SemiBold", "Figtree-Bold"
WEIGHTS_BY_FONT = {REGULAR_FONT: "Regular", SEMI_BOLD_FONT: "SemiBold", BOLD_FONT: "Bold"}
# ReportLab gives a higher code point the wrong text for searching and copying.
MAX_CODE_POINT = 0xFFFF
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
FOOTER = ParagraphStyle("footer", SECONDARY, fontSize=7)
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
    for name in {name for weight in WEIGHTS_BY_FONT.values() for name in list_font_names(weight)}:
        registerFont(TTFont(name, open_font(name)))


@cache
def build_right_aligned_style(style: ParagraphStyle) -> ParagraphStyle:
    return ParagraphStyle(f"{style.name}-right", style, alignment=TA_RIGHT)


def build_text(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """`text` is shown as it is: ReportLab would otherwise read it as markup."""
    register_fonts()
    weight = WEIGHTS_BY_FONT[style.fontName]
    return Paragraph(_build_markup(replace_missing_characters(text, weight), weight), style)


def build_paragraphs(text: str) -> list[Flowable]:
    return [build_text(line) for line in text.splitlines()]


def replace_missing_characters(text: str, weight: str = "Regular") -> str:
    """Replaces each character that no font has, such as most emoji, with its Unicode name."""

    def replace_character(character: str) -> str:
        is_printable = ord(character) <= MAX_CODE_POINT and find_font_name(character, weight)
        if is_printable or character.isspace():
            return character
        name = unicodedata.name(character, "").lower() or f"U+{ord(character):04X}"
        return f"[{name}]"

    composed_text = unicodedata.normalize("NFC", replace_forbidden_characters(text))
    return "".join(map(replace_character, composed_text))


def _build_markup(text: str, weight: str) -> str:
    _primary_name, fallback_name = list_font_names(weight)
    markup = ""
    for name, characters in groupby(text, lambda character: find_font_name(character, weight)):
        run = escape("".join(characters))
        markup += f'<font name="{name}">{run}</font>' if name == fallback_name else run
    return markup
