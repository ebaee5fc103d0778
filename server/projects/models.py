from typing import Self

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q

from accounts.models import Role, User
from common import limits
from common.live import Topic
from common.models import AuthoredModel, ChangeTrackedQuerySet


def build_visibility_filter(user: User, *project_paths: str) -> Q:
    """Matches the field data that `user` may see.

    A client sees a row if any of `project_paths`, such as "work_order__project", leads from it to a
    granted project.
    """
    in_organisation = Q(organisation=user.organisation_id)
    if user.role in (Role.FIELD_WORKER, Role.SUPERVISOR):
        return in_organisation
    is_granted = Q(pk__in=[])
    if user.role == Role.CLIENT:
        for path in project_paths:
            is_granted |= Q(**{f"{path}__in": user.granted_projects.values("pk")})
    return in_organisation & is_granted


class ProjectQuerySet(ChangeTrackedQuerySet["Project"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(build_visibility_filter(user, "pk"))


class Project(AuthoredModel):
    live_topic = Topic.PROJECTS

    name = models.CharField(max_length=limits.PROJECT_NAME_MAX_LENGTH)
    center_lat = models.FloatField(validators=[MinValueValidator(-90), MaxValueValidator(90)])
    center_lon = models.FloatField(validators=[MinValueValidator(-180), MaxValueValidator(180)])
    radius_m = models.PositiveIntegerField(
        validators=[
            MinValueValidator(limits.PROJECT_RADIUS_MIN_M),
            MaxValueValidator(limits.PROJECT_RADIUS_MAX_M),
        ]
    )
    clients = models.ManyToManyField(User, blank=True, related_name="granted_projects")

    objects = ProjectQuerySet.as_manager()

    class Meta(AuthoredModel.Meta):
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name
