from django import template

from portal.objects.presentation import get_kind_icon

register = template.Library()
register.filter("kind_icon", get_kind_icon)
