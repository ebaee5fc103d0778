from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.decorators import sync_only_middleware

Handler = Callable[[HttpRequest], HttpResponse]


@sync_only_middleware
def force_sync_mode(get_response: Handler) -> Handler:
    """As the last entry of MIDDLEWARE, it makes Django run all earlier entries synchronously.

    In async mode, each of their hooks would switch between the event loop and a thread.
    """
    return get_response
