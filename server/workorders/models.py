from typing import Self

from django.contrib.postgres.expressions import ArraySubquery
from django.core.validators import MaxLengthValidator
from django.db import models
from django.db.models import Count, Max, Min, OuterRef, Q, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User
from common import limits
from common.live import Topic
from common.models import AppendOnlyModel, ChangeTrackedModel, ChangeTrackedQuerySet
from projects.models import Project, build_visibility_filter
from registry.models import RegistryObject

TITLE_MAX_LENGTH = 120
DESCRIPTION_MAX_LENGTH = 4000


class WorkOrderStatus(models.TextChoices):
    ASSIGNED = "assigned", _("Assigned")
    IN_PROGRESS = "in_progress", _("In progress")
    COMPLETED = "completed", _("Completed")


class Transition(models.TextChoices):
    START = "start"
    COMPLETE = "complete"
    REOPEN = "reopen"


class WorkOrderAction(models.TextChoices):
    CREATED = "created", _("Created")
    EDITED = "edited", _("Edited")
    REASSIGNED = "reassigned", _("Reassigned")
    STARTED = "started", _("Started")
    COMPLETION_REPORTED = "completion_reported", _("Reported as completed")
    REOPENED = "reopened", _("Reopened")
    KEPT_OPEN = "kept_open", _("Kept in progress because objects were added")
    DELETED = "deleted", _("Deleted")


IS_OPEN = ~Q(status=WorkOrderStatus.COMPLETED)


def build_overdue_filter() -> Q:
    return IS_OPEN & Q(due_date__lt=timezone.localdate())


class WorkOrderQuerySet(ChangeTrackedQuerySet["WorkOrder"]):
    def visible_to(self, user: User) -> Self:
        orders = self.filter(build_visibility_filter(user, "project"))
        return orders.filter(assignee=user) if user.role == Role.FIELD_WORKER else orders

    def filter_overdue(self) -> Self:
        return self.filter(build_overdue_filter())

    def annotate_object_ids(self) -> Self:
        items = WorkOrderItem.objects.filter(work_order=OuterRef("pk")).order_by("pk")
        return self.annotate(object_ids=ArraySubquery(items.values("registry_object_id")))

    def annotate_progress(self) -> Self:
        """Adds `object_count` and `done_count`, as subqueries that run only for returned rows."""
        items = WorkOrderItem.objects.filter(work_order=OuterRef("pk")).values("work_order")

        def count_items(field_name: str) -> Coalesce:
            return Coalesce(Subquery(items.annotate(total=Count(field_name)).values("total")), 0)

        return self.annotate(object_count=count_items("pk"), done_count=count_items("done_at"))


class WorkOrder(ChangeTrackedModel):
    live_topic = Topic.WORK_ORDERS
    is_private = True

    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    description = models.TextField(
        max_length=DESCRIPTION_MAX_LENGTH,
        blank=True,
        validators=[MaxLengthValidator(DESCRIPTION_MAX_LENGTH)],
    )
    due_date = models.DateField(null=True, blank=True)
    project = models.ForeignKey(
        Project, null=True, blank=True, on_delete=models.PROTECT, related_name="work_orders"
    )
    assignee = models.ForeignKey(User, on_delete=models.PROTECT, related_name="work_orders")
    registry_objects: "models.ManyToManyField[RegistryObject, WorkOrderItem]" = (
        models.ManyToManyField(
            RegistryObject, through="WorkOrderItem", blank=True, related_name="work_orders"
        )
    )
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    assigned_at = models.DateTimeField(default=timezone.now, editable=False)

    started_at = models.DateTimeField(null=True, editable=False)
    # When the assignee pressed Complete. The done entries can arrive before or after it.
    completion_reported_at = models.DateTimeField(null=True, editable=False)
    completion_comment = models.TextField(max_length=limits.COMMENT_MAX_LENGTH, blank=True)
    # When added objects overruled a completion. Cleared by the next completion.
    completion_conflict_at = models.DateTimeField(null=True, editable=False)

    # Set only by derive_status().
    status = models.CharField(
        max_length=20, choices=WorkOrderStatus, default=WorkOrderStatus.ASSIGNED, editable=False
    )
    completed_at = models.DateTimeField(null=True, editable=False)
    is_partial = models.BooleanField(default=False, editable=False)

    objects = WorkOrderQuerySet.as_manager()

    class Meta(ChangeTrackedModel.Meta):
        indexes = [
            *ChangeTrackedModel.Meta.indexes,
            models.Index(fields=["organisation", "-created_at"], name="workorder_newest"),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def is_overdue(self) -> bool:
        is_open = self.status != WorkOrderStatus.COMPLETED
        return is_open and self.due_date is not None and self.due_date < timezone.localdate()

    def derive_status(self) -> None:
        """Sets the status from what has arrived so far, which makes the upload order irrelevant."""
        progress = self.items.aggregate(
            open_count=Count("pk", filter=Q(done_at=None)),
            first_done_at=Min("done_at"),
            last_done_at=Max("done_at"),
        )
        reported_at = self.completion_reported_at
        start_times = (self.started_at, progress["first_done_at"], reported_at)
        self.started_at = min(filter(None, start_times), default=None)
        if reported_at and (self.completion_comment or not progress["open_count"]):
            self.status = WorkOrderStatus.COMPLETED
            self.completed_at = max(reported_at, progress["last_done_at"] or reported_at)
        else:
            has_started = self.started_at is not None
            self.status = WorkOrderStatus.IN_PROGRESS if has_started else WorkOrderStatus.ASSIGNED
            self.completed_at = None
        self.is_partial = self.completed_at is not None and progress["open_count"] > 0


class WorkOrderItem(models.Model):
    """An object in an order."""

    work_order = models.ForeignKey(
        WorkOrder, on_delete=models.CASCADE, related_name="items", db_index=False
    )
    registry_object = models.ForeignKey(
        RegistryObject, on_delete=models.PROTECT, related_name="order_items"
    )
    # The time of the object's latest undeleted done entry in this order.
    done_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint("work_order", "registry_object", name="workorderitem_unique")
        ]

    def __str__(self) -> str:
        return str(self.registry_object)


class WorkOrderEvent(AppendOnlyModel):
    """An entry in an order's history. `created_at` is the server's receipt time."""

    work_order = models.ForeignKey(WorkOrder, on_delete=models.PROTECT, related_name="events")
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    action = models.CharField(max_length=20, choices=WorkOrderAction)
    # By the device's clock for a transition from a phone.
    occurred_at = models.DateTimeField(default=timezone.now)
    # The comment of a completion, or the new assignee's name.
    comment = models.TextField(blank=True)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return self.get_action_display()


class PendingAssignmentMail(models.Model):
    """Stored with the assignment, so that an outage of Redis or SMTP cannot lose the e-mail."""

    work_order = models.ForeignKey(WorkOrder, on_delete=models.CASCADE, related_name="+")
    recipient = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return f"{self.work_order} to {self.recipient}"
