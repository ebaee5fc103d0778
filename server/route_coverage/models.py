from dataclasses import fields
from datetime import timedelta
from functools import cached_property
from typing import Self

from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from accounts.models import Organisation, User
from common import limits
from common.live import Topic
from common.models import (
    AppendOnlyModel,
    ChangeTrackedModel,
    ChangeTrackedQuerySet,
    OrganisationOwnedModel,
)
from projects.models import Project, build_visibility_filter
from route_coverage.calculation.route import RouteRange
from route_coverage.layout import Layout
from route_coverage.period import Period
from tracks.models import Activity, Track

WORK_ACTIVITY_CHOICES = [choice for choice in Activity.choices if choice[0] != Activity.TRANSPORT]
EVENT_NAME_MAX_LENGTH = 80


class Schedule(models.TextChoices):
    WEATHER = "weather", _("During weather events")
    ALWAYS = "always", _("Always")


class DirectionRule(models.TextChoices):
    EACH = "each", _("Each direction")
    EITHER = "either", _("Either direction")


def get_default_direction_rule(activity: str) -> DirectionRule:
    """One pass of a plough clears one lane."""
    return DirectionRule.EACH if activity == Activity.PLOUGHING else DirectionRule.EITHER


class MaintenanceRouteQuerySet(ChangeTrackedQuerySet["MaintenanceRoute"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(build_visibility_filter(user, "project"))


class MaintenanceRoute(ChangeTrackedModel):
    live_topic = Topic.MAINTENANCE_ROUTES

    project = models.ForeignKey(
        Project, on_delete=models.PROTECT, related_name="maintenance_routes"
    )
    # A track of the route takes this name.
    name = models.CharField(max_length=limits.TRACK_NAME_MAX_LENGTH)
    activity = models.CharField(choices=WORK_ACTIVITY_CHOICES, default=Activity.PLOUGHING)
    max_interval = models.DurationField(default=timedelta(hours=2))
    schedule = models.CharField(choices=Schedule, default=Schedule.WEATHER)
    # The first day of a requirement that always applies.
    starts_on = models.DateField(default=timezone.localdate)
    direction_rule = models.CharField(choices=DirectionRule, default=DirectionRule.EACH)

    # A range has the fields of RouteRange and a polyline `path`.
    # A tunnel has the route positions `start_m` and `end_m`.
    ranges = models.JSONField(default=list, editable=False)
    tunnels = models.JSONField(default=list, editable=False)

    objects = MaintenanceRouteQuerySet.as_manager()

    class Meta(ChangeTrackedModel.Meta):
        ordering = ["name", "id"]

    def __str__(self) -> str:
        return self.name

    def set_layout(self, layout: Layout) -> None:
        self.ranges, self.tunnels = layout
        vars(self).pop("route_ranges", None)

    @cached_property
    def route_ranges(self) -> list[RouteRange]:
        names = [field.name for field in fields(RouteRange)]
        return [RouteRange(**{name: stored[name] for name in names}) for stored in self.ranges]

    @property
    def length_m(self) -> int:
        return sum(route_range.length_m for route_range in self.route_ranges)

    @property
    def is_weather_dependent(self) -> bool:
        return self.schedule == Schedule.WEATHER

    @property
    def is_each_direction(self) -> bool:
        return self.direction_rule == DirectionRule.EACH


class WeatherEventQuerySet(models.QuerySet["WeatherEvent"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(build_visibility_filter(user, "project"))

    def exclude_deleted(self) -> Self:
        return self.filter(deleted=False)

    def filter_overlapping(self, period: Period) -> Self:
        return self.filter(started_at__lt=period.end).exclude(ended_at__lte=period.start)

    def filter_by_route(self, route: MaintenanceRoute) -> Self:
        if not route.is_weather_dependent:
            return self.none()
        events = self.exclude_deleted()
        return events.filter(project=route.project_id, activity__in=["", route.activity])


class WeatherEvent(OrganisationOwnedModel):
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="weather_events")
    name = models.CharField(max_length=EVENT_NAME_MAX_LENGTH)
    # Blank if the event applies to the routes of every activity.
    activity = models.CharField(choices=WORK_ACTIVITY_CHOICES, blank=True)
    started_at = models.DateTimeField()
    # Null while the end is unknown.
    ended_at = models.DateTimeField(null=True, blank=True)
    # A deleted event stays in the list, because its deletion also removes its overruns.
    deleted = models.BooleanField(default=False)
    updated_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    updated_at = models.DateTimeField(auto_now=True)

    objects = WeatherEventQuerySet.as_manager()

    class Meta:
        ordering = ["-started_at", "id"]
        constraints = [
            models.CheckConstraint(
                condition=Q(ended_at__gt=F("started_at")), name="weatherevent_ends_after_start"
            )
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def period(self) -> Period:
        return Period(self.started_at, self.ended_at or max(timezone.now(), self.started_at))

    @property
    def is_planned(self) -> bool:
        return self.started_at > timezone.now()

    @property
    def is_ongoing(self) -> bool:
        return not self.is_planned and (self.ended_at is None or self.ended_at > timezone.now())


class ChangeAction(models.TextChoices):
    CREATED = "created", _("Created")
    EDITED = "edited", _("Edited")
    ENDED = "ended", _("Event ended")
    DELETED = "deleted", _("Deleted")
    MOVED_OUT = "moved_out", _("Moved from the project")
    MOVED_IN = "moved_in", _("Moved to the project")


class RequirementChangeQuerySet(models.QuerySet["RequirementChange"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(build_visibility_filter(user, "project"))

    def filter_revisions(self) -> Self:
        """Excludes the actions that cannot remove an overrun or a missed stretch."""
        return self.exclude(action__in=[ChangeAction.CREATED, ChangeAction.ENDED])


class RequirementChange(AppendOnlyModel):
    """An entry in a project's history of routes and weather events."""

    organisation = models.ForeignKey(Organisation, on_delete=models.PROTECT, related_name="+")
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="+")
    # Exactly one of these two is set.
    route = models.ForeignKey(
        MaintenanceRoute, null=True, on_delete=models.PROTECT, related_name="changes"
    )
    weather_event = models.ForeignKey(
        WeatherEvent, null=True, on_delete=models.PROTECT, related_name="changes"
    )
    # The record's name in `project` at the time.
    name = models.CharField()
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    action = models.CharField(choices=ChangeAction)
    # Snapshots from route_coverage.history. Empty while the record is not in `project`.
    old_values = models.JSONField(default=dict)
    new_values = models.JSONField(default=dict)

    objects = RequirementChangeQuerySet.as_manager()

    class Meta:
        ordering = ["-id"]
        constraints = [
            models.CheckConstraint(
                condition=Q(route__isnull=True) ^ Q(weather_event__isnull=True),
                name="requirementchange_has_one_record",
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_action_display()}: {self.name}"


class PassageQuerySet(models.QuerySet["Passage"]):
    def filter_overlapping(self, period: Period) -> Self:
        return self.filter(started_at__lte=period.end, ended_at__gte=period.start)


class Passage(models.Model):
    """A stored DrivenPassage. `organisation` and `activity` repeat the track's, for the index."""

    track = models.ForeignKey(Track, on_delete=models.CASCADE, related_name="passages")
    organisation = models.ForeignKey(
        Organisation, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    activity = models.CharField(choices=Activity)
    stretch_label = models.CharField()
    from_metre = models.IntegerField()
    to_metre = models.IntegerField()
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField()
    first_seq = models.PositiveIntegerField()
    last_seq = models.PositiveIntegerField()
    is_inferred = models.BooleanField()

    objects = PassageQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(
                fields=["organisation", "stretch_label", "ended_at", "started_at"],
                name="passage_by_stretch",
            )
        ]

    def __str__(self) -> str:
        return RouteRange(self.stretch_label, self.from_metre, self.to_metre).label

    @property
    def direction(self) -> int:
        """Returns 1 along the metres and -1 against them."""
        return 1 if self.to_metre >= self.from_metre else -1


class PendingTrack(models.Model):
    """A track whose passages are out of date. The row persists if its job is never queued."""

    track = models.OneToOneField(
        Track, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )

    def __str__(self) -> str:
        return str(self.track_id)
