from typing import Any, Self
from uuid import UUID

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchQuery, SearchVector, SearchVectorField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import connection, models
from django.db.models import Q

from accounts.models import Role, User
from common import limits
from common.live import Topic
from common.models import ChangeTrackedModel, ChangeTrackedQuerySet
from projects.models import build_visibility_filter
from registry.causes import RejectionCause, RowError
from registry.kinds import get_kind_name, get_kind_search_text
from roads.references.names import fold_name

KIND_MAX_LENGTH = 80
NAME_MAX_LENGTH = 200
EXTERNAL_ID_MAX_LENGTH = 80
# Names and values together. It bounds the size of a page of objects on the phone.
ATTRIBUTES_MAX_LENGTH = 10_000
MAX_LISTED_KIND_COUNT = 500
# Skips through the index from one kind to the next, where DISTINCT would read every object.
_LIST_KINDS_SQL = """
    WITH RECURSIVE kinds (kind) AS (
        SELECT ''
        UNION ALL
        SELECT (
            SELECT min(kind) FROM registry_registryobject
            WHERE organisation_id = %s AND NOT deleted AND kind > kinds.kind
        )
        FROM kinds WHERE kind IS NOT NULL
    )
    SELECT kind FROM kinds WHERE kind <> '' LIMIT %s
"""


def check_attributes(attributes: dict[str, str]) -> None:
    if sum(map(len, attributes)) + sum(map(len, attributes.values())) > ATTRIBUTES_MAX_LENGTH:
        raise RowError(RejectionCause.ATTRIBUTES_TOO_LONG)


def build_search_text(*, kind: str, name: str, road_ref: str, external_id: str) -> str:
    return f"{get_kind_search_text(kind)} {fold_name(f'{name} {road_ref} {external_id}')}"


class RegistryObjectQuerySet(ChangeTrackedQuerySet["RegistryObject"]):
    def visible_to(self, user: User) -> Self:
        if user.role != Role.CLIENT:
            return self.filter(build_visibility_filter(user))
        # A join would repeat an object that is in several orders.
        projects = user.granted_projects.filter(work_orders__deleted=False)
        object_ids = projects.values("work_orders__items__registry_object")
        return self.filter(organisation=user.organisation_id, pk__in=object_ids)

    def filter_by_text(self, text: str) -> Self:
        """Matches word prefixes in the kind (either language), name, reference and external id."""
        words = fold_name(text).split()
        if not words:
            return self.none() if text.strip() else self
        # Folded words hold only letters and digits, so they cannot contain tsquery operators.
        prefixes = " & ".join(f"{word}:*" for word in words)
        query = SearchQuery(prefixes, config="simple", search_type="raw")
        return self.filter(search_vector=query)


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
    # Stored, because a word that most objects contain is matched without the index.
    search_vector = models.GeneratedField(
        expression=SearchVector("search_text", config="simple"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    objects = RegistryObjectQuerySet.as_manager()

    class Meta(ChangeTrackedModel.Meta):
        indexes = [
            *ChangeTrackedModel.Meta.indexes,
            models.Index(fields=["organisation", "lat", "lon"], name="registryobject_position"),
            models.Index(
                fields=["organisation", "kind", "name", "id"],
                condition=Q(deleted=False),
                name="registryobject_by_kind",
            ),
            GinIndex(fields=["search_vector"], name="registryobject_search"),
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


def list_used_kinds(organisation_id: UUID) -> list[str]:
    with connection.cursor() as cursor:
        cursor.execute(_LIST_KINDS_SQL, [organisation_id, MAX_LISTED_KIND_COUNT])
        return [kind for (kind,) in cursor.fetchall()]
