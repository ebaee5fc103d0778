from django.urls import path

from projects.views import ProjectViewSet

urlpatterns = [path("projects", ProjectViewSet.as_view({"get": "list"}), name="projects")]
