from dataclasses import fields
from datetime import UTC, datetime, timedelta
from typing import Self
from uuid import UUID

from django.db import models
from django.db.models import F
from django.db.models.functions import Abs
from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User
from common import limits
from common.live import Topic
from common.models import AppendOnlyModel, AuthoredModel, ChangeTrackedQuerySet
from projects.models import Project, build_visibility_filter
from roads.bounds import BoundedModel, BoundedQuerySet
from roads.distances import build_squared_distance
from roads.geometry import Coordinate
from roads.references.labels import format_stretch
from roads.references.parsing import parse_stretch
from tracks.points import Point
from tracks.ranges import DrivenRange
from workorders.models import WorkOrder

# Shorter ranges, such as the arms of a junction, are stored but left out of lists.
MIN_LISTED_RANGE_M = 30


class Activity(models.TextChoices):
    PLOUGHING = "ploughing", _("Ploughing")
    SALTING = "salting", _("Salting")
    SANDING = "sanding", _("Sanding")
    INSPECTION = "inspection", _("Inspection")
    MOWING = "mowing", _("Verge mowing")
    SWEEPING = "sweeping", _("Sweeping")
    TRANSPORT = "transport", _("Transport")
    OTHER = "other", _("Other")


class TrackState(models.TextChoices):
    RECORDING = "recording", _("Recording")
    # No Stop has arrived and none is expected, as when the phone broke.
    INTERRUPTED = "interrupted", _("Interrupted")
    # Stop has arrived, but not every point.
    STOPPED = "stopped", _("Uploading")
    SYNCED = "synced", _("Complete")


# django-stubs generates an unrelated manager type for each queryset class.
class TrackQuerySet(ChangeTrackedQuerySet["Track"], BoundedQuerySet["Track"]):  # type: ignore[override]
    def visible_to(self, user: User) -> Self:
        tracks = self.filter(build_visibility_filter(user, "project", "work_order__project"))
        return tracks.filter(created_by=user) if user.role == Role.FIELD_WORKER else tracks

    def filter_overlapping(self, start: datetime, end: datetime) -> Self:
        return self.filter(started_at__lt=end, ended_at__gte=start)


class Track(AuthoredModel, BoundedModel):
    live_topic = Topic.TRACKS
    is_private = True

    name = models.CharField(max_length=limits.TRACK_NAME_MAX_LENGTH)
    activity = models.CharField(choices=Activity)
    vehicle_name = models.CharField(max_length=limits.TRACK_NAME_MAX_LENGTH, blank=True)
    project = models.ForeignKey(
        Project, null=True, blank=True, on_delete=models.PROTECT, related_name="tracks"
    )
    work_order = models.ForeignKey(
        WorkOrder, null=True, blank=True, on_delete=models.PROTECT, related_name="tracks"
    )
    # Not a foreign key, because route_coverage depends on this app.
    maintenance_route_id = models.UUIDField(null=True, blank=True)
    road_data_versions = models.JSONField(default=list, blank=True)

    state = models.CharField(choices=TrackState, default=TrackState.RECORDING)
    started_at = models.DateTimeField()
    stopped_at = models.DateTimeField(null=True, blank=True)
    # `stopped_at`, or else the latest time that the track is known to have recorded.
    ended_at = models.DateTimeField()
    # The number of points that the phone held at Stop.
    final_point_count = models.PositiveIntegerField(null=True, blank=True)

    # These fields and the bounds summarise the points that precede the first missing `seq`.
    point_count = models.PositiveIntegerField(default=0)
    distance_m = models.FloatField(default=0)
    gap_count = models.PositiveIntegerField(default=0)
    gap_distance_m = models.FloatField(default=0)
    max_speed_mps = models.FloatField(default=0)
    first_road_ref = models.CharField(blank=True)
    last_road_ref = models.CharField(blank=True)
    last_lat = models.FloatField(null=True, blank=True)
    last_lon = models.FloatField(null=True, blank=True)
    last_point_at = models.DateTimeField(null=True, blank=True)
    overview_paths = models.JSONField(default=list, blank=True)

    objects = TrackQuerySet.as_manager()

    class Meta(AuthoredModel.Meta):
        indexes = [
            *AuthoredModel.Meta.indexes,
            models.Index(fields=["organisation", "-started_at"], name="track_by_start"),
        ]

    def __str__(self) -> str:
        return self.name

    def get_private_owner_id(self) -> UUID:
        return self.created_by_id

    @property
    def duration(self) -> timedelta:
        # Two times in one zone subtract by the wall clock, which daylight saving shifts.
        return self.ended_at.astimezone(UTC) - self.started_at


