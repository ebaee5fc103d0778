from typing import Any

from channels.security.websocket import AllowedHostsOriginValidator, WebsocketDenier
from channels.sessions import SessionMiddlewareStack
from django.urls import re_path

from sync.consumers import AppConsumer, PortalConsumer

APPLICATIONS_BY_PATTERN: dict[str, Any] = {
    r"^live$": AppConsumer.as_asgi(),
    r"^portal/live$": AllowedHostsOriginValidator(SessionMiddlewareStack(PortalConsumer.as_asgi())),
    r"": WebsocketDenier.as_asgi(),
}

websocket_urlpatterns: list[Any] = [
    re_path(pattern, application) for pattern, application in APPLICATIONS_BY_PATTERN.items()
]
