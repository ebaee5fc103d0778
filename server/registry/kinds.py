"""Object kinds. `RegistryObject.kind` holds the key of a known kind, or else free text."""

import json
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from django.utils.translation import get_language

from common.camel_case import convert_keys, to_snake_case
from roads.references.names import fold_name

KINDS_PATH = Path(__file__).with_name("object_kinds.json")
# A sheet is often named in the plural: Stikkrenner, Grøfter, Kummer, Culverts, Ditches.
PLURAL_SUFFIXES = ("r", "er", "mer", "s", "es")


@dataclass(frozen=True)
class ObjectKind:
    key: str
    nvdb_type_id: int
    nvdb_name: str
    name_en: str
    name_nb: str

    @property
    def name(self) -> str:
        return self.name_nb if get_language() == "nb" else self.name_en

    @property
    def spellings(self) -> list[str]:
        return list(dict.fromkeys([self.name_en, self.name_nb, *self.nvdb_name.split("/")]))


KINDS = [
    ObjectKind(**fields)
    for fields in convert_keys(json.loads(KINDS_PATH.read_bytes()), to_snake_case)
]
KINDS_BY_KEY = {kind.key: kind for kind in KINDS}
KINDS_BY_NVDB_TYPE_ID = {kind.nvdb_type_id: kind for kind in KINDS}
_KEYS_BY_SPELLING = {
    fold_name(spelling + suffix): kind.key
    for kind in KINDS
    for spelling in (kind.key, kind.nvdb_name, *kind.spellings)
    for suffix in ("", *PLURAL_SUFFIXES)
}


@lru_cache(maxsize=1024)
def normalise_kind(text: str) -> str:
    """Returns the key of the kind that `text` names in either language, or else `text`."""
    return _KEYS_BY_SPELLING.get(fold_name(text), " ".join(text.split()))


def get_kind_name(kind: str) -> str:
    """Returns the name of a stored `kind` in the active language."""
    return KINDS_BY_KEY[kind].name if kind in KINDS_BY_KEY else kind


@lru_cache(maxsize=1024)
def get_kind_search_text(kind: str) -> str:
    return fold_name(" ".join(KINDS_BY_KEY[kind].spellings) if kind in KINDS_BY_KEY else kind)
