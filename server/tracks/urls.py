from django.urls import path

from tracks.views import TrackDetailView, TrackListView

urlpatterns = [
    path("tracks", TrackListView.as_view(), name="tracks"),
    path("tracks/<uuid:pk>", TrackDetailView.as_view(), name="track-detail"),
]
