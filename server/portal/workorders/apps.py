from django.apps import AppConfig


class WorkOrdersConfig(AppConfig):
    name = "portal.workorders"
    label = "portal_workorders"
