from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.urls import resolve
from rest_framework.response import Response


class TileMiddleware:
    """Calls the tile view directly, as WhiteNoise serves static files.

    A tile needs none of the later middleware, which would double the time of a cached one.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        if not request.path_info.startswith("/tiles/"):
            return self.get_response(request)
        match = resolve(request.path_info)
        response: HttpResponse = match.func(request, **match.kwargs)
        return response.render() if isinstance(response, Response) else response
