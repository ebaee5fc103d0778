from dataclasses import dataclass
from datetime import datetime
from typing import Self

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from accounts.models import Role, User
from registrations.models import Registration, RegistrationQuerySet
from tracks.models import Track, TrackQuerySet
from workorders.models import WorkOrder

MAX_HINTED_ORDER_COUNT = 50


@dataclass(frozen=True)
class VisibleRecords:
    """The registrations and tracks that `user` may see, deleted ones included."""

    user: User
    registrations: RegistrationQuerySet
    tracks: TrackQuerySet

    @classmethod
    def load(cls, user: User) -> Self:
        registrations = Registration.objects.visible_to(user)
        if user.role == Role.CLIENT:
            registrations = registrations.filter(_build_index_hint(user))
        return cls(user, registrations, Track.objects.visible_to(user))

    def has_finished_work(self, time_range: tuple[datetime, datetime]) -> bool:
        tracks = self.tracks.exclude_deleted().filter(stopped_at__range=time_range)
        registrations = self.registrations.exclude_deleted().filter(created_at__range=time_range)
        return registrations.exists() or tracks.exists()

    def list_authors(self) -> QuerySet[User]:
        """Returns only the authors of these records, since a client may learn no other names."""
        # Unlike an equality, a range keeps the ordering, which selects the index on the author.
        is_author = Q(created_by__gte=OuterRef("pk"), created_by__lte=OuterRef("pk"))
        record_ids = [
            Subquery(records.filter(is_author).order_by("created_by_id").values("pk")[:1])
            for records in (self.tracks, self.registrations)
        ]
        people = User.objects.filter(organisation=self.user.organisation_id)
        authors = people.alias(record_id=Coalesce(*record_ids)).filter(record_id__isnull=False)
        return authors.order_by("display_name")


def _build_index_hint(client: User) -> Q:
    """Returns a condition that every visible registration meets.

    Its literal ids keep PostgreSQL from scanning the whole organisation for a client whose projects
    are small. With many orders the projects are large, and a scan soon has enough rows.
    """
    project_ids = list(client.granted_projects.values_list("pk", flat=True))
    orders = WorkOrder.objects.visible_to(client)
    order_ids = list(orders.values_list("pk", flat=True)[: MAX_HINTED_ORDER_COUNT + 1])
    if len(order_ids) > MAX_HINTED_ORDER_COUNT:
        return Q()
    return Q(project__in=project_ids) | Q(work_order__in=order_ids)
