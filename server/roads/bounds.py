"""Bounding boxes on plain PostgreSQL: four columns and a GiST index on their built-in `box`."""

from typing import Self, TypeVar

from django.db import models
from django.db.models import F, Func, Value

from roads.geometry import Coordinate, get_bounds_around


def _build_box(*edges: F | Value) -> Func:
    """Returns a box from west, south, east and north."""
    corners = [
        Func(*corner, function="point", output_field=models.Field())
        for corner in (edges[:2], edges[2:])
    ]
    return Func(*corners, function="box", output_field=models.Field())


BOUNDING_BOX = _build_box(F("min_lon"), F("min_lat"), F("max_lon"), F("max_lat"))


class BoundedModel(models.Model):
    min_lon = models.FloatField(default=0)
    min_lat = models.FloatField(default=0)
    max_lon = models.FloatField(default=0)
    max_lat = models.FloatField(default=0)

    class Meta:
        abstract = True


ModelT = TypeVar("ModelT", bound=BoundedModel)


class BoundedQuerySet(models.QuerySet[ModelT]):
    def filter_intersecting(
        self, min_lon: float, min_lat: float, max_lon: float, max_lat: float
    ) -> Self:
        box = _build_box(*(Value(float(edge)) for edge in (min_lon, min_lat, max_lon, max_lat)))
        overlap = Func(
            BOUNDING_BOX, box, function="", arg_joiner=" && ", output_field=models.BooleanField()
        )
        return self.filter(overlap)

    def filter_around(self, center: Coordinate, radius_m: float) -> Self:
        return self.filter_intersecting(*get_bounds_around(center, radius_m))
