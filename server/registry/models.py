from typing import Any, Self

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q

from accounts.models import Role, User
from common import limits
from common.live import Topic
from common.models import ChangeTrackedModel, ChangeTrackedQuerySet
from projects.models import build_visibility_filter
from registry.kinds import get_kind_name, get_kind_search_text
from roads.references.names import fold_name

KIND_MAX_LENGTH = 80
NAME_MAX_LENGTH = 200
EXTERNAL_ID_MAX_LENGTH = 80


def build_search_text(*, kind: str, name: str, road_ref: str, external_id: str) -> str:
    return f"{get_kind_search_text(kind)} {fold_name(f'{name} {road_ref} {external_id}')}"


class RegistryObjectQuerySet(ChangeTrackedQuerySet["RegistryObject"]):
    def visible_to(self, user: User) -> Self:
        is_visible = build_visibility_filter(user, "work_orders__project")
        if user.role != Role.CLIENT:
            return self.filter(is_visible)
        # A join would repeat an object that is in several orders.
        ordered_objects = RegistryObject.objects.filter(is_visible, work_orders__deleted=False)
        return self.filter(pk__in=ordered_objects.values("pk"))

    def search(self, text: str) -> Self:
        """Matches each word of `text` in the kind (either language), name, reference or id."""
        words = fold_name(text).split()
        if text.strip() and not words:
            return self.filter(name__icontains=text.strip())
        return self.filter(*(Q(search_text__contains=word) for word in words))

    def list_kind_choices(self) -> list[tuple[str, str]]:
        """Returns the kinds in use with their names, ordered by name."""
        kinds = self.order_by().values_list("kind", flat=True).distinct()
        return sorted(((kind, get_kind_name(kind)) for kind in kinds), key=lambda pair: pair[1])


class RegistryObject(ChangeTrackedModel):
    live_topic = Topic.OBJECTS

    kind = models.CharField(max_length=KIND_MAX_LENGTH)
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    lat = models.FloatField(validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lon = models.FloatField(validators=[MinValueValidator(-180), MaxValueValidator(180)])
    road_ref = models.CharField(max_length=limits.ROAD_REFERENCE_LABEL_MAX_LENGTH, blank=True)
    attributes = models.JSONField(default=dict, blank=True)
    last_work_at = models.DateTimeField(null=True, editable=False)
    # The id in NVDB or in the imported file, as users know it.
    external_id = models.CharField(max_length=EXTERNAL_ID_MAX_LENGTH, blank=True, editable=False)
    # Matches the object to its source row in a later import. Empty if it was not imported.
    import_key = models.TextField(blank=True, editable=False, db_collation="C")
    search_text = models.TextField(blank=True, editable=False)

    objects = RegistryObjectQuerySet.as_manager()

    class Meta(ChangeTrackedModel.Meta):
        indexes = [
            *ChangeTrackedModel.Meta.indexes,
            models.Index(fields=["organisation", "lat", "lon"], name="registryobject_position"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["organisation", "import_key"],
                condition=~Q(import_key=""),
                name="registryobject_unique_import_key",
            )
        ]

    def __str__(self) -> str:
        return self.name

    def save(self, **kwargs: Any) -> None:
        self.search_text = build_search_text(
            kind=self.kind, name=self.name, road_ref=self.road_ref, external_id=self.external_id
        )
        super().save(**kwargs)

    @property
    def kind_name(self) -> str:
        return get_kind_name(self.kind)
