from django.urls import path

from portal.coverage.views import history, passages, reports, route_editing, routes, weather_events

app_name = "coverage"
urlpatterns = [
    path("coverage", routes.list_routes, name="index"),
    path("coverage/routes/new", route_editing.create_route, name="create"),
    path("coverage/routes/preview", route_editing.preview_route, name="preview"),
    path("coverage/routes/<uuid:pk>", routes.show_route, name="detail"),
    path("coverage/routes/<uuid:pk>/edit", route_editing.edit_route, name="edit"),
    path("coverage/routes/<uuid:pk>/delete", route_editing.delete_route, name="delete"),
    path(
        "coverage/routes/<uuid:pk>/events/<uuid:event_id>", routes.show_route, name="event-detail"
    ),
    path("coverage/passages", passages.list_passages, name="passages"),
    path("coverage/events", weather_events.list_events, name="events"),
    path("coverage/events/new", weather_events.create_event, name="create-event"),
    path("coverage/events/<uuid:pk>", weather_events.edit_event, name="edit-event"),
    path("coverage/events/<uuid:pk>/end", weather_events.end_event, name="end-event"),
    path("coverage/events/<uuid:pk>/delete", weather_events.delete_event, name="delete-event"),
    path("coverage/history", history.list_changes, name="history"),
    path("coverage/report", reports.show_report, name="report"),
    path("coverage/projects/<uuid:pk>.pdf", reports.download_project_pdf, name="project-pdf"),
    path("coverage/projects/<uuid:pk>.xlsx", reports.download_project_xlsx, name="project-xlsx"),
    path("coverage/work-orders/<uuid:pk>.pdf", reports.download_order_pdf, name="order-pdf"),
]