class ProjectChange(AppendOnlyModel):
    """A track's move out of a project, which removes it from that project's clients and reports."""

    track = models.ForeignKey(Track, on_delete=models.PROTECT, related_name="project_changes")
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    previous_project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="+")

    class Meta:
        ordering = ["-id"]

    def __str__(self) -> str:
        return f"{self.track} left {self.previous_project}"


class TrackPointQuerySet(models.QuerySet["TrackPoint"]):
    def list_values(self) -> list[Point]:
        return [Point(*row) for row in self.order_by("seq").values_list(*Point._fields)]

    def find_nearest(self, coordinate: Coordinate) -> "TrackPoint | None":
        return self.order_by(build_squared_distance(coordinate), "seq").first()


class TrackPoint(models.Model):
    pk = models.CompositePrimaryKey("track", "seq")
    track = models.ForeignKey(
        Track, on_delete=models.CASCADE, related_name="points", db_index=False
    )
    seq = models.PositiveIntegerField()
    lat = models.FloatField()
    lon = models.FloatField()
    accuracy_m = models.FloatField()
    speed_mps = models.FloatField(null=True, blank=True)
    recorded_at = models.DateTimeField()
    road_ref = models.CharField(max_length=limits.ROAD_REFERENCE_LABEL_MAX_LENGTH, blank=True)

    objects = TrackPointQuerySet.as_manager()

    def __str__(self) -> str:
        return f"{self.track_id} #{self.seq}"


class TrackLeg(BoundedModel):
    """A run of consecutive points, simplified for display, or the two points around a gap."""

    pk = models.CompositePrimaryKey("track", "first_seq")
    track = models.ForeignKey(Track, on_delete=models.CASCADE, related_name="legs", db_index=False)
    first_seq = models.PositiveIntegerField()
    is_gap = models.BooleanField()
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField()
    first_road_ref = models.CharField(blank=True)
    last_road_ref = models.CharField(blank=True)
    distance_m = models.FloatField()
    path = models.TextField()

    objects = BoundedQuerySet.as_manager()

    class Meta:
        ordering = ["first_seq"]

    def __str__(self) -> str:
        return f"{self.track_id} from #{self.first_seq}"


class TrackRangeQuerySet(models.QuerySet["TrackRange"]):
    def filter_listed(self) -> Self:
        ranges = self.alias(span_m=Abs(F("to_metre") - F("from_metre")))
        return ranges.filter(span_m__gte=MIN_LISTED_RANGE_M)


class TrackRange(models.Model):
    """A stored DrivenRange."""

    VALUE_FIELDS = tuple(field.name for field in fields(DrivenRange) if field.name != "stretch")

    pk = models.CompositePrimaryKey("track", "first_seq")
    track = models.ForeignKey(
        Track, on_delete=models.CASCADE, related_name="ranges", db_index=False
    )
    first_seq = models.PositiveIntegerField()
    last_seq = models.PositiveIntegerField()
    stretch_label = models.CharField()
    from_metre = models.IntegerField()
    to_metre = models.IntegerField()
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField()
    is_connected = models.BooleanField()

    objects = TrackRangeQuerySet.as_manager()

    class Meta:
        ordering = ["first_seq"]

    def __str__(self) -> str:
        return self.to_value().label

    @classmethod
    def from_value(cls, track: Track, value: DrivenRange) -> Self:
        values = {name: getattr(value, name) for name in cls.VALUE_FIELDS}
        return cls(track=track, stretch_label=format_stretch(value.stretch), **values)

    def to_value(self) -> DrivenRange:
        stretch = parse_stretch(self.stretch_label)
        if stretch is None:
            raise ValueError(f"stretch_label {self.stretch_label!r} is not a stretch.")
        values = {name: getattr(self, name) for name in self.VALUE_FIELDS}
        return DrivenRange(stretch, **values)
