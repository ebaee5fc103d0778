from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.permissions import READ_PERMISSIONS
from common.serializers import validate_parameters
from search.serializers import SearchParametersSerializer, SearchResponseSerializer
from search.services import search_all


class SearchView(APIView):
    permission_classes = READ_PERMISSIONS

    @extend_schema(
        operation_id="searchDestinations",
        parameters=[SearchParametersSerializer],
        responses=SearchResponseSerializer,
    )
    def get(self, request: Request) -> Response:
        """Finds road references, road names, objects and projects."""
        parameters = validate_parameters(SearchParametersSerializer, request.query_params)
        origin = (parameters["lat"], parameters["lon"]) if "lat" in parameters else None
        results = search_all(text=parameters["q"], user=get_user(request), origin=origin)
        return Response(SearchResponseSerializer({"results": results}).data)
