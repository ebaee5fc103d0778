from drf_spectacular.utils import extend_schema, extend_schema_view

from accounts.authentication import get_user
from accounts.permissions import READ_PERMISSIONS
from common.pull import PullView
from registry.models import RegistryObject, RegistryObjectQuerySet
from registry.serializers import RegistryObjectSerializer


@extend_schema_view(get=extend_schema(operation_id="pullObjects"))
class RegistryObjectListView(PullView):
    permission_classes = READ_PERMISSIONS
    serializer_class = RegistryObjectSerializer
    page_size = 1000

    def get_queryset(self) -> RegistryObjectQuerySet:
        return RegistryObject.objects.visible_to(get_user(self.request)).defer("search_vector")
