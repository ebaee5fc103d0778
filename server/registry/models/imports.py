from typing import Self

from django.db import models
from django.db.models import Count
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User
from common.models import OrganisationOwnedModel
from registry.causes import ImportFailure, RejectionCause
from registry.kinds import get_kind_name
from registry.models.objects import KIND_MAX_LENGTH


class ImportStatus(models.TextChoices):
    QUEUED = "queued", _("Waiting")
    RUNNING = "running", _("Running")
    PREVIEWED = "previewed", _("Ready to import")
    SUCCEEDED = "succeeded", _("Imported")
    FAILED = "failed", _("Failed")


class ImportJobQuerySet(models.QuerySet["ImportJob"]):
    def visible_to(self, user: User) -> Self:
        if user.role != Role.SUPERVISOR:
            return self.none()
        return self.filter(organisation=user.organisation_id)


class ImportJob(OrganisationOwnedModel):
    """An import from a file or from NVDB. A dry run stops as a preview that can be confirmed."""

    # Null for a management command.
    created_by = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    finished_at = models.DateTimeField(null=True)
    status = models.CharField(max_length=20, choices=ImportStatus, default=ImportStatus.QUEUED)
    is_dry_run = models.BooleanField(default=False)
    # True once the source has been read, so a confirmation applies exactly what was previewed.
    is_staged = models.BooleanField(default=False)

    # The upload, which is deleted after it has been read.
    file = models.FileField(upload_to="imports", blank=True)
    file_name = models.CharField(max_length=255, blank=True)
    # For the rows that name no kind.
    default_kind = models.CharField(max_length=KIND_MAX_LENGTH, blank=True)
    # The fields of NvdbQuery, or null for a file.
    nvdb_query = models.JSONField(null=True)

    # The rows read so far.
    row_count = models.PositiveIntegerField(default=0)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    created_count = models.PositiveIntegerField(default=0)
    updated_count = models.PositiveIntegerField(default=0)
    unchanged_count = models.PositiveIntegerField(default=0)
    rejected_count = models.PositiveIntegerField(default=0)
    # The sheets that have content but no header row with a position.
    skipped_sheets = models.JSONField(default=list)
    failure = models.CharField(max_length=30, choices=ImportFailure, blank=True)
    failure_row_number = models.PositiveIntegerField(null=True)

    objects = ImportJobQuerySet.as_manager()

    class Meta:
        ordering = ["-created_at"]

    def __str__(self) -> str:
        return self.file_name or "NVDB"

    @property
    def is_active(self) -> bool:
        return self.status in (ImportStatus.QUEUED, ImportStatus.RUNNING)

    def count_rejections(self) -> dict[RejectionCause, int]:
        """Returns the number of rejected rows for each cause, most frequent first."""
        totals = self.rejected_rows.values_list("cause").annotate(total=Count("pk"))
        return {RejectionCause(cause): total for cause, total in totals.order_by("-total", "cause")}


class ImportRow(models.Model):
    # A constraint would be checked once for each of 500,000 rows. Django still cascades.
    job = models.ForeignKey(ImportJob, on_delete=models.CASCADE, db_constraint=False)
    # The position in the whole source, across sheets.
    row_index = models.PositiveIntegerField()
    # Empty for CSV. For NVDB it is the object type, and `row_number` counts within that type.
    sheet = models.TextField(blank=True)
    row_number = models.PositiveIntegerField()

    class Meta:
        abstract = True
        ordering = ["row_index"]


class StagedRow(ImportRow):
    """A valid row with the values of its object. It is deleted when the job is applied."""

    import_key = models.TextField(db_collation="C")
    external_id = models.TextField(blank=True)
    kind = models.TextField()
    name = models.TextField()
    lat = models.FloatField()
    lon = models.FloatField()
    road_ref = models.TextField(blank=True)
    attributes = models.JSONField()
    search_text = models.TextField()

    class Meta(ImportRow.Meta):
        default_related_name = "staged_rows"

    def __str__(self) -> str:
        return self.name

    @property
    def kind_name(self) -> str:
        return get_kind_name(self.kind)


class RejectedRow(ImportRow):
    cause = models.CharField(max_length=30, choices=RejectionCause)
    # The offending input.
    value = models.TextField(blank=True)

    class Meta(ImportRow.Meta):
        default_related_name = "rejected_rows"

    def __str__(self) -> str:
        return self.get_cause_display()
