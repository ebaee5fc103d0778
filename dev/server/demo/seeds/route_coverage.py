"""Routes and weather for the week in tracks.csv. It has one overrun and one missed stretch."""

from datetime import datetime, timedelta

from django.db.models import F
from django.utils import timezone

from demo.drive import DrivePoint, build_demo_drive
from demo.routes import create_demo_route
from demo.schedules import get_past_time
from demo.seeds.accounts import get_demo_user
from demo.seeds.projects import CONTRACT_PROJECT_NAME
from projects.models import Project
from route_coverage.history import save_with_history
from route_coverage.models import Schedule, WeatherEvent
from route_coverage.services import update_pending_passages

# Name, activity, fractions of the drive, hours between passages and schedule.
ROUTES = [
    ("Route 1: main road", "ploughing", 0, 1, 2, Schedule.WEATHER),
    ("Route 2: main road, salt", "salting", 0, 1, 3, Schedule.WEATHER),
    # The sanding truck turns at 0.78.
    ("Route 3: valley hills", "sanding", 0.6, 0.8, 4, Schedule.WEATHER),
    ("Weekly inspection", "inspection", 0, 1, 7 * 24, Schedule.ALWAYS),
]
# Name, activity, days ago, start and end.
EVENTS = [
    ("Snow showers", "ploughing", 6, "05:45", "08:00"),
    ("Hoar frost", "salting", 4, "05:00", "08:00"),
    # The plough leaves at 01:00, 02:50 and 05:20.
    ("Heavy snowfall", "ploughing", 3, "00:45", "07:00"),
    ("Freezing rain", "salting", 2, "04:00", "06:30"),
    ("Black ice", "sanding", 1, "14:00", "17:30"),
]


def create_demo_data() -> None:
    project = Project.objects.get(name=CONTRACT_PROJECT_NAME)
    _create_routes(project, build_demo_drive(spacing_m=12))
    for name, activity, days_ago, start, end in EVENTS:
        WeatherEvent.objects.create(
            organisation=project.organisation,
            project=project,
            name=name,
            activity=activity,
            started_at=get_past_time(days_ago, start),
            ended_at=get_past_time(days_ago, end),
            updated_by=get_demo_user("supervisor"),
        )
    project.weather_events.update(updated_at=F("ended_at"))
    _extend_event(project.weather_events.get(name="Freezing rain"), get_past_time(2, "07:00"))
    update_pending_passages(project.organisation_id)


def _extend_event(event: WeatherEvent, ended_at: datetime) -> None:
    """Gives the history and the report an entry."""
    event.ended_at = ended_at
    save_with_history(event, actor=event.updated_by)


def _create_routes(project: Project, drive: list[DrivePoint]) -> None:
    for name, activity, start, end, hours, schedule in ROUTES:
        create_demo_route(
            project,
            drive[round(start * len(drive)) : round(end * len(drive))],
            name=name,
            activity=activity,
            max_interval=timedelta(hours=hours),
            schedule=schedule,
            starts_on=timezone.localdate() - timedelta(days=10),
        )
