"""A phone's writes to a project. Call them in a transaction."""

from typing import Any
from uuid import UUID

from accounts.models import User
from accounts.ownership import build_own_record, find_own_record, find_record_to_delete
from projects.models import Project

EDITABLE_FIELDS = ("name", "center_lat", "center_lon", "radius_m")


def save_project(user: User, project_id: UUID, payload: dict[str, Any]) -> None:
    project = find_own_record(Project, user, project_id)
    if project is None:
        project = build_own_record(Project, user, project_id, payload["created_at"])
    elif project.deleted:
        return
    for name in EDITABLE_FIELDS:
        setattr(project, name, payload[name])
    project.save()


def delete_project(user: User, project_id: UUID) -> None:
    if project := find_record_to_delete(Project, user, project_id):
        project.soft_delete()
