from django.contrib import admin
from django.urls import include, path
from django.views.generic import RedirectView

urlpatterns = [
    path("", include("common.urls")),
    path("", include("accounts.urls")),
    path("", include("projects.urls")),
    path("", include("roads.urls")),
    path("", include("roads.tiles.urls")),
    path("", include("registry.urls")),
    path("", include("workorders.urls")),
    path("", include("registrations.urls")),
    path("", include("tracks.urls")),
    path("", include("route_coverage.urls")),
    path("", include("sync.urls")),
    path("", include("search.urls")),
    path("portal/", include("portal.urls")),
    path("admin/", admin.site.urls),
    path("", RedirectView.as_view(url="/portal/"), name="root"),
]

handler400 = "common.error_views.handle_bad_request"
handler404 = "common.error_views.handle_not_found"
handler500 = "common.error_views.handle_server_error"
