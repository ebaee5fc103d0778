"""Errors outside DRF's views: `{code, detail}` for the API, and an HTML page for browsers."""

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views import defaults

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
    if is_page_request(request):
        return defaults.server_error(request)
    return build_error_response("server_error", "The server failed to handle the request.", 500)
