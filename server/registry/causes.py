"""Why a row or a whole import is refused. Values are stable codes; users see the labels."""

from django.db import models
from django.utils.translation import gettext_lazy as _


class RejectionCause(models.TextChoices):
    MISSING_POSITION = "missing_position", _("Coordinates or a road reference are required.")
    INVALID_COORDINATES = "invalid_coordinates", _("A coordinate is missing or is not a number.")
    ROUNDED_NUMBER = (
        "rounded_number",
        _("Excel has rounded an id or coordinate. Format the column as Number and save again."),
    )
    OUTSIDE_NORWAY = "outside_norway", _("The coordinates are outside Norway. They may be swapped.")
    UNSUPPORTED_ZONE = "unsupported_zone", _("The UTM zone must be between 32 and 36.")
    INVALID_REFERENCE = (
        "invalid_reference",
        _("The road reference is not in the form EV6 S141D1 m4219."),
    )
    MISSING_MUNICIPALITY = (
        "missing_municipality",
        _("A municipal, private or forest road needs its municipality number."),
    )
    UNKNOWN_ROAD = "unknown_road", _("The road section is not in the road data.")
    METRE_OUT_OF_RANGE = "metre_out_of_range", _("The metre value is outside the road section.")
    MISSING_KIND = "missing_kind", _("The object kind is missing.")
    VALUE_TOO_LONG = (
        "value_too_long",
        _("A name can have at most 200 characters, and a kind, id or road reference 80."),
    )
    ATTRIBUTES_TOO_LONG = (
        "attributes_too_long",
        _("The attributes can have at most 10,000 characters in total."),
    )
    TOO_MANY_CELLS = "too_many_cells", _("The row has more cells than the header.")
    REPEATED_OBJECT = "repeated_object", _("The same object is imported from an earlier row.")


class ImportFailure(models.TextChoices):
    FILE_TOO_LARGE = "file_too_large", _("The file can be at most 50 MB.")
    UNPACKED_TOO_LARGE = "unpacked_too_large", _("The workbook can be at most 500 MB unpacked.")
    TOO_MANY_ROWS = "too_many_rows", _("An import can have at most 500,000 rows.")
    TOO_MANY_OBJECTS = "too_many_objects", _("An organisation can have at most 500,000 objects.")
    UNREADABLE_FILE = (
        "unreadable_file",
        _("The file cannot be read. Save it as XLSX or CSV, without a password."),
    )
    MALFORMED_CSV = "malformed_csv", _("A quotation mark in the file is misplaced or never closed.")
    MISSING_HEADER = (
        "missing_header",
        _(
            "No header row has a position. Name the columns Latitude and Longitude, "
            "East and North, or Road reference."
        ),
    )
    NVDB_UNAVAILABLE = (
        "nvdb_unavailable",
        _("NVDB did not deliver the objects. Check the area, or try again later."),
    )
    INTERRUPTED = "interrupted", _("The import stopped before it finished. Try again.")


class RowError(Exception):
    """Rejects one row. `value` is the offending input."""

    def __init__(self, cause: RejectionCause, value: str = "") -> None:
        super().__init__(cause, value)
        self.cause = cause
        self.value = value


class ImportFailedError(Exception):
    """Ends an import without a change."""

    def __init__(self, failure: ImportFailure, row_number: int | None = None) -> None:
        super().__init__(failure, row_number)
        self.failure = failure
        self.row_number = row_number
