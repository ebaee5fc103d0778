"""Maintenance routes along the demo drive."""

from collections.abc import Sequence
from typing import Any

from accounts.models import User
from demo.drive import DrivePoint
from demo.seeds.projects import CONTRACT_PROJECT_NAME
from projects.models import Project
from roads.geometry import Coordinate
from roads.references.locator import ReferenceLocator
from route_coverage.layout import build_layout
from route_coverage.models import MaintenanceRoute, get_default_direction_rule
from route_coverage.range_sources import find_ranges_between


def create_contract_project(user: User, center: Coordinate) -> Project:
    return Project.objects.create(
        organisation=user.organisation,
        created_by=user,
        name=CONTRACT_PROJECT_NAME,
        center_lat=center.lat,
        center_lon=center.lon,
        radius_m=5000,
    )


def create_demo_route(
    project: Project, drive: Sequence[DrivePoint], *, activity: str, **fields: Any
) -> MaintenanceRoute:
    """The route runs from the first point of `drive` to the last."""
    ends = (Coordinate(point.lat, point.lon) for point in (drive[0], drive[-1]))
    layout = build_layout(find_ranges_between(*ends), ReferenceLocator())
    return MaintenanceRoute.objects.create(
        organisation=project.organisation,
        project=project,
        activity=activity,
        direction_rule=get_default_direction_rule(activity),
        **layout._asdict(),
        **fields,
    )
