"""A WebSocket test client. channels.testing has one, but importing it requires Daphne."""

import json
from contextlib import asynccontextmanager

from asgiref.testing import ApplicationCommunicator

from common.tests.threads import TIMEOUT_SECONDS
from config.asgi import application


class Socket(ApplicationCommunicator):
    async def send_text(self, text):
        await self.send_input({"type": "websocket.receive", "text": text})

    async def receive_message(self):
        """Returns the next JSON frame, or `{"close": code}`."""
        event = await self.receive_output(TIMEOUT_SECONDS)
        if event["type"] == "websocket.accept":
            return await self.receive_message()
        if event["type"] == "websocket.close":
            return {"close": event.get("code")}
        return json.loads(event["text"])


@asynccontextmanager
async def open_socket(path, **headers):
    encoded_headers = [(name.encode(), value.encode()) for name, value in headers.items()]
    socket = Socket(application, {"type": "websocket", "path": path, "headers": encoded_headers})
    await socket.send_input({"type": "websocket.connect"})
    try:
        yield socket
    finally:
        await socket.send_input({"type": "websocket.disconnect", "code": 1000})
        await socket.wait()


@asynccontextmanager
async def open_app_socket(key):
    async with open_socket("/live") as socket:
        await socket.send_text(json.dumps({"token": key}))
        yield socket


def open_portal_socket(client, origin="http://testserver"):
    cookie = client.cookies.output(attrs=[], header="", sep=";")
    return open_socket("/portal/live", origin=origin, cookie=cookie)
