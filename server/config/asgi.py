import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
http_application = get_asgi_application()

# These modules import models, which get_asgi_application() must load first.
from config.body_limits import BodyLimitMiddleware  # noqa: E402
from sync.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(http_application), "websocket": URLRouter(websocket_urlpatterns)}
)

# A full collection would otherwise traverse every imported module, in the middle of a request.
gc.freeze()
