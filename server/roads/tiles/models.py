"""Geometries are WKB in world coordinates; bounding boxes are in degrees."""

from typing import Self

from django.contrib.postgres.indexes import GistIndex
from django.db import models
from django.db.models import Q

from roads.bounds import BOUNDING_BOX, BoundedModel, BoundedQuerySet
from roads.models import Municipality, RoadDataVersion
from roads.tiles.style import MAX_OVERVIEW_ZOOM, RoadClass

BOUNDS_FIELDS = ("min_lon", "min_lat", "max_lon", "max_lat")


class Level(models.IntegerChoices):
    """In drawing order."""

    SEA = -2
    TUNNEL = -1
    GROUND = 0
    BRIDGE = 1


class Basemap(models.Model):
    """The loaded GeoJSON files. There is at most one row."""

    content_hash = models.CharField(max_length=64)

    def __str__(self) -> str:
        return self.content_hash


class LandArea(models.Model):
    basemap = models.ForeignKey(Basemap, on_delete=models.CASCADE)
    municipality = models.ForeignKey(Municipality, on_delete=models.SET_NULL, null=True, blank=True)
    geometry = models.BinaryField()

    def __str__(self) -> str:
        return f"Land area {self.pk}"


class MunicipalityCenter(models.Model):
    """The densest part of a municipality's network, where its name is drawn."""

    version = models.ForeignKey(RoadDataVersion, on_delete=models.CASCADE)
    municipality = models.PositiveSmallIntegerField()
    x = models.FloatField()
    y = models.FloatField()
    segment_count = models.PositiveIntegerField()

    def __str__(self) -> str:
        return f"Centre of {self.municipality}"


class MapLineQuerySet(BoundedQuerySet["MapLine"]):
    def filter_by_zoom(self, zoom: int) -> Self:
        return self.filter(min_zoom__lte=zoom)


class MapLine(BoundedModel):
    """Consecutive segments that look the same."""

    version = models.ForeignKey(RoadDataVersion, on_delete=models.CASCADE)
    road_class = models.TextField(choices=RoadClass)
    level = models.SmallIntegerField(choices=Level)
    name = models.TextField(blank=True)
    shield = models.TextField(blank=True)
    min_zoom = models.PositiveSmallIntegerField()
    length = models.FloatField()
    geometry = models.BinaryField()
    # Simplified for zooms up to MAX_OVERVIEW_ZOOM.
    overview_geometry = models.BinaryField()

    objects = MapLineQuerySet.as_manager()

    class Meta:
        indexes = (
            GistIndex(BOUNDING_BOX, name="tiles_line_box"),
            GistIndex(
                BOUNDING_BOX,
                condition=Q(min_zoom__lte=MAX_OVERVIEW_ZOOM),
                name="tiles_line_overview_box",
            ),
        )

    def __str__(self) -> str:
        return self.name or self.shield or self.road_class


class OverviewPage(models.Model):
    """A response body of the county download, stored gzipped."""

    version = models.ForeignKey(RoadDataVersion, on_delete=models.CASCADE)
    number = models.PositiveIntegerField()
    gzipped_body = models.BinaryField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["version", "number"], name="tiles_page_unique"),
        )

    def __str__(self) -> str:
        return f"Page {self.number}"
