from django.urls import path

from portal.registrations import exports, photo_views, views

app_name = "registrations"
urlpatterns = [
    path("registrations", views.list_registrations, name="index"),
    path("registrations/export.<str:file_format>", exports.export_registrations, name="export"),
    path("registrations/<uuid:pk>", views.show_registration, name="detail"),
    path("photos", photo_views.list_photos, name="photos"),
    path("photos/<uuid:pk>/image", photo_views.show_photo, name="photo"),
    path("photos/<uuid:pk>/thumbnail", photo_views.show_thumbnail, name="thumbnail"),
]
