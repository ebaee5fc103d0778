"""The values that the sections pass to shared components."""

from typing import NamedTuple

from django_stubs_ext import StrOrPromise


class Appearance(NamedTuple):
    icon: str
    tone: str


class Change(NamedTuple):
    label: StrOrPromise
    old_value: str
    new_value: str
