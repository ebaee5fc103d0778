from django.urls import path

from portal.map import selection, views

app_name = "map"
urlpatterns = [
    path("map", views.show_map, name="index"),
    path("map/panel", views.show_panel),
    path("map/features", views.list_features),
    path("map/search", views.search_map),
    path("map/segments", views.list_nearby_segments, name="segments"),
    path("map/selection/registration/<uuid:pk>", selection.select_registration),
    path("map/selection/track/<uuid:pk>", selection.select_track),
    path("map/selection/object/<uuid:pk>", selection.select_object),
    path("map/selection/project/<uuid:pk>", selection.select_project),
]
