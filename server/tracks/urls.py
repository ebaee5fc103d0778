from django.urls import path

from tracks.views import TrackViewSet

urlpatterns = [
    path("tracks", TrackViewSet.as_view({"get": "list", "post": "create"}), name="tracks"),
    path("tracks/<uuid:pk>", TrackViewSet.as_view({"get": "retrieve"}), name="track-detail"),
]
