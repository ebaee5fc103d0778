from functools import cached_property
from typing import Self

from django.contrib.postgres.indexes import GistIndex
from django.db import models
from django.db.models import Q

from roads.bounds import BOUNDING_BOX, BoundedModel, BoundedQuerySet
from roads.geometry import MeasuredLine, decode_vertices
from roads.references.labels import MUNICIPAL_CATEGORIES, Part, Stretch

MAIN_ROAD_CATEGORIES = ["E", "R", "F"]


class RoadCategory(models.TextChoices):
    EUROPEAN = "E"
    NATIONAL = "R"
    COUNTY = "F"
    MUNICIPAL = "K"
    PRIVATE = "P"
    FOREST = "S"


class PartType(models.TextChoices):
    JUNCTION = "KD"
    SIDE_FACILITY = "SD"


class TrafficGroup(models.TextChoices):
    VEHICLES = "K"
    PEDESTRIANS_AND_CYCLISTS = "G"


class TravelDirection(models.IntegerChoices):
    """The permitted direction, relative to the stored geometry."""

    BOTH = 0
    ALONG = 1
    AGAINST = -1


class MirrorStatus(models.TextChoices):
    IDLE = "idle"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class MirrorErrorCode(models.TextChoices):
    SOURCE_FAILED = "source_failed"
    NO_SEGMENTS = "no_segments"
    TOO_MANY_SEGMENTS = "too_many_segments"
    SEGMENT_COUNT_DROPPED = "segment_count_dropped"
    INTERRUPTED = "interrupted"
    INTERNAL_ERROR = "internal_error"


class RoadArea(models.Model):
    """A county, with the state of its latest mirror run."""

    code = models.PositiveSmallIntegerField(primary_key=True)
    name = models.TextField()
    mirror_status = models.TextField(choices=MirrorStatus, default=MirrorStatus.IDLE)
    mirror_started_at = models.DateTimeField(null=True, blank=True)
    mirror_finished_at = models.DateTimeField(null=True, blank=True)
    mirror_record_count = models.PositiveIntegerField(default=0)
    mirror_error_code = models.TextField(choices=MirrorErrorCode, blank=True)
    mirror_error_detail = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.name


class Municipality(models.Model):
    number = models.PositiveSmallIntegerField(primary_key=True)
    name = models.TextField()

    class Meta:
        verbose_name_plural = "municipalities"

    def __str__(self) -> str:
        return self.name

    @property
    def primary_name(self) -> str:
        """Kartverket joins the official names in different languages with a hyphen."""
        return self.name.split(" - ")[0]


class RoadDataVersionQuerySet(models.QuerySet["RoadDataVersion"]):
    def filter_active(self) -> Self:
        return self.filter(is_active=True)


class RoadDataVersion(BoundedModel):
    """One immutable state of a county's network, identified by the hash of its segments."""

    area = models.ForeignKey(RoadArea, on_delete=models.CASCADE, related_name="versions")
    content_hash = models.CharField(max_length=16)
    is_active = models.BooleanField(default=False)
    published_at = models.DateTimeField(null=True, blank=True)
    retired_at = models.DateTimeField(null=True, blank=True)
    # Matchable segments only: those that a phone downloads.
    segment_count = models.PositiveIntegerField(default=0)
    page_count = models.PositiveIntegerField(default=0)
    page_size_bytes = models.PositiveBigIntegerField(default=0)
    tile_size_bytes = models.PositiveBigIntegerField(default=0)
    # Closed rings around the network, as encoded polylines.
    coverage = models.JSONField(default=list)
    municipality_numbers = models.JSONField(default=list)

    objects = RoadDataVersionQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["area", "content_hash"], name="roads_version_unique"),
            models.UniqueConstraint(
                fields=["area"], condition=Q(is_active=True), name="roads_version_one_active"
            ),
        )

    def __str__(self) -> str:
        return self.content_hash

    @property
    def size_bytes(self) -> int:
        return self.page_size_bytes + self.tile_size_bytes


