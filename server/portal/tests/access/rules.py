from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

from accounts.models import Role

ANONYMOUS = "anonymous"

FIELD_WORKER = frozenset({Role.FIELD_WORKER})
SUPERVISOR = frozenset({Role.SUPERVISOR})
LICENCE_ADMIN = frozenset({Role.LICENCE_ADMIN})
READERS = SUPERVISOR | {Role.CLIENT}
APP_READERS = READERS | FIELD_WORKER
ACCOUNT_MANAGERS = SUPERVISOR | LICENCE_ADMIN
SIGNED_IN = frozenset(Role)
PUBLIC = SIGNED_IN | {ANONYMOUS}


@dataclass(frozen=True)
class Rule:
    """A request and the roles that may make it.

    `path` and the strings in `data` name records with placeholders such as `{track.pk}`. `data` can
    also be a function of the records.
    """

    path: str
    roles: frozenset
    method: str = "get"
    data: dict[str, Any] | Callable[[Any], dict[str, Any]] = field(default_factory=dict)
    # Set when `data` rather than the path names the record, so that an outsider must get 404.
    is_record_in_data: bool = False
    # Roles that may use the URL, but get 404 for this record in their own organisation too.
    hidden_from: tuple[Role, ...] = ()
    api_format: str = "json"

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    @property
    def is_portal(self):
        return self.path.startswith("/portal/")

    @property
    def targets_record(self):
        return self.is_record_in_data or "{" in self.path.partition("?")[0]

    def build_path(self, records):
        return fill_placeholders(self.path, records)

    def build_data(self, records):
        return self.data(records) if callable(self.data) else fill_placeholders(self.data, records)


def fill_placeholders(value, records):
    if isinstance(value, dict):
        return {key: fill_placeholders(item, records) for key, item in value.items()}
    if isinstance(value, list):
        return [fill_placeholders(item, records) for item in value]
    return value.format_map(vars(records)) if isinstance(value, str) else value
