"""Registrations with their photos, for the PDFs."""

from collections.abc import Mapping
from io import BytesIO
from itertools import zip_longest
from typing import Any

from django.db.models import Prefetch
from django.utils.translation import gettext as _
from reportlab.lib.units import mm
from reportlab.lib.utils import ImageReader
from reportlab.platypus import Flowable, KeepInFrame, KeepTogether, Spacer, Table

from accounts.models import User
from portal.coverage.presentation import format_full_time
from portal.coverage.reports import pdf_style as style
from portal.coverage.reports.pdf_document import build_heading, build_table_section
from portal.coverage.reports.pdf_style import COLORS, CONTENT_WIDTH, build_paragraphs, build_text
from portal.coverage.reports.sheets import build_registration_sheet
from portal.registrations.presentation import (
    APPEARANCE_BY_TYPE,
    get_registration_title,
    load_category_names,
)
from portal.registrations.queries import annotate_details
from registrations.models import Photo, Registration, RegistrationQuerySet
from registry.models import RegistryObject

# With thumbnails of about 40 kB, these limits keep a section at about 20 MB.
MAX_REGISTRATION_COUNT = 500
MAX_PHOTO_COUNT = 500
PHOTO_SIZE = 48 * mm
PHOTO_GAP = 2 * mm
MAX_COMMENT_HEIGHT = 200 * mm


class Thumbnail(Flowable):
    """Reads its file only to draw it. ReportLab's Image would keep each photo's decoded pixels."""

    def __init__(self, photo: Photo) -> None:
        super().__init__()
        self._file = photo.thumbnail
        scale = PHOTO_SIZE / max(photo.width, photo.height)
        self.width, self.height = photo.width * scale, photo.height * scale

    def draw(self) -> None:
        with self._file.open() as file:
            self.canv.drawImage(ImageReader(BytesIO(file.read())), 0, 0, self.width, self.height)


def build_registration_section(
    title: str, user: User, registrations: RegistrationQuerySet
) -> list[Flowable]:
    """Registrations beyond the limits follow in a table. `registrations` needs a total ordering."""
    category_names = load_category_names(user)
    photos = Prefetch("photos", Photo.objects.exclude_deleted().order_by("created_at"))
    visible_object = Prefetch("registry_object", RegistryObject.objects.visible_to(user))
    rows = annotate_details(registrations, user).prefetch_related(photos, visible_object)
    entries: list[Flowable] = []
    photo_count = 0
    for registration in rows[: MAX_REGISTRATION_COUNT + 1]:
        photo_count += len(registration.photos.all())
        if len(entries) == MAX_REGISTRATION_COUNT or photo_count > MAX_PHOTO_COUNT:
            table_title = _("%(title)s, continued without photos") % {"title": title}
            remaining = registrations.exclude(pk__in=registrations.values("pk")[: len(entries)])
            entries += build_table_section(build_registration_sheet(table_title, user, remaining))
            break
        entries.append(KeepTogether([_build_entry(registration, category_names)]))
    return [*build_heading(title, PHOTO_SIZE + 5 * mm), *entries] if entries else []


def _build_entry(registration: Registration, category_names: Mapping[str, str]) -> Table:
    """The description is at the left, beside the photos in two columns."""
    images = [Thumbnail(photo) for photo in registration.photos.all()]
    description = _build_description(registration, category_names)
    columns = ([], images) if len(images) == 1 else (images[::2], images[1::2])
    rows = zip_longest([description], *columns, fillvalue="")
    commands: list[Any] = [
        ("LINEABOVE", (0, 0), (-1, 0), 0.5, COLORS["divider"]),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (0, -1), 0),
        ("LEFTPADDING", (1, 0), (-1, -1), PHOTO_GAP),
        ("RIGHTPADDING", (1, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, 0), 6),
        ("BOTTOMPADDING", (0, -1), (-1, -1), 6),
    ]
    photo_width = PHOTO_SIZE + PHOTO_GAP
    widths = [CONTENT_WIDTH - 2 * photo_width, photo_width, photo_width]
    return Table([list(row) for row in rows], widths, style=commands)


def _build_description(
    registration: Registration, category_names: Mapping[str, str]
) -> list[Flowable]:
    tone = APPEARANCE_BY_TYPE[registration.type].tone
    details = [
        registration.registry_object.name if registration.registry_object else "",
        registration.road_ref_label or f"{registration.lat:.5f}, {registration.lon:.5f}",
        f"{format_full_time(registration.created_at)} · {registration.created_by.display_name}",
    ]
    if edited_at := registration.edited_at:  # type: ignore[attr-defined]
        details.append(_("Edited %(time)s") % {"time": format_full_time(edited_at)})
    return [
        build_text(
            registration.get_type_display(),
            style.COLUMN_HEADING.clone(tone, textColor=COLORS[tone]),
        ),
        build_text(get_registration_title(registration, category_names), style.SUBHEADING),
        *(build_text(detail, style.SECONDARY) for detail in details if detail),
        Spacer(0, 4),
        # A table row cannot be higher than a page.
        KeepInFrame(0, MAX_COMMENT_HEIGHT, build_paragraphs(registration.comment)),
    ]
