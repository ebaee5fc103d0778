import re
import unicodedata

_REPLACEMENTS = [("æ", "a"), ("ø", "o"), ("ae", "a"), ("oe", "o"), ("aa", "a"), ("veg", "vei")]


def fold_name(text: str) -> str:
    """Returns `text` in a form where case, accents, punctuation and veg/vei make no difference."""
    folded = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFD", text.lower()))
    for spelling, replacement in _REPLACEMENTS:
        folded = folded.replace(spelling, replacement)
    return re.sub("[^a-z0-9]+", " ", folded).strip()
