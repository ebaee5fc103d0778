from drf_spectacular.utils import extend_schema, extend_schema_view

from accounts.viewsets import FieldDataViewSet
from projects.models import Project
from projects.serializers import ProjectSerializer


@extend_schema_view(list=extend_schema(operation_id="pullProjects"))
class ProjectViewSet(FieldDataViewSet):
    queryset = Project.objects.select_related("created_by")
    serializer_class = ProjectSerializer
