from django.urls import path

from registrations import views

urlpatterns = [
    path("categories", views.CategoryListView.as_view(), name="categories"),
    path("registrations", views.RegistrationListView.as_view(), name="registrations"),
    path("photos", views.PhotoListView.as_view(), name="photos"),
    path("photos/<uuid:pk>/image", views.PhotoImageView.as_view(), name="photo-image"),
    path("photos/<uuid:pk>/thumbnail", views.PhotoThumbnailView.as_view(), name="photo-thumbnail"),
]
