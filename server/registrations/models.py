import uuid
from typing import Self

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Exists, OuterRef, Q
from django.db.models.fields.json import KT
from django.utils.translation import get_language
from django.utils.translation import gettext_lazy as _

from accounts.models import Role, User
from common import limits
from common.live import Topic
from common.models import AppendOnlyModel, AuthoredModel, ChangeTrackedModel, ChangeTrackedQuerySet
from projects.models import Project, build_visibility_filter
from registry.models import RegistryObject
from workorders.models import WorkOrder


class RegistrationType(models.TextChoices):
    CONDITION = "condition", _("Condition")
    DAMAGE = "damage", _("Damage")
    DEVIATION = "deviation", _("Deviation")
    WORK_PERFORMED = "work_performed", _("Work performed")


class RegistrationAction(models.TextChoices):
    CREATED = "created", _("Created")
    EDITED = "edited", _("Edited")
    DELETED = "deleted", _("Deleted")
    PHOTO_ADDED = "photo_added", _("Photo added")
    PHOTO_REMOVED = "photo_removed", _("Photo removed")


# The events that alter evidence which the server already held.
IS_REVISION = Q(action__in=[RegistrationAction.EDITED, RegistrationAction.PHOTO_REMOVED])
SEARCH_VECTOR = SearchVector("comment", KT("road_ref__label"), config="simple")


def generate_category_key() -> str:
    return uuid.uuid4().hex


class CategoryQuerySet(ChangeTrackedQuerySet["Category"]):
    def visible_to(self, user: User) -> Self:
        if user.role == Role.LICENCE_ADMIN:
            return self.none()
        return self.filter(organisation=user.organisation_id)

    def get_names_by_key(self) -> dict[str, str]:
        return {category.key: category.name for category in self}


class Category(ChangeTrackedModel):
    live_topic = Topic.CATEGORIES

    # The value of `Registration.category`. It stays the same when the category is renamed.
    key = models.CharField(
        max_length=limits.CATEGORY_MAX_LENGTH, default=generate_category_key, editable=False
    )
    type = models.CharField(max_length=20, choices=RegistrationType)
    name_en = models.CharField(max_length=limits.CATEGORY_MAX_LENGTH)
    name_nb = models.CharField(max_length=limits.CATEGORY_MAX_LENGTH)
    sort_order = models.PositiveIntegerField(default=0)

    objects = CategoryQuerySet.as_manager()

    class Meta(ChangeTrackedModel.Meta):
        ordering = ["sort_order", "name_nb"]
        constraints = [models.UniqueConstraint("organisation", "key", name="category_unique_key")]

    def __str__(self) -> str:
        return self.name

    @property
    def name(self) -> str:
        return self.name_nb if get_language() == "nb" else self.name_en


