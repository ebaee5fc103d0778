"""A week of registrations along the demo drive, from registrations.csv."""

from demo.drive import build_demo_drive
from demo.field_records import create_demo_registration
from demo.schedules import get_past_time, read_schedule
from demo.seeds.accounts import get_demo_user
from projects.models import Project


def create_demo_data() -> None:
    drive = build_demo_drive()
    # The CSV file identifies a project by the first word of its name.
    project_ids = {project.name.split()[0]: project.pk for project in Project.objects.all()}
    for row in read_schedule("registrations.csv"):
        create_demo_registration(
            get_demo_user(row["author"]),
            drive[int(float(row["drive_fraction"]) * len(drive))],
            row["category"],
            get_past_time(int(row["days_ago"]), row["time"]),
            int(row["photo_count"]),
            comment=row["comment"],
            project_id=project_ids.get(row["project"]),
        )
