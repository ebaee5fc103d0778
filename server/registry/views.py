from drf_spectacular.utils import extend_schema, extend_schema_view

from accounts.viewsets import FieldDataViewSet
from registry.models import RegistryObject
from registry.serializers import RegistryObjectSerializer


@extend_schema_view(list=extend_schema(operation_id="pullObjects"))
class RegistryObjectViewSet(FieldDataViewSet):
    queryset = RegistryObject.objects.defer("search_vector")
    serializer_class = RegistryObjectSerializer
    page_size = 1000
