from django import forms
from django.db.models import Count, Q
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from accounts.models import User
from portal.forms import DateField, ProjectField, SearchField
from portal.workorders.queries import list_orders_by_urgency
from workorders.models import (
    IS_OPEN,
    WorkOrderQuerySet,
    WorkOrderStatus,
    build_overdue_filter,
)

LOOKUPS_BY_FIELD = {
    "project": "project",
    "assignee": "assignee",
    "start": "completed_at__date__gte",
    "end": "completed_at__date__lte",
}


class OrderFilterForm(forms.Form):
    search = SearchField(_("Title or description"))
    status = forms.ChoiceField(
        label=_("Status"),
        required=False,
        choices=[
            ("", _("All statuses")),
            ("open", pgettext_lazy("orders", "Open")),
            ("overdue", _("Overdue")),
            *WorkOrderStatus.choices,
        ],
    )

    def __init__(self, data: QueryDict, user: User) -> None:
        super().__init__(data)
        self.visible_orders = list_orders_by_urgency(user)
        self.fields["project"] = ProjectField(user, required=False, empty_label=_("All projects"))
        self.fields["assignee"] = forms.ModelChoiceField(
            User.objects.filter(pk__in=self.visible_orders.values("assignee")),
            label=_("Assigned to"),
            required=False,
            empty_label=_("Everyone"),
        )
        # Only a link from a report has a period.
        for name, label in (("start", _("Completed from")), ("end", _("Completed until"))):
            if name in data:
                self.fields[name] = DateField(label=label, required=False)

    def filter_orders(self) -> WorkOrderQuerySet:
        orders = self._search_orders()
        status = self.cleaned_data.get("status", "")
        return orders.filter(_build_status_conditions().get(status, Q()))

    def count_by_status(self) -> dict[str, int]:
        """Applies every filter but the status."""
        conditions = _build_status_conditions()
        counts = {status: Count("pk", filter=condition) for status, condition in conditions.items()}
        return self._search_orders().aggregate(**counts)

    def _search_orders(self) -> WorkOrderQuerySet:
        orders = self.visible_orders
        if not self.is_valid():
            return orders.none()
        for word in self.cleaned_data["search"].split():
            orders = orders.filter(Q(title__icontains=word) | Q(description__icontains=word))
        for name, lookup in LOOKUPS_BY_FIELD.items():
            if value := self.cleaned_data.get(name):
                orders = orders.filter(**{lookup: value})
        return orders


def _build_status_conditions() -> dict[str, Q]:
    return {status: Q(status=status) for status in WorkOrderStatus.values} | {
        "open": IS_OPEN,
        "overdue": build_overdue_filter(),
    }
