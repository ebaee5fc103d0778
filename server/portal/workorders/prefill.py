"""The initial values of an order form."""

from typing import Any
from uuid import UUID

from django.http import QueryDict
from django.utils.text import Truncator
from django.utils.translation import gettext as _

from accounts.models import User
from portal.registrations.presentation import get_registration_title, load_category_names
from portal.workorders.forms import parse_ids
from registrations.findings import filter_findings
from registrations.models import Registration
from workorders.models import TITLE_MAX_LENGTH, WorkOrder
from workorders.services import get_order_fields


def list_findings(supervisor: User, finding_ids: list[UUID]) -> list[Registration]:
    findings = filter_findings(Registration.objects.visible_to(supervisor)).filter(
        pk__in=finding_ids
    )
    return list(findings.select_related("follow_up_order").order_by("-created_at"))


def get_stored_values(order: WorkOrder) -> dict[str, Any]:
    fields = get_order_fields(order)
    return vars(fields) | {"registry_objects": fields.object_ids}


def suggest_values(supervisor: User, parameters: QueryDict) -> dict[str, Any]:
    """`parameters` can hold a `project` id and any number of `finding` and `object` ids."""
    findings = list_findings(supervisor, parse_ids(parameters.getlist("finding")))
    project_ids = {finding.project_id for finding in findings}
    return {
        "title": _suggest_title(supervisor, findings) if findings else "",
        "project": project_ids.pop() if len(project_ids) == 1 else parameters.get("project"),
        "registry_objects": parse_ids(parameters.getlist("object")),
        "findings": [finding.pk for finding in findings],
    }


def _suggest_title(supervisor: User, findings: list[Registration]) -> str:
    if len(findings) > 1:
        return _("Follow up %(count)d findings") % {"count": len(findings)}
    category_names = load_category_names(supervisor)
    parts = [get_registration_title(findings[0], category_names), findings[0].road_ref_label]
    return Truncator(", ".join(filter(None, parts))).chars(TITLE_MAX_LENGTH)
