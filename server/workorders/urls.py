from django.urls import path

from workorders.views import WorkOrderViewSet

urlpatterns = [path("workorders", WorkOrderViewSet.as_view({"get": "list"}), name="workorders")]
