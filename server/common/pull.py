"""The one implementation of the `?since=` routes."""

from dataclasses import replace
from typing import Any

from django.db.models import QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.cursor import Cursor, take_snapshot
from common.models import Delivery

KEY_FIELDS = ("transaction_id", "id")


class PullPagination(BasePagination):
    """Pages through the changed records that the user may see or was sent, in transaction order."""

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        user: Any = request.user
        page_size: int = view.page_size
        # The snapshot precedes the query, so a change between them is repeated rather than lost.
        cluster_id, snapshot = take_snapshot()
        scope = f"{cluster_id}:{user.pk}:{user.role}:{user.access_version}"
        cursor = Cursor.decode(request.query_params.get("since", ""), scope, snapshot)
        started_snapshot = cursor.started_snapshot or snapshot

        keys = select_changed_keys(user, queryset, cursor, page_size + 1)
        self.has_more = len(keys) > page_size
        if self.has_more:
            transaction_id, record_id = keys[page_size - 1]
            last_key = (transaction_id, str(record_id))
            self.cursor = replace(cursor, started_snapshot=started_snapshot, last_key=last_key)
        else:
            self.cursor = Cursor(scope, delivered_snapshot=started_snapshot)

        record_ids = [record_id for _, record_id in keys[:page_size]]
        records = queryset.in_bulk(record_ids)
        if user.has_restricted_access(queryset.model):
            Delivery.objects.add_records(user.pk, records)
        self.removed_ids = [record_id for record_id in record_ids if record_id not in records]
        return [records[record_id] for record_id in record_ids if record_id in records]

    def get_paginated_response(self, data: Any) -> Response:
        return Response(
            {
                "items": data,
                "removed_ids": self.removed_ids,
                "cursor": self.cursor.encode(),
                "has_more": self.has_more,
            },
            headers={"Cache-Control": "no-store"},
        )

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        properties = {
            "items": schema,
            "removed_ids": {
                "type": "array",
                "items": {"type": "string", "format": "uuid"},
                "description": "Records that the user may no longer see. Delete any copy.",
            },
            "cursor": {"type": "string"},
            "has_more": {"type": "boolean"},
        }
        return {"type": "object", "properties": properties, "required": list(properties)}

    def get_schema_operation_parameters(self, view: APIView) -> list[Any]:
        description = "The cursor of the previous page. Omit it for the first pull."
        return [
            {
                "name": "since",
                "in": "query",
                "description": description,
                "schema": {"type": "string"},
            }
        ]


def select_changed_keys(
    user: Any, visible_records: QuerySet[Any], cursor: Cursor, limit: int
) -> QuerySet[Any, Any]:
    """Returns the first keys after `cursor` of `visible_records` and of those sent to `user`."""
    keys = _select_keys(visible_records, cursor)[:limit]
    if not user.has_restricted_access(visible_records.model):
        return keys
    delivered_ids = Delivery.objects.filter(user=user).values("record_id")
    delivered = visible_records.model.objects.filter(
        organisation=user.organisation_id, pk__in=delivered_ids
    )
    return keys.union(_select_keys(delivered, cursor)[:limit]).order_by(*KEY_FIELDS)[:limit]


def _select_keys(records: QuerySet[Any], cursor: Cursor) -> QuerySet[Any, Any]:
    return records.filter(cursor.build_filter()).order_by(*KEY_FIELDS).values_list(*KEY_FIELDS)