class RegistrationQuerySet(ChangeTrackedQuerySet["Registration"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(build_visibility_filter(user, "project", "work_order__project"))

    def filter_by_project(self, project_id: uuid.UUID) -> Self:
        """Matches the project's own registrations and those of its work orders."""
        # With literal ids PostgreSQL combines two indexes. With a join it scans the organisation.
        order_ids = list(WorkOrder.objects.filter(project=project_id).values_list("pk", flat=True))
        return self.filter(Q(project=project_id) | Q(work_order__in=order_ids))


class Registration(AuthoredModel):
    live_topic = Topic.REGISTRATIONS

    project = models.ForeignKey(
        Project, null=True, blank=True, on_delete=models.PROTECT, related_name="registrations"
    )
    registry_object = models.ForeignKey(
        RegistryObject,
        null=True,
        blank=True,
        on_delete=models.PROTECT,
        related_name="registrations",
    )
    work_order = models.ForeignKey(
        WorkOrder, null=True, blank=True, on_delete=models.PROTECT, related_name="registrations"
    )
    type = models.CharField(max_length=20, choices=RegistrationType)
    category = models.CharField(max_length=limits.CATEGORY_MAX_LENGTH, blank=True)
    comment = models.TextField(max_length=limits.COMMENT_MAX_LENGTH, blank=True)
    lat = models.FloatField()
    lon = models.FloatField()
    # Null when the position comes from a pin or a typed reference.
    accuracy_m = models.FloatField(null=True, blank=True)
    # The fields of RoadReferenceSerializer as captured; labels change between data versions.
    road_ref = models.JSONField(null=True, blank=True)
    # The order that a supervisor made from this finding. registrations.findings maintains both.
    follow_up_order = models.ForeignKey(
        WorkOrder, null=True, editable=False, on_delete=models.PROTECT, related_name="findings"
    )
    resolved_at = models.DateTimeField(null=True, editable=False)

    objects = RegistrationQuerySet.as_manager()

    class Meta(AuthoredModel.Meta):
        indexes = [
            *AuthoredModel.Meta.indexes,
            models.Index(fields=["organisation", "-created_at", "-id"], name="registration_newest"),
            models.Index(fields=["organisation", "lat", "lon"], name="registration_position"),
            models.Index(fields=["created_by", "-created_at"], name="registration_by_author"),
            models.Index(fields=["project", "-created_at", "-id"], name="registration_by_project"),
            models.Index(fields=["organisation", "category"], name="registration_category"),
            models.Index(
                fields=["organisation", "-updated_at"],
                condition=Q(deleted=True),
                name="registration_deleted",
            ),
            GinIndex(SEARCH_VECTOR, name="registration_search"),
        ]

    def __str__(self) -> str:
        return f"{self.get_type_display()} {self.road_ref_label}".strip()

    @property
    def road_ref_label(self) -> str:
        return str(self.road_ref["label"]) if self.road_ref else ""


class PhotoQuerySet(ChangeTrackedQuerySet["Photo"]):
    def visible_to(self, user: User) -> Self:
        in_photo_list = build_visibility_filter(user, "project")
        if user.role != Role.CLIENT:
            return self.filter(in_photo_list)
        # An attached photo follows its registration, whichever project it was taken in.
        registrations = Registration.objects.visible_to(user)
        is_attached = Q(Exists(registrations.filter(pk=OuterRef("registration"))))
        return self.filter(is_attached | (Q(registration=None) & in_photo_list))


class Photo(AuthoredModel):
    """`created_at` is the time of the shot."""

    live_topic = Topic.PHOTOS

    registration = models.ForeignKey(
        Registration, null=True, blank=True, on_delete=models.PROTECT, related_name="photos"
    )
    project = models.ForeignKey(
        Project, null=True, blank=True, on_delete=models.PROTECT, related_name="photos"
    )
    # Two offline devices can together exceed the limit per registration. The portal shows the
    # excess with the registration; phones get it in the project's photo list until there is room.
    is_overflow = models.BooleanField(default=False)
    image = models.FileField(max_length=200)
    thumbnail = models.FileField(max_length=200)
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    stamp_text = models.CharField(max_length=limits.STAMP_TEXT_MAX_LENGTH, blank=True)
    lat = models.FloatField(null=True, blank=True)
    lon = models.FloatField(null=True, blank=True)

    objects = PhotoQuerySet.as_manager()

    def __str__(self) -> str:
        return self.stamp_text


class RegistrationEvent(AppendOnlyModel):
    """An entry in a registration's edit history."""

    registration = models.ForeignKey(Registration, on_delete=models.PROTECT, related_name="events")
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    action = models.CharField(max_length=20, choices=RegistrationAction)
    # For an edit: {field name: [old value, new value]}.
    changes = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    photo = models.ForeignKey(Photo, null=True, on_delete=models.PROTECT, related_name="+")

    class Meta:
        ordering = ["id"]
        indexes = [
            models.Index(
                fields=["registration"], condition=IS_REVISION, name="registration_revision"
            )
        ]

    def __str__(self) -> str:
        return self.get_action_display()
