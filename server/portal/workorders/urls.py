from django.urls import path
from django.views.generic import TemplateView

from portal.access import READER_ROLES, allow_roles

app_name = "workorders"
show_index = allow_roles(*READER_ROLES)(TemplateView.as_view(template_name="portal/base.html"))
urlpatterns = [path("work-orders", show_index, name="index")]
