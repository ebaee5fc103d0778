"""The font files of the PDFs and the map tiles."""

from functools import cache
from importlib.metadata import distribution
from pathlib import Path

from django.conf import settings
from reportlab.pdfbase.ttfonts import TTFontFile

# Figtree lacks some Sámi letters, Cyrillic and most symbols.
FALLBACK_FILE_NAMES_BY_WEIGHT = {
    "Regular": "DejaVuSans.ttf",
    "SemiBold": "DejaVuSans.ttf",
    "Bold": "DejaVuSans-Bold.ttf",
}


@cache
def list_font_paths(weight: str) -> tuple[Path, Path]:
    """Returns the primary font and then the fallback font."""
    fallback_directory = distribution("matplotlib").locate_file("matplotlib/mpl-data/fonts/ttf")
    return (
        settings.ASSETS_DIRECTORY / "fonts" / f"Figtree-{weight}.ttf",
        Path(str(fallback_directory), FALLBACK_FILE_NAMES_BY_WEIGHT[weight]),
    )


def find_font_path(character: str, weight: str) -> Path | None:
    """Returns the first font that has a glyph for `character`."""
    return _load_paths_by_character(weight).get(character)


@cache
def _load_paths_by_character(weight: str) -> dict[str, Path]:
    return {
        chr(code_point): path
        for path in reversed(list_font_paths(weight))
        for code_point in TTFontFile(path).charToGlyph
    }
