from django.urls import path

from registry.views import RegistryObjectViewSet

urlpatterns = [path("objects", RegistryObjectViewSet.as_view({"get": "list"}), name="objects")]
