"""Settings of the development server: local services, console mail and the demo app."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, env

DEBUG = env.bool("DJANGO_DEBUG", True)
SECRET_KEY = "development-only"  # noqa: S105
# A phone reaches the development server by the computer's LAN address.
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS.append("demo")

WHITENOISE_AUTOREFRESH = True
WHITENOISE_USE_FINDERS = True

if "EMAIL_URL" not in env:
    EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
