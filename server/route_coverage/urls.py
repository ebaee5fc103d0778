from django.urls import path

from route_coverage.views import MaintenanceRouteViewSet

urlpatterns = [
    path(
        "maintenance-routes",
        MaintenanceRouteViewSet.as_view({"get": "list"}),
        name="maintenance-routes",
    )
]
