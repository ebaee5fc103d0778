from django.urls import path

from portal.licences import mirror_views, organisation_views, views
from portal.licences.forms import IssueForm, RenewForm, RevokeForm

app_name = "licences"
urlpatterns = [
    path("licences", views.list_licences, name="index"),
    path("licences/issue", views.change_licences, {"form_class": IssueForm}, "issue"),
    path("licences/renew", views.change_licences, {"form_class": RenewForm}, "renew"),
    path("licences/revoke", views.change_licences, {"form_class": RevokeForm}, "revoke"),
    path("audit-log", views.list_events, name="events"),
    path("organisations", organisation_views.list_organisations, name="organisations"),
    path("organisations/new", organisation_views.create_organisation, name="new-organisation"),
    path("organisations/<uuid:pk>", organisation_views.rename_organisation, name="organisation"),
    path("road-data", mirror_views.list_counties, name="counties"),
    path("road-data/<int:code>/update", mirror_views.update_county, name="update-county"),
]
