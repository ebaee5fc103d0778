"""The fonts of the PDFs and the map tiles."""

from functools import cache
from io import BytesIO

import pymupdf_fonts
from django.conf import settings
from reportlab.pdfbase.ttfonts import TTFontFile

# FiraGO has the Sámi letters, Cyrillic and symbols that Figtree lacks.
FALLBACK_NAMES_BY_WEIGHT = {"Regular": "figo", "SemiBold": "figo", "Bold": "figbo"}


def list_font_names(weight: str) -> tuple[str, str]:
    """Returns the primary font and then the fallback font."""
    return f"Figtree-{weight}", FALLBACK_NAMES_BY_WEIGHT[weight]


def open_font(name: str) -> BytesIO:
    if name in FALLBACK_NAMES_BY_WEIGHT.values():
        return BytesIO(pymupdf_fonts.myfont(name))
    return BytesIO((settings.ASSETS_DIRECTORY / "fonts" / f"{name}.ttf").read_bytes())


def find_font_name(character: str, weight: str) -> str | None:
    """Returns the first font that has a glyph for `character`."""
    names = list_font_names(weight)
    return next((name for name in names if ord(character) in _load_code_points(name)), None)


@cache
def _load_code_points(name: str) -> set[int]:
    return set(TTFontFile(open_font(name)).charToGlyph)
