from django.urls import path

from portal.tracks import exports, views

app_name = "tracks"
urlpatterns = [
    path("tracks", views.list_tracks, name="index"),
    path("tracks/export.<str:file_format>", exports.export_tracks, name="export"),
    path("tracks/<uuid:pk>", views.show_track, name="detail"),
    path("tracks/<uuid:pk>/point", views.show_point, name="point"),
    path("tracks/<uuid:pk>/export.gpx", exports.export_track, name="gpx"),
    path("tracks/<uuid:pk>/project", views.change_project, name="project"),
]
