from django.urls import path

from registrations.views import CategoryViewSet, PhotoViewSet, RegistrationViewSet

urlpatterns = [
    path("categories", CategoryViewSet.as_view({"get": "list"}), name="categories"),
    path("registrations", RegistrationViewSet.as_view({"get": "list"}), name="registrations"),
    path("photos", PhotoViewSet.as_view({"get": "list", "post": "create"}), name="photos"),
    path(
        "photos/<uuid:pk>/image",
        PhotoViewSet.as_view({"get": "retrieve_image"}),
        name="photo-image",
    ),
    path(
        "photos/<uuid:pk>/thumbnail",
        PhotoViewSet.as_view({"get": "retrieve_thumbnail"}),
        name="photo-thumbnail",
    ),
]
