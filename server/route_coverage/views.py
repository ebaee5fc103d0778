from drf_spectacular.utils import extend_schema, extend_schema_view

from accounts.viewsets import FieldDataViewSet
from route_coverage.models import MaintenanceRoute
from route_coverage.serializers import MaintenanceRouteSerializer


@extend_schema_view(list=extend_schema(operation_id="pullMaintenanceRoutes"))
class MaintenanceRouteViewSet(FieldDataViewSet):
    queryset = MaintenanceRoute.objects.all()
    serializer_class = MaintenanceRouteSerializer
    # Each route carries its geometry.
    page_size = 25
