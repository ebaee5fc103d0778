from typing import cast

from django.core.cache import cache
from django.http import HttpResponse
from django.utils.cache import get_conditional_response, patch_cache_control
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.permissions import READ_PERMISSIONS
from roads.serializers import SegmentPageParametersSerializer
from roads.tiles.cache import get_tile_png
from roads.tiles.mercator import Tile
from roads.tiles.models import OverviewPage
from roads.tiles.serializers import OverviewPageSerializer
from roads.tiles.source import MapSource, build_published_source
from roads.tiles.style import MAX_ZOOM, MIN_ZOOM, THEMES
from roads.tiles.throttling import TileThrottle
from roads.views import serve_page

# Within this time, a cached tile needs no database query.
SOURCE_TIMEOUT_S = 10
BROWSER_MAX_AGE_S = 3600


class TileView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = [TileThrottle]

    @extend_schema(
        operation_id="getTile",
        parameters=[OpenApiParameter("theme", location=OpenApiParameter.PATH, enum=THEMES)],
        responses={(200, "image/png"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, theme: str, zoom: int, x: int, y: int) -> HttpResponse:
        """A 512 px Web Mercator tile. It shows only open data, so it needs no token."""
        if theme not in THEMES or not MIN_ZOOM <= zoom <= MAX_ZOOM or max(x, y) >= 1 << zoom:
            raise NotFound
        source = cast(
            MapSource, cache.get_or_set("map_source", build_published_source, SOURCE_TIMEOUT_S)
        )
        etag = f'"{source.content_hash}"'
        response = get_conditional_response(request, etag) or HttpResponse(
            get_tile_png(source, Tile(zoom, x, y), theme), content_type="image/png"
        )
        response["ETag"] = etag
        patch_cache_control(response, public=True, max_age=BROWSER_MAX_AGE_S)
        return response


class OverviewPageView(APIView):
    permission_classes = READ_PERMISSIONS

    @extend_schema(
        operation_id="getOverviewPage",
        parameters=[SegmentPageParametersSerializer],
        responses=OverviewPageSerializer,
    )
    def get(self, request: Request, code: int) -> HttpResponse:
        """The county's tiles up to zoom 10 in both themes, versioned like its segment pages."""
        return serve_page(
            request, code, lambda version: OverviewPage.objects.filter(version=version)
        )
