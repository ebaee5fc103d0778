"""The portal's components. Their markup is in templates/portal/components."""

from functools import cache
from typing import Any

from django import template
from django.template.loader import render_to_string
from django.templatetags.static import static
from django.utils.html import format_html

from portal.access import PortalRequest
from portal.navigation import find_current_item, list_navigation_items

register = template.Library()


def _render_component(name: str, **context: Any) -> str:
    return render_to_string(f"portal/components/{name}.html", context)


@register.simple_tag(name="icon")
@cache
def render_icon(name: str) -> str:
    """`name` is an export of @mdi/js. The build adds each name in the source to the sprite."""
    markup = '<svg class="icon" aria-hidden="true"><use href="{}#{}"/></svg>'
    return format_html(markup, static("portal/icons.svg"), name)


@register.simple_tag(name="badge")
@cache
def render_badge(icon: str, tone: str = "brand") -> str:
    return format_html('<span class="badge tone-{}">{}</span>', tone, render_icon(icon))


@register.simple_tag(name="chip")
def render_chip(label: str, tone: str, icon: str) -> str:
    return format_html('<span class="chip tone-{}">{}{}</span>', tone, render_icon(icon), label)


@register.simple_tag(name="avatar")
def render_avatar(name: str) -> str:
    """Shows initials, and keeps a vehicle's number: "Truck 12" gives "T12"."""
    initials = "".join(word if word.isdigit() else word[0] for word in name.split())
    return format_html('<span class="avatar" aria-hidden="true">{}</span>', initials[:3].upper())


@register.simple_tag(name="stat")
def render_stat(value: object, label: str, tone: str = "", href: str = "") -> str:
    return _render_component("stat", value=value, label=label, tone=tone, href=href)


@register.simple_block_tag(name="page_header", end_name="endpage_header")
def render_page_header(
    content: str, title: str, subtitle: str = "", back_url: str = "", back_label: str = ""
) -> str:
    return _render_component(
        "page_header",
        actions=content,
        title=title,
        subtitle=subtitle,
        back_url=back_url,
        back_label=back_label,
    )


@register.simple_block_tag(name="card", end_name="endcard")
def render_card(content: str, title: str = "") -> str:
    return _render_component("card", content=content, title=title)


@register.simple_block_tag(name="row", end_name="endrow")
def render_row(content: str, label: str) -> str:
    return format_html("<div><dt>{}</dt><dd>{}</dd></div>", label, content)


@register.simple_block_tag(name="table", end_name="endtable")
def render_table(content: str, label: str) -> str:
    return _render_component("table", content=content, label=label)


@register.simple_block_tag(name="alert", end_name="endalert")
def render_alert(content: str, tone: str = "info") -> str:
    return _render_component("alert", content=content, tone=tone)


@register.simple_block_tag(name="menu", end_name="endmenu")
def render_menu(content: str, label: str, icon: str) -> str:
    return _render_component("menu", content=content, label=label, icon=icon)


@register.simple_block_tag(name="empty_state", end_name="endempty_state")
def render_empty_state(content: str, icon: str, title: str, message: str = "") -> str:
    return _render_component(
        "empty_state", actions=content, icon=icon, title=title, message=message
    )


@register.simple_block_tag(takes_context=True, name="dialog", end_name="enddialog")
def render_dialog(
    context: template.Context,
    content: str,
    dialog_id: str,
    title: str,
    action: str,
    confirm_label: str,
    variant: str = "danger",
) -> str:
    """A modal confirmation that posts to `action`. `data-open-dialog` on a button opens it."""
    return _render_component(
        "dialog",
        content=content,
        dialog_id=dialog_id,
        title=title,
        action=action,
        confirm_label=confirm_label,
        variant=variant,
        csrf_token=context.get("csrf_token"),
    )


@register.simple_tag(name="navigation")
def render_navigation(request: PortalRequest) -> str:
    items = list_navigation_items(request.user)
    namespace = request.resolver_match.namespace if request.resolver_match else ""
    current_item = find_current_item(items, request.path, namespace)
    return _render_component("navigation", items=items, current_item=current_item)
