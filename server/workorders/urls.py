from django.urls import path

from workorders.views import WorkOrderListView

urlpatterns = [path("workorders", WorkOrderListView.as_view(), name="workorders")]
