from django.contrib import messages
from django.http import HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import reverse
from django.utils.translation import gettext_lazy as _
from django.views.decorators.http import require_POST
from django_stubs_ext import StrOrPromise
from kombu.exceptions import OperationalError

from accounts.models import Role
from portal.access import PortalRequest, allow_roles
from roads.mirror.run_state import list_mirror_states
from roads.models import MirrorErrorCode, MirrorStatus, RoadArea, RoadDataVersion
from roads.tasks import run_mirror

ERROR_MESSAGES: dict[str, StrOrPromise] = {
    MirrorErrorCode.SOURCE_FAILED: _("NVDB did not answer as expected. Try again later."),
    MirrorErrorCode.NO_SEGMENTS: _("NVDB returned no roads. Try again later."),
    MirrorErrorCode.TOO_MANY_SEGMENTS: _("The county is over the size limit. Tell the operator."),
    MirrorErrorCode.SEGMENT_COUNT_DROPPED: _(
        "NVDB returned far fewer roads than before. The operator must approve the update."
    ),
    MirrorErrorCode.INTERRUPTED: _("The update was interrupted. Start it again."),
    MirrorErrorCode.INTERNAL_ERROR: _("The update stopped on a server fault. Tell the operator."),
}


@allow_roles(Role.LICENCE_ADMIN)
def list_counties(request: PortalRequest) -> HttpResponse:
    areas = list(list_mirror_states())
    versions = {version.area_id: version for version in RoadDataVersion.objects.filter_active()}
    context = {
        "rows": [
            (area, versions.get(area.pk), ERROR_MESSAGES.get(area.mirror_error_code))
            for area in areas
        ],
        "is_running": any(area.mirror_status == MirrorStatus.RUNNING for area in areas),
    }
    return render(request, "portal/licences/counties.html", context)


@allow_roles(Role.LICENCE_ADMIN)
@require_POST
def update_county(request: PortalRequest, code: int) -> HttpResponse:
    area = get_object_or_404(RoadArea, code=code)
    try:
        run_mirror.delay(area.code)
    except OperationalError:
        messages.error(request, _("The update could not be started. Try again in a moment."))
        return redirect("portal:licences:counties")
    messages.success(request, _("The update of %(name)s is queued.") % {"name": area.name})
    # The page polls from now on, although no worker has marked the county as running yet.
    return redirect(reverse("portal:licences:counties", query={"queued": area.code}))
