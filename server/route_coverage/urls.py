from django.urls import path

from route_coverage.views import MaintenanceRouteListView

urlpatterns = [
    path("maintenance-routes", MaintenanceRouteListView.as_view(), name="maintenance-routes")
]
