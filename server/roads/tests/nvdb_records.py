"""Builds segment records in NVDB's format. It needs no Django set-up."""

from collections.abc import Sequence
from itertools import count
from typing import Any

from roads.geometry import Coordinate, get_metre_scale
from roads.references.labels import ReferenceRange
from roads.references.parsing import parse_range

ORIGIN = Coordinate(lat=67.25, lon=15.4)
PART_KEYS = {"KD": ("kryssystem", "kryssdel"), "SD": ("sideanlegg", "sideanleggsdel")}

_link_numbers = count(1)


def get_coordinate(east_m: float, north_m: float) -> Coordinate:
    lon_scale, lat_scale = get_metre_scale(ORIGIN.lat).tolist()
    return Coordinate(ORIGIN.lat + north_m / lat_scale, ORIGIN.lon + east_m / lon_scale)


def build_record(
    label: str = "EV6 S141D1 m0-1000",
    points_m: Sequence[Sequence[float]] | None = None,
    *,
    coordinates: Sequence[Coordinate] | None = None,
    name: str = "",
    phase: str = "V",
    direction: str = "MED",
    traffic_group: str = "K",
    medium: str | None = None,
    **overrides: Any,
) -> dict[str, Any]:
    """Returns a segment record for the range `label`.

    `points_m` are (east, north) offsets from ORIGIN; by default metre N lies N metres north of it.
    Records that share an end point share a node. `overrides` replace top-level NVDB fields.
    """
    reference_range = parse_range(label)
    assert reference_range, f"{label!r} is not a reference range"
    points_m = points_m or [(0, reference_range.from_metre), (0, reference_range.to_metre)]
    coordinates = coordinates or [get_coordinate(*point) for point in points_m]
    vertices = [f"{lat:.8f} {lon:.8f} 10" for lat, lon in coordinates]
    return {
        "referanse": f"{next(_link_numbers)}-1-1",
        "startnode": vertices[0],
        "sluttnode": vertices[-1],
        "type": "HOVED",
        "detaljnivå": "Vegtrase og kjørebane",
        "typeVeg": "Enkel bilveg" if traffic_group == "K" else "Gang- og sykkelveg",
        "feltoversikt": ["1", "2"],
        "geometri": {"wkt": f"LINESTRING Z ({','.join(vertices)})", "srid": 4326, "medium": medium},
        "kommune": reference_range.stretch.municipality or 1841,
        "vegsystemreferanse": _build_reference(reference_range, phase, direction, traffic_group),
        **({"adresse": {"navn": name}} if name else {}),
        **overrides,
    }


def _build_reference(
    reference_range: ReferenceRange, phase: str, direction: str, traffic_group: str
) -> dict[str, Any]:
    stretch = reference_range.stretch
    road = {"vegkategori": stretch.road_category, "fase": phase, "nummer": stretch.road_number}
    section = {"strekning": stretch.section, "delstrekning": stretch.subsection}
    metres = {
        "fra_meter": reference_range.from_metre,
        "til_meter": reference_range.to_metre,
        "retning": direction,
        "trafikantgruppe": traffic_group,
    }
    if stretch.part is None:
        return {"vegsystem": road, "strekning": section | metres}
    part_key, number_key = PART_KEYS[stretch.part.type]
    return {
        "vegsystem": road,
        "strekning": section | {"meter": stretch.part.anchor_metre, "retning": "MED"},
        part_key: metres | {number_key: stretch.part.number},
    }
