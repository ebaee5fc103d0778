"""Findings that a supervisor follows up with an order, and whether that order resolved them."""

from collections.abc import Collection
from dataclasses import replace
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Case, DateTimeField, Exists, F, OuterRef, Subquery, Value, When
from django.dispatch import receiver
from django.utils.translation import gettext as _

from accounts.models import User
from common.live import Topic, publish_change
from registrations.models import Registration, RegistrationQuerySet, RegistrationType
from workorders.models import WorkOrder
from workorders.services import OrderFields, create_order
from workorders.signals import order_changed


def filter_findings(registrations: RegistrationQuerySet) -> RegistrationQuerySet:
    """Returns the undeleted registrations of a condition, damage or deviation."""
    return registrations.exclude_deleted().exclude(type=RegistrationType.WORK_PERFORMED)


@transaction.atomic
def create_order_from_findings(
    *, actor: User, finding_ids: Collection[UUID], fields: OrderFields
) -> WorkOrder:
    """Adds the findings' objects to `fields`. A finding that had an order moves to the new one."""
    findings = filter_findings(Registration.objects.visible_to(actor)).filter(pk__in=finding_ids)
    if findings.count() != len(set(finding_ids)):
        raise ValidationError(_("One of the findings no longer exists."), code="missing_finding")
    linked_findings = findings.filter(registry_object__deleted=False)
    object_ids = [*fields.object_ids, *linked_findings.values_list("registry_object", flat=True)]
    order = create_order(actor=actor, fields=replace(fields, object_ids=object_ids))
    _update_findings(findings, order, follow_up_order=order, resolved_at=None)
    return order


@receiver(order_changed)
def refresh_findings(order: WorkOrder, **kwargs: Any) -> None:
    findings = Registration.objects.filter(follow_up_order=order)
    if order.deleted:
        _update_findings(findings, order, follow_up_order=None, resolved_at=None)
        return
    # A partial completion does not say which of the findings without an object are resolved.
    completed_at = None if order.is_partial else order.completed_at
    item = order.items.filter(registry_object=OuterRef("registry_object"))
    resolved_at = Case(
        When(Exists(item), then=Subquery(item.values("done_at"))),
        default=Value(completed_at, DateTimeField()),
    )
    _update_findings(findings, order, resolved_at=resolved_at)


def _update_findings(findings: RegistrationQuerySet, order: WorkOrder, **values: Any) -> None:
    # `updated_at` stays, because it tells when the author last edited the evidence.
    if findings.update(updated_at=F("updated_at"), **values):
        publish_change(order.organisation_id, Topic.REGISTRATIONS)
