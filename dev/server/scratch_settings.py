"""Settings of the servers that tests and benchmarks start on a scratch database."""

from config.settings.base import env
from dev_settings import *  # noqa: F403

STATICFILES_DIRS = env.list("STATICFILES_DIRS", default=[])

# Each test signs in with an account of its own, and PBKDF2 is slow by design.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
