from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef
from drf_spectacular.utils import extend_schema, extend_schema_view

from accounts.authentication import get_user
from accounts.permissions import READ_PERMISSIONS
from common.pull import PullView
from workorders.models import WorkOrder, WorkOrderItem, WorkOrderQuerySet
from workorders.serializers import WorkOrderSerializer


@extend_schema_view(get=extend_schema(operation_id="pullWorkOrders"))
class WorkOrderListView(PullView):
    permission_classes = READ_PERMISSIONS
    serializer_class = WorkOrderSerializer
    # An order can list 5,000 object ids.
    page_size = 50

    def get_queryset(self) -> WorkOrderQuerySet:
        items = WorkOrderItem.objects.filter(work_order=OuterRef("pk")).order_by("pk")
        return (
            WorkOrder.objects.visible_to(get_user(self.request))
            .select_related("assignee", "created_by")
            .annotate(object_ids=ArraySubquery(items.values("registry_object_id")))
        )
