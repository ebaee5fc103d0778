"""Keeps a form that has been open for a while from silently undoing someone else's change."""

import hashlib
from functools import cached_property

from django import forms
from django.utils.translation import gettext as _


class ConflictCheckMixin(forms.BaseForm):
    """Refuses the first save if the stored values differ from those that the page showed.

    The page includes `portal/partials/conflict_check.html` while it edits a stored record.
    """

    @cached_property
    def initial_hash(self) -> str:
        values = [_describe_initial_value(field) for field in self]
        return hashlib.sha256(repr(values).encode()).hexdigest()

    def full_clean(self) -> None:
        super().full_clean()
        if self.data.get("initial_hash", self.initial_hash) != self.initial_hash:
            message = _(
                "Someone else changed this while you were editing. "
                "Open it anew to see their changes, or save again to replace them."
            )
            self.add_error(None, message)


def _describe_initial_value(field: forms.BoundField) -> list[str]:
    value = field.initial
    items = value if isinstance(value, list) else [value]
    return sorted(str(getattr(item, "pk", item)) for item in items)
