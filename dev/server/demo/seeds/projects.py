"""Projects along the demo drive."""

from datetime import timedelta

from django.utils import timezone

from demo.drive import build_demo_drive
from demo.seeds.accounts import get_demo_user
from projects.models import Project

# Covers the whole drive, and is granted to the demo client.
CONTRACT_PROJECT_NAME = "Winter maintenance contract"

# Author, name, fraction of the drive, radius in metres and whether the client is granted it.
PROJECTS = [
    ("supervisor", CONTRACT_PROJECT_NAME, 0.5, 12_000, True),
    ("fieldWorker", "Guardrail renewal", 0.25, 1200, True),
    ("inspector", "Drainage survey", 0.68, 800, False),
    ("otherSupervisor", "Street lighting contract", 0.55, 3000, False),
]


def create_demo_data() -> None:
    drive = build_demo_drive(spacing_m=50)
    for author_key, name, fraction, radius_m, is_granted in PROJECTS:
        author = get_demo_user(author_key)
        center = drive[int(fraction * len(drive))]
        project = Project.objects.create(
            organisation=author.organisation,
            created_by=author,
            created_at=timezone.now() - timedelta(days=60),
            name=name,
            center_lat=center.lat,
            center_lon=center.lon,
            radius_m=radius_m,
        )
        if is_granted:
            project.clients.add(get_demo_user("client"))
