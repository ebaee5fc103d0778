"""The one implementation of the `?since=` routes."""

from dataclasses import replace
from typing import Any

from django.db.models import QuerySet
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.cursor import Cursor, take_snapshot


class PullPagination(BasePagination):
    """Pages through the changes of the user's organisation in the order of their transactions."""

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        user: Any = request.user
        page_size: int = view.page_size
        # The snapshot precedes the query, so a change between them is repeated rather than lost.
        cluster_id, snapshot = take_snapshot()
        scope = f"{cluster_id}:{user.pk}:{user.role}:{user.access_version}"
        cursor = Cursor.decode(request.query_params.get("since", ""), scope, snapshot)
        started_snapshot = cursor.started_snapshot or snapshot

        candidates: QuerySet[Any] = queryset
        if not cursor.is_initial:
            candidates = queryset.model.objects.filter(organisation=user.organisation_id)
        changes = candidates.filter(cursor.build_filter()).order_by("transaction_id", "id")
        keys = list(changes.values_list("transaction_id", "id")[: page_size + 1])

        self.has_more = len(keys) > page_size
        if self.has_more:
            transaction_id, record_id = keys[page_size - 1]
            last_key = (transaction_id, str(record_id))
            self.cursor = replace(cursor, started_snapshot=started_snapshot, last_key=last_key)
        else:
            self.cursor = Cursor(scope, delivered_snapshot=started_snapshot)

        record_ids = [record_id for _, record_id in keys[:page_size]]
        records = queryset.in_bulk(record_ids)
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
                "description": "Changed records that the user may not see. Delete any copy.",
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
