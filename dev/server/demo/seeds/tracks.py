"""A week of tracks along the demo drive, from tracks.csv, and one vehicle that is recording."""

from datetime import timedelta

from django.utils import timezone

from demo.drive import build_demo_drive
from demo.schedules import get_past_time, read_schedule
from demo.seeds.accounts import get_demo_user
from demo.seeds.projects import CONTRACT_PROJECT_NAME
from demo.track_simulator import TrackSimulator
from projects.models import Project

ROAD_PREFIXES = {"E": "E", "R": "Rv", "F": "Fv"}


def create_demo_data() -> None:
    drive = build_demo_drive(spacing_m=12)
    stretch = drive[0].stretch
    road = f"{ROAD_PREFIXES.get(stretch.road_category, 'Road ')}{stretch.road_number}"
    project_id = Project.objects.get(name=CONTRACT_PROJECT_NAME).pk
    for row in read_schedule("tracks.csv"):
        started_at = get_past_time(int(row["days_ago"]), row["time"])
        simulator = TrackSimulator(started_at).follow_plan(
            drive, row["plan"], int(row["speed_kmh"])
        )
        simulator.create_track(
            get_demo_user(row["author"]),
            name=row["name"].format(road=road),
            activity=row["activity"],
            project_id=project_id,
        )

    # About 10 minutes of driving, whatever the length of the drive.
    TrackSimulator(timezone.now() - timedelta(minutes=11)).drive(drive[:500]).create_track(
        get_demo_user("colleague"), name=f"{road} south", project_id=project_id, is_recording=True
    )
