"""Conversion between Python's snake_case names and the API's camelCase names."""

from collections.abc import Callable
from functools import lru_cache
from typing import Any

# The keys inside this field are user data.
VERBATIM_FIELD = "attributes"


@lru_cache(maxsize=1024)
def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def to_snake_case(name: str) -> str:
    if name.islower():
        return name
    return "".join(f"_{letter.lower()}" if letter.isupper() else letter for letter in name)


def convert_keys(value: Any, convert_name: Callable[[str], str]) -> Any:
    """Returns a copy of `value` with `convert_name` applied to the keys at every depth."""
    if isinstance(value, dict):
        return {
            convert_name(str(key)): (
                item if key == VERBATIM_FIELD else convert_keys(item, convert_name)
            )
            for key, item in value.items()
        }
    if isinstance(value, (list, tuple)):
        return [convert_keys(item, convert_name) for item in value]
    return value
