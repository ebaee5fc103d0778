from datetime import date, datetime, time, timedelta

from django.utils import timezone

from accounts.tests.factories import UserFactory
from projects.tests.factories import ProjectFactory
from roads.references.locator import ReferenceLocator
from route_coverage.layout import build_layout
from route_coverage.models import MaintenanceRoute, WeatherEvent
from route_coverage.period import Period
from route_coverage.range_sources import parse_ranges
from tracks.tests.factories import build_points, create_track

DAY = date(2026, 1, 5)
WHOLE_DAY = Period.from_dates(DAY, DAY)


def get_time(clock_time):
    """Returns "01:00" as a local time on DAY. A datetime is returned as it is."""
    if isinstance(clock_time, str):
        return timezone.make_aware(datetime.combine(DAY, time.fromisoformat(clock_time)))
    return clock_time


def build_drive(from_metre, to_metre, start="01:00", **options):
    """Points at 36 km/h, so 1,000 m takes 100 s."""
    step = 10 if to_metre > from_metre else -10
    return build_points(
        range(from_metre, to_metre + step, step), started_at=get_time(start), **options
    )


def create_route(ranges_text="EV6 S141D1 m0-3000", project=None, **fields):
    project = project or ProjectFactory()
    locator = ReferenceLocator()
    layout = build_layout(parse_ranges(ranges_text, locator), locator)
    defaults = {"name": "Route 1", "max_interval": timedelta(hours=2), "direction_rule": "either"}
    return MaintenanceRoute.objects.create(
        organisation=project.organisation, project=project, **layout._asdict(), **defaults | fields
    )


def create_event(project, start, end, **fields):
    return WeatherEvent.objects.create(
        organisation=project.organisation,
        project=project,
        started_at=get_time(start),
        ended_at=get_time(end),
        updated_by=project.created_by,
        **{"name": "Snowfall"} | fields,
    )


def record_track(route, points, **fields):
    """Stores a track of a new vehicle in the route's organisation, by default in its project."""
    driver = UserFactory(organisation=route.organisation)
    return create_track(driver, points, **{"project_id": route.project_id} | fields)
