from django.urls import include, path

from portal.projects import category_views, views

app_name = "projects"
category_patterns = [
    path("new/<str:registration_type>", category_views.create_category, name="create-category"),
    path("<uuid:pk>", category_views.edit_category, name="category"),
    path("<uuid:pk>/up", category_views.move_category, {"offset": -1}, "move-category-up"),
    path("<uuid:pk>/down", category_views.move_category, {"offset": 1}, "move-category-down"),
    path("<uuid:pk>/delete", category_views.delete_category, name="delete-category"),
]
urlpatterns = [
    path("projects", views.list_projects, name="index"),
    path("projects/new", views.create_project, name="create"),
    path("projects/<uuid:pk>", views.show_project, name="detail"),
    path("projects/<uuid:pk>/edit", views.edit_project, name="edit"),
    path("projects/<uuid:pk>/delete", views.delete_project, name="delete"),
    path("projects/categories", category_views.list_categories, name="categories"),
    path("projects/categories/", include(category_patterns)),
]
