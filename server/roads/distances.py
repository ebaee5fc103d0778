from django.db.models import F
from django.db.models.expressions import CombinedExpression

from roads.geometry import Coordinate, get_metre_scale


def build_squared_distance(
    origin: Coordinate, lat_field: str = "lat", lon_field: str = "lon"
) -> CombinedExpression:
    """Returns the squared planar distance from `origin`, in square metres."""
    lon_scale, lat_scale = get_metre_scale(origin.lat).tolist()
    east_m = (F(lon_field) - origin.lon) * lon_scale
    north_m = (F(lat_field) - origin.lat) * lat_scale
    squared_distance: CombinedExpression = east_m * east_m + north_m * north_m
    return squared_distance
