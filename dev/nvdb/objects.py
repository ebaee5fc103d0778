"""Road objects along the district's roads, as NVDB object records."""

import random
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from typing import Any

from dev.nvdb.network import build_roads
from dev.nvdb.road import Road
from dev.nvdb.terrain import find_municipality
from roads.tests.nvdb_records import get_coordinate

CONTRACT_AREA_NAME = "9101 Solvik 2025-2030"


@dataclass(frozen=True)
class ObjectType:
    name: str
    # Objects stand along each road whose stretch label starts with one of these.
    label_prefixes: tuple[str, ...]
    spacing_m: int
    attribute_choices: dict[str, list[str] | list[int]]


OBJECT_TYPES = {
    5: ObjectType(
        "Rekkverk",
        ("EV", "FV"),
        900,
        {
            "Rekkverkstype": [
                "Stålskinne m/stålstolper",
                "Stålskinne m/trestolper",
                "Betongrekkverk",
            ],
            "Bruksområde": ["Skråning", "Vann", "Fjellskjæring"],
            "Etableringsår": [1998, 2006, 2014, 2021],
        },
    ),
    79: ObjectType(
        "Stikkrenne/Kulvert",
        ("EV", "FV"),
        260,
        {
            "Materialtype": ["Betong", "Plast", "Stål"],
            "Diameter, innvendig": [300, 400, 600, 800],
            "Lengde": [9, 12, 15, 18],
            "Har innløpsrist": ["Ja", "Nei"],
        },
    ),
    83: ObjectType(
        "Kum",
        ("9101 KV",),
        240,
        {
            "Type": ["Standard kum m sandfang", "Hjelpesluk"],
            "Materialtype": ["Betong", "Plast"],
        },
    ),
    96: ObjectType(
        "Skiltplate",
        ("EV", "FV", "9101 KV"),
        700,
        {
            "Skiltnummer": [
                "146.1 - Elg",
                "202 - Vikeplikt",
                "362.60 - Fartsgrense 60 km/t",
                "516 - Gangfelt",
            ],
            "Størrelse": ["Liten", "Middels", "Stor"],
        },
    ),
}


@cache
def build_object_records(type_id: int) -> list[dict[str, Any]]:
    object_type = OBJECT_TYPES.get(type_id)
    if object_type is None:
        return []
    generator = random.Random(type_id)
    return [
        {
            "id": type_id * 1_000_000 + index,
            "metadata": {"type": {"id": type_id, "navn": object_type.name}},
            "egenskaper": _choose_attributes(object_type, generator),
            **_build_location(road, metre),
        }
        for index, (road, metre) in enumerate(_iterate_positions(object_type, generator), start=1)
    ]


def _iterate_positions(
    object_type: ObjectType, generator: random.Random
) -> Iterator[tuple[Road, int]]:
    spacing_m = object_type.spacing_m
    for road in build_roads():
        if road.road_type == "Enkel bilveg" and road.stretch_label.startswith(
            object_type.label_prefixes
        ):
            for start_metre in range(0, int(road.line.length) - spacing_m, spacing_m):
                metre = start_metre + generator.randrange(spacing_m // 4, spacing_m)
                if road.get_medium(metre) is None:
                    yield road, metre


def _choose_attributes(object_type: ObjectType, generator: random.Random) -> list[dict[str, Any]]:
    values = {
        name: generator.choice(choices) for name, choices in object_type.attribute_choices.items()
    }
    return [
        {
            "navn": name,
            "verdi": value,
            "egenskapstype": "Heltall" if isinstance(value, int) else "Tekst",
        }
        for name, value in values.items()
    ]


def _build_location(road: Road, metre: int) -> dict[str, Any]:
    point = road.line.interpolate(metre)
    municipality = find_municipality(point)
    lat, lon = get_coordinate(point.x, point.y)
    geometry = {"wkt": f"POINT({lat:.7f} {lon:.7f})", "srid": 4326}
    # NVDB's short form of a reference has no municipality.
    stretch_label = road.stretch_label.removeprefix(f"{municipality.number} ")
    return {
        "geometri": geometry,
        "lokasjon": {
            "kommuner": [municipality.number],
            "fylker": [municipality.county_code],
            "kontraktsområder": [{"navn": CONTRACT_AREA_NAME}],
            "vegsystemreferanser": [{"kortform": f"{stretch_label} m{metre}"}],
            "geometri": geometry,
        },
    }