class SegmentPage(models.Model):
    """A response body of the county download, stored gzipped."""

    version = models.ForeignKey(RoadDataVersion, on_delete=models.CASCADE, related_name="pages")
    number = models.PositiveIntegerField()
    gzipped_body = models.BinaryField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["version", "number"], name="roads_page_unique"),
        )

    def __str__(self) -> str:
        return f"Page {self.number}"


class RoadName(models.Model):
    """The search entry of a road name in one municipality."""

    version = models.ForeignKey(RoadDataVersion, on_delete=models.CASCADE, related_name="names")
    name = models.TextField()
    folded_name = models.TextField()
    road_label = models.TextField()
    municipality = models.PositiveSmallIntegerField()
    lat = models.FloatField()
    lon = models.FloatField()

    def __str__(self) -> str:
        return self.name


class SegmentQuerySet(BoundedQuerySet["Segment"]):
    def filter_published(self) -> Self:
        return self.filter(version__is_active=True)

    def filter_matchable(self) -> Self:
        return self.filter(is_matchable=True)

    def filter_by_road(
        self, road_category: str, road_number: int, municipality: int | None
    ) -> Self:
        segments = self.filter_matchable().filter(
            road_category=road_category, road_number=road_number
        )
        return segments if municipality is None else segments.filter(municipality=municipality)


class Segment(BoundedModel):
    """A piece of road whose geometry runs from `from_metre` to `to_metre`.

    Ferries, connectors and unnumbered paths are stored for routes and tiles, and are not matchable.
    """

    version = models.ForeignKey(RoadDataVersion, on_delete=models.CASCADE, related_name="segments")
    source_id = models.TextField()
    road_category = models.CharField(max_length=1, choices=RoadCategory, blank=True)
    road_number = models.PositiveIntegerField(default=0)
    section = models.PositiveIntegerField(default=0)
    subsection = models.PositiveIntegerField(default=0)
    from_metre = models.FloatField(default=0)
    to_metre = models.FloatField(default=0)
    part_type = models.CharField(max_length=2, choices=PartType, blank=True)
    part_number = models.PositiveIntegerField(default=0)
    anchor_metre = models.IntegerField(default=0)
    municipality = models.PositiveSmallIntegerField()
    road_name = models.TextField(blank=True)
    traffic_group = models.CharField(max_length=1, choices=TrafficGroup)
    is_tunnel = models.BooleanField(default=False)
    is_bridge = models.BooleanField(default=False)
    is_ferry = models.BooleanField(default=False)
    is_matchable = models.BooleanField()
    is_routable = models.BooleanField()
    travel_direction = models.SmallIntegerField(choices=TravelDirection, default=0)
    start_node = models.TextField()
    end_node = models.TextField()
    length_m = models.FloatField()
    # A WKB LineString with x = longitude and y = latitude.
    geometry = models.BinaryField()

    objects = SegmentQuerySet.as_manager()

    class Meta:
        indexes = (
            GistIndex(BOUNDING_BOX, name="roads_segment_box"),
            GistIndex(
                BOUNDING_BOX,
                condition=Q(road_category__in=MAIN_ROAD_CATEGORIES),
                name="roads_segment_main_road_box",
            ),
            models.Index(
                fields=["road_category", "road_number", "section", "municipality"],
                name="roads_segment_reference",
            ),
        )

    def __str__(self) -> str:
        return self.source_id

    @property
    def stretch(self) -> Stretch:
        part = Part(self.part_type, self.part_number, self.anchor_metre) if self.part_type else None
        return Stretch(
            municipality=self.municipality if self.road_category in MUNICIPAL_CATEGORIES else None,
            road_category=self.road_category,
            road_number=self.road_number,
            section=self.section,
            subsection=self.subsection,
            part=part,
        )

    @cached_property
    def line(self) -> MeasuredLine:
        return MeasuredLine(decode_vertices(self.geometry))

    def get_fraction(self, metre: float) -> float:
        return (metre - self.from_metre) / (self.to_metre - self.from_metre)

    def get_metre(self, fraction: float) -> float:
        return self.from_metre + fraction * (self.to_metre - self.from_metre)
