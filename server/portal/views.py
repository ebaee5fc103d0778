from django.conf import settings
from django.contrib.auth.decorators import login_not_required
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.views.decorators.http import require_POST
from django.views.i18n import set_language

from accounts.models import Role, User
from portal.access import PortalRequest, allow_roles
from portal.navigation import list_navigation_items


@allow_roles(*Role)
def redirect_to_start_page(request: PortalRequest) -> HttpResponse:
    return redirect(list_navigation_items(request.user)[0].url)


@login_not_required
@require_POST
def change_language(request: HttpRequest) -> HttpResponse:
    """Sets the language cookie, and the language of a signed-in user's mail."""
    language = request.POST.get("language", "")
    if request.user.is_authenticated and language in dict(settings.LANGUAGES):
        User.objects.filter(pk=request.user.pk).update(language=language)
    return set_language(request)
