from django.urls import path

from registry.views import RegistryObjectListView

urlpatterns = [path("objects", RegistryObjectListView.as_view(), name="objects")]
