from django.apps import AppConfig


class RegistrationsConfig(AppConfig):
    name = "portal.registrations"
    label = "portal_registrations"
