"""NVDB's road objects as registry objects."""

from collections.abc import Iterator
from dataclasses import dataclass

import shapely

from registry.causes import RejectionCause, RowError
from registry.imports.readers import format_value
from registry.imports.rows import ObjectValues, SourceRow, build_object_values
from registry.kinds import KINDS_BY_NVDB_TYPE_ID
from registry.positions import add_municipality, build_coordinate
from roads.geometry import Coordinate
from roads.nvdb.client import NvdbClient, NvdbError, Parameters, Record
from roads.references.locator import ReferenceLocator

OBJECTS_PATH = "/vegobjekter/api/v4/vegobjekter"
INCLUDED_PARTS = "metadata,egenskaper,lokasjon,geometri"
NAME_ATTRIBUTE = "Navn"
SKIPPED_ATTRIBUTE_TYPES = frozenset({"Geometri", "Assosiasjon", "Binær"})


@dataclass(frozen=True)
class NvdbQuery:
    """At least one of the three areas is required."""

    type_ids: list[int]
    county: int | None = None
    municipality: int | None = None
    # The area's id or full name in NVDB, such as "9305 Sunnfjord 2021-2026".
    contract_area: str = ""

    def get_area_parameters(self) -> Parameters:
        areas: dict[str, str | int | None] = {
            "fylke": self.county,
            "kommune": self.municipality,
            "kontraktsomrade": self.contract_area.strip(),
        }
        return {name: value for name, value in areas.items() if value}


def iterate_nvdb_rows(query: NvdbQuery) -> Iterator[SourceRow]:
    client, locator = NvdbClient(), ReferenceLocator()
    parameters: Parameters = {
        "srid": 4326,
        "inkluder": INCLUDED_PARTS,
        **query.get_area_parameters(),
    }
    type_ids = list(dict.fromkeys(query.type_ids))
    for type_index, type_id in enumerate(type_ids):
        records = client.iterate_records(f"{OBJECTS_PATH}/{type_id}", parameters)
        for row_number, record in enumerate(records, start=1):
            result = _convert_record(record, locator)
            yield SourceRow(str(type_id), row_number, result, type_index / len(type_ids))


def _convert_record(record: Record, locator: ReferenceLocator) -> ObjectValues | RowError:
    try:
        attributes = _read_attributes(record)
        return build_object_values(
            external_id=str(record["id"]),
            kind=_read_kind(record["metadata"]["type"]),
            name=attributes.pop(NAME_ATTRIBUTE, ""),
            coordinate=_read_coordinate(record),
            reference=_read_reference(record.get("lokasjon", {})),
            attributes=attributes,
            locator=locator,
        )
    except RowError as error:
        # The id is what finds the object in NVDB.
        return RowError(error.cause, f"{record['id']} {error.value}".strip())
    except (AttributeError, KeyError, TypeError) as error:
        raise NvdbError(f"A road object has an unexpected form: {error!r}") from error


def _read_kind(object_type: Record) -> str:
    kind = KINDS_BY_NVDB_TYPE_ID.get(object_type["id"])
    return kind.key if kind else str(object_type["navn"])


def _read_attributes(record: Record) -> dict[str, str]:
    attributes = {}
    for attribute in record.get("egenskaper", []):
        value = attribute.get("verdi")
        if value not in (None, "") and attribute["egenskapstype"] not in SKIPPED_ATTRIBUTE_TYPES:
            unit = attribute.get("enhet", {}).get("kortnavn", "")
            attributes[attribute["navn"]] = f"{format_value(value)} {unit}".strip()
    return attributes


def _read_coordinate(record: Record) -> Coordinate | None:
    # The location lies on the road; the object's own geometry can be far from it.
    geometry = record.get("lokasjon", {}).get("geometri") or record.get("geometri")
    if not geometry:
        return None
    shape = shapely.from_wkt(geometry["wkt"], on_invalid="ignore")
    if shape is None or shape.is_empty:
        return None
    is_line = shapely.get_dimensions(shape) == 1
    point = shape.interpolate(0.5, normalized=True) if is_line else shape.representative_point()
    # With srid 4326, NVDB writes latitude first.
    coordinate = build_coordinate(lat=point.x, lon=point.y)
    if coordinate is None:
        raise RowError(RejectionCause.OUTSIDE_NORWAY, f"{point.x}; {point.y}")
    return coordinate


def _read_reference(location: Record) -> str:
    references = location.get("vegsystemreferanser", [])
    label = next((item["kortform"] for item in references if item.get("kortform")), "")
    municipalities = location.get("kommuner", [])
    # With several municipalities, NVDB does not say which one the reference belongs to.
    return add_municipality(label, str(municipalities[0]) if len(municipalities) == 1 else "")
