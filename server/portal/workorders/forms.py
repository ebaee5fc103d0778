from typing import Any
from uuid import UUID

from django import forms
from django.contrib.postgres.forms import SimpleArrayField
from django.db.models import Q
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _

from accounts.models import LicenceStatus, Role, User
from portal.conflicts import ConflictCheckMixin
from portal.forms import DateField
from projects.models import Project
from registrations.findings import create_order_from_findings
from workorders.models import DESCRIPTION_MAX_LENGTH, TITLE_MAX_LENGTH, WorkOrder
from workorders.services import OrderFields, update_order


class IdListField(SimpleArrayField):
    """UUIDs in one comma-separated value, since Django limits the number of posted fields."""

    def __init__(self) -> None:
        super().__init__(forms.UUIDField(), required=False, widget=forms.HiddenInput)


def parse_ids(value: str | list[Any] | None) -> list[UUID]:
    """Returns the UUIDs in a submitted or initial `value`, or none if one is malformed."""
    field = IdListField()
    try:
        return list(field.clean(field.prepare_value(value)))
    except forms.ValidationError:
        return []


class AssigneeField(forms.ModelChoiceField[User]):
    def __init__(self, supervisor: User, order: WorkOrder | None) -> None:
        is_available = Q(role=Role.FIELD_WORKER, is_active=True)
        if order:
            is_available |= Q(pk=order.assignee_id)
        super().__init__(
            User.objects.visible_to(supervisor).filter(is_available).select_related("licence"),
            label=_("Assigned to"),
            empty_label=_("Choose a field worker"),
            error_messages={"invalid_choice": _("Choose an active field worker.")},
        )

    def label_from_instance(self, obj: User) -> str:
        if obj.licence_status == LicenceStatus.ACTIVE:
            return obj.display_name
        return _("%(name)s (no valid licence)") % {"name": obj.display_name}


class OrderForm(ConflictCheckMixin, forms.Form):
    title = forms.CharField(label=_("Title"), max_length=TITLE_MAX_LENGTH)
    description = forms.CharField(
        label=_("Description"),
        required=False,
        # The service checks the length, after it has normalised the browser's CRLF line breaks.
        widget=forms.Textarea({"rows": 5, "maxlength": DESCRIPTION_MAX_LENGTH}),
    )
    due_date = DateField(label=_("Due date"), required=False)
    registry_objects = IdListField()
    findings = IdListField()

    def __init__(
        self,
        data: QueryDict | None,
        *,
        supervisor: User,
        initial: dict[str, Any],
        order: WorkOrder | None = None,
    ) -> None:
        super().__init__(data, initial=initial)
        self.supervisor, self.order = supervisor, order
        is_selectable = Q(deleted=False) | Q(pk=order and order.project_id)
        self.fields["assignee"] = AssigneeField(supervisor, order)
        self.fields["project"] = forms.ModelChoiceField(
            Project.objects.visible_to(supervisor).filter(is_selectable),
            label=_("Project"),
            required=False,
            empty_label=_("No project"),
            help_text=_("The project’s clients can see the order."),
        )

    def save_order(self) -> WorkOrder:
        values = dict(self.cleaned_data)
        finding_ids, object_ids = values.pop("findings"), values.pop("registry_objects")
        fields = OrderFields(**values, object_ids=object_ids)
        if self.order:
            return update_order(actor=self.supervisor, order_id=self.order.pk, fields=fields)
        return create_order_from_findings(
            actor=self.supervisor, finding_ids=finding_ids, fields=fields
        )


class ReassignmentForm(forms.Form):
    def __init__(self, data: QueryDict | None, supervisor: User, order: WorkOrder) -> None:
        super().__init__(data, initial={"assignee": order.assignee_id})
        self.fields["assignee"] = AssigneeField(supervisor, order)
