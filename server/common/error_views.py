"""Errors outside DRF's views: `{code, detail}` for the API, and an HTML page for browsers."""

import sys

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string
from django.views import defaults

from common.errors import DATABASE_OUTAGE_ERRORS, ApiError, DatabaseUnavailableError

PAGE_PATH_PREFIXES = ("/portal/", "/admin/")


def is_page_request(request: HttpRequest) -> bool:
    is_navigation = "text/html" in request.headers.get("Accept", "")
    return is_navigation or request.path_info.startswith(PAGE_PATH_PREFIXES)


def build_error_response(code: str, detail: str, status_code: int) -> HttpResponse:
    return JsonResponse({"code": code, "detail": detail}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_page_request(request):
        return defaults.bad_request(request, exception)
    return build_error_response("bad_request", "The request's host or form is invalid.", 400)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_page_request(request):
        return defaults.page_not_found(request, exception)
    return build_error_response("not_found", "No route matches the path.", 404)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    """Django calls it within the `except` block, for an exception in a view or in middleware."""
    error = (
        DatabaseUnavailableError()
        if isinstance(sys.exception(), DATABASE_OUTAGE_ERRORS)
        else ApiError("server_error", "The server failed to handle the request.", status_code=500)
    )
    if is_page_request(request):
        return HttpResponse(render_to_string("500.html"), status=error.status_code)
    return build_error_response(error.code, str(error), error.status_code)
