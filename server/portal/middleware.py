from collections.abc import Callable
from typing import Any

from django.conf import settings
from django.contrib.auth.views import redirect_to_login
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.utils import translation
from django.utils.cache import add_never_cache_headers
from django.utils.deprecation import MiddlewareMixin
from django_htmx.http import HttpResponseClientRefresh

from portal.access import PortalRequest

PORTAL_PATH_PREFIX = "/portal/"


class PortalMiddleware(MiddlewareMixin):
    """Applies the access rules, the account's language and the cache policy to portal URLs."""

    def process_request(self, request: HttpRequest) -> None:
        has_language_cookie = settings.LANGUAGE_COOKIE_NAME in request.COOKIES
        if _is_portal(request) and not has_language_cookie and request.user.is_authenticated:
            translation.activate(request.user.language)

    def process_view(
        self, request: PortalRequest, view: Callable[..., Any], *args: Any
    ) -> HttpResponse | None:
        if not _is_portal(request) or not getattr(view, "login_required", True):
            return None
        if not request.user.is_authenticated:
            return _request_sign_in(request)
        if request.user.role not in getattr(view, "allowed_roles", ()):
            raise PermissionDenied
        return None

    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        # Otherwise the Back button shows field data after sign-out.
        if _is_portal(request) and not response.has_header("Cache-Control"):
            add_never_cache_headers(response)
        return response


def _is_portal(request: HttpRequest) -> bool:
    return request.path_info.startswith(PORTAL_PATH_PREFIX)


def _request_sign_in(request: PortalRequest) -> HttpResponse:
    if request.htmx:
        # htmx would follow a redirect and swap the sign-in page into a part of the current one.
        return HttpResponseClientRefresh()
    # The redirect after sign-in is a GET, which the URL of a POST may not accept.
    is_repeatable = request.method == "GET"
    return redirect_to_login(request.get_full_path() if is_repeatable else PORTAL_PATH_PREFIX)
