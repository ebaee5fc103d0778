from drf_spectacular.utils import extend_schema, extend_schema_view

from accounts.viewsets import FieldDataViewSet
from workorders.models import WorkOrder
from workorders.serializers import WorkOrderSerializer


@extend_schema_view(list=extend_schema(operation_id="pullWorkOrders"))
class WorkOrderViewSet(FieldDataViewSet):
    queryset = WorkOrder.objects.select_related("assignee", "created_by").annotate_object_ids()
    serializer_class = WorkOrderSerializer
    # An order can list 5,000 object ids.
    page_size = 50
