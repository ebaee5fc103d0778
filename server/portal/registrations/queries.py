from typing import Any

from django.db.models import Count, F, OuterRef, QuerySet, Subquery
from django.db.models.fields.json import KT

from accounts.models import User
from projects.models import Project
from registrations.models import (
    IS_REVISION,
    Photo,
    Registration,
    RegistrationEvent,
    RegistrationQuerySet,
)
from registry.models import RegistryObject
from workorders.models import WorkOrder

EXPORT_FIELD_NAMES = (
    *("pk", "type", "category", "comment", "reference", "lat", "lon", "accuracy_m"),
    *("created_at", "received_at", "edited_at", "resolved_at", "author_name", "photo_count"),
    *("project_name", "object_name", "work_order_title", "follow_up_title"),
)


def select_visible_name(
    model: type[Project | RegistryObject | WorkOrder], relation: str, user: User
) -> Subquery:
    """Selects the name of a related record, or NULL if it is deleted or hidden from `user`.

    A client can see a record through its project and not its order, or the other way round.
    """
    records = model.objects.visible_to(user).exclude_deleted().filter(pk=OuterRef(relation))
    return Subquery(records.order_by().values("title" if model is WorkOrder else "name"))


def annotate_details(registrations: RegistrationQuerySet, user: User) -> RegistrationQuerySet:
    # The photos of a deleted registration were deleted with it.
    photos = Photo.objects.filter(registration=OuterRef("pk"), deleted=OuterRef("deleted"))
    photo_counts = photos.values("registration").annotate(total=Count("*"))
    revisions = RegistrationEvent.objects.filter(IS_REVISION, registration=OuterRef("pk"))
    return registrations.select_related("created_by").annotate(
        project_name=select_visible_name(Project, "project", user),
        object_name=select_visible_name(RegistryObject, "registry_object", user),
        work_order_title=select_visible_name(WorkOrder, "work_order", user),
        follow_up_title=select_visible_name(WorkOrder, "follow_up_order", user),
        first_photo_id=Subquery(photos.order_by("created_at").values("pk")[:1]),
        photo_count=Subquery(photo_counts.values("total")),
        edited_at=Subquery(revisions.order_by("-created_at").values("created_at")[:1]),
    )


def select_export_rows(registrations: RegistrationQuerySet, user: User) -> QuerySet[Any, Any]:
    """Returns named tuples of EXPORT_FIELD_NAMES, which load faster than model instances."""
    rows = annotate_details(registrations, user).annotate(
        reference=KT("road_ref__label"), author_name=F("created_by__display_name")
    )
    return rows.values_list(*EXPORT_FIELD_NAMES, named=True)


def list_photos(registration: Registration) -> list[Photo]:
    return list(registration.photos.filter(deleted=registration.deleted).order_by("created_at"))
