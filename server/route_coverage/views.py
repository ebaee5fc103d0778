from drf_spectacular.utils import extend_schema, extend_schema_view

from accounts.authentication import get_user
from accounts.permissions import READ_PERMISSIONS
from common.pull import PullView
from route_coverage.models import MaintenanceRoute, MaintenanceRouteQuerySet
from route_coverage.serializers import MaintenanceRouteSerializer


@extend_schema_view(get=extend_schema(operation_id="pullMaintenanceRoutes"))
class MaintenanceRouteListView(PullView):
    permission_classes = READ_PERMISSIONS
    serializer_class = MaintenanceRouteSerializer
    # Each route carries its geometry.
    page_size = 25

    def get_queryset(self) -> MaintenanceRouteQuerySet:
        return MaintenanceRoute.objects.visible_to(get_user(self.request))
