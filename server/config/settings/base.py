"""Settings that every environment shares. Deployment values come from the environment."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from botocore.config import Config
from celery.schedules import crontab
from csp.constants import NONE, SELF

from common.limits import JSON_REQUEST_MAX_BYTES

django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]
env = environ.Env()

ASSETS_DIRECTORY = BASE_DIR.parent / "assets"
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", str(BASE_DIR / "var")))
# The origin of links in e-mails.
PUBLIC_URL: str = env.str("PUBLIC_URL", "http://localhost:8000").rstrip("/")

# Road data
NVDB_BASE_URL: str = env.str("NVDB_BASE_URL", "https://nvdbapiles.atlas.vegvesen.no")
NVDB_CLIENT_NAME: str = env.str("NVDB_CLIENT_NAME", "Vegmeter")
TILE_CACHE_DIRECTORY = Path(env.str("TILE_CACHE_DIRECTORY", str(DATA_DIRECTORY / "tiles")))
TILE_CACHE_MAX_BYTES: int = env.int("TILE_CACHE_MAX_BYTES", 10**9)

INSTALLED_APPS = [
    "common",
    "accounts",
    "projects",
    "roads",
    "roads.tiles",
    "registry",
    "workorders",
    "registrations",
    "tracks",
    "route_coverage",
    "sync",
    "search",
    "portal",
    "portal.account",
    "portal.map",
    "portal.registrations",
    "portal.tracks",
    "portal.workorders",
    "portal.objects",
    "portal.projects",
    "portal.coverage",
    "portal.people",
    "portal.licences",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.humanize",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django.forms",
    "csp",
    "django_htmx",
    "drf_spectacular",
    "rest_framework",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "roads.tiles.middleware.TileMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "csp.middleware.CSPMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "django_htmx.middleware.HtmxMiddleware",
    "portal.middleware.PortalMiddleware",
    "common.middleware.force_sync_mode",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"

FORM_RENDERER = "portal.forms.PortalFormRenderer"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.i18n",
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Database. Persistent connections exhaust PostgreSQL under ASGI, so the pool replaces them.
DATABASES = {"default": env.db_url("DATABASE_URL", "postgres:///vegmeter")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", 10),
    "max_idle": 60,
    # During an outage, a request gets its 503 after this many seconds.
    "timeout": 10,
    # Ends the pool's exponential backoff, which would outlast a long outage by minutes.
    "reconnect_timeout": 5,
}
# JIT compilation of a visibility filter takes several times as long as the query itself.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c jit=off")
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Live updates and background jobs
REDIS_URL: str = env.str("REDIS_URL", "redis://127.0.0.1:6379/0")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", "vegmeter")
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "common.channel_layer.CancellableChannelLayer",
        # socket_timeout must exceed the layer's blocking read of 5 s.
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 2, "socket_timeout": 15}],
            "prefix": f"{REDIS_KEY_PREFIX}:live",
        },
    },
}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": 2,
    # With it, Celery 5.7.0 exits if Redis fails while a message is unacknowledged. The scheduled
    # tasks below queue lost jobs again.
    "ack_emulation": False,
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TIMEZONE = "Europe/Oslo"
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULE = {
    "interrupt-inactive-tracks": {
        "task": "tracks.tasks.interrupt_inactive_tracks",
        "schedule": crontab(minute=20),
    },
    "send-assignment-mails": {"task": "workorders.tasks.send_assignment_mails", "schedule": 60},
    "send-account-mails": {"task": "portal.account.tasks.send_account_mails", "schedule": 60},
    "resume-imports": {"task": "registry.tasks.resume_imports", "schedule": 60},
    "requeue-pending-tracks": {
        "task": "route_coverage.tasks.requeue_pending_tracks",
        "schedule": 60,
    },
    "schedule-mirrors": {
        "task": "roads.tasks.schedule_mirrors",
        "schedule": crontab(day_of_week="sunday", hour=1, minute=0),
    },
    "delete-expired-sign-in-data": {
        "task": "accounts.tasks.delete_expired_sign_in_data",
        "schedule": crontab(hour=4, minute=0),
    },
}

# Accounts
AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["accounts.throttling.ThrottledModelBackend"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": f"django.contrib.auth.password_validation.{name}"}
    for name in (
        "UserAttributeSimilarityValidator",
        "MinimumLengthValidator",
        "CommonPasswordValidator",
        "NumericPasswordValidator",
    )
]
LOGIN_URL = "/portal/sign-in"
LOGIN_REDIRECT_URL = "/portal/"
LOGOUT_REDIRECT_URL = LOGIN_URL

CONTENT_SECURITY_POLICY = {
    "DIRECTIVES": {
        "default-src": [SELF],
        "img-src": [SELF, "data:"],
        "base-uri": [NONE],
        "form-action": [SELF],
        "frame-ancestors": [NONE],
        "object-src": [NONE],
    },
}

# Languages and time
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("nb", "Norsk bokmål")]
LANGUAGE_COOKIE_AGE = 365 * 24 * 60 * 60
# Holds the messages of the apps that have no locale directory of their own.
LOCALE_PATHS = [BASE_DIR / "locale"]
FORMAT_MODULE_PATH = "portal.formats"
TIME_ZONE = "Europe/Oslo"

# Files. Uploads have no URL of their own: views serve them after authorisation.
MEDIA_ROOT = DATA_DIRECTORY / "media"
STATIC_URL = "/static/"
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if bucket_name := env.str("S3_BUCKET", ""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", None),
            # A waiting upload holds a database connection, and the defaults wait for minutes.
            "client_config": Config(
                connect_timeout=2, read_timeout=10, retries={"total_max_attempts": 2}
            ),
        },
    }
# Limits a request body, not counting uploaded files.
DATA_UPLOAD_MAX_MEMORY_SIZE = JSON_REQUEST_MAX_BYTES
# A list posts one field for each selected row.
DATA_UPLOAD_MAX_NUMBER_FIELDS = 6000

# Mail
vars().update(env.email_url("EMAIL_URL", "smtp://localhost:25"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", "Vegmeter <no-reply@localhost>")
EMAIL_TIMEOUT = 10

# API
REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["common.permissions.DenyAll"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.renderers.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "common.schema.ApiSchema",
    # uvicorn has already resolved X-Forwarded-For for trusted proxies.
    "NUM_PROXIES": 0,
    "EXCEPTION_HANDLER": "common.errors.handle_exception",
    # Serializers keep datetime objects, and the renderer writes them in UTC.
    "DATETIME_FORMAT": None,
    "COERCE_DECIMAL_TO_STRING": False,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Vegmeter API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "Role": "accounts.models.Role",
        "LicenceStatus": "accounts.models.LicenceStatus",
        "RoadCategory": "roads.models.RoadCategory",
        "PartType": "roads.models.PartType",
        "TrafficGroup": "roads.models.TrafficGroup",
        "SearchResultKind": "search.results.SearchResultKind",
        "WorkOrderStatus": "workorders.models.WorkOrderStatus",
        "TransitionType": "workorders.models.Transition",
        "RegistrationType": "registrations.models.RegistrationType",
        "TrackActivity": "tracks.models.Activity",
        "TrackState": "tracks.models.TrackState",
        "OutboxOperation": "sync.models.Operation",
        "DirectionRule": "route_coverage.models.DirectionRule",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "common.schema.convert_schema_to_camel_case",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", "INFO")},
    # These loggers install their own handlers, which would bypass the redaction.
    "loggers": {
        name: {"handlers": [], "propagate": True}
        for name in ("django", "django.server", "uvicorn", "uvicorn.access")
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
