import gzip
from collections.abc import Callable
from typing import Any

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import READ_PERMISSIONS
from common.errors import ApiError
from common.serializers import validate_parameters
from roads.models import RoadArea, RoadDataVersion
from roads.routing.planner import RouteError, find_route
from roads.serializers import (
    RoadAreaSerializer,
    RouteParametersSerializer,
    RouteSerializer,
    SegmentPageParametersSerializer,
    SegmentPageSerializer,
)


class RoadAreaListView(APIView):
    permission_classes = READ_PERMISSIONS

    @extend_schema(operation_id="listRoadAreas", responses=RoadAreaSerializer(many=True))
    def get(self, request: Request) -> Response:
        versions = (
            RoadDataVersion.objects.filter_active().select_related("area").order_by("area__name")
        )
        return Response(RoadAreaSerializer(versions, many=True).data)


class SegmentPageView(APIView):
    permission_classes = READ_PERMISSIONS

    @extend_schema(
        operation_id="getSegmentPage",
        parameters=[SegmentPageParametersSerializer],
        responses=SegmentPageSerializer,
    )
    def get(self, request: Request, code: int) -> HttpResponse:
        """A replaced version is served for 7 more days, then gives 410 `version_gone`."""
        return serve_page(request, code, lambda version: version.pages.all())


class RouteView(APIView):
    permission_classes = READ_PERMISSIONS

    @extend_schema(
        operation_id="findRoute", parameters=[RouteParametersSerializer], responses=RouteSerializer
    )
    def get(self, request: Request) -> Response:
        """Gives 404 with `no_route`, `origin_off_network` or `destination_off_network`."""
        parameters = validate_parameters(RouteParametersSerializer, request.query_params)
        origin = (parameters["from_lat"], parameters["from_lon"])
        destination = (parameters["to_lat"], parameters["to_lon"])
        try:
            route = find_route(origin, destination)
        except RouteError as error:
            raise ApiError(error.code, str(error), status_code=404) from error
        return Response(RouteSerializer(route).data)


def serve_page(
    request: Request, code: int, get_pages: Callable[[RoadDataVersion], QuerySet[Any]]
) -> HttpResponse:
    """Serves the `gzipped_body` of the page that the `version` and `page` parameters name."""
    parameters = validate_parameters(SegmentPageParametersSerializer, request.query_params)
    version = _get_version(get_object_or_404(RoadArea, code=code), parameters.get("version"))
    page = get_object_or_404(get_pages(version), number=parameters["page"])
    headers = {"Content-Type": "application/json", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        return HttpResponse(page.gzipped_body, headers=headers | {"Content-Encoding": "gzip"})
    return HttpResponse(gzip.decompress(page.gzipped_body), headers=headers)


def _get_version(area: RoadArea, content_hash: str | None) -> RoadDataVersion:
    if content_hash is None:
        return get_object_or_404(area.versions, is_active=True)
    version = area.versions.filter(content_hash=content_hash, published_at__isnull=False).first()
    if version is None:
        raise ApiError(
            "version_gone", f"This version of area {area.code} is not served.", status_code=410
        )
    return version
