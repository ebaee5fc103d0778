from drf_spectacular.utils import extend_schema, extend_schema_view

from accounts.authentication import get_user
from accounts.permissions import READ_PERMISSIONS
from common.pull import PullView
from projects.models import Project, ProjectQuerySet
from projects.serializers import ProjectSerializer


@extend_schema_view(get=extend_schema(operation_id="pullProjects"))
class ProjectListView(PullView):
    permission_classes = READ_PERMISSIONS
    serializer_class = ProjectSerializer

    def get_queryset(self) -> ProjectQuerySet:
        return Project.objects.visible_to(get_user(self.request)).select_related("created_by")
