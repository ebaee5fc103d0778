from django import template

from portal.templatetags.portal_ui import render_badge, render_chip
from portal.workorders.presentation import (
    APPEARANCE_BY_ACTION,
    get_status_appearance,
    get_status_label,
)
from workorders.models import WorkOrder, WorkOrderEvent

register = template.Library()


@register.simple_tag(name="order_badge")
def render_order_badge(order: WorkOrder) -> str:
    return render_badge(*get_status_appearance(order))


@register.simple_tag(name="order_chip")
def render_order_chip(order: WorkOrder) -> str:
    icon, tone = get_status_appearance(order)
    return render_chip(get_status_label(order), tone, icon)


@register.simple_tag(name="order_event_badge")
def render_event_badge(event: WorkOrderEvent) -> str:
    return render_badge(*APPEARANCE_BY_ACTION[event.action])
