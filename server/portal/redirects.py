from django.http import HttpRequest
from django.utils.http import url_has_allowed_host_and_scheme


def get_return_url(request: HttpRequest, default_url: str) -> str:
    """Returns the `next` parameter if it is a path on this server, else `default_url`."""
    url = request.POST.get("next") or request.GET.get("next", "")
    is_local = url.startswith("/") and url_has_allowed_host_and_scheme(url, allowed_hosts=None)
    return url if is_local else default_url
