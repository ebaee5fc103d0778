from django.urls import include, path

from portal import views

app_name = "portal"
urlpatterns = [
    path("", views.redirect_to_start_page, name="home"),
    path("language", views.change_language, name="language"),
    path("", include("portal.account.urls")),
    path("", include("portal.map.urls")),
    path("", include("portal.registrations.urls")),
    path("", include("portal.tracks.urls")),
    path("", include("portal.workorders.urls")),
    path("", include("portal.objects.urls")),
    path("", include("portal.projects.urls")),
    path("", include("portal.coverage.urls")),
    path("", include("portal.people.urls")),
    path("", include("portal.licences.urls")),
]
