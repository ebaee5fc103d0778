"""Converts NVDB's segment records to the column values of `Segment`."""

import re
from typing import Any

import shapely

from roads.geometry import POLYLINE_PRECISION, MeasuredLine, Vertices, simplify_vertices
from roads.models import PartType, TrafficGroup, TravelDirection
from roads.nvdb.client import NvdbError, Record
from roads.references.labels import round_metre

SIMPLIFICATION_TOLERANCE_M = 0.25
METRE_DECIMALS = 2
IN_SERVICE_PHASE = "V"
# The other levels repeat the same road once per carriageway or lane.
CENTRE_LINE_DETAIL_LEVELS = {"Vegtrase", "Vegtrase og kjørebane"}
TUNNEL_MEDIA = {"U", "W", "J"}
BRIDGE_MEDIUM = "L"
FERRY_ROAD_TYPES = {"Bilferje", "Passasjerferje"}
DRIVABLE_ROAD_TYPES = {
    "Enkel bilveg",
    "Kanalisert veg",
    "Rampe",
    "Rundkjøring",
    "Gatetun",
    "Bilferje",
}
# In order of precedence: the key of the part, its type, and the key of its number.
PART_KEYS = [
    ("kryssystem", PartType.JUNCTION, "kryssdel"),
    ("sideanlegg", PartType.SIDE_FACILITY, "sideanleggsdel"),
]

SegmentValues = dict[str, Any]


def normalise_record(record: Record) -> SegmentValues | None:
    """Returns None for a carriageway, a lane or a road that is not in service."""
    try:
        return _build_values(record) if _is_in_network(record) else None
    except (KeyError, TypeError, ValueError, shapely.errors.ShapelyError) as error:
        raise NvdbError(f"Segment {record.get('referanse')} is malformed: {error!r}") from error


def _is_in_network(record: Record) -> bool:
    road = record["vegsystemreferanse"].get("vegsystem", {})
    is_in_service = road.get("fase", IN_SERVICE_PHASE) == IN_SERVICE_PHASE
    return is_in_service and record["detaljnivå"] in CENTRE_LINE_DETAIL_LEVELS


def _build_values(record: Record) -> SegmentValues:
    metre_part, reference = _read_reference(record["vegsystemreferanse"])
    is_drivable = record["typeVeg"] in DRIVABLE_ROAD_TYPES
    is_ferry = record["typeVeg"] in FERRY_ROAD_TYPES
    default_group = TrafficGroup.VEHICLES if is_drivable else TrafficGroup.PEDESTRIANS_AND_CYCLISTS
    traffic_group = metre_part.get("trafikantgruppe", default_group.value)
    has_label = reference["road_number"] > 0 and reference["to_metre"] > reference["from_metre"]
    medium = record["geometri"].get("medium")
    return {
        "source_id": record["referanse"],
        "municipality": record["kommune"],
        "road_name": record.get("adresse", {}).get("navn", "").strip(),
        "traffic_group": traffic_group,
        "is_tunnel": medium in TUNNEL_MEDIA,
        "is_bridge": medium == BRIDGE_MEDIUM,
        "is_ferry": is_ferry,
        "is_matchable": has_label and not is_ferry,
        "is_routable": is_drivable and traffic_group == TrafficGroup.VEHICLES,
        **reference,
        **_read_geometry(record, is_reversed=metre_part.get("retning") == "MOT"),
    }


def _read_reference(reference: Record) -> tuple[Record, SegmentValues]:
    """Returns the part of `reference` that carries the metres, and the reference columns."""
    road = reference.get("vegsystem", {})
    section = reference.get("strekning", {})
    metre_part, part_type, part_number = next(
        (
            (reference[key], part_type.value, reference[key][number_key])
            for key, part_type, number_key in PART_KEYS
            if key in reference
        ),
        (section, "", 0),
    )
    has_anchor = not part_type or "meter" in section
    has_metres = has_anchor and "fra_meter" in metre_part and "til_meter" in metre_part
    return metre_part, {
        "road_category": road.get("vegkategori", ""),
        "road_number": road.get("nummer", 0),
        "section": section.get("strekning", 0),
        "subsection": section.get("delstrekning", 0),
        "from_metre": round(float(metre_part["fra_meter"]), METRE_DECIMALS) if has_metres else 0.0,
        "to_metre": round(float(metre_part["til_meter"]), METRE_DECIMALS) if has_metres else 0.0,
        "part_type": part_type,
        "part_number": part_number,
        "anchor_metre": round_metre(section.get("meter", 0)) if part_type else 0,
    }


def _read_geometry(record: Record, *, is_reversed: bool) -> SegmentValues:
    """Returns the geometry, nodes and travel direction, all oriented by increasing metre."""
    step = -1 if is_reversed else 1
    vertices = _parse_vertices(record["geometri"])[::step]
    start_node, end_node = (record["startnode"], record["sluttnode"])[::step]
    # Rounded as on the wire, so that the server and the phone compute the same positions.
    simplified = simplify_vertices(vertices, SIMPLIFICATION_TOLERANCE_M).round(POLYLINE_PRECISION)
    line = shapely.LineString(simplified)
    return {
        "travel_direction": step * _read_travel_direction(record.get("feltoversikt", [])),
        "start_node": start_node,
        "end_node": end_node,
        "length_m": round(MeasuredLine(vertices).length_m, METRE_DECIMALS),
        "geometry": line.wkb,
        **dict(zip(("min_lon", "min_lat", "max_lon", "max_lat"), line.bounds, strict=True)),
    }


def _parse_vertices(geometry: Record) -> Vertices:
    if geometry["srid"] != 4326:
        raise ValueError(f"srid is {geometry['srid']}, expected 4326")
    # With srid 4326, NVDB writes latitude first.
    vertices: Vertices = shapely.get_coordinates(shapely.from_wkt(geometry["wkt"]))[:, ::-1]
    if len(vertices) < 2:
        raise ValueError(f"wkt has {len(vertices)} vertices, expected at least 2")
    return vertices


def _read_travel_direction(lane_codes: list[str]) -> TravelDirection:
    """Odd lane numbers run along NVDB's geometry and even ones against it."""
    parities = {int(number) % 2 for code in lane_codes for number in re.findall(r"^\d+", code)}
    if parities == {1}:
        return TravelDirection.ALONG
    return TravelDirection.AGAINST if parities == {0} else TravelDirection.BOTH
