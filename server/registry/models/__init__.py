from registry.models.imports import ImportJob, ImportStatus, RejectedRow, StagedRow
from registry.models.objects import (
    EXTERNAL_ID_MAX_LENGTH,
    KIND_MAX_LENGTH,
    NAME_MAX_LENGTH,
    RegistryObject,
    RegistryObjectQuerySet,
    build_search_text,
    check_attributes,
    list_used_kinds,
)

__all__ = [
    "EXTERNAL_ID_MAX_LENGTH",
    "KIND_MAX_LENGTH",
    "NAME_MAX_LENGTH",
    "ImportJob",
    "ImportStatus",
    "RegistryObject",
    "RegistryObjectQuerySet",
    "RejectedRow",
    "StagedRow",
    "build_search_text",
    "check_attributes",
    "list_used_kinds",
]
