"""The content of a tabular export, independent of its file format."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

from django.utils import timezone

# The licence of the road data prescribes this wording, in Norwegian.
ROAD_DATA_CREDIT = (
    "Inneholder data under norsk lisens for offentlige data (NLOD) "
    "tilgjengeliggjort av Statens vegvesen."
)
CREDIT_TITLE = "NLOD"
XML_FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")

Value = str | int | float | date | datetime | timedelta | None


@dataclass(frozen=True)
class Column:
    heading: str
    # In characters.
    width: int = 16
    # None unless the column holds numbers.
    decimal_places: int | None = None


@dataclass(frozen=True)
class Sheet:
    title: str
    columns: Sequence[Column]
    # Read once, a row at a time.
    rows: Iterable[Sequence[Value]]
    # The row that is shown in bold.
    total_index: int | None = None


def replace_forbidden_characters(text: str) -> str:
    """Replaces each character that XML 1.0 forbids with a space."""
    return XML_FORBIDDEN_CHARACTERS.sub(" ", text)


def normalise_value(value: Value, column: Column) -> Value:
    if isinstance(value, datetime):
        # timezone.localtime() would look up the active zone for each value, which is slow.
        return value.astimezone(timezone.get_default_timezone()).replace(microsecond=0)
    if isinstance(value, float) and column.decimal_places is not None:
        return _round_half_up(value, column.decimal_places)
    return value


def _round_half_up(value: float, decimal_places: int) -> float:
    """Rounds as `floatformat` does on the pages and in the PDFs. `round` gives 2.2 for 2.25."""
    digits = Decimal(str(value)).scaleb(decimal_places).to_integral_value(ROUND_HALF_UP)
    return float(digits.scaleb(-decimal_places)) if decimal_places else int(digits)
