from django.urls import path

from portal.objects import exports, import_views, views

app_name = "objects"
urlpatterns = [
    path("objects", views.list_objects, name="index"),
    path("objects/export.<str:file_format>", exports.export_objects, name="export"),
    path("objects/new", views.edit_object, name="create"),
    path("objects/<uuid:pk>", views.show_object, name="detail"),
    path("objects/<uuid:pk>/edit", views.edit_object, name="edit"),
    path("objects/<uuid:pk>/delete", views.delete_object, name="delete"),
    path("objects/imports/file", import_views.import_file, name="import-file"),
    path("objects/imports/nvdb", import_views.import_from_nvdb, name="import-nvdb"),
    path("objects/imports/<uuid:pk>", import_views.show_import, name="import"),
    path("objects/imports/<uuid:pk>/progress", import_views.show_progress, name="import-progress"),
    path("objects/imports/<uuid:pk>/confirm", import_views.confirm_import, name="confirm-import"),
    path(
        "objects/imports/<uuid:pk>/rejected.xlsx",
        import_views.export_rejected_rows,
        name="rejected-rows",
    ),
]
