from typing import Any

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from accounts.models import User
from projects.models import Project, ProjectQuerySet
from registrations.models import Registration
from tracks.models import Track
from workorders.models import IS_OPEN, WorkOrder


def list_projects_with_activity(user: User) -> ProjectQuerySet:
    """Adds `open_order_count`, `last_registration_at` and `last_track_at`."""
    open_orders = _filter_by_project(WorkOrder.objects.filter(IS_OPEN)).values("project")
    return (
        Project.objects.visible_to(user)
        .exclude_deleted()
        .annotate(
            open_order_count=Coalesce(
                Subquery(open_orders.annotate(total=Count("pk")).values("total")), 0
            ),
            last_registration_at=_select_latest(Registration.objects.all(), "created_at"),
            last_track_at=_select_latest(Track.objects.all(), "started_at"),
        )
        .order_by("name", "pk")
    )


def _filter_by_project(records: QuerySet[Any]) -> QuerySet[Any]:
    return records.filter(
        organisation=OuterRef("organisation"), project=OuterRef("pk"), deleted=False
    )


def _select_latest(records: QuerySet[Any], field_name: str) -> Subquery:
    return Subquery(_filter_by_project(records).order_by(f"-{field_name}").values(field_name)[:1])
