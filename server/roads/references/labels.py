"""Road references as values, and their labels."""

import math
from dataclasses import dataclass

# Numbers of municipal, private and forest roads repeat between municipalities.
MUNICIPAL_CATEGORIES = frozenset("KPS")


@dataclass(frozen=True)
class Part:
    """A junction part (KD) or side-facility part (SD), anchored at a metre of the main road."""

    type: str
    number: int
    anchor_metre: int


@dataclass(frozen=True)
class Stretch:
    """One metre axis: a subsection or one of its parts. `municipality` is None on E, R and F."""

    municipality: int | None
    road_category: str
    road_number: int
    section: int
    subsection: int
    part: Part | None = None


@dataclass(frozen=True)
class Reference:
    stretch: Stretch
    metre: float


@dataclass(frozen=True)
class ReferenceRange:
    stretch: Stretch
    from_metre: float
    to_metre: float

    @property
    def length_m(self) -> float:
        return abs(self.to_metre - self.from_metre)


def round_metre(metre: float) -> int:
    """Rounds half up, as NVDB does; the built-in `round` rounds half to even."""
    return math.floor(metre + 0.5)


def format_road(road_category: str, road_number: int, municipality: int | None) -> str:
    # Only phase V (in service) is mirrored.
    road = f"{road_category}V{road_number}"
    if road_category in MUNICIPAL_CATEGORIES and municipality is not None:
        return f"{municipality:04d} {road}"
    return road


def format_stretch(stretch: Stretch) -> str:
    road = format_road(stretch.road_category, stretch.road_number, stretch.municipality)
    subsection = f"{road} S{stretch.section}D{stretch.subsection}"
    if stretch.part is None:
        return subsection
    return f"{subsection} m{stretch.part.anchor_metre} {stretch.part.type}{stretch.part.number}"


def format_label(stretch: Stretch, metre: float) -> str:
    return f"{format_stretch(stretch)} m{round_metre(metre)}"


def format_range(stretch: Stretch, from_metre: float, to_metre: float) -> str:
    return f"{format_label(stretch, from_metre)}\N{EN DASH}{round_metre(to_metre)}"
