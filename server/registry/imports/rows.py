"""What every source yields, whether it reads a file or NVDB."""

from typing import NamedTuple

from common.limits import ROAD_REFERENCE_LABEL_MAX_LENGTH
from registry.causes import RejectionCause, RowError
from registry.kinds import KINDS_BY_KEY, normalise_kind
from registry.models import (
    EXTERNAL_ID_MAX_LENGTH,
    KIND_MAX_LENGTH,
    NAME_MAX_LENGTH,
    check_attributes,
)
from registry.positions import locate_reference, normalise_reference
from roads.geometry import Coordinate
from roads.references.locator import ReferenceLocator


class ObjectValues(NamedTuple):
    import_key: str
    external_id: str
    kind: str
    name: str
    lat: float
    lon: float
    road_ref: str
    attributes: dict[str, str]


class SourceRow(NamedTuple):
    sheet: str
    row_number: int
    result: ObjectValues | RowError
    # The fraction of the source that has been read.
    progress: float


def build_object_values(
    *,
    external_id: str,
    kind: str,
    name: str,
    coordinate: Coordinate | None,
    reference: str,
    attributes: dict[str, str],
    locator: ReferenceLocator,
) -> ObjectValues:
    """Places the object by `reference` if `coordinate` is None. Raises RowError."""
    lat, lon = coordinate or locate_reference(reference, locator)
    road_ref = normalise_reference(reference)
    kind = normalise_kind(kind)
    if not kind:
        raise RowError(RejectionCause.MISSING_KIND)
    _check_length(external_id, EXTERNAL_ID_MAX_LENGTH)
    _check_length(kind, KIND_MAX_LENGTH)
    _check_length(name, NAME_MAX_LENGTH)
    _check_length(road_ref, ROAD_REFERENCE_LABEL_MAX_LENGTH)
    check_attributes(attributes)
    # A reference identifies the row even after new road data has moved its coordinates.
    identity = external_id or f"{name}@{f'{lat:.5f},{lon:.5f}' if coordinate else road_ref}"
    return ObjectValues(
        import_key=f"{kind.casefold()}:{identity}",
        external_id=external_id,
        kind=kind,
        name=name or _build_default_name(kind, external_id or road_ref),
        lat=lat,
        lon=lon,
        road_ref=road_ref,
        attributes=attributes,
    )


def _check_length(value: str, max_length: int) -> None:
    if len(value) > max_length:
        raise RowError(RejectionCause.VALUE_TOO_LONG, value)


def _build_default_name(kind: str, suffix: str) -> str:
    # Always Norwegian, like NVDB's attributes: the importing user's language must change nothing.
    kind_name = KINDS_BY_KEY[kind].name_nb if kind in KINDS_BY_KEY else kind
    return f"{kind_name} {suffix}".strip()
