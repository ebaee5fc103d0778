from django.urls import path

from portal.workorders import detail_map, exports, form_views, picker_views, views

app_name = "workorders"
urlpatterns = [
    path("work-orders", views.list_orders, name="index"),
    path("work-orders/export.<str:file_format>", exports.export_orders, name="export"),
    path("work-orders/new", form_views.create_order, name="create"),
    path("work-orders/picker/rows", picker_views.list_rows, name="picker-rows"),
    path("work-orders/picker/features", picker_views.list_features, name="picker-features"),
    path("work-orders/picker/ids", picker_views.list_ids, name="picker-ids"),
    path("work-orders/<uuid:pk>", views.show_order, name="detail"),
    path("work-orders/<uuid:pk>/features", detail_map.list_object_features, name="features"),
    path("work-orders/<uuid:pk>/edit", form_views.edit_order, name="edit"),
    path("work-orders/<uuid:pk>/reassign", form_views.reassign_order, name="reassign"),
    path("work-orders/<uuid:pk>/reopen", form_views.reopen_order, name="reopen"),
    path("work-orders/<uuid:pk>/delete", form_views.delete_order, name="delete"),
]
